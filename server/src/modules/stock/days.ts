import { plusDays, type Day } from '@stewardry/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { startOfDay } from '#modules/institution';
import type { OrgContext } from '#platform';

/** True for the movements `m` of these days in the institution's time zone. Either may be blank. */
export function movedBetween(
  { org }: OrgContext,
  { from, to }: { from?: Day | null; to?: Day | null },
): RawBuilder<SqlBool> {
  const startOf = (day: Day): string => startOfDay(org.timeZone, day);
  const notBefore = from ? sql`m.at >= ${startOf(from)}` : sql.lit(true);
  const notAfter = to ? sql`m.at < ${startOf(plusDays(to, 1))}` : sql.lit(true);
  return sql`(${notBefore} and ${notAfter})`;
}
