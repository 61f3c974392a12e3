import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** True where lower-case `text` holds every word of `q`, and for every row when `q` is blank. */
export function matches(
  text: string | Expression<unknown>,
  q: string | null | undefined,
): RawBuilder<SqlBool> {
  if (!q) return sql.lit(true);
  const column = typeof text === 'string' ? sql.ref(text) : text;
  // The subquery lowers the pattern once, and not again for each row.
  const tests = q.split(/\s+/).map((word) => {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    return sql`${column} like (select lower(${pattern}::text))`;
  });
  return sql`(${sql.join(tests, sql` and `)})`;
}

/** `column in (…)` as one statement for any number of ids, none included. */
export function isOneOf(column: string, ids: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}
