import { expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { openBooks, refusal } from './books';

const server = testServer();

test('posting needs two balanced lines, each with one side in whole cents', async () => {
  const { admin, bank, rent, entry } = await openBooks(server);
  const stranger = (await openBooks(server)).bank;
  const cases = [
    [[{ debit: 100 }, { credit: 90 }], 'books.notBalanced', 'lines'],
    [[{ debit: 100 }], 'books.tooFewLines', 'lines'],
    [[{ debit: 0 }, { credit: 0 }], 'books.amountNeeded', 'lines.0.debit'],
    [[{ debit: 5, credit: 5 }, { credit: 5 }], 'books.bothSides', 'lines.0.credit'],
    [[{ debit: -5 }, { credit: -5 }], 'common.negative', 'lines.0.debit'],
    [[{ debit: '1.005' }, { credit: '1.005' }], 'common.tooManyPlaces', 'lines.0.debit'],
    [
      [{ debit: 5 }, { credit: 5, accountId: stranger.id }],
      'common.unknownRecord',
      'lines.1.accountId',
    ],
    [
      [{ debit: 5 }, { credit: 5, departmentId: rent.id }],
      'common.unknownRecord',
      'lines.1.departmentId',
    ],
  ] as const;
  for (const [sides, code, field] of cases) {
    const lines = sides.map((side) => ({ accountId: bank.id, ...side }));
    expect(await admin.try.post('/journal', entry(rent, bank, 1, { lines }))).toMatchObject(
      refusal(422, code, field),
    );
  }
  expect((await admin.get('/journal')).items).toEqual([]);
});

test('a draft may be unbalanced, counts for nothing, and gets its number at posting', async () => {
  const { admin, bank, rent, post, entry, balanceOf } = await openBooks(server);
  const draft = await post(rent, bank, 1, {
    status: 'draft',
    lines: [{ accountId: rent.id, debit: 9 }],
  });
  const path = `/journal/${draft.id}`;
  expect([draft.number, await balanceOf(rent)]).toEqual([null, '0.00']);
  expect(await admin.try.post(`${path}/post`)).toMatchObject(refusal(422, 'books.tooFewLines'));
  expect(await admin.get(path)).toEqual(draft);

  expect((await post(rent, bank, '0.10')).number).toBe('JE-2025-0001');
  await admin.patch(path, { lines: entry(rent, bank, '0.20').lines, version: draft.version });
  expect(await admin.try.post(`${path}/post`, { version: draft.version })).toMatchObject(
    refusal(409, 'common.staleVersion'),
  );
  expect(await admin.post(`${path}/post`)).toMatchObject({
    number: 'JE-2025-0002',
    postedByName: 'Test admin',
  });
  expect(await balanceOf(rent)).toBe('0.30');

  for (const reply of [
    await admin.try.patch(path, { reference: 'Other' }),
    await admin.try.delete(path),
    await admin.try.post(`${path}/post`),
  ]) {
    expect(reply).toMatchObject(refusal(409, 'books.notADraft'));
  }
});

test('a reversal swaps the sides, keeps the departments, and happens once', async () => {
  const { admin, bank, rent, post, balanceOf } = await openBooks(server);
  const { id: departmentId } = await admin.post('/departments', { name: 'Science' });
  const lines = [
    { accountId: rent.id, debit: 40, departmentId },
    { accountId: bank.id, credit: 40 },
  ];
  const original = await post(rent, bank, 40, { lines });
  const reverse = ({ id }, body?) => admin.try.post(`/journal/${id}/reverse`, body);
  expect(await reverse(original, { date: '2025-03-09' })).toMatchObject(
    refusal(422, 'books.reversalTooEarly', 'date'),
  );

  const { body: reversal } = await reverse(original, { reason: 'Wrong month' });
  expect(reversal).toMatchObject({
    date: original.date,
    reference: 'Wrong month',
    sourceType: 'reversal',
    sourceId: original.id,
    lines: [
      { debit: '0.00', credit: '40.00', departmentId },
      { debit: '40.00', credit: '0.00' },
    ],
  });
  expect(await admin.get(`/journal/${original.id}`)).toMatchObject({
    status: 'reversed',
    reversalId: reversal.id,
  });
  expect([await balanceOf(rent), await balanceOf(bank)]).toEqual(['0.00', '0.00']);
  expect(await reverse(original)).toMatchObject(refusal(409, 'books.alreadyReversed'));
  expect(await reverse(reversal)).toMatchObject(refusal(409, 'books.reversalIsFinal'));
});

test('the journal searches number, reference, memo and amount, and filters', async () => {
  const { admin, bank, rent, fees, post } = await openBooks(server);
  await post(bank, fees, 1284, { reference: 'Tuition', date: '2025-01-05' });
  const lines = [
    { accountId: rent.id, debit: 7, memo: 'East Wing 50%' },
    { accountId: bank.id, credit: 7 },
  ];
  const hall = await post(rent, bank, 7, { reference: 'Hall', lines });
  await admin.post(`/journal/${hall.id}/reverse`, { reason: 'Undo' });
  await post(bank, fees, 3, { reference: 'Later', status: 'draft', date: '2025-04-01' });
  const expected = {
    'q=je-2025-0001': ['Tuition'],
    'q=TUIT': ['Tuition'],
    'q=1,284.00': ['Tuition'],
    'q=١٢٨٤': ['Tuition'],
    'q=wing east': ['Undo', 'Hall'],
    'q=%25': ['Undo', 'Hall'],
    'status=reversed': ['Hall'],
    'sourceType=reversal': ['Undo'],
    'from=2025-03-11&to=2025-04-01': ['Later'],
    [`accountId=${fees.id}`]: ['Later', 'Tuition'],
  };
  for (const [query, references] of Object.entries(expected)) {
    const { items } = await admin.get(`/journal?${query}`);
    expect(
      items.map(({ reference }) => reference),
      query,
    ).toEqual(references);
  }
});

test('opening balances become one entry, and equity takes the remainder', async () => {
  const { admin, addAccount, bank, balanceOf } = await openBooks(server);
  const wear = await addAccount('1590', 'Depreciation', 'asset');
  const loan = await addAccount('2500', 'Loan', 'liability');
  const fund = await addAccount('3010', 'Fund', 'equity');
  const balances = [
    { accountId: bank.id, amount: 1000 },
    { accountId: wear.id, amount: -50 },
    { accountId: loan.id, amount: 300 },
    { accountId: fund.id, amount: '' },
  ];
  const send = (more?) =>
    admin.try.post('/journal/opening-balances', { date: '2025-01-01', balances, ...more });
  expect(await send()).toMatchObject(refusal(422, 'books.equityAccountNeeded', 'equityAccountId'));
  await send({ equityAccountId: fund.id });
  expect(await Promise.all([bank, wear, loan, fund].map(balanceOf))).toEqual([
    '1000.00',
    '-50.00',
    '300.00',
    '650.00',
  ]);
});

test('a locked day takes no posting until an administrator reopens it with a reason', async () => {
  const { id, admin, addMember, bank, rent, post, entry } = await openBooks(server);
  const finance = await addMember('finance');
  const posted = await post(rent, bank, 5);
  const draft = await post(rent, bank, 5, { status: 'draft' });
  const lock = (through) => finance.try.post('/books/lock', { through });
  expect(await lock('2199-01-01')).toMatchObject(refusal(422, 'books.lockNotPast'));
  await lock('2025-03-31');
  expect(await lock('2025-02-28')).toMatchObject(refusal(422, 'books.alreadyLocked'));

  const locked = refusal(422, 'books.dayLocked', 'date');
  expect(
    await finance.try.post('/journal', entry(rent, bank, 5, { date: '2025-03-31' })),
  ).toMatchObject(locked);
  expect(await finance.try.post(`/journal/${draft.id}/post`)).toMatchObject(locked);
  expect(
    await finance.try.post(`/journal/${posted.id}/reverse`, { date: '2025-03-20' }),
  ).toMatchObject(locked);
  expect((await finance.post(`/journal/${posted.id}/reverse`)).date).toBe('2025-04-01');

  const reopening = { from: '2025-03-01', reason: 'A late bill' };
  expect((await finance.try.post('/books/reopen', reopening)).status).toBe(403);
  expect(await admin.try.post('/books/reopen', {})).toMatchObject(
    refusal(422, 'common.required', 'reason'),
  );
  expect((await admin.post('/books/reopen', reopening)).lockedThrough).toBe('2025-02-28');
  expect((await finance.post(`/journal/${draft.id}/post`)).status).toBe('posted');
  const logged = await server.sql(
    `select params from activity where org_id = $1 and message_key = 'books.log.reopened'`,
    [id],
  );
  expect(logged).toEqual([{ params: reopening }]);
});

test('the account filter also holds for an account with thousands of lines', async () => {
  const { admin, bank, rent, fees, post, entry } = await openBooks(server);
  const lines = Array.from({ length: 1000 }, () => entry(bank, bank, 1).lines).flat();
  await post(bank, bank, 1, { lines, reference: 'First' });
  await post(rent, fees, 1, { reference: 'Elsewhere' });
  await post(bank, bank, 1, { lines, reference: 'Second', status: 'draft' });
  const { items } = await admin.get(`/journal?accountId=${bank.id}`);
  expect(items.map(({ reference }) => reference)).toEqual(['Second', 'First']);
});
