import { decimal, fixed, minorUnitOf, plusDays, sum } from '@stewardry/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { openBooks, refusal } from './books';

const server = testServer();

const anyDay = fc.noBias(fc.nat(540)).map((days) => plusDays('2023-11-01', days));
const anyPeriod = fc
  .tuple(anyDay, fc.oneof(fc.nat(40), fc.noBias(fc.nat(500))))
  .map(([from, days]) => ({ from, to: plusDays(from, days) }));
const anyTransfer = fc.record({
  debited: fc.nat(5),
  credited: fc.nat(5),
  units: fc.bigInt(1n, 10n ** 14n),
  tagged: fc.boolean(),
});
const anyEntry = fc.record({
  date: anyDay,
  transfers: fc.array(anyTransfer, { minLength: 1, maxLength: 3 }),
  fate: fc.constantFrom('posted', 'posted', 'reversed', 'draft'),
  daysToReversal: fc.nat(45),
});

/** Posts the entries, and gives every line that should now be in the books. */
async function postAll({ admin }, leaves, departmentId, places, entries) {
  const posted = [];
  for (const { date, transfers, fate, daysToReversal } of entries) {
    const lines = transfers.flatMap(({ debited, credited, units, tagged }) => {
      const amount = decimal(`${units}e-${places}`).toFixed();
      const line = ({ id, type, parentId }) => ({
        accountId: id,
        type,
        parentId,
        date,
        debit: '0',
        credit: '0',
        departmentId: null,
      });
      return [
        { ...line(leaves[debited]), debit: amount, departmentId: tagged ? departmentId : null },
        { ...line(leaves[credited]), credit: amount },
      ];
    });
    const status = fate === 'draft' ? 'draft' : 'posted';
    const { id } = await admin.post('/journal', { date, reference: fate, status, lines });
    if (fate !== 'draft') posted.push(...lines);
    if (fate !== 'reversed') continue;
    const reversal = { date: plusDays(date, daysToReversal) };
    await admin.post(`/journal/${id}/reverse`, reversal);
    posted.push(
      ...lines.map((line) => ({ ...line, ...reversal, debit: line.credit, credit: line.debit })),
    );
  }
  return posted;
}

/** Plain sums over lines, for the reports to be held against. */
function plainSums(lines, places) {
  const pick = ({ from = null, to = null, accountId = null, types = null, departmentId = null }) =>
    lines.filter(
      (line) =>
        line.date >= (from ?? '') &&
        line.date <= (to ?? '9') &&
        (!accountId || [line.accountId, line.parentId].includes(accountId)) &&
        (!types || types.includes(line.type)) &&
        (!departmentId || departmentId === (line.departmentId ?? 'none')),
    );
  const side = (name) => (scope) => fixed(sum(pick(scope).map((line) => line[name])), places);
  const [debit, credit] = [side('debit'), side('credit')];
  const net = (scope, sign = 1) =>
    fixed(decimal(debit(scope)).minus(credit(scope)).times(sign), places);
  const balance = (type, scope) =>
    net({ types: [type], ...scope }, ['asset', 'expense'].includes(type) ? 1 : -1);
  const surplus = (scope) => net({ ...scope, types: ['income', 'expense'] }, -1);
  return { pick, debit, credit, net, balance, surplus };
}

function expectSection({ type, rows, totals }, columns, sums) {
  expect(totals).toEqual(columns.map((column) => sums.balance(type, column)));
  for (const { accountId, amounts } of rows) {
    expect(amounts).toEqual(columns.map((column) => sums.balance(type, { ...column, accountId })));
  }
  const leaves = rows.filter(({ hasChildren }) => !hasChildren);
  expect(sum(leaves.map(({ amounts }) => amounts[0])).eq(totals[0])).toBe(true);
}

