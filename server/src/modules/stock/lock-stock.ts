import { decimal, type Decimal } from '@stewardry/contract';
import type { Item, Warehouse } from '@stewardry/contract/stock';
import { sql } from 'kysely';
import type { OrgContext } from '#platform';
import type { LowItem } from './low-stock';
import { byId } from './usable';

type ItemRow = LowItem &
  Pick<Item, 'sku' | 'lastPrice' | 'lastMovedAt' | 'service' | 'archived'> & {
    lowNotified: boolean;
  };

export interface LockedItem extends ItemRow {
  /** By warehouse. */
  levels: Map<string, Decimal>;
}

export type LockedWarehouse = Pick<Warehouse, 'id' | 'name' | 'archived'>;

export interface LockedStock {
  items: Map<string, LockedItem>;
  warehouses: Map<string, LockedWarehouse>;
}

interface LevelRow extends LockedWarehouse {
  itemId: string;
  onHand: string;
}

/** Locks items, and with them all their levels, and keeps the warehouses from being archived. */
export async function lockStock(
  { db, org }: OrgContext,
  itemIds: readonly string[],
  warehouseIds: readonly string[],
): Promise<LockedStock> {
  // These run in order, so the levels are read once the items' last writers have committed.
  const [items, warehouses, levels] = await Promise.all([
    sql<ItemRow>`
      select id, sku, name, unit, on_hand, reorder_level, last_price, last_moved_at, low_notified,
        service, archived
      from items where org_id = ${org.id} and id = any(${itemIds}::uuid[])
      order by id for no key update`.execute(db),
    sql<LockedWarehouse>`
      select id, name, archived from warehouses
      where org_id = ${org.id} and id = any(${warehouseIds}::uuid[])
      for key share`.execute(db),
    sql<LevelRow>`
      select l.item_id, l.on_hand, w.id, w.name, w.archived
      from stock_levels l join warehouses w on w.org_id = l.org_id and w.id = l.warehouse_id
      where l.org_id = ${org.id} and l.item_id = any(${itemIds}::uuid[])
      order by l.on_hand desc`.execute(db),
  ]);
  const locked = byId<LockedItem>(items.rows.map((item) => ({ ...item, levels: new Map() })));
  for (const { itemId, id, onHand } of levels.rows) {
    locked.get(itemId)?.levels.set(id, decimal(onHand));
  }
  return { items: locked, warehouses: byId([...levels.rows, ...warehouses.rows]) };
}
