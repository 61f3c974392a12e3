import type { ListQuery, Page } from '@stewardry/contract';
import type { Invitation, Member } from '@stewardry/contract/institution';
import { sql, type SelectQueryBuilder } from 'kysely';
import { getProfile, markEmailConfirmed } from '#modules/identity';
import {
  conflict,
  enterOrg,
  fetchPage,
  invalid,
  matches,
  notFound,
  sha256,
  type PublicContext,
  type Tables,
  type UserContext,
} from '#platform';
import { logActivity } from './activity';
import { getMember, invitationExpiry, NO_INVITATION, saveMember } from './members';

type Waiting = Invitation & { orgId: string };

function waitingInvitations({
  db,
  now,
}: PublicContext): SelectQueryBuilder<Tables.DB, 'memberships', Waiting> {
  return db
    .selectFrom('memberships')
    .select(['memberId as id', 'orgId', 'name as orgName', 'email', 'role'])
    .where('status', '=', 'invited')
    .where(invitationExpiry, '>', now.toISOString())
    .$castTo<Waiting>();
}

export function findInvitation(ctx: PublicContext, code: string): Promise<Waiting> {
  return waitingInvitations(ctx)
    .where('invitationHash', '=', sha256(code))
    .executeTakeFirstOrThrow(() => invalid('code', 'institution.badInvitation'));
}

/** Anyone can register an address, so an unconfirmed one is shown no invitations. */
export async function listInvitations(
  ctx: UserContext,
  query: ListQuery,
): Promise<Page<Invitation>> {
  const { email, emailConfirmed } = await getProfile(ctx);
  const invitations = waitingInvitations(ctx)
    .where('email', '=', email)
    .where(sql.lit(emailConfirmed))
    .where(matches(sql`lower(name)`, query.q));
  return fetchPage(invitations, query, { direction: 'desc', keys: [['memberId', 'uuid']] });
}

async function findListed(ctx: UserContext, id: string): Promise<Waiting> {
  const { email, emailConfirmed } = await getProfile(ctx);
  if (!emailConfirmed) throw notFound();
  return waitingInvitations(ctx)
    .where('email', '=', email)
    .where('memberId', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

async function answer(
  ctx: UserContext,
  { id, orgId }: Waiting,
  outcome: 'joined' | 'declined',
): Promise<Member> {
  await enterOrg(ctx.db, orgId);
  const invited = { ...ctx, org: { id: orgId }, member: { id } };
  const { status } = await getMember(invited, id, { lock: true });
  if (status !== 'invited') throw conflict('institution.badInvitation');
  const member = await saveMember(invited, id, {
    ...NO_INVITATION,
    ...(outcome === 'joined' ? { status: 'active', userId: ctx.user.id } : { status: 'removed' }),
  });
  await logActivity(invited, `institution.log.${outcome}`, {
    params: { role: `common.role.${member.role}` },
    link: `/members/${id}`,
  });
  return member;
}

export async function acceptByCode(ctx: UserContext, code: string): Promise<Member> {
  const invitation = await findInvitation(ctx, code);
  if (invitation.email !== ctx.user.email)
    throw invalid('code', 'institution.invitationForAnother');
  // The code went to this address alone, so it proves it.
  await markEmailConfirmed(ctx);
  return answer(ctx, invitation, 'joined');
}

export async function acceptListed(ctx: UserContext, id: string): Promise<Member> {
  return answer(ctx, await findListed(ctx, id), 'joined');
}

export async function declineListed(ctx: UserContext, id: string): Promise<Record<string, never>> {
  await answer(ctx, await findListed(ctx, id), 'declined');
  return {};
}
