import {
  addsEachTime,
  IMPORTS,
  isFillable,
  templateFields,
  type ImportField,
  type ImportKind,
  type ImportLayout,
  type ImportOptions,
} from '@stewardry/contract/imports';
import { Refusal } from '#platform';
import { quoted } from '../findings';
import type { ImportRun } from '../run';
import { columnLetter, findHeader, matchColumns, type Cell } from './header';
import { isFilled, type SheetsFile } from './sheet';
import { vocabularyOf } from './vocabulary';

const SAMPLES = 3;
const SAMPLED_ROWS = 200;
const CERTAIN_ENCODING = /^(UTF|ASCII)/;

/** The table within a file: its sheet, its header, and the column of each field. */
export interface Table {
  file: SheetsFile;
  sheet: string;
  /** Sheets that fit as well as this one, where the user has chosen none. */
  rivalSheets: string[];
  headerRow: number;
  header: readonly Cell[];
  /** What stands under the header, blank rows included. */
  body: readonly (readonly Cell[])[];
  /** What a workbook's format makes of the cell at this place in the body. */
  shownAt: (index: number, column: number) => string | undefined;
  width: number;
  match: Map<ImportField, number>;
  /** Fields that several columns claim, where the user has chosen none. */
  rivalColumns: Map<ImportField, number[]>;
}

function correctionsIn(
  options: ImportOptions,
  kind: ImportKind,
  width: number,
): Map<string, number[]> {
  const letters = Array.from({ length: width }, (_, index) => columnLetter(index));
  const corrections = new Map<string, number[]>();
  for (const pair of options.columns?.split(',') ?? []) {
    const [field = '', letter = ''] = pair.split(':');
    const isField = IMPORTS[kind].fields.some((known) => known === field);
    if (!isField || (letter !== '' && !letters.includes(letter))) {
      throw new Refusal(400, 'imports.badColumns', { field: 'columns' });
    }
    corrections.set(field, letter === '' ? [] : [letters.indexOf(letter)]);
  }
  return corrections;
}

export function findTable(file: SheetsFile, kind: ImportKind, options: ImportOptions): Table {
  const vocabulary = vocabularyOf(kind);
  const [chosen, ...others] = file.sheets
    .filter(({ name }) => !options.sheet || name === options.sheet)
    .map((sheet) => ({ ...sheet, ...findHeader(sheet.rows, vocabulary) }))
    .sort((one, other) => other.fieldCount - one.fieldCount);
  if (!chosen) throw new Refusal(400, 'imports.noSuchSheet', { field: 'sheet' });

  const headerRow = options.headerRow ?? chosen.row;
  const header = chosen.rows[headerRow - 1] ?? [];
  const body = chosen.rows.slice(headerRow);
  const width = chosen.rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  const named = new Map([
    ...matchColumns(header, vocabulary),
    ...correctionsIn(options, kind, width),
  ]);

  const match: Table['match'] = new Map();
  const rivalColumns: Table['rivalColumns'] = new Map();
  for (const field of IMPORTS[kind].fields) {
    const columns = named.get(field) ?? [];
    if (columns.length > 1) rivalColumns.set(field, columns);
    else if (columns[0] !== undefined) match.set(field, columns[0]);
  }
  const fitting = Math.min(chosen.fieldCount, IMPORTS[kind].required.length);
  const rivalSheets = others.filter((sheet) => sheet.fieldCount >= fitting).map(({ name }) => name);
  return {
    file,
    sheet: chosen.name,
    rivalSheets,
    headerRow,
    header,
    body,
    shownAt: (index, column) => chosen.shown?.[column]?.[headerRow + index],
    width,
    match,
    rivalColumns,
  };
}

export function columnTitles(
  { header, match }: Table,
  kind: ImportKind,
): Map<ImportField, string | null> {
  return new Map(
    IMPORTS[kind].fields.map((field) => {
      const column = match.get(field);
      return [field, column === undefined ? null : quoted(header[column] || columnLetter(column))];
    }),
  );
}

export function layoutOf(table: Table): ImportLayout {
  const { file, sheet, headerRow, header, body, shownAt, width, match } = table;
  const sampled = body.slice(0, SAMPLED_ROWS);
  const columns = Array.from({ length: width }, (_, index) => {
    const cells = new Set(sampled.map((row, at) => quoted(shownAt(at, index) ?? row[index] ?? '')));
    return {
      letter: columnLetter(index),
      title: quoted(header[index] ?? ''),
      samples: [...cells].filter(Boolean).slice(0, SAMPLES),
    };
  });
  return {
    sheets: file.text ? [] : file.sheets.map(({ name }) => name),
    sheet: file.text ? null : sheet,
    encoding: !file.text || CERTAIN_ENCODING.test(file.text.encoding) ? null : file.text.encoding,
    headerRow,
    rowCount: body.filter(isFilled).length,
    columns: columns.filter(({ title, samples }) => title !== '' || samples.length > 0),
    match: Object.fromEntries([...match].map(([field, column]) => [field, columnLetter(column)])),
    questions: [],
  };
}

/** Reports what must be settled about the table before its rows mean anything. */
export function checkTable({ kind, options, findings, say }: ImportRun, table: Table): void {
  if (table.rivalSheets.length > 0) {
    const names = [table.sheet, ...table.rivalSheets].join(', ');
    findings.problem({}, 'imports.whichSheet', { names });
  }
  for (const [field, columns] of table.rivalColumns) {
    findings.problem({ field }, 'imports.whichColumn', {
      letters: columns.map(columnLetter).join(', '),
    });
  }
  if (table.match.size === 0) {
    const names = templateFields(kind).map((field) => say(`imports.column.${field}`));
    findings.problem({ row: table.headerRow || 1 }, 'imports.noHeader', {
      names: names.join(', '),
    });
  }
  // Other files may do without a column, as they may only change records that exist.
  if (table.match.size === 0 || addsEachTime(kind)) {
    const isSupplied = (field: ImportField): boolean =>
      table.match.has(field) ||
      (isFillable(field) && Boolean(options[field])) ||
      ((field === 'debit' || field === 'credit') && table.match.has('signedAmount'));
    for (const field of IMPORTS[kind].required) if (!isSupplied(field)) findings.missing({ field });
  }
  if (table.body.length === 0) findings.problem({}, 'imports.noRows');
}
