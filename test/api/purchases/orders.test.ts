import { beforeAll, expect, test } from 'vitest';
import { createInstitution, newAddress } from '../../support/institution';
import { testServer } from '../../support/server';
import { firstLine, setUpBuyer } from './buyer';

const server = testServer();
const ROLES = ['purchasing', 'storekeeper', 'finance', 'budget', 'manager', 'employee'];
let buyer, admin, purchasing, manager;

beforeAll(async () => {
  buyer = await setUpBuyer(await createInstitution(server), ROLES);
  ({ admin, purchasing, manager } = buyer);
});

const draft = (fields = {}) => purchasing.post('/orders', buyer.orderBody(fields));
const send = async (fields = {}) => purchasing.post(`/orders/${(await draft(fields)).id}/send`);

async function rolesThatMay(attempt) {
  const replies = await Promise.all(ROLES.map((role) => attempt(buyer[role].try)));
  return ROLES.filter((_role, index) => replies[index].status !== 403);
}

test("an order takes its request's lines, account and department, and goes out within the estimate", async () => {
  const request = await buyer.approvedRequest(buyer.employee, {
    expenseAccountId: buyer.expense.id,
  });
  const order = await send({
    requestId: request.id,
    lines: undefined,
    expenseAccountId: undefined,
  });
  expect(order).toMatchObject({
    status: 'sent',
    total: '100.00',
    expenseAccountName: '5210 Lab supplies',
    departmentName: 'Science',
    lines: [{ qty: '10', unitPrice: '10.00', receivedQty: '0' }],
    trail: [{ type: 'request', id: request.id, mayOpen: true }],
  });
  expect(await purchasing.get(`/requests/${request.id}`)).toMatchObject({
    status: 'ordered',
    trail: [{ type: 'order', id: order.id }],
  });
});

test('only an approved request becomes an order, and cancelling the order frees it', async () => {
  const { id } = await buyer.employee.post('/requests', buyer.requestBody({ submit: true }));
  const tryOrder = () => purchasing.try.post('/orders', buyer.orderBody({ requestId: id }));
  expect((await tryOrder()).status).toBe(409);
  await manager.post(`/requests/${id}/approve`);
  const first = await tryOrder();
  expect([first.status, (await tryOrder()).status]).toEqual([201, 409]);
  expect((await manager.try.post(`/requests/${id}/reject`)).status).toBe(409);

  await purchasing.post(`/orders/${first.body.id}/cancel`);
  expect((await manager.get(`/requests/${id}`)).status).toBe('approved');
  expect((await manager.post(`/requests/${id}/reject`)).status).toBe('rejected');
});

test('an order a cent above its estimate waits for approval, which sends it', async () => {
  const request = await buyer.approvedRequest();
  const order = await send({ requestId: request.id, lines: [buyer.line(1, '100.01')] });
  expect(order).toMatchObject({
    status: 'draft',
    awaitingApproval: true,
    waitingFor: ['Test manager'],
  });
  expect(
    (await purchasing.try.post(`/orders/${order.id}/receive`, firstLine(order, 1))).status,
  ).toBe(409);

  expect(await rolesThatMay((member) => member.post(`/orders/${order.id}/approve`))).toEqual([
    'manager',
  ]);
  expect(await manager.get(`/orders/${order.id}`)).toMatchObject({
    status: 'sent',
    awaitingApproval: false,
  });
});

test('an edit withdraws an order from approval, and a rejection leaves it a draft', async () => {
  const { id, waitingFor } = await send();
  expect(waitingFor).toEqual(['Test admin']);
  await purchasing.patch(`/orders/${id}`, { lines: [buyer.line(99, 10)] });
  expect((await admin.try.post(`/orders/${id}/approve`)).status).toBe(409);

  await purchasing.post(`/orders/${id}/send`);
  const rejected = await admin.post(`/orders/${id}/reject`, { note: 'Too many' });
  expect(rejected).toMatchObject({ status: 'draft', awaitingApproval: false, total: '990.00' });
  expect((await purchasing.get('/notifications')).items[0].detail).toBe('Test admin: Too many');
});

