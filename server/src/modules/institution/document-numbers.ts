import { fiscalYearOf, type Day } from '@stewardry/contract';
import { sql } from 'kysely';
import type { OrgContext } from '#platform';

function numbersAfter(last: number, series: string, count: number): string[] {
  return Array.from(
    { length: count },
    (_unused, index) => `${series}-${String(last + index + 1).padStart(4, '0')}`,
  );
}

/**
 * The next numbers in the fiscal year of `date`, such as `PO-2027-0042`. The counter stays locked
 * until the transaction ends, so a rollback leaves no gap: take numbers as late as you can.
 */
export async function takeNumbers(
  { db, org }: OrgContext,
  prefix: string,
  date: Day,
  count: number,
): Promise<string[]> {
  const year = fiscalYearOf(date, org.fiscalStartMonth);
  const { rows } = await sql<{ lastNumber: number }>`
    insert into document_counters as c (org_id, prefix, fiscal_year, last_number)
    values (${org.id}, ${prefix}, ${year}, ${count})
    on conflict (org_id, prefix, fiscal_year)
    do update set last_number = c.last_number + excluded.last_number
    returning last_number`.execute(db);
  return rows.flatMap(({ lastNumber }) =>
    numbersAfter(lastNumber - count, `${prefix}-${year}`, count),
  );
}

/** What `takeNumbers` would give now. It locks nothing, so others may take them first. */
export async function comingNumbers(
  { db, org }: OrgContext,
  prefix: string,
  date: Day,
  count: number,
): Promise<string[]> {
  const fiscalYear = fiscalYearOf(date, org.fiscalStartMonth);
  const counter = await db
    .selectFrom('documentCounters')
    .select('lastNumber')
    .where((eb) => eb.and({ orgId: org.id, prefix, fiscalYear }))
    .executeTakeFirst();
  return numbersAfter(counter?.lastNumber ?? 0, `${prefix}-${fiscalYear}`, count);
}

export async function takeNumber(
  ctx: OrgContext,
  prefix: string,
  date: Day = ctx.today,
): Promise<string> {
  return (await takeNumbers(ctx, prefix, date, 1)).join();
}
