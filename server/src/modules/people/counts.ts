import { sql } from 'kysely';
import type { OrgContext } from '#platform';
import { employeesOf } from './employee-queries';
import { workedBetween } from './employment';
import { leaveOf, leaveToDecide } from './leave-queries';
import { employeeScope } from './visibility';

export interface PeopleCounts {
  activeEmployees: number;
  onLeaveToday: number;
  /** Due at work today, with no attendance yet. */
  unrecordedToday: number;
  myPendingLeave: number;
  leaveToDecide: number;
}

/** For Home's tiles, among the employees whom the caller may see. */
export async function peopleCounts(ctx: OrgContext): Promise<PeopleCounts> {
  const { db, member, today } = ctx;
  const { visible } = await employeeScope(ctx);
  const count = sql<number>`count(*)::integer`.as('count');
  const employees = employeesOf(ctx).where(visible).select(count);
  const leave = leaveOf(ctx).where(visible).select(count);
  return db
    .selectNoFrom([
      employees.where('e.status', '=', 'active').as('activeEmployees'),
      leave
        .where('e.status', '=', 'active')
        .where('l.status', '=', 'approved')
        .where('l.fromDate', '<=', today)
        .where('l.toDate', '>=', today)
        .as('onLeaveToday'),
      employees
        .where(workedBetween({ from: today, to: today }))
        .where(
          sql<boolean>`not exists (
            select from attendance a
            where a.org_id = e.org_id and a.employee_id = e.id and a.date = ${today})`,
        )
        .as('unrecordedToday'),
      leave
        .where('l.employeeId', '=', member.employeeId)
        .where('l.status', '=', 'pending')
        .as('myPendingLeave'),
      leaveToDecide(ctx).select(count).as('leaveToDecide'),
    ])
    .$castTo<PeopleCounts>()
    .executeTakeFirstOrThrow();
}
