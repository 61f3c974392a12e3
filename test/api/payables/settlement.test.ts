import { plusDays } from '@stewardry/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { conflicting, refusedOn, setUpPayer } from './payer';

const server = testServer();
let payer, admin;

beforeAll(async () => {
  payer = await setUpPayer(await createInstitution(server), [
    'finance',
    'purchasing',
    'storekeeper',
  ]);
  admin = payer.admin;
});

describe('an invoice', () => {
  test("that matches the goods posts nothing, and falls due by the supplier's terms", async () => {
    const supplier = await admin.post('/suppliers', { name: 'Bakery', paymentTermsDays: 7 });
    const order = await payer.postedOrder({ supplierId: supplier.id });
    const dueDate = plusDays(order.postedOn, 7);
    expect((await payer.invoice(order, 100)).body).toMatchObject({
      difference: '0.00',
      entryId: null,
      dueDate,
    });
    expect(await payer.settlementOf(order)).toMatchObject({
      ordered: '100.00',
      received: '100.00',
      invoiced: '100.00',
      paid: '0.00',
      owed: '100.00',
      dueDate,
    });
  });

  test.each([
    ['104.50', 'debit', 'credit', '4.50'],
    ['97.00', 'credit', 'debit', '3.00'],
  ])(
    'of %s for goods of 100.00 posts a %s to the expense',
    async (amount, expenseSide, owedSide, difference) => {
      const departmentId = payer.department.id;
      const order = await payer.postedOrder({ departmentId });
      const { body: invoice } = await payer.invoice(order, amount);
      const entry = await admin.get(`/journal/${invoice.entryId}`);
      expect(entry).toMatchObject({
        sourceType: 'purchase',
        sourceKind: 'invoice_difference',
        sourceId: order.id,
      });
      expect(entry.lines.find(({ supplierId }) => !supplierId)).toMatchObject({
        accountId: payer.expense.id,
        departmentId,
        [expenseSide]: difference,
      });
      expect(entry.lines.find(({ supplierId }) => supplierId)).toMatchObject({
        supplierId: payer.supplier.id,
        [owedSide]: difference,
      });
      expect((await payer.settlementOf(order)).owed).toBe(amount);
    },
  );

  test('on an order that was closed short is compared with what was kept', async () => {
    const order = await payer.sentOrder();
    await payer.receive(order, 4);
    const closed = await admin.post(`/orders/${order.id}/cancel`);
    await payer.sendBack(order, 1);
    expect((await payer.invoice(closed, 30)).body.difference).toBe('0.00');
    expect(await payer.settlementOf(order)).toMatchObject({ ordered: '100.00', received: '30.00' });
  });

  test('has a number of its own for each supplier, whatever the case, and is the only one of its order', async () => {
    const other = await admin.post('/suppliers', { name: 'Other' });
    const [first, second, elsewhere] = await Promise.all(
      [{}, {}, { supplierId: other.id }].map(payer.postedOrder),
    );
    await payer.invoice(first, 100, { number: 'a-1' });
    expect(await payer.invoice(second, 110, { number: ' A-1 ' })).toMatchObject(
      refusedOn('number'),
    );
    expect((await payer.settlementOf(second)).owed).toBe('100.00');
    expect((await payer.invoice(elsewhere, 100, { number: 'A-1' })).status).toBe(201);
    expect(await payer.invoice(first, 100)).toMatchObject(conflicting('payables.alreadyInvoiced'));
  });

  test('is refused on the field that is wrong', async () => {
    const order = await payer.postedOrder();
    const [yesterday, tomorrow] = [-1, 1].map((days) => plusDays(order.postedOn, days));
    expect(await payer.invoice(order, 0)).toMatchObject(refusedOn('amount'));
    expect(await payer.invoice(order, '100.001')).toMatchObject(refusedOn('amount'));
    expect(await payer.invoice(order, 100, { date: tomorrow })).toMatchObject(refusedOn('date'));
    expect(await payer.invoice(order, 100, { dueDate: yesterday })).toMatchObject(
      refusedOn('dueDate'),
    );
  });
});

describe('a payment', () => {
  test('in parts debits payables and credits the bank, until nothing is owed', async () => {
    const order = await payer.postedOrder();
    const { body: payment } = await payer.pay(order, 40, { reference: 'Cheque 17' });
    expect(await admin.get(`/journal/${payment.entryId}`)).toMatchObject({
      sourceKind: 'payment',
      sourceId: order.id,
      lines: [
        { debit: '40.00', supplierId: payer.supplier.id },
        { credit: '40.00', accountId: payer.bank.id, memo: 'Cheque 17' },
      ],
    });
    expect(await payer.settlementOf(order)).toMatchObject({
      paid: '40.00',
      owed: '60.00',
      usualAccountId: payer.bank.id,
    });

    expect((await payer.pay(order, '60.01')).body).toMatchObject({
      field: 'amount',
      message: 'Only $60.00 is owed on this order.',
    });
    await payer.pay(order, 60);
    expect(await payer.pay(order, 1)).toMatchObject(conflicting('payables.nothingOpen.payment'));
    expect((await admin.get(`/orders?filter=unpaid&q=${order.number}`)).items).toEqual([]);
  });

  test('needs a posted order, as an invoice does', async () => {
    const order = await payer.receive(await payer.sentOrder(), 4);
    expect(await payer.pay(order, 40)).toMatchObject(conflicting('payables.notPosted'));
    expect(await payer.invoice(order, 40, { date: order.sentOn })).toMatchObject(
      conflicting('payables.notPosted'),
    );
  });

  test('comes from an asset account, and not from the future', async () => {
    const order = await payer.postedOrder();
    expect(await payer.pay(order, 1, { accountId: payer.expense.id })).toMatchObject(
      refusedOn('accountId'),
    );
    expect(await payer.pay(order, 1, { date: plusDays(order.postedOn, 1) })).toMatchObject(
      refusedOn('date'),
    );
  });

  test('whose reply was lost is not saved again by the retry', async () => {
    const order = await payer.postedOrder();
    const send = () =>
      admin.post(
        `/orders/${order.id}/payments`,
        { amount: 40, accountId: payer.bank.id },
        { 'idempotency-key': order.id },
      );
    expect(await send()).toEqual(await send());
    expect((await payer.settlementOf(order)).paid).toBe('40.00');
  });
});

