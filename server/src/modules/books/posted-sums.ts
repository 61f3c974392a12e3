import { monthStart, plusDays, plusMonths, type Day } from '@stewardry/contract';
import { NO_DEPARTMENT, type PeriodQuery } from '@stewardry/contract/books';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isOneOf, type OrgContext } from '#platform';

export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2199-12-31';
const MID_MONTH = 16;

export interface LineScope extends PeriodQuery {
  accountIds?: readonly string[];
  /** An id, or `NO_DEPARTMENT`. */
  departmentId?: string | null;
}

/** The scope's accounts and department, as a condition on lines or on kept totals. */
export function inScope(
  { org }: OrgContext,
  { accountIds, departmentId }: LineScope,
): RawBuilder<SqlBool> {
  const conditions = [sql`org_id = ${org.id}`];
  if (accountIds) conditions.push(isOneOf('account_id', accountIds));
  if (departmentId === NO_DEPARTMENT) conditions.push(sql`department_id is null`);
  else if (departmentId) conditions.push(sql`department_id = ${departmentId}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** The same accounts and department, over every day before the scope's first. */
export function before(scope: LineScope): LineScope {
  return { ...scope, from: null, to: plusDays(scope.from ?? FIRST_DAY, -1) };
}

/** The start of a month with few lines between it and `day`. Hardly any lie in the future. */
function nearestMonthStart(day: Day, today: Day): Day {
  const start = monthStart(day);
  const isLate = day > today || Number(day.slice(8)) > MID_MONTH;
  return day !== start && isLate ? plusMonths(start, 1) : start;
}

/** The lines from `start` up to `end`, taken away where `end` comes first. */
function linesBetween(start: Day, end: Day, condition: RawBuilder<SqlBool>): RawBuilder<unknown> {
  const [sign, low, high] = start <= end ? [1, start, end] : [-1, end, start];
  return sql`
    select account_id, department_id, ${monthStart(low)}::date,
      ${sign}::integer * sum(debit), ${sign}::integer * sum(credit)
    from journal_lines where ${condition} and date >= ${low} and date < ${high}
    group by account_id, department_id`;
}

/**
 * A subquery (account_id, department_id, month, debit, credit) that adds up to the posted lines in
 * scope: the kept totals of whole months, corrected at each end by the lines of a few days.
 */
export function postedSums(ctx: OrgContext, scope: LineScope): RawBuilder<unknown> {
  const condition = inScope(ctx, scope);
  const start = scope.from ?? FIRST_DAY;
  const end = plusDays(scope.to ?? LAST_DAY, 1);
  const firstMonth = nearestMonthStart(start, ctx.today);
  const endMonth = nearestMonthStart(end, ctx.today);
  // Given both bounds, the stored plan expects few totals, and sorts them where it should hash.
  const fromFirstMonth = scope.from ? sql`month >= ${firstMonth}` : sql`true`;
  const parts = [
    sql`
      select account_id, department_id, month, debit, credit from account_totals
      where ${condition} and ${fromFirstMonth} and month < ${endMonth}`,
  ];
  if (start !== firstMonth) parts.push(linesBetween(start, firstMonth, condition));
  if (end !== endMonth) parts.push(linesBetween(endMonth, end, condition));
  return sql`(${sql.join(parts, sql` union all `)})`;
}

export interface AccountSum {
  accountId: string;
  debit: string;
  credit: string;
  /** Debits less credits. */
  net: string;
}

/** A row for each account that has lines in scope. */
export function summedByAccount(ctx: OrgContext, scope: LineScope): RawBuilder<AccountSum> {
  return sql`
    select account_id, sum(debit) as debit, sum(credit) as credit, sum(debit) - sum(credit) as net
    from ${postedSums(ctx, scope)} sums
    group by account_id having sum(debit) + sum(credit) > 0`;
}

export async function sumsByAccount(ctx: OrgContext, scope: LineScope): Promise<AccountSum[]> {
  return (await summedByAccount(ctx, scope).execute(ctx.db)).rows;
}
