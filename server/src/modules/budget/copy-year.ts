import { decimal, lineValue } from '@stewardry/contract';
import type { BudgetCopyInput, BudgetLineInput } from '@stewardry/contract/budget';
import { sql } from 'kysely';
import { logActivity } from '#modules/institution';
import { conflict, invalid, type OrgContext } from '#platform';
import { saveBudgetLines } from './save-lines';

export async function copyPreviousYear(
  ctx: OrgContext,
  input: BudgetCopyInput,
): Promise<{ created: number }> {
  const { fiscalYear } = input;
  const factor = decimal(input.percentChange ?? 0)
    .div(100)
    .plus(1);
  if (factor.lt(0)) throw invalid('percentChange', 'common.tooSmall', { limit: -100 });

  const { rows } = await sql<Omit<BudgetLineInput, 'fiscalYear'>>`
    select b.account_id, b.department_id, b.amount from budget_lines b
    join accounts a on a.org_id = b.org_id and a.id = b.account_id and not a.archived
    left join departments d on d.org_id = b.org_id and d.id = b.department_id
    where b.org_id = ${ctx.org.id} and b.fiscal_year = ${fiscalYear - 1} and d.archived is not true
      and not exists (
        select from budget_lines had where had.org_id = b.org_id and had.fiscal_year = ${fiscalYear}
          and had.account_id = b.account_id and had.department_id is not distinct from b.department_id)`.execute(
    ctx.db,
  );
  if (rows.length === 0) throw conflict('budget.nothingToCopy', { year: fiscalYear - 1 });

  const copies = rows.map((row) => ({
    ...row,
    fiscalYear,
    amount: lineValue(factor, row.amount, ctx.org.minorUnit).toFixed(),
  }));
  await saveBudgetLines(ctx, copies);
  await logActivity(ctx, 'budget.log.copied', {
    params: { fiscalYear, percent: input.percentChange ?? 0 },
    after: { lines: rows.length },
  });
  return { created: rows.length };
}
