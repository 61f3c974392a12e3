import type { DocumentRow } from '@stewardry/contract';
import writeExcelFile, { type CellObject } from 'write-excel-file/node';
import { holdsNumbers, type ExportColumn } from './export-table';

const EXACT_DIGITS = 15;
const SHEET_NAME_LENGTH = 31;
const WIDTH = { least: 10, most: 50, margin: 3, sampledRows: 200 };

export interface WorkbookTask {
  title: string;
  rightToLeft: boolean;
  minorUnit: number;
  columns: readonly ExportColumn[];
  rows: readonly DocumentRow[];
}

/** A spreadsheet would round a longer number, so that one stays text. */
function fitsANumberCell(value: string): boolean {
  return Number.isFinite(Number(value)) && value.replace(/\.0+$|\D/g, '').length <= EXACT_DIGITS;
}

function cellFor(value: string, column: ExportColumn, moneyFormat: string): CellObject {
  if (column.kind === 'day' && /^\d{4}-\d\d-\d\d$/.test(value)) {
    return { value: new Date(`${value}T00:00Z`), format: 'yyyy-mm-dd' };
  }
  if (!holdsNumbers(column) || !fitsANumberCell(value)) return { value, type: String, format: '@' };
  return { value: Number(value), format: column.kind === 'money' ? moneyFormat : undefined };
}

/** It can take seconds, so it runs in a worker thread. */
export function writeWorkbook(task: WorkbookTask): Promise<Uint8Array> {
  const { title, rightToLeft, minorUnit, columns, rows } = task;
  const moneyFormat = `#,##${(0).toFixed(minorUnit)}`;
  const header = columns.map((column): CellObject => ({
    value: column.title,
    fontWeight: 'bold',
    align: holdsNumbers(column) ? 'right' : undefined,
  }));
  const body = rows.map(({ cells, kind, depth }) =>
    columns.map((column, index): CellObject | null => {
      const value = cells[index];
      if (!value) return null;
      const cell = cellFor(value, column, moneyFormat);
      if (kind) cell.fontWeight = 'bold';
      if (depth && index === 0) cell.indent = depth;
      return cell;
    }),
  );
  const widths = columns.map((column, index) => {
    const lengths = rows.slice(0, WIDTH.sampledRows).map(({ cells }) => cells[index]?.length ?? 0);
    const longest = Math.max(WIDTH.least, column.title.length, ...lengths);
    return { width: Math.min(longest + WIDTH.margin, WIDTH.most) };
  });
  return writeExcelFile([header, ...body], {
    sheet: title.replace(/[[\]/\\:*?]/g, ' ').slice(0, SHEET_NAME_LENGTH),
    columns: widths,
    stickyRowsCount: 1,
    rightToLeft,
  }).toBuffer();
}
