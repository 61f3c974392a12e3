import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OrgContext } from '#platform';
import { memberName } from './names';

export interface Approver {
  id: string;
  name: string;
}

// A department's approvers are its named manager, whatever their role, and its own managers.
const departmentApprovers = sql`(
  select d.id as department_id, m.id as member_id
  from departments d
  join members m on m.org_id = d.org_id and m.id = d.manager_member_id and m.status = 'active'
  where d.org_id = current_org()
  union
  select department_id, id from members
  where org_id = current_org() and role = 'manager' and status = 'active'
    and department_id is not null)`;

/** The ids of the departments for which the caller decides. */
export async function departmentsApprovedBy({ db, member }: OrgContext): Promise<string[]> {
  const { rows } = await sql<{ departmentId: string }>`
    select department_id from ${departmentApprovers} a where member_id = ${member.id}`.execute(db);
  return rows.map((row) => row.departmentId);
}

/** Who is asked to decide: the department's approvers but the author, or else administrators. */
export async function approversFor(
  { db, org }: OrgContext,
  departmentId: string | null,
  authorId: string | null,
): Promise<Approver[]> {
  const { rows } = await sql<Approver>`
    with own as (
      select member_id from ${departmentApprovers} a
      where department_id = ${departmentId} and member_id is distinct from ${authorId})
    select m.id, ${memberName('m.id')} as name from members m
    where m.org_id = ${org.id} and m.status = 'active'
      and (m.id in (table own) or m.role = 'admin' and not exists (table own))
    order by name`.execute(db);
  return rows;
}

/** Administrators may decide anything, their own too. Others decide for their departments. */
export async function mayDecide(
  ctx: OrgContext,
  departmentId: string | null,
  authorId: string | null,
): Promise<boolean> {
  if (ctx.member.role === 'admin') return true;
  const approvers = await approversFor(ctx, departmentId, authorId);
  return approvers.some(({ id }) => id === ctx.member.id);
}

/** `mayDecide` as a filter on rows. */
export function decidableBy(
  { member }: OrgContext,
  departmentColumn: string,
  authorColumn: string,
): RawBuilder<SqlBool> {
  if (member.role === 'admin') return sql.lit(true);
  return sql`(${sql.ref(authorColumn)} is distinct from ${member.id}
    and ${sql.ref(departmentColumn)} in
      (select department_id from ${departmentApprovers} a where member_id = ${member.id}))`;
}
