import { fiscalYearOf, type Day } from '@stewardry/contract';
import { sql, type RawBuilder } from 'kysely';
import type { OrgContext } from '#platform';

/** The `count` numbers up to the last of the table `counter`, such as `PO-2027-0042`. */
function lastNumbers(count: number): RawBuilder<{ number: string }> {
  return sql`
    select concat_ws('-', prefix, fiscal_year, to_char(last_number + n, 'FM9999990000')) as number
    from counter, generate_series(${count === 1 ? sql.lit(0) : 1 - count}, 0) n order by n`;
}

async function numbersOf({ db }: OrgContext, tables: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{ number: string }>`with ${tables} table numbers`.execute(db);
  return rows.map(({ number }) => number);
}

/**
 * For a `with` clause: the table `numbers`, of the next ones in the fiscal year of `date`. The
 * counter stays locked until the transaction ends, so a rollback leaves no gap: take them late.
 */
export function takingNumbers(
  { org }: OrgContext,
  prefix: string,
  date: Day,
  count: number,
): RawBuilder<unknown> {
  return sql`
    counter as (
      insert into document_counters as c (org_id, prefix, fiscal_year, last_number)
      values (${org.id}, ${prefix}, ${fiscalYearOf(date, org.fiscalStartMonth)}, ${count})
      on conflict (org_id, prefix, fiscal_year)
      do update set last_number = c.last_number + excluded.last_number
      returning *
    ), numbers as (${lastNumbers(count)})`;
}

export function takeNumbers(
  ctx: OrgContext,
  prefix: string,
  date: Day,
  count: number,
): Promise<string[]> {
  return numbersOf(ctx, takingNumbers(ctx, prefix, date, count));
}

/** What `takeNumbers` would give now. It locks nothing, so others may take them first. */
export function comingNumbers(
  ctx: OrgContext,
  prefix: string,
  date: Day,
  count: number,
): Promise<string[]> {
  const { id, fiscalStartMonth } = ctx.org;
  return numbersOf(
    ctx,
    sql`
    counter as (
      select prefix, fiscal_year, coalesce(last_number, 0) + ${count} as last_number
      from (values (${id}::uuid, ${prefix}, ${fiscalYearOf(date, fiscalStartMonth)}::integer))
        wanted (org_id, prefix, fiscal_year)
      left join document_counters using (org_id, prefix, fiscal_year)
    ), numbers as (${lastNumbers(count)})`,
  );
}

export async function takeNumber(
  ctx: OrgContext,
  prefix: string,
  date: Day = ctx.today,
): Promise<string> {
  return (await takeNumbers(ctx, prefix, date, 1)).join();
}
