import { allows } from '@stewardry/contract';
import { LEAVE_ACTIONS, LEAVE_TRANSITIONS, type LeaveDetail } from '@stewardry/contract/people';
import { memberName } from '#modules/institution';
import { fetchPage, type OrgContext } from '#platform';
import { leaveApprovers, mayAct } from './leave-approvers';
import { allowanceExcess } from './leave-balance';
import { BY_FIRST_DAY, findLeave, leaveOf, type StoredLeave } from './leave-queries';

const ALSO_AWAY_SHOWN = 20;

function othersAway(ctx: OrgContext, leave: StoredLeave): Promise<LeaveDetail['alsoAway']> {
  const others = leaveOf(ctx, leave.departmentId)
    .select(['l.id', 'e.fullName as employeeName', 'l.fromDate', 'l.toDate', 'l.status'])
    .where('l.employeeId', '<>', leave.employeeId)
    .where('l.status', 'in', ['pending', 'approved'])
    .where('l.toDate', '>=', leave.fromDate)
    .where('l.fromDate', '<=', leave.toDate);
  return fetchPage(others, { limit: ALSO_AWAY_SHOWN }, { direction: 'asc', keys: BY_FIRST_DAY });
}

function correctionsOf({ db, org }: OrgContext, id: string): Promise<LeaveDetail['corrections']> {
  return db
    .selectFrom('leaveCorrections as c')
    .selectAll('c')
    .select(memberName('c.correctedBy').as('correctedByName'))
    .where('c.orgId', '=', org.id)
    .where('c.leaveId', '=', id)
    .orderBy('c.at')
    .orderBy('c.id')
    .execute();
}

export async function getLeave(ctx: OrgContext, id: string): Promise<LeaveDetail> {
  const leave = await findLeave(ctx, id);
  const pending = leave.status === 'pending';
  const [approvers, overAllowance, alsoAway, corrections] = await Promise.all([
    pending ? leaveApprovers(ctx, leave) : [],
    pending && leave.type === 'annual' ? allowanceExcess(ctx, leave) : [],
    pending && leave.decidable ? othersAway(ctx, leave) : null,
    correctionsOf(ctx, id),
  ]);
  const actions = LEAVE_ACTIONS.filter(
    (action) => allows(LEAVE_TRANSITIONS, leave.status, action) && mayAct(ctx, leave, action),
  );
  const waitingFor = approvers.map(({ name }) => name);
  return { ...leave, actions, waitingFor, overAllowance, alsoAway, corrections };
}
