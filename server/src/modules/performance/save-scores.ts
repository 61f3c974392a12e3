import {
  periodStartOf,
  type Kpi,
  type Score,
  type ScoreInput,
  type TeamScoresInput,
} from '@stewardry/contract/performance';
import { sql } from 'kysely';
import { findEmployments, requireEmployedOn } from '#modules/people';
import { conflict, forbidden, invalid, type OrgContext } from '#platform';
import { findKpi, getKpi } from './kpis';
import { getScore } from './score-queries';
import { scoringRights } from './scorers';

/** Gives the ids of the scores that it added or edited. */
async function store(
  ctx: OrgContext,
  kpi: Kpi,
  { periodStart: day, scores }: TeamScoresInput,
  employeeField: (index: number) => string,
): Promise<string[]> {
  const { db, org, member, now } = ctx;
  const periodStart = periodStartOf(day, kpi.period, org.fiscalStartMonth);
  const employeeIds = scores.map(({ employeeId }) => employeeId);
  const [employees, mayScore] = await Promise.all([
    findEmployments(ctx, employeeIds),
    scoringRights(ctx),
  ]);
  for (const [index, { employeeId, value }] of scores.entries()) {
    const employee = employees.get(employeeId);
    if (!employee) throw invalid(employeeField(index), 'common.unknownRecord');
    if (!mayScore(employee)) {
      const isCaller = employeeId === member.employeeId;
      throw forbidden(isCaller ? 'performance.ownScore' : 'performance.notYourTeam');
    }
    if (value !== null) requireEmployedOn(employee, 'periodStart', periodStart);
  }
  if (kpi.archived) throw conflict('common.archivedRecord', { name: kpi.name });

  // An edit leaves the target alone: a score keeps the one it was first given against.
  const { rows } = await sql<{ id: string }>`
    with given (employee_id, value) as (
      select * from unnest(${employeeIds}::uuid[], ${scores.map(({ value }) => value)}::numeric[])),
    taken_back as (
      delete from kpi_scores
      where org_id = ${org.id} and kpi_id = ${kpi.id} and period_start = ${periodStart}
        and employee_id in (select employee_id from given where value is null))
    insert into kpi_scores
      (org_id, kpi_id, employee_id, period_start, value, target, scored_by, scored_at, self_scored)
    select ${org.id}, ${kpi.id}, employee_id, ${periodStart}, value, ${kpi.target}, ${member.id},
      ${now}, employee_id is not distinct from ${member.employeeId}
    from given where value is not null order by employee_id
    on conflict (org_id, kpi_id, period_start, employee_id) do update
    set value = excluded.value, scored_by = excluded.scored_by, scored_at = excluded.scored_at,
      self_scored = excluded.self_scored
    returning id`.execute(db);
  return rows.map(({ id }) => id);
}

export async function saveScore(ctx: OrgContext, input: ScoreInput): Promise<Score> {
  const kpi = await findKpi(ctx, input.kpiId, 'score');
  if (!kpi) throw invalid('kpiId', 'common.unknownRecord');
  const [id] = await store(ctx, kpi, { ...input, scores: [input] }, () => 'employeeId');
  return getScore(ctx, id as string);
}

export async function saveTeamScores(
  ctx: OrgContext,
  kpiId: string,
  input: TeamScoresInput,
): Promise<Record<string, never>> {
  await store(ctx, await getKpi(ctx, kpiId, 'score'), input, (at) => `scores.${at}.employeeId`);
  return {};
}
