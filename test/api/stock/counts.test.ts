import { beforeEach, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { openStore } from './store';

const server = testServer();
let store, pens, pads, count;
beforeEach(async () => {
  store = await openStore(server);
  pens = await store.addItem({ name: 'Pens', inA: 20, lastPrice: '1.25' });
  pads = await store.addItem({ name: 'Pads', inA: 10 });
  count = await store.admin.post('/counts', { warehouseId: store.a });
});

const act = (action, body?) => store.admin.try.post(`/counts/${count.id}/${action}`, body);
const enter = (itemId, countedQty) => act('lines', { lines: [{ itemId, countedQty }] });
const lines = async (query = '') =>
  (await store.admin.get(`/counts/${count.id}/lines?${query}`)).items;

test('a count posts the difference from the books as they were when the item was counted', async () => {
  expect((await enter(pens, 18)).body).toMatchObject({
    countedLines: 1,
    uncountedLines: 1,
    differingLines: 1,
    differenceValue: '-2.50',
  });
  await store.move('issue', pens, 5);
  expect((await act('post')).body.status).toBe('posted');
  const { items } = await store.admin.get(`/movements?q=${count.number.toLowerCase()}`);
  expect(items).toMatchObject([{ kind: 'adjust', qty: '-2', balance: '13', refId: count.id }]);
  expect([(await act('post')).status, (await enter(pens, 1)).status]).toEqual([409, 409]);
});

test('an item left blank is not adjusted', async () => {
  await enter(pens, 19);
  await enter(pads, 3);
  await enter(pads, '');
  await store.move('issue', pads, 1);
  expect(await lines('filter=uncounted')).toMatchObject([
    { id: pads, bookQty: '9', countedQty: null },
  ]);
  await act('post');
  expect((await store.admin.get(`/movements?refId=${count.id}`)).items).toMatchObject([
    { itemId: pens },
  ]);
  expect((await store.levels(pads)).all).toBe('9');
  expect(await lines()).toMatchObject([{ id: pens, bookQty: '20', difference: '-1' }]);
});

test('a counted 0 empties the shelf, and an unexpected item can be found and added', async () => {
  const clips = await store.addItem({ name: 'Clips' });
  expect(await lines()).toHaveLength(2);
  expect(await lines('q=clips')).toMatchObject([{ id: clips, bookQty: '0' }]);
  await enter(clips, 4);
  await enter(pads, 0);
  await act('post');
  expect([(await store.levels(clips)).a, (await store.levels(pads)).a]).toEqual(['4', '0']);
});

test('a line that would go below 0 must be counted again', async () => {
  await enter(pens, 12);
  await store.move('issue', pens, 15);
  expect((await act('post')).body.code).toBe('stock.countAgain');
  expect(await lines('filter=recount')).toMatchObject([{ id: pens, recount: true }]);
  expect((await enter(pens, 1)).body.recountLines).toBe(0);
  await act('post');
  expect((await store.levels(pens)).all).toBe('1');
});

test('a cancelled count changes nothing, and makes way for another', async () => {
  expect((await act('post')).body.code).toBe('stock.nothingCounted');
  expect((await enter(await store.addItem({ service: true }), 1)).body.field).toBe(
    'lines.0.itemId',
  );
  await enter(pens, 1);
  await act('cancel');
  await store.admin.post('/counts', { warehouseId: store.a });
  expect((await store.levels(pens)).all).toBe('20');
  const { items } = await store.admin.get('/counts?q=store a');
  expect(items.map(({ status }) => status)).toEqual(['open', 'cancelled']);
});
