import { sum } from '@stewardry/contract';
import { totalsOf, type PeriodQuery, type TrialBalance } from '@stewardry/contract/books';
import type { OrgContext } from '#platform';
import { allAccounts } from './accounts';
import { before, sumsByAccount } from './posted-sums';

export async function trialBalance(
  ctx: OrgContext,
  { from = null, to = null }: PeriodQuery,
): Promise<TrialBalance> {
  const [accounts, sums, earlier] = await Promise.all([
    allAccounts(ctx),
    sumsByAccount(ctx, { from, to }),
    from ? sumsByAccount(ctx, before({ from })) : [],
  ]);
  const movements = new Map(sums.map((row) => [row.accountId, row]));
  const openings = new Map(earlier.map(({ accountId, net }) => [accountId, net]));
  const rows = accounts
    .filter(({ hasChildren }) => !hasChildren)
    .map(({ id, code, name }) => {
      const { debit = '0', credit = '0', net = '0' } = movements.get(id) ?? {};
      const opening = openings.get(id) ?? '0';
      const closing = sum([opening, net]).toFixed();
      return { accountId: id, code, name, opening, debit, credit, closing };
    });
  const totals = totalsOf(rows);
  return { from, to, rows, debit: totals.debit.toFixed(), credit: totals.credit.toFixed() };
}
