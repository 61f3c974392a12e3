import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { setUpPayer } from '../payables/payer';

const server = testServer();

function entry({ expense, bank }, status) {
  const lines = [
    { accountId: expense.id, debit: '1.50' },
    { accountId: bank.id, credit: '1.50' },
  ];
  return { date: '2026-03-01', reference: 'Stamps', status, lines };
}

test('cents from before a change to yen never reach the books', async () => {
  const payer = await setUpPayer(await createInstitution(server));
  const { admin } = payer;
  const draft = await admin.post('/journal', entry(payer, 'draft'));
  const order = await payer.sentOrder({ lines: [payer.line(1, '10.50')] });
  await admin.patch('', { currency: 'JPY' });

  expect(await admin.try.post(`/journal/${draft.id}/post`)).toMatchObject({
    status: 422,
    body: { field: 'lines.0.debit' },
  });
  const { owed } = await payer.receive(order, 1);
  expect(owed).toBe('11');
  expect((await payer.pay(order, owed)).status).toBe(201);
  expect((await admin.get('/payables')).items).toEqual([]);
});

test('a change of currency waits for a first posting that is under way, and is then refused', async () => {
  const payer = await setUpPayer(await createInstitution(server));
  const blocker = new pg.Client(server.databaseUrl);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  const waiting = () =>
    server.sql(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );

  await blocker.query('begin; lock document_counters');
  const posting = payer.admin.post('/journal', entry(payer, 'posted'));
  await expect.poll(waiting, { timeout: 30_000 }).toHaveLength(1);
  const change = payer.admin.try.patch('', { currency: 'JPY' });
  await expect.poll(waiting, { timeout: 30_000 }).toHaveLength(2);
  await blocker.query('rollback');

  expect((await posting).total).toBe('1.50');
  expect((await change).body.code).toBe('institution.currencyFrozen');
});
