import { decimal } from '@stewardry/contract';
import { sideFor } from '@stewardry/contract/books';
import { paced } from '../pacing';
import type { Row } from '../run';

export type EntryRows = [Row, ...Row[]];

/** Some programs write one signed amount in place of two sides. */
function withSides(row: Row): Row {
  const hasSide = row.debit !== undefined || row.credit !== undefined;
  return hasSide || !row.signedAmount ? row : { ...row, ...sideFor(row.signedAmount) };
}

/** Whether a row without an entry number goes on with the entry above it. */
function continues([first]: EntryRows, isBalanced: boolean, row: Row): boolean {
  // People write an entry's date and reference on its first line only.
  if (row.date === undefined && row.reference === undefined) return true;
  if (row.date !== undefined && row.date !== first.date) return false;
  if (row.reference !== undefined && row.reference !== first.reference) return false;
  if (!isBalanced) return true;
  const startsOver =
    row.account === first.account && row.debit === first.debit && row.credit === first.credit;
  return row.reference !== undefined && !startsOver;
}

/** Rows with one entry number and date belong together wherever they stand, as numbers may restart each year. */
export async function groupIntoEntries(rows: readonly Row[]): Promise<EntryRows[]> {
  const entries: EntryRows[] = [];
  const numbered = new Map<string, EntryRows>();
  let above: EntryRows | undefined;
  let balance = decimal(0);

  function entryOf(row: Row): EntryRows | undefined {
    if (row.entry === undefined)
      return above && continues(above, balance.eq(0), row) ? above : undefined;
    if (row.date === undefined && row.entry === above?.[0].entry) return above;
    return numbered.get(`${row.date} ${row.entry}`);
  }

  for await (const given of paced(rows)) {
    const row = withSides(given);
    above = entryOf(row);
    if (above) {
      above.push(row);
    } else {
      above = [row];
      balance = decimal(0);
      entries.push(above);
      if (row.entry !== undefined) numbered.set(`${row.date} ${row.entry}`, above);
    }
    balance = balance.plus(row.debit ?? 0).minus(row.credit ?? 0);
  }
  return entries;
}
