import type { Page } from '@stewardry/contract';
import type {
  Attendance,
  AttendanceQuery,
  Roster,
  RosterQuery,
  RosterStatus,
} from '@stewardry/contract/people';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { fetchPage, matches, notFound, type OrgContext, type Tables } from '#platform';
import { BY_NAME, employeesOf, WHO } from './employee-queries';
import { ofMatchingEmployee } from './employee-search';
import { workedBetween } from './employment';

type WithAttendance = Tables.DB & { e: Tables.Employees; a: Tables.Attendance };

const SHIFT = [
  sql<string | null>`to_char(a.check_in, 'HH24:MI')`.as('checkIn'),
  sql<string | null>`to_char(a.check_out, 'HH24:MI')`.as('checkOut'),
  sql<string | null>`round(a.minutes / 60.0, 2)`.as('hours'),
] as const;

function attendanceRows(
  ctx: OrgContext,
  departmentId?: string | null,
): SelectQueryBuilder<WithAttendance, 'e' | 'a', Attendance> {
  return employeesOf(ctx, departmentId)
    .innerJoin('attendance as a', (join) =>
      join.onRef('a.orgId', '=', 'e.orgId').onRef('a.employeeId', '=', 'e.id'),
    )
    .select(['a.id', 'a.employeeId', 'a.date', 'a.status', ...WHO, ...SHIFT]);
}

export async function listAttendance(
  ctx: OrgContext,
  query: AttendanceQuery,
): Promise<Page<Attendance>> {
  let rows = attendanceRows(ctx, query.departmentId).where(
    await ofMatchingEmployee(ctx, 'a.employeeId', query.q),
  );
  if (query.employeeId) rows = rows.where('a.employeeId', '=', query.employeeId);
  if (query.date) rows = rows.where('a.date', '=', query.date);
  if (query.from) rows = rows.where('a.date', '>=', query.from);
  if (query.to) rows = rows.where('a.date', '<=', query.to);
  return fetchPage(rows, query, {
    direction: 'desc',
    keys: [
      ['a.date', 'date'],
      ['a.employeeId', 'uuid'],
    ],
  });
}

export function getAttendance(ctx: OrgContext, id: string): Promise<Attendance> {
  return attendanceRows(ctx).where('a.id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Everyone who is due at work on a day, and anyone else for whom HR recorded it. */
export async function getRoster(ctx: OrgContext, query: RosterQuery): Promise<Roster> {
  const { date } = query;
  const status = sql<RosterStatus>`coalesce(a.status::text, 'unrecorded')`;
  const expected = workedBetween({ from: date, to: date });
  const everyone = employeesOf(ctx, query.departmentId)
    .leftJoin('attendance as a', (join) =>
      join
        .onRef('a.orgId', '=', 'e.orgId')
        .onRef('a.employeeId', '=', 'e.id')
        .on('a.date', '=', date),
    )
    .where(sql<SqlBool>`(${expected} or a.id is not null and a.leave_id is null)`)
    .select(status.as('status'));
  let lines = everyone.select(['e.id', ...WHO, ...SHIFT]).where(matches('e.search', query.q));
  if (query.status) lines = lines.where(status, '=', query.status);

  const [page, counts] = await Promise.all([
    fetchPage(lines, query, BY_NAME),
    everyone
      .select(sql<number>`count(*)::integer`.as('people'))
      .groupBy('a.status')
      .execute(),
  ]);
  const totals = { unrecorded: 0, present: 0, absent: 0, leave: 0 };
  for (const count of counts) totals[count.status] = count.people;
  return { ...page, totals };
}
