import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { unguardText } from '../formula-guard';
import { findHeader, HEADER_SEARCH_ROWS } from './header';
import { MAX_COLUMNS, tidy, type ReadingTask, type SheetsFile, type Unreadable } from './sheet';

const NOT_TEXT = /(?![\t\n])\p{Cc}|^%PDF/u;
const SPACES_BEFORE_QUOTED_CELL = /(^|[,;\t]) *("[^"]*(?:""[^"]*)*")/gm;

/** Never more than the rows that parsing finds, in any encoding, and many times quicker. */
function roughRowCount(bytes: Buffer): number {
  const unquoted = bytes.toString('latin1').replace(/"[^"]*"/g, (cell) => (cell[2] ? 'x' : ''));
  const filledLine = /[\p{L}\d].*/gu;
  let count = 0;
  while (filledLine.test(unquoted)) count += 1;
  return count;
}

export function readText(bytes: Buffer, task: ReadingTask): SheetsFile | Unreadable {
  if (roughRowCount(bytes) > task.maxRows) return { cause: 'tooManyRows' };
  const encoding = task.encoding ?? String(chardet.detect(bytes));
  const text = iconv
    .decode(bytes, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(SPACES_BEFORE_QUOTED_CELL, '$1$2');

  // A title says nothing about the separator, so the parser is shown the table without it.
  const lines = text.split('\n', 2 * HEADER_SEARCH_ROWS).filter((line) => line.trim() !== '');
  const words = lines.map((line) => line.split(/[,;\t|]/, MAX_COLUMNS));
  const header = findHeader(words, task.vocabulary);
  const table = lines.slice(Math.max(header.row - 1, 0)).join('\n');
  if (header.row === 0 && NOT_TEXT.test(table)) return { cause: 'notASpreadsheet' };
  const { delimiter } = Papa.parse(table, { preview: 1 }).meta;

  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    transform: (cell) => unguardText(tidy(cell)),
  });
  if (errors[0]) return { cause: 'strayQuote', row: (errors[0].row ?? 0) + 1 };
  return { sheets: [{ name: '', rows: data }], text: { encoding, separator: delimiter } };
}
