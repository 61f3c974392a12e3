import { decimal, sum, translate } from '@stewardry/contract';
import {
  balanceOf,
  sideFor,
  type Entry,
  type OpeningBalancesInput,
} from '@stewardry/contract/books';
import { invalid, type OrgContext } from '#platform';
import { claimAccount, claimAccounts } from './claim-accounts';
import { saveEntry } from './save-entry';

export async function postOpeningBalances(
  ctx: OrgContext,
  { date, balances, equityAccountId }: OpeningBalancesInput,
): Promise<Entry> {
  const stated = balances.flatMap(({ accountId, amount }, index) =>
    amount && !decimal(amount).eq(0)
      ? [{ field: `balances.${index}.accountId`, id: accountId, amount }]
      : [],
  );
  if (stated.length === 0) throw invalid('balances', 'books.noBalances');
  const nets = (await claimAccounts(ctx, stated)).map(({ id, type, amount }) => ({
    accountId: id,
    net: balanceOf(type, amount),
  }));
  const difference = sum(nets.map(({ net }) => net));
  if (!difference.eq(0)) {
    if (!equityAccountId) {
      throw invalid('equityAccountId', 'books.equityAccountNeeded', {
        amount: difference.toFixed(),
      });
    }
    await claimAccount(ctx, 'equityAccountId', equityAccountId, ['equity']);
    nets.push({ accountId: equityAccountId, net: difference.neg() });
  }
  return saveEntry(ctx, {
    date,
    reference: translate(ctx.language, 'books.openingBalances'),
    status: 'posted',
    lines: nets.map(({ accountId, net }) => ({ accountId, ...sideFor(net) })),
  });
}
