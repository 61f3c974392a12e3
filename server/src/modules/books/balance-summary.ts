import { decimal, plusMonths, sum, type Day, type DecimalLike } from '@stewardry/contract';
import type { BalanceSummary, PeriodQuery } from '@stewardry/contract/books';
import { sql } from 'kysely';
import type { OrgContext } from '#platform';
import { allAccounts } from './accounts';
import { postedSums, sumsByAccount } from './posted-sums';
import { totalOf } from './statement-section';

type Result = Pick<BalanceSummary, 'income' | 'spending' | 'surplus'>;

function resultOf(income: DecimalLike, spending: DecimalLike): Result {
  return {
    income: decimal(income).toFixed(),
    spending: decimal(spending).toFixed(),
    surplus: decimal(income).minus(spending).toFixed(),
  };
}

async function resultByMonth(
  ctx: OrgContext,
  period: PeriodQuery,
): Promise<Result & Pick<BalanceSummary, 'months'>> {
  const { rows } = await sql<{ month: Day; income: string; spending: string }>`
    select month,
      coalesce(sum(credit - debit) filter (where a.type = 'income'), 0) as income,
      coalesce(sum(debit - credit) filter (where a.type = 'expense'), 0) as spending
    from ${postedSums(ctx, period)} sums
    join accounts a on a.org_id = ${ctx.org.id} and a.id = sums.account_id
    where a.type in ('income', 'expense')
    group by month having sum(debit + credit) > 0 order by month`.execute(ctx.db);
  const months = rows.flatMap(({ month, income, spending }, index) => {
    const filled = [{ month, ...resultOf(income, spending) }];
    const next = rows[index + 1]?.month ?? month;
    for (let quiet = plusMonths(month, 1); quiet < next; quiet = plusMonths(quiet, 1)) {
      filled.push({ month: quiet, ...resultOf(0, 0) });
    }
    return filled;
  });
  const income = sum(rows.map((row) => row.income));
  return { months, ...resultOf(income, sum(rows.map((row) => row.spending))) };
}

export async function balanceSummary(
  ctx: OrgContext,
  { from = null, to = null }: PeriodQuery,
): Promise<BalanceSummary> {
  const [accounts, sums, result] = await Promise.all([
    allAccounts(ctx),
    sumsByAccount(ctx, { to }),
    resultByMonth(ctx, { from, to }),
  ]);
  const assets = totalOf(accounts, 'asset', sums);
  const liabilities = totalOf(accounts, 'liability', sums);
  return {
    from,
    to,
    assets: assets.toFixed(),
    liabilities: liabilities.toFixed(),
    netAssets: assets.minus(liabilities).toFixed(),
    ...result,
  };
}
