import type { Page } from '@stewardry/contract';
import {
  plusPeriods,
  scorePercent,
  type Score,
  type ScoreQuery,
  type Trend,
} from '@stewardry/contract/performance';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { memberName } from '#modules/institution';
import { employeeScope, employeesOf, getEmployee } from '#modules/people';
import { fetchPage, forbidden, matches, notFound, type OrgContext, type Tables } from '#platform';

const PERIODS_IN_TREND = 24;

type WithScore = Tables.DB & { e: Tables.Employees; s: Tables.KpiScores; k: Tables.Kpis };
type ScoreRow = Omit<Score, 'percent'>;

function scoreRows(ctx: OrgContext): SelectQueryBuilder<WithScore, 'e' | 's' | 'k', ScoreRow> {
  return employeesOf(ctx)
    .innerJoin('kpiScores as s', (join) =>
      join.onRef('s.orgId', '=', 'e.orgId').onRef('s.employeeId', '=', 'e.id'),
    )
    .innerJoin('kpis as k', (join) =>
      join.onRef('k.orgId', '=', 's.orgId').onRef('k.id', '=', 's.kpiId'),
    )
    .selectAll('s')
    .select([
      'k.name as kpiName',
      'k.unit',
      'k.period',
      'e.fullName as employeeName',
      memberName('s.scoredBy').as('scoredByName'),
    ]);
}

function withPercent(row: ScoreRow): Score {
  return { ...row, percent: scorePercent(row.value, row.target) };
}

/** Employees and KPIs are each searched once, and not again for every pair of them. */
function matchesWord({ org }: OrgContext, word: string): RawBuilder<SqlBool> {
  const found = sql`org_id = ${org.id} and ${matches('search', word)}`;
  return sql`(s.employee_id in (select id from employees where ${found})
    or s.kpi_id in (select id from kpis where ${found}))`;
}

export async function listScores(ctx: OrgContext, query: ScoreQuery): Promise<Page<Score>> {
  const { visible } = await employeeScope(ctx);
  let scores = scoreRows(ctx).where(visible);
  for (const word of query.q ? query.q.split(/\s+/) : []) {
    scores = scores.where(matchesWord(ctx, word));
  }
  if (query.kpiId) scores = scores.where('s.kpiId', '=', query.kpiId);
  if (query.employeeId) scores = scores.where('s.employeeId', '=', query.employeeId);
  if (query.periodStart) scores = scores.where('s.periodStart', '=', query.periodStart);
  const page = await fetchPage(scores, query, {
    direction: 'desc',
    keys: [
      ['s.periodStart', 'date'],
      ['s.id', 'uuid'],
    ],
  });
  return { ...page, items: page.items.map(withPercent) };
}

export async function getScore(ctx: OrgContext, id: string): Promise<Score> {
  const { visible } = await employeeScope(ctx);
  const row = await scoreRows(ctx)
    .select(visible.as('visible'))
    .where('s.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (!row.visible) throw forbidden('people.notYourEmployee');
  return withPercent(row);
}

export async function getTrends(ctx: OrgContext, employeeId: string): Promise<{ trends: Trend[] }> {
  await getEmployee(ctx, employeeId);
  const rows = await scoreRows(ctx)
    .where('s.employeeId', '=', employeeId)
    .orderBy('k.archived')
    .orderBy('k.search')
    .orderBy('s.periodStart', 'desc')
    .execute();
  const trends = new Map<string, Trend>();
  for (const row of rows) {
    const trend = trends.get(row.kpiId) ?? { ...row, scores: [] };
    trends.set(row.kpiId, trend);
    const latest = trend.scores.at(-1) ?? row;
    if (row.periodStart > plusPeriods(latest.periodStart, row.period, -PERIODS_IN_TREND)) {
      trend.scores = [withPercent(row), ...trend.scores];
    }
  }
  return { trends: [...trends.values()] };
}
