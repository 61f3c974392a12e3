import { employeeInput } from '@stewardry/contract/people';
import { createEmployees, listEmployees, updateEmployees } from '#modules/people';
import { allOf, everyPage } from '../every-page';
import type { ImportRun, Row } from '../run';
import { indexBy, keyFor, saveMatched, withoutRepeats } from './matched-records';
import { departmentReference } from './references';

export async function importEmployees(run: ImportRun, given: readonly Row[]): Promise<void> {
  const { ctx } = run;
  const rows = await withoutRepeats(run, given, 'number');
  const departmentOf = await departmentReference(run, rows);
  const employees = await allOf(everyPage((paging) => listEmployees(ctx, paging)));
  const stored = indexBy(employees, ({ number }) => number);
  await saveMatched(run, rows, {
    schema: employeeInput,
    titleFields: ['number', 'fullName'],
    find: ({ number }) => stored.get(keyFor(number)),
    convert: (row) => ({ departmentId: departmentOf(row) }),
    create: (inputs) => createEmployees(ctx, inputs),
    update: (edits) => updateEmployees(ctx, edits),
  });
}
