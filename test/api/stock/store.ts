import { createInstitution } from '../../support/institution';

/** An institution with the warehouses A and B, and its administrator's shortcuts. */
export async function openStore(server, settings?) {
  const { admin, addMember } = await createInstitution(server, settings);
  const a = (await admin.post('/warehouses', { name: 'Store A' })).id;
  const b = (await admin.post('/warehouses', { name: 'Store B' })).id;
  let itemsAdded = 0;

  const movement = (kind, itemId, qty, rest = {}) => ({
    kind,
    itemId,
    qty,
    warehouseId: a,
    ...rest,
  });
  const move = (kind, itemId, qty, rest?) =>
    admin.post('/movements', movement(kind, itemId, qty, rest));
  const tryMove = (kind, itemId, qty, rest?) =>
    admin.try.post('/movements', movement(kind, itemId, qty, rest));

  async function addItem({ inA = 0, inB = 0, ...fields }: Record<string, unknown> = {}) {
    itemsAdded += 1;
    const usual = { sku: `SKU-${itemsAdded}`, name: `Item ${itemsAdded}`, unit: 'box' };
    const { id } = await admin.post('/items', { ...usual, ...fields });
    if (inA) await move('receive', id, inA);
    if (inB) await move('receive', id, inB, { warehouseId: b });
    return id;
  }

  async function levels(itemId) {
    const { onHand, stock } = await admin.get(`/items/${itemId}`);
    const held = (id) => stock.find(({ warehouseId }) => warehouseId === id)?.onHand ?? '0';
    return { a: held(a), b: held(b), all: onHand };
  }

  return { admin, addMember, a, b, addItem, movement, move, tryMove, levels };
}

export async function lowStockNotices(member, itemId) {
  const { items } = await member.get('/notifications?limit=200');
  return items.filter(({ link }) => link === `/items/${itemId}`);
}

export const refusal = ({ status, body }) => [status, body.code, body.field];
