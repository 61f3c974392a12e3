import { allows } from '@stewardry/contract';
import {
  countTransitions,
  type CountAction,
  type CountEntry,
  type CountWithProgress,
  type StockCount,
} from '@stewardry/contract/stock';
import { sql } from 'kysely';
import { logActivity, takeNumber } from '#modules/institution';
import { conflict, explainViolation, invalid, newId, type OrgContext } from '#platform';
import { getCount, getCountHeading, listCountLines } from './count-queries';
import { inBody, inLines } from './field-at';
import { requireItems } from './item-queries';
import type { NewMovement } from './plan-movements';
import { recordMovements } from './record-movements';
import { requireWarehouse } from './warehouse-queries';

const NUMBER_PREFIX = 'SC';

async function lockCount(ctx: OrgContext, id: string, action: CountAction): Promise<StockCount> {
  const count = await getCountHeading(ctx, id, { lock: true });
  if (!allows(countTransitions, count.status, action)) {
    throw conflict('stock.countClosed', { number: count.number });
  }
  return count;
}

export async function startCount(ctx: OrgContext, warehouseId: string): Promise<CountWithProgress> {
  const { db, org, member, now } = ctx;
  const { name } = await requireWarehouse(ctx, 'warehouseId', warehouseId);
  const id = newId();
  const number = await takeNumber(ctx, NUMBER_PREFIX);
  await db
    .insertInto('counts')
    .values({ orgId: org.id, id, number, warehouseId, startedAt: now, startedBy: member.id })
    .execute()
    .catch(explainViolation({ counts_one_open: () => conflict('stock.countOpen', { name }) }));
  await logActivity(ctx, 'stock.log.countStarted', {
    params: { number, warehouse: name },
    link: `/counts/${id}`,
  });
  return getCount(ctx, id);
}

/** A blank entry passes whatever its item, so that one archived meanwhile can be cleared. */
async function requireCountable(ctx: OrgContext, entries: readonly CountEntry[]): Promise<void> {
  const counted = entries.flatMap(({ itemId, countedQty }, index) =>
    countedQty ? [[inLines(index, 'itemId'), itemId] as const] : [],
  );
  const items = await requireItems(ctx, Object.fromEntries(counted));
  for (const [field, itemId] of counted) {
    const item = items.get(itemId);
    if (item?.service) throw invalid(field, 'stock.serviceHasNoStock', { name: item.name });
  }
}

export async function enterCounted(
  ctx: OrgContext,
  id: string,
  entries: readonly CountEntry[],
): Promise<CountWithProgress> {
  const { db, org } = ctx;
  const { warehouseId } = await lockCount(ctx, id, 'enter');
  await requireCountable(ctx, entries);
  const latest = new Map(entries.map(({ itemId, countedQty }) => [itemId, countedQty]));
  await sql`
    with given(item_id, qty) as (
      select * from unnest(${[...latest.keys()]}::uuid[], ${[...latest.values()]}::numeric[])
    ), cleared as (
      delete from count_lines
      where org_id = ${org.id} and count_id = ${id}
        and item_id in (select item_id from given where qty is null)
    )
    insert into count_lines (org_id, count_id, item_id, counted_qty, book_qty)
    select ${org.id}, ${id}, given.item_id, given.qty, coalesce(l.on_hand, 0)
    from given left join stock_levels l
      on l.org_id = ${org.id} and l.item_id = given.item_id and l.warehouse_id = ${warehouseId}
    where given.qty is not null
    on conflict (org_id, count_id, item_id)
    do update set counted_qty = excluded.counted_qty, book_qty = excluded.book_qty`.execute(db);
  await sql`
    update counts c set (counted_lines, differing_lines) = (
      select count(*), count(*) filter (where counted_qty <> book_qty)
      from count_lines where org_id = c.org_id and count_id = c.id)
    where org_id = ${org.id} and id = ${id}`.execute(db);
  return getCount(ctx, id);
}

async function closeCount(
  ctx: OrgContext,
  before: StockCount,
  status: 'posted' | 'cancelled',
): Promise<CountWithProgress> {
  const { id, number, warehouseName } = before;
  await ctx.db
    .updateTable('counts')
    .set({ status, closedAt: ctx.now, closedBy: ctx.member.id })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
  const after = await getCount(ctx, id);
  await logActivity(ctx, `stock.log.count.${status}`, {
    params: { number, warehouse: warehouseName },
    link: `/counts/${id}`,
    before,
    after,
  });
  return after;
}

export async function postCount(ctx: OrgContext, id: string): Promise<CountWithProgress> {
  const count = await lockCount(ctx, id, 'post');
  if (count.countedLines === 0) throw conflict('stock.nothingCounted');
  const [outdated] = (await listCountLines(ctx, id, { filter: 'recount', limit: 1 })).items;
  if (outdated) throw conflict('stock.countAgain', { name: outdated.name });
  const { rows } = await sql<{ itemId: string; qty: string }>`
    select item_id, counted_qty - book_qty as qty from count_lines
    where org_id = ${ctx.org.id} and count_id = ${id} and counted_qty <> book_qty`.execute(ctx.db);
  const adjustments = rows.map((difference): NewMovement => ({
    ...difference,
    kind: 'adjust',
    warehouseId: count.warehouseId,
    refId: id,
    refType: 'count',
    refNumber: count.number,
  }));
  await recordMovements(ctx, adjustments, inBody);
  return closeCount(ctx, count, 'posted');
}

export async function cancelCount(ctx: OrgContext, id: string): Promise<CountWithProgress> {
  return closeCount(ctx, await lockCount(ctx, id, 'cancel'), 'cancelled');
}
