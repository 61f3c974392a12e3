import Papa from 'papaparse';
import { guardText } from '../formula-guard';
import { holdsNumbers, type ExportTable } from './export-table';

// Without this mark, Excel reads UTF-8 as the computer's own code page.
const BYTE_ORDER_MARK = '\uFEFF';

function csvLines(rows: string[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows)}\r\n`;
}

/** The header goes out with the first rows, so that a refused query can still be answered as one. */
export async function* csvChunks({ columns, batches }: ExportTable): AsyncGenerator<Buffer> {
  const writers = columns.map((column) => (holdsNumbers(column) ? String : guardText));
  let header = BYTE_ORDER_MARK + csvLines([columns.map(({ title }) => guardText(title))]);
  for await (const batch of batches) {
    const rows = batch.map(({ cells }) => writers.map((write, index) => write(cells[index] ?? '')));
    yield Buffer.from(header + csvLines(rows));
    header = '';
  }
  if (header) yield Buffer.from(header);
}
