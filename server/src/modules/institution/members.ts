import { allows, type Page } from '@stewardry/contract';
import {
  INVITATION_DAYS,
  MEMBER_TRANSITIONS,
  type Member,
  type MemberAction,
  type MemberQuery,
} from '@stewardry/contract/institution';
import { sql } from 'kysely';
import {
  conflict,
  fetchPage,
  invalid,
  matches,
  notFound,
  type Db,
  type OrgContext,
} from '#platform';
import { departmentName } from './names';

/** Enough of a context for someone who is only now joining. */
interface InOrg {
  db: Db;
  org: { id: string };
}

export const invitationExpiry = sql<string | null>`
  invited_at + ${sql.lit(INVITATION_DAYS)} * interval '24 hours'`;

const NAME = sql<string>`coalesce(u.name, m.email)`;

const COLUMNS = [
  'm.id',
  'm.orgId',
  'm.userId',
  'm.email',
  'm.role',
  'm.departmentId',
  'm.employeeId',
  'm.status',
  'm.version',
  NAME.as('name'),
  invitationExpiry.as('invitationExpiresAt'),
  departmentName('m.departmentId').as('departmentName'),
] as const;

export function listMembers({ db, org }: OrgContext, query: MemberQuery): Promise<Page<Member>> {
  const searched = sql`lower(${NAME} || ' ' || m.email)`;
  let members = db
    .selectFrom('members as m')
    .leftJoin('users as u', 'u.id', 'm.userId')
    .select(COLUMNS)
    .where('m.orgId', '=', org.id)
    .where(matches(searched, query.q));
  if (query.role) members = members.where('m.role', '=', query.role);
  if (query.status) members = members.where('m.status', '=', query.status);
  else if (!query.withRemoved) members = members.where('m.status', '<>', 'removed');
  return fetchPage(members, query, { direction: 'asc', keys: [[searched, 'text']] });
}

function findMember({ db, org }: InOrg, id: string, lock: boolean): Promise<Member | undefined> {
  return db
    .selectFrom('members as m')
    .leftJoin('users as u', 'u.id', 'm.userId')
    .select(COLUMNS)
    .where('m.orgId', '=', org.id)
    .where('m.id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate('m'))
    .executeTakeFirst();
}

export async function getMember(ctx: InOrg, id: string, { lock = false } = {}): Promise<Member> {
  const member = await findMember(ctx, id, lock);
  if (!member) throw notFound();
  return member;
}

/** Locks a member whose status allows the action. */
export async function lockMemberFor(ctx: InOrg, id: string, action: MemberAction): Promise<Member> {
  const member = await getMember(ctx, id, { lock: true });
  if (allows(MEMBER_TRANSITIONS, member.status, action)) return member;
  throw conflict(`institution.is.${member.status}`, { name: member.name });
}

/** Locks the member that a field names, and refuses an unknown or removed one. A blank passes. */
export async function requireMember(
  ctx: InOrg,
  field: string,
  id: string | null | undefined,
): Promise<Member | undefined> {
  if (!id) return undefined;
  const member = await findMember(ctx, id, true);
  if (!member) throw invalid(field, 'common.unknownRecord');
  if (member.status !== 'removed') return member;
  throw invalid(field, 'institution.is.removed', { name: member.name });
}

type StoredChanges = Partial<
  Pick<Member, 'userId' | 'role' | 'departmentId' | 'employeeId' | 'status'> & {
    invitationHash: Buffer | null;
    invitedAt: Date | null;
  }
>;

export const NO_INVITATION = { invitationHash: null, invitedAt: null };

export async function saveMember(ctx: InOrg, id: string, changes: StoredChanges): Promise<Member> {
  await ctx.db
    .updateTable('members')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
  return getMember(ctx, id);
}
