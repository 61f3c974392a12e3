import type { BooksSettings } from '@stewardry/contract/books';
import { sql, type RawBuilder } from 'kysely';
import { conflict, type OrgContext } from '#platform';

export async function getBooksSettings({ db, org }: OrgContext): Promise<BooksSettings> {
  const { rows } = await sql<BooksSettings>`
    select s.locked_through, s.payables_account_id, a.code || ' ' || a.name as payables_account_label
    from orgs o
    left join books_settings s on s.org_id = o.id
    left join accounts a on a.org_id = o.id and a.id = s.payables_account_id
    where o.id = ${org.id} and o.currency = ${org.currency}
      and o.fiscal_start_month = ${org.fiscalStartMonth}`.execute(db);
  // The request's amounts and days were checked against a currency or a year that is gone.
  if (!rows[0]) throw conflict('books.currencyJustChanged');
  return rows[0];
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

function longPostingKey({ org }: OrgContext): RawBuilder<unknown> {
  return sql`hashtextextended(${`long posting ${org.id}`}, 0)`;
}

/** Before `shareBooks`, for a long posting: changes wait here, where no posting queues behind them. */
export async function holdOffChartChanges(ctx: OrgContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(${longPostingKey(ctx)})`.execute(ctx.db);
}

/** For changing the chart or the settings: waits for postings under way, and holds off new ones. */
export async function holdBooksAlone(ctx: OrgContext): Promise<BooksSettings> {
  await sql`select pg_advisory_xact_lock_shared(${longPostingKey(ctx)})`.execute(ctx.db);
  return settingsUnder(ctx, 'pg_advisory_xact_lock');
}
