import { can, check, type MessageKey, type Page, type Permission } from '@stewardry/contract';
import { accountLabel } from '@stewardry/contract/books';
import type { ImportField } from '@stewardry/contract/imports';
import { departmentInput, departmentsApi } from '@stewardry/contract/institution';
import type * as z from 'zod';
import { readChart } from '#modules/books';
import { createDepartment, listDepartments } from '#modules/institution';
import { allOf, archivedToo, type Paging } from '../every-page';
import { quoted } from '../findings';
import type { ImportRun, Row } from '../run';
import { indexBy, keyFor } from './matched-records';

const MAX_ADDED = 200;

/** Gives the id of the record that a row names, and reports one that doesn't exist. */
export type Reference = (row: Row) => string | undefined;

export function referenceTo(
  { findings }: ImportRun,
  field: ImportField,
  records: ReadonlyMap<string, { id: string }>,
  unknown: MessageKey,
  keyOf: (cell: string) => string = keyFor,
): Reference {
  return (row) => {
    const cell = row[field];
    if (cell === undefined) return undefined;
    const id = records.get(keyOf(cell))?.id;
    if (!id) findings.problem({ row: row.row, field }, unknown, { cell: quoted(cell) });
    return id;
  };
}

export async function accountReference(run: ImportRun): Promise<Reference> {
  const { accounts } = await readChart(run.ctx, {});
  const byLabelOrCode = new Map([
    ...indexBy(accounts, accountLabel),
    ...indexBy(accounts, ({ code }) => code),
  ]);
  return referenceTo(run, 'account', byLabelOrCode, 'imports.unknown.account');
}

/** So that "Main  store." adds no second main store. */
function looseKey(name: string): string {
  return keyFor(name.normalize('NFKC').replace(/\s+/g, ' ').replace(/\.$/, ''));
}

interface NamedRecords<Input> {
  field: 'department' | 'warehouse';
  permission: Permission;
  schema: z.ZodType<Input>;
  list: (query: Paging & { archived: boolean }) => Promise<Page<{ id: string; name: string }>>;
  create: (input: Input) => Promise<{ id: string; name: string }>;
}

/** Departments and warehouses have no import of their own: a role that may add them gets them added. */
export async function namedReference<Input>(
  run: ImportRun,
  rows: readonly Row[],
  { field, permission, schema, list, create }: NamedRecords<Input>,
): Promise<Reference> {
  const stored = await allOf(archivedToo(list));
  const records = new Map([
    ...indexBy(stored, ({ id }) => id),
    ...indexBy(stored, ({ name }) => looseKey(name)),
    ...indexBy(stored, ({ name }) => name),
  ]);
  const keyOf = (name: string): string =>
    records.has(keyFor(name)) ? keyFor(name) : looseKey(name);
  const limit = can(run.ctx.member.role, permission) ? records.size + MAX_ADDED : 0;
  for (const { row, [field]: name } of rows) {
    if (records.size >= limit) break;
    if (name === undefined || records.has(keyOf(name))) continue;
    const checked = check(schema, { name });
    if (!checked.ok) {
      run.findings.refused(row, { ...checked.problems[0], field });
      continue;
    }
    records.set(looseKey(name), await create(checked.value));
    run.findings.note({ row, field }, `imports.added.${field}`, { name });
  }
  return referenceTo(run, field, records, `imports.unknown.${field}`, keyOf);
}

export function departmentReference(run: ImportRun, rows: readonly Row[]): Promise<Reference> {
  return namedReference(run, rows, {
    field: 'department',
    permission: departmentsApi.create.access,
    schema: departmentInput,
    list: (query) => listDepartments(run.ctx, query),
    create: (input) => createDepartment(run.ctx, input),
  });
}
