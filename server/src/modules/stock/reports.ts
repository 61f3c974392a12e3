import { fiscalYearOf, fiscalYearRange, sum, type DayRange, type Page } from '@stewardry/contract';
import type {
  StockUse,
  StockUseQuery,
  StockValue,
  StockValueQuery,
  UsedItem,
  UsedItemQuery,
} from '@stewardry/contract/stock';
import { sql, type RawBuilder } from 'kysely';
import { departmentName } from '#modules/institution';
import { fetchPage, invalid, matches, PLANNED_EACH_TIME, type OrgContext } from '#platform';
import { movedBetween } from './days';
import { BY_ITEM_NAME } from './item-queries';
import { IS_USE, usedWithin } from './use-totals';

function totalOf(rows: readonly { value: string }[]): string {
  return sum(rows.map(({ value }) => value)).toFixed();
}

export async function getStockValue(
  { db, org, today }: OrgContext,
  { warehouseId }: StockValueQuery,
): Promise<StockValue> {
  const chosen = (column: string): RawBuilder<unknown> =>
    warehouseId ? sql`${sql.ref(column)} = ${warehouseId}` : sql.lit(true);
  // Every level is valued, on as many processors as its table asks for.
  await sql`set local max_parallel_workers_per_gather = 3`.execute(db);
  const { rows } = await sql<StockValue['rows'][number]>`
    select w.id as warehouse_id, w.name as warehouse_name, coalesce(held.items, 0) as items,
      coalesce(held.unpriced, 0) as unpriced, coalesce(held.value, 0) as value
    from warehouses w left join (
      select l.warehouse_id, count(*)::integer as items,
        (count(*) - count(i.last_price))::integer as unpriced,
        sum(round(l.on_hand * i.last_price, ${org.minorUnit})) as value
      from stock_levels l join items i on i.org_id = l.org_id and i.id = l.item_id
      where l.org_id = ${org.id} and l.on_hand > 0 and ${chosen('l.warehouseId')}
      group by l.warehouse_id) held on held.warehouse_id = w.id
    where w.org_id = ${org.id} and not w.archived and ${chosen('w.id')}
    order by w.name_key ${PLANNED_EACH_TIME}`.execute(db);
  return { day: today, rows, total: totalOf(rows) };
}

function periodOf({ org, today }: OrgContext, query: StockUseQuery): DayRange {
  const to = query.to ?? today;
  const year = fiscalYearOf(to, org.fiscalStartMonth);
  const from = query.from ?? fiscalYearRange(year, org.fiscalStartMonth).from;
  if (from > to) throw invalid('from', 'stock.periodBackwards');
  return { from, to };
}

function issuesIn(ctx: OrgContext, period: DayRange): RawBuilder<unknown> {
  return sql`(
    select m.department_id, m.item_id, m.qty,
      round(m.qty * m.unit_price, ${ctx.org.minorUnit}) as value
    from movements m
    where m.org_id = ${ctx.org.id} and ${IS_USE} and ${movedBetween(ctx, period)}) issues`;
}

export async function getStockUse(ctx: OrgContext, query: StockUseQuery): Promise<StockUse> {
  const period = periodOf(ctx, query);
  const { rows } = await sql<StockUse['rows'][number]>`
    select used.*, ${departmentName('used.departmentId')} as department_name
    from (
      select department_id, sum(issues)::integer as issues, sum(unpriced)::integer as unpriced,
        sum(value) as value
      from ${usedWithin(ctx, period)} parts
      group by department_id) used
    order by department_id is null, value desc, department_name`.execute(ctx.db);
  return { ...period, rows, total: totalOf(rows) };
}

export function listUsedItems(ctx: OrgContext, query: UsedItemQuery): Promise<Page<UsedItem>> {
  const issues = sql`${issuesIn(ctx, periodOf(ctx, query))}
    where department_id ${query.departmentId ? sql`= ${query.departmentId}` : sql`is null`}`;
  const used = sql<{ itemId: string }>`(select distinct item_id from ${issues})`;
  // Summed for the page's items alone.
  const items = ctx.db
    .selectFrom('items as i')
    .innerJoin(used.as('used'), 'used.itemId', 'i.id')
    .select(['i.id', 'i.sku', 'i.name', 'i.unit'])
    .select([
      sql<string>`(select sum(qty) from ${issues} and item_id = i.id)`.as('qty'),
      sql<string | null>`(select sum(value) from ${issues} and item_id = i.id)`.as('value'),
    ])
    .where('i.orgId', '=', ctx.org.id)
    .where(matches('i.search', query.q));
  return fetchPage(items, query, BY_ITEM_NAME);
}
