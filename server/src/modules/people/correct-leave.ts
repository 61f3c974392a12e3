import type { LeaveCorrection, LeaveDetail } from '@stewardry/contract/people';
import { logActivity } from '#modules/institution';
import { invalid, newId, nextVersion, type OrgContext } from '#platform';
import { getLeave } from './leave-detail';
import { lockLeaveFor, requireFreeDays } from './leave-guards';
import { announceLeave } from './leave-notices';
import { fillInLeave } from './record-attendance';

export async function correctLeave(
  ctx: OrgContext,
  id: string,
  { fromDate, toDate, reason, version: editedVersion }: LeaveCorrection,
): Promise<LeaveDetail> {
  const { db, org, member, now } = ctx;
  const { leave, employee } = await lockLeaveFor(ctx, id, 'correct');
  const version = nextVersion(leave, editedVersion);
  if (fromDate === leave.fromDate && toDate === leave.toDate) {
    throw invalid('toDate', 'people.sameDates');
  }
  const moved = { id, employeeId: employee.id, fromDate, toDate };
  await requireFreeDays(ctx, employee, moved);

  await Promise.all([
    db
      .updateTable('leaveRequests')
      .set({ fromDate, toDate, version })
      .where('orgId', '=', org.id)
      .where('id', '=', id)
      .execute(),
    db
      .insertInto('leaveCorrections')
      .values({
        orgId: org.id,
        leaveId: id,
        id: newId(),
        earlierFromDate: leave.fromDate,
        earlierToDate: leave.toDate,
        reason,
        correctedBy: member.id,
        at: now,
      })
      .execute(),
    fillInLeave(ctx, moved),
    logActivity(ctx, 'people.log.leaveCorrected', {
      params: { name: employee.fullName, reason },
      link: `/leave/${id}`,
      before: { fromDate: leave.fromDate, toDate: leave.toDate },
      after: { fromDate, toDate },
    }),
  ]);

  const corrected = await getLeave(ctx, id);
  await announceLeave(ctx, corrected, employee, { employee: 'people.notice.corrected' });
  return corrected;
}
