import { decimal } from '@stewardry/contract';
import { warehouseChange } from '@stewardry/contract/stock';
import { sql } from 'kysely';
import { logActivity } from '#modules/institution';
import type { OrgContext } from '#platform';
import { inLines, type FieldAt } from './field-at';
import { lockStock, type LockedItem } from './lock-stock';
import { notifyOfLowStock } from './low-stock';
import { planMovement, type NewMovement, type RecordedMovement } from './plan-movements';
import { addToUseTotals } from './use-totals';

function isLow({ onHand, reorderLevel }: LockedItem): boolean {
  return decimal(onHand).lte(reorderLevel);
}

async function writeMovements(
  { db, org, member }: OrgContext,
  movements: readonly RecordedMovement[],
  items: readonly LockedItem[],
): Promise<void> {
  const each = (name: keyof RecordedMovement): unknown[] => movements.map((row) => row[name]);
  const tallied = each('kind').includes('issue')
    ? sql`, tallied as (${addToUseTotals('moved')})`
    : sql``;
  await sql`
    with moved as (
      insert into movements (org_id, member_id, id, at, kind, item_id, warehouse_id,
        to_warehouse_id, department_id, qty, balance, warehouse_balance, to_warehouse_balance,
        unit_price, reason, ref_id, ref_type, ref_number)
      select ${org.id}, ${member.id}, * from unnest(
        ${each('id')}::uuid[], ${each('at')}::timestamptz[], ${each('kind')}::movement_kind[],
        ${each('itemId')}::uuid[], ${each('warehouseId')}::uuid[],
        ${each('toWarehouseId')}::uuid[], ${each('departmentId')}::uuid[],
        ${each('qty')}::numeric[], ${each('balance')}::numeric[],
        ${each('warehouseBalance')}::numeric[], ${each('toWarehouseBalance')}::numeric[],
        ${each('unitPrice')}::numeric[], ${each('reason')}::text[], ${each('refId')}::uuid[],
        ${each('refType')}::movement_ref_type[], ${each('refNumber')}::text[])
      returning *
    ), levelled as (
      insert into stock_levels (org_id, item_id, warehouse_id, on_hand)
      select distinct on (item_id, side.id) org_id, item_id, side.id, side.on_hand
      from moved, lateral (
        values (warehouse_id, warehouse_balance), (to_warehouse_id, to_warehouse_balance)
      ) side(id, on_hand)
      where side.id is not null
      order by item_id, side.id, seq desc
      on conflict (org_id, item_id, warehouse_id) do update set on_hand = excluded.on_hand
    ) ${tallied}
    update items i set on_hand = given.on_hand, last_moved_at = given.at,
      low_notified = given.low, proposed = false
    from unnest(
      ${items.map((item) => item.id)}::uuid[], ${items.map((item) => item.onHand)}::numeric[],
      ${items.map((item) => item.lastMovedAt)}::timestamptz[], ${items.map(isLow)}::boolean[]
    ) given(id, on_hand, at, low)
    where i.org_id = ${org.id} and i.id = given.id`.execute(db);
}

/** A movement that a document made is logged with that document. */
async function logMovements(ctx: OrgContext, movements: RecordedMovement[]): Promise<void> {
  const manual = movements.filter(({ refId }) => refId === null);
  const [first] = manual;
  if (!first) return;
  if (manual.length > 1) {
    await logActivity(ctx, 'stock.log.moved', {
      params: { movements: manual.length },
      link: `/movements?warehouseId=${first.warehouseId}`,
    });
    return;
  }
  const { id, kind, qty, unit, itemName, warehouseName, toWarehouseName, warehouseBalance } = first;
  await logActivity(ctx, `stock.log.${kind}`, {
    params: { qty, unit, name: itemName, warehouse: warehouseName, to: toWarehouseName },
    link: `/movements/${id}`,
    before: { onHand: decimal(warehouseBalance).minus(warehouseChange(kind, qty)).toFixed() },
    after: { onHand: warehouseBalance },
  });
}

/** The one way that stock changes: all or nothing, in two round trips for any number. */
export async function recordMovements(
  ctx: OrgContext,
  wanted: readonly NewMovement[],
  fieldAt: FieldAt = inLines,
): Promise<RecordedMovement[]> {
  if (wanted.length === 0) return [];
  const itemIds = new Set(wanted.map(({ itemId }) => itemId));
  const warehouseIds = new Set(
    wanted.flatMap(({ warehouseId, toWarehouseId }) => [warehouseId, toWarehouseId ?? warehouseId]),
  );
  const stock = await lockStock(ctx, [...itemIds], [...warehouseIds]);
  const movements = wanted.map((movement, index) =>
    planMovement(ctx, stock, movement, (name) => fieldAt(index, name)),
  );
  const items = [...stock.items.values()];
  const newlyLow = items.filter((item) => isLow(item) && !item.lowNotified);
  await Promise.all([
    writeMovements(ctx, movements, items),
    notifyOfLowStock(ctx, newlyLow),
    logMovements(ctx, movements),
  ]);
  return movements;
}
