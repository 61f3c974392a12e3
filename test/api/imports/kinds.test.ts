import { expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { CHART, imported, places, sendFile, trialBalance, withChart } from './support';

const server = testServer();

const JOURNAL = `entry,date,reference,account,debit,credit
1,2026-03-01,Taxi,5400,5.00,
1,2026-03-01,Taxi,1010,,5.00
2,2026-03-01,Taxi,5400,5.00,
2,2026-03-01,Taxi,1010,,5.00`;

test('accounts match on their code, and a parent may come after its child', async () => {
  const { admin } = await withChart(server);
  const file =
    'Code,Name,Type,Parent\n4111,State,REVENUE,4100\n4100,Grants,Revenue,\n1010,Main bank,Asset,\n4010,Fees,income,';
  expect(await imported(admin, 'accounts', file)).toMatchObject({
    created: 2,
    updated: 1,
    unchanged: 1,
  });
  const { items } = await admin.get('/accounts');
  expect(items.map(({ code, name, parentCode }) => [code, name, parentCode].join())).toEqual([
    '1010,Main bank,',
    '4000,Fees,',
    '4010,Fees,4000',
    '4100,Grants,',
    '4111,State,4100',
    '5400,Utilities,',
  ]);
});

test('a heading is skipped and reported, unless it is a parent', async () => {
  const { admin } = await createInstitution(server);
  const file =
    'code,name,type,parent,isHeader\n1,Assets,Asset,,true\n10,Cash,Asset,,true\n11,Till,Asset,10,false';
  const { notes } = await imported(admin, 'accounts', file);
  expect(notes).toEqual([{ row: 2, column: null, message: expect.stringContaining('1 Assets') }]);
  expect((await admin.get('/accounts?takes=postings')).items.map(({ code }) => code)).toEqual([
    '11',
  ]);
});

test('every problem of a chart is listed at once, and nothing is saved', async () => {
  const { admin } = await createInstitution(server);
  const file = `${CHART}\n6000,,expense,\n6100,Odd,thing,\n6110,Under odd,expense,6100\n6200,Lost,expense,9\n4020,Wrong,asset,4000\n1010,Twice,asset,`;
  const { status, body } = await sendFile(admin, 'accounts', file);
  expect([status, places(body.problems)]).toEqual([
    422,
    [
      [6, 'name'],
      [7, 'type'],
      [9, 'parent_code'],
      [10, 'type'],
      [11, 'code'],
    ],
  ]);
  expect((await admin.get('/accounts')).items).toEqual([]);
});

test('journal rows pass the rules of typed entries, the period lock included', async () => {
  const { admin } = await withChart(server);
  await admin.post('/books/lock', { through: '2025-12-31' });
  const file = `${JOURNAL}
3,2025-12-31,Locked,5400,1,\n3,2025-12-31,Locked,1010,,1
4,2026-03-02,Uneven,5400,100,\n4,2026-03-02,Uneven,9999,,90
5,2026-03-02,Parent,1010,1,\n5,2026-03-02,Parent,4000,,1
6,2026-03-02,Fine,5400,0.005,\n6,2026-03-02,Fine,1010,,n/a`;
  const { problems } = (await sendFile(admin, 'journal', file)).body;
  expect(places(problems)).toEqual([
    [6, 'date'],
    [8, null],
    [9, 'account'],
    [11, 'account'],
    [12, 'debit'],
    [13, 'credit'],
  ]);
  expect(problems[1].message).toContain('Not balanced');
  expect((await admin.get('/journal')).items).toEqual([]);
});

test('only an account that came archived takes history, and only from a file', async () => {
  const { admin } = await withChart(server);
  await imported(admin, 'accounts', 'code,name,type,archived\n5400,,,yes\n5900,Old,expense,yes');
  const { problems } = (await sendFile(admin, 'journal', JOURNAL)).body;
  expect(places(problems)).toEqual([
    [2, 'account'],
    [4, 'account'],
  ]);

  await imported(admin, 'journal', JOURNAL.replaceAll('5400', '5900'));
  const entry = await admin.get(`/journal/${(await admin.get('/journal')).items[0].id}`);
  const { date, reference, lines } = entry;
  expect((await admin.try.post('/journal', { date, reference, lines })).body.code).toBe(
    'common.archivedRecord',
  );
});

test('a file archives an account only with its sub-accounts', async () => {
  const { admin } = await withChart(server);
  const { problems } = (await sendFile(admin, 'accounts', 'code,archived\n4000,yes')).body;
  expect(places(problems)).toEqual([[2, 'archived']]);
  expect((await imported(admin, 'accounts', 'code,archived\n4000,yes\n4010,yes')).updated).toBe(2);
});

test('equal entries are all kept, with or without entry numbers', async () => {
  const { admin } = await withChart(server);
  expect((await imported(admin, 'journal', JOURNAL)).created).toBe(2);
  expect((await imported(admin, 'journal', JOURNAL.replace(/^\w+,/gm, ''))).created).toBe(2);
  expect(await trialBalance(admin)).toMatchObject({ 5400: '20.00/0.00' });
});

test('a dry run leaves no entry, number or memory behind', async () => {
  const { admin } = await withChart(server);
  expect(await imported(admin, 'journal', JOURNAL, { dryRun: true })).toMatchObject({ created: 2 });
  expect((await admin.get('/journal')).items).toEqual([]);
  await imported(admin, 'journal', JOURNAL, { dryRun: false });
  const { items } = await admin.get('/journal');
  expect(items.map(({ number }) => number).sort()).toEqual(['JE-2026-0001', 'JE-2026-0002']);
});

test('the same journal asks first, however it was saved, and also when sent twice at once', async () => {
  const { admin } = await withChart(server);
  const resaved = JOURNAL.replaceAll(',', ';').replaceAll('.00', '');
  const replies = await Promise.all(
    [JOURNAL, resaved].map((file) => sendFile(admin, 'journal', file)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await imported(admin, 'journal', JOURNAL, { dryRun: true })).importedBefore).toBeTruthy();
  await imported(admin, 'journal', JOURNAL, { again: true });
  expect(await trialBalance(admin)).toMatchObject({ 5400: '20.00/0.00' });
});

test('a retried import is saved once', async () => {
  const { admin } = await withChart(server);
  const send = () =>
    sendFile(admin, 'journal', JOURNAL, { again: true }, { 'idempotency-key': 'one' });
  const [first, second] = await Promise.all([send(), send()]);
  expect([second.status, second.body]).toEqual([200, first.body]);
  expect(await trialBalance(admin)).toMatchObject({ 5400: '10.00/0.00' });
});

test('budget lines match on year, account and department', async () => {
  const { admin } = await withChart(server);
  await imported(admin, 'budget', 'account,department,budget\n5400,Science,100\n5400,,50', {
    fiscalYear: 2026,
  });
  const again = 'year,account,dept,amount\nFY2026,5400,SCIENCE,120\n2026,5400,,50\n2027,5400,,60';
  expect(await imported(admin, 'budget', again)).toMatchObject({
    created: 1,
    updated: 1,
    unchanged: 1,
  });
  const { items } = await admin.get('/budget?fiscalYear=2026');
  expect(items.map(({ amount }) => amount).sort()).toEqual(['120.00', '50.00']);
  const twice = await sendFile(admin, 'budget', 'year,account,amount\n2028,5400,5\n2028,5400,5');
  expect(places(twice.body.problems)).toEqual([[3, 'account']]);
});

test('items match on their SKU, a blank cell changes nothing, and a barcode has one item', async () => {
  const { admin } = await createInstitution(server);
  await imported(
    admin,
    'items',
    'sku,name,unit,barcode\n007,Pen,each,0015839000060\nPAD,Pad,each,',
  );
  expect(await imported(admin, 'items', 'sku,barcode,min\n007,,5\npad,,')).toMatchObject({
    created: 0,
    updated: 1,
  });
  expect(await admin.get('/items/lookup?barcode=015839000060')).toMatchObject({
    sku: '007',
    reorderLevel: '5',
  });

  const clashing = 'sku,name,unit,barcode\nA,Ink,each,015839000060\nB,Tape,each,X1\nC,Glue,each,x1';
  const { problems } = (await sendFile(admin, 'items', clashing)).body;
  expect(places(problems)).toEqual([
    [2, 'barcode'],
    [4, 'barcode'],
  ]);
});

test('a preview lets a barcode pass from one item to another, as the import does', async () => {
  const { admin } = await createInstitution(server);
  await imported(admin, 'items', 'sku,name,unit,barcode\nOLD,Pen,each,X1');
  const file = 'sku,name,unit,barcode\nOLD,Pen,each,X2\nNEW,Ink,each,X1';
  for (const dryRun of [true, false]) {
    expect(await imported(admin, 'items', file, { dryRun })).toMatchObject({
      created: 1,
      updated: 1,
    });
  }
});

test.each([
  ['items', 'sku,name,unit,archived\nA,Acme,each,'],
  ['suppliers', 'name,inactive\nAcme,'],
])('%s come in archived, and stay so until a file says otherwise', async (kind, file) => {
  const { admin } = await createInstitution(server);
  const archivedAfter = async (cell) => {
    await imported(admin, kind, file + cell);
    return (await admin.get(`/${kind}?archived=true`)).items.length;
  };
  expect([await archivedAfter('yes'), await archivedAfter(''), await archivedAfter('no')]).toEqual([
    1, 1, 0,
  ]);
});

test('opening stock is received, into warehouses that are added as needed', async () => {
  const { addMember } = await createInstitution(server);
  const keeper = await addMember('storekeeper');
  await imported(keeper, 'items', 'sku,name,unit,service\nPEN,Pen,each,\nFIX,Repair,hour,yes');
  const wrong = await sendFile(
    keeper,
    'stock',
    'sku,warehouse,qty\nPEN,A,-1\nINK,A,1\nFIX,A,1\nPEN,A,',
  );
  expect(places(wrong.body.problems)).toEqual([
    [2, 'qty'],
    [3, 'sku'],
    [4, 'sku'],
    [5, 'qty'],
  ]);

  const file = 'sku,warehouse,qty\npen,Main,2.5\nPEN,Annex,4\nPEN,Annex,0';
  expect(await imported(keeper, 'stock', file)).toMatchObject({ created: 2, skipped: 1 });
  expect((await keeper.get('/items?q=pen')).items[0].onHand).toBe('6.5');
  expect((await keeper.get('/warehouses')).items.map(({ name }) => name)).toEqual([
    'Annex',
    'Main',
  ]);
  expect((await sendFile(keeper, 'stock', file)).status).toBe(409);
});

test('suppliers match on their tax number, or else their name', async () => {
  const { admin } = await createInstitution(server);
  await imported(admin, 'suppliers', 'name,vat\nAcme,GB1\nTotal,');
  const file = 'name,vat,phone\nAcme Ltd,gb1,\nTotal,,0123\nAcme,GB2,';
  expect(await imported(admin, 'suppliers', file)).toMatchObject({ created: 1, updated: 2 });
});

test('employees match on their number, and only an administrator adds departments', async () => {
  const { admin, addMember } = await createInstitution(server);
  const hr = await addMember('hr');
  const file =
    'Staff no,Name,Dept,Position,Start date,Salary\n001,Ada Obi,Science,Lecturer,31/08/2020,"3,200.00"';
  expect(places((await sendFile(hr, 'employees', file)).body.problems)).toEqual([[2, 'Dept']]);
  await imported(admin, 'employees', file);
  expect(await imported(hr, 'employees', 'number,salary\n001,3300')).toMatchObject({
    created: 0,
    updated: 1,
  });
  expect((await hr.get('/employees')).items).toMatchObject([
    { number: '001', hireDate: '2020-08-31', monthlySalary: '3300.00', departmentName: 'Science' },
  ]);
});

test('a missing column is reported once, not for each row', async () => {
  const { admin } = await createInstitution(server);
  const { problems } = (await sendFile(admin, 'items', 'sku,name\nA,Pen\nB,Pad')).body;
  expect(places(problems)).toEqual([[1, 'Unit']]);
});

test('a role imports only what it may create', async () => {
  const { addMember } = await createInstitution(server);
  const buyer = await addMember('purchasing');
  const allowed = [];
  for (const kind of [
    'accounts',
    'journal',
    'budget',
    'items',
    'stock',
    'suppliers',
    'employees',
  ]) {
    if ((await sendFile(buyer, kind, '')).status !== 403) allowed.push(kind);
  }
  expect(allowed).toEqual(['items', 'suppliers']);
});

test("a parent or department under the API's name for it is read, and never dropped", async () => {
  const { admin } = await withChart(server);
  await imported(admin, 'accounts', 'code,name,type,parentId\n4020,Exams,income,4000');
  expect((await admin.get('/accounts?q=4020')).items).toMatchObject([{ parentCode: '4000' }]);

  const { id } = await admin.post('/departments', { name: 'Science' });
  await imported(admin, 'budget', `fiscalYear,account,departmentId,amount\n2026,5400,${id},10`);
  expect((await admin.get('/budget?fiscalYear=2026')).items).toMatchObject([{ departmentId: id }]);
});
