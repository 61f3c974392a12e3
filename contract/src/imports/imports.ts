import * as z from 'zod';
import { endpoint, field, out } from '../core';
import { FILE_FORMATS, MEDIA_TYPES } from './formats';
import { IMPORT_KINDS } from './kinds';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const TEXT_ENCODINGS = [
  'UTF-8',
  'windows-1256',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1254',
  'macintosh',
] as const;

export const importOptions = z.object({
  dryRun: field.flag.optional(),
  /** Corrections to the match, by column letter: `sku:B,name:A`. `unit:` leaves a field out. */
  columns: field.optional(
    field.text(500).regex(/^\w+:[A-Z]{0,3}(,\w+:[A-Z]{0,3})*$/, 'imports.badColumns'),
  ),
  /** The row that names the columns, or 0 where none does. */
  headerRow: field.integer(0, 1000).optional(),
  sheet: field.optional(field.exactText(200)),
  encoding: z.enum(TEXT_ENCODINGS).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
  /** Confirms a journal or stock file that was imported before. */
  again: field.flag.optional(),
  // For the rows that give no value of their own.
  unit: field.optional(field.text()),
  warehouse: field.optional(field.text()),
  department: field.optional(field.text()),
  fiscalYear: field.optional(field.text()),
});
export type ImportOptions = z.output<typeof importOptions>;

/** A problem or a note. Without a row or a column, it is about the whole file. */
const remark = z.object({
  row: z.int().nullable(),
  column: z.string().nullable(),
  message: z.string(),
});
export type ImportRemark = z.output<typeof remark>;

/** How the file was understood. */
const importLayout = z.object({
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  /** Given only where it had to be judged from the bytes, and so may be wrong. */
  encoding: z.string().nullable(),
  headerRow: z.int(),
  rowCount: z.int(),
  columns: z.array(
    z.object({ letter: z.string(), title: z.string(), samples: z.array(z.string()) }),
  ),
  /** Each field's column letter. */
  match: z.record(z.string(), z.string()),
  /** What the file itself doesn't settle: the option that does, and a cell that needs it. */
  questions: z.array(z.object({ option: z.enum(['dateOrder', 'decimalMark']), cell: z.string() })),
});
export type ImportLayout = z.output<typeof importLayout>;

const importChange = z.object({
  row: z.int(),
  action: z.enum(['created', 'updated']),
  title: z.string(),
  detail: z.string(),
});
export type ImportChange = z.output<typeof importChange>;

const importResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Rows left out on purpose. Each has a note. */
  skipped: z.int(),
  /** The first of each action. */
  changes: z.array(importChange),
  notes: z.array(remark),
  importedBefore: out.instant.nullable(),
  layout: importLayout,
});
export type ImportResult = z.output<typeof importResult>;

/** What a 422 carries, besides the fields of any refusal. */
export const importRefusal = z.object({
  problems: z.array(remark),
  problemCount: z.int(),
  notes: z.array(remark),
  layout: importLayout.nullable(),
});
export type ImportRefusal = z.output<typeof importRefusal>;

const params = { kind: z.enum(IMPORT_KINDS) };

export const importsApi = {
  run: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/imports/:kind',
    access: 'member',
    summary: 'Import a CSV or XLSX file, all or nothing, in a role that may create its records',
    params,
    query: importOptions,
    upload: 'file',
    reply: importResult,
  }),
  progress: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/imports/:kind/progress',
    access: 'member',
    summary: "How far the caller's running import has come",
    params,
    reply: z.object({ done: z.int(), total: z.int() }),
  }),
  template: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/imports/:kind/template/:format',
    access: 'member',
    summary: 'Download an empty file with the columns of an import',
    params: { ...params, format: z.enum(FILE_FORMATS) },
    download: [MEDIA_TYPES.csv, MEDIA_TYPES.xlsx],
    reply: out.nothing,
  }),
};
