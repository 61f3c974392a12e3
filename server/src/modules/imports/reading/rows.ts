import { IMPORTS, isFillable, type ImportLayout } from '@stewardry/contract/imports';
import { kindOfColumn } from '../columns';
import { quoted } from '../findings';
import { paced } from '../pacing';
import type { ImportRun, Row } from '../run';
import { cellReaders } from './cells';
import { plainName, type Cell } from './header';
import { readNumber } from './numbers';
import type { Table } from './table';

const TOTAL_NAMES = 'total|totals|subtotal|grand total|sum|المجموع|الإجمالي'
  .split('|')
  .map(plainName);

function isTotal([label = '', ...figures]: readonly Cell[]): boolean {
  const isFigure = (cell: Cell): boolean => Object.values(readNumber(cell)).some(Boolean);
  return TOTAL_NAMES.includes(plainName(label)) && figures.length > 0 && figures.every(isFigure);
}

/** A separator within an unquoted cell pushes the cells after it into the wrong columns. */
function overflowTest({ file, header, body }: Table): (cells: readonly Cell[]) => boolean {
  if (!file.text || header.length === 0) return () => false;
  const allAreLonger = body.every((cells) => cells.length > header.length || !cells.some(Boolean));
  return (cells) =>
    cells.length > header.length && (!allAreLonger || cells.slice(header.length).some(Boolean));
}

/** The table's records, with each cell as the API would take it, and what is left to ask. */
export async function readRows(
  run: ImportRun,
  table: Table,
): Promise<{ rows: Row[]; questions: ImportLayout['questions'] }> {
  const { kind, options, findings } = run;
  const { fields } = IMPORTS[kind];
  const readers = await cellReaders(run, table);
  const overflows = overflowTest(table);
  const fillers = Object.fromEntries(
    fields.filter(isFillable).flatMap((field) => (options[field] ? [[field, options[field]]] : [])),
  );
  // Where records are known by name, one may well be called Total.
  const mayHaveTotals = kindOfColumn(IMPORTS[kind].required[0]) !== 'text';
  const rows: Row[] = [];
  const questions: ImportLayout['questions'] = [];

  function readRow(row: number, cells: readonly Cell[]): Row {
    const record: Row = { row, ...fillers };
    for (const [field, read] of readers) {
      const cell = cells[table.match.get(field) ?? -1] ?? '';
      if (cell === '') continue;
      const value = read(cell);
      if (typeof value === 'string') {
        record[field] = value;
        continue;
      }
      const { key, params, option } = value;
      if (questions.some((asked) => asked.option === option)) findings.awaitAnswer({ row, field });
      else {
        findings.problem({ row, field }, key, { ...params, cell: quoted(cell) });
        if (option) questions.push({ option, cell: quoted(cell) });
      }
    }
    return record;
  }

  let row = table.headerRow;
  for await (const cells of paced(table.body)) {
    row += 1;
    const filled = cells.filter((cell) => cell !== '');
    if (filled.length === 0) continue;
    if (cells.every((cell, column) => cell === table.header[column])) {
      findings.skip(row, 'imports.repeatedHeader');
    } else if (mayHaveTotals && isTotal(filled)) {
      findings.skip(row, 'imports.totalRow');
    } else {
      if (overflows(cells)) findings.problem({ row }, 'imports.tooManyCells');
      rows.push(readRow(row, cells));
    }
  }
  return { rows, questions };
}
