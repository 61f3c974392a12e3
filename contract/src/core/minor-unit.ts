import { MAX_MINOR_UNIT } from './decimal';

let minorUnit: number = MAX_MINOR_UNIT;

/** The places that money schemas check and write during the current parse. */
export function currentMinorUnit(): number {
  return minorUnit;
}

/** Zod has no parse context. Parsing is synchronous, so one variable can carry the currency's places. */
export function withMinorUnit<Result>(places: number | undefined, parse: () => Result): Result {
  const outer = minorUnit;
  minorUnit = places ?? MAX_MINOR_UNIT;
  try {
    return parse();
  } finally {
    minorUnit = outer;
  }
}
