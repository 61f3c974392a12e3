import { fiscalYearOf, fiscalYearRange, type Day } from '@stewardry/contract';
import type { BalanceSheet, PeriodQuery } from '@stewardry/contract/books';
import type { OrgContext } from '#platform';
import { allAccounts } from './accounts';
import { before, sumsByAccount } from './posted-sums';
import { statementSection, surplusOf, totalOf } from './statement-section';

/** No entry closes a year, so each surplus is computed from the income and expense accounts. */
export async function balanceSheet(
  ctx: OrgContext,
  query: Pick<PeriodQuery, 'to'>,
): Promise<BalanceSheet> {
  const to = query.to ?? ctx.today;
  const { fiscalStartMonth } = ctx.org;
  const yearStart = fiscalYearRange(fiscalYearOf(to, fiscalStartMonth), fiscalStartMonth).from;
  const [accounts, sums, earlierYears, { firstMonth }] = await Promise.all([
    allAccounts(ctx),
    sumsByAccount(ctx, { to }),
    sumsByAccount(ctx, before({ from: yearStart })),
    ctx.db
      .selectFrom('accountTotals')
      .select(({ fn }) => fn.min<Day | null>('month').as('firstMonth'))
      .where('orgId', '=', ctx.org.id)
      .executeTakeFirstOrThrow(),
  ]);
  const surplus = surplusOf(accounts, sums);
  const earlierSurplus = surplusOf(accounts, earlierYears);
  const totalEquity = totalOf(accounts, 'equity', sums).plus(surplus);
  return {
    to,
    yearStart,
    firstMonth,
    assets: statementSection(accounts, 'asset', [sums]),
    liabilities: statementSection(accounts, 'liability', [sums]),
    equity: statementSection(accounts, 'equity', [sums]),
    earlierSurplus: earlierSurplus.toFixed(),
    currentSurplus: surplus.minus(earlierSurplus).toFixed(),
    totalEquity: totalEquity.toFixed(),
    liabilitiesAndEquity: totalOf(accounts, 'liability', sums).plus(totalEquity).toFixed(),
  };
}
