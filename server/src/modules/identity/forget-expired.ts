import type { Db } from '#platform';

const EXPIRING = [
  'accessTokens',
  'refreshTokens',
  'oneTimeCodes',
  'limitCounts',
  'knownCallers',
] as const;

/** Deletes the tokens, codes, counts and sign-ins that no longer have any effect. */
export async function forgetExpired(db: Db, now: Date): Promise<void> {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute();
  }
  await db
    .deleteFrom('signIns as s')
    .where((eb) =>
      eb.not(
        eb.exists(eb.selectFrom('refreshTokens').select('hash').whereRef('signInId', '=', 's.id')),
      ),
    )
    .execute();
}
