import {
  decimal,
  formatMoney,
  PRICE_PLACES,
  QUANTITY_PLACES,
  type MessageKey,
  type MessageParams,
} from '@stewardry/contract';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  type ImportField,
  type ImportLayout,
} from '@stewardry/contract/imports';
import { kindOfColumn, type ColumnKind } from '../columns';
import { quoted } from '../findings';
import { paced } from '../pacing';
import type { ImportRun } from '../run';
import { readDay } from './days';
import { plainName, type Cell } from './header';
import { currencySignIn, readNumber, shownNumber, type Readings } from './numbers';
import { UNCALCULATED } from './sheet';
import type { Table } from './table';
import { choicesOf } from './vocabulary';

export const NUMBER_KINDS: readonly ColumnKind[] = ['money', 'price', 'quantity'];

const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const EXACT_DIGITS_LIMIT = 1e15;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|#{2,})$/;
const TEXT_FORMULA = /^="(.*)"$/;

export interface CellProblem {
  key: MessageKey;
  params?: MessageParams;
  /** The option that would settle it, for all such cells at once. */
  option?: ImportLayout['questions'][number]['option'];
}

/** Gives a filled cell's value as the API takes it. */
export type CellReader = (cell: Cell, shown?: string) => string | CellProblem;

/** The one convention that the file's own cells prove, as `31/01/2027` proves day first. */
async function provenConvention<Convention extends string>(
  { body, match }: Table,
  kinds: readonly ColumnKind[],
  conventions: readonly Convention[],
  read: (cell: Cell) => Readings<Convention>,
): Promise<Convention | 'mixed' | undefined> {
  const columns = [...match].filter(([field]) => kinds.includes(kindOfColumn(field)));
  const proven = new Set<Convention>();
  for await (const row of paced(body)) {
    for (const [, column] of columns) {
      const readings: Readings<Convention> = row[column] ? read(row[column]) : {};
      const [only, another] = conventions.filter((convention) => readings[convention]);
      if (only && !another) proven.add(only);
    }
  }
  return proven.size > 1 ? 'mixed' : [...proven][0];
}

export function formulaProblem(cell: Cell): CellProblem | undefined {
  if (cell === UNCALCULATED) return { key: 'imports.uncalculated' };
  return FORMULA_ERROR.test(String(cell)) ? { key: 'imports.formulaError' } : undefined;
}

function readText(cell: Cell, shown?: string): string | CellProblem {
  if (typeof cell === 'number') return shown ?? shownNumber(cell);
  return cell.includes('\uFFFD') ? { key: 'imports.unreadableLetters' } : cell;
}

function codeReader({ body, match, shownAt }: Table, field: ImportField): CellReader {
  const column = match.get(field) ?? -1;
  // Some programs write every whole number as 12.0. Among 1.1 and 1.2, though, 1.0 is a code.
  const isPadded = body.every((row, index) => {
    const shown = shownAt(index, column);
    if (typeof row[column] === 'number')
      return Number.isInteger(row[column]) && (!shown || /^[1-9]\d*\.00?$/.test(shown));
    return /^(\d+[.,]0)?$/.test(row[column] ?? '');
  });
  return (cell, shown) => {
    const isShortened =
      typeof cell === 'number' ? cell >= EXACT_DIGITS_LIMIT : SHORTENED_NUMBER.test(cell);
    if (isShortened) return { key: 'imports.shortenedCode' };
    if (typeof cell === 'number') return readText(cell, isPadded ? undefined : shown);
    if (shown) return { key: 'imports.codeAsDay' };
    return readText(isPadded ? cell.slice(0, -2) : cell.replace(TEXT_FORMULA, '$1'));
  };
}

function wordReader({ kind, say }: ImportRun, field: ImportField): CellReader {
  const words = choicesOf(kind, field);
  const choices = [...new Set(words.values())]
    .map((word) => say(`imports.word.${word}`))
    .join(', ');
  return (cell) => words.get(plainName(cell)) ?? { key: 'imports.notAChoice', params: { choices } };
}

async function dayReader({ ctx, options }: ImportRun, table: Table): Promise<CellReader> {
  const known = new Map<Cell, ReturnType<typeof readDay>>();
  const read = (cell: Cell): ReturnType<typeof readDay> => {
    const readings = known.get(cell) ?? readDay(cell, ctx.today);
    known.set(cell, readings);
    return readings;
  };
  const order = options.dateOrder ?? (await provenConvention(table, ['day'], DATE_ORDERS, read));
  return (cell) => {
    const readings = read(cell);
    const { dayFirst, monthFirst } = readings;
    if (order && order !== 'mixed') return readings[order] ?? { key: 'imports.notADay' };
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return { key: 'imports.whichDay', params: { dayFirst, monthFirst }, option: 'dateOrder' };
    }
    return dayFirst ?? monthFirst ?? { key: 'imports.notADay' };
  };
}

async function numberReaders(
  run: ImportRun,
  table: Table,
): Promise<(field: ImportField) => CellReader> {
  const { currency, minorUnit } = run.ctx.org;
  const mark =
    run.options.decimalMark ??
    (await provenConvention(table, NUMBER_KINDS, DECIMAL_MARKS, readNumber));
  const signsSeen = new Set([undefined, currency, currencySignIn(formatMoney(0, currency))]);

  const placesOf: Partial<Record<ColumnKind, number>> = { money: minorUnit, price: PRICE_PLACES };

  return (field) =>
    (cell): string | CellProblem => {
      if (typeof cell === 'number') {
        const value = shownNumber(cell);
        const places = placesOf[kindOfColumn(field)] ?? QUANTITY_PLACES;
        const fits = decimal(value).round(places).eq(value);
        return fits ? value : { key: 'imports.hiddenPlaces', params: { places } };
      }
      const sign = currencySignIn(cell);
      if (!signsSeen.has(sign)) {
        run.findings.note({ field }, 'imports.otherCurrency', {
          cell: quoted(cell),
          code: currency,
        });
        signsSeen.add(sign);
      }
      const readings = readNumber(cell);
      const { point, comma } = readings;
      if (!point || !comma || point === comma)
        return point ?? comma ?? { key: 'imports.notANumber' };
      if (mark && mark !== 'mixed') return { point, comma }[mark];
      // Where commas separate the cells, the decimal mark is a point, unless that gives no valid amount.
      const places = /\.(\d+)/.exec(String(cell))?.[1]?.length ?? 0;
      const fits = kindOfColumn(field) !== 'money' || places <= minorUnit;
      if (!mark && table.file.text?.separator === ',' && fits) return point;
      return { key: 'imports.whichNumber', params: { point, comma }, option: 'decimalMark' };
    };
}

/** A reader for each matched field. Dates and numbers follow one convention throughout a file. */
export async function cellReaders(
  run: ImportRun,
  table: Table,
): Promise<Map<ImportField, CellReader>> {
  const readDayCell = await dayReader(run, table);
  const numberReader = await numberReaders(run, table);
  const readerOf = (field: ImportField): CellReader => {
    const kind = kindOfColumn(field);
    if (kind === 'day') return readDayCell;
    if (kind === 'word') return wordReader(run, field);
    if (kind === 'code') return codeReader(table, field);
    return NUMBER_KINDS.includes(kind) ? numberReader(field) : readText;
  };
  return new Map([...table.match.keys()].map((field) => [field, readerOf(field)]));
}
