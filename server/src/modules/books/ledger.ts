import { decimal, DEFAULT_PAGE_SIZE, sum, type Decimal } from '@stewardry/contract';
import {
  balanceOf,
  type LedgerLine,
  type LedgerPage,
  type LedgerQuery,
} from '@stewardry/contract/books';
import { sql } from 'kysely';
import { departmentName } from '#modules/institution';
import { notFound, readCursor, uncounted, writeCursor, type OrgContext } from '#platform';
import { accountsUnder } from './accounts';
import { before, FIRST_DAY, inScope, LAST_DAY, sumsByAccount, type LineScope } from './posted-sums';

/** A line's place in every ledger. */
interface Place {
  date: string;
  postingOrder: number;
}
type StoredLine = Omit<LedgerLine, 'balance'> & { postingOrder: string };

function placeOf(cursor: string): Place {
  const [date, postingOrder] = readCursor(cursor, ['date', 'bigint']);
  return { date: String(date), postingOrder: Number(postingOrder) };
}

/** Takes the first lines of each account from its index, and merges them. */
async function linesAfter(
  ctx: OrgContext,
  { accountIds = [], departmentId, from, to }: LineScope,
  place: Place | undefined,
  { count, latestFirst }: { count: number; latestFirst: boolean },
): Promise<StoredLine[]> {
  const [direction, beyond] = latestFirst ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const order = sql`order by l.date ${direction}, l.posting_order ${direction}`;
  // Written out where it is the usual one, so that the stored plan knows how few rows are wanted.
  const limit = count === DEFAULT_PAGE_SIZE + 1 ? sql.lit(count) : count;
  const afterPlace = place
    ? sql`(date, posting_order) ${beyond} (${place.date}::date, ${place.postingOrder}::bigint)`
    : sql`true`;
  const { rows } = await sql<StoredLine>`
    select l.id, l.entry_id, e.number, l.date, l.posting_order, e.reference, l.memo,
      l.debit, l.credit, l.account_id, a.code as account_code, a.name as account_name,
      ${departmentName('l.departmentId')} as department_name
    from (
      select l.* from unnest(${uncounted(accountIds)}) as wanted (id), lateral (
        select * from journal_lines l
        where ${inScope(ctx, { departmentId })} and account_id = wanted.id
          and date between ${from ?? FIRST_DAY} and ${to ?? LAST_DAY} and ${afterPlace}
        ${order} limit ${limit}
      ) l
      ${order} limit ${limit}
    ) l
    join journal_entries e on e.org_id = l.org_id and e.id = l.entry_id
    join accounts a on a.org_id = l.org_id and a.id = l.account_id
    ${order}`.execute(ctx.db);
  return rows;
}

async function netOf(ctx: OrgContext, scope: LineScope): Promise<Decimal> {
  return sum((await sumsByAccount(ctx, scope)).map(({ net }) => net));
}

/** Debits less credits of the scope's accounts, over every line that comes before a place. */
async function netBefore(ctx: OrgContext, scope: LineScope, place: Place): Promise<Decimal> {
  const [earlierDays, sameDay] = await Promise.all([
    netOf(ctx, before({ ...scope, from: place.date })),
    sql<{ net: string }>`
      select coalesce(sum(debit - credit), 0) as net from journal_lines
      where ${inScope(ctx, scope)} and date = ${place.date} and posting_order < ${place.postingOrder}
    `.execute(ctx.db),
  ]);
  return sum([earlierDays, ...sameDay.rows.map(({ net }) => net)]);
}

export async function listLedger(ctx: OrgContext, query: LedgerQuery): Promise<LedgerPage> {
  const {
    accountId,
    from,
    to,
    departmentId,
    limit = DEFAULT_PAGE_SIZE,
    latestFirst = false,
  } = query;
  const accounts = await accountsUnder(ctx, query.type ?? (accountId ? [accountId] : []));
  const type = query.type ?? accounts[0]?.type;
  if (!type) throw notFound();
  const scope = { from, to, departmentId, accountIds: accounts.map(({ id }) => id) };
  const place = query.cursor ? placeOf(query.cursor) : undefined;
  // Going forwards, the cursor's own line is already in the balance.
  const pageEdge = place && { ...place, postingOrder: place.postingOrder + (latestFirst ? 0 : 1) };

  const [lines, opening, sums, netAtEdge] = await Promise.all([
    linesAfter(ctx, scope, place, { count: limit + 1, latestFirst }),
    from ? netOf(ctx, before(scope)) : decimal(0),
    sumsByAccount(ctx, scope),
    pageEdge && netBefore(ctx, scope, pageEdge),
  ]);
  const debit = sum(sums.map((account) => account.debit));
  const credit = sum(sums.map((account) => account.credit));
  const closing = opening.plus(debit).minus(credit);

  let running = netAtEdge ?? (latestFirst ? closing : opening);
  const items = lines.slice(0, limit).map((line): LedgerLine => {
    const change = decimal(line.debit).minus(line.credit);
    const after = latestFirst ? running : running.plus(change);
    running = latestFirst ? running.minus(change) : after;
    return { ...line, balance: balanceOf(type, after).toFixed() };
  });
  const last = lines.length > limit ? lines[limit - 1] : undefined;
  return {
    items,
    nextCursor: last ? writeCursor([last.date, Number(last.postingOrder)]) : null,
    opening: balanceOf(type, opening).toFixed(),
    debit: debit.toFixed(),
    credit: credit.toFixed(),
    closing: balanceOf(type, closing).toFixed(),
  };
}
