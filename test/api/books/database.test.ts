import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { checkBooks } from '../../../dev/check-books';
import { testServer } from '../../support/server';
import { openBooks } from './books';

const server = testServer();

test("SQL from the database's owner can't unbalance, alter, extend or delete a posted entry", async () => {
  const { id: orgId, admin, bank, rent, post } = await openBooks(server);
  const posted = await post(rent, bank, 100);
  const draft = await post(rent, bank, 100, { status: 'draft' });
  const addLines = (entry, firstNo, debit, credit) => `
    insert into journal_lines (org_id, entry_id, line_no, date, account_id, debit, credit) values
      ('${orgId}', '${entry.id}', ${firstNo}, '${entry.date}', '${rent.id}', ${debit}, 0),
      ('${orgId}', '${entry.id}', ${firstNo + 1}, '${entry.date}', '${bank.id}', 0, ${credit});`;
  const change = (entry, columns) =>
    `update journal_entries set ${columns} where id = '${entry.id}';`;
  const markPosted = change(
    draft,
    `status = 'posted', number = 'X', posted_by = '${admin.memberId}', posted_at = now()`,
  );

  const attempts = [
    [`update journal_lines set debit = 99 where debit > 0`, 'never changed'],
    [`update journal_lines set debit = debit * 2, credit = credit * 2`, 'never changed'],
    [`delete from journal_lines`, 'never changed'],
    [`truncate journal_entries cascade`, 'never changed'],
    [`delete from journal_entries where id = '${posted.id}'`, 'never changed'],
    [change(posted, `date = '2020-01-01'`), 'never changed'],
    [change(posted, `line_count = 4`), 'never changed'],
    [
      change(posted, `status = 'draft', number = null, posted_by = null, posted_at = null`),
      'never changed',
    ],
    [change(posted, `status = 'reversed', reference = 'Other'`), 'never changed'],
    [change(posted, `status = 'reversed'`), 'has no reversal'],
    [addLines(posted, 3, 5, 5), 'only when their entry is posted'],
    [addLines(posted, 1, 5, 5), 'duplicate key'],
    [addLines(posted, -1, 5, 5), 'check constraint'],
    [addLines(draft, 1, 100, 100), 'only when their entry is posted'],
    [markPosted, 'not balanced'],
    [markPosted + addLines(draft, 1, 100, 90), 'not balanced'],
  ];
  for (const [statement, complaint] of attempts) {
    await expect(server.sql(statement), statement).rejects.toThrow(complaint);
  }
  expect(await admin.get(`/journal/${posted.id}`)).toEqual(posted);
});

test('checking the books finds a kept total or a counter that has strayed from the lines', async () => {
  const { id, admin, bank, rent, post } = await openBooks(server);
  await post(rent, bank, 100);
  expect(await checkBooks(admin, server.runJobs)).toMatchObject({
    agrees: true,
    entries: 1,
    lines: 2,
  });

  await server.sql('update account_totals set debit = 99 where account_id = $1', [rent.id]);
  await server.sql('update document_counters set last_number = 2 where org_id = $1', [id]);
  const { tests } = await checkBooks(admin, server.runJobs);
  expect(tests.filter(({ findings }) => findings.length > 0)).toMatchObject([
    { name: 'numbers' },
    { name: 'totals', findings: [expect.stringContaining('Rent')] },
  ]);
});

test('a first posting that waited for a change of currency is refused', async () => {
  const { id, admin, bank, rent } = await openBooks(server);
  const changing = new pg.Client(server.databaseUrl);
  await changing.connect();
  onTestFinished(() => changing.end());
  await changing.query(`begin; update orgs set currency = 'JPY' where id = '${id}'`);
  const lines = [
    { accountId: rent.id, debit: '1.50' },
    { accountId: bank.id, credit: '1.50' },
  ];
  const posting = admin.try.post('/journal', {
    date: '2027-01-05',
    reference: 'Rent',
    status: 'posted',
    lines,
  });
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  await expect.poll(() => server.sql(waiting), { timeout: 20_000 }).toHaveLength(1);
  await changing.query('commit');
  expect(await posting).toMatchObject({ status: 409, body: { code: 'books.currencyJustChanged' } });
});
