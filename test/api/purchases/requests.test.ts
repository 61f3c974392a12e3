import { beforeAll, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { setUpBuyer } from './buyer';

const server = testServer();
let buyer, admin, employee, manager, purchasing, finance;

beforeAll(async () => {
  buyer = await setUpBuyer(await createInstitution(server), [
    'employee',
    'manager',
    'purchasing',
    'finance',
  ]);
  ({ admin, employee, manager, purchasing, finance } = buyer);
});

const submitted = (member, fields = {}) =>
  member.post('/requests', buyer.requestBody({ ...fields, submit: true }));
const noticesOf = async (member, { id }) =>
  (await member.get('/notifications')).items.filter(({ link }) => link === `/requests/${id}`);
const committed = async (...documents) =>
  await server.sql('select kind, amount from commitments where document_id = any($1)', [
    documents.map(({ id }) => id),
  ]);

test("a request starts as a draft in the requester's department, and waits for its manager", async () => {
  const draft = await employee.post('/requests', { lines: buyer.requestBody().lines });
  expect(draft).toMatchObject({ status: 'draft', departmentName: 'Science', estTotal: '100.00' });
  expect(draft.number).toMatch(/^PR-\d{4}-\d{4}$/);

  const request = await employee.post(`/requests/${draft.id}/submit`);
  expect(request).toMatchObject({
    status: 'submitted',
    waitingFor: ['Test manager'],
    mayDecide: false,
  });
  expect(await noticesOf(manager, request)).toMatchObject([{ detail: 'Test employee · $100.00' }]);
  expect(await noticesOf(admin, request)).toEqual([]);
});

test('the requester hears of the decision, the order and the delivery', async () => {
  const request = await submitted(employee, { expenseAccountId: buyer.expense.id });
  await manager.post(`/requests/${request.id}/approve`, { note: 'Go ahead' });
  await buyer.receive(await buyer.sentOrder({ requestId: request.id }), 10);

  expect((await noticesOf(employee, request)).map(({ text }) => text)).toEqual([
    `${request.number} has arrived`,
    `${request.number} has been ordered`,
    `${request.number} was approved`,
  ]);
  expect(await noticesOf(purchasing, request)).toHaveLength(1);
  const { timeline, trail } = await employee.get(`/requests/${request.id}`);
  expect(timeline.map(({ kind }) => kind)).toEqual([
    'drafted',
    'submitted',
    'approved',
    'order_drafted',
    'sent',
    'received',
  ]);
  expect(timeline[2]).toMatchObject({ byName: 'Test manager', note: 'Go ahead' });
  expect(trail).toEqual([]);
});

test('at the threshold submitting approves, and a cent above it waits', async () => {
  const small = await setUpBuyer(await createInstitution(server));
  await small.admin.patch('', { approvalThreshold: '100' });
  const statusAt = async (estUnitCost) => {
    const lines = [{ itemId: small.item.id, qty: 1, estUnitCost }];
    return (await small.admin.post('/requests', { lines, submit: true })).status;
  };
  expect(await statusAt('100.00')).toBe('approved');
  expect(await statusAt('100.01')).toBe('submitted');
});

test('a request with no estimate is kept as a draft, and refused at submitting', async () => {
  const { id } = await employee.post('/requests', {
    lines: [{ itemId: buyer.item.id, qty: 1, estUnitCost: 0 }],
  });
  expect(await employee.try.post(`/requests/${id}/submit`)).toMatchObject({
    status: 422,
    body: { field: 'lines' },
  });
});

test('only an administrator approves their own request, and the record says so', async () => {
  const managers = await submitted(manager);
  expect(managers.waitingFor).toEqual(['Test admin']);
  for (const member of [manager, employee, purchasing, finance]) {
    expect((await member.try.post(`/requests/${managers.id}/approve`)).status).toBe(403);
    expect((await member.try.post(`/requests/${managers.id}/reject`)).status).toBe(403);
  }
  expect((await admin.post(`/requests/${managers.id}/approve`)).selfApproved).toBe(false);
  expect((await buyer.approvedRequest(admin)).selfApproved).toBe(true);
});

test("a department's named manager decides, whatever their role, and another department's doesn't", async () => {
  const library = await admin.post('/departments', {
    name: 'Library',
    managerMemberId: finance.memberId,
  });
  const { id } = await submitted(employee, { departmentId: library.id });
  expect((await manager.try.get(`/requests/${id}`)).status).toBe(403);
  expect((await manager.try.post(`/requests/${id}/approve`)).status).toBe(403);
  expect((await finance.post(`/requests/${id}/approve`)).status).toBe('approved');
});

test('a request is read by its requester and purchasing, and by approvers once submitted', async () => {
  const { id, number } = await employee.post('/requests', buyer.requestBody());
  const readers = () =>
    Promise.all(
      [employee, purchasing, manager, finance].map(async (member) => [
        (await member.try.get(`/requests/${id}`)).status,
        (await member.get(`/requests?q=${number}`)).items.length,
      ]),
    );
  const [reads, doesNot] = [
    [200, 1],
    [403, 0],
  ];
  expect(await readers()).toEqual([reads, reads, doesNot, doesNot]);
  await employee.post(`/requests/${id}/submit`);
  expect(await readers()).toEqual([reads, reads, reads, doesNot]);
});

test('the requester withdraws a request to edit it, and nobody else may', async () => {
  const { id } = await submitted(employee);
  expect((await employee.try.patch(`/requests/${id}`, { purpose: 'Late' })).status).toBe(409);
  expect((await manager.try.post(`/requests/${id}/withdraw`)).status).toBe(403);

  const { version } = await employee.post(`/requests/${id}/withdraw`);
  expect((await manager.try.post(`/requests/${id}/approve`)).status).toBe(409);
  expect((await purchasing.try.patch(`/requests/${id}`, { purpose: 'Mine' })).status).toBe(403);
  expect((await employee.try.patch(`/requests/${id}`, { version: version - 1 })).status).toBe(409);
  const lines = [{ itemId: buyer.item.id, qty: 3, estUnitCost: '2.50' }];
  expect(await employee.patch(`/requests/${id}`, { lines, version, submit: true })).toMatchObject({
    status: 'submitted',
    estTotal: '7.50',
    departmentName: 'Science',
  });
});

test('a rejected request is final, and its copy is a draft that can be deleted', async () => {
  const request = await submitted(employee, { purpose: 'Practicals' });
  await manager.post(`/requests/${request.id}/reject`, { note: 'Use what we have' });
  expect(await noticesOf(employee, request)).toMatchObject([
    { detail: 'Test manager: Use what we have' },
  ]);
  expect((await employee.try.post(`/requests/${request.id}/submit`)).status).toBe(409);
  expect((await employee.try.delete(`/requests/${request.id}`)).status).toBe(409);

  const copy = await employee.post(`/requests/${request.id}/copy`);
  expect(copy).toMatchObject({ status: 'draft', purpose: 'Practicals', lines: request.lines });
  await employee.delete(`/requests/${copy.id}`);
  expect((await employee.try.get(`/requests/${copy.id}`)).status).toBe(404);
});

test('a purchase is committed once, from its approval to its posting', async () => {
  const request = await submitted(employee);
  expect(await committed(request)).toEqual([]);
  await manager.post(`/requests/${request.id}/approve`, { expenseAccountId: buyer.expense.id });
  const asRequest = [{ kind: 'request', amount: '100.000' }];
  expect(await committed(request)).toEqual(asRequest);

  const order = await purchasing.post(
    '/orders',
    buyer.orderBody({ requestId: request.id, lines: [buyer.line(10, 9)] }),
  );
  expect(await committed(request, order)).toEqual(asRequest);
  await purchasing.post(`/orders/${order.id}/send`);
  await buyer.receive(order, 4);
  expect(await committed(request, order)).toEqual([{ kind: 'order', amount: '90.000' }]);
  await buyer.receive(order, 6);
  expect(await committed(request, order)).toEqual([]);
});

test("a proposed item joins everyone's lists when it is ordered", async () => {
  const item = await employee.post('/items/proposals', { name: 'Rain gauge', unit: 'each' });
  const request = await buyer.approvedRequest(employee, {
    lines: [{ itemId: item.id, qty: 1, estUnitCost: 20 }],
  });
  expect((await finance.get('/items?q=gauge')).items).toEqual([]);
  await purchasing.post('/orders', buyer.orderBody({ requestId: request.id, lines: undefined }));
  expect((await finance.get('/items?q=gauge')).items).toHaveLength(1);
});

test('reordering allows for what is in stock, requested, drafted and on order', async () => {
  const store = await setUpBuyer(await createInstitution(server));
  await store.admin.patch(`/items/${store.item.id}`, { reorderLevel: 30 });
  await store.approvedRequest();
  const order = await store.receive(await store.sentOrder(), 4);
  expect(await store.admin.get(`/item-supply/${store.item.id}`)).toMatchObject({
    requested: '10',
    onOrder: '6',
    orders: [{ number: order.number, outstanding: '6' }],
  });

  expect(await store.admin.post('/requests/reorder')).toMatchObject({
    status: 'draft',
    lines: [{ itemId: store.item.id, qty: '40', estUnitCost: '10.00' }],
  });
  expect(
    (await store.admin.try.post('/requests/reorder', { itemIds: [store.item.id] })).status,
  ).toBe(409);
});

test('a request that was changed after the approver read it is not approved unseen', async () => {
  const { id, version } = await submitted(employee);
  await employee.post(`/requests/${id}/withdraw`);
  const lines = [{ itemId: buyer.item.id, qty: 1000, estUnitCost: 10 }];
  const changed = await employee.patch(`/requests/${id}`, { lines, submit: true });

  const approve = (body) => manager.try.post(`/requests/${id}/approve`, body);
  expect((await approve({ version })).body.code).toBe('common.staleVersion');
  expect((await approve({ version: changed.version })).body.status).toBe('approved');
});
