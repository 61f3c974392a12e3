import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { PLANNED_EACH_TIME } from './prepared-statements';
import type { DB } from './tables';

type Words = string | null | undefined;
type Searchable = {
  [Name in keyof DB]: `${Name}Searched` extends keyof DB ? Name : never;
}[keyof DB];

function patternsOf(q: Words): RawBuilder<string>[] {
  const words = q ? q.split(/\s+/) : [];
  return words.map((word) => sql`lower(${`%${word.replace(/[\\%_]/g, '\\$&')}%`})`);
}

function allOf(tests: readonly RawBuilder<unknown>[]): RawBuilder<SqlBool> {
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql.lit(true);
}

/** True where lower-case `text` holds every word of `q`, and for every row when `q` is blank. */
export function matches(text: string | Expression<unknown>, q: Words): RawBuilder<SqlBool> {
  const column = typeof text === 'string' ? sql.ref(text) : text;
  // The subquery lowers the pattern once, and not again for each row.
  return allOf(patternsOf(q).map((pattern) => sql`${column} like (select ${pattern})`));
}

/** A long table, as a source in which `matchesByIndex` can use the index on its `search` column. */
export function searchable<Name extends Searchable>(table: Name, q: Words): RawBuilder<DB[Name]> {
  return sql`${sql.table(q ? `${table}Searched` : table)}`;
}

/** As `matches`. The planner sees the words, and looks a rare one up instead of reading in order. */
export function matchesByIndex(column: string, q: Words): RawBuilder<SqlBool> {
  return allOf(
    patternsOf(q).map((pattern) => sql`${sql.ref(column)} like ${pattern} ${PLANNED_EACH_TIME}`),
  );
}

/** `column in (…)` as one statement for any number of ids, none included. */
export function isOneOf(column: string, ids: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}
