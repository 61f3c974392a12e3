import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, percentOf, problem } from '../core';
import { measurement } from './kpis';
import { KPI_PERIODS } from './periods';

const MAX_SCORES_AT_ONCE = 5000;

export const scoreValue = measurement('nonNegative');

/** A target is above 0, so a score always has a percentage. It may pass 100. */
export function scorePercent(value: string, target: string): string {
  return percentOf(value, target) as string;
}

export const scoreInput = z.object({
  kpiId: field.id,
  employeeId: field.id,
  /** Any day of the period. */
  periodStart: field.day,
  value: scoreValue,
});
export type ScoreInput = z.output<typeof scoreInput>;

const teamScoresInput = z.object({
  periodStart: field.day,
  /** A null value takes the score back. */
  scores: z
    .array(z.object({ employeeId: field.id, value: scoreValue.nullable() }))
    .min(1)
    .max(MAX_SCORES_AT_ONCE)
    .refine(
      (scores) => new Set(scores.map(({ employeeId }) => employeeId)).size === scores.length,
      problem('performance.scoredTwice'),
    ),
});
export type TeamScoresInput = z.output<typeof teamScoresInput>;

const scoreQuery = listQuery.extend({
  kpiId: field.optional(field.id),
  employeeId: field.optional(field.id),
  periodStart: field.optional(field.day),
});
export type ScoreQuery = z.output<typeof scoreQuery>;

export const score = z.object({
  id: out.id,
  kpiId: out.id,
  kpiName: z.string(),
  unit: z.string(),
  period: z.enum(KPI_PERIODS),
  employeeId: out.id,
  employeeName: z.string(),
  periodStart: out.day,
  value: out.quantity,
  /** The target that the score was first given against. */
  target: out.quantity,
  percent: out.quantity,
  scoredBy: out.id,
  scoredByName: z.string(),
  selfScored: z.boolean(),
});
export type Score = z.output<typeof score>;

const teamQuery = listQuery.extend({
  periodStart: field.day,
  departmentId: field.optional(field.id),
  missing: field.flag.optional(),
});
export type TeamQuery = z.output<typeof teamQuery>;

const teamLine = z.object({
  /** The employee's. */
  id: out.id,
  employeeName: z.string(),
  jobTitle: z.string(),
  value: out.quantity.nullable(),
  target: out.quantity,
  percent: out.quantity.nullable(),
  /** Worked in the period, and has no score for it. */
  missing: z.boolean(),
  mayScore: z.boolean(),
});
export type TeamLine = z.output<typeof teamLine>;

const teamScores = pageOf(teamLine).extend({
  /** For the period and department, whatever the search. */
  totals: z.object({ scored: z.int(), missing: z.int(), averagePercent: out.quantity.nullable() }),
});
export type TeamScores = z.output<typeof teamScores>;

const trend = score.pick({ kpiId: true, kpiName: true, unit: true, period: true }).extend({
  /** The latest scores, oldest first. */
  scores: z.array(score),
});
export type Trend = z.output<typeof trend>;

export const scoresApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/scores',
    access: 'member',
    summary: 'List your scores and those of the people you are responsible for, latest first',
    query: scoreQuery,
    reply: pageOf(score),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/scores/:id',
    access: 'member',
    summary: 'Read a score',
    reply: score,
  }),
  save: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/scores',
    access: 'member',
    summary: 'Score an employee for a period; a second call edits the score',
    body: scoreInput,
    reply: score,
    status: 201,
  }),
  team: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/kpis/:id/team',
    access: 'member',
    summary: 'List your team for a period, scored or not',
    query: teamQuery,
    reply: teamScores,
  }),
  saveTeam: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/kpis/:id/team',
    access: 'member',
    summary: 'Score many employees for a period, all or none',
    body: teamScoresInput,
    reply: out.nothing,
  }),
  trends: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/employees/:id/trends',
    access: 'member',
    summary: "Read an employee's latest scores for each KPI",
    reply: z.object({ trends: z.array(trend) }),
  }),
};
