import { totalsOf, type PeriodQuery, type TrialBalance } from '@stewardry/contract/books';
import { sql } from 'kysely';
import type { OrgContext } from '#platform';
import { HAS_CHILDREN } from './accounts';
import { before, summedByAccount } from './posted-sums';

export async function trialBalance(
  ctx: OrgContext,
  { from = null, to = null }: PeriodQuery,
): Promise<TrialBalance> {
  const { rows } = await sql<TrialBalance['rows'][number]>`
    select a.id as account_id, a.code, a.name, coalesce(earlier.net, 0) as opening,
      coalesce(moved.debit, 0) as debit, coalesce(moved.credit, 0) as credit,
      coalesce(earlier.net, 0) + coalesce(moved.net, 0) as closing
    from accounts a
    left join (
      (${summedByAccount(ctx, { from, to })}) moved
      full join (${summedByAccount(ctx, before({ from }))}) earlier using (account_id)
    ) on account_id = a.id
    where a.org_id = ${ctx.org.id} and not ${HAS_CHILDREN}
    order by a.code_key`.execute(ctx.db);
  const totals = totalsOf(rows);
  return { from, to, rows, debit: totals.debit.toFixed(), credit: totals.credit.toFixed() };
}
