import {
  periodEnd,
  periodStartOf,
  scorePercent,
  type TeamQuery,
  type TeamScores,
} from '@stewardry/contract/performance';
import { sql } from 'kysely';
import { BY_NAME, employeeScope, employeesOf, keepsPeople, workedBetween } from '#modules/people';
import { fetchPage, matches, type OrgContext } from '#platform';
import { getKpi } from './kpis';
import { scoringRights } from './scorers';

/** Those to whom the KPI applies, and anyone else who has a score for the period. */
export async function getTeamScores(
  ctx: OrgContext,
  kpiId: string,
  query: TeamQuery,
): Promise<TeamScores> {
  const [kpi, { visible }, mayScore] = await Promise.all([
    getKpi(ctx, kpiId),
    employeeScope(ctx),
    scoringRights(ctx),
  ]);
  const from = periodStartOf(query.periodStart, kpi.period, ctx.org.fiscalStartMonth);
  const applies = kpi.departmentId ? sql`e.department_id = ${kpi.departmentId}` : sql.lit(true);
  const worked = workedBetween({ from, to: periodEnd(from, kpi.period) });
  const missing = sql<boolean>`(s.value is null and ${worked})`;

  let team = employeesOf(ctx, query.departmentId)
    .leftJoin('kpiScores as s', (join) =>
      join
        .onRef('s.orgId', '=', 'e.orgId')
        .onRef('s.employeeId', '=', 'e.id')
        .on('s.kpiId', '=', kpiId)
        .on('s.periodStart', '=', from),
    )
    .where(visible)
    // Someone who was entered after the period may still be scored for it, but isn't missing.
    .where(
      sql<boolean>`(s.value is not null or ${applies} and (${worked} or e.status = 'active'))`,
    );
  if (!keepsPeople(ctx)) team = team.where('e.id', 'is distinct from', ctx.member.employeeId);

  const lines = team
    .select(['e.id', 'e.departmentId', 'e.fullName as employeeName', 'e.jobTitle'])
    .select(['s.value', 's.target', missing.as('missing')])
    .where(matches('e.search', query.q))
    .where(query.missing ? missing : sql.lit(true));
  const [page, totals] = await Promise.all([
    fetchPage(lines, query, BY_NAME),
    team
      .select([
        sql<number>`count(s.value)::integer`.as('scored'),
        sql<number>`count(*) filter (where ${missing})::integer`.as('missing'),
        sql<string | null>`round(avg(s.value * 100 / s.target), 2)`.as('averagePercent'),
      ])
      .executeTakeFirstOrThrow(),
  ]);

  const items = page.items.map((line) => {
    const target = line.target ?? kpi.target;
    const percent = line.value === null ? null : scorePercent(line.value, target);
    return { ...line, target, percent, mayScore: !kpi.archived && mayScore(line) };
  });
  return { ...page, items, totals };
}
