import type { Warehouse, WarehouseChanges, WarehouseInput } from '@stewardry/contract/stock';
import { logActivity } from '#modules/institution';
import {
  conflict,
  explainViolation,
  invalid,
  newId,
  nextVersion,
  type OrgContext,
} from '#platform';
import { getWarehouse, listHoldings } from './warehouse-queries';

const explainWarehouseViolation = explainViolation({
  warehouses_name_taken: () => invalid('name', 'stock.warehouseNameTaken'),
  needed_by_open_order: () => conflict('common.neededByOpenOrder'),
});

export async function createWarehouse(ctx: OrgContext, input: WarehouseInput): Promise<Warehouse> {
  const id = newId();
  await ctx.db
    .insertInto('warehouses')
    .values({ orgId: ctx.org.id, id, ...input })
    .execute()
    .catch(explainWarehouseViolation);
  const after = await getWarehouse(ctx, id);
  await logActivity(ctx, 'stock.log.warehouseAdded', {
    params: { name: after.name },
    link: `/warehouses/${id}`,
    after,
  });
  return after;
}

/** Reads anew: a movement or a count may have committed while the lock was awaited. */
async function requireUnused(ctx: OrgContext, id: string): Promise<void> {
  const [{ name, openCountId }, held] = await Promise.all([
    getWarehouse(ctx, id),
    listHoldings(ctx, id, { limit: 1 }),
  ]);
  if (held.items.length > 0) throw conflict('stock.warehouseHoldsStock', { name });
  if (openCountId) throw conflict('stock.countOpen', { name });
}

export async function updateWarehouse(
  ctx: OrgContext,
  id: string,
  changes: WarehouseChanges,
): Promise<Warehouse> {
  const before = await getWarehouse(ctx, id, { lock: true });
  const version = nextVersion(before, changes.version);
  if (changes.archived) await requireUnused(ctx, id);
  await ctx.db
    .updateTable('warehouses')
    .set({ ...changes, version })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute()
    .catch(explainWarehouseViolation);
  const after = await getWarehouse(ctx, id);
  await logActivity(ctx, 'stock.log.warehouseChanged', {
    params: { name: after.name },
    link: `/warehouses/${id}`,
    before,
    after,
  });
  return after;
}
