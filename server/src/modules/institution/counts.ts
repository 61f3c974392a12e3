import { sql } from 'kysely';
import type { OrgContext } from '#platform';

export interface InstitutionCounts {
  members: number;
  invited: number;
  departments: number;
}

export function institutionCounts({ db, org }: OrgContext): Promise<InstitutionCounts> {
  const departments = sql<number>`
    (select count(*)::int from departments where org_id = ${org.id} and not archived)`;
  return db
    .selectFrom('members')
    .select([
      sql<number>`count(*) filter (where status = 'active')::int`.as('members'),
      sql<number>`count(*) filter (where status = 'invited')::int`.as('invited'),
      departments.as('departments'),
    ])
    .where('orgId', '=', org.id)
    .executeTakeFirstOrThrow();
}
