import { CURRENCIES, type ListQuery, type Page } from '@stewardry/contract';
import type { Org, OrgChoices, OrgInput, OrgSummary } from '@stewardry/contract/institution';
import { sql } from 'kysely';
import { enterOrg, fetchPage, matches, newId, type OrgContext, type UserContext } from '#platform';
import { logActivity } from './activity';
import { departmentsApprovedBy } from './approvers';
import { departmentName } from './names';

/** Phones can't make these lists themselves: their Intl has neither. */
export function listOrgChoices({ language }: UserContext): Promise<OrgChoices> {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return Promise.resolve({
    currencyNames: Object.fromEntries(CURRENCIES.map((code) => [code, names.of(code) ?? code])),
    timeZones: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])],
  });
}

export function listOrgs({ db, user }: UserContext, query: ListQuery): Promise<Page<OrgSummary>> {
  const lowerName = sql`lower(name)`;
  const orgs = db
    .selectFrom('memberships')
    .select([
      'orgId as id',
      'name',
      'currency',
      'fiscalStartMonth',
      'timeZone',
      'createdAt',
      'role',
    ])
    .where('userId', '=', user.id)
    .where('status', '=', 'active')
    .where(matches(lowerName, query.q))
    .$castTo<OrgSummary>();
  return fetchPage(orgs, query, {
    direction: 'asc',
    keys: [
      [lowerName, 'text'],
      ['orgId', 'uuid'],
    ],
  });
}

export async function createOrg(ctx: UserContext, input: OrgInput): Promise<OrgSummary> {
  const { db, user, now } = ctx;
  const orgId = newId();
  await enterOrg(db, orgId);
  const org = await db
    .insertInto('orgs')
    .values({ id: orgId, ...input, timeZone: input.timeZone ?? 'UTC', createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const member = { id: newId(), role: 'admin', status: 'active' } as const;
  await db
    .insertInto('members')
    .values({ ...member, orgId, userId: user.id, email: user.email })
    .execute();
  await logActivity({ ...ctx, org, member }, 'institution.log.created', {
    params: { name: org.name },
    after: input,
  });
  return { ...org, role: member.role };
}

export async function getOrg(ctx: OrgContext): Promise<Org> {
  const { id: memberId, role, departmentId, employeeId } = ctx.member;
  const [{ myDepartment, ...org }, approvesFor] = await Promise.all([
    ctx.db
      .selectFrom('orgs as o')
      .innerJoin('members as m', 'm.orgId', 'o.id')
      .selectAll('o')
      .select(departmentName('m.departmentId').as('myDepartment'))
      .where('o.id', '=', ctx.org.id)
      .where('m.id', '=', memberId)
      .executeTakeFirstOrThrow(),
    departmentsApprovedBy(ctx),
  ]);
  const place = { departmentId, departmentName: myDepartment, employeeId, approvesFor };
  return { ...org, role, me: { memberId, name: ctx.user.name, ...place } };
}
