import type { Permission } from '../core';

export const IMPORT_KINDS = [
  'accounts',
  'journal',
  'budget',
  'items',
  'stock',
  'suppliers',
  'employees',
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const KINDS = {
  accounts: {
    permission: 'books.keep',
    fields: ['code', 'name', 'type', 'parent', 'heading', 'archived'],
    required: ['code', 'name', 'type'],
  },
  journal: {
    permission: 'books.keep',
    fields: [
      'entry',
      'date',
      'reference',
      'account',
      'debit',
      'credit',
      'memo',
      'department',
      'supplier',
      'signedAmount',
      'status',
    ],
    required: ['date', 'account', 'debit', 'credit'],
  },
  budget: {
    permission: 'budget.write',
    fields: ['fiscalYear', 'account', 'department', 'amount'],
    required: ['account', 'amount', 'fiscalYear'],
  },
  items: {
    permission: 'items.write',
    fields: ['sku', 'name', 'unit', 'barcode', 'reorderLevel', 'lastPrice', 'service', 'archived'],
    required: ['sku', 'name', 'unit'],
  },
  stock: {
    permission: 'stock.write',
    fields: ['sku', 'warehouse', 'qty'],
    required: ['sku', 'qty', 'warehouse'],
  },
  suppliers: {
    permission: 'suppliers.write',
    fields: [
      'name',
      'taxNumber',
      'phone',
      'email',
      'contactName',
      'address',
      'paymentTermsDays',
      'archived',
    ],
    required: ['name'],
  },
  employees: {
    permission: 'people.keep',
    fields: [
      'number',
      'fullName',
      'department',
      'jobTitle',
      'hireDate',
      'monthlySalary',
      'status',
      'statusDate',
      'leaveAllowance',
    ],
    required: ['number', 'fullName', 'department', 'jobTitle', 'hireDate', 'monthlySalary'],
  },
} as const;

export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof KINDS)[Kind]['fields'][number];

interface ImportShape {
  permission: Permission;
  fields: readonly ImportField[];
  /** What a new record needs, beginning with what identifies it. */
  required: readonly [ImportField, ...ImportField[]];
}

export const IMPORTS: Record<ImportKind, ImportShape> = KINDS;

const FILLABLE_FIELDS = ['unit', 'warehouse', 'department', 'fiscalYear'] as const;
export type FillableField = (typeof FILLABLE_FIELDS)[number];

/** Whether an import's option of the same name can stand in for the column. */
export function isFillable(field: string): field is FillableField {
  return FILLABLE_FIELDS.some((fillable) => fillable === field);
}

// These are read only because exports, ours or other programs', write them.
const NOT_IN_TEMPLATES: readonly ImportField[] = [
  'heading',
  'signedAmount',
  'supplier',
  'archived',
];

export function templateFields(kind: ImportKind): ImportField[] {
  return IMPORTS[kind].fields.filter((field) => !NOT_IN_TEMPLATES.includes(field));
}

/** These have no code to match on: every import adds its rows, and none can be undone. */
export function addsEachTime(kind: ImportKind): kind is 'journal' | 'stock' {
  return kind === 'journal' || kind === 'stock';
}
