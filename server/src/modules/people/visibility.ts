import { can } from '@stewardry/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { departmentsApprovedBy } from '#modules/institution';
import { isOneOf, type OrgContext } from '#platform';

export function keepsPeople({ member }: OrgContext): boolean {
  return can(member.role, 'people.keep');
}

/**
 * A filter on `employees as e` for those whose record, leave, attendance and scores the caller may
 * read: everyone for HR and administrators, else themselves and the departments they decide for.
 */
export async function employeeScope(ctx: OrgContext): Promise<{ visible: RawBuilder<SqlBool> }> {
  if (keepsPeople(ctx)) return { visible: sql.lit(true) };
  const inTeam = isOneOf('e.departmentId', await departmentsApprovedBy(ctx));
  return { visible: sql`(e.id = ${ctx.member.employeeId} or ${inTeam})` };
}
