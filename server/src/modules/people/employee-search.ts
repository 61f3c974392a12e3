import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { namesAMatch, type OrgContext } from '#platform';

/** True for the rows whose employee `e`, with the id in the column `by`, matches. */
export async function ofMatchingEmployee(
  ctx: OrgContext,
  by: string,
  q: string | null | undefined,
): Promise<RawBuilder<SqlBool>> {
  if (!q) return sql.lit(true);
  return (
    (await namesAMatch(ctx, { table: 'employees', by, search: 'e.search' }, q)) ?? sql.lit(false)
  );
}
