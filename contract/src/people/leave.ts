import * as z from 'zod';
import {
  daysBetween,
  endpoint,
  field,
  listQuery,
  out,
  pageOf,
  problem,
  type Day,
  type Transitions,
} from '../core';

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

export const LEAVE_ACTIONS = ['approve', 'reject', 'cancel', 'correct'] as const;
export type LeaveAction = (typeof LEAVE_ACTIONS)[number];
export type LeaveDecision = Exclude<LeaveAction, 'correct'>;

export const LEAVE_TRANSITIONS: Transitions<LeaveStatus, LeaveAction> = {
  approve: ['pending'],
  reject: ['pending'],
  cancel: ['pending'],
  correct: ['approved'],
};

export const MAX_LEAVE_DAYS = 1096;

export interface LeaveDates {
  fromDate: Day;
  toDate: Day;
}

/** Calendar days, both ends included. */
export function leaveDays({ fromDate, toDate }: LeaveDates): number {
  return daysBetween(fromDate, toDate) + 1;
}

/** Those of the days that fall in a calendar year. */
export function leaveDaysIn(year: number, { fromDate, toDate }: LeaveDates): number {
  const before = Math.max(daysBetween(fromDate, `${year}-01-01`), 0);
  const after = Math.max(daysBetween(`${year}-12-31`, toDate), 0);
  return Math.max(leaveDays({ fromDate, toDate }) - before - after, 0);
}

function checkDates(dates: LeaveDates, ctx: z.RefinementCtx): void {
  const path = ['toDate'];
  if (dates.fromDate > dates.toDate) ctx.addIssue(problem('people.endsBeforeStart', { path }));
  else if (leaveDays(dates) > MAX_LEAVE_DAYS) {
    ctx.addIssue(problem('people.leaveTooLong', { path, params: { limit: MAX_LEAVE_DAYS } }));
  }
}

const DATES = { fromDate: field.day, toDate: field.day };

export const leaveDates = z.object(DATES).superRefine(checkDates);

export const leaveInput = z
  .object({
    /** The caller's own unless given. */
    employeeId: field.optional(field.id),
    type: z.enum(LEAVE_TYPES),
    ...DATES,
    reason: field.optional(field.text(1000)),
  })
  .superRefine(checkDates);
export type LeaveInput = z.output<typeof leaveInput>;

export const leaveCorrection = z
  .object({ ...DATES, reason: field.text(1000), version: field.version.optional() })
  .superRefine(checkDates);
export type LeaveCorrection = z.output<typeof leaveCorrection>;

const leaveNote = z.object({ note: field.optional(field.text(1000)) });

export const leaveQuery = listQuery.extend({
  employeeId: field.optional(field.id),
  departmentId: field.optional(field.id),
  status: z.enum(LEAVE_STATUSES).optional(),
  type: z.enum(LEAVE_TYPES).optional(),
  mine: field.flag.optional(),
  /** Leave that touches these days. */
  from: field.optional(field.day),
  to: field.optional(field.day),
});
export type LeaveQuery = z.output<typeof leaveQuery>;

export const leave = z.object({
  id: out.id,
  employeeId: out.id,
  employeeName: z.string(),
  employeeNumber: z.string(),
  departmentId: out.id,
  departmentName: z.string(),
  type: z.enum(LEAVE_TYPES),
  fromDate: out.day,
  toDate: out.day,
  days: z.int(),
  reason: z.string(),
  status: z.enum(LEAVE_STATUSES),
  requestedByName: z.string(),
  requestedAt: out.instant,
  decidedBy: out.id.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: out.instant.nullable(),
  note: z.string().nullable(),
  selfApproved: z.boolean(),
  version: z.int(),
});
export type Leave = z.output<typeof leave>;

/** By how many days a request takes a year's annual leave past the allowance. */
const allowanceExcess = z.object({ year: z.int(), allowance: z.int(), days: z.int() });
export type AllowanceExcess = z.output<typeof allowanceExcess>;

export const leaveDetail = leave.extend({
  /** What the caller may do with it now. */
  actions: z.array(z.enum(LEAVE_ACTIONS)),
  waitingFor: z.array(z.string()),
  overAllowance: z.array(allowanceExcess),
  /** The department's other leave on these days. Null unless it waits for the caller. */
  alsoAway: pageOf(
    leave.pick({ id: true, employeeName: true, fromDate: true, toDate: true, status: true }),
  ).nullable(),
  corrections: z.array(
    z.object({
      id: out.id,
      earlierFromDate: out.day,
      earlierToDate: out.day,
      reason: z.string(),
      correctedByName: z.string(),
      at: out.instant,
    }),
  ),
});
export type LeaveDetail = z.output<typeof leaveDetail>;

export const leaveBalance = z.object({
  year: z.int(),
  allowance: z.int().nullable(),
  /** Approved days that fall in the year. */
  taken: z.record(z.enum(LEAVE_TYPES), z.int()),
  pendingAnnual: z.int(),
});
export type LeaveBalance = z.output<typeof leaveBalance>;

const awayQuery = z.object({ month: field.day, departmentId: field.optional(field.id) });
export type AwayQuery = z.output<typeof awayQuery>;

const awayByDay = z.object({ days: z.array(z.object({ date: out.day, away: z.int() })) });
export type AwayByDay = z.output<typeof awayByDay>;

const DECISION = { method: 'POST', access: 'member', body: leaveNote, reply: leaveDetail } as const;

export const leaveApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/leave',
    access: 'member',
    summary: 'List your leave and that of those you are responsible for, latest first',
    query: leaveQuery,
    reply: pageOf(leave),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/leave/:id',
    access: 'member',
    summary: 'Read a leave request',
    reply: leaveDetail,
  }),
  request: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/leave',
    access: 'member',
    summary: 'Request leave; HR may do so for anyone',
    body: leaveInput,
    reply: leaveDetail,
    status: 201,
  }),
  approve: endpoint({
    ...DECISION,
    path: '/orgs/:orgId/leave/:id/approve',
    summary: 'Approve pending leave',
  }),
  reject: endpoint({
    ...DECISION,
    path: '/orgs/:orgId/leave/:id/reject',
    summary: 'Reject pending leave',
  }),
  cancel: endpoint({
    ...DECISION,
    path: '/orgs/:orgId/leave/:id/cancel',
    summary: 'Cancel pending leave',
  }),
  correct: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/leave/:id/correct',
    access: 'people.keep',
    summary: 'Correct the dates of approved leave',
    body: leaveCorrection,
    reply: leaveDetail,
  }),
  balance: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/employees/:id/leave-balance',
    access: 'member',
    summary: "Count an employee's leave in a calendar year",
    query: z.object({ year: field.integer(1900, 2199).optional() }),
    reply: leaveBalance,
  }),
  checkAllowance: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/employees/:id/allowance-check',
    access: 'member',
    summary: 'See whether annual leave on these days would pass the allowance',
    query: leaveDates,
    reply: leaveDetail.pick({ overAllowance: true }),
  }),
  awayByDay: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/leave/calendar',
    access: 'member',
    summary: 'Count who is on approved leave on each day of a month',
    query: awayQuery,
    reply: awayByDay,
  }),
};
