// What can happen to a purchase. Each step calls the API, and notes on the purchase what should
// follow from it. An entry's `amount` is what it adds to the supplier's balance.
import { decimal, lineValue, sum } from '@stewardry/contract';
import { expect } from 'vitest';

const at =
  (...stages) =>
  ({ stage }) =>
    stages.includes(stage);
const owedOn = ({ entries }) => sum(entries.map(({ amount }) => amount));
const paidOn = ({ entries }) =>
  owedOn({ entries: entries.filter(({ kind }) => ['payment', 'refund'].includes(kind)) }).neg();
const isPayable = ({ stage, unposted }) =>
  stage === 'posted' && unposted.every(({ kind }) => kind === 'return');
const holdsGoods = ({ lines }) => lines.some(({ received, returned }) => received.gt(returned));

/** A share of a figure above 0, never nothing, and all of it from 100% up. */
function partOf(whole, percent, places) {
  const part = whole.times(percent).div(100).round(places);
  return part.gt(0) && part.lt(whole) ? part : whole;
}

function note(purchase, kind, amount, id) {
  if (!amount.eq(0)) purchase.entries.push({ kind, amount, id });
}

/** Notes goods that the server has just posted, under the id that their entry got. */
function noteGoods(purchase, { trail }, kind, amount) {
  const entry = trail.find(
    (found) =>
      found.entryKind === kind &&
      !found.reversed &&
      amount.abs().eq(found.amount) &&
      !purchase.entries.some(({ id }) => id === found.id),
  );
  expect(entry === undefined).toBe(amount.eq(0));
  note(purchase, kind, amount, entry?.id);
}

function notePosting(purchase, order, places) {
  Object.assign(purchase, { stage: 'posted', order });
  noteGoods(
    purchase,
    order,
    'receipt',
    sum(purchase.lines.map(({ received, price }) => lineValue(received, price, places))),
  );
}

async function draftOrder(purchase, { admin, warehouse }) {
  const { requestId, supplierId, expenseAccountId } = purchase;
  const lines = purchase.lines.map(({ itemId, qty, price }) => ({ itemId, qty, unitPrice: price }));
  purchase.order = await admin.post('/orders', {
    requestId,
    supplierId,
    expenseAccountId,
    warehouseId: warehouse.id,
    lines,
  });
  purchase.stage = 'drafted';
}

async function receive(purchase, { admin, places }, percent) {
  const lines = purchase.lines.flatMap((line, index) => {
    if (line.received.eq(line.qty)) return [];
    const qty = partOf(decimal(line.qty).minus(line.received), percent, 3);
    line.received = line.received.plus(qty);
    return { lineId: purchase.order.lines[index].id, qty: qty.toFixed() };
  });
  const order = await admin.post(`/orders/${purchase.order.id}/receive`, { lines });
  if (purchase.lines.every(({ received, qty }) => received.eq(qty)))
    notePosting(purchase, order, places);
}

async function pay(purchase, world, percent) {
  const amount = partOf(owedOn(purchase), percent, world.places);
  const { status, body } = await world.pay(purchase.order, amount.toFixed());
  expect(status).toBe(201);
  note(purchase, 'payment', amount.neg(), body.entryId);
}

