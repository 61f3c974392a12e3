import {
  decimal,
  sum,
  type Decimal,
  type DecimalLike,
  type FieldProblem,
  type Transitions,
  allows,
} from '../core';

export const ENTRY_STATUSES = ['draft', 'posted', 'reversed'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const SOURCE_TYPES = ['manual', 'purchase', 'reversal'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export const SOURCE_KINDS = [
  'receipt',
  'return',
  'invoice_difference',
  'payment',
  'refund',
] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export type EntryAction = 'edit' | 'remove' | 'post' | 'reverse';

const ENTRY_TRANSITIONS: Transitions<EntryStatus, EntryAction> = {
  edit: ['draft'],
  remove: ['draft'],
  post: ['draft'],
  reverse: ['posted'],
};

/** A reversal is final. */
export function entryAllows(
  { status, sourceType }: { status: EntryStatus; sourceType: SourceType },
  action: EntryAction,
): boolean {
  return sourceType !== 'reversal' && allows(ENTRY_TRANSITIONS, status, action);
}

export interface Sides {
  debit?: DecimalLike | null;
  credit?: DecimalLike | null;
}

export function totalsOf(lines: readonly Sides[]): { debit: Decimal; credit: Decimal } {
  return {
    debit: sum(lines.map((line) => line.debit ?? 0)),
    credit: sum(lines.map((line) => line.credit ?? 0)),
  };
}

/** A signed amount as one side of a line: a debit above 0, a credit below. */
export function sideFor(debitLessCredit: DecimalLike): { debit: string } | { credit: string } {
  const net = decimal(debitLessCredit);
  return net.lt(0) ? { credit: net.neg().toFixed() } : { debit: net.toFixed() };
}

/** What keeps these lines from being posted. A draft may have any of it. */
export function postingProblems(lines: readonly Sides[]): FieldProblem[] {
  if (lines.length < 2) return [{ field: 'lines', key: 'books.tooFewLines', params: {} }];
  const withoutAmount = lines.flatMap(({ debit, credit }, index): FieldProblem[] =>
    sum([debit ?? 0, credit ?? 0]).gt(0)
      ? []
      : [{ field: `lines.${index}.debit`, key: 'books.amountNeeded', params: {} }],
  );
  const { debit, credit } = totalsOf(lines);
  if (withoutAmount.length > 0 || debit.eq(credit)) return withoutAmount;
  const params = { debit: debit.toFixed(), credit: credit.toFixed() };
  return [{ field: 'lines', key: 'books.notBalanced', params }];
}
