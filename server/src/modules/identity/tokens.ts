import type { Tokens } from '@stewardry/contract/identity';
import { sql, type RawBuilder } from 'kysely';
import { newId, newSecret, sha256, type PublicContext } from '#platform';
import { rememberCaller } from './limits';
import { DAY, later, MINUTE } from './time';

const ACCESS_LIFE_MS = 15 * MINUTE;
export const REFRESH_LIFE_MS = 60 * DAY;
/** How long another tab's refresh may still be on its way: twice the app's timeout. */
const IN_FLIGHT_MS = 30_000;

async function issueTokens(
  { db, now }: PublicContext,
  userId: string,
  signInId: string,
): Promise<Tokens> {
  const [token, refreshToken] = [newSecret(), newSecret()];
  await db
    .insertInto('accessTokens')
    .values({ hash: sha256(token), signInId, userId, expiresAt: later(now, ACCESS_LIFE_MS) })
    .execute();
  await db
    .insertInto('refreshTokens')
    .values({
      hash: sha256(refreshToken),
      signInId,
      issuedAt: now,
      expiresAt: later(now, REFRESH_LIFE_MS),
    })
    .execute();
  return { token, refreshToken, userId };
}

export async function startSignIn(
  ctx: PublicContext,
  user: { id: string; email: string },
  caller: string,
): Promise<Tokens> {
  const id = newId();
  await ctx.db.insertInto('signIns').values({ id, userId: user.id, createdAt: ctx.now }).execute();
  await rememberCaller(ctx, { email: user.email, caller });
  return issueTokens(ctx, user.id, id);
}

function signInOf(refreshToken: string): RawBuilder<string> {
  return sql`(select sign_in_id from refresh_tokens where hash = ${sha256(refreshToken)})`;
}

/**
 * A refresh token stays good until a later one is used, which shows that the reply arrived. If it
 * comes back after that, two parties hold this sign-in, and it ends. Null means "sign in again",
 * and isn't thrown because the ending must commit.
 */
export async function refreshSignIn(
  ctx: PublicContext,
  refreshToken: string,
): Promise<Tokens | null> {
  const { db, now } = ctx;
  const hash = sha256(refreshToken);
  const settled = later(now, -IN_FLIGHT_MS);
  const signIn = await db
    .selectFrom('signIns')
    .select(['id', 'userId'])
    .where('id', '=', signInOf(refreshToken))
    .forUpdate()
    .executeTakeFirst();
  const presented = await db
    .selectFrom('refreshTokens')
    .select('supersededAt')
    .where('hash', '=', hash)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  if (!signIn || !presented) return null;

  if (presented.supersededAt !== null && presented.supersededAt < settled) {
    await endSignIn(ctx, refreshToken);
    return null;
  }
  if (presented.supersededAt === null) {
    const tokens = db.updateTable('refreshTokens').where('signInId', '=', signIn.id);
    await tokens.set({ used: true }).where('hash', '=', hash).execute();
    await tokens
      .set({ supersededAt: now })
      .where('hash', '<>', hash)
      .where('supersededAt', 'is', null)
      .where((eb) => eb('used', '=', true).or('issuedAt', '<', settled))
      .execute();
  }
  return issueTokens(ctx, signIn.userId, signIn.id);
}

export async function endSignIn({ db }: PublicContext, refreshToken: string): Promise<void> {
  await db.deleteFrom('signIns').where('id', '=', signInOf(refreshToken)).execute();
}

export async function endSignIns(
  { db }: PublicContext,
  userId: string,
  { except = null }: { except?: string | null } = {},
): Promise<void> {
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', except)
    .execute();
}
