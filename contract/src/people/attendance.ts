import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, problem } from '../core';

export const ATTENDANCE_STATUSES = ['present', 'absent', 'leave'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

/** On a day's list, someone without a row is `unrecorded`. */
export const ROSTER_STATUSES = ['unrecorded', ...ATTENDANCE_STATUSES] as const;
export type RosterStatus = (typeof ROSTER_STATUSES)[number];

const TIMES = { checkIn: field.optional(field.time), checkOut: field.optional(field.time) };

export const attendanceInput = z
  .object({
    employeeId: field.id,
    date: field.day,
    status: z.enum(ATTENDANCE_STATUSES).optional(),
    ...TIMES,
  })
  .refine(
    ({ status = 'present', checkIn, checkOut }) => status === 'present' || !(checkIn ?? checkOut),
    problem('people.timesNeedPresence', { path: ['status'] }),
  );
export type AttendanceInput = z.output<typeof attendanceInput>;

const markRestInput = z.object({
  date: field.day,
  departmentId: field.optional(field.id),
  ...TIMES,
});
export type MarkRestInput = z.output<typeof markRestInput>;

const attendanceQuery = listQuery.extend({
  employeeId: field.optional(field.id),
  departmentId: field.optional(field.id),
  date: field.optional(field.day),
  from: field.optional(field.day),
  to: field.optional(field.day),
});
export type AttendanceQuery = z.output<typeof attendanceQuery>;

const PERSON = {
  employeeName: z.string(),
  employeeNumber: z.string(),
  departmentName: z.string(),
};

const SHIFT = {
  checkIn: z.string().nullable(),
  checkOut: z.string().nullable(),
  /** Null until both times are known. */
  hours: out.quantity.nullable(),
};

export const attendance = z.object({
  id: out.id,
  employeeId: out.id,
  ...PERSON,
  date: out.day,
  status: z.enum(ATTENDANCE_STATUSES),
  ...SHIFT,
});
export type Attendance = z.output<typeof attendance>;

const rosterQuery = listQuery.extend({
  date: field.day,
  departmentId: field.optional(field.id),
  status: z.enum(ROSTER_STATUSES).optional(),
});
export type RosterQuery = z.output<typeof rosterQuery>;

/** `id` is the employee's. */
const rosterLine = z.object({ id: out.id, ...PERSON, status: z.enum(ROSTER_STATUSES), ...SHIFT });
export type RosterLine = z.output<typeof rosterLine>;

const roster = pageOf(rosterLine).extend({
  /** For the day and department, whatever the search and status. */
  totals: z.record(z.enum(ROSTER_STATUSES), z.int()),
});
export type Roster = z.output<typeof roster>;

const tally = z.object({ present: z.int(), absent: z.int(), leave: z.int(), hours: out.quantity });
export type AttendanceTally = z.output<typeof tally>;

const monthQuery = listQuery.extend({
  /** Any day of the month. */
  month: field.day,
  departmentId: field.optional(field.id),
});
export type AttendanceMonthQuery = z.output<typeof monthQuery>;

const employeeTally = tally.extend({ id: out.id, ...PERSON });
export type EmployeeTally = z.output<typeof employeeTally>;

const departmentTallies = z.object({
  month: out.day,
  rows: z.array(tally.extend({ id: out.id, departmentName: z.string(), employees: z.int() })),
  total: tally.extend({ employees: z.int() }),
});
export type DepartmentTallies = z.output<typeof departmentTallies>;

const employeeMonth = z.object({ total: tally, days: z.array(attendance) });
export type EmployeeMonth = z.output<typeof employeeMonth>;

export const attendanceApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/attendance',
    access: 'people.keep',
    summary: 'List recorded attendance, latest first',
    query: attendanceQuery,
    reply: pageOf(attendance),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/attendance/:id',
    access: 'people.keep',
    summary: 'Read an attendance row',
    reply: attendance,
  }),
  record: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/attendance',
    access: 'people.keep',
    summary: "Record an employee's day; a second call edits it",
    body: attendanceInput,
    reply: attendance,
    status: 201,
  }),
  markRest: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/attendance/mark-rest',
    access: 'people.keep',
    summary: 'Mark everyone present who has no row for the day',
    body: markRestInput,
    reply: z.object({ marked: z.int() }),
  }),
  roster: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/attendance/roster',
    access: 'people.keep',
    summary: 'List everyone expected on a day, recorded or not',
    query: rosterQuery,
    reply: roster,
  }),
  byEmployee: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/attendance/summary',
    access: 'people.keep',
    summary: "Sum up a month's attendance for each employee",
    query: monthQuery,
    reply: pageOf(employeeTally),
  }),
  byDepartment: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/attendance',
    access: 'people.keep',
    summary: "Sum up a month's attendance for each department",
    query: monthQuery.pick({ month: true }),
    reply: departmentTallies,
  }),
  ofEmployee: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/employees/:id/attendance',
    access: 'member',
    summary: "Read one employee's month of attendance",
    query: monthQuery.pick({ month: true }),
    reply: employeeMonth,
  }),
};
