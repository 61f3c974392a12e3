import { decimal, fixed, lineValue, minorUnitOf, sum } from '@stewardry/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkBooks } from '../../../dev/check-books';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { setUpPayer } from './payer';
import { STEPS } from './purchase-steps';

const server = testServer();
const PURCHASES = 3;

const priced = fc.record({
  qty: fc
    .integer({ min: 1000, max: 20_000 })
    .map((thousandths) => decimal(thousandths).div(1000).toFixed()),
  price: fc
    .integer({ min: 10_000, max: 900_000 })
    .map((parts) => decimal(parts).div(10_000).toFixed()),
});
const histories = fc.record({
  wishes: fc.array(fc.array(priced, { minLength: 1, maxLength: 2 }), {
    minLength: PURCHASES,
    maxLength: PURCHASES,
  }),
  moves: fc.array(
    fc.noBias(
      fc.record({
        purchase: fc.nat(PURCHASES - 1),
        choice: fc.nat(999),
        percent: fc.integer({ min: 1, max: 150 }),
      }),
    ),
    { minLength: 36, maxLength: 45 },
  ),
});

const keptQty = (line) => line.received.minus(line.returned);
const amountsOf = (entries, kinds) =>
  sum(entries.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount));

/** What a purchase should weigh on the budget and the supplier, from what was done to it. */
function expectedOf({ stage, estimate, total, entries }) {
  const actual = amountsOf(entries, ['receipt', 'return', 'invoice_difference']);
  const committed = { approved: estimate, drafted: estimate, sent: total }[stage] ?? 0;
  return { actual, committed, owed: actual.plus(amountsOf(entries, ['payment', 'refund'])) };
}

async function newWorld(payer, places, run, wishes) {
  const { admin } = payer;
  const [account, ...made] = await Promise.all([
    admin.post('/accounts', { code: `6${run}`, name: 'Supplies', type: 'expense' }),
    ...[0, 1].map((index) => admin.post('/suppliers', { name: `Supplier ${index}` })),
    ...[0, 1].map((index) =>
      admin.post('/items', { sku: `${run}-${index}`, name: 'Item', unit: 'kg', reorderLevel: 0 }),
    ),
  ]);
  const [suppliers, items] = [made.slice(0, 2), made.slice(2)];
  const budget = await admin.post('/budget', {
    fiscalYear: 2027,
    accountId: account.id,
    amount: 1000,
  });
  const purchases = wishes.map((wish, index) => ({
    stage: 'wished',
    supplierId: suppliers[index % 2].id,
    expenseAccountId: account.id,
    total: sum(wish.map(({ qty, price }) => lineValue(qty, price, places))),
    lines: wish.map((line, place) => ({
      ...line,
      itemId: items[place].id,
      received: decimal(0),
      returned: decimal(0),
    })),
    entries: [],
    unposted: [],
  }));
  return { admin, places, suppliers, items, budget, purchases };
}

async function expectBudgetAgrees({ admin, places, budget, purchases }) {
  const total = (figure) =>
    fixed(sum(purchases.map((purchase) => expectedOf(purchase)[figure])), places);
  expect(await admin.get(`/budget/${budget.id}`)).toMatchObject({
    actual: total('actual'),
    committed: total('committed'),
  });
}

async function expectSuppliersAgree({ admin, places, suppliers, purchases }) {
  const report = await admin.get('/reports/payables');
  const { balance } = report.accountId
    ? await admin.get(`/accounts/${report.accountId}`)
    : { balance: fixed(0, places) };
  expect(fixed(sum(report.rows.map((row) => row.balance)), places)).toBe(balance);
  for (const { id } of suppliers) {
    const own = purchases.filter(({ supplierId }) => supplierId === id);
    const owed = fixed(sum(own.map((purchase) => expectedOf(purchase).owed)), places);
    expect((await admin.get(`/suppliers/${id}/balance`)).balance).toBe(owed);
    expect((await admin.get(`/suppliers/${id}/statement`)).closing).toBe(owed);
  }
}

async function expectStockAgrees({ admin, items, purchases }) {
  for (const { id } of items) {
    const lines = purchases
      .flatMap((purchase) => purchase.lines)
      .filter(({ itemId }) => itemId === id);
    expect((await admin.get(`/items/${id}`)).onHand).toBe(sum(lines.map(keptQty)).toFixed());
  }
}

test.each(['USD', 'JPY', 'KWD'])(
  'in random purchase histories in %s, suppliers, stock and the budget agree with what was done',
  async (currency) => {
    server.setTime('2027-06-30T12:00Z');
    const payer = await setUpPayer(await createInstitution(server, { currency }));
    const places = minorUnitOf(currency);
    const taken = new Set();
    let runs = 0;

    const holds = fc.asyncProperty(histories, async ({ wishes, moves }) => {
      const world = await newWorld(payer, places, (runs += 1), wishes);
      for (const move of moves) {
        const purchase = world.purchases[move.purchase];
        const possible = Object.entries(STEPS).filter(([, step]) => step.applies(purchase));
        const [name, step] = possible[move.choice % possible.length];
        await step.take(purchase, { ...payer, places, percent: move.percent });
        taken.add(name);
        await expectBudgetAgrees(world);
      }
      await Promise.all([expectSuppliersAgree(world), expectStockAgrees(world)]);
    });
    await fc.assert(holds, { seed: 2027 + places, numRuns: 4, endOnFailure: true });
    expect((await checkBooks(payer.admin, server.runJobs)).agrees).toBe(true);
    expect([...taken].sort()).toEqual(Object.keys(STEPS).sort());
  },
  120_000,
);