export const STEPS = {
  request: {
    applies: at('wished'),
    async take(purchase, { admin, approvedRequest, percent }) {
      const lines = [{ itemId: purchase.lines[0].itemId, qty: 1, estUnitCost: percent }];
      const { id } = await approvedRequest(admin, {
        lines,
        expenseAccountId: purchase.expenseAccountId,
      });
      Object.assign(purchase, { stage: 'approved', requestId: id, estimate: percent });
    },
  },
  draftOrder: { applies: at('wished', 'approved'), take: draftOrder },
  send: {
    applies: at('drafted'),
    async take(purchase, { admin }) {
      await admin.post(`/orders/${purchase.order.id}/send`);
      purchase.stage = 'sent';
    },
  },
  cancel: {
    applies: at('sent'),
    async take(purchase, { admin, places }) {
      const order = await admin.post(`/orders/${purchase.order.id}/cancel`);
      if (holdsGoods(purchase)) notePosting(purchase, order, places);
      else purchase.stage = purchase.requestId ? 'approved' : 'wished';
    },
  },
  receivePart: {
    applies: at('sent'),
    take: (purchase, world) => receive(purchase, world, world.percent / 2),
  },
  receiveRest: { applies: at('sent'), take: (purchase, world) => receive(purchase, world, 100) },
  sendBack: {
    applies: holdsGoods,
    async take(purchase, { admin, places, percent }) {
      const index = purchase.lines.findIndex(({ received, returned }) => received.gt(returned));
      const line = purchase.lines[index];
      const kept = line.received.minus(line.returned);
      const qty = partOf(kept, percent, 3);
      const lines = [{ lineId: purchase.order.lines[index].id, qty: qty.toFixed() }];
      const order = await admin.post(`/orders/${purchase.order.id}/return`, { lines });
      if (purchase.stage === 'sent') {
        line.received = line.received.minus(qty);
        return;
      }
      line.returned = line.returned.plus(qty);
      const change = lineValue(kept.minus(qty), line.price, places).minus(
        lineValue(kept, line.price, places),
      );
      const waitsForReceipt = purchase.unposted.some(({ kind }) => kind === 'receipt');
      if (waitsForReceipt) purchase.unposted.push({ kind: 'return', amount: change });
      else noteGoods(purchase, order, 'return', change);
    },
  },
  invoice: {
    applies: (purchase) => isPayable(purchase) && !purchase.invoice,
    async take(purchase, { invoice, percent }) {
      const goods = owedOn(purchase).plus(paidOn(purchase));
      const difference = decimal(goods.gt(1) ? (percent % 3) - 1 : 1);
      const { status, body } = await invoice(purchase.order, goods.plus(difference).toFixed());
      expect(status).toBe(201);
      purchase.invoice = body;
      note(purchase, 'invoice_difference', difference, body.entryId);
    },
  },
  payPart: {
    applies: (purchase) => isPayable(purchase) && owedOn(purchase).gt(0),
    take: (purchase, world) => pay(purchase, world, world.percent / 2),
  },
  payRest: {
    applies: (purchase) => isPayable(purchase) && owedOn(purchase).gt(0),
    take: (purchase, world) => pay(purchase, world, 100),
  },
  refund: {
    applies: (purchase) => isPayable(purchase) && owedOn(purchase).lt(0) && paidOn(purchase).gt(0),
    async take(purchase, { refund, places, percent }) {
      const [credit, paid] = [owedOn(purchase).neg(), paidOn(purchase)];
      const amount = partOf(credit.lt(paid) ? credit : paid, percent, places);
      const { status, body } = await refund(purchase.order, amount.toFixed());
      expect(status).toBe(201);
      note(purchase, 'refund', amount, body.entryId);
    },
  },
  reverse: {
    applies: ({ entries }) => entries.length > 0,
    async take(purchase, { reverse, percent }) {
      const entry = purchase.entries[percent % purchase.entries.length];
      const { status, body } = await reverse(entry.id);
      if (status >= 300) {
        expect({ status, body }).toMatchObject({ status: 409, body: { links: expect.any(Array) } });
        return;
      }
      purchase.entries = purchase.entries.filter((other) => other !== entry);
      if (entry.kind === 'invoice_difference') purchase.invoice = undefined;
      if (['receipt', 'return'].includes(entry.kind)) purchase.unposted.push(entry);
    },
  },
  postAgain: {
    applies: ({ unposted }) => unposted.length > 0,
    async take(purchase, { admin }) {
      const order = await admin.post(`/orders/${purchase.order.id}/post`);
      for (const { kind, amount } of purchase.unposted.splice(0))
        noteGoods(purchase, order, kind, amount);
    },
  },
};
