import type { Say } from '@stewardry/contract';
import { accountLabel, type StatementSection } from '@stewardry/contract/books';
import type { Href } from 'expo-router';
import { ledgerAddress, typeLedgerAddress, type LedgerScope } from './addresses';
import type { FigureRow } from './FigureTable';

/** Pairs each amount with the address that its column gives it. */
export function linked(
  amounts: readonly string[],
  columns: readonly LedgerScope[],
  addressOf: (column: LedgerScope) => Href,
): FigureRow['figures'] {
  return amounts.map((amount, index) => ({ amount, href: addressOf(columns[index] ?? {}) }));
}

export function accountRows(
  { rows }: StatementSection,
  columns: readonly LedgerScope[],
): FigureRow[] {
  return rows.map((row) => ({
    label: accountLabel(row),
    depth: row.depth,
    kind: row.hasChildren ? 'parent' : undefined,
    figures: linked(row.amounts, columns, (column) => ledgerAddress(row.accountId, column)),
  }));
}

export function sectionRows(
  section: StatementSection,
  columns: readonly LedgerScope[],
  say: Say,
): FigureRow[] {
  const figures = linked(section.totals, columns, (column) =>
    typeLedgerAddress(section.type, column),
  );
  return [
    ...accountRows(section, columns),
    { label: say(`books.total.${section.type}`), kind: 'total', figures },
  ];
}
