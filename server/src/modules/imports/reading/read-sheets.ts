import chardet from 'chardet';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { unguardText } from '../formula-guard';
import { findHeader, HEADER_SEARCH_ROWS, type Cell, type Vocabulary } from './header';

const MAX_UNPACKED_BYTES = 120 * 1024 * 1024;
const MAX_COLUMNS = 500;
const ZIP_SIGNATURE = '504b0304';
// Both .xls files and workbooks with a password begin so.
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const NOT_TEXT = /(?![\t\n])\p{Cc}|^%PDF/u;
const SPACES_BEFORE_QUOTED_CELL = /(^|[,;\t]) *("[^"]*(?:""[^"]*)*")/gm;
const INVISIBLE_AT_ENDS =
  /^[\u200B-\u200F\u202A-\u202E\u2066-\u2069]|[\u200B\u200E\u200F\u202C\u2069]$/g;

export interface ReadingTask {
  bytes: Uint8Array;
  encoding: string | undefined;
  vocabulary: Vocabulary;
  maxRows: number;
}

export interface Sheet {
  name: string;
  /** Blank rows included, so that a row's place is its number in a spreadsheet. */
  rows: Cell[][];
}

export interface SheetsFile {
  sheets: Sheet[];
  /** For text files. */
  text?: { encoding: string; separator: string };
}

export interface Unreadable {
  cause: 'notASpreadsheet' | 'oldWorkbook' | 'unpacksTooLarge' | 'tooManyRows' | 'strayQuote';
  row?: number;
}

function tidy(text: string): string {
  return text
    .normalize()
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(INVISIBLE_AT_ENDS, '')
    .trim();
}

function readText(bytes: Buffer, task: ReadingTask): SheetsFile | Unreadable {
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

function workbookCell(value: unknown): Cell {
  // The library gives a date cell's calendar day as that day in UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'boolean') return String(value);
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? tidy(value) : '';
}

/** The library reads #REF! and its like as a blank. Marked as text, they are reported as in a CSV. */
function withErrorsAsText(bytes: Buffer): Uint8Array {
  const parts = unzipSync(bytes);
  let hasErrors = false;
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
    if (!name.includes('worksheets/') || !xml.includes(' t="e"')) continue;
    parts[name] = Buffer.from(xml.toString().replace(/ t="e"(?=[^<>]{0,200}>)/g, ' t="str"'));
    hasErrors = true;
  }
  return hasErrors ? zipSync(parts, { level: 0 }) : bytes;
}

async function readWorkbook(bytes: Buffer): Promise<SheetsFile | Unreadable> {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_BYTES) return { cause: 'unpacksTooLarge' };
  const sheets = (await readExcelFile(withErrorsAsText(bytes))).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.slice(0, MAX_COLUMNS).map(workbookCell)),
  }));
  return { sheets };
}

/** Turns a file into rows of cells. It can take seconds, so it runs in a worker thread. */
export async function readSheets(task: ReadingTask): Promise<SheetsFile | Unreadable> {
  const bytes = Buffer.from(task.bytes.buffer, task.bytes.byteOffset, task.bytes.length);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) return { cause: 'oldWorkbook' };
  let file: SheetsFile | Unreadable;
  try {
    file = signature === ZIP_SIGNATURE ? await readWorkbook(bytes) : readText(bytes, task);
  } catch {
    return { cause: 'notASpreadsheet' };
  }
  if ('cause' in file) return file;

  const isFilled = (row: Cell[]): boolean => row.some((cell) => cell !== '');
  for (const { rows } of file.sheets) {
    rows.length = rows.findLastIndex(isFilled) + 1;
    const records = rows.slice(findHeader(rows, task.vocabulary).row).filter(isFilled);
    if (records.length > task.maxRows) return { cause: 'tooManyRows' };
    for (const row of rows) row.length = Math.min(row.length, MAX_COLUMNS);
  }
  return { ...file, sheets: file.sheets.filter(({ rows }) => rows.length > 0) };
}
