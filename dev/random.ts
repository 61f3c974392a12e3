import { createHash } from 'node:crypto';

export interface Random {
  /** A whole number from `least` to `most`, both included. */
  between: (least: number, most: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
  chance: (probability: number) => boolean;
}

/** The same seed gives the same draws. */
export function seededRandom(seed: string): Random {
  let draws = 0;
  const next = (): number => {
    draws += 1;
    return createHash('md5').update(`${seed}:${draws}`).digest().readUInt32BE() / 2 ** 32;
  };
  const between = (least: number, most: number): number =>
    least + Math.floor(next() * (most - least + 1));
  return {
    between,
    pick: (items) => items[between(0, items.length - 1)] as (typeof items)[number],
    chance: (probability) => next() < probability,
  };
}
