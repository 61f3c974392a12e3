import type { Day } from '@stewardry/contract';
import { KPI_PERIODS, lastEndedPeriod, periodEnd } from '@stewardry/contract/performance';
import { sql } from 'kysely';
import { departmentsApprovedBy } from '#modules/institution';
import { workedBetween } from '#modules/people';
import { isOneOf, type OrgContext } from '#platform';

export interface PerformanceCounts {
  /** Scores that the caller's own departments lack for each KPI's last ended period. */
  toScore: number;
}

export async function performanceCounts(ctx: OrgContext): Promise<PerformanceCounts> {
  const { db, org, member, today } = ctx;
  const departmentIds = await departmentsApprovedBy(ctx);
  const due = KPI_PERIODS.map((period) => {
    const start = lastEndedPeriod(today, period, org.fiscalStartMonth);
    return sql`(${period}::kpi_period, ${start}::date, ${periodEnd(start, period)}::date)`;
  });
  const toScore = sql<number>`(
    select count(*)::integer
    from kpis k
    join (values ${sql.join(due)}) due (period, first_day, last_day) using (period)
    join employees e on e.org_id = k.org_id
      and e.department_id = coalesce(k.department_id, e.department_id)
    where k.org_id = ${org.id} and not k.archived
      and ${isOneOf('e.departmentId', departmentIds)} and e.id is distinct from ${member.employeeId}
      and ${workedBetween({ from: sql<Day>`due.first_day`, to: sql<Day>`due.last_day` })}
      and not exists (
        select from kpi_scores s
        where s.org_id = k.org_id and s.kpi_id = k.id and s.period_start = due.first_day
          and s.employee_id = e.id))`;
  return db.selectNoFrom(toScore.as('toScore')).executeTakeFirstOrThrow();
}
