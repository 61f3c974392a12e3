import { MAX_PAGE_SIZE } from '@stewardry/contract';
import {
  kpisApi,
  lastEndedPeriod,
  plusPeriods,
  scoresApi,
  type KpiPeriod,
} from '@stewardry/contract/performance';
import { seededRandom } from '../random';
import { FISCAL_START_MONTH, type College } from './college';
import type { DepartmentName } from './logins';

const PERIODS_SCORED: Record<KpiPeriod, number> = { monthly: 9, quarterly: 4 };
const AGE_OF_SKIPPED_MONTH = 4;

const KPIS: [name: string, unit: string, target: number, KpiPeriod, DepartmentName?][] = [
  ['Practical lessons run', 'lessons', 20, 'monthly', 'Science'],
  ['Work marked within a week', 'assignments', 120, 'monthly', 'Science'],
  ['Training completed', 'hours', 12, 'quarterly'],
  ['Support calls closed', 'calls', 45, 'monthly', 'Computing'],
  ['Books catalogued', 'books', 150, 'quarterly', 'Library'],
];

export async function addPerformance({ as, departmentIds, today, on }: College): Promise<void> {
  const random = seededRandom('kpi scores');
  for (const [name, unit, target, period, department] of KPIS) {
    const departmentId = department && departmentIds[department];
    const { id } = await as.hr(kpisApi.create, {
      body: { name, unit, target, period, departmentId },
    });
    const scorer = department === 'Science' ? as.manager : as.admin;
    const latest = lastEndedPeriod(today, period, FISCAL_START_MONTH);

    for (let age = 0; age < PERIODS_SCORED[period]; age += 1) {
      if (age === AGE_OF_SKIPPED_MONTH) continue;
      const periodStart = plusPeriods(latest, period, -age);
      on(plusPeriods(periodStart, period, 1), async () => {
        const { items } = await scorer(scoresApi.team, {
          params: { id },
          query: { periodStart, missing: true, limit: MAX_PAGE_SIZE },
        });
        // The latest period is still being scored.
        const scores = (age === 0 ? items.slice(0, -2) : items).map((line) => ({
          employeeId: line.id,
          value: Math.round((target * (random.between(80, 115) - 2 * age)) / 100),
        }));
        await scorer(scoresApi.saveTeam, { params: { id }, body: { periodStart, scores } });
      });
    }
  }
}
