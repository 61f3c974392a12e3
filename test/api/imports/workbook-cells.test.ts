import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { imported, sendFile, withChart, workbook } from './support';

const server = testServer();
let admin;
beforeAll(async () => {
  ({ admin } = await withChart(server));
});

const trial = async (kind, book) =>
  (await sendFile(admin, kind, await book, { dryRun: true })).body;
const formatted = (formats, rows, options?) =>
  workbook({ Sheet: { rows, columns: formats.map((numFmt) => ({ numFmt })) } }, options);

async function withXml(rows, replaced, xml) {
  const parts = unzipSync(await workbook({ Sheet: rows }));
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = strToU8(strFromU8(parts[sheet]).replace(replaced, xml));
  return zipSync(parts);
}

const ITEM = ['sku', 'barcode', 'name', 'unit'];
const BUDGET = ['amount', 'account', 'year'];

test.each([
  ['0000', 42, '0042'],
  ['0000000000000', 15839000060, '0015839000060'],
  ['"LAB-"000', 7, 'LAB-007'],
  ['00\\-000', 1234, '01-234'],
  ['[$-2010000]0000', 42, '0042'],
  ['0.00', 1.1, '1.10'],
  ['0.00', 1010, '1010'],
  ['#,##0', 1010, '1010'],
  ['0.00E+00', 4006381333931, '4006381333931'],
  ['General', 4006381333931, '4006381333931'],
])('a code with the format %s, stored as %s, is %s', async (format, stored, code) => {
  const book = formatted([format, format], [ITEM, [stored, stored, 'Pen', 'each']]);
  expect((await trial('items', book)).changes).toMatchObject([
    { title: `${code} · Pen`, detail: `Unit: each · Barcode: ${code}` },
  ]);
});

test('a code that Excel turned into a date is named as such', async () => {
  const book = formatted(['d-mmm'], [ITEM, [new Date('2026-03-01'), null, 'Pen', 'each']]);
  expect((await trial('items', book)).problems).toMatchObject([
    { row: 2, column: 'sku', message: expect.stringContaining('into the date') },
  ]);
});

test.each([
  ['0', 1250.5, 'Amount: 1,250.50'],
  ['#,##0,"k"', 12_000, 'Amount: 12,000.00'],
  ['0%', 0.15, "“15%” isn't a number"],
  ['0.00', 100 / 3, 'The cell holds 33.333'],
])('an amount with the format %s, stored as %s, gives "%s"', async (format, stored, said) => {
  const book = formatted([format], [BUDGET, [stored, 5400, 2026]]);
  const { changes, problems } = await trial('budget', book);
  expect(problems?.[0].message ?? changes[0].detail).toContain(said);
});

test.each([
  ['its result', '><f>100*12</f><v>1200</v>', 'Amount: 1,200.00'],
  ['an error', ' t="e"><f>Old!B2</f><v>#REF!</v>', 'error #REF!'],
  ['no result', '><f>100*12</f>', 'without a result'],
  ['an empty result', '><f>100*12</f><v></v>', 'without a result'],
  ['blank text', ' t="str"><f>""</f><v></v>', 'needs a value'],
])('a formula saved with %s is read as such', async (_what, cell, said) => {
  const book = withXml([BUDGET, [1, 5400, 2026]], /<c r="A2".*?<\/c>/, `<c r="A2"${cell}</c>`);
  const { changes, problems } = await trial('budget', book);
  expect(problems?.[0].message ?? changes[0].detail).toContain(said);
});

test.each(['1900', '1904'])('a day counted from %s is the day that shows', async (dateSystem) => {
  const lateInTheDay = new Date('2026-01-31T23:30Z');
  const rows = [
    ['date', 'account', 'amount'],
    [lateInTheDay, 1010, 5],
    [lateInTheDay, 4010, -5],
  ];
  const { changes } = await trial('journal', formatted(['dd/mm/yy'], rows, { dateSystem }));
  expect(changes).toMatchObject([{ detail: '31 Jan 2026 · $5.00' }]);
});

test('a name merged down several rows belongs to each, and a hidden sheet is left out', async () => {
  const rows = [
    [...BUDGET, 'department'],
    [10, 5400, 2026, 'Science'],
    [20, 4010, 2026],
  ];
  const merges = [{ startRow: 1, endRow: 2, startCol: 3, endCol: 3 }];
  const book = workbook({ Old: { rows, hidden: true }, New: { rows, merges } });
  expect((await trial('budget', book)).changes.map(({ title }) => title)).toEqual([
    '5400 · Science · 2026',
    '4010 · Science · 2026',
  ]);
});

test('only filled rows count towards the limit', async () => {
  const padded = (row) => withXml([['name'], ['Acme']], /(?=<\/sheetData>)/, row.repeat(200_000));
  const tooLong = await trial('suppliers', padded('<row><c><v>1</v></c></row>'));
  expect(tooLong.message).toContain('200,000 rows');
  expect((await trial('suppliers', padded('<row><c s="0"/></row>'))).created).toBe(1);
});

test('a blank option is an absent one, but a blank dryRun saves nothing', async () => {
  const blanks = { again: '', headerRow: '', encoding: '', dateOrder: '' };
  await expect(imported(admin, 'suppliers', 'name\nNut', { dryRun: '' })).rejects.toThrow('dryRun');
  await imported(admin, 'suppliers', 'name\nBolt', blanks);
  expect((await admin.get('/suppliers')).items).toMatchObject([{ name: 'Bolt' }]);
});
