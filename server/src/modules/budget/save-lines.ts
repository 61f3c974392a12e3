import type { BudgetLineInput } from '@stewardry/contract/budget';
import { sql } from 'kysely';
import { claimAccounts } from '#modules/books';
import { requireDepartments } from '#modules/institution';
import { explainViolation, invalid, newId, type OrgContext } from '#platform';
import { computeYear } from './figures';

export const explainTakenLine = explainViolation({
  budget_line_taken: () => invalid('accountId', 'budget.lineTaken'),
});

/** A line that a new amount has brought back under a threshold can alert there again. */
export async function rearmAlerts(
  ctx: OrgContext,
  fiscalYear: number,
  accountIds: string[],
): Promise<void> {
  const { lines } = await computeYear(ctx, fiscalYear, { accountIds, withCommitments: false });
  await sql`
    update budget_lines b set alerted = now.level
    from unnest(${lines.map(({ id }) => id)}::uuid[], ${lines.map(({ level }) => level)}::budget_level[]) now (id, level)
    where b.org_id = ${ctx.org.id} and b.id = now.id and now.level < b.alerted`.execute(ctx.db);
}

/**
 * Adds lines. One that exists is refused, unless `revise` lets it take the new amount. Gives the
 * lines that changed; a new one has version 1. The caller writes the activity log.
 */
export async function saveBudgetLines(
  ctx: OrgContext,
  inputs: readonly BudgetLineInput[],
  { revise = false, imported = false } = {},
): Promise<{ id: string; version: number }[]> {
  const { db, org, member, now } = ctx;
  const accountIds = inputs.map(({ accountId }) => accountId);
  await claimAccounts(
    ctx,
    accountIds.map((id) => ({ field: 'accountId', id, imported })),
  );
  for (const departmentId of new Set(inputs.map((input) => input.departmentId)))
    await requireDepartments(ctx, { departmentId });

  const revision = sql`on conflict on constraint budget_line_taken
    do update set amount = excluded.amount, version = b.version + 1 where b.amount <> excluded.amount`;
  const { rows } = await sql<{ id: string; version: number }>`
    with given (id, fiscal_year, account_id, department_id, amount, note) as (
      select * from unnest(${inputs.map(newId)}::uuid[], ${inputs.map(({ fiscalYear }) => fiscalYear)}::integer[],
        ${accountIds}::uuid[], ${inputs.map(({ departmentId }) => departmentId)}::uuid[],
        ${inputs.map(({ amount }) => amount)}::numeric[], ${inputs.map(({ note }) => note)}::text[])
    ), saved as (
      insert into budget_lines as b (org_id, id, fiscal_year, account_id, department_id, amount)
      select ${org.id}, id, fiscal_year, account_id, department_id, amount from given
      ${revise ? revision : sql``} returning *
    )
    insert into budget_revisions (org_id, line_id, version, amount, note, member_id, at)
    select s.org_id, s.id, s.version, s.amount, g.note, ${member.id}, ${now}
    from saved s join given g using (fiscal_year, account_id)
    where s.department_id is not distinct from g.department_id
    returning line_id as id, version`
    .execute(db)
    .catch(explainTakenLine);
  for (const year of new Set(inputs.map(({ fiscalYear }) => fiscalYear)))
    await rearmAlerts(ctx, year, accountIds);
  return rows;
}
