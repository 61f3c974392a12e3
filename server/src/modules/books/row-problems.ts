import type { FieldProblem } from '@stewardry/contract';
import { Refusal } from '#platform';

/** What is wrong with one of several records that were given together. */
export interface RowProblem extends FieldProblem {
  index: number;
}

/** Answers with the first problem, and holds them all for a caller that can list them. */
export class RowsRefused extends Refusal {
  constructor(readonly problems: readonly [RowProblem, ...RowProblem[]]) {
    const [{ key, field, params }] = problems;
    super(422, key, { field, params });
  }
}

export function refuseProblems([first, ...others]: readonly RowProblem[]): void {
  if (first) throw new RowsRefused([first, ...others]);
}
