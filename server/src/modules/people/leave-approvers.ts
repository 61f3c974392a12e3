import type { LeaveAction } from '@stewardry/contract/people';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { approversFor, decidableBy, memberName, type Approver } from '#modules/institution';
import type { OrgContext } from '#platform';
import { keepsPeople } from './visibility';

interface Owned {
  employeeId: string;
  ownerMemberId: string | null;
}

/** A filter on `leave_requests as l` and `employees as e`. Only administrators decide their own. */
export function decidableLeave(ctx: OrgContext): RawBuilder<SqlBool> {
  const { id, role, employeeId } = ctx.member;
  if (role === 'admin') return sql.lit(true);
  const isApprover = keepsPeople(ctx)
    ? sql`l.owner_member_id is distinct from ${id}`
    : decidableBy(ctx, 'e.departmentId', 'l.ownerMemberId');
  return sql`(${isApprover} and e.id is distinct from ${employeeId})`;
}

export function isOwnLeave({ member }: OrgContext, leave: Owned): boolean {
  return leave.employeeId === member.employeeId || leave.ownerMemberId === member.id;
}

/** Whether the caller is the right person for an action, whatever the leave's status. */
export function mayAct(
  ctx: OrgContext,
  leave: Owned & { decidable: boolean },
  action: LeaveAction,
): boolean {
  if (action === 'correct') return keepsPeople(ctx) && leave.decidable;
  if (action === 'cancel') return keepsPeople(ctx) || isOwnLeave(ctx, leave);
  return leave.decidable;
}

/** Who is asked to decide: the department's approvers, and HR. */
export async function leaveApprovers(
  ctx: OrgContext,
  { departmentId, employeeId, ownerMemberId }: Owned & { departmentId: string },
): Promise<Approver[]> {
  const members = ctx.db.selectFrom('members as m').where('m.orgId', '=', ctx.org.id);
  const [linked, officers] = await Promise.all([
    members.select('m.id').where('m.employeeId', '=', employeeId).executeTakeFirst(),
    members
      .select(['m.id', memberName('m.id').as('name')])
      .where('m.role', '=', 'hr')
      .where('m.status', '=', 'active')
      .orderBy('name')
      .execute(),
  ]);
  const approvers = await approversFor(ctx, departmentId, linked?.id ?? ownerMemberId);
  const leftOut = [linked?.id, ownerMemberId, ...approvers.map(({ id }) => id)];
  return [...approvers, ...officers.filter(({ id }) => !leftOut.includes(id))];
}
