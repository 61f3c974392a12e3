import type { Saved } from '../json-client';
import { addReadAndEdit, onNew, type Example, type Examples, type MakeExample } from './example';
import { create, unique, type Scene } from './records';

const NOTE = { note: 'As agreed' };

function part({ lines }: Saved, qty: number): object {
  return { lines: [{ lineId: lines[0]?.id, qty }] };
}

async function sentOrder(scene: Scene): Promise<Saved> {
  return scene.api.post(`/orders/${(await create(scene, 'orders')).id}/send`);
}

async function receivedOrder(
  scene: Scene,
): Promise<Saved & { trail: { id: string; type: string }[] }> {
  const order = await sentOrder(scene);
  return scene.api.post(`/orders/${order.id}/receive`, part(order, 10));
}

async function awaitingOrder(scene: Scene): Promise<Example> {
  const { id } = await create(scene, 'orders');
  await scene.buyer.post(`/orders/${id}/send`);
  return { id, body: NOTE };
}

const invoice: MakeExample = async (scene) => {
  return {
    id: (await receivedOrder(scene)).id,
    body: { number: unique(), date: scene.today, amount: 41 },
  };
};

const payment: MakeExample = async (scene) => {
  return {
    id: (await receivedOrder(scene)).id,
    body: { accountId: scene.bankId, date: scene.today, amount: 40 },
  };
};

function voiding(collection: string, make: MakeExample): MakeExample {
  return async (scene) => {
    const { id, body } = await make(scene);
    return {
      id: (await scene.api.post(`/orders/${id}/${collection}`, body)).id,
      body: { reason: 'A mistake' },
    };
  };
}

export const PURCHASES_EXAMPLES: Examples = {
  ...addReadAndEdit('suppliers'),
  ...addReadAndEdit('requests'),
  'DELETE /requests/:id': onNew('requests'),
  'POST /requests/:id/submit': onNew('requests'),
  'POST /requests/:id/copy': onNew('requests', undefined, { submit: true }),
  'POST /requests/:id/withdraw': onNew('requests', undefined, { submit: true }),
  'POST /requests/:id/approve': (scene) =>
    onNew('requests', { ...NOTE, expenseAccountId: scene.accountId }, { submit: true })(scene),
  'POST /requests/:id/reject': onNew('requests', NOTE, { submit: true }),
  'GET /requests/:id': onNew('requests', undefined, { submit: true }),
  'POST /requests/reorder': async (scene) => ({
    body: { itemIds: [(await create(scene, 'items')).id] },
  }),
  'GET /item-supply/:id': ({ itemId }) => ({ id: itemId }),

  ...addReadAndEdit('orders'),
  'GET /orders/:id': async (scene) => ({ id: (await receivedOrder(scene)).id }),
  'POST /orders/:id/send': onNew('orders'),
  'POST /orders/:id/approve': awaitingOrder,
  'POST /orders/:id/reject': awaitingOrder,
  'POST /orders/:id/mail': async (scene) => ({ id: (await sentOrder(scene)).id }),
  'POST /orders/:id/cancel': async (scene) => ({ id: (await sentOrder(scene)).id, body: NOTE }),
  'POST /orders/:id/receive': async (scene) => {
    const order = await sentOrder(scene);
    return { id: order.id, body: { ...part(order, 10), date: scene.today, deliveryNote: 'DN-1' } };
  },
  'POST /orders/:id/return': async (scene) => {
    const order = await receivedOrder(scene);
    return {
      id: order.id,
      body: { ...part(order, 1), reason: 'Torn', warehouseId: scene.warehouseId },
    };
  },
  'POST /orders/:id/post': async (scene) => {
    const { id } = await receivedOrder(scene);
    const { items } = await scene.api.get(`/journal?sourceId=${id}`);
    await scene.api.post(`/journal/${items[0]?.id}/reverse`);
    return { id, body: { expenseAccountId: scene.accountId, departmentId: scene.departmentId } };
  },
  'GET /receipts/:id': async (scene) => ({
    id: (await receivedOrder(scene)).trail.find(({ type }) => type === 'receipt')?.id,
  }),

  'POST /orders/:id/invoices': invoice,
  'POST /orders/:id/payments': payment,
  'POST /invoices/:id/void': voiding('invoices', invoice),
  'POST /payments/:id/void': voiding('payments', payment),
  'POST /orders/:id/refunds': async (scene) => {
    const order = await receivedOrder(scene);
    await scene.api.post(`/orders/${order.id}/payments`, { accountId: scene.bankId, amount: 40 });
    await scene.api.post(`/orders/${order.id}/return`, part(order, 1));
    return { id: order.id, body: { accountId: scene.bankId, amount: 4 } };
  },
};
