import { monthEnd, type Report } from '../core';
import { attendanceApi, type DepartmentTallies } from './attendance';

const FIGURES = ['employees', 'present', 'absent', 'leave', 'hours'] as const;

function figuresOf(tally: DepartmentTallies['total']): string[] {
  return FIGURES.map((name) => String(tally[name]));
}

export const attendanceReport: Report<typeof attendanceApi.byDepartment> = {
  endpoint: attendanceApi.byDepartment,
  title: 'people.report.title',
  tabulate: ({ month, rows, total }, say) => ({
    subtitle: say('people.dates', { fromDate: month, toDate: monthEnd(month) }),
    columns: [
      { title: say('people.report.department'), kind: 'text' },
      ...FIGURES.map((name) => ({
        title: say(`people.report.${name}`),
        kind: 'quantity' as const,
      })),
    ],
    rows: [
      ...rows.map((row) => ({ cells: [row.departmentName, ...figuresOf(row)] })),
      { kind: 'total', cells: [say('people.report.total'), ...figuresOf(total)] },
    ],
  }),
};
