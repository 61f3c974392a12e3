import { sql } from 'kysely';
import type { OrgContext } from '#platform';

/** For the Accounts and Journal tiles. */
export function booksCounts({
  db,
  org,
}: OrgContext): Promise<{ accounts: number; drafts: number }> {
  return db
    .selectNoFrom([
      sql<number>`(
        select count(*)::integer from accounts
        where org_id = ${org.id} and not archived)`.as('accounts'),
      sql<number>`(
        select count(*)::integer from journal_entries
        where org_id = ${org.id} and status = 'draft')`.as('drafts'),
    ])
    .executeTakeFirstOrThrow();
}
