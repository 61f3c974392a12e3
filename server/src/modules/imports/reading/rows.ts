import { IMPORTS, isFillable, type ImportLayout } from '@stewardry/contract/imports';
import { quoted } from '../findings';
import { paced } from '../pacing';
import type { ImportRun, Row } from '../run';
import { cellReaders, formulaProblem } from './cells';
import type { Cell } from './header';
import { reasonToSkip } from './non-records';
import { isFilled } from './sheet';
import type { Table } from './table';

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
  const rows: Row[] = [];
  const questions: ImportLayout['questions'] = [];

  function readRow(row: number, cells: readonly Cell[]): Row {
    const record: Row = { row, ...fillers };
    for (const [field, read] of readers) {
      const column = table.match.get(field) ?? -1;
      const cell = cells[column] ?? '';
      if (cell === '') continue;
      const value =
        formulaProblem(cell) ?? read(cell, table.shownAt(row - table.headerRow - 1, column));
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
    if (!isFilled(cells)) continue;
    const reason = reasonToSkip(table, row, cells);
    if (reason) {
      findings.skip(row, reason);
    } else {
      if (overflows(cells)) findings.problem({ row }, 'imports.tooManyCells');
      rows.push(readRow(row, cells));
    }
  }
  return { rows, questions };
}
