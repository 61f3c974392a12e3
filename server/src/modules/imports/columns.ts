import type { CellKind, MessageKey } from '@stewardry/contract';

type Under<Prefix extends string, Key = MessageKey> = Key extends `${Prefix}${infer Name}`
  ? Name
  : never;

/** A column has one title and one kind of cell, in every file that is read or written. */
export type ColumnName = Under<'imports.column.'>;

/** A status or another choice, which files spell in the user's language. */
export type Word = Under<'imports.word.'>;

const COLUMNS_OF_KIND = {
  code: ['code', 'parent', 'account', 'entry', 'sku', 'barcode', 'number', 'taxNumber', 'phone'],
  word: [
    'type',
    'status',
    'heading',
    'service',
    'archived',
    'kind',
    'priority',
    'period',
    'lowStock',
  ],
  day: [
    'date',
    'hireDate',
    'statusDate',
    'from',
    'to',
    'dueDate',
    'neededBy',
    'periodStart',
    'sentOn',
  ],
  instant: ['time'],
  money: [
    'debit',
    'credit',
    'signedAmount',
    'amount',
    'monthlySalary',
    'balance',
    'total',
    'actual',
    'committed',
    'available',
    'worth',
    'owed',
    'postedAmount',
  ],
  price: ['lastPrice', 'lowestPrice', 'highestPrice'],
  quantity: [
    'qty',
    'reorderLevel',
    'onHand',
    'paymentTermsDays',
    'leaveAllowance',
    'days',
    'daysPresent',
    'daysAbsent',
    'daysOnLeave',
    'target',
    'value',
    'percent',
    'usedPercent',
    'hours',
    'itemCount',
    'moved',
    'differences',
    'difference',
    'bookQty',
    'countedQty',
  ],
} as const satisfies Record<string, readonly ColumnName[]>;

export type ColumnKind = CellKind | keyof typeof COLUMNS_OF_KIND;
export type WordColumn = (typeof COLUMNS_OF_KIND)['word'][number];

const KIND_OF_COLUMN = new Map<ColumnName, ColumnKind>(
  Object.entries(COLUMNS_OF_KIND).flatMap(([kind, names]) =>
    names.map((name) => [name, kind as ColumnKind] as const),
  ),
);

export function kindOfColumn(name: ColumnName): ColumnKind {
  return KIND_OF_COLUMN.get(name) ?? 'text';
}
