import type { BooksSettings } from '@stewardry/contract/books';
import { sql } from 'kysely';
import type { OrgContext } from '#platform';

const UNSET: BooksSettings = {
  lockedThrough: null,
  payablesAccountId: null,
  payablesAccountLabel: null,
};

export async function getBooksSettings({ db, org }: OrgContext): Promise<BooksSettings> {
  const settings = await db
    .selectFrom('booksSettings as s')
    .leftJoin('accounts as a', (join) =>
      join.onRef('a.orgId', '=', 's.orgId').onRef('a.id', '=', 's.payablesAccountId'),
    )
    .select(['s.lockedThrough', 's.payablesAccountId'])
    .select(sql<string | null>`a.code || ' ' || a.name`.as('payablesAccountLabel'))
    .where('s.orgId', '=', org.id)
    .executeTakeFirst();
  return settings ?? UNSET;
}

export async function storeSettings(
  { db, org }: OrgContext,
  changes: { lockedThrough: string | null } | { payablesAccountId: string },
): Promise<void> {
  await db
    .insertInto('booksSettings')
    .values({ orgId: org.id, ...changes })
    .onConflict((row) => row.column('orgId').doUpdateSet(changes))
    .execute();
}

// Advisory locks queue fairly, so a stream of postings can't keep a closing waiting for ever.
// The connection is pipelined: whatever is sent after the lock runs once it is held.
async function settingsUnder(ctx: OrgContext, lockFunction: string): Promise<BooksSettings> {
  const key = sql`hashtextextended(${`books ${ctx.org.id}`}, 0)`;
  const [, settings] = await Promise.all([
    sql`select ${sql.raw(lockFunction)}(${key})`.execute(ctx.db),
    getBooksSettings(ctx),
  ]);
  return settings;
}

/** For posting: until the transaction ends, nobody changes the chart or the period lock. */
export function shareBooks(ctx: OrgContext): Promise<BooksSettings> {
  return settingsUnder(ctx, 'pg_advisory_xact_lock_shared');
}

/** For changing the chart or the settings: waits for postings under way, and holds off new ones. */
export function holdBooksAlone(ctx: OrgContext): Promise<BooksSettings> {
  return settingsUnder(ctx, 'pg_advisory_xact_lock');
}
