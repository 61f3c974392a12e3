import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { lowStockNotices, openStore, refusal } from './store';

const server = testServer();
let store;
beforeAll(async () => {
  store = await openStore(server);
});

test('each kind of movement changes the levels, and lists with its running balance', async () => {
  const { admin, b, addItem, move, levels } = store;
  const item = await addItem({ inA: '10.5' });
  const { id: departmentId } = await admin.post('/departments', { name: 'Library' });
  const issue = await move('issue', item, 0.25, { departmentId });
  await move('transfer', item, 4, { toWarehouseId: b });
  await move('adjust', item, -1, { warehouseId: b, reason: 'Broken' });

  expect(await levels(item)).toEqual({ a: '6.25', b: '3', all: '9.25' });
  expect(await admin.get(`/movements/${issue.id}`)).toEqual(issue);
  const first = await admin.get(`/movements?itemId=${item}&limit=3`);
  const rest = await admin.get(`/movements?itemId=${item}&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toMatchObject([
    { kind: 'adjust', qty: '-1', balance: '9.25', reason: 'Broken', by: admin.memberId },
    { kind: 'transfer', balance: '10.25', warehouseBalance: '6.25', toWarehouseBalance: '4' },
    { kind: 'issue', balance: '10.25', departmentName: 'Library' },
    { kind: 'receive', balance: '10.5', byName: 'Test admin' },
  ]);
  const inB = await admin.get(`/movements?warehouseId=${b}&q=${issue.sku}`);
  expect(inB.items.map(({ kind }) => kind)).toEqual(['adjust', 'transfer']);
});

test('a movement bears the time of the server, not one that was sent', async () => {
  const item = await store.addItem({ inA: 10 });
  const now = new Date(Date.now() + 1000);
  server.setTime(now);
  const lastWeek = new Date(Date.now() - 7 * 86_400_000).toISOString();
  expect((await store.move('issue', item, 8, { at: lastWeek })).at).toBe(now.toISOString());
});

test('a second transfer that would overdraw is refused, and told where the stock is', async () => {
  const { b, addItem, move, tryMove, levels } = store;
  const item = await addItem({ name: 'Pens', inA: 5 });
  await move('transfer', item, 3, { toWarehouseId: b });
  const { status, body } = await tryMove('transfer', item, 3, { toWarehouseId: b });
  expect(status).toBe(409);
  expect(body.message).toBe('Not enough stock: Store A has 2 box of Pens. Elsewhere: Store B (3).');
  expect(await levels(item)).toEqual({ a: '2', b: '3', all: '5' });
});

test('several lines are saved all or nothing, and each sees the one before', async () => {
  const { admin, a, addItem, levels } = store;
  const [pens, pads] = [await addItem({ inA: 5 }), await addItem({ inA: 5 })];
  const issue = (lastQty) =>
    admin.try.post('/movements/batch', {
      kind: 'issue',
      warehouseId: a,
      lines: [
        { itemId: pens, qty: 3 },
        { itemId: pads, qty: 1 },
        { itemId: pens, qty: lastQty },
      ],
    });
  expect(refusal(await issue(3))).toEqual([409, 'stock.notEnough', 'lines.2.qty']);
  expect((await levels(pads)).all).toBe('5');
  expect((await issue(2)).body.items.map(({ balance }) => balance)).toEqual(['2', '4', '0']);
  expect(await levels(pens)).toMatchObject({ a: '0', all: '0' });
});

test('a wrong movement is refused on its field', async () => {
  const { a, b, addItem, tryMove, levels } = store;
  const item = await addItem({ inA: 5 });
  const other = await openStore(server);
  const wrong = [
    ['qty', 'receive', item, -1],
    ['qty', 'adjust', item, 0, { reason: 'None' }],
    ['qty', 'receive', item, '1.0001'],
    ['toWarehouseId', 'transfer', item, 1],
    ['toWarehouseId', 'transfer', item, 1, { toWarehouseId: a }],
    ['toWarehouseId', 'transfer', item, 1, { toWarehouseId: other.a }],
    ['toWarehouseId', 'issue', item, 1, { toWarehouseId: b }],
    ['departmentId', 'issue', item, 1, { departmentId: a }],
    ['itemId', 'receive', await addItem({ service: true }), 1],
    ['itemId', 'receive', await other.addItem(), 1],
  ];
  for (const [field, ...movement] of wrong) {
    expect(await tryMove(...movement)).toMatchObject({ status: 422, body: { field } });
  }
  expect((await tryMove('adjust', item, -6, { reason: 'Lost' })).status).toBe(409);
  expect((await levels(item)).all).toBe('5');
});

test('purchasing reads movements but makes none, and an employee does neither', async () => {
  const body = store.movement('receive', await store.addItem(), 1);
  const statuses = async (role) => {
    const member = await store.addMember(role);
    return [
      (await member.try.get('/movements')).status,
      (await member.try.post('/movements', body)).status,
    ];
  };
  expect(await statuses('purchasing')).toEqual([200, 403]);
  expect(await statuses('employee')).toEqual([403, 403]);
});

test('the database itself refuses an edited movement and negative stock', async () => {
  await store.addItem({ inA: 1 });
  await expect(server.sql('update movements set qty = 2')).rejects.toThrow('never changed');
  await expect(server.sql('update stock_levels set on_hand = -1')).rejects.toThrow('check');
});

test('after any run of movements, the levels are the sum of those accepted', async () => {
  const step = fc.record({
    kind: fc.constantFrom('receive', 'issue', 'transfer', 'adjust'),
    from: fc.constantFrom('a', 'b'),
    size: fc.integer({ min: 1, max: 9 }),
    down: fc.boolean(),
  });
  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 15 }),
    async (steps) => {
      const item = await store.addItem();
      const model = { a: 0, b: 0 };
      for (const { kind, from, size, down } of steps) {
        const to = from === 'a' ? 'b' : 'a';
        const change = kind === 'receive' || (kind === 'adjust' && !down) ? size : -size;
        const { status } = await store.tryMove(kind, item, kind === 'adjust' ? change : size, {
          warehouseId: store[from],
          toWarehouseId: kind === 'transfer' ? store[to] : null,
          reason: 'Drawn at random',
        });
        expect(status).toBe(model[from] + change < 0 ? 409 : 201);
        if (status === 409) continue;
        model[from] += change;
        if (kind === 'transfer') model[to] += size;
      }
      const { a, b } = model;
      expect(await store.levels(item)).toEqual({ a: `${a}`, b: `${b}`, all: `${a + b}` });
    },
  );
  await fc.assert(holds, { seed: 5, numRuns: 8 });
});

describe('low stock', () => {
  const notices = async (item) => (await lowStockNotices(store.admin, item)).length;

  test('is announced once, and again only after the stock has risen above the level', async () => {
    const item = await store.addItem({ name: 'Toner', reorderLevel: 5, inA: 6 });
    expect(await notices(item)).toBe(0);
    await store.move('issue', item, 1);
    await store.move('issue', item, 1);
    await store.move('receive', item, 1);
    expect(await lowStockNotices(store.admin, item)).toMatchObject([
      { text: 'Low stock: Toner', detail: '5 box left, reorder at 5' },
    ]);
    await store.move('receive', item, 1);
    expect((await store.admin.get(`/items/${item}`)).lowStock).toBe(false);
    await store.move('issue', item, 1);
    expect(await notices(item)).toBe(2);
  });

  test('shows on a new item, which tells nobody even when it is renamed', async () => {
    const item = await store.addItem({ reorderLevel: 5 });
    const renamed = await store.admin.patch(`/items/${item}`, { name: 'Renamed', reorderLevel: 5 });
    expect([renamed.lowStock, await notices(item)]).toEqual([true, 0]);
  });

  test('is announced once when the level is raised to the stock', async () => {
    const item = await store.addItem({ reorderLevel: 1, inA: 6 });
    await store.admin.patch(`/items/${item}`, { reorderLevel: 6 });
    await store.admin.patch(`/items/${item}`, { reorderLevel: 9 });
    await store.move('issue', item, 1);
    expect(await notices(item)).toBe(1);
  });
});

test("an adjustment needs a reason in the app's form, and none as a single movement", async () => {
  const { admin, a, addItem, move } = store;
  const itemId = await addItem({ inA: 5 });
  const form = { kind: 'adjust', warehouseId: a, lines: [{ itemId, qty: -1 }] };
  expect((await admin.try.post('/movements/batch', form)).body.field).toBe('reason');
  expect(await move('adjust', itemId, -1)).toMatchObject({ balance: '4', reason: null });
});
