import {
  attendanceByEmployee,
  attendanceOfEmployee,
  getRoster,
  listAttendance,
  listEmployees,
  listLeave,
} from '#modules/people';
import { getTeamScores, listKpis, listScores } from '#modules/performance';
import { paged, pagedWithin, type ListExporters } from './exporter';
import { listTable } from './list-table';

const PERSON = {
  number: 'employeeNumber',
  employee: 'employeeName',
  department: 'departmentName',
} as const;
const WORKDAY = {
  status: 'status',
  checkIn: 'checkIn',
  checkOut: 'checkOut',
  hours: 'hours',
} as const;
const SCORE = { value: 'value', target: 'target', percent: 'percent' } as const;

export const PEOPLE_LISTS = {
  employees: paged(listEmployees, {
    number: 'number',
    fullName: 'fullName',
    department: 'departmentName',
    jobTitle: 'jobTitle',
    hireDate: 'hireDate',
    monthlySalary: 'monthlySalary',
    status: 'status',
    statusDate: 'statusDate',
    leaveAllowance: 'leaveAllowance',
  }),
  leave: paged(listLeave, {
    ...PERSON,
    type: 'type',
    from: 'fromDate',
    to: 'toDate',
    days: 'days',
    reason: 'reason',
    status: 'status',
    decidedBy: 'decidedByName',
    note: 'note',
  }),
  attendance: paged(listAttendance, { date: 'date', ...PERSON, ...WORKDAY }),
  attendanceDay: (ctx, { query }) =>
    paged(getRoster, { date: () => query.date, ...PERSON, ...WORKDAY })(ctx, {
      query,
    }),
  attendanceMonth: paged(attendanceByEmployee, {
    ...PERSON,
    daysPresent: 'present',
    daysAbsent: 'absent',
    daysOnLeave: 'leave',
    hours: 'hours',
  }),
  employeeAttendance: async (ctx, { params, query }) => {
    const { days } = await attendanceOfEmployee(ctx, params.id, query.month);
    return listTable(ctx, { date: 'date', ...PERSON, ...WORKDAY }, [days.toReversed()]);
  },
  kpis: paged(listKpis, {
    name: 'name',
    unit: 'unit',
    target: 'target',
    period: 'period',
    department: 'departmentName',
  }),
  scores: paged(listScores, {
    kpi: 'kpiName',
    employee: 'employeeName',
    periodStart: 'periodStart',
    unit: 'unit',
    ...SCORE,
    by: 'scoredByName',
  }),
  teamScores: pagedWithin(getTeamScores, {
    employee: 'employeeName',
    jobTitle: 'jobTitle',
    ...SCORE,
  }),
} satisfies Partial<ListExporters>;
