import { dayIn, minorUnitOf, type Role } from '@stewardry/contract';
import { sql } from 'kysely';
import type { OrgContext, PublicContext, UserContext } from '../context';
import { forbidden, Refusal } from '../refusal';
import { sha256 } from '../secrets';
import type { Caller } from './recent-callers';

type CallerRow = Omit<OrgContext['org'], 'id' | 'minorUnit'> & {
  userId: string;
  email: string;
  userName: string;
  signInId: string;
  memberId: string | null;
  role: Role;
  departmentId: string | null;
  employeeId: string | null;
};

async function findCaller(
  { db, now }: PublicContext,
  authorization: string | undefined,
  orgId: string | null,
): Promise<CallerRow> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  const { rows } = await sql<CallerRow>`
    select u.id as user_id, u.email, coalesce(u.name, u.email) as user_name, t.sign_in_id,
      m.id as member_id, m.role, m.department_id, m.employee_id,
      o.name, o.address, o.currency, o.fiscal_start_month, o.time_zone, o.approval_threshold
    from access_tokens t
    join users u on u.id = t.user_id
    left join members m on m.org_id = ${orgId} and m.user_id = u.id and m.status = 'active'
    left join orgs o on o.id = m.org_id
    where t.hash = ${sha256(token)} and t.expires_at > ${now}`.execute(db);
  if (!rows[0]) throw new Refusal(401, 'common.signInNeeded');
  return rows[0];
}

function userOf({ userId, email, userName, signInId }: CallerRow): UserContext['user'] {
  return { id: userId, email, name: userName, signInId };
}

export async function identifyUser(
  ctx: PublicContext,
  authorization: string | undefined,
): Promise<UserContext> {
  return { ...ctx, user: userOf(await findCaller(ctx, authorization, null)) };
}

export function asMember(ctx: PublicContext, caller: Caller): OrgContext {
  return { ...ctx, ...caller, today: dayIn(caller.org.timeZone, ctx.now) };
}

export async function identifyMember(
  ctx: PublicContext,
  authorization: string | undefined,
  orgId: string | null,
): Promise<OrgContext> {
  const caller = await findCaller(ctx, authorization, orgId);
  const { memberId, role, departmentId, employeeId } = caller;
  if (orgId === null || memberId === null) throw forbidden('common.notAMember');
  const { name, address, currency, fiscalStartMonth, timeZone, approvalThreshold } = caller;
  const settings = { name, address, currency, fiscalStartMonth, timeZone, approvalThreshold };
  return asMember(ctx, {
    user: userOf(caller),
    org: { id: orgId, minorUnit: minorUnitOf(currency), ...settings },
    member: { id: memberId, role, departmentId, employeeId },
  });
}
