import type { Day, DayRange } from '@stewardry/contract';
import type { Employee } from '@stewardry/contract/people';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { invalid, isOneOf, type OrgContext } from '#platform';

export type Employment = Pick<
  Employee,
  'id' | 'fullName' | 'departmentId' | 'status' | 'statusDate' | 'memberId'
>;

/** A filter on `employees as e` for those who were due at work on at least one of these days. */
export function workedBetween({
  from,
  to,
}: Record<keyof DayRange, Day | Expression<Day>>): RawBuilder<SqlBool> {
  return sql`(e.hire_date <= ${to} and (e.status = 'active'
    or e.status = 'suspended' and e.status_date > ${from}
    or e.status = 'terminated' and e.status_date >= ${from}))`;
}

/** The parameters of `people.hasLeft`, if the day lies after the employee's last. */
export function leftBefore(
  { fullName, status, statusDate }: Employment,
  day: Day,
): { name: string; date: Day } | undefined {
  const hasLeft = status === 'terminated' && statusDate !== null && statusDate < day;
  return hasLeft ? { name: fullName, date: statusDate } : undefined;
}

export function requireEmployedOn(employee: Employment, field: string, day: Day): void {
  const departure = leftBefore(employee, day);
  if (departure) throw invalid(field, 'people.hasLeft', departure);
}

export async function findEmployments(
  { db, org }: OrgContext,
  ids: readonly string[],
  { lock = false } = {},
): Promise<Map<string, Employment>> {
  const rows = await db
    .selectFrom('employees as e')
    .leftJoin('members as m', (join) =>
      join.onRef('m.orgId', '=', 'e.orgId').onRef('m.employeeId', '=', 'e.id'),
    )
    .select([
      'e.id',
      'e.fullName',
      'e.departmentId',
      'e.status',
      'e.statusDate',
      'm.id as memberId',
    ])
    .where('e.orgId', '=', org.id)
    .where(isOneOf('e.id', ids))
    .$if(lock, (query) => query.forNoKeyUpdate('e'))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** Whatever reads an employee's leave or attendance in order to change it takes this lock first. */
export async function lockEmployee(ctx: OrgContext, id: string): Promise<Employment> {
  const employee = (await findEmployments(ctx, [id], { lock: true })).get(id);
  if (!employee) throw invalid('employeeId', 'common.unknownRecord');
  return employee;
}
