import { dayIn, plusDays } from '@stewardry/contract';
import { beforeEach, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { entriesOf, firstLine, setUpBuyer } from './buyer';

const server = testServer();
const daysAgo = (days) => plusDays(dayIn('UTC', new Date()), -days);
let buyer, admin;

beforeEach(async () => {
  buyer = await setUpBuyer(await createInstitution(server, { timeZone: 'UTC' }));
  ({ admin } = buyer);
});

const both = (amount) => ({ expense: amount, payables: amount });
const unposted = async (days) =>
  (await admin.get(`/reports/unposted-receipts?to=${daysAgo(days)}`)).total;

test('deliveries raise stock, and the last one posts one entry with the department and supplier', async () => {
  const order = await buyer.sentOrder({ departmentId: buyer.department.id });
  const part = await buyer.receive(order, 4, { date: daysAgo(2), deliveryNote: 'DN-17' });
  expect(part).toMatchObject({ status: 'partially_received', entryId: null, owed: '0.00' });
  expect(await admin.get(`/receipts/${part.trail[0].id}`)).toMatchObject({
    number: expect.stringMatching(/^GR-\d{4}-0001$/),
    date: daysAgo(2),
    deliveryNote: 'DN-17',
    value: '40.00',
    lines: [{ itemName: 'Beaker', qty: '4' }],
    trail: [{ type: 'order', id: order.id }],
  });

  const whole = await buyer.receive(order, 6, { date: daysAgo(5) });
  expect(whole).toMatchObject({ status: 'received', postedAmount: '100.00', owed: '100.00' });
  expect(await buyer.onHand()).toBe('10');
  expect(await admin.get(`/journal/${whole.entryId}`)).toMatchObject({
    date: daysAgo(2),
    sourceType: 'purchase',
    sourceKind: 'receipt',
    sourceId: order.id,
    lines: [
      { accountId: buyer.expense.id, debit: '100.00', departmentId: buyer.department.id },
      { credit: '100.00', supplierId: buyer.supplier.id },
    ],
  });
  expect((await admin.try.post(`/orders/${order.id}/cancel`)).status).toBe(409);
});

test('each line is rounded, and the total is the sum of the lines', async () => {
  const order = await buyer.sentOrder({ lines: Array(3).fill(buyer.line('1.5', '0.33')) });
  expect(order.lines.map(({ value }) => value)).toEqual(['0.50', '0.50', '0.50']);
  expect(order.total).toBe('1.50');
  await admin.post(`/orders/${order.id}/receive`, {
    lines: order.lines.map(({ id, qty }) => ({ lineId: id, qty })),
  });
  expect(await buyer.balances()).toEqual(both('1.50'));
  expect(await buyer.onHand()).toBe('4.5');
});

test('no cent strays over part deliveries and part returns', async () => {
  let order = await buyer.sentOrder({ lines: [buyer.line(3, '0.335')] });
  for (const consign of [buyer.receive, buyer.sendBack]) {
    for (let part = 0; part < 3; part += 1) order = await consign(order, 1);
  }
  const values = (kind) =>
    order.trail.filter(({ type }) => type === kind).map(({ amount }) => amount);
  expect(values('receipt')).toEqual(['0.34', '0.33', '0.34']);
  expect(values('return')).toEqual(['0.34', '0.33', '0.34']);
  expect(await buyer.balances()).toEqual(both('0.00'));
});

test('a receipt that is retried after a lost reply counts once', async () => {
  const order = await buyer.sentOrder();
  const receive = () =>
    admin.post(`/orders/${order.id}/receive`, firstLine(order, 4), { 'idempotency-key': 'van-1' });
  const first = await receive();
  expect(await receive()).toEqual(first);
  expect((await admin.get(`/orders/${order.id}`)).lines[0].receivedQty).toBe('4');
  expect((await admin.get('/movements')).items).toMatchObject([{ kind: 'receive', qty: '4' }]);
  expect(await buyer.onHand()).toBe('4');
});

test('one bad line or a bad date refuses the whole receipt', async () => {
  const order = await buyer.sentOrder({ lines: [buyer.line(10, 1), buyer.line(2, 1)] });
  const [first, second] = order.lines.map(({ id }) => ({ lineId: id, qty: 1 }));
  await admin.post('/books/lock', { through: daysAgo(3) });
  const faults = [
    ['lines.1.qty', { lines: [first, { ...second, qty: '2.001' }] }],
    ['lines.1.qty', { lines: [first, { ...second, qty: 0 }] }],
    ['lines.1.lineId', { lines: [first, first] }],
    ['lines.0.lineId', firstLine(await buyer.sentOrder(), 1)],
    ['date', { lines: [first], date: daysAgo(-2) }],
    ['date', { lines: [first], date: daysAgo(3) }],
  ];
  for (const [field, body] of faults) {
    expect(await admin.try.post(`/orders/${order.id}/receive`, body)).toMatchObject({
      status: 422,
      body: { field },
    });
  }
  expect(await admin.get(`/orders/${order.id}`)).toEqual(order);
  expect(await buyer.onHand()).toBe('0');
});

test('the database itself refuses more than was ordered', async () => {
  const { lines } = await buyer.sentOrder();
  const overReceive = server.sql('update order_lines set received_qty = 11 where id = $1', [
    lines[0].id,
  ]);
  await expect(overReceive).rejects.toThrow('never_over_received');
});

test('a service is received and posted, and moves no stock', async () => {
  const repair = await admin.post('/items', {
    sku: 'FIX',
    name: 'Repair',
    unit: 'hour',
    reorderLevel: 0,
    service: true,
  });
  await buyer.receive(
    await buyer.sentOrder({ lines: [{ itemId: repair.id, qty: 2, unitPrice: 40 }] }),
    2,
  );
  expect(await buyer.balances()).toEqual(both('80.00'));
  expect((await admin.get('/movements')).items).toEqual([]);
});

test('closing short posts what arrived, and a later return takes its share back', async () => {
  const order = await buyer.receive(await buyer.sentOrder(), 4);
  expect(await admin.post(`/orders/${order.id}/cancel`)).toMatchObject({
    status: 'cancelled',
    owed: '40.00',
  });
  expect(await buyer.sendBack(order, 1)).toMatchObject({
    owed: '30.00',
    lines: [{ receivedQty: '4', returnedQty: '1' }],
  });
  expect(await buyer.onHand()).toBe('3');
  expect(await buyer.balances()).toEqual(both('30.00'));
  expect((await admin.try.post(`/orders/${order.id}/receive`, firstLine(order, 1))).status).toBe(
    409,
  );
});

test('closing short after the delivery was locked posts on the first open day', async () => {
  const order = await buyer.receive(await buyer.sentOrder(), 4, { date: daysAgo(10) });
  await admin.post('/books/lock', { through: daysAgo(5) });
  expect(entriesOf(await admin.post(`/orders/${order.id}/cancel`))).toMatchObject([
    { date: daysAgo(4) },
  ]);
  expect([await unposted(5), await unposted(4)]).toEqual(['40.00', '0.00']);
});

test('a return on an open order puts the goods back on order, and posts nothing', async () => {
  const order = await buyer.receive(await buyer.sentOrder(), 4);
  expect(await buyer.sendBack(order, 1)).toMatchObject({
    status: 'partially_received',
    lines: [{ receivedQty: '3', returnedQty: '0' }],
  });
  expect((await buyer.sendBack(order, 3)).status).toBe('sent');
  expect(entriesOf(await buyer.receive(order, 10))).toMatchObject([{ amount: '100.00' }]);
});

test('a return is limited by what was received, and by what its warehouse holds', async () => {
  const order = await buyer.receive(await buyer.sentOrder(), 10);
  const annex = await admin.post('/warehouses', { name: 'Annex' });
  await admin.post('/movements', {
    kind: 'transfer',
    itemId: buyer.item.id,
    warehouseId: buyer.warehouse.id,
    toWarehouseId: annex.id,
    qty: 8,
  });
  const tryReturn = (qty, fields = {}) =>
    admin.try.post(`/orders/${order.id}/return`, { ...firstLine(order, qty), ...fields });
  expect((await tryReturn(11)).body.field).toBe('lines.0.qty');
  expect((await tryReturn(1, { date: daysAgo(2) })).body.field).toBe('date');
  expect((await tryReturn(3)).status).toBe(409);
  expect(await buyer.balances()).toEqual(both('100.00'));
  expect((await tryReturn(3, { warehouseId: annex.id })).body.owed).toBe('70.00');
});

test('goods received and not yet posted are reported as they stood on any day', async () => {
  const order = await buyer.receive(await buyer.sentOrder(), 4, { date: daysAgo(9) });
  await buyer.sendBack(order, 1, { date: daysAgo(7) });
  expect((await admin.get('/reports/unposted-receipts')).rows).toMatchObject([
    { number: order.number, value: '30.00' },
  ]);
  await buyer.receive(order, 7, { date: daysAgo(5) });
  await buyer.sendBack(order, 2, { date: daysAgo(3) });
  expect(await Promise.all([10, 9, 7, 5, 3].map(unposted))).toEqual([
    '0.00',
    '40.00',
    '30.00',
    '0.00',
    '0.00',
  ]);
});

test('a reversed posting leaves stock alone, and is posted again to the right account', async () => {
  const order = await buyer.receive(await buyer.sentOrder(), 10, { date: daysAgo(6) });
  expect((await admin.try.post(`/orders/${order.id}/post`)).status).toBe(409);
  await admin.post(`/journal/${order.entryId}/reverse`, { date: daysAgo(4) });
  expect(await admin.get(`/orders/${order.id}`)).toMatchObject({
    status: 'received',
    postingReversed: true,
    owed: '0.00',
  });
  expect(await buyer.onHand()).toBe('10');
  await buyer.sendBack(order, 1, { date: daysAgo(2) });
  expect(await buyer.balances()).toEqual(both('0.00'));
  expect(await Promise.all([5, 4, 2].map(unposted))).toEqual(['0.00', '100.00', '90.00']);

  const books = await admin.post('/accounts', { code: '5220', name: 'Books', type: 'expense' });
  const posted = await admin.post(`/orders/${order.id}/post`, { expenseAccountId: books.id });
  expect(posted).toMatchObject({ postingReversed: false, postedAmount: '90.00', owed: '90.00' });
  expect(await buyer.balances()).toEqual({ expense: '0.00', payables: '90.00' });
  expect((await admin.get(`/accounts/${books.id}`)).balance).toBe('90.00');
  expect(await Promise.all([5, 4, 2].map(unposted))).toEqual(['0.00', '0.00', '0.00']);
});

test("a receipt entry can't be reversed under a return, whose own entry can be, and posted again", async () => {
  const order = await buyer.sendBack(await buyer.receive(await buyer.sentOrder(), 10), 2);
  const [returnEntry] = entriesOf(order);
  const refusal = await admin.try.post(`/journal/${order.entryId}/reverse`);
  expect(refusal.status).toBe(409);
  expect(refusal.body.links).toEqual([
    { label: returnEntry.number, link: `/journal/${returnEntry.id}` },
  ]);
  expect(await buyer.balances()).toEqual(both('80.00'));

  await admin.post(`/journal/${returnEntry.id}/reverse`);
  expect(await admin.get(`/orders/${order.id}`)).toMatchObject({
    postingReversed: true,
    owed: '100.00',
  });
  expect(
    (await admin.try.post(`/orders/${order.id}/post`, { departmentId: buyer.department.id }))
      .status,
  ).toBe(409);
  expect((await admin.post(`/orders/${order.id}/post`)).owed).toBe('80.00');
  expect(await buyer.balances()).toEqual(both('80.00'));
});
