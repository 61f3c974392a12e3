import { decimal, type DecimalLike } from '../core';

export const BUDGET_LEVELS = ['ok', 'warning', 'over'] as const;
export type BudgetLevel = (typeof BUDGET_LEVELS)[number];

const WARNING_SHARE = '0.9';

export function levelOf(spent: DecimalLike, amount: DecimalLike): BudgetLevel {
  if (decimal(spent).gt(amount)) return 'over';
  const warnsFrom = decimal(amount).times(WARNING_SHARE);
  return warnsFrom.gt(0) && warnsFrom.lte(spent) ? 'warning' : 'ok';
}

/** Which of an account's lines in a year takes what a department spends. None means "Unassigned". */
export function lineThatTakes<Line extends { departmentId: string | null }>(
  lines: readonly Line[],
  departmentId: string | null,
): Line | undefined {
  if (lines.length === 1) return lines[0];
  return (
    lines.find((line) => line.departmentId === departmentId) ??
    lines.find((line) => line.departmentId === null)
  );
}

export function lineName({
  accountName,
  departmentName,
}: {
  accountName: string;
  departmentName: string | null;
}): string {
  return departmentName === null ? accountName : `${accountName} · ${departmentName}`;
}
