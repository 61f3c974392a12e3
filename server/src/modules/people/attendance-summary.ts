import { monthEnd, monthStart, type Day, type DayRange, type Page } from '@stewardry/contract';
import type {
  AttendanceMonthQuery,
  AttendanceTally,
  DepartmentTallies,
  EmployeeMonth,
  EmployeeTally,
} from '@stewardry/contract/people';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { fetchPage, isOneOf, matches, type OrgContext } from '#platform';
import { listAttendance } from './attendance-queries';
import { BY_NAME, employeesOf, getEmployee, WHO } from './employee-queries';
import { workedBetween } from './employment';

const NOTHING_RECORDED: AttendanceTally = { present: 0, absent: 0, leave: 0, hours: '0' };

function daysOf(month: Day): DayRange {
  return { from: monthStart(month), to: monthEnd(month) };
}

/** A subquery of days and minutes per employee. */
function perEmployee(
  { org }: OrgContext,
  { from, to }: DayRange,
  only: RawBuilder<SqlBool> = sql.lit(true),
): RawBuilder<unknown> {
  return sql`(
    select employee_id, coalesce(sum(minutes), 0) as minutes,
      count(*) filter (where status = 'present')::integer as present,
      count(*) filter (where status = 'absent')::integer as absent,
      count(*) filter (where status = 'leave')::integer as leave
    from attendance
    where org_id = ${org.id} and date between ${from} and ${to} and ${only}
    group by employee_id)`;
}

async function talliesOf(
  ctx: OrgContext,
  days: DayRange,
  employeeIds: string[],
): Promise<(employeeId: string) => AttendanceTally> {
  const { rows } = await sql<AttendanceTally & { employeeId: string }>`
    select employee_id, present, absent, leave, round(minutes / 60.0, 2) as hours
    from ${perEmployee(ctx, days, isOneOf('employeeId', employeeIds))} tallies`.execute(ctx.db);
  const tallies = new Map(rows.map(({ employeeId, ...tally }) => [employeeId, tally]));
  return (employeeId) => tallies.get(employeeId) ?? NOTHING_RECORDED;
}

export async function attendanceByEmployee(
  ctx: OrgContext,
  query: AttendanceMonthQuery,
): Promise<Page<EmployeeTally>> {
  const days = daysOf(query.month);
  const employees = employeesOf(ctx, query.departmentId)
    .select(['e.id', ...WHO])
    .where(matches('e.search', query.q))
    .where(
      sql<SqlBool>`(${workedBetween(days)} or (
        select true from attendance a
        where a.org_id = e.org_id and a.employee_id = e.id
          and a.date between ${days.from} and ${days.to} limit 1))`,
    );
  const page = await fetchPage(employees, query, BY_NAME);
  const ids = page.items.map(({ id }) => id);
  const tallyOf = await talliesOf(ctx, days, ids);
  return { ...page, items: page.items.map((row) => ({ ...row, ...tallyOf(row.id) })) };
}

export async function attendanceByDepartment(
  ctx: OrgContext,
  { month }: { month: Day },
): Promise<DepartmentTallies> {
  const days = daysOf(month);
  const { rows } = await sql<DepartmentTallies['rows'][number]>`
    select d.id, d.name as department_name, count(*)::integer as employees,
      coalesce(sum(t.present), 0)::integer as present,
      coalesce(sum(t.absent), 0)::integer as absent,
      coalesce(sum(t.leave), 0)::integer as leave,
      round(coalesce(sum(t.minutes), 0) / 60.0, 2) as hours
    from employees e
    join departments d on d.org_id = e.org_id and d.id = e.department_id
    left join ${perEmployee(ctx, days)} t on t.employee_id = e.id
    where e.org_id = ${ctx.org.id} and (${workedBetween(days)} or t.employee_id is not null)
    group by grouping sets ((d.id, d.name), ())
    order by lower(d.name) nulls first`.execute(ctx.db);
  const [total = { ...NOTHING_RECORDED, employees: 0 }, ...departments] = rows;
  return { month: days.from, rows: departments, total };
}

export async function attendanceOfEmployee(
  ctx: OrgContext,
  employeeId: string,
  month: Day,
): Promise<EmployeeMonth> {
  await getEmployee(ctx, employeeId);
  const days = daysOf(month);
  const [{ items }, tallyOf] = await Promise.all([
    listAttendance(ctx, { employeeId, ...days }),
    talliesOf(ctx, days, [employeeId]),
  ]);
  return { days: items, total: tallyOf(employeeId) };
}
