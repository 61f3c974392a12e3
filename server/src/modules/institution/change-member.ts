import type { MessageKey } from '@stewardry/contract';
import type { Member, MemberChanges } from '@stewardry/contract/institution';
import { notify } from '#modules/notifications';
import {
  conflict,
  explainViolation,
  forbidden,
  invalid,
  nextVersion,
  type OrgContext,
} from '#platform';
import { logActivity } from './activity';
import { requireDepartments } from './departments';
import { getMember, lockMemberFor, NO_INVITATION, requireMember, saveMember } from './members';

const explainTakenEmployee = explainViolation({
  members_employee_taken: () => invalid('employeeId', 'institution.employeeTaken'),
});

/** Locks the administrators, so that two of them can't each leave the other as the last. */
async function requireAnotherAdministrator({ db, org }: OrgContext, id: string): Promise<void> {
  const administrators = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', org.id)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (administrators.every((other) => other.id === id)) {
    throw conflict('institution.lastAdministrator');
  }
}

function logChange(
  ctx: OrgContext,
  sentence: MessageKey,
  before: Member,
  after: Member,
): Promise<void> {
  const roles = { from: `common.role.${before.role}`, role: `common.role.${after.role}` };
  const params = { name: after.name, ...roles };
  return logActivity(ctx, sentence, { params, link: `/members/${after.id}`, before, after });
}

async function memberLinkedTo(ctx: OrgContext, employeeId: string): Promise<Member | undefined> {
  const linked = await ctx.db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', ctx.org.id)
    .where('employeeId', '=', employeeId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return linked && getMember(ctx, linked.id);
}

async function applyChanges(
  ctx: OrgContext,
  before: Member,
  changes: MemberChanges,
): Promise<Member> {
  const after = await saveMember(ctx, before.id, changes).catch(explainTakenEmployee);
  if (after.role !== before.role) {
    await logChange(ctx, 'institution.log.roleChanged', before, after);
    const params = { role: `common.role.${after.role}` };
    await notify(
      ctx,
      { memberIds: [after.id], exceptCaller: true },
      { text: 'institution.notice.roleChanged', params, link: '/profile' },
    );
  }
  if (after.departmentId !== before.departmentId) {
    await logChange(ctx, 'institution.log.memberMoved', before, after);
  }
  if (after.employeeId !== before.employeeId) {
    const sentence = after.employeeId ? 'institution.log.linked' : 'institution.log.unlinked';
    await logChange(ctx, sentence, before, after);
  }
  return after;
}

export async function updateMember(
  ctx: OrgContext,
  id: string,
  changes: MemberChanges,
): Promise<Member> {
  const { role, departmentId, employeeId } = changes;
  if (role !== undefined && role !== 'admin') await requireAnotherAdministrator(ctx, id);
  const before = await lockMemberFor(ctx, id, 'edit');
  nextVersion(before, changes.version);
  if (departmentId !== before.departmentId) await requireDepartments(ctx, { departmentId });

  // Someone who comes back under a new address takes over their employee record.
  const holder = employeeId ? await memberLinkedTo(ctx, employeeId) : undefined;
  if (holder?.status === 'removed') await applyChanges(ctx, holder, { employeeId: null });
  return applyChanges(ctx, before, changes);
}

/** Makes `memberId` the one member linked to an employee, or nobody. Refuses on `memberId`. */
export async function linkMemberToEmployee(
  ctx: OrgContext,
  employeeId: string,
  memberId: string | null,
): Promise<void> {
  const holder = await memberLinkedTo(ctx, employeeId);
  if (holder?.id === memberId) return;
  // Unlinked, they could approve their own leave and score themselves.
  if (holder?.id === ctx.member.id && ctx.member.role !== 'admin')
    throw forbidden('institution.ownLink');
  const member = await requireMember(ctx, 'memberId', memberId);
  if (member?.employeeId)
    throw invalid('memberId', 'institution.memberTaken', { name: member.name });
  if (holder) await applyChanges(ctx, holder, { employeeId: null });
  if (member) await applyChanges(ctx, member, { employeeId });
}

export async function removeMember(ctx: OrgContext, id: string): Promise<Member> {
  await requireAnotherAdministrator(ctx, id);
  const before = await lockMemberFor(ctx, id, 'remove');
  const after = await saveMember(ctx, id, { status: 'removed', ...NO_INVITATION });
  // Otherwise a later invitation, in any role, would bring back the right to approve.
  await ctx.db
    .updateTable('departments')
    .set((eb) => ({ managerMemberId: null, version: eb('version', '+', 1) }))
    .where('orgId', '=', ctx.org.id)
    .where('managerMemberId', '=', id)
    .execute();
  const wasInvited = before.status === 'invited';
  await logChange(ctx, `institution.log.${wasInvited ? 'revoked' : 'removed'}`, before, after);
  return after;
}
