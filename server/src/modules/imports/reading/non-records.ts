import type { MessageKey } from '@stewardry/contract';
import { kindOfColumn } from '../columns';
import { NUMBER_KINDS } from './cells';
import type { Cell } from './header';
import { readNumber } from './numbers';
import type { Table } from './table';

const TOTAL = /^(totals?|sub-?total|grand total|sum|المجموع|ال[إا]جمال[يى]):?$/i;

function isTotal({ match }: Table, cells: readonly Cell[]): boolean {
  const [label, ...figures] = cells.filter((cell) => cell !== '');
  if (!TOTAL.test(String(label)) || figures.length === 0) return false;
  // A supplier may well be called Total.
  if ((['phone', 'taxNumber'] as const).some((field) => cells[match.get(field) ?? -1]))
    return false;
  return figures.every((cell) => Object.values(readNumber(cell)).some(Boolean));
}

/** Such as "USD" or "dd/mm/yyyy" under the names of the columns that hold figures. */
function givesUnits({ match, header }: Table, cells: readonly Cell[]): boolean {
  const measured = [...match]
    .filter(([field]) => [...NUMBER_KINDS, 'day'].includes(kindOfColumn(field)))
    .map(([, column]) => column);
  return cells.every(
    (cell, column) =>
      cell === header[column] ||
      (measured.includes(column) ? /^\P{N}*$/u : /^-?$/).test(String(cell)),
  );
}

/** Says why a filled row under the header is no record, if it isn't. */
export function reasonToSkip(
  table: Table,
  row: number,
  cells: readonly Cell[],
): MessageKey | undefined {
  if (cells.every((cell, column) => cell === table.header[column])) return 'imports.repeatedHeader';
  if (row === table.headerRow + 1 && givesUnits(table, cells)) return 'imports.unitsRow';
  if (!cells.some((cell) => /[\p{L}\p{N}]/u.test(String(cell)))) return 'imports.ruleRow';
  return isTotal(table, cells) ? 'imports.totalRow' : undefined;
}
