import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { OrgRecords } from '../context';
import { PLANNED_EACH_TIME } from './prepared-statements';
import { isOneOf, matches } from './search';

const FEW = 100;

interface Reference {
  table: 'items' | 'employees';
  /** The list's column that holds the record's id. */
  by: string;
  /** The record's `search`, as the list can read it. */
  search: string | Expression<unknown>;
}

/**
 * Searches a long list by the records that its rows name, or gives null where none matches. The
 * rows of a few records are fetched and sorted. With more, the list's first rows soon match.
 */
export async function namesAMatch(
  { db, org }: OrgRecords,
  { table, by, search }: Reference,
  q: string,
): Promise<RawBuilder<SqlBool> | null> {
  const found = await db
    .selectFrom(table)
    .select('id')
    .where('orgId', '=', org.id)
    .where(matches('search', q))
    .limit(FEW + 1)
    .execute();
  const ids = found.map(({ id }) => id);
  if (ids.length === 0) return null;
  return ids.length > FEW ? matches(search, q) : sql`${isOneOf(by, ids)} ${PLANNED_EACH_TIME}`;
}
