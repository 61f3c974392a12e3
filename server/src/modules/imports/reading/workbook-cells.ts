// A workbook's cells as the person sees them, where that differs from what is stored.
import { SSF, utils, type CellObject, type Range, type WorkSheet } from '@e965/xlsx';
import type { Cell } from './header';
import { isFilled, MAX_COLUMNS, tidy, UNCALCULATED, type Sheet } from './sheet';

/** The library's number formatter, which it leaves untyped. */
const formatter = SSF as {
  format: (pattern: string, value: number, options: object) => string;
  is_date: (pattern: string) => boolean;
};

const ISO_DAY = 'yyyy-mm-dd';
// 1,010 and 4.01E+12 only dress a number, whose own digits are then the better code.
const ONLY_DRESSES = /^(general|@|0)$|[#0],[#0]|E[+-]0/i;
// The formatter would write this tag, as in [$-2010000]0000 for Arabic digits, as a dollar sign.
const LOCALE_TAG = /\[\$-[^\]]*\]/g;

type Reading = [cell: Cell, shown?: string];

function numberReader(pattern: string, date1904: boolean): (value: number) => Reading {
  const show = (value: number, how = pattern): string =>
    tidy(formatter.format(how, value, { date1904, dateNF: ISO_DAY }));
  if (formatter.is_date(pattern)) {
    return (value) => {
      const day = show(value, value < 1 ? 'hh:mm' : ISO_DAY) || '####';
      return [day, day];
    };
  }
  if (/[0#] ?%/.test(pattern)) return (value) => [`${show(value * 100, 'General')}%`];
  if (ONLY_DRESSES.test(pattern)) return (value) => [value];
  return (value) => [value, tidy(utils.format_cell({ t: 'n', v: value, z: pattern }))];
}

function cellReader(date1904: boolean): (cell: CellObject | undefined) => Reading {
  const numberReaders = new Map<string, ReturnType<typeof numberReader>>();
  return (cell) => {
    if (cell?.t === 'e') return [utils.format_cell(cell) || '#VALUE!'];
    if (cell?.v === undefined || cell.t === 'z') return [cell?.f ? UNCALCULATED : ''];
    if (typeof cell.v !== 'number') return [tidy(String(cell.v))];
    const pattern = String(cell.z ?? 'General').replace(LOCALE_TAG, '');
    const read = numberReaders.get(pattern) ?? numberReader(pattern, date1904);
    numberReaders.set(pattern, read);
    return read(cell.v);
  };
}

/** A name or a day that is merged down several rows belongs to each of them. An amount doesn't. */
function fillMerged(rows: Cell[][], { s: start, e: end }: Range): void {
  const cell = rows[start.r]?.[start.c];
  if (typeof cell !== 'string' || !/^\P{N}+$|\p{L}{4}|^\d{4}-\d\d-\d\d$/u.test(cell)) return;
  for (const row of rows.slice(start.r + 1, end.r + 1).filter(isFilled)) {
    while (row.length < start.c) row.push('');
    row[start.c] = cell;
  }
}

export function cellsOf(sheet: WorkSheet, date1904: boolean): Pick<Sheet, 'rows' | 'shown'> {
  const read = cellReader(date1904);
  const shown: NonNullable<Sheet['shown']> = [];
  const stored = (sheet['!data'] ?? []) as ((CellObject | undefined)[] | undefined)[];
  const rows = Array.from(stored, (cells = [], row) =>
    Array.from(cells.splice(0).slice(0, MAX_COLUMNS), (given, column) => {
      const [cell, text] = read(given);
      if (text) (shown[column] ??= [])[row] = text;
      return cell;
    }),
  );
  for (const range of sheet['!merges'] ?? []) fillMerged(rows, range);
  return { rows, shown };
}
