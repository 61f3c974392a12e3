import { decimal, fixed, priceText, type DocumentRow } from '@stewardry/contract';
import type { OrgContext } from '#platform';
import { kindOfColumn, type ColumnName, type Word, type WordColumn } from '../columns';
import { sayFor } from '../run';
import type { ExportTable } from './export-table';

type Value = string | number | boolean | null | undefined;
type ValueFor<Name> = Name extends WordColumn ? Word | boolean | null : Exclude<Value, boolean>;
type PropertyHolding<Item, Held> = {
  [Key in keyof Item]-?: Item[Key] extends Held ? Key : never;
}[keyof Item];

/** A list's columns in order, each with the property or the function that fills it. */
export type ListColumns<Item> = {
  [Name in ColumnName]?: PropertyHolding<Item, ValueFor<Name>> | ((item: Item) => ValueFor<Name>);
};

function cellWriter(ctx: OrgContext, name: ColumnName): (value: NonNullable<Value>) => string {
  const kind = kindOfColumn(name);
  if (kind === 'instant') {
    // Swedish writes 2027-03-09 14:05, which every spreadsheet reads as a time.
    const parts = { dateStyle: 'short', timeStyle: 'short', timeZone: ctx.org.timeZone } as const;
    const clock = new Intl.DateTimeFormat('sv-SE', parts);
    return (value) => clock.format(new Date(String(value)));
  }
  if (kind === 'money') return (value) => fixed(String(value), ctx.org.minorUnit);
  if (kind === 'price') return (value) => priceText(String(value), ctx.org.minorUnit);
  if (kind === 'quantity') return (value) => decimal(String(value)).toFixed();
  if (kind !== 'word') return String;
  const spellings = new Map<Value, string>();
  return (value) => {
    const word = value === true ? 'yes' : value === false ? 'no' : (value as Word);
    const spelled = spellings.get(word) ?? sayFor(ctx)(`imports.word.${word}`);
    spellings.set(word, spelled);
    return spelled;
  };
}

export function listTable<Item>(
  ctx: OrgContext,
  columns: ListColumns<Item>,
  pages: AsyncIterable<readonly Item[]> | Iterable<readonly Item[]>,
): ExportTable {
  const sources = Object.entries(columns) as [ColumnName, keyof Item | ((item: Item) => Value)][];
  const cellMakers = sources.map(([name, source]) => {
    const write = cellWriter(ctx, name);
    return (item: Item): string | null => {
      const value = typeof source === 'function' ? source(item) : (item[source] as Value);
      return value === null || value === undefined ? null : write(value);
    };
  });
  async function* batches(): AsyncGenerator<DocumentRow[]> {
    for await (const items of pages) {
      yield items.map((item) => ({ cells: cellMakers.map((cellOf) => cellOf(item)) }));
    }
  }
  return {
    columns: titledColumns(
      ctx,
      sources.map(([name]) => name),
    ),
    batches: batches(),
  };
}

export function titledColumns(
  ctx: OrgContext,
  names: readonly ColumnName[],
): ExportTable['columns'] {
  return names.map((name) => {
    const kind = kindOfColumn(name);
    const isText = kind === 'code' || kind === 'word' || kind === 'instant';
    return { title: sayFor(ctx)(`imports.column.${name}`), kind: isText ? 'text' : kind };
  });
}
