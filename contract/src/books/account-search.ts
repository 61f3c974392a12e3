import { toLatinDigits } from '../core';
import { lineageIn } from './account-tree';
import { accountLabel, type Account } from './accounts';

function plain(text: string): string {
  return toLatinDigits(text).toLowerCase();
}

/** The ids of the `candidates` whose code and name hold every word, and of their parents. */
export function searchChart(
  chart: readonly Account[],
  search: string,
  candidates: readonly Account[] = chart,
): Set<string> {
  const words = plain(search).split(/\s+/);
  const lineageOf = lineageIn(chart);
  return new Set(
    candidates
      .filter((account) => words.every((word) => plain(accountLabel(account)).includes(word)))
      .flatMap(({ id }) => lineageOf(id)),
  );
}
