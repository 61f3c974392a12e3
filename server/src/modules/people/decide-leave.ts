import type { LeaveDecision, LeaveDetail } from '@stewardry/contract/people';
import { conflict, type OrgContext } from '#platform';
import { isOwnLeave } from './leave-approvers';
import { getLeave } from './leave-detail';
import { lockLeaveFor, obstacleTo } from './leave-guards';
import { announceLeave } from './leave-notices';
import { fillInLeave } from './record-attendance';

const OUTCOMES = { approve: 'approved', reject: 'rejected', cancel: 'cancelled' } as const;

export async function decideLeave(
  ctx: OrgContext,
  id: string,
  decision: LeaveDecision,
  note: string | null = null,
): Promise<LeaveDetail> {
  const { leave, employee } = await lockLeaveFor(ctx, id, decision);
  const status = OUTCOMES[decision];
  if (status === 'approved') {
    const obstacle = await obstacleTo(ctx, employee, leave);
    if (obstacle) throw conflict(obstacle.key, obstacle.params);
    await fillInLeave(ctx, leave);
  }
  await ctx.db
    .updateTable('leaveRequests')
    .set({
      status,
      note,
      decidedBy: ctx.member.id,
      decidedAt: ctx.now,
      selfApproved: status === 'approved' && isOwnLeave(ctx, leave),
      version: leave.version + 1,
    })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();

  const decided = await getLeave(ctx, id);
  await announceLeave(ctx, decided, employee, {
    employee: `people.notice.${status}`,
    approvers: 'people.notice.settled',
  });
  return decided;
}
