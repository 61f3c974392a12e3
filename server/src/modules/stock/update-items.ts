import type { Item, ItemChanges, ItemWithStock } from '@stewardry/contract/stock';
import { sql } from 'kysely';
import { logActivity } from '#modules/institution';
import { conflict, invalid, isOneOf, nextVersion, notFound, type OrgContext } from '#platform';
import { inBody, inLines, type FieldAt } from './field-at';
import { getItem, ITEM_COLUMNS } from './item-queries';
import { explainItemViolation, givenItems } from './item-rows';
import { notifyOfLowStock, type LowItem } from './low-stock';
import { byId } from './usable';

type ItemEdit = ItemChanges & { id: string };

function applyEdit(before: Item, edit: ItemEdit, field: (name: string) => string): Item {
  const given = Object.entries<unknown>(edit).filter(([, value]) => value !== undefined);
  const version = nextVersion(before, edit.version);
  const after: Item = { ...before, ...Object.fromEntries(given), version };
  const { name, unit, onHand, lastMovedAt } = before;
  if (lastMovedAt && after.unit !== unit) {
    throw invalid(field('unit'), 'stock.unitFrozen', { name, unit });
  }
  if (lastMovedAt && after.service) {
    throw invalid(field('service'), 'stock.movedIsNoService', { name });
  }
  if (after.archived && Number(onHand) > 0) {
    throw conflict('stock.itemHoldsStock', { name, unit, qty: onHand });
  }
  return after;
}

function logEdits(ctx: OrgContext, edited: { before: Item; after: Item }[]): Promise<void> {
  const [only, ...others] = edited;
  if (!only || others.length > 0) {
    return logActivity(ctx, 'stock.log.itemsChanged', { params: { items: edited.length } });
  }
  const { id, name } = only.after;
  return logActivity(ctx, 'stock.log.itemChanged', {
    ...only,
    params: { name },
    link: `/items/${id}`,
  });
}

export async function updateItems(
  ctx: OrgContext,
  edits: readonly ItemEdit[],
  fieldAt: FieldAt = inLines,
): Promise<void> {
  if (edits.length === 0) return;
  const ids = edits.map(({ id }) => id);
  const stored = await ctx.db
    .selectFrom('items as i')
    .select(ITEM_COLUMNS)
    .where('i.orgId', '=', ctx.org.id)
    .where(isOneOf('i.id', ids))
    .orderBy('i.id')
    // Also waits for an order that is just taking the item up.
    .forUpdate()
    .execute()
    .then(byId);
  const edited = edits.map((edit, index) => {
    const before = stored.get(edit.id);
    if (!before) throw notFound();
    return { before, after: applyEdit(before, edit, (name) => fieldAt(index, name)) };
  });
  const { rows } = await sql<LowItem & { newlyLow: boolean }>`
    update items i set sku = given.sku, barcode = given.barcode, barcode_key = given.barcode_key,
      name = given.name, unit = given.unit, reorder_level = given.reorder_level,
      last_price = given.last_price, service = given.service, archived = given.archived,
      version = i.version + 1,
      low_notified = i.on_hand <= given.reorder_level
        and (i.low_notified or given.reorder_level > i.reorder_level)
        and not (given.service or given.archived or i.proposed)
    from ${givenItems(edited.map(({ after }) => after))}
    join items was on was.org_id = ${ctx.org.id} and was.id = given.id
    where i.org_id = was.org_id and i.id = was.id
    returning i.id, i.name, i.unit, i.on_hand, i.reorder_level,
      i.low_notified and not was.low_notified as newly_low`
    .execute(ctx.db)
    .catch(explainItemViolation);
  const newlyLow = rows.filter((row) => row.newlyLow);
  await Promise.all([notifyOfLowStock(ctx, newlyLow), logEdits(ctx, edited)]);
}

export async function updateItem(
  ctx: OrgContext,
  id: string,
  changes: ItemChanges,
): Promise<ItemWithStock> {
  await updateItems(ctx, [{ ...changes, id }], inBody);
  return getItem(ctx, id);
}
