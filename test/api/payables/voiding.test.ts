import { beforeAll, describe, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { conflicting, setUpPayer } from './payer';

const server = testServer();
let payer, admin;

beforeAll(async () => {
  payer = await setUpPayer(await createInstitution(server));
  admin = payer.admin;
});

const restedOnBy = ({ entryId, entryNumber }) => ({
  status: 409,
  body: {
    message: expect.stringContaining(entryNumber),
    links: [{ label: entryNumber, link: `/journal/${entryId}` }],
  },
});

describe.each([
  ['the order', ({ id, kind }) => admin.try.post(`/${kind ? 'payments' : 'invoices'}/${id}/void`)],
  ['the journal', ({ entryId }) => payer.reverse(entryId)],
])('voiding from %s', (_place, undo) => {
  test('a payment makes it owed again, once', async () => {
    const order = await payer.postedOrder();
    const before = await payer.balances();
    const { body: payment } = await payer.pay(order, 40);
    await undo(payment);
    expect((await undo(payment)).status).toBe(409);
    expect(await payer.settlementOf(order)).toMatchObject({
      paid: '0.00',
      owed: '100.00',
      payments: [{ voidedOn: payment.date }],
    });
    expect((await admin.get(`/journal/${payment.entryId}`)).status).toBe('reversed');
    expect(await payer.balances()).toEqual(before);
  });

  test.each([110, 90])(
    'an invoice of %d takes back its difference and frees its number',
    async (amount) => {
      const order = await payer.postedOrder();
      const before = await payer.balances();
      await undo((await payer.invoice(order, amount)).body);
      expect(await payer.settlementOf(order)).toMatchObject({ invoiced: null, owed: '100.00' });
      expect(await payer.balances()).toEqual(before);
      expect((await payer.invoice(order, 100)).status).toBe(201);
    },
  );

  test('an invoice is refused while a payment has paid its difference', async () => {
    const order = await payer.postedOrder();
    const { body: invoice } = await payer.invoice(order, 110);
    const { body: payment } = await payer.pay(order, 105);
    expect(await undo(invoice)).toMatchObject(restedOnBy(payment));
    expect((await admin.get(`/journal/${invoice.entryId}`)).status).toBe('posted');

    await undo(payment);
    await payer.pay(order, 100);
    await undo(invoice);
    expect(await payer.settlementOf(order)).toMatchObject({ invoiced: null, owed: '0.00' });
  });

  test('a payment is refused while its refund stands', async () => {
    const order = await payer.postedOrder();
    const { body: payment } = await payer.pay(order, 100);
    await payer.sendBack(order, 2);
    const { body: refund } = await payer.refund(order, 20);
    expect(await undo(payment)).toMatchObject(restedOnBy(refund));

    await undo(refund);
    await undo(payment);
    expect(await payer.settlementOf(order)).toMatchObject({ paid: '0.00', owed: '80.00' });
  });
});

test("an order's posting is reversed only after its payment and its invoice, and then takes neither", async () => {
  const order = await payer.postedOrder();
  const { body: invoice } = await payer.invoice(order, 100);
  const { body: payment } = await payer.pay(order, 100);
  expect(await payer.reverse(order.entryId)).toMatchObject(restedOnBy(payment));

  await admin.post(`/payments/${payment.id}/void`);
  expect((await payer.reverse(order.entryId)).body).toMatchObject({
    code: 'payables.invoiceRestsOnIt',
    links: [{ label: order.number, link: `/orders/${order.id}` }],
  });

  await admin.post(`/invoices/${invoice.id}/void`);
  await payer.reverse(order.entryId);
  expect(await payer.pay(order, 1)).toMatchObject(conflicting('payables.postingReversed'));
  expect(await payer.invoice(order, 1)).toMatchObject(conflicting('payables.postingReversed'));
  const logged = await server.sql(
    "select message_key from activity where link = $1 and module = 'payables' order by id",
    [`/orders/${order.id}`],
  );
  expect(logged.map((row) => row.message_key)).toEqual(
    ['invoice', 'payment', 'voided.payment', 'voided.invoice'].map((key) => `payables.log.${key}`),
  );
});

test('a return that the supplier never credits is reversed, and the whole order is paid', async () => {
  const order = await payer.postedOrder();
  const { trail } = await payer.sendBack(order, 2);
  await payer.reverse(trail.find(({ entryKind }) => entryKind === 'return').id);

  expect((await payer.invoice(order, 100)).body.difference).toBe('0.00');
  await payer.pay(order, 100);
  expect(await payer.settlementOf(order)).toMatchObject({ paid: '100.00', owed: '0.00' });
  expect((await admin.post(`/orders/${order.id}/post`)).owed).toBe('-20.00');
});
