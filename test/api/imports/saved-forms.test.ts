import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { imported, places, sendFile, withChart, workbook } from './support';

const server = testServer();
let admin;
beforeAll(async () => {
  ({ admin } = await withChart(server));
});

const trial = async (kind, content, query = {}) =>
  (await sendFile(admin, kind, content, { dryRun: true, ...query })).body;
const shown = ({ changes, problems }) =>
  problems ?? changes.map(({ title, detail }) => `${title}: ${detail}`);

const HEADER = ['entry', 'date', 'reference', 'account_code', 'debit', 'credit'];
const lines = ({ date = '2026-01-31', amount = '1284.50', none = '' } = {}) => [
  ['1', date, 'Café fees', '1010', amount, none],
  ['1', date, 'Café fees', '4010', none, amount],
];
const text = (rows, separator = ',', end = '\n') =>
  rows.map((row) => row.join(separator)).join(end);
const journal = (values, separator?) => text([HEADER, ...lines(values)], separator);
const CLEAN = journal();

test.each(
  Object.entries({
    commas: () => CLEAN,
    'semicolons and decimal commas': () => journal({ amount: '1.284,50', date: '31.01.2026' }, ';'),
    'tabs in UTF-16': () => iconv.encode(journal({}, '\t'), 'utf16le', { addBOM: true }),
    'a byte-order mark and mixed line ends': () => `\uFEFF${CLEAN.replace('\n', '\r\n')}\r`,
    'the Western code page': () => iconv.encode(CLEAN, 'windows-1252'),
    'accents as separate characters': () => CLEAN.normalize('NFD'),
    'currency signs, and zeros on the other side': () =>
      journal({ amount: '"$1,284.50"', none: '$ -' }),
    'a space after each comma': () => journal({ amount: '"1,284.50"' }, ', '),
    'a row of units and a rule': () =>
      text([HEADER, ['-', '', '', '', 'USD', 'USD'], ...lines(), ['-----']]),
    'American dates': () => journal({ date: '1/31/26' }),
    'dates as serial numbers': () => journal({ date: '46053' }),
    'titles, blank rows and a total': () =>
      text(
        [
          ['Journal, January'],
          ['Printed 1 Feb, 09:00'],
          [],
          HEADER,
          lines()[0],
          ['', ''],
          lines()[1],
          ['Total', '', '', '', '1284.50', '1284.50'],
        ],
        ';',
      ),
    'other names in another order': () =>
      text(
        [['Entry #', 'POSTING DATE', 'Ref.', 'GL Code', 'Debit (USD)', 'Cr'], ...lines()].map(
          (row) => row.toReversed(),
        ),
      ),
    'Arabic names and digits': () =>
      text([
        ['رقم القيد', 'التاريخ', 'المرجع', 'رقم الحساب', 'مدين', 'دائن'],
        ...lines({ amount: '١٢٨٤٫٥٠' }),
      ]),
    'one signed amount': () =>
      'date,memo,account,amount\n2026-01-31,Café fees,1010,1284.5\n2026-01-31,,4010,(1284.50)',
    'the date on the first line only': () =>
      text([HEADER, lines()[0], ['', '', '', '4010', '', '1284.5']]),
    'a workbook with a cover sheet': () =>
      workbook({
        Cover: [['Our books']],
        January: [
          HEADER,
          ...lines({ date: new Date('2026-01-31'), amount: 1284.3 + 0.2, none: null }),
        ],
      }),
  }),
)('a journal with %s reads like a clean one', async (_form, save) => {
  expect(shown(await trial('journal', await save()))).toEqual([
    'Café fees: 31 Jan 2026 · $1,284.50',
  ]);
});

test('a date that reads two ways is asked about once, and the answer is followed', async () => {
  const file = journal({ date: '03/04/2026' });
  const { problems, layout } = await trial('journal', file);
  expect(problems).toEqual([
    { row: 2, column: 'date', message: expect.stringContaining('3 Apr 2026 or 4 Mar 2026') },
  ]);
  expect(layout.questions).toEqual([{ option: 'dateOrder', cell: '03/04/2026' }]);
  expect(shown(await trial('journal', file, { dateOrder: 'monthFirst' }))[0]).toContain(
    '4 Mar 2026',
  );
});

