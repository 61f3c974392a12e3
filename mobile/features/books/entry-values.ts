import { decimal, typedOrZero, type Day, type Decimal } from '@stewardry/contract';
import { accountLabel, totalsOf, type EntryLine } from '@stewardry/contract/books';

export interface LineValues {
  accountId: string | null;
  debit: string | null;
  credit: string | null;
  departmentId: string | null;
  memo: string;
  /** The names that the pickers start with. */
  accountText?: string;
  departmentText?: string | null;
}

export interface EntryValues {
  date: Day | null;
  reference: string;
  status: 'draft' | 'posted';
  lines: LineValues[];
}

export const BLANK_LINE: LineValues = {
  accountId: null,
  debit: null,
  credit: null,
  departmentId: null,
  memo: '',
};

export function lineValues(line: EntryLine): LineValues {
  const unlessZero = (amount: string): string | null => (decimal(amount).eq(0) ? null : amount);
  return {
    accountId: line.accountId,
    debit: unlessZero(line.debit),
    credit: unlessZero(line.credit),
    departmentId: line.departmentId,
    memo: line.memo ?? '',
    accountText: accountLabel({ code: line.accountCode, name: line.accountName }),
    departmentText: line.departmentName,
  };
}

export function hasAmount({ debit, credit }: LineValues): boolean {
  return Boolean(debit) || Boolean(credit);
}

/** Untouched lines at the end aren't sent. The others keep their places, and so their errors. */
export function withoutSpareLines(lines: readonly LineValues[]): LineValues[] {
  const touched = lines.map(
    (line) => hasAmount(line) || [line.accountId, line.departmentId, line.memo].some(Boolean),
  );
  return lines.slice(0, Math.max(touched.lastIndexOf(true), 0) + 1);
}

export interface TypedTotals {
  debit: Decimal;
  credit: Decimal;
  /** What one more line would need, unless the sides are equal. */
  missing?: { side: 'debit' | 'credit'; amount: Decimal };
}

export function typedTotals(lines: readonly LineValues[]): TypedTotals {
  const totals = totalsOf(
    lines.map((line) => ({ debit: typedOrZero(line.debit), credit: typedOrZero(line.credit) })),
  );
  const excess = totals.debit.minus(totals.credit);
  if (excess.eq(0)) return totals;
  return { ...totals, missing: { side: excess.gt(0) ? 'credit' : 'debit', amount: excess.abs() } };
}
