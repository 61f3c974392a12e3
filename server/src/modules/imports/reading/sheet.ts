import type { Cell, Vocabulary } from './header';

export const MAX_COLUMNS = 500;

/** Stands in the cell of a formula that was saved without its result. */
export const UNCALCULATED = '#UNCALCULATED!';

const INVISIBLE_AT_ENDS =
  /^[\u200B-\u200F\u202A-\u202E\u2066-\u2069]|[\u200B\u200E\u200F\u202C\u2069]$/g;

export interface ReadingTask {
  bytes: Uint8Array;
  encoding: string | undefined;
  vocabulary: Vocabulary;
  /** Filled rows in a sheet, its header included. */
  maxRows: number;
}

export interface Sheet {
  name: string;
  /** Blank rows included, so that a row's place is its number in a spreadsheet. */
  rows: Cell[][];
  /** By column and row, what a format makes of a number or a date: `0042` for 42. */
  shown?: (string | undefined)[][];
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

export function tidy(text: string): string {
  return text
    .normalize()
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(INVISIBLE_AT_ENDS, '')
    .trim();
}

export function isFilled(row: readonly Cell[]): boolean {
  return row.some((cell) => cell !== '');
}

export function asBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}
