import { createHash } from 'node:crypto';
import { addsEachTime, IMPORTS } from '@stewardry/contract/imports';
import { paced } from './pacing';
import type { ImportRun, Row } from './run';

/**
 * Remembers a journal or stock file, and says when it was last imported. It is known by its values,
 * so that saving it under another name or in another format doesn't disguise it.
 */
export async function rememberFile(
  { ctx, kind, options }: ImportRun,
  rows: readonly Row[],
): Promise<string | null> {
  if (!addsEachTime(kind)) return null;
  const hash = createHash('sha256');
  for await (const row of paced(rows)) {
    hash.update(JSON.stringify(IMPORTS[kind].fields.map((field) => row[field])));
  }
  const file = { orgId: ctx.org.id, kind, fingerprint: hash.digest() };
  const earlier = await ctx.db
    .selectFrom('importedFiles')
    .select('importedAt')
    .where((eb) => eb.and(file))
    .executeTakeFirst();
  if (!options.dryRun) {
    const latest = { importedAt: ctx.now };
    await ctx.db
      .insertInto('importedFiles')
      .values({ ...file, ...latest })
      .onConflict((known) => known.columns(['orgId', 'kind', 'fingerprint']).doUpdateSet(latest))
      .execute();
  }
  return earlier?.importedAt ?? null;
}