test('a number that reads two ways is settled by its neighbours, or asked about', async () => {
  const alone = 'year;account;amount\n2026;5400;1.500';
  expect((await trial('budget', alone)).layout.questions).toEqual([
    { option: 'decimalMark', cell: '1.500' },
  ]);
  expect(shown(await trial('budget', alone, { decimalMark: 'point' }))[0]).toContain(': 1.50');
  expect(shown(await trial('budget', `${alone}\n2026;4010;20,50`))[0]).toContain(': 1,500.00');
});

test('a decimal comma that splits its cell is refused, not read as two amounts', async () => {
  const { problems } = await trial('budget', 'year,account,amount\n2026,4010,20\n2026,5400,1,35');
  expect(problems).toEqual([
    { row: 3, column: null, message: expect.stringContaining('more cells') },
  ]);
});

test('a barcode that Excel shortened is named as such', async () => {
  const { problems } = await trial('items', 'sku,name,unit,barcode\nA,Pen,each,4.01E+12');
  expect(problems).toEqual([
    { row: 2, column: 'barcode', message: expect.stringContaining('Excel') },
  ]);
});

test('an encoding that had to be judged is said, and can be named', async () => {
  const file = iconv.encode('name,phone\nمكتبة النور,0123', 'windows-1256');
  expect((await trial('suppliers', file)).notes[0].message).toContain("isn't Unicode");
  expect(shown(await trial('suppliers', file, { encoding: 'windows-1256' }))).toEqual([
    'مكتبة النور: Phone: 0123',
  ]);
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const file = 'Suppliers\n\nname,address,email\nAcme,"1 High St\nLeeds",\n\nBolt,,not an address';
  expect(places((await trial('suppliers', file)).problems)).toEqual([[6, 'email']]);
});

test('two sheets or two columns that fit equally are not chosen between', async () => {
  const book = await workbook({ North: [['name'], ['Acme']], South: [['name'], ['Bolt']] });
  expect((await trial('suppliers', book)).problems[0].message).toContain('North, South');
  expect((await trial('suppliers', book, { sheet: 'South' })).changes[0].title).toBe('Bolt');
  expect((await trial('suppliers', 'name,phone,Phone\nAcme,1,2')).problems[0].message).toContain(
    'B, C',
  );
});

test('a list without a header is explained, and imports once its columns are named', async () => {
  const file = 'Tea;4006381333931\nTea;4006381333931\nSoap; 0036000291452\nHam;2361560*****';
  const { problems, layout } = await trial('items', file);
  expect(problems.map(({ message }) => message).join()).toContain('No header row');
  expect(layout).toMatchObject({ headerRow: 0, rowCount: 4 });

  const answers = { columns: 'name:A,sku:B,barcode:B', unit: 'each' };
  const result = await imported(admin, 'items', file, answers);
  expect(result).toMatchObject({ created: 3, skipped: 1 });
  expect(places(result.notes)).toEqual([
    [2, null],
    [4, 'B'],
  ]);
  expect((await sendFile(admin, 'items', file, { columns: 'sku:Z' })).status).toBe(400);
});

test.each([
  ['is empty', () => '', 422, 'empty'],
  ['has only a header', () => 'name,phone', 422, 'no rows'],
  ['leaves a quote open', () => 'name,phone\n"Acme,1\nBolt,2', 422, 'row 2'],
  [
    'is a picture',
    () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    422,
    "isn't a CSV",
  ],
  ['is an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, '.xls'],
  ['is some other archive', () => zipSync({ 'a.txt': new Uint8Array(9) }), 422, "isn't a CSV"],
  ['has too many rows', () => `name\n${'a\n'.repeat(200_001)}`, 422, '200,000 rows'],
  ['is too large', () => Buffer.alloc(20 * 1024 * 1024 + 1, 'a'), 413, '20 MB'],
])('a file that %s is refused with its cause', async (_what, content, status, cause) => {
  expect(await sendFile(admin, 'suppliers', content())).toMatchObject({
    status,
    body: { field: 'file', message: expect.stringContaining(cause) },
  });
});

test('a workbook that would unpack far larger is refused without being unpacked', async () => {
  const book = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(200_000) }));
  const unpackedSizeAt = book.indexOf('PK\x01\x02') + 24;
  book.writeUInt32LE(200_000_000, unpackedSizeAt);
  expect((await trial('suppliers', book)).message).toContain('too large once unpacked');
});
