import { sql, type RawBuilder } from 'kysely';

const MAX_STATEMENTS = 1000;
const MAX_PARAMETERS = 150;
const UNKEPT = '/* planned each time */';

/** Put anywhere in a statement whose best plan depends on its values. */
export const PLANNED_EACH_TIME = sql.raw(UNKEPT);

/** Ids that the planner can't count. Seeing only a few, it would plan anew at every call. */
export function uncounted(ids: readonly string[]): RawBuilder<string[]> {
  return sql`(select ${ids}::uuid[])::uuid[]`;
}

const names = new Map<string, string>();

/** A name makes each connection plan a statement once. Bulk statements vary too much to keep. */
export function statementName(text: string, parameterCount: number): string | undefined {
  const isNew = !names.has(text) && names.size < MAX_STATEMENTS;
  if (isNew && parameterCount <= MAX_PARAMETERS && !text.includes(UNKEPT)) {
    names.set(text, `s${names.size}`);
  }
  return names.get(text);
}
