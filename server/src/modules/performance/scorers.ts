import { departmentsApprovedBy } from '#modules/institution';
import type { OrgContext } from '#platform';

type MayScore = (employee: { id: string; departmentId: string }) => boolean;

/** A department's approvers score its people but not themselves. Administrators score anyone. */
export async function scoringRights(ctx: OrgContext): Promise<MayScore> {
  if (ctx.member.role === 'admin') return () => true;
  const departmentIds = await departmentsApprovedBy(ctx);
  return ({ id, departmentId }) =>
    id !== ctx.member.employeeId && departmentIds.includes(departmentId);
}
