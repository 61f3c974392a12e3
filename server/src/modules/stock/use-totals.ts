import { monthStart, plusDays, plusMonths, type Day, type DayRange } from '@stewardry/contract';
import { sql, type RawBuilder } from 'kysely';
import { startOfDay } from '#modules/institution';
import type { OrgContext } from '#platform';

/** A return to a supplier is an issue too, but nobody has used it. */
export const IS_USE = sql`m.kind = 'issue' and m.ref_type is null`;

function valueTo(places: number): RawBuilder<unknown> {
  return sql`coalesce(sum(round(m.qty * m.unit_price, ${sql.lit(places)})), 0)`;
}

/** The rows of `stock_use_totals` that a table of movements adds up to. */
export function summedUse(movements: string): RawBuilder<unknown> {
  return sql`
    select m.org_id, date_trunc('month', m.at at time zone 'UTC')::date as month, m.warehouse_id,
      m.department_id, count(*) as issues, count(*) - count(m.unit_price) as unpriced,
      ${valueTo(0)} as value0, ${valueTo(2)} as value2, ${valueTo(3)} as value3
    from ${sql.table(movements)} m where ${IS_USE} group by 1, 2, 3, 4`;
}

export function addToUseTotals(movements: string): RawBuilder<unknown> {
  return sql`
    insert into stock_use_totals as kept ${summedUse(movements)} order by 2, 3, 4
    on conflict (org_id, month, warehouse_id, department_id) do update
    set issues = kept.issues + excluded.issues, unpriced = kept.unpriced + excluded.unpriced,
      value0 = kept.value0 + excluded.value0, value2 = kept.value2 + excluded.value2,
      value3 = kept.value3 + excluded.value3`;
}

/**
 * A subquery (department_id, issues, unpriced, value) that adds up to a period's use: the kept
 * totals of the whole months within it, and the movements before and after those.
 */
export function usedWithin({ org }: OrgContext, { from, to }: DayRange): RawBuilder<unknown> {
  const start = startOfDay(org.timeZone, from);
  const end = startOfDay(org.timeZone, plusDays(to, 1));
  const midnight = (day: Day): string => new Date(day).toISOString();
  const startMonth = monthStart(start);
  const firstMonth = midnight(startMonth) === start ? startMonth : plusMonths(startMonth, 1);
  const endMonth = monthStart(end);
  const movedIn = (low: string, high: string): RawBuilder<unknown> => sql`
    select m.department_id, count(*) as issues, count(*) - count(m.unit_price) as unpriced,
      ${valueTo(org.minorUnit)} as value
    from movements m
    where m.org_id = ${org.id} and ${IS_USE} and m.at >= ${low} and m.at < ${high}
    group by m.department_id`;
  if (firstMonth >= endMonth) return sql`(${movedIn(start, end)})`;
  return sql`(
    ${movedIn(start, midnight(firstMonth))} union all ${movedIn(midnight(endMonth), end)}
    union all
    select department_id, issues, unpriced, ${sql.ref(`value${org.minorUnit}`)} from stock_use_totals
    where org_id = ${org.id} and month >= ${firstMonth} and month < ${endMonth})`;
}
