import type { Page } from '@stewardry/contract';
import type {
  CountLine,
  CountLineFilter,
  CountLineQuery,
  CountQuery,
  CountWithProgress,
  StockCount,
} from '@stewardry/contract/stock';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { memberName } from '#modules/institution';
import { fetchPage, matches, notFound, type OrgContext } from '#platform';
import { BY_ITEM_NAME } from './item-queries';
import { warehouseName } from './warehouse-queries';

const COLUMNS = [
  'c.id',
  'c.number',
  'c.warehouseId',
  'c.status',
  'c.startedAt',
  'c.closedAt',
  'c.countedLines',
  'c.differingLines',
  warehouseName('c.warehouseId').as('warehouseName'),
  memberName('c.startedBy').as('startedByName'),
  memberName<string | null>('c.closedBy').as('closedByName'),
] as const;

/** Tests on an item's line `n` and its level `l`, either of which may be missing. */
const LINES: Record<CountLineFilter, RawBuilder<boolean>> = {
  uncounted: sql`(n.item_id is null and l.on_hand > 0)`,
  counted: sql`(n.item_id is not null)`,
  differences: sql`(n.counted_qty <> n.book_qty)`,
  recount: sql`(n.counted_qty < n.book_qty and n.book_qty - n.counted_qty > l.on_hand)`,
};

function whileOpen(lines: RawBuilder<boolean>): RawBuilder<number> {
  return sql`(
    select count(*)::integer from stock_levels l
    left join count_lines n on n.org_id = c.org_id and n.count_id = c.id and n.item_id = l.item_id
    where c.status = 'open' and l.org_id = c.org_id and l.warehouse_id = c.warehouse_id
      and ${lines})`;
}

export function listCounts({ db, org }: OrgContext, query: CountQuery): Promise<Page<StockCount>> {
  let counts = db
    .selectFrom('counts as c')
    .select(COLUMNS)
    .where('c.orgId', '=', org.id)
    .where(matches(sql`lower(c.number || ' ' || ${warehouseName('c.warehouseId')})`, query.q));
  if (query.status) counts = counts.where('c.status', '=', query.status);
  if (query.warehouseId) counts = counts.where('c.warehouseId', '=', query.warehouseId);
  return fetchPage(counts, query, {
    direction: 'desc',
    keys: [
      ['c.startedAt', 'timestamptz'],
      ['c.id', 'uuid'],
    ],
  });
}

export function getCountHeading(
  { db, org }: OrgContext,
  id: string,
  { lock = false } = {},
): Promise<StockCount> {
  return db
    .selectFrom('counts as c')
    .select(COLUMNS)
    .where('c.orgId', '=', org.id)
    .where('c.id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(notFound);
}

export function getCount({ db, org }: OrgContext, id: string): Promise<CountWithProgress> {
  const differenceValue = sql<string>`(
    select coalesce(sum(round((n.counted_qty - n.book_qty) * i.last_price, ${org.minorUnit})), 0)
    from count_lines n join items i on i.org_id = n.org_id and i.id = n.item_id
    where n.org_id = c.org_id and n.count_id = c.id and ${LINES.differences})`;
  return db
    .selectFrom('counts as c')
    .select(COLUMNS)
    .select([
      whileOpen(LINES.uncounted).as('uncountedLines'),
      whileOpen(LINES.recount).as('recountLines'),
      differenceValue.as('differenceValue'),
    ])
    .where('c.orgId', '=', org.id)
    .where('c.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

function wantedLines(open: boolean, { filter, q, itemId }: CountLineQuery): RawBuilder<SqlBool> {
  if (filter === 'counted' || filter === 'differences') return LINES[filter];
  if (filter) return open ? LINES[filter] : sql.lit(false);
  if (!open) return LINES.counted;
  // Whoever finds an unexpected item on a shelf looks for it by name or code.
  const countable =
    q || itemId ? sql`not (i.service or i.proposed or i.archived)` : LINES.uncounted;
  return sql`(${LINES.counted} or ${countable})`;
}

export async function listCountLines(
  ctx: OrgContext,
  countId: string,
  query: CountLineQuery,
): Promise<Page<CountLine>> {
  const { status, warehouseId } = await getCountHeading(ctx, countId);
  const open = status === 'open';
  let lines = ctx.db
    .selectFrom('items as i')
    .leftJoin('countLines as n', (join) =>
      join.on(sql<SqlBool>`n.org_id = i.org_id and n.count_id = ${countId} and n.item_id = i.id`),
    )
    .leftJoin('stockLevels as l', (join) =>
      join.on(
        sql<SqlBool>`l.org_id = i.org_id and l.item_id = i.id and l.warehouse_id = ${warehouseId}`,
      ),
    )
    .select(['i.id', 'i.sku', 'i.name', 'i.unit', 'n.countedQty'])
    .select([
      sql<string>`coalesce(n.book_qty, l.on_hand, 0)`.as('bookQty'),
      sql<string | null>`n.counted_qty - n.book_qty`.as('difference'),
      sql<boolean>`${sql.lit(open)} and ${LINES.recount} is true`.as('recount'),
    ])
    .where('i.orgId', '=', ctx.org.id)
    .where(wantedLines(open, query))
    .where(matches('i.search', query.q));
  if (query.itemId) lines = lines.where('i.id', '=', query.itemId);
  return fetchPage(lines, query, BY_ITEM_NAME);
}
