import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isOneOf, type OrgContext } from '#platform';
import { accountsUnder } from './accounts';
import { inScope } from './posted-sums';

const BUSY_FROM_LINES = 4000;

/**
 * A condition on `journal_entries as e`: it has a line on the account or under it. A quiet
 * account's entries are fetched by id. For a busy one it is quicker to walk the journal in order
 * and test each entry, and one stored plan can't serve both.
 */
export async function namesAccount(
  ctx: OrgContext,
  accountId: string,
): Promise<RawBuilder<SqlBool>> {
  const accountIds = (await accountsUnder(ctx, [accountId])).map(({ id }) => id);
  const lines = sql`(
    select org_id, entry_id, account_id from journal_lines
    union all
    select org_id, entry_id, account_id from journal_draft_lines) l`;
  const { rows } = await sql<{ ids: string[] }>`
    select array(
      select entry_id from ${lines} where ${inScope(ctx, { accountIds })}
      limit ${sql.lit(BUSY_FROM_LINES)}) as ids`.execute(ctx.db);
  const entryIds = rows.flatMap(({ ids }) => ids);
  if (entryIds.length < BUSY_FROM_LINES) {
    return sql`e.id in (select unnest(${entryIds}::uuid[]))`;
  }
  return sql`(
    select bool_or(${isOneOf('account_id', accountIds)}) from ${lines}
    where l.org_id = e.org_id and l.entry_id = e.id)`;
}
