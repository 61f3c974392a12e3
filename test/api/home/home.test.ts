import { beforeAll, expect, test } from 'vitest';
import { checkBooks } from '../../../dev/check-books';
import { create } from '../../../dev/route-examples/records';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { stage } from '../every-route/stage';

const server = testServer();
let admin, addMember, scene;
beforeAll(async () => {
  ({ admin, addMember, scene } = await stage(server));
  await create(scene, 'journal', { status: 'posted', reference: 'Zebra rent' });
  await create(scene, 'requests', { submit: true, purpose: 'Zebra feed' });
  await create(scene, 'suppliers', { name: 'Zebra Ltd' });
  await create(scene, 'employees', { fullName: 'Zebra Keeper' });
  await create(scene, 'leave');
});

test("Home gives the books' figures only to those who keep them", async () => {
  expect(await admin.get('/home')).toMatchObject({
    surplus: '-10.00',
    counts: { toDecide: 2, suppliers: 2 },
  });
  const { counts, ...amounts } = await (await addMember('employee')).get('/home');
  expect(amounts).toEqual({});
  expect(Object.values(counts).filter(Boolean)).toEqual([]);
});

test.each([
  ['admin', ['requests', 'suppliers', 'employees', 'journal']],
  ['finance', ['suppliers', 'journal']],
  ['purchasing', ['requests', 'suppliers']],
  ['hr', ['employees']],
  ['employee', []],
])('search finds for %s just %j', async (role, kinds) => {
  const { groups } = await (await addMember(role)).get('/search?q=zebra');
  expect(groups.map(({ kind }) => kind)).toEqual(kinds);
});

test('search finds budget lines for those who may read them', async () => {
  const { id: accountId } = await admin.post('/accounts', {
    code: 'YAK',
    name: 'Yak care',
    type: 'expense',
  });
  const { fiscalYear } = await admin.get('/budget/year');
  const line = await admin.post('/budget', { fiscalYear, accountId, amount: 50 });
  expect((await (await addMember('budget')).get('/search?q=yak')).groups).toMatchObject([
    { kind: 'accounts' },
    { kind: 'budget', matches: [{ id: line.id, amount: '50.00' }] },
  ]);
  expect((await (await addMember('manager')).get('/search?q=yak')).groups).toEqual([]);
});

test("the queue holds a manager's own department alone", async () => {
  const own = await (
    await addMember('manager', { departmentId: scene.departmentId })
  ).get('/approvals');
  expect(own).toMatchObject({
    requests: [{ purpose: 'Zebra feed' }],
    orders: [],
    leave: [{ days: 1 }],
  });
  expect(await (await addMember('manager')).get('/approvals')).toEqual({
    requests: [],
    orders: [],
    leave: [],
  });
});

test('checking the books names each kept total that was changed from outside', async () => {
  expect((await checkBooks(admin, server.runJobs)).agrees).toBe(true);
  await server.sql('update account_totals set debit = debit + 1 where account_id = $1', [
    scene.accountId,
  ]);
  const order = await create(scene, 'orders');
  await server.sql('update purchase_orders set owed = 7 where id = $1', [order.id]);
  await server.sql('update stock_levels set on_hand = on_hand + 1');
  await server.sql("update document_counters set last_number = 2 where prefix = 'JE'");

  const { agrees, tests } = await checkBooks(admin, server.runJobs);
  expect(agrees).toBe(false);
  expect(tests.map(({ findings }) => findings.length)).toEqual([0, 1, 1, 1, 1]);
  expect(tests[2].findings[0]).toContain('the total is $11.00, and its lines give $10.00');
});

test('a check of the books runs once for all who ask, and its result is kept', async () => {
  const { admin: keeper } = await createInstitution(server);
  expect(await keeper.get('/reports/check')).toEqual({ running: false, latest: null });
  const asked = await Promise.all([keeper.post('/reports/check'), keeper.post('/reports/check')]);
  expect(asked).toMatchObject([{ running: true }, { running: true }]);
  const queued = "select from graphile_worker.jobs where task_identifier = 'check_books'";
  expect(await server.sql(queued)).toHaveLength(1);
  await server.runJobs();
  expect(await keeper.get('/reports/check')).toMatchObject({
    running: false,
    latest: { agrees: true, entries: 0 },
  });
});

test('notifications are searched by the names and numbers in them', async () => {
  const author = await addMember('employee');
  for (const subject of ['Leaking tap', 'Broken chair']) {
    await author.post('/tickets', {
      kind: 'maintenance',
      subject,
      description: '',
      priority: 'low',
    });
  }
  expect((await admin.get('/notifications?q=LEAKING')).items).toMatchObject([
    { text: 'New ticket: Leaking tap' },
  ]);
});