describe('a refund', () => {
  test('settles the credit that a return after payment leaves', async () => {
    const order = await payer.postedOrder();
    await payer.pay(order, 100);
    expect(await payer.refund(order, 1)).toMatchObject(conflicting('payables.nothingOpen.refund'));
    expect((await payer.sendBack(order, 2)).owed).toBe('-20.00');
    expect(await payer.refund(order, 21)).toMatchObject(refusedOn('amount'));

    const { body: refund } = await payer.refund(order, 20);
    expect(await admin.get(`/journal/${refund.entryId}`)).toMatchObject({
      sourceKind: 'refund',
      lines: [
        { debit: '20.00', accountId: payer.bank.id },
        { credit: '20.00', supplierId: payer.supplier.id },
      ],
    });
    expect(await payer.settlementOf(order)).toMatchObject({ paid: '80.00', owed: '0.00' });
  });

  test('never brings back more than was paid', async () => {
    const order = await payer.postedOrder();
    await payer.invoice(order, 80);
    await payer.pay(order, 80);
    await payer.sendBack(order, 10);
    expect(await payer.refund(order, 81)).toMatchObject(refusedOn('amount'));
    expect((await payer.refund(order, 80)).status).toBe(201);
  });
});

test('finance records, purchasing reads, and a storekeeper does neither', async () => {
  const { finance, purchasing, storekeeper } = payer;
  const order = await payer.postedOrder();
  const { body: payment } = await payer.pay(order, 1, {}, finance);
  expect((await purchasing.get(`/orders/${order.id}/settlement`)).payments).toEqual([payment]);
  const refused = await Promise.all([
    payer.pay(order, 1, {}, purchasing),
    payer.invoice(order, 100, {}, purchasing),
    purchasing.try.post(`/payments/${payment.id}/void`),
    purchasing.try.get('/reports/payables'),
    storekeeper.try.get(`/orders/${order.id}/settlement`),
    storekeeper.try.get(`/suppliers/${payer.supplier.id}/statement`),
  ]);
  expect(refused.map(({ status }) => status)).toEqual(refused.map(() => 403));
});

test("another institution's records are unknown", async () => {
  const stranger = await setUpPayer(await createInstitution(server));
  const order = await payer.postedOrder();
  const { body: payment } = await payer.pay(order, 1);
  expect(await payer.pay(order, 1, { accountId: stranger.bank.id })).toMatchObject(
    refusedOn('accountId'),
  );
  const refused = await Promise.all([
    stranger.pay(order, 1),
    stranger.admin.try.post(`/payments/${payment.id}/void`),
    stranger.admin.try.get(`/orders/${order.id}/settlement`),
    ...['balance', 'statement', 'prices'].map((page) =>
      stranger.admin.try.get(`/suppliers/${payer.supplier.id}/${page}`),
    ),
  ]);
  expect(refused.map(({ status }) => status)).toEqual(refused.map(() => 404));
});

describe('on two server processes at once', () => {
  let members;
  beforeAll(async () => {
    members = [admin, payer.finance.via(await server.startAnother())];
  });
  const race = async (act) =>
    (await Promise.all(members.map(act))).map(({ status }) => status).sort();

  test('two payments never pay more than is owed', async () => {
    for (let round = 0; round < 5; round += 1) {
      const order = await payer.postedOrder();
      expect(await race((member) => payer.pay(order, 60, {}, member))).toEqual([201, 422]);
      expect(await race((member) => payer.pay(order, 20, {}, member))).toEqual([201, 201]);
      expect(await payer.settlementOf(order)).toMatchObject({ paid: '100.00', owed: '0.00' });
    }
  });

  test.each([100, 110])('an invoice of %d is recorded once, and voided once', async (amount) => {
    const order = await payer.postedOrder();
    const record = (member, index) =>
      payer.invoice(order, amount, { number: `${amount}-${index}` }, member);
    expect(await race(record)).toEqual([201, 409]);
    const [{ id }] = (await payer.settlementOf(order)).invoices;
    expect(await race((member) => member.try.post(`/invoices/${id}/void`))).toEqual([200, 409]);
    expect(await payer.settlementOf(order)).toMatchObject({ invoiced: null, owed: '100.00' });
  });
});
