import { plusDays, reportDocument } from '@stewardry/contract';
import { agedPayablesReport } from '@stewardry/contract/payables';
import { expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { refusedOn, setUpPayer } from './payer';

const server = testServer();
const TODAY = '2027-06-30';
const goTo = (day) => server.setTime(`${day}T12:00Z`);

/** Signs in today, so that its token also holds on earlier days. */
async function newPayer() {
  goTo(TODAY);
  return setUpPayer(await createInstitution(server, { timeZone: 'UTC' }));
}

test('a new institution owes nothing', async () => {
  const { admin } = await createInstitution(server);
  expect(await admin.get('/reports/payables')).toMatchObject({
    rows: [],
    unassigned: '0.00',
    accountId: null,
    accountBalance: '0.00',
  });
  expect((await admin.get('/accounts')).items).toEqual([]);
});

test('each open amount falls into one age by its due date, and the list follows those dates', async () => {
  const payer = await newPayer();
  const { admin } = payer;
  for (const [index, daysLate] of [0, 1, 30, 31, 60, 61, 90, 91].entries()) {
    const order = await payer.postedOrder({ lines: [payer.line(1, 2 ** index)] });
    await payer.invoice(order, order.total, {
      number: `late-${daysLate}`,
      date: '2027-01-01',
      dueDate: plusDays(TODAY, -daysLate),
    });
  }
  const overpaid = await payer.postedOrder();
  await payer.pay(overpaid, 100);
  await payer.sendBack(overpaid, 1);

  const aged = {
    notDue: '1.00',
    upTo30: '6.00',
    upTo60: '24.00',
    upTo90: '96.00',
    over90: '128.00',
    credit: '-10.00',
    balance: '245.00',
  };
  expect(await admin.get('/reports/payables')).toMatchObject({
    rows: [aged],
    totals: aged,
    accountBalance: '245.00',
  });
  expect(await admin.get(`/suppliers/${payer.supplier.id}/balance`)).toEqual(aged);

  const owed = async (query) =>
    (await admin.get(`/payables?${query}`)).items.map((bill) => Number(bill.owed));
  const { nextCursor } = await admin.get('/payables?limit=5');
  expect(await owed('limit=5')).toEqual([128, 64, 32, 16, 8]);
  expect(await owed(`cursor=${nextCursor}`)).toEqual([4, 2, 1, -10]);
  expect(await owed('age=upTo60')).toEqual([16, 8]);
  expect(await owed('q=LATE-61')).toEqual([32]);
});

test("an order without an invoice ages from its posting, by the supplier's terms", async () => {
  const payer = await newPayer();
  const bakery = await payer.admin.post('/suppliers', { name: 'Bakery', paymentTermsDays: 0 });
  goTo('2027-06-10');
  await payer.postedOrder();
  await payer.postedOrder({ supplierId: bakery.id });
  goTo(TODAY);
  expect((await payer.admin.get('/payables')).items).toMatchObject([
    { supplierName: 'Bakery', dueDate: '2027-06-10', age: 'upTo30' },
    { invoiceNumber: null, dueDate: '2027-07-10', age: 'notDue' },
  ]);
  expect((await payer.admin.get(`/payables?supplierId=${bakery.id}`)).items).toHaveLength(1);
});

test('a manual entry on the payables account shows as unassigned, also in print', async () => {
  const { admin, expense, postedOrder } = await newPayer();
  await postedOrder();
  const { accountId } = await admin.get('/reports/payables');
  const lines = [
    { accountId: expense.id, debit: 1200 },
    { accountId, credit: 1200 },
  ];
  await admin.post('/journal', { date: TODAY, reference: 'Old bills', status: 'posted', lines });

  const report = await admin.get('/reports/payables');
  expect(report).toMatchObject({
    totals: { balance: '100.00' },
    unassigned: '1200.00',
    accountBalance: '1300.00',
  });
  const printed = reportDocument(agedPayablesReport, report, 'en', {
    name: 'College',
    address: null,
    currency: 'USD',
  });
  expect(printed.markup).toMatch(
    /Northgate.*100\.00.*Unassigned.*1,200\.00.*Accounts payable.*1,300\.00/s,
  );
});

test('a statement opens with the earlier balance, and runs through each posting and reversal', async () => {
  const payer = await newPayer();
  goTo('2027-03-31');
  const order = await payer.postedOrder();
  goTo(TODAY);
  await payer.invoice(order, 105, { number: 'N-7', date: '2027-04-01' });
  const { body: mistake } = await payer.pay(order, 50, { date: '2027-04-10' });
  await payer.reverse(mistake.entryId, { date: '2027-04-30' });
  await payer.pay(order, 105, { date: '2027-05-01' });

  const path = `/suppliers/${payer.supplier.id}/statement`;
  expect(await payer.admin.get(`${path}?from=2027-04-01&to=2027-04-30`)).toMatchObject({
    opening: '100.00',
    lines: [
      { kind: 'invoice_difference', invoiceNumber: 'N-7', amount: '5.00', balance: '105.00' },
      { kind: 'payment', reversal: false, amount: '-50.00', balance: '55.00' },
      {
        kind: 'payment',
        reversal: true,
        orderId: order.id,
        orderNumber: order.number,
        balance: '105.00',
      },
    ],
    closing: '105.00',
  });
  expect(await payer.admin.get(path)).toMatchObject({
    opening: '0.00',
    lines: { length: 5 },
    closing: '0.00',
  });
  expect(await payer.admin.try.get(`${path}?from=2027-05-01&to=2027-04-01`)).toMatchObject({
    status: 400,
    body: { field: 'to' },
  });
});

test('locked days take no payment, and push a difference or a voiding to the first open day', async () => {
  const payer = await newPayer();
  const { admin } = payer;
  goTo('2027-03-10');
  const order = await payer.postedOrder();
  const { body: payment } = await payer.pay(order, 10);
  goTo(TODAY);
  await admin.post('/books/lock', { through: '2027-03-31' });

  expect(await payer.pay(order, 10, { date: '2027-03-31' })).toMatchObject(refusedOn('date'));
  const { body: invoice } = await payer.invoice(order, 105, { date: '2027-03-12' });
  expect(invoice.date).toBe('2027-03-12');
  expect((await admin.get(`/journal/${invoice.entryId}`)).date).toBe('2027-04-01');
  expect((await admin.post(`/payments/${payment.id}/void`)).voidedOn).toBe('2027-04-01');
});

test("prices paid are those of this supplier's deliveries, and not of orders still to come", async () => {
  const { admin, supplier, line, postedOrder, sentOrder } = await newPayer();
  const other = await admin.post('/suppliers', { name: 'Other' });
  for (const price of ['9.5', '12.3456']) await postedOrder({ lines: [line(1, price)] });
  const last = await postedOrder({ lines: [line(1, 11)] });
  await sentOrder({ lines: [line(1, 99)] });
  await postedOrder({ supplierId: other.id, lines: [line(1, 1)] });

  expect((await admin.get(`/suppliers/${supplier.id}/prices?q=beaker`)).items).toMatchObject([
    {
      sku: 'LAB-1',
      lastPrice: '11.00',
      lowestPrice: '9.50',
      highestPrice: '12.3456',
      lastOrderId: last.id,
    },
  ]);
  expect((await admin.get(`/suppliers/${supplier.id}/prices?q=flask`)).items).toEqual([]);
});
