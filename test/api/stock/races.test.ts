import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { lowStockNotices, openStore } from './store';

const server = testServer();
let store, keeper, clients;
beforeAll(async () => {
  store = await openStore(server);
  keeper = await store.addMember('storekeeper');
  clients = [store.admin, keeper.via(await server.startAnother())];
});

/** Sends the bodies at once, to the two processes in turn, and counts the replies by status. */
async function atOnce(path, bodies) {
  const replies = await Promise.all(
    bodies.map((body, index) => clients[index % 2].try.post(path, body)),
  );
  const statuses = {};
  for (const { status } of replies) statuses[status] = (statuses[status] ?? 0) + 1;
  return statuses;
}

test('of two people issuing 4 from 5, one succeeds', async () => {
  const item = await store.addItem({ inA: 5 });
  const issue = store.movement('issue', item, 4);
  expect(await atOnce('/movements', [issue, issue])).toEqual({ 201: 1, 409: 1 });
  expect((await store.levels(item)).all).toBe('1');
});

test('200 simultaneous issues on 100 units accept exactly 100, listed in order', async () => {
  const item = await store.addItem({ inA: 100 });
  const issues = Array(200).fill(store.movement('issue', item, 1));
  expect(await atOnce('/movements', issues)).toEqual({ 201: 100, 409: 100 });
  expect(await store.levels(item)).toEqual({ a: '0', b: '0', all: '0' });
  const { items } = await keeper.get(`/movements?itemId=${item}&limit=200`);
  expect(items.map(({ balance }) => Number(balance))).toEqual([...Array(101).keys()]);
});

test('simultaneous issues from two warehouses notify each storekeeper once', async () => {
  const keepers = [keeper, await store.addMember('storekeeper')];
  const noticesOf = (item) =>
    Promise.all(keepers.map(async (member) => (await lowStockNotices(member, item)).length));
  for (let round = 0; round < 5; round += 1) {
    const item = await store.addItem({ inA: 4, inB: 3 });
    await keeper.patch(`/items/${item}`, { reorderLevel: 5 });
    const issues = [store.a, store.b].map((warehouseId) =>
      store.movement('issue', item, 1, { warehouseId }),
    );
    expect(await atOnce('/movements', issues)).toEqual({ 201: 2 });
    expect(await noticesOf(item)).toEqual([1, 1]);
  }
});

test('opposite transfers of the same items never deadlock', async () => {
  const { a, b } = store;
  const items = await Promise.all([1, 2, 3].map(() => store.addItem({ inA: 50, inB: 50 })));
  const lines = items.map((itemId) => ({ itemId, qty: 1 }));
  const there = { kind: 'transfer', warehouseId: a, toWarehouseId: b, lines };
  const back = { kind: 'transfer', warehouseId: b, toWarehouseId: a, lines: [...lines].reverse() };
  expect(await atOnce('/movements/batch', Array(30).fill([there, back]).flat())).toEqual({
    201: 60,
  });
  for (const item of items)
    expect(await store.levels(item)).toEqual({ a: '50', b: '50', all: '100' });
  // The server runs a deadlocked transaction again, so only the database's own tally shows one.
  const tally =
    'select deadlocks::integer from pg_stat_database where datname = current_database()';
  expect(await server.sql(tally)).toEqual([{ deadlocks: 0 }]);
});

test('two people starting and posting one count adjust the stock once', async () => {
  const itemId = await store.addItem({ inA: 20 });
  const start = { warehouseId: store.a };
  expect(await atOnce('/counts', [start, start])).toEqual({ 201: 1, 409: 1 });
  const { openCountId } = await keeper.get(`/warehouses/${store.a}`);
  await keeper.post(`/counts/${openCountId}/lines`, { lines: [{ itemId, countedQty: 18 }] });
  expect(await atOnce(`/counts/${openCountId}/post`, [{}, {}])).toEqual({ 200: 1, 409: 1 });
  expect((await store.levels(itemId)).all).toBe('18');
});

test('a warehouse is never archived with stock that arrives at the same moment', async () => {
  const item = await store.addItem();
  for (let round = 0; round < 8; round += 1) {
    const { id: warehouseId } = await keeper.post('/warehouses', { name: `Shed ${round}` });
    const replies = await Promise.all([
      clients[0].try.post('/movements', store.movement('receive', item, 1, { warehouseId })),
      clients[1].try.patch(`/warehouses/${warehouseId}`, { archived: true }),
    ]);
    expect(['201,409', '422,200']).toContain(replies.map(({ status }) => status).join());
  }
});
