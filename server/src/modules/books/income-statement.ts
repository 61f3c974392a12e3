import { monthEnd, plusMonths, type Day } from '@stewardry/contract';
import {
  NO_DEPARTMENT,
  type IncomeStatement,
  type IncomeStatementQuery,
  type StatementColumn,
} from '@stewardry/contract/books';
import { sql } from 'kysely';
import { invalid, type OrgContext } from '#platform';
import { allAccounts } from './accounts';
import { postedSums, sumsByAccount } from './posted-sums';
import { statementSection, surplusOf, type Nets } from './statement-section';

type FilledColumn = StatementColumn & { nets: Nets };
type DepartmentChoice = Pick<StatementColumn, 'departmentId' | 'departmentName'>;

/** Every department by name, and then the lines that have none. */
async function departmentChoices({ db, org }: OrgContext): Promise<DepartmentChoice[]> {
  const departments = await db
    .selectFrom('departments')
    .select(['id as departmentId', 'name as departmentName'])
    .where('orgId', '=', org.id)
    .orderBy('search')
    .execute();
  return [...departments, { departmentId: NO_DEPARTMENT, departmentName: null }];
}

async function filled(ctx: OrgContext, column: StatementColumn): Promise<FilledColumn> {
  return { ...column, nets: await sumsByAccount(ctx, column) };
}

/** A month's last day stays its last, so that a leap day isn't dropped. */
function lastDayYearBefore(day: Day): Day {
  const earlier = plusMonths(day, -12);
  return day === monthEnd(day) ? monthEnd(earlier) : earlier;
}

function besideYearBefore(ctx: OrgContext, period: StatementColumn): Promise<FilledColumn[]> {
  const columns = [period];
  if (period.from && period.to) {
    const days = { from: plusMonths(period.from, -12), to: lastDayYearBefore(period.to) };
    columns.push({ ...period, ...days, kind: 'previous' });
  }
  return Promise.all(columns.map((column) => filled(ctx, column)));
}

async function splitByDepartment(
  ctx: OrgContext,
  period: StatementColumn,
  departments: readonly DepartmentChoice[],
): Promise<FilledColumn[]> {
  const { rows } = await sql<Nets[number] & { departmentId: string | null }>`
    select account_id, department_id, sum(debit) - sum(credit) as net
    from ${postedSums(ctx, period)} sums
    where account_id in (
      select id from accounts where org_id = ${ctx.org.id} and type in ('income', 'expense'))
    group by account_id, department_id having sum(debit) + sum(credit) > 0`.execute(ctx.db);
  const columns = departments.map((department): FilledColumn => {
    const nets = rows.filter(
      (row) => (row.departmentId ?? NO_DEPARTMENT) === department.departmentId,
    );
    return { ...period, ...department, kind: 'department', nets };
  });
  return [{ ...period, nets: rows }, ...columns.filter(({ nets }) => nets.length > 0)];
}

export async function incomeStatement(
  ctx: OrgContext,
  { from = null, to = null, departmentId = null, byDepartment }: IncomeStatementQuery,
): Promise<IncomeStatement> {
  const [accounts, departments] = await Promise.all([allAccounts(ctx), departmentChoices(ctx)]);
  const department = departmentId
    ? departments.find((choice) => choice.departmentId === departmentId)
    : { departmentId, departmentName: null };
  if (!department) throw invalid('departmentId', 'common.unknownRecord');
  const period: StatementColumn = { kind: 'period', from, to, ...department };
  const columns = await (byDepartment
    ? splitByDepartment(ctx, period, departments)
    : besideYearBefore(ctx, period));
  const figures = columns.map(({ nets }) => nets);
  return {
    from,
    to,
    columns,
    income: statementSection(accounts, 'income', figures),
    expenses: statementSection(accounts, 'expense', figures),
    surplus: figures.map((nets) => surplusOf(accounts, nets).toFixed()),
  };
}
