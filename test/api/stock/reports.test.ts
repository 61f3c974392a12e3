import { dayIn, lineValue, sum } from '@stewardry/contract';
import { expect, test } from 'vitest';
import { checkBooks } from '../../../dev/check-books';
import { testServer } from '../../support/server';
import { openStore } from './store';

const server = testServer();

test('stock is valued line by line at the last price, and what has none is counted', async () => {
  const { admin, addMember, a, addItem } = await openStore(server);
  await addItem({ lastPrice: '0.33', inA: 1.5, inB: 10 });
  await addItem({ lastPrice: '0.33', inA: 1.5 });
  await addItem({ inA: 7 });
  const finance = await addMember('finance');
  expect(await finance.get('/reports/stock-value')).toMatchObject({
    rows: [
      { warehouseName: 'Store A', items: 3, unpriced: 1, value: '1.00' },
      { warehouseName: 'Store B', items: 1, unpriced: 0, value: '3.30' },
    ],
    total: '4.30',
  });
  expect((await admin.get(`/reports/stock-value?warehouseId=${a}`)).total).toBe('1.00');
  const { items } = await finance.get(`/warehouses/${a}/stock`);
  expect(items.map(({ value }) => value)).toEqual(['0.50', '0.50', null]);
});

test("use is reported by the institution's days, at the price of its time", async () => {
  server.setTime('2027-02-28T23:00:00Z');
  const { admin, b, addItem, move } = await openStore(server, { timeZone: 'Pacific/Auckland' });
  const { id: departmentId } = await admin.post('/departments', { name: 'Science' });
  const item = await addItem({ lastPrice: 2, inA: 50 });
  await move('issue', item, 3, { departmentId });
  await admin.patch(`/items/${item}`, { lastPrice: 5 });
  await move('issue', item, 1, { departmentId });
  await move('issue', item, 4);
  await move('transfer', item, 9, { toWarehouseId: b });

  expect(await admin.get('/reports/stock-use?from=2027-03-01&to=2027-03-01')).toMatchObject({
    rows: [
      { departmentName: 'Science', issues: 2, value: '11.00' },
      { departmentName: null, issues: 1, value: '20.00' },
    ],
    total: '31.00',
  });
  expect((await admin.get('/reports/stock-use?to=2027-02-28')).rows).toEqual([]);
  const { items } = await admin.get(`/reports/stock-use/items?departmentId=${departmentId}`);
  expect(items).toMatchObject([{ id: item, qty: '4', value: '11.00' }]);
  expect((await admin.try.get('/reports/stock-use?from=2027-03-02')).body.field).toBe('from');
  expect((await admin.get(`/items/${item}/history`)).points.slice(-2)).toEqual([
    { day: '2027-02-22', onHand: '0' },
    { day: '2027-03-01', onHand: '42' },
  ]);
});

test.each(['UTC', 'Pacific/Auckland', 'America/Los_Angeles'])(
  'in %s, use over any period is the sum of its days',
  async (timeZone) => {
    server.setTime('2027-05-02T00:00:00Z');
    const { admin, addItem, move } = await openStore(server, { timeZone });
    server.setTime('2027-01-01T00:00:00Z');
    const item = await addItem({ lastPrice: '1.0004', inA: 500 });
    const instants = [
      '01-31T23:59',
      '02-01T00:00',
      '02-28T12:00',
      '03-01T03:00',
      '03-31T22:00',
      '04-01T00:00',
      '04-20T09:00',
    ].map((time) => new Date(`2027-${time}Z`));
    for (const [n, instant] of instants.entries()) {
      server.setTime(instant);
      await move('issue', item, 2 ** n);
    }
    const days = ['01-15', '01-31', '02-01', '02-28', '03-01', '03-31', '04-01', '05-01'].map(
      (day) => `2027-${day}`,
    );
    const expected = (from, to, places) => {
      const isWithin = (day) => day >= from && day <= to;
      const values = instants.map((at, n) =>
        isWithin(dayIn(timeZone, at)) ? lineValue(2 ** n, '1.0004', places) : 0,
      );
      return sum(values).toFixed(places);
    };
    for (const [currency, places] of [
      ['JPY', 0],
      ['USD', 2],
      ['KWD', 3],
    ]) {
      await admin.patch('', { currency });
      for (const from of days) {
        for (const to of days.filter((day) => day >= from)) {
          const { total } = await admin.get(`/reports/stock-use?from=${from}&to=${to}`);
          expect(total, `${from} to ${to}`).toBe(expected(from, to, places));
        }
      }
    }
    expect((await checkBooks(admin, server.runJobs)).agrees).toBe(true);
    await server.sql('update stock_use_totals set value2 = value2 + 1');
    expect((await checkBooks(admin, server.runJobs)).agrees).toBe(false);
  },
);
