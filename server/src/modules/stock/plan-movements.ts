import { decimal, formatQuantity, type Decimal } from '@stewardry/contract';
import { warehouseChange, type Movement, type MovementInput } from '@stewardry/contract/stock';
import { invalid, newId, Refusal, type OrgContext } from '#platform';
import type { LockedItem, LockedStock, LockedWarehouse } from './lock-stock';
import { usable } from './usable';

export type NewMovement = MovementInput &
  Partial<Pick<Movement, 'refId' | 'refType' | 'refNumber'>>;

export type RecordedMovement = Omit<Movement, 'departmentName'> & { unitPrice: string | null };

const MAX_PLACES_NAMED = 3;

function levelOf(item: LockedItem, warehouse: LockedWarehouse): Decimal {
  return item.levels.get(warehouse.id) ?? decimal(0);
}

function shortage(
  { warehouses }: LockedStock,
  item: LockedItem,
  warehouse: LockedWarehouse,
  field: string,
): Refusal {
  const elsewhere = [...item.levels]
    .filter(([id, level]) => id !== warehouse.id && level.gt(0))
    .slice(0, MAX_PLACES_NAMED)
    .map(([id, level]) => `${warehouses.get(id)?.name} (${formatQuantity(level)})`)
    .join(' · ');
  const { name, unit } = item;
  const qty = levelOf(item, warehouse).toFixed();
  return new Refusal(409, elsewhere ? 'stock.notEnoughHere' : 'stock.notEnough', {
    field,
    params: { name, unit, qty, warehouse: warehouse.name, elsewhere },
  });
}

function shift(item: LockedItem, warehouse: LockedWarehouse, change: Decimal): string {
  const level = levelOf(item, warehouse).plus(change);
  item.levels.set(warehouse.id, level);
  item.onHand = change.plus(item.onHand).toFixed();
  return level.toFixed();
}

/** Checks a movement against the locked stock and applies it there, for the next one to see. */
export function planMovement(
  { now, member, user }: OrgContext,
  stock: LockedStock,
  wanted: NewMovement,
  field: (name: string) => string,
): RecordedMovement {
  const item = usable(field('itemId'), stock.items.get(wanted.itemId));
  if (item.service) throw invalid(field('itemId'), 'stock.serviceHasNoStock', { name: item.name });
  const warehouse = usable(field('warehouseId'), stock.warehouses.get(wanted.warehouseId));
  const destination = wanted.toWarehouseId
    ? usable(field('toWarehouseId'), stock.warehouses.get(wanted.toWarehouseId))
    : null;
  const change = warehouseChange(wanted.kind, wanted.qty);
  if (levelOf(item, warehouse).plus(change).lt(0)) {
    throw shortage(stock, item, warehouse, field('qty'));
  }
  const warehouseBalance = shift(item, warehouse, change);
  const toWarehouseBalance = destination && shift(item, destination, change.neg());
  // A request that waited for the lock must not be listed before the one that it waited for.
  const at =
    item.lastMovedAt && item.lastMovedAt > now.toISOString() ? item.lastMovedAt : now.toISOString();
  item.lastMovedAt = at;
  return {
    id: newId(),
    kind: wanted.kind,
    itemId: item.id,
    itemName: item.name,
    sku: item.sku,
    unit: item.unit,
    warehouseId: warehouse.id,
    warehouseName: warehouse.name,
    toWarehouseId: destination?.id ?? null,
    toWarehouseName: destination?.name ?? null,
    departmentId: wanted.departmentId ?? null,
    qty: wanted.qty,
    balance: item.onHand,
    warehouseBalance,
    toWarehouseBalance,
    unitPrice: item.lastPrice,
    reason: wanted.reason ?? null,
    refId: wanted.refId ?? null,
    refType: wanted.refType ?? null,
    refNumber: wanted.refNumber ?? null,
    at,
    by: member.id,
    byName: user.name,
  };
}
