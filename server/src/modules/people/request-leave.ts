import type { LeaveDetail, LeaveInput } from '@stewardry/contract/people';
import { forbidden, invalid, newId, type OrgContext } from '#platform';
import { lockEmployee } from './employment';
import { getLeave } from './leave-detail';
import { requireFreeDays } from './leave-guards';
import { announceLeave } from './leave-notices';
import { keepsPeople } from './visibility';

export async function requestLeave(ctx: OrgContext, input: LeaveInput): Promise<LeaveDetail> {
  const { db, org, member, now } = ctx;
  const employeeId = input.employeeId ?? member.employeeId;
  if (employeeId === null) {
    const advice = keepsPeople(ctx) ? 'people.noRecordCreateIt' : 'people.noRecordAskHr';
    throw invalid('employeeId', advice);
  }
  const employee = await lockEmployee(ctx, employeeId);
  if (employeeId !== member.employeeId && !keepsPeople(ctx)) throw forbidden('people.onlyOwnLeave');

  const request = { ...input, id: newId(), employeeId, reason: input.reason ?? '' };
  await requireFreeDays(ctx, employee, request);
  await db
    .insertInto('leaveRequests')
    .values({
      ...request,
      orgId: org.id,
      ownerMemberId: employee.memberId,
      requestedBy: member.id,
      requestedAt: now,
    })
    .execute();

  const leave = await getLeave(ctx, request.id);
  await announceLeave(ctx, leave, employee, {
    employee: 'people.notice.requestedForYou',
    approvers: 'people.notice.requested',
  });
  return leave;
}
