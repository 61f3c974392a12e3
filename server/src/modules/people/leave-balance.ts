import {
  leaveDaysIn,
  type AllowanceExcess,
  type Leave,
  type LeaveBalance,
  type LeaveDates,
  type LeaveStatus,
  type LeaveType,
} from '@stewardry/contract/people';
import type { OrgContext } from '#platform';
import { getEmployee } from './employee-queries';

type Counted = Pick<Leave, 'type' | 'status' | 'fromDate' | 'toDate'>;

function yearOf(day: string): number {
  return Number(day.slice(0, 4));
}

function leaveInYears(
  { db, org }: OrgContext,
  employeeId: string,
  firstYear: number,
  lastYear: number,
): Promise<Counted[]> {
  return db
    .selectFrom('leaveRequests')
    .select(['type', 'status', 'fromDate', 'toDate'])
    .where('orgId', '=', org.id)
    .where('employeeId', '=', employeeId)
    .where('toDate', '>=', `${firstYear}-01-01`)
    .where('fromDate', '<=', `${lastYear}-12-31`)
    .execute();
}

function daysOf(leave: Counted[], year: number, status: LeaveStatus, type: LeaveType): number {
  return leave
    .filter((one) => one.status === status && one.type === type)
    .reduce((days, one) => days + leaveDaysIn(year, one), 0);
}

export async function getLeaveBalance(
  ctx: OrgContext,
  employeeId: string,
  year = yearOf(ctx.today),
): Promise<LeaveBalance> {
  const { leaveAllowance } = await getEmployee(ctx, employeeId);
  const leave = await leaveInYears(ctx, employeeId, year, year);
  const taken = (type: LeaveType): number => daysOf(leave, year, 'approved', type);
  return {
    year,
    allowance: leaveAllowance,
    taken: { annual: taken('annual'), sick: taken('sick'), unpaid: taken('unpaid') },
    pendingAnnual: daysOf(leave, year, 'pending', 'annual'),
  };
}

/** The years in which annual leave on these days, with what is approved, would pass the allowance. */
export async function allowanceExcess(
  ctx: OrgContext,
  request: LeaveDates & { employeeId: string; leaveAllowance: number | null },
): Promise<AllowanceExcess[]> {
  const allowance = request.leaveAllowance;
  if (allowance === null) return [];
  const [first, last] = [yearOf(request.fromDate), yearOf(request.toDate)];
  const leave = await leaveInYears(ctx, request.employeeId, first, last);
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const year = first + index;
    const total = daysOf(leave, year, 'approved', 'annual') + leaveDaysIn(year, request);
    return { year, allowance, days: total - allowance };
  }).filter(({ days }) => days > 0);
}

export async function checkAllowance(
  ctx: OrgContext,
  employeeId: string,
  dates: LeaveDates,
): Promise<{ overAllowance: AllowanceExcess[] }> {
  const { leaveAllowance } = await getEmployee(ctx, employeeId);
  return { overAllowance: await allowanceExcess(ctx, { ...dates, employeeId, leaveAllowance }) };
}
