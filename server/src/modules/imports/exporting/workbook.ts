import type { DocumentRow } from '@stewardry/contract';
import type { Cell, CellStyle, CellValue, ColumnDef } from 'hucre';
import { writeXlsx, writeXlsxStream } from 'hucre/xlsx';
import { holdsNumbers, type ExportColumn, type ExportTable } from './export-table';

const MAX_STYLED_ROWS = 2000;
const EXACT_DIGITS = 15;
const SHEET_NAME_LENGTH = 31;
const BOLD = { name: 'Calibri', size: 11, bold: true };
const WIDTH = { least: 10, most: 50, margin: 3 };
// A workbook reads `_x0041_` as a character's code, unless its first mark is itself written so.
// XML can hold the two other characters in no other way.
const WRITTEN_AS_CODE = /_(?=x[\dA-F]{4}_)|[\uFFFE\uFFFF]/gi;
const LIKE_AN_ERROR = /^#[A-Z0/_]+[!?]?$/;

interface WorkbookLook {
  title: string;
  rightToLeft: boolean;
  minorUnit: number;
}

/** A spreadsheet would round a longer number, so that one stays text. */
function fitsANumberCell(value: string): boolean {
  return Number.isFinite(Number(value)) && value.replace(/\.0+$|\D/g, '').length <= EXACT_DIGITS;
}

function asCode(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

function valuesOf(columns: readonly ExportColumn[], { cells }: DocumentRow): CellValue[] {
  return columns.map((column, index) => {
    const cell = cells[index];
    if (!cell) return null;
    if (column.kind === 'day' && /^\d{4}-\d\d-\d\d$/.test(cell)) return new Date(`${cell}T00:00Z`);
    if (holdsNumbers(column) && fitsANumberCell(cell)) return Number(cell);
    return cell.replace(WRITTEN_AS_CODE, asCode);
  });
}

function layOut(
  columns: readonly ExportColumn[],
  firstRows: readonly DocumentRow[],
  minorUnit: number,
): ColumnDef[] {
  const formats: Partial<Record<ExportColumn['kind'], string>> = {
    text: '@',
    day: 'yyyy-mm-dd',
    money: `#,##${(0).toFixed(minorUnit)}`,
  };
  return columns.map(({ title, kind }, index) => {
    const lengths = firstRows.map(({ cells }) => cells[index]?.length ?? 0);
    const longest = Math.max(WIDTH.least, title.length, ...lengths);
    const separators = kind === 'money' ? Math.floor(longest / 3) : 0;
    const width = Math.min(longest + separators + WIDTH.margin, WIDTH.most);
    return { header: title, numFmt: formats[kind], width };
  });
}

/** Bold titles, headings and totals, and indented sub-accounts, keyed by `row,column`. */
function stylesOf(
  layout: readonly ColumnDef[],
  columns: readonly ExportColumn[],
  rows: readonly DocumentRow[],
): Map<string, Partial<Cell>> {
  const styles = new Map<string, Partial<Cell>>();
  rows.forEach(({ kind, depth, cells }, row) => {
    columns.forEach((column, index) => {
      const text = cells[index];
      // Given as a plain value, a text such as `#N/A` would be written as an error.
      const richText = text && LIKE_AN_ERROR.test(text) ? [{ text }] : undefined;
      if (!kind && !depth && !richText) return;
      const style: CellStyle = { numFmt: layout[index]?.numFmt };
      if (kind) style.font = BOLD;
      if (holdsNumbers(column)) style.alignment = { horizontal: 'right' };
      else if (depth && index === 0) style.alignment = { horizontal: 'left', indent: depth };
      styles.set(`${row},${index}`, { style, richText });
    });
  });
  return styles;
}

async function* rowsOf(batches: ExportTable['batches']): AsyncGenerator<DocumentRow, undefined> {
  for await (const batch of batches) yield* batch;
}

/**
 * A short table is styled cell by cell, which the library does only in memory. A longer one is
 * streamed, and goes on in further sheets past Excel's last row.
 */
export async function* workbookChunks(
  { columns, batches }: ExportTable,
  { title, rightToLeft, minorUnit }: WorkbookLook,
): AsyncGenerator<Uint8Array> {
  const unread = rowsOf(batches);
  const firstRows: DocumentRow[] = [];
  while (firstRows.length <= MAX_STYLED_ROWS) {
    const { value: row } = await unread.next();
    if (!row) break;
    firstRows.push(row);
  }
  const sheet = {
    name: title.replace(/[[\]/\\:*?]/g, ' ').slice(0, SHEET_NAME_LENGTH),
    columns: layOut(columns, firstRows, minorUnit),
    freezePane: { rows: 1 },
  };
  const firstValues = firstRows.map((row) => valuesOf(columns, row));

  if (firstRows.length <= MAX_STYLED_ROWS) {
    const titles = columns.map((column) => column.title);
    const rows = [titles, ...firstValues];
    const header: DocumentRow = { kind: 'heading', cells: titles };
    const cells = stylesOf(sheet.columns, columns, [header, ...firstRows]);
    yield await writeXlsx({ sheets: [{ ...sheet, rows, cells, view: { rightToLeft } }] });
    return;
  }

  async function* allValues(): AsyncGenerator<CellValue[]> {
    yield* firstValues;
    for await (const row of unread) yield valuesOf(columns, row);
  }
  try {
    yield* writeXlsxStream(allValues(), sheet);
  } finally {
    // The writer reads ahead, and must not go on querying once the client has gone.
    await unread.return(undefined);
  }
}