test('an order with no request goes out at once within the threshold', async () => {
  await admin.patch('', { approvalThreshold: 50 });
  expect((await send({ lines: [buyer.line(1, 50)] })).status).toBe('sent');
  expect((await send({ lines: [buyer.line(1, '50.01')] })).awaitingApproval).toBe(true);
});

test('sending mails the order to the supplier, and the order shows whether the mail went', async () => {
  const email = newAddress('sales');
  const supplier = await purchasing.post('/suppliers', { name: 'Smith <b>& Sons</b>', email });
  const order = await send({ supplierId: supplier.id, note: 'Ring the bell' });
  expect(await server.mailTo(email)).toEqual([]);

  expect((await admin.post(`/orders/${order.id}/approve`)).mail).toEqual({
    to: email,
    status: 'queued',
  });
  const [mail] = await server.mailTo(email);
  expect(mail).toMatchObject({
    subject: `Purchase order ${order.number} from Test College`,
    replyTo: purchasing.email,
  });
  for (const words of [
    'Beaker',
    '10 each',
    '100.00',
    'Main store',
    'Ring the bell',
    'Ordered on',
  ]) {
    expect(mail.text).toContain(words);
    expect(mail.html).toContain(words);
  }
  expect(mail.html).not.toContain('<b>');
  expect((await purchasing.get(`/orders/${order.id}`)).mail.status).toBe('sent');

  await purchasing.post(`/orders/${order.id}/mail`);
  expect(await server.mailTo(email)).toHaveLength(2);
});

test('a supplier with no address gets no mail', async () => {
  const order = await buyer.sentOrder();
  expect(order).toMatchObject({ status: 'sent', mail: null });
  expect((await purchasing.try.post(`/orders/${order.id}/mail`)).status).toBe(409);
});

test('each role sees and does only its part', async () => {
  const order = await draft({ departmentId: buyer.department.id });
  const path = `/orders/${order.id}`;
  const listed = async (role) => (await buyer[role].get(`/orders?q=${order.number}`)).items.length;
  expect(await rolesThatMay((member) => member.get('/orders'))).toEqual([
    'purchasing',
    'storekeeper',
    'finance',
  ]);
  expect(await rolesThatMay((member) => member.get(path))).toEqual(['purchasing', 'finance']);
  expect(await listed('storekeeper')).toBe(0);

  await admin.post(`${path}/send`);
  expect(await rolesThatMay((member) => member.get(path))).toEqual([
    'purchasing',
    'storekeeper',
    'finance',
    'budget',
  ]);
  expect(await listed('storekeeper')).toBe(1);
  for (const action of ['receive', 'return']) {
    const allowed = await rolesThatMay((member) =>
      member.post(`${path}/${action}`, firstLine(order, 1)),
    );
    expect(allowed).toEqual(['purchasing', 'storekeeper']);
  }
  for (const action of ['send', 'mail', 'cancel']) {
    expect(await rolesThatMay((member) => member.post(`${path}/${action}`))).toEqual([
      'purchasing',
    ]);
  }
  expect(await rolesThatMay((member) => member.post('/orders', buyer.orderBody()))).toEqual([
    'purchasing',
  ]);
  expect(await rolesThatMay((member) => member.post(`${path}/post`))).toEqual(['finance']);
});

test('the paper trail opens entries for finance, and keeps them from the storekeeper', async () => {
  const { id } = await buyer.receive(await buyer.sentOrder(), 10);
  expect((await buyer.finance.get(`/orders/${id}`)).trail).toMatchObject([
    { type: 'entry', entryKind: 'receipt', amount: '100.00', mayOpen: true },
    { type: 'receipt', mayOpen: true },
  ]);
  expect((await buyer.storekeeper.get(`/orders/${id}`)).trail).toMatchObject([{ type: 'receipt' }]);
});

