import { monthStart, plusDays, plusMonths, type Day } from '../core';

export const KPI_PERIODS = ['monthly', 'quarterly'] as const;
export type KpiPeriod = (typeof KPI_PERIODS)[number];

const MONTHS_IN: Record<KpiPeriod, number> = { monthly: 1, quarterly: 3 };

/** The first day of the month, or of the fiscal quarter, in which a day falls. */
export function periodStartOf(day: Day, period: KpiPeriod, fiscalStartMonth: number): Day {
  const monthsIntoYear = (Number(day.slice(5, 7)) - fiscalStartMonth + 12) % 12;
  return plusMonths(monthStart(day), -(monthsIntoYear % MONTHS_IN[period]));
}

export function plusPeriods(periodStart: Day, period: KpiPeriod, count: number): Day {
  return plusMonths(periodStart, count * MONTHS_IN[period]);
}

export function periodEnd(periodStart: Day, period: KpiPeriod): Day {
  return plusDays(plusPeriods(periodStart, period, 1), -1);
}

/** The period that is due to be scored: the last one that has ended. */
export function lastEndedPeriod(today: Day, period: KpiPeriod, fiscalStartMonth: number): Day {
  return plusPeriods(periodStartOf(today, period, fiscalStartMonth), period, -1);
}

/** Scored periods in rising order, with the unscored ones between them filled in. */
export function periodsSpanning(scored: readonly Day[], period: KpiPeriod): Day[] {
  return scored.flatMap((start, index) => {
    const periods = [start];
    const next = scored[index + 1] ?? start;
    for (let gap = plusPeriods(start, period, 1); gap < next; gap = plusPeriods(gap, period, 1)) {
      periods.push(gap);
    }
    return periods;
  });
}
