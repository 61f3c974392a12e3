import { sum } from '@stewardry/contract';
import type { BudgetLine, BudgetYear } from '@stewardry/contract/budget';

type Sums = BudgetYear['outside'][number] & { id: string };

export type BudgetRow =
  | (BudgetLine & { kind: 'line' })
  | (Sums & { kind: 'account'; amount: string })
  | (Sums & { kind: 'unassigned' });

/** An account with several lines stands above them with their sum, and what none takes under them. */
export function withAccountSums({ lines, outside }: BudgetYear): BudgetRow[] {
  const byAccount = new Map<string, BudgetLine[]>();
  for (const line of lines)
    byAccount.set(line.accountId, [...(byAccount.get(line.accountId) ?? []), line]);
  return [...byAccount].flatMap(([accountId, own]): BudgetRow[] => {
    const rows: BudgetRow[] = own.map((line) => ({ ...line, kind: 'line' }));
    const [first, second] = own;
    if (!first || !second) return rows;
    const rest = outside.find((account) => account.accountId === accountId);
    if (rest) rows.push({ ...rest, id: `rest of ${accountId}`, kind: 'unassigned' });
    const sums = {
      amount: sum(own.map(({ amount }) => amount)).toFixed(),
      used: sum(rows.map(({ used }) => used)).toFixed(),
      committed: sum(rows.map(({ committed }) => committed)).toFixed(),
    };
    return [{ ...first, ...sums, id: accountId, kind: 'account' }, ...rows];
  });
}
