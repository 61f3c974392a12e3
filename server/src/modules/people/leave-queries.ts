import { MAX_PAGE_SIZE, monthEnd, monthStart, type Page } from '@stewardry/contract';
import type { AwayByDay, AwayQuery, Leave, LeaveQuery } from '@stewardry/contract/people';
import { sql, type SelectQueryBuilder } from 'kysely';
import { memberName } from '#modules/institution';
import { fetchPage, forbidden, notFound, type OrgContext, type Tables } from '#platform';
import { ofMatchingEmployee } from './employee-search';
import { employeesOf, WHO } from './employee-queries';
import { decidableLeave } from './leave-approvers';
import { employeeScope } from './visibility';

type WithLeave = Tables.DB & { e: Tables.Employees; l: Tables.LeaveRequests };

export interface StoredLeave extends Leave {
  ownerMemberId: string | null;
  leaveAllowance: number | null;
  /** Whether the caller is one who decides it, whatever its status. */
  decidable: boolean;
}

const COLUMNS = [
  ...WHO,
  'e.departmentId',
  memberName('l.requestedBy').as('requestedByName'),
  memberName<string | null>('l.decidedBy').as('decidedByName'),
] as const;

export const BY_FIRST_DAY = [
  ['l.fromDate', 'date'],
  ['l.id', 'uuid'],
] as const;

/** Leave as `l`, with its employee as `e`. */
export function leaveOf(
  ctx: OrgContext,
  departmentId?: string | null,
): SelectQueryBuilder<WithLeave, 'e' | 'l', object> {
  return employeesOf(ctx, departmentId).innerJoin('leaveRequests as l', (join) =>
    join.onRef('l.orgId', '=', 'e.orgId').onRef('l.employeeId', '=', 'e.id'),
  );
}

/** The pending leave that the caller may decide. */
export function leaveToDecide(ctx: OrgContext): SelectQueryBuilder<WithLeave, 'e' | 'l', object> {
  return leaveOf(ctx).where('l.status', '=', sql.lit('pending')).where(decidableLeave(ctx));
}

export async function listLeave(ctx: OrgContext, query: LeaveQuery): Promise<Page<Leave>> {
  const { visible } = await employeeScope(ctx);
  let leave = leaveOf(ctx, query.departmentId)
    .selectAll('l')
    .select(COLUMNS)
    .where(visible)
    .where(await ofMatchingEmployee(ctx, 'l.employeeId', query.q));
  if (query.mine) leave = leave.where('l.employeeId', '=', ctx.member.employeeId);
  if (query.employeeId) leave = leave.where('l.employeeId', '=', query.employeeId);
  if (query.status) leave = leave.where('l.status', '=', sql.lit(query.status));
  if (query.type) leave = leave.where('l.type', '=', query.type);
  if (query.from) leave = leave.where('l.toDate', '>=', query.from);
  if (query.to) leave = leave.where('l.fromDate', '<=', query.to);
  return fetchPage(leave, query, { direction: 'desc', keys: BY_FIRST_DAY });
}

/** What waits for the caller, the soonest to start first. */
export function awaitingLeave(ctx: OrgContext): Promise<Leave[]> {
  return leaveToDecide(ctx)
    .selectAll('l')
    .select(COLUMNS)
    .orderBy('l.fromDate')
    .orderBy('l.id')
    .limit(MAX_PAGE_SIZE)
    .execute();
}

export async function findLeave(ctx: OrgContext, id: string): Promise<StoredLeave> {
  const { visible } = await employeeScope(ctx);
  const leave = await leaveOf(ctx)
    .selectAll('l')
    .select([...COLUMNS, 'e.leaveAllowance', visible.as('visible')])
    .select(decidableLeave(ctx).$castTo<boolean>().as('decidable'))
    .where('l.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (!leave.visible) throw forbidden('people.notYourEmployee');
  return leave;
}

export async function countAwayByDay(ctx: OrgContext, query: AwayQuery): Promise<AwayByDay> {
  const { visible } = await employeeScope(ctx);
  const [from, to] = [monthStart(query.month), monthEnd(query.month)];
  const approved = leaveOf(ctx, query.departmentId)
    .select(['l.fromDate', 'l.toDate'])
    .where(visible)
    .where('l.status', '=', 'approved')
    .where('l.toDate', '>=', from)
    .where('l.fromDate', '<=', to);
  const { rows } = await sql<AwayByDay['days'][number]>`
    with approved as materialized ${approved}
    select ${from}::date + n as date, count(a.from_date)::integer as away
    from generate_series(0, ${to}::date - ${from}::date) n
    left join approved a on ${from}::date + n between a.from_date and a.to_date
    group by n order by n`.execute(ctx.db);
  return { days: rows };
}
