import type { Page } from '@stewardry/contract';
import type { Employee, EmployeeQuery } from '@stewardry/contract/people';
import { sql, type SelectQueryBuilder } from 'kysely';
import { departmentName } from '#modules/institution';
import {
  fetchPage,
  forbidden,
  matches,
  notFound,
  type OrgContext,
  type PageOrder,
  type Tables,
} from '#platform';
import { employeeScope, keepsPeople } from './visibility';

type WithEmployee = Tables.DB & { e: Tables.Employees };
type EmployeeRow = Employee & { monthlySalary: string };

/** The order of every list of `employees as e`. */
export const BY_NAME = {
  direction: 'asc',
  keys: [
    ['e.search', 'text'],
    ['e.id', 'uuid'],
  ],
} as const satisfies PageOrder<WithEmployee, 'e'>;

/** For a select list: who `employees as e` is. */
export const WHO = [
  'e.fullName as employeeName',
  'e.number as employeeNumber',
  departmentName<string>('e.departmentId').as('departmentName'),
] as const;

/** The institution's employees as `e`, narrowed to a department where one is given. */
export function employeesOf(
  { db, org }: OrgContext,
  departmentId?: string | null,
): SelectQueryBuilder<WithEmployee, 'e', object> {
  const everyone = db.selectFrom('employees as e').where('e.orgId', '=', org.id);
  return departmentId ? everyone.where('e.departmentId', '=', departmentId) : everyone;
}

function employeeRecords(
  ctx: OrgContext,
  departmentId?: string | null,
): SelectQueryBuilder<WithEmployee, 'e', EmployeeRow> {
  return employeesOf(ctx, departmentId)
    .leftJoin('members as m', (join) =>
      join.onRef('m.orgId', '=', 'e.orgId').onRef('m.employeeId', '=', 'e.id'),
    )
    .selectAll('e')
    .select([
      departmentName<string>('e.departmentId').as('departmentName'),
      'm.id as memberId',
      'm.email as memberEmail',
      sql<boolean>`m.status is not distinct from 'removed'`.as('memberRemoved'),
      sql<string | null>`(
        select max(l.to_date) from leave_requests l
        where l.org_id = e.org_id and l.employee_id = e.id and l.status = 'approved'
          and e.status = 'active' and ${ctx.today} between l.from_date and l.to_date
        group by l.employee_id)`.as('onLeaveUntil'),
    ]);
}

function asSeenBy(ctx: OrgContext, { monthlySalary, ...employee }: EmployeeRow): Employee {
  const readsSalary = keepsPeople(ctx) || employee.id === ctx.member.employeeId;
  return readsSalary ? { ...employee, monthlySalary } : employee;
}

export async function listEmployees(
  ctx: OrgContext,
  query: EmployeeQuery,
): Promise<Page<Employee>> {
  const { visible } = await employeeScope(ctx);
  let employees = employeeRecords(ctx, query.departmentId)
    .where(visible)
    .where(matches('e.search', query.q));
  if (query.status) employees = employees.where('e.status', '=', query.status);
  const page = await fetchPage(employees, query, BY_NAME);
  return { ...page, items: page.items.map((row) => asSeenBy(ctx, row)) };
}

export async function getEmployee(ctx: OrgContext, id: string): Promise<Employee> {
  const { visible } = await employeeScope(ctx);
  const row = await employeeRecords(ctx)
    .select(visible.as('visible'))
    .where('e.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (!row.visible) throw forbidden('people.notYourEmployee');
  return asSeenBy(ctx, row);
}
