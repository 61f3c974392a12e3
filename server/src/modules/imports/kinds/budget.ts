import { toLatinDigits } from '@stewardry/contract';
import { budgetLineInput } from '@stewardry/contract/budget';
import { saveBudgetLines } from '#modules/budget';
import type { ImportRun, Row } from '../run';
import { saveInBatches } from '../save-in-batches';
import { indexBy, planChanges, wholeRecords, withoutRepeats } from './matched-records';
import { accountReference, departmentReference } from './references';

/** `FY2026` and `2026/27` both name the year that starts in 2026. */
function yearOf({ fiscalYear }: Row): string | undefined {
  return (
    fiscalYear &&
    toLatinDigits(fiscalYear).replace(/^(?:FY ?)?(\d{4})(?: ?[-–/] ?\d{2,4}|\.0+)?$/i, '$1')
  );
}

export async function importBudget(run: ImportRun, given: readonly Row[]): Promise<void> {
  const { ctx } = run;
  const rows = given.map((row) => ({ ...row, fiscalYear: yearOf(row) }));
  const accountOf = await accountReference(run);
  const departmentOf = await departmentReference(run, rows);
  const lines = await ctx.db
    .selectFrom('budgetLines')
    .select(['id', 'fiscalYear', 'accountId', 'departmentId', 'amount'])
    .where('orgId', '=', ctx.org.id)
    .execute();
  const stored = indexBy(lines, (line) =>
    [line.fiscalYear, line.accountId, line.departmentId].join(),
  );
  const keyOf = (row: Row): string =>
    [row.fiscalYear, accountOf(row) ?? row.account, departmentOf(row) ?? row.department].join();

  const plan = await planChanges(run, await withoutRepeats(run, rows, 'account', keyOf), {
    schema: budgetLineInput,
    titleFields: ['account', 'department', 'fiscalYear'],
    find: (row) => stored.get(keyOf(row)),
    convert: (row) => ({
      accountId: accountOf(row),
      departmentId: departmentOf(row),
    }),
  });
  await saveInBatches(run, wholeRecords(plan), (inputs) =>
    saveBudgetLines(ctx, inputs, { revise: true, imported: true }),
  );
}
