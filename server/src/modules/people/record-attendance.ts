import type {
  Attendance,
  AttendanceInput,
  LeaveDates,
  MarkRestInput,
} from '@stewardry/contract/people';
import { sql } from 'kysely';
import { requireDepartments } from '#modules/institution';
import type { OrgContext } from '#platform';
import { getAttendance } from './attendance-queries';
import { employeesOf } from './employee-queries';
import { lockEmployee, requireEmployedOn, workedBetween } from './employment';

/** What the input leaves out stays as it was, so a check-out can follow its check-in. */
export async function recordAttendance(
  ctx: OrgContext,
  { employeeId, date, ...input }: AttendanceInput,
): Promise<Attendance> {
  const { db, org } = ctx;
  requireEmployedOn(await lockEmployee(ctx, employeeId), 'date', date);
  const earlier = await db
    .selectFrom('attendance')
    .select(['status', 'leaveId'])
    .where('orgId', '=', org.id)
    .where('employeeId', '=', employeeId)
    .where('date', '=', date)
    .executeTakeFirst();

  const hasTimes = Boolean(input.checkIn ?? input.checkOut);
  const status = input.status ?? (hasTimes || !earlier ? 'present' : earlier.status);
  const day = {
    status,
    checkIn: status === 'present' ? input.checkIn : null,
    checkOut: status === 'present' ? input.checkOut : null,
    leaveId: status === 'leave' ? earlier?.leaveId : null,
  };
  const { id } = await db
    .insertInto('attendance')
    .values({ orgId: org.id, employeeId, date, ...day })
    .onConflict((conflict) => conflict.columns(['orgId', 'employeeId', 'date']).doUpdateSet(day))
    .returning('id')
    .executeTakeFirstOrThrow();
  return getAttendance(ctx, id);
}

export async function markRestPresent(
  ctx: OrgContext,
  { date, departmentId, checkIn = null, checkOut = null }: MarkRestInput,
): Promise<{ marked: number }> {
  await requireDepartments(ctx, { departmentId });
  const expected = employeesOf(ctx, departmentId)
    .select('e.id')
    .where(workedBetween({ from: date, to: date }));
  // In order of id, so that two such calls wait for each other and don't deadlock.
  const { numAffectedRows } = await sql`
    insert into attendance (org_id, employee_id, date, status, check_in, check_out)
    select ${ctx.org.id}, id, ${date}, 'present', ${checkIn}, ${checkOut}
    from ${expected} expected order by id
    on conflict (org_id, employee_id, date) do nothing`.execute(ctx.db);
  return { marked: Number(numAffectedRows) };
}

/** Puts approved leave on its days that have no row yet, and takes it off days it no longer has. */
export async function fillInLeave(
  { db, org }: OrgContext,
  { id, employeeId, fromDate, toDate }: LeaveDates & { id: string; employeeId: string },
): Promise<void> {
  await sql`
    with released as (
      delete from attendance
      where org_id = ${org.id} and employee_id = ${employeeId} and leave_id = ${id}
        and date not between ${fromDate} and ${toDate})
    insert into attendance (org_id, employee_id, date, status, leave_id)
    select ${org.id}, ${employeeId}, ${fromDate}::date + n, 'leave', ${id}
    from generate_series(0, ${toDate}::date - ${fromDate}::date) n
    on conflict (org_id, employee_id, date) do nothing`.execute(db);
}
