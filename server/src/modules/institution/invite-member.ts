import { translate } from '@stewardry/contract';
import {
  INVITATION_DAYS,
  MEMBER_TRANSITIONS,
  type InvitationInput,
  type Member,
} from '@stewardry/contract/institution';
import {
  invalid,
  newId,
  newSecret,
  queueMail,
  sha256,
  writeLetter,
  type OrgContext,
} from '#platform';
import { logActivity } from './activity';
import { requireDepartments } from './departments';
import { getMember, lockMemberFor, saveMember } from './members';

async function mailInvitation(
  ctx: OrgContext,
  { email, role }: Member,
  code: string,
): Promise<void> {
  const reader = await ctx.db
    .selectFrom('users')
    .select('language')
    .where('email', '=', email)
    .executeTakeFirst();
  const { language } = reader ?? ctx;
  const params = { institution: ctx.org.name, inviter: ctx.user.name, role: `common.role.${role}` };
  const letter = writeLetter({
    to: email,
    language,
    subject: translate(language, 'institution.invitation.subject', params),
    paragraphs: [
      translate(language, 'institution.invitation.body', params),
      translate(language, 'institution.invitation.note', { days: INVITATION_DAYS }),
    ],
    action: {
      label: translate(language, 'institution.invitation.action'),
      url: `${ctx.services.publicUrl}/invite?code=${code}`,
    },
  });
  await queueMail(ctx, letter);
}

/** A removed member who is invited again keeps their id, and so their records. */
export async function inviteMember(ctx: OrgContext, input: InvitationInput): Promise<Member> {
  const { email, role, departmentId = null } = input;
  await requireDepartments(ctx, { departmentId });
  const code = newSecret();
  const invitation = {
    role,
    departmentId,
    status: 'invited',
    invitationHash: sha256(code),
    invitedAt: ctx.now,
  } as const;
  const { id } = await ctx.db
    .insertInto('members')
    .values({ orgId: ctx.org.id, id: newId(), email, ...invitation })
    .onConflict((taken) =>
      taken
        .constraint('members_email_taken')
        .doUpdateSet((eb) => ({ ...invitation, version: eb('members.version', '+', 1) }))
        .where('members.status', 'in', MEMBER_TRANSITIONS.inviteAgain),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => invalid('email', 'institution.alreadyInvited'));
  const after = await getMember(ctx, id);
  await mailInvitation(ctx, after, code);
  const params = { email, role: `common.role.${role}` };
  await logActivity(ctx, 'institution.log.invited', { params, link: `/members/${id}`, after });
  return after;
}

export async function resendInvitation(ctx: OrgContext, id: string): Promise<Member> {
  const { email } = await lockMemberFor(ctx, id, 'resend');
  const code = newSecret();
  const member = await saveMember(ctx, id, { invitationHash: sha256(code), invitedAt: ctx.now });
  await mailInvitation(ctx, member, code);
  await logActivity(ctx, 'institution.log.resent', { params: { email }, link: `/members/${id}` });
  return member;
}
