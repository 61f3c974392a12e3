import type { ItemInput, ItemProposal, ItemWithStock } from '@stewardry/contract/stock';
import { sql } from 'kysely';
import { logActivity, takeNumber } from '#modules/institution';
import { newId, type OrgContext } from '#platform';
import { getItem } from './item-queries';
import { explainItemViolation, givenItems } from './item-rows';

const PROPOSED_SKU_PREFIX = 'NEW';

async function insertItems(
  { db, org }: OrgContext,
  items: readonly (ItemInput & { id: string })[],
): Promise<void> {
  await sql`
    insert into items
      (org_id, id, sku, barcode, barcode_key, name, unit, reorder_level, last_price, service, archived)
    select ${org.id}, id, sku, barcode, barcode_key, name, unit, reorder_level, last_price, service,
      archived
    from ${givenItems(items)}`
    .execute(db)
    .catch(explainItemViolation);
}

async function logNewItem(
  ctx: OrgContext,
  sentence: 'stock.log.itemAdded' | 'stock.log.itemProposed',
  id: string,
): Promise<ItemWithStock> {
  const after = await getItem(ctx, id);
  await logActivity(ctx, sentence, { params: { name: after.name }, link: `/items/${id}`, after });
  return after;
}

export async function createItem(ctx: OrgContext, input: ItemInput): Promise<ItemWithStock> {
  const id = newId();
  await insertItems(ctx, [{ ...input, id }]);
  return logNewItem(ctx, 'stock.log.itemAdded', id);
}

/** Gives the new ids, in the order of the inputs. */
export async function createItems(
  ctx: OrgContext,
  inputs: readonly (ItemInput & { archived?: boolean })[],
): Promise<string[]> {
  if (inputs.length === 0) return [];
  const items = inputs.map((input) => ({ ...input, id: newId() }));
  await insertItems(ctx, items);
  await logActivity(ctx, 'stock.log.itemsAdded', { params: { items: items.length } });
  return items.map(({ id }) => id);
}

export async function proposeItem(ctx: OrgContext, proposal: ItemProposal): Promise<ItemWithStock> {
  const sku = await takeNumber(ctx, PROPOSED_SKU_PREFIX);
  const inserted = await ctx.db
    .insertInto('items')
    .values({
      ...proposal,
      orgId: ctx.org.id,
      id: newId(),
      sku,
      proposed: true,
      proposedBy: ctx.member.id,
    })
    .onConflict((clash) => clash.constraint('items_sku_taken').doNothing())
    .returning('id')
    .executeTakeFirst();
  // A typed or imported SKU may already have that number.
  if (!inserted) return proposeItem(ctx, proposal);
  return logNewItem(ctx, 'stock.log.itemProposed', inserted.id);
}
