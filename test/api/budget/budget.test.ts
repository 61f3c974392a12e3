import { describe, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';

const server = testServer();
const YEAR = new Date().getUTCFullYear();

async function books() {
  const { admin, addMember } = await createInstitution(server);
  const account = (code, type) => admin.post('/accounts', { code, name: `Account ${code}`, type });
  const [bank, cost, fees] = [
    await account('1', 'asset'),
    await account('5', 'expense'),
    await account('4', 'income'),
  ];
  const post = (debited, credited, amount, { departmentId, year = YEAR, by = admin } = {}) => {
    const lines = [
      { accountId: debited.id, debit: amount, departmentId },
      { accountId: credited.id, credit: amount },
    ];
    return by.post('/journal', {
      date: `${year}-01-01`,
      reference: 'Test',
      status: 'posted',
      lines,
    });
  };
  return {
    admin,
    addMember,
    cost,
    fees,
    plan: (amount, more = {}) =>
      admin.post('/budget', { fiscalYear: YEAR, accountId: cost.id, amount, ...more }),
    read: ({ id }) => admin.get(`/budget/${id}`),
    spend: (amount, options?) => post(cost, bank, amount, options),
    earn: (amount) => post(bank, fees, amount),
    department: async (name) => (await admin.post('/departments', { name })).id,
  };
}

test.each([
  ['1000', '899.99', 'ok'],
  ['1000', '900.00', 'warning'],
  ['1000', '1000.00', 'warning'],
  ['1000', '1000.01', 'over'],
  ['0', '0.01', 'over'],
])('a line of %s with %s spent is %s', async (amount, spent, level) => {
  const { plan, spend, read } = await books();
  const line = await plan(amount);
  expect(line).toMatchObject({ level: 'ok', usedPercent: amount === '0' ? null : '0' });
  await spend(spent);
  expect(await read(line)).toMatchObject({ actual: spent, level });
});

test('a locked year keeps its figures, and its copy starts at nothing', async () => {
  const { admin, plan, spend, read } = await books();
  const line = await plan(1000, { fiscalYear: YEAR - 1 });
  await spend(950, { year: YEAR - 1 });
  await admin.post('/books/lock', { through: `${YEAR - 1}-12-31` });
  await admin.post('/budget/copy', { fiscalYear: YEAR, percentChange: '2.55' });

  expect(await read(line)).toMatchObject({ usedPercent: '95', level: 'warning' });
  expect((await admin.get('/budget')).items).toMatchObject([
    { amount: '1025.50', usedPercent: '0' },
  ]);
  expect((await admin.try.post('/budget/copy', { fiscalYear: YEAR })).status).toBe(409);
});

test('an income line shows what was received, and never warns', async () => {
  const { plan, fees, earn, read } = await books();
  const line = await plan(1000, { accountId: fees.id });
  await earn(1200);
  expect(await read(line)).toMatchObject({ used: '1200.00', usedPercent: '120', level: 'ok' });
});

test("an account's spending is divided among its lines, and none is lost", async () => {
  const { admin, plan, spend, read, department } = await books();
  const [science, library, art] = [
    await department('Science'),
    await department('Library'),
    await department('Art'),
  ];
  const scienceLine = await plan(500, { departmentId: science });
  for (const [amount, departmentId] of [
    [100, science],
    [20, library],
    [3, art],
    ['0.4', null],
  ])
    await spend(amount, { departmentId });
  expect((await read(scienceLine)).actual).toBe('123.40');

  await plan(500, { departmentId: library });
  expect(await admin.get('/budget/year')).toMatchObject({
    lines: [{ actual: '20.00' }, { actual: '100.00' }],
    outside: [{ used: '3.40' }],
  });

  const rest = await plan(500);
  expect((await admin.get('/budget/year')).outside).toEqual([]);
  expect((await read(rest)).months[0].used).toBe('3.40');
  expect((await admin.get(`/budget/${rest.id}/postings`)).items.map(({ used }) => used)).toEqual([
    '0.40',
    '3.00',
  ]);
});

test('a year, account and department have one line, whose revisions are kept', async () => {
  const { admin, cost, plan, read } = await books();
  const line = await plan(1000);
  expect(
    (await admin.try.post('/budget', { fiscalYear: YEAR, accountId: cost.id, amount: 5 })).status,
  ).toBe(422);
  await admin.patch(`/budget/${line.id}`, { amount: 1200, note: 'More pupils' });
  expect((await read(line)).revisions).toMatchObject([
    { amount: '1000.00' },
    { amount: '1200.00', note: 'More pupils' },
  ]);
  expect((await admin.try.patch('', { currency: 'EUR' })).status).toBe(409);
});

test('people are told once at 90% and once above 100%, also when postings race', async () => {
  const { admin, addMember, plan, spend, department } = await books();
  const departmentId = await department('Science');
  const readers = [await addMember('budget'), await addMember('manager', { departmentId })];
  await plan(1000, { departmentId });
  const posters = [admin, admin.via(await server.startAnother())];
  await Promise.all(Array.from({ length: 24 }, (_, n) => spend(50, { by: posters[n % 2] })));

  for (const reader of readers) {
    const kinds = (await reader.get('/notifications')).items.map(({ kind }) => kind);
    expect(kinds.sort()).toEqual(['budget.notice.over', 'budget.notice.warning']);
  }
});

test('cutting a line alerts as spending does, and raising it lets it alert again', async () => {
  const { admin, addMember, plan, spend } = await books();
  const officer = await addMember('budget');
  const told = async () =>
    (await officer.get('/notifications')).items.map(({ kind }) => kind.split('.').at(-1)).reverse();
  const line = await plan(1000);
  await spend(500);
  await admin.patch(`/budget/${line.id}`, { amount: 400 });
  expect(await told()).toEqual(['over']);

  await spend(1);
  await admin.patch(`/budget/${line.id}`, { amount: 1000 });
  await spend(399);
  expect(await told()).toEqual(['over', 'warning']);
});

test("a department's named manager can open the line that they are alerted to, in any role", async () => {
  const { admin, addMember, plan, spend } = await books();
  const head = await addMember('employee');
  const { id: departmentId } = await admin.post('/departments', {
    name: 'Science',
    managerMemberId: head.memberId,
  });
  await plan(100, { departmentId });
  const other = await plan(100);
  await spend(95, { departmentId });

  const [alert] = (await head.get('/notifications')).items;
  expect(await head.get(alert.link)).toMatchObject({ usedPercent: '95' });
  expect((await head.try.get(`/budget/${other.id}`)).status).toBe(403);
});

test("a manager reads only their department's lines", async () => {
  const { addMember, plan, department } = await books();
  const departmentId = await department('Science');
  const manager = await addMember('manager', { departmentId });
  const [own, other] = [await plan(10, { departmentId }), await plan(20)];
  expect(await manager.get('/budget/year')).toMatchObject({
    lines: [{ id: own.id }],
    spending: { amount: '10.00' },
  });
  expect((await manager.try.get(`/budget/${other.id}`)).status).toBe(403);
});

describe('a purchase', () => {
  async function purchasing() {
    const made = await books();
    const { admin, cost } = made;
    const itemId = (await admin.post('/items', { sku: 'A', name: 'Paper', unit: 'ream' })).id;
    const order = {
      supplierId: (await admin.post('/suppliers', { name: 'Mill' })).id,
      warehouseId: (await admin.post('/warehouses', { name: 'Store' })).id,
      expenseAccountId: cost.id,
    };
    const request = (estUnitCost, more?) =>
      admin.post('/requests', { lines: [{ itemId, qty: 1, estUnitCost }], submit: true, ...more });
    return {
      ...made,
      itemId,
      request,
      orderFrom: ({ id }) => admin.post('/orders', { ...order, requestId: id }),
    };
  }

  test('counts once, from approval to posting', async () => {
    const { admin, cost, plan, spend, read, request, orderFrom } = await purchasing();
    const line = await plan(1000);
    await spend(600);
    const asked = await request(300, { expenseAccountId: cost.id });
    await admin.post(`/requests/${asked.id}/approve`);
    const committed = { actual: '600.00', committed: '300.00', available: '100.00' };
    expect(await read(line)).toMatchObject(committed);

    const order = await orderFrom(asked);
    expect(await admin.get(`/budget/check?orderId=${order.id}`)).toMatchObject({
      verdict: 'fits',
      line: { committed: '0.00', available: '100.00' },
    });
    await admin.post(`/orders/${order.id}/send`);
    expect(await read(line)).toMatchObject(committed);
    expect((await admin.get(`/budget/check?requestId=${asked.id}`)).line.available).toBe('100.00');

    await admin.post(`/orders/${order.id}/receive`, {
      lines: [{ lineId: order.lines[0].id, qty: 1 }],
    });
    expect(await read(line)).toMatchObject({
      actual: '900.00',
      committed: '0.00',
      available: '100.00',
    });
    for (const subject of [`orderId=${order.id}`, `requestId=${asked.id}`]) {
      expect((await admin.get(`/budget/check?${subject}`)).line.available).toBe('100.00');
    }
  });

  test('shows its budget line to its approver, and not to a manager who only asked for it', async () => {
    const { addMember, cost, itemId, plan, department, request } = await purchasing();
    const departmentId = await department('Science');
    const manager = await addMember('manager', { departmentId });
    await plan(1000, { departmentId: await department('Library') });
    const charged = { departmentId, expenseAccountId: cost.id };
    const decided = await request(5, charged);
    const own = await manager.post('/requests', {
      ...charged,
      lines: [{ itemId, qty: 1, estUnitCost: 5 }],
    });
    expect((await manager.get(`/budget/check?requestId=${decided.id}`)).verdict).toBe('fits');
    expect((await manager.try.get(`/budget/check?requestId=${own.id}`)).status).toBe(403);
  });

  test('cannot be checked against an income line', async () => {
    const { addMember, department, fees, plan, request } = await purchasing();
    const departmentId = await department('Science');
    const manager = await addMember('manager', { departmentId });
    await plan(1000, { accountId: fees.id });
    const { id } = await request(5, { departmentId });
    expect(
      await manager.try.get(`/budget/check?requestId=${id}&expenseAccountId=${fees.id}`),
    ).toMatchObject({ status: 400, body: { field: 'expenseAccountId' } });
  });

  test('with no account is not checked until its order is', async () => {
    const { admin, plan, request, orderFrom } = await purchasing();
    await plan(100);
    const asked = await request(500);
    expect((await admin.get(`/budget/check?requestId=${asked.id}`)).verdict).toBe('noAccount');
    await admin.post(`/requests/${asked.id}/approve`);
    const order = await orderFrom(asked);
    expect(await admin.get(`/budget/check?orderId=${order.id}`)).toMatchObject({
      verdict: 'over',
      line: { available: '-400.00' },
    });
    expect((await admin.post(`/orders/${order.id}/send`)).status).toBe('sent');
  });
});
