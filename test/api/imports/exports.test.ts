import { EXPORTS, IMPORT_KINDS, templateFields } from '@stewardry/contract/imports';
import { unzipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { setUpPayer } from '../payables/payer';
import { csvRows, imported, sendFile, trialBalance, withChart, workbookRows } from './support';

const server = testServer();
// Three places, so that every amount looks like 1.250.
const SETTINGS = { currency: 'KWD' };
let college, admin;

beforeAll(async () => {
  college = await withChart(server, SETTINGS);
  admin = college.admin;
  await imported(
    admin,
    'journal',
    `entry,date,reference,account,debit,credit,department,status
1,2026-03-04,=1+1,5400,1.250,,Science,\n1,2026-03-04,=1+1,1010,,1.250,,
2,2026-03-05,Fees,1010,20,,,\n2,2026-03-05,Fees,4010,,20,,
3,2026-03-06,Half done,5400,7,,,draft`,
  );
  const fees = (await admin.get('/journal?q=fees')).items[0];
  await admin.post(`/journal/${fees.id}/reverse`, {});
  await imported(
    admin,
    'budget',
    'year,account,department,amount\n2026,5400,Science,100\n2027,5400,,110',
  );
  await imported(
    admin,
    'items',
    'sku,name,unit,barcode\n007,@home kit,each,0015839000060\nPAD,"Pad_x0041_, ""A4""",box,',
  );
  await imported(admin, 'stock', 'sku,warehouse,qty\n007,Main,1.125\n007,Annex,3\nPAD,Main,2500');
  const [utilities] = (await admin.get('/accounts?q=5400')).items;
  await admin.patch(`/accounts/${utilities.id}`, { archived: true });
  await imported(admin, 'suppliers', 'name,phone\nمكتبة النور,+965 2222');
  await imported(
    admin,
    'employees',
    'number,name,department,job,hired,salary\n001,Ada,Science,Lecturer,2020-08-31,987.654\n002,Ben,Library,Clerk,2021-01-04,700',
  );
});

const stockOf = async (member) => csvRows(await member.get('/exports/stock/csv'));

test.each([
  ['csv', 'en'],
  ['csv', 'ar'],
  ['xlsx', 'en'],
])(
  'what is exported as %s in %s gives an empty institution the same books and stock',
  async (format, language) => {
    const copy = (await createInstitution(server, SETTINGS)).admin;
    for (const kind of IMPORT_KINDS) {
      const file = await admin.get(`/exports/${kind}/${format}?fiscalYear=2026`, {
        'accept-language': language,
      });
      expect((await imported(copy, kind, file)).created).toBeGreaterThan(0);
    }
    expect(await trialBalance(copy)).toEqual(await trialBalance(admin));
    expect((await copy.get('/journal?status=draft')).items).toMatchObject([
      { reference: 'Half done' },
    ]);
    for (const kind of IMPORT_KINDS.filter((name) => name !== 'journal')) {
      const path = `/exports/${kind}/csv?fiscalYear=2026`;
      expect(csvRows(await copy.get(path))).toEqual(csvRows(await admin.get(path)));
    }
  },
);

test("an imported journal keeps its suppliers' names, and what is owed stays whole", async () => {
  const payer = await setUpPayer(await createInstitution(server));
  const order = await payer.postedOrder();
  await payer.pay(order, '40');
  const copy = (await createInstitution(server)).admin;
  for (const kind of ['accounts', 'suppliers', 'journal']) {
    await imported(copy, kind, await payer.admin.get(`/exports/${kind}/xlsx`));
  }
  const owedLines = csvRows(await copy.get('/exports/journal/csv')).filter(({ Memo }) =>
    Memo.includes(order.supplierName),
  );
  expect(owedLines).toMatchObject([{ Credit: '100.00' }, { Debit: '40.00' }]);

  const [payables] = (await copy.get(`/accounts?q=${owedLines[0]['Account code']}`)).items;
  await copy.patch('/books', { payablesAccountId: payables.id });
  expect(await copy.get('/reports/payables')).toMatchObject({
    rows: [],
    unassigned: '60.00',
    accountBalance: '60.00',
  });
});

test('in a workbook numbers and dates are typed, and codes and formulas are text', async () => {
  const [, line] = workbookRows(await admin.get('/exports/journal/xlsx'));
  expect(line.slice(1, 7)).toEqual([
    new Date('2026-03-04'),
    '=1+1',
    '5400',
    'Utilities',
    1.25,
    null,
  ]);
  const [, item] = workbookRows(await admin.get('/exports/items/xlsx?q=kit'));
  expect(item.slice(0, 4)).toEqual(['007', '@home kit', 'each', '0015839000060']);
});

test('a workbook keeps as text what looks like an error, and what XML has no letter for', async () => {
  const other = (await createInstitution(server)).admin;
  const names = ['#N/A', 'Acme\uFFFF'];
  for (const name of names) await other.post('/suppliers', { name });
  const book = await other.get('/exports/suppliers/xlsx');
  expect(workbookRows(book).map(([name]) => name)).toEqual(['Name', ...names]);
  expect(Buffer.concat(Object.values(unzipSync(book))).includes('\uFFFF')).toBe(false);
});

test('in a CSV file text like a formula is guarded, and a negative number is not', async () => {
  expect(csvRows(await admin.get('/exports/journal/csv'))[0].Reference).toBe("'=1+1");
  expect(csvRows(await admin.get('/exports/accounts/csv'))[0]).toMatchObject({
    Code: '1010',
    Balance: '-1.250',
  });
});

test("an export has its list's filters and its role's visibility", async () => {
  expect(csvRows(await admin.get('/exports/journal/csv?to=2026-03-04'))).toHaveLength(2);
  const science = (await admin.get('/departments?q=science')).items[0];
  const manager = await college.addMember('manager', { departmentId: science.id });
  expect(csvRows(await manager.get('/exports/employees/csv'))).toMatchObject([
    { 'Full name': 'Ada', 'Monthly salary': '' },
  ]);
  for (const path of ['journal/csv', 'trial-balance/xlsx', 'archive']) {
    expect((await manager.try.get(`/exports/${path}`)).status).toBe(403);
  }
});

test('filters that a screen applies by itself narrow its export too', async () => {
  const column = async (path, title) => csvRows(await admin.get(path)).map((row) => row[title]);
  expect(await column('/exports/accounts/csv?q=4010', 'Code')).toEqual(['4000', '4010']);
  expect(await column('/exports/budget/csv?fiscalYear=2026', 'Amount')).toEqual(['100.000']);
  expect(await column('/exports/budget/csv?fiscalYear=2026&atRisk=true', 'Amount')).toEqual([]);
});

test('the approvals queue exports what waits for the caller alone', async () => {
  const [ada] = (await admin.get('/employees?q=Ada')).items;
  const days = { fromDate: '2027-05-03', toDate: '2027-05-05' };
  await admin.post('/leave', { employeeId: ada.id, type: 'annual', reason: 'Rest', ...days });
  const [hr, clerk] = [await college.addMember('hr'), await college.addMember('employee')];
  expect(csvRows(await hr.get('/exports/approvals/csv'))).toMatchObject([
    { Kind: 'Leave', 'Requested by': 'Ada', Days: '3' },
  ]);
  expect(csvRows(await clerk.get('/exports/approvals/csv'))).toEqual([]);
  const month = `/exports/employee-attendance/${ada.id}/csv?month=2027-05-01`;
  expect([(await hr.try.get(month)).status, (await clerk.try.get(month)).status]).toEqual([
    200, 403,
  ]);
});

test("a list's refusal is an ordinary reply, not a broken file", async () => {
  const { status, body } = await admin.try.get(
    `/exports/team-scores/${college.id}/csv?periodStart=2026-03-01`,
  );
  expect([status, body.code]).toEqual([404, 'common.notFound']);
});

test('a long export has every row, in both formats', async () => {
  const other = (await createInstitution(server)).admin;
  const names = Array.from({ length: 2600 }, (_, index) => `Supplier ${index + 1000}`);
  await imported(other, 'suppliers', ['name', ...names].join('\n'));
  expect(csvRows(await other.get('/exports/suppliers/csv')).map(({ Name }) => Name)).toEqual(names);
  const rows = workbookRows(await other.get('/exports/suppliers/xlsx'));
  expect(rows.map(([name]) => name)).toEqual(['Name', ...names]);
});

test('every list and report of the institution exports in both formats', async () => {
  const filters = 'from=2026-01-01&to=2026-12-31&month=2026-03-01&date=2026-03-04';
  const whole = [...EXPORTS].filter(([, { source }]) => !source.path.includes(':id'));
  for (const [name, { endpoint }] of whole) {
    const path = `${endpoint.path.replace('/orgs/:orgId', '')}?${name === 'ledger' ? 'type=asset' : filters}`;
    const csv = await admin.get(path.replace(':format', 'csv'));
    const [header] = workbookRows(await admin.get(path.replace(':format', 'xlsx')));
    expect(csv.toString(), name).toContain(header.at(-1));
  }
});

test("each template's columns are recognised", async () => {
  for (const kind of IMPORT_KINDS) {
    const template = await admin.get(`/imports/${kind}/template/xlsx`, { 'accept-language': 'ar' });
    const { layout } = (await sendFile(admin, kind, template)).body;
    expect(Object.keys(layout.match)).toEqual(templateFields(kind));
    expect(new Set(Object.values(layout.match)).size).toBe(layout.columns.length);
  }
});

test('the archive holds every record of this institution alone, no secret, and imports again', async () => {
  const copy = (await createInstitution(server, SETTINGS)).admin;
  const files = unzipSync(await admin.get('/exports/archive'));
  expect(csvRows(files['tables/journal_lines.csv'])).toHaveLength(6);
  expect(
    csvRows(files['tables/employees.csv'])
      .map((row) => row.monthly_salary)
      .sort(),
  ).toEqual(['700.000', '987.654']);
  expect(csvRows(files['tables/members.csv'])[0]).not.toHaveProperty('invitation_hash');
  expect(csvRows(files['budget.csv'])).toHaveLength(2);

  for (const kind of IMPORT_KINDS) await imported(copy, kind, files[`${kind}.csv`]);
  expect([await trialBalance(copy), await stockOf(copy)]).toEqual([
    await trialBalance(admin),
    await stockOf(admin),
  ]);
});
