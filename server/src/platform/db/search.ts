import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { PLANNED_EACH_TIME } from './prepared-statements';
import type { DB } from './tables';

type Words = string | null | undefined;
type Searchable = {
  [Name in keyof DB]: `${Name}Searched` extends keyof DB ? Name : never;
}[keyof DB];

const ONE_OR_TWO_LETTERS = /^[\p{Script=Latin}\p{Script=Arabic}]{1,2}$/u;
const BEFORE_A_WORD = [' ', '"', '(', '/', '-'];

function wordsOf(q: Words): string[] {
  return q ? q.split(/\s+/).map((word) => word.replace(/[\\%_]/g, '\\$&')) : [];
}

function allOf(tests: readonly RawBuilder<unknown>[]): RawBuilder<SqlBool> {
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql.lit(true);
}

/** True where lower-case `text` holds every word of `q`, and for every row when `q` is blank. */
export function matches(text: string | Expression<unknown>, q: Words): RawBuilder<SqlBool> {
  const column = typeof text === 'string' ? sql.ref(text) : text;
  // The subquery lowers the pattern once, and not again for each row. Without `coalesce` the
  // planner would expect few matches, and join and sort them all before it takes a page.
  return allOf(
    wordsOf(q).map((word) => sql`coalesce(${column} like (select lower(${`%${word}%`})), false)`),
  );
}

/** A long table, as a source in which `matchesByIndex` can use the index on its `search` column. */
export function searchable<Name extends Searchable>(table: Name, q: Words): RawBuilder<DB[Name]> {
  return sql`${sql.table(q ? `${table}Searched` : table)}`;
}

function isLike(column: string, pattern: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like lower(${pattern}) ${PLANNED_EACH_TIME}`;
}

function beginsAWord(column: string, letters: string): RawBuilder<SqlBool> {
  const starts = ['', ...BEFORE_A_WORD.map((mark) => `%${mark}`)];
  const patterns = starts.map((start) => isLike(column, `${start}${letters}%`));
  // Only LIKE can use the index, but the planner expects some rows of each pattern, and would
  // read the table in order. The same test as one expression tells it how rare a match is.
  const expression = `(^|[${BEFORE_A_WORD.join('')}])${letters}`;
  return sql`(${sql.join(patterns, sql` or `)}) and ${sql.ref(column)} ~ lower(${expression})`;
}

/**
 * As `matches`, but the planner sees the words, and looks a rare one up instead of reading in order.
 * One or two letters find the words that begin with them, which is all that the index knows.
 */
export function matchesByIndex(column: string, q: Words): RawBuilder<SqlBool> {
  return allOf(
    wordsOf(q).map((word) =>
      ONE_OR_TWO_LETTERS.test(word) ? beginsAWord(column, word) : isLike(column, `%${word}%`),
    ),
  );
}

/** `column in (…)` as one statement for any number of ids, none included. */
export function isOneOf(column: string, ids: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}
