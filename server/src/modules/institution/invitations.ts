import { translate } from '@stewardry/contract';
import type { InvitationInput, Member } from '@stewardry/contract/institution';
import type { NotNull } from 'kysely';
import {
  enterOrg,
  explainViolation,
  invalid,
  newId,
  newSecret,
  queueMail,
  sha256,
  writeLetter,
  type OrgContext,
  type UserContext,
} from '#platform';
import { logActivity } from './activity';
import { requireDepartments } from './departments';
import { getMember } from './members';

async function mailInvitation(
  ctx: OrgContext,
  { email, role }: Member,
  code: string,
): Promise<void> {
  const { language } = ctx;
  const params = { institution: ctx.org.name, inviter: ctx.user.name, role: `common.role.${role}` };
  const letter = writeLetter({
    to: email,
    language,
    subject: translate(language, 'institution.invitation.subject', params),
    paragraphs: [translate(language, 'institution.invitation.body', params)],
    action: {
      label: translate(language, 'institution.invitation.action'),
      url: `${ctx.services.publicUrl}/invite?code=${code}`,
    },
  });
  await queueMail(ctx, letter);
}

export async function inviteMember(ctx: OrgContext, input: InvitationInput): Promise<Member> {
  await requireDepartments(ctx, { departmentId: input.departmentId });
  const [id, code] = [newId(), newSecret()];
  const invitation = {
    status: 'invited',
    invitationHash: sha256(code),
    invitedAt: ctx.now,
  } as const;
  await ctx.db
    .insertInto('members')
    .values({ orgId: ctx.org.id, id, ...input, ...invitation })
    .execute()
    .catch(
      explainViolation({
        members_email_taken: () => invalid('email', 'institution.alreadyInvited'),
      }),
    );
  const member = await getMember(ctx, id);
  await mailInvitation(ctx, member, code);
  const params = { email: member.email, role: `common.role.${member.role}` };
  await logActivity(ctx, 'institution.log.invited', { params, after: input });
  return member;
}

export async function acceptInvitation(ctx: UserContext, code: string): Promise<Member> {
  const { db, user } = ctx;
  const { orgId, memberId } = await db
    .selectFrom('memberships')
    .select(['orgId', 'memberId'])
    .where('invitationHash', '=', sha256(code))
    .where('email', '=', user.email)
    .where('status', '=', 'invited')
    .$narrowType<{ orgId: NotNull; memberId: NotNull }>()
    .executeTakeFirstOrThrow(() => invalid('code', 'institution.badInvitation'));
  await enterOrg(db, orgId);
  await db
    .updateTable('members')
    .set((eb) => ({
      status: 'active',
      userId: user.id,
      invitationHash: null,
      version: eb('version', '+', 1),
    }))
    .where('orgId', '=', orgId)
    .where('id', '=', memberId)
    .execute();
  const org = { id: orgId };
  const member = await getMember({ db, org }, memberId);
  const params = { role: `common.role.${member.role}` };
  await logActivity({ ...ctx, org, member }, 'institution.log.joined', { params });
  return member;
}
