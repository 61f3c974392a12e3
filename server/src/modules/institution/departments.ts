import type { Page } from '@stewardry/contract';
import type {
  Department,
  DepartmentChanges,
  DepartmentInput,
  DepartmentQuery,
} from '@stewardry/contract/institution';
import {
  conflict,
  explainViolation,
  fetchPage,
  invalid,
  isOneOf,
  matches,
  newId,
  nextVersion,
  notFound,
  type OrgContext,
} from '#platform';
import { logActivity } from './activity';
import { requireMember } from './members';
import { memberName } from './names';

const COLUMNS = [
  'd.id',
  'd.orgId',
  'd.name',
  'd.managerMemberId',
  'd.archived',
  'd.version',
  memberName<string | null>('d.managerMemberId').as('managerName'),
] as const;

const explainRefusal = explainViolation({
  departments_name_taken: () => invalid('name', 'institution.departmentNameTaken'),
  needed_by_open_order: () => conflict('common.neededByOpenOrder'),
});

export function listDepartments(
  { db, org }: OrgContext,
  query: DepartmentQuery,
): Promise<Page<Department>> {
  const departments = db
    .selectFrom('departments as d')
    .select(COLUMNS)
    .where('d.orgId', '=', org.id)
    .where('d.archived', '=', query.archived ?? false)
    .where(matches('d.search', query.q));
  return fetchPage(departments, query, { direction: 'asc', keys: [['d.search', 'text']] });
}

export function getDepartment(
  { db, org }: OrgContext,
  id: string,
  { lock = false } = {},
): Promise<Department> {
  return db
    .selectFrom('departments as d')
    .select(COLUMNS)
    .where('d.orgId', '=', org.id)
    .where('d.id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(notFound);
}

export async function createDepartment(
  ctx: OrgContext,
  input: DepartmentInput,
): Promise<Department> {
  await requireMember(ctx, 'managerMemberId', input.managerMemberId);
  const id = newId();
  await ctx.db
    .insertInto('departments')
    .values({ orgId: ctx.org.id, id, ...input })
    .execute()
    .catch(explainRefusal);
  const after = await getDepartment(ctx, id);
  await logActivity(ctx, 'institution.log.departmentAdded', {
    params: { name: after.name },
    after,
  });
  return after;
}

export async function updateDepartment(
  ctx: OrgContext,
  id: string,
  changes: DepartmentChanges,
): Promise<Department> {
  const before = await getDepartment(ctx, id, { lock: true });
  await requireMember(ctx, 'managerMemberId', changes.managerMemberId);
  await ctx.db
    .updateTable('departments')
    .set({ ...changes, version: nextVersion(before, changes.version) })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute()
    .catch(explainRefusal);
  const after = await getDepartment(ctx, id);
  const params = { name: after.name };
  await logActivity(ctx, 'institution.log.departmentChanged', { params, before, after });
  return after;
}

/** Refuses, on its field, a department that is unknown or archived. Blank ones pass. */
export async function requireDepartments(
  { db, org }: OrgContext,
  idsByField: Record<string, string | null | undefined>,
): Promise<void> {
  const named = Object.entries(idsByField).filter((pair): pair is [string, string] => !!pair[1]);
  if (named.length === 0) return;
  const found = await db
    .selectFrom('departments')
    .select(['id', 'name', 'archived'])
    .where('orgId', '=', org.id)
    .where(isOneOf('id', [...new Set(named.map(([, id]) => id))]))
    .execute();
  for (const [field, id] of named) {
    const department = found.find((row) => row.id === id);
    if (!department) throw invalid(field, 'common.unknownRecord');
    if (department.archived)
      throw invalid(field, 'common.archivedRecord', { name: department.name });
  }
}
