import { allows, type MessageKey, type MessageParams } from '@stewardry/contract';
import { LEAVE_TRANSITIONS, type LeaveAction, type LeaveDates } from '@stewardry/contract/people';
import { conflict, forbidden, invalid, type OrgContext } from '#platform';
import { leftBefore, lockEmployee, type Employment } from './employment';
import { isOwnLeave, mayAct } from './leave-approvers';
import { findLeave, type StoredLeave } from './leave-queries';

interface Obstacle {
  field: keyof LeaveDates;
  key: MessageKey;
  params: MessageParams;
}

/** Why a locked employee can't be on leave on these days, if anything. `id` is the leave's own. */
export async function obstacleTo(
  { db, org }: OrgContext,
  employee: Employment,
  { id, fromDate, toDate }: LeaveDates & { id: string },
): Promise<Obstacle | undefined> {
  const departure = leftBefore(employee, toDate);
  if (departure) return { field: 'toDate', key: 'people.hasLeft', params: departure };
  const approved = await db
    .selectFrom('leaveRequests')
    .select(['fromDate', 'toDate'])
    .where('orgId', '=', org.id)
    .where('employeeId', '=', employee.id)
    .where('id', '<>', id)
    .where('status', '=', 'approved')
    .where('fromDate', '<=', toDate)
    .where('toDate', '>=', fromDate)
    .orderBy('fromDate')
    .executeTakeFirst();
  if (!approved) return undefined;
  const field = approved.fromDate <= fromDate ? 'fromDate' : 'toDate';
  return { field, key: 'people.overlap', params: approved };
}

/** Refuses typed dates on the field that has to move. */
export async function requireFreeDays(...leave: Parameters<typeof obstacleTo>): Promise<void> {
  const obstacle = await obstacleTo(...leave);
  if (obstacle) throw invalid(obstacle.field, obstacle.key, obstacle.params);
}

/** Locks the leave's employee, and refuses the wrong caller or the wrong status. */
export async function lockLeaveFor(
  ctx: OrgContext,
  id: string,
  action: LeaveAction,
): Promise<{ leave: StoredLeave; employee: Employment }> {
  const employee = await lockEmployee(ctx, (await findLeave(ctx, id)).employeeId);
  // Read again: whoever held the lock may have decided it meanwhile.
  const leave = await findLeave(ctx, id);
  if (!mayAct(ctx, leave, action)) {
    throw isOwnLeave(ctx, leave) ? forbidden('people.ownLeave') : forbidden();
  }
  if (!allows(LEAVE_TRANSITIONS, leave.status, action)) {
    const key = action === 'correct' ? 'people.notApproved' : 'people.notPending';
    throw conflict(key, { status: `people.status.${leave.status}` });
  }
  return { leave, employee };
}
