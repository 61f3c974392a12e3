import { beforeAll, describe, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { openStore, refusal } from './store';

const server = testServer();
let store, admin;
beforeAll(async () => {
  store = await openStore(server);
  admin = store.admin;
});

const lookUp = (code) => admin.try.get(`/items/lookup?barcode=${encodeURIComponent(code)}`);
const listed = async (query, member = admin) =>
  (await member.get(`/items?${query}`)).items.map(({ id }) => id);
const tryAdd = (fields) =>
  admin.try.post('/items', { sku: 'OTHER', name: 'Other', unit: 'each', ...fields });

describe('a barcode', () => {
  test.each([
    ['0015839000060', '015839000060'],
    ['015839000060', '0015839000060'],
  ])('saved as %s is found, and taken, as %s', async (barcode, otherForm) => {
    const id = await store.addItem({ barcode });
    expect((await lookUp(otherForm)).body).toMatchObject({
      id,
      barcode,
      stock: [{ onHand: '0' }, { onHand: '0' }],
    });
    expect(await listed(`q=${otherForm}`)).toEqual([id]);
    expect(refusal(await tryAdd({ barcode: otherForm }))).toEqual([
      422,
      'stock.barcodeTaken',
      'barcode',
    ]);
    await admin.patch(`/items/${id}`, { barcode: null });
    expect(await lookUp(otherForm)).toMatchObject({
      status: 404,
      body: { code: 'stock.unknownBarcode' },
    });
  });

  test('wins over a SKU, and both compare without case', async () => {
    const bySku = await store.addItem({ sku: ' Shelf-9 ' });
    expect((await lookUp('SHELF-9')).body.id).toBe(bySku);
    expect(refusal(await tryAdd({ sku: 'shelf-9' }))).toEqual([422, 'stock.skuTaken', 'sku']);
    const byBarcode = await store.addItem({ barcode: 'shelf-9' });
    expect((await lookUp('SHELF-9')).body.id).toBe(byBarcode);
  });
});

test('items are searched by any words, and filtered', async () => {
  const low = await store.addItem({ name: 'Chalk, blue', reorderLevel: 9, inA: 2, inB: 3 });
  const service = await store.addItem({ name: 'Chalk, delivery of', service: true });
  const plenty = await store.addItem({ name: 'Chalk, white', sku: 'WH-1', inA: 9 });
  expect(await listed('q=chalk')).toEqual([low, service, plenty]);
  expect(await listed('q=wh-1 CHALK')).toEqual([plenty]);
  expect(await listed('q=chalk&service=false')).toEqual([low, plenty]);
  expect(await listed('q=chalk&lowStock=true')).toEqual([low]);
  const { items } = await admin.get(`/items?q=chalk&warehouseId=${store.b}`);
  expect(items).toMatchObject([{ id: low, onHand: '5', inWarehouse: '3' }]);
});

test.each(['en', 'ar'])(
  'an item saved unchanged keeps its reorder level in %s',
  async (language) => {
    const headers = { 'accept-language': language };
    const item = await admin.get(`/items/${await store.addItem({ reorderLevel: 2500 })}`, headers);
    const saved = await admin.patch(`/items/${item.id}`, item, headers);
    expect(saved).toEqual({ ...item, reorderLevel: '2500', version: 2 });
    expect((await admin.try.patch(`/items/${item.id}`, item)).status).toBe(409);
  },
);

test('an item that has moved keeps its unit, and is archived only when none is left', async () => {
  const id = await store.addItem();
  const change = (changes) => admin.try.patch(`/items/${id}`, changes);
  expect((await change({ unit: 'kg' })).body.unit).toBe('kg');
  await store.move('receive', id, 1);
  expect((await change({ archived: true })).body.code).toBe('stock.itemHoldsStock');
  await store.move('issue', id, 1);
  expect(refusal(await change({ unit: 'g' }))).toEqual([422, 'stock.unitFrozen', 'unit']);
  expect((await change({ service: true })).body.field).toBe('service');
  expect((await change({ archived: true })).body).toMatchObject({
    archived: true,
    lowStock: false,
  });
  expect(await listed('archived=true')).toEqual([id]);
  expect((await store.tryMove('receive', id, 1)).body.code).toBe('common.archivedRecord');
});

test('a warehouse is archived only when it is empty and not being counted', async () => {
  const { id: warehouseId } = await admin.post('/warehouses', { name: 'Shed' });
  const archive = async () =>
    (await admin.try.patch(`/warehouses/${warehouseId}`, { archived: true })).body;
  const item = await store.addItem();
  await store.move('receive', item, 1, { warehouseId });
  expect((await archive()).code).toBe('stock.warehouseHoldsStock');
  await store.move('issue', item, 1, { warehouseId });
  const count = await admin.post('/counts', { warehouseId });
  expect((await archive()).code).toBe('stock.countOpen');
  await admin.post(`/counts/${count.id}/cancel`);
  expect((await archive()).archived).toBe(true);
  expect((await admin.try.post('/warehouses', { name: 'SHED' })).body.field).toBe('name');
});

test("a proposed item gets a free SKU, and stays out of other people's lists", async () => {
  const employee = await store.addMember('employee');
  const proposal = { name: 'Telescope', unit: 'each' };
  expect((await employee.try.post('/items', { ...proposal, sku: 'TEL' })).status).toBe(403);
  const first = await employee.post('/items/proposals', proposal);
  await store.addItem({ sku: first.sku.replace(/1$/, '2') });
  const second = await employee.post('/items/proposals', proposal);
  expect(second).toMatchObject({
    sku: first.sku.replace(/1$/, '3'),
    proposed: true,
    lowStock: false,
  });
  expect(await listed('q=telescope', employee)).toEqual([first.id, second.id]);
  expect(await listed('q=telescope')).toEqual([]);
});

test('an item with the longest texts that are allowed fits its index, and is found', async () => {
  const { admin } = await openStore(server);
  // Three bytes each, and too varied to compress.
  const text = (length, from) =>
    String.fromCharCode(
      ...Array.from({ length }, (_, n) => 0x4e00 + (((from + n) * 7919) % 20_000)),
    );
  const { id, name } = await admin.post('/items', {
    sku: text(64, 0),
    barcode: text(200, 100),
    name: text(200, 400),
    unit: 'each',
  });
  expect(
    (await admin.get(`/items?q=${encodeURIComponent(name.slice(50, 52))}`)).items,
  ).toMatchObject([{ id }]);
});