async function expectReports(read, period, sums) {
  const { to } = period;
  const trial = await read('reports/trial-balance', period);
  expect([trial.debit, trial.credit]).toEqual([sums.credit(period), sums.debit(period)]);
  for (const { accountId, ...row } of trial.rows) {
    const scope = { ...period, accountId };
    expect(row).toMatchObject({
      debit: sums.debit(scope),
      credit: sums.credit(scope),
      closing: sums.net({ to, accountId }),
    });
  }

  for (const byDepartment of [false, true]) {
    const { columns, income, expenses, surplus } = await read('reports/income-statement', {
      ...period,
      byDepartment,
    });
    for (const section of [income, expenses]) expectSection(section, columns, sums);
    expect(columns[0]).toMatchObject(period);
    expect(surplus).toEqual(columns.map(sums.surplus));
  }

  const sheet = await read('reports/balance-sheet', { to });
  for (const section of [sheet.assets, sheet.liabilities, sheet.equity])
    expectSection(section, [{ to }], sums);
  expect(sheet.liabilitiesAndEquity).toBe(sheet.assets.totals[0]);
  expect(sheet.currentSurplus).toBe(sums.surplus({ from: sheet.yearStart, to }));

  const summary = await read('reports/summary', period);
  expect(summary).toMatchObject({ surplus: sums.surplus(period), netAssets: sheet.totalEquity });
  for (const { month, income, spending } of summary.months) {
    const days = {
      from: [month, period.from].sort()[1],
      to: [`${month.slice(0, 8)}31`, to].sort()[0],
    };
    expect([income, spending]).toEqual([
      sums.balance('income', days),
      sums.balance('expense', days),
    ]);
  }
}

async function expectLedger(read, type, scope, latestFirst, sums) {
  const pages = [];
  do {
    pages.push(
      await read('ledger', {
        ...scope,
        latestFirst,
        limit: 7,
        cursor: pages.at(-1)?.nextCursor ?? '',
      }),
    );
  } while (pages.at(-1).nextCursor);
  const lines = pages.flatMap(({ items }) => items);
  expect(lines).toHaveLength(sums.pick(scope).length);

  let running = decimal(pages[0].opening);
  for (const { debit, credit, balance } of latestFirst ? lines.reverse() : lines) {
    running = running.plus(
      decimal(debit)
        .minus(credit)
        .times(type === 'income' ? -1 : 1),
    );
    expect(running.eq(balance)).toBe(true);
  }
  expect(running.eq(sums.balance(type, { ...scope, from: null }))).toBe(true);
}

test.each([
  ['JPY', 1],
  ['USD', 2],
  ['KWD', 3],
])('every report in %s equals a plain sum over the lines', async (currency, seed) => {
  const anyEntries = fc.array(anyEntry, { minLength: 25, maxLength: 30 });
  const anyPeriods = fc.array(anyPeriod, { minLength: 4, maxLength: 4 });
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 12 }),
    anyEntries,
    anyPeriods,
    async (fiscalStartMonth, entries, periods) => {
      const books = await openBooks(server, { currency, fiscalStartMonth });
      const { admin, addAccount, bank, fees, rent } = books;
      const { id: departmentId } = await admin.post('/departments', { name: 'Science' });
      const leaves = [
        bank,
        fees,
        await addAccount('2500', 'Loan', 'liability'),
        await addAccount('3010', 'Fund', 'equity'),
        await addAccount('5510', 'Hall', 'expense', rent),
        await addAccount('5520', 'Field', 'expense', rent),
      ];
      const places = minorUnitOf(currency);
      const sums = plainSums(await postAll(books, leaves, departmentId, places, entries), places);
      const read = (path, query) => admin.get(`/${path}?${new URLSearchParams(query).toString()}`);
      for (const period of [...periods, { from: entries[0].date, to: entries[0].date }]) {
        await expectReports(read, period, sums);
        await expectLedger(read, 'income', { ...period, accountId: fees.id }, true, sums);
        await expectLedger(
          read,
          'expense',
          { ...period, accountId: rent.id, departmentId: 'none' },
          false,
          sums,
        );
      }
    },
  );
  await fc.assert(property, { seed, numRuns: 2, endOnFailure: true });
});

test("the year before keeps its leap day, and earlier years' surplus is computed", async () => {
  const { admin, bank, fees, post } = await openBooks(server, { fiscalStartMonth: 3 });
  await post(bank, fees, 29, { date: '2024-02-29' });
  await post(bank, fees, 1, { date: '2024-03-01' });
  const statement = await admin.get('/reports/income-statement?from=2024-03-01&to=2025-02-28');
  expect(statement.surplus).toEqual(['1.00', '29.00']);
  expect(await admin.get('/reports/balance-sheet?to=2025-02-28')).toMatchObject({
    earlierSurplus: '29.00',
    currentSurplus: '1.00',
  });
});

test('the widest period works, and a backward one is refused', async () => {
  const { admin } = await openBooks(server);
  for (const path of [
    'reports/summary?',
    'reports/trial-balance?',
    'reports/income-statement?',
    'ledger?type=asset&',
  ]) {
    expect((await admin.try.get(`/${path}from=1900-01-01&to=2199-12-31`)).status).toBe(200);
    expect(await admin.try.get(`/${path}from=2025-02-01&to=2025-01-31`)).toMatchObject(
      refusal(400, 'books.endsBeforeStart', 'to'),
    );
  }
});
