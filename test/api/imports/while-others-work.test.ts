import { once } from 'node:events';
import { get } from 'node:http';
import { plusDays } from '@stewardry/contract';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../../support/server';
import { csvRows, imported, sendFile, trialBalance, withChart } from './support';

const server = testServer();

const ENTRIES = 600;
const departmentOf = (entry) => (entry === ENTRIES - 1 ? 'Science' : '');
const LONG_JOURNAL = [
  'entry,date,account,amount,department',
  ...Array.from({ length: ENTRIES }, (_, entry) => {
    const date = plusDays('2026-01-01', Math.floor(entry / 3));
    return `${entry},${date},5400,1,${departmentOf(entry)}\n${entry},${date},1010,-1,`;
  }),
].join('\n');

async function whileHolding(lock, work) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${lock}`);
  return work().finally(() => client.end());
}

async function untilWaiting(count) {
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => server.sql(waiting), { timeout: 25_000 }).toHaveLength(count);
}

/** Stops the import at its last entry, which needs a department, until `meanwhile` is done. */
async function importAround(admin, meanwhile) {
  await admin.post('/departments', { name: 'Science' });
  let importing;
  await whileHolding('select from departments for update', async () => {
    importing = imported(admin, 'journal', LONG_JOURNAL);
    await untilWaiting(1);
    await meanwhile();
  });
  await importing;
}

async function numbersOf(admin) {
  const debits = csvRows(await admin.get('/exports/journal/csv')).filter(({ Debit }) => Debit);
  return debits.map(({ Entry }) => Number(Entry.slice(-4)));
}

const countFrom = (first, length) => Array.from({ length }, (_, index) => first + index);

test("a journal's preview takes no lock that a posting needs", async () => {
  const { admin } = await withChart(server);
  const lock =
    'lock accounts, account_totals, document_counters, journal_entries in exclusive mode';
  const preview = () => imported(admin, 'journal', LONG_JOURNAL, { dryRun: true });
  expect(await whileHolding(lock, preview)).toMatchObject({ created: ENTRIES });
});

test('others post during an import, even behind a change of chart or currency, and no number is skipped', async () => {
  const { admin } = await withChart(server);
  await imported(admin, 'budget', 'year,account,amount\n2026,5400,605');
  const [bank, , , cost] = (await admin.get('/accounts')).items;
  const lines = [
    { accountId: cost.id, debit: '7' },
    { accountId: bank.id, credit: '7' },
  ];
  let renaming, changing;
  await importAround(admin, async () => {
    renaming = admin.patch(`/accounts/${bank.id}`, { name: 'Main bank' });
    changing = admin.try.patch('', { currency: 'EUR' });
    await untilWaiting(3);
    const typed = { date: '2026-07-01', reference: 'Typed', status: 'posted', lines };
    expect((await admin.post('/journal', typed)).number).toBe('JE-2026-0001');
  });
  expect((await renaming).name).toBe('Main bank');
  expect((await changing).body.code).toBe('institution.currencyFrozen');
  expect((await numbersOf(admin)).sort((a, b) => a - b)).toEqual(countFrom(1, ENTRIES + 1));
  expect(await trialBalance(admin)).toMatchObject({ 5400: '607.00/0.00' });
  expect(await server.sql('select alerted from budget_lines')).toEqual([{ alerted: 'over' }]);
  await admin.post('/reports/check');
  await server.runJobs();
  expect((await admin.get('/reports/check')).latest.agrees).toBe(true);
});

test('an import numbers its entries again if others have taken more numbers than it left them', async () => {
  const { admin, id } = await withChart(server);
  const takeMany = `insert into document_counters (org_id, prefix, fiscal_year, last_number)
    values ($1, 'JE', 2026, 550)`;
  await importAround(admin, () => server.sql(takeMany, [id]));
  expect(await numbersOf(admin)).toEqual(countFrom(551, ENTRIES));
  expect(await trialBalance(admin)).toMatchObject({ 5400: '600.00/0.00' });
});

test('a download that its client gives up frees its turn and its connection', async () => {
  const { admin, id } = await withChart(server);
  const headers = { authorization: `Bearer ${admin.user.token}` };
  await whileHolding('lock suppliers', async () => {
    const downloads = ['suppliers/csv', 'suppliers/xlsx', 'archive'].map((path) =>
      get(`${server.url}/orgs/${id}/exports/${path}`, { headers }),
    );
    await untilWaiting(downloads.length);
    await Promise.all(downloads.map((download) => once(download.destroy(), 'error')));
  });
  expect(csvRows(await admin.get('/exports/accounts/csv'))).toHaveLength(4);
  const open = `select from pg_stat_activity
    where datname = current_database() and state = 'idle in transaction'`;
  await expect.poll(() => server.sql(open), { timeout: 25_000 }).toHaveLength(0);
});

test('books that are locked as an import begins refuse it by its rows', async () => {
  const { admin, id } = await withChart(server);
  const closing = `select pg_advisory_xact_lock_shared(hashtextextended('long posting ${id}', 0))`;
  let importing;
  await whileHolding(closing, async () => {
    importing = sendFile(admin, 'journal', LONG_JOURNAL);
    await untilWaiting(1);
    await server.sql("insert into books_settings values ($1, '2026-01-01')", [id]);
  });
  expect((await importing).body.problems).toMatchObject([{ row: 2 }, { row: 4 }, { row: 6 }]);
});
