import { decimal, sum, typedOrZero } from '@stewardry/contract';
import type { ItemWithStock, MovementKind, Warehouse } from '@stewardry/contract/stock';

export interface MovementValues {
  kind: MovementKind;
  warehouseId: string | null;
  toWarehouseId: string | null;
  departmentId: string | null;
  reason: string;
  lines: { itemId: string | null; qty: string | null }[];
}

/** Leaves out what was chosen for another kind of movement. */
export function movementBody(values: MovementValues): MovementValues {
  return {
    ...values,
    toWarehouseId: values.kind === 'transfer' ? values.toWarehouseId : null,
    departmentId: values.kind === 'issue' ? values.departmentId : null,
  };
}

/** Where most of the item is kept, or else the institution's only warehouse. */
export function likelyWarehouseId(
  warehouses: readonly Warehouse[],
  item: ItemWithStock | undefined,
): string | null {
  const [fullest] = (item?.stock ?? [])
    .filter(({ onHand }) => decimal(onHand).gt(0))
    .sort((a, b) => decimal(b.onHand).cmp(a.onHand));
  const only = warehouses.length === 1 ? warehouses[0] : undefined;
  return fullest?.warehouseId ?? only?.id ?? null;
}

/** How much of a line's item the lines above it already move. */
export function quantityAbove(lines: MovementValues['lines'], index: number): string {
  const same = lines.slice(0, index).filter(({ itemId }) => itemId === lines[index]?.itemId);
  return sum(same.map(({ qty }) => typedOrZero(qty))).toFixed();
}
