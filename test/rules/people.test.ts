import { fiscalYearOf, plusDays } from '@stewardry/contract';
import { leaveDays, leaveDaysIn } from '@stewardry/contract/people';
import {
  KPI_PERIODS,
  periodEnd,
  periodsSpanning,
  periodStartOf,
} from '@stewardry/contract/performance';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const anyDay = fc.integer({ min: 0, max: 1460 }).map((days) => plusDays('2026-01-01', days));

test('each day of leave counts in exactly one year', () => {
  const years = Array.from({ length: 10 }, (_, index) => 2025 + index);
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 1096 }), (fromDate, days) => {
      const leave = { fromDate, toDate: plusDays(fromDate, days - 1) };
      expect(leaveDays(leave)).toBe(days);
      expect(years.reduce((total, year) => total + leaveDaysIn(year, leave), 0)).toBe(days);
    }),
    { seed: 7 },
  );
});

test("a day's scoring period holds it, and lies within one fiscal year", () => {
  const anyMonth = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...KPI_PERIODS), anyMonth, (day, period, startMonth) => {
      const start = periodStartOf(day, period, startMonth);
      const end = periodEnd(start, period);
      expect([start, day, end]).toEqual([start, day, end].sort());
      expect(periodStartOf(end, period, startMonth)).toBe(start);
      expect(fiscalYearOf(start, startMonth)).toBe(fiscalYearOf(end, startMonth));
    }),
    { seed: 7 },
  );
});

test('a trend keeps a place for each unscored period between its scores', () => {
  expect(periodsSpanning(['2027-03-01'], 'monthly')).toEqual(['2027-03-01']);
  expect(periodsSpanning(['2026-09-01', '2027-06-01'], 'quarterly')).toEqual([
    '2026-09-01',
    '2026-12-01',
    '2027-03-01',
    '2027-06-01',
  ]);
});
