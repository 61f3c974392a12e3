import type { ListQuery, Page } from '@stewardry/contract';
import type { Member } from '@stewardry/contract/institution';
import { sql } from 'kysely';
import { fetchPage, matches, notFound, type Db, type OrgContext } from '#platform';
import { departmentName, memberName } from './names';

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
  memberName('m.id').as('name'),
  departmentName('m.departmentId').as('departmentName'),
] as const;

export function listMembers(
  { db, org }: OrgContext,
  query: ListQuery & { status?: Member['status'] },
): Promise<Page<Member>> {
  const searched = sql`lower(${memberName('m.id')} || ' ' || m.email)`;
  const members = db
    .selectFrom('members as m')
    .select(COLUMNS)
    .where('m.orgId', '=', org.id)
    .where('m.status', 'in', query.status ? [query.status] : ['invited', 'active'])
    .where(matches(searched, query.q));
  return fetchPage(members, query, { direction: 'asc', keys: [[searched, 'text']] });
}

export function getMember(
  { db, org }: { db: Db; org: { id: string } },
  id: string,
): Promise<Member> {
  return db
    .selectFrom('members as m')
    .select(COLUMNS)
    .where('m.orgId', '=', org.id)
    .where('m.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}