test('a bad order is refused on its field', async () => {
  const other = await setUpBuyer(await createInstitution(server));
  const bank = await admin.post('/accounts', { code: '1010', name: 'Bank', type: 'asset' });
  const faults = [
    ['lines', { lines: [buyer.line(5, 0)] }],
    ['lines', { lines: undefined }],
    ['lines.0.qty', { lines: [buyer.line('1.0001', 1)] }],
    ['lines.0.unitPrice', { lines: [buyer.line(2, '1,35')] }],
    ['lines.0.itemId', { lines: [other.line(1, 1)] }],
    ['body', { lines: [buyer.line('999999999', '999999999999')] }],
    ['expenseAccountId', { expenseAccountId: bank.id }],
    ['supplierId', { supplierId: other.supplier.id }],
    ['warehouseId', { warehouseId: other.warehouse.id }],
    ['departmentId', { departmentId: other.department.id }],
    ['requestId', { requestId: (await other.approvedRequest()).id }],
  ];
  for (const [field, fields] of faults) {
    expect(await purchasing.try.post('/orders', buyer.orderBody(fields))).toMatchObject({
      status: 422,
      body: { field },
    });
  }
  expect((await admin.try.get(`/orders/${(await other.sentOrder()).id}`)).status).toBe(404);
});

test('only a draft is edited, and only from its current version', async () => {
  const { id, version } = await draft({ note: 'Side gate' });
  expect(await purchasing.patch(`/orders/${id}`, { version, dueDate: '2030-01-31' })).toMatchObject(
    {
      dueDate: '2030-01-31',
      note: 'Side gate',
      total: '100.00',
    },
  );
  expect((await purchasing.try.patch(`/orders/${id}`, { version, note: '' })).status).toBe(409);
  await admin.post(`/orders/${id}/send`);
  expect((await purchasing.try.patch(`/orders/${id}`, { note: '' })).status).toBe(409);
});

test('the list filters, searches and pages', async () => {
  const store = await setUpBuyer(await createInstitution(server));
  const oakleaf = await store.admin.post('/suppliers', { name: 'Oakleaf Books' });
  const late = await store.sentOrder({ dueDate: '2020-01-01' });
  const due = await store.sentOrder({ dueDate: '2100-01-01', supplierId: oakleaf.id });
  const unpaid = await store.receive(await store.sentOrder({ dueDate: '2020-01-01' }), 10);
  const found = async (query) =>
    (await store.admin.get(`/orders?${query}`)).items.map(({ id }) => id);

  expect(await found('filter=toReceive')).toEqual([due.id, late.id]);
  expect(await found('filter=overdue')).toEqual([late.id]);
  expect(await found('filter=unpaid')).toEqual([unpaid.id]);
  expect(await found(`supplierId=${oakleaf.id}`)).toEqual([due.id]);
  expect(await found('q=OAKLEAF')).toEqual([due.id]);
  expect(await found('q=beaker')).toHaveLength(3);
  const { nextCursor } = await store.admin.get('/orders?limit=2');
  expect(await found(`cursor=${nextCursor}`)).toEqual([late.id]);
});

test('nothing that an open order needs can be archived', async () => {
  const store = await setUpBuyer(await createInstitution(server));
  const order = await store.sentOrder({ departmentId: store.department.id });
  const {
    expense: accounts,
    item: items,
    warehouse: warehouses,
    supplier: suppliers,
    department: departments,
  } = store;
  const archiveAll = () =>
    Promise.all(
      Object.entries({ accounts, items, warehouses, suppliers, departments }).map(
        async ([collection, { id }]) =>
          (await store.admin.try.patch(`/${collection}/${id}`, { archived: true })).status,
      ),
    );
  expect(await archiveAll()).toEqual([409, 409, 409, 409, 409]);
  await store.admin.post(`/orders/${order.id}/cancel`);
  expect(await archiveAll()).toEqual([200, 200, 200, 200, 200]);
});

test('an order that was changed after the approver read it is not sent unseen', async () => {
  const { id, version } = await send({ departmentId: buyer.department.id });
  await purchasing.patch(`/orders/${id}`, { lines: [buyer.line(1000, 10)] });
  const changed = await purchasing.post(`/orders/${id}/send`);

  const approve = (body) => manager.try.post(`/orders/${id}/approve`, body);
  expect((await approve({ version })).body.code).toBe('common.staleVersion');
  expect((await approve({ version: changed.version })).body.status).toBe('sent');
});
