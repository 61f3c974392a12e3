import type { Tokens } from '@stewardry/contract/identity';
import { newId, newSecret, Refusal, sha256, type PublicContext } from '#platform';

const ACCESS_LIFE_MS = 15 * 60_000;
export const REFRESH_LIFE_MS = 60 * 24 * 3_600_000;

async function issueTokens(
  { db, now }: PublicContext,
  userId: string,
  signInId: string,
): Promise<Tokens> {
  const [token, refreshToken] = [newSecret(), newSecret()];
  const after = (life: number): Date => new Date(now.getTime() + life);
  await db
    .insertInto('accessTokens')
    .values({ hash: sha256(token), signInId, userId, expiresAt: after(ACCESS_LIFE_MS) })
    .execute();
  await db
    .insertInto('refreshTokens')
    .values({
      hash: sha256(refreshToken),
      signInId,
      issuedAt: now,
      expiresAt: after(REFRESH_LIFE_MS),
    })
    .execute();
  return { token, refreshToken, userId };
}

export async function startSignIn(ctx: PublicContext, userId: string): Promise<Tokens> {
  const id = newId();
  await ctx.db.insertInto('signIns').values({ id, userId, createdAt: ctx.now }).execute();
  return issueTokens(ctx, userId, id);
}

export async function refreshSignIn(ctx: PublicContext, refreshToken: string): Promise<Tokens> {
  const signIn = await ctx.db
    .updateTable('refreshTokens as t')
    .from('signIns as s')
    .set({ used: true })
    .whereRef('s.id', '=', 't.signInId')
    .where('t.hash', '=', sha256(refreshToken))
    .where('t.expiresAt', '>', ctx.now.toISOString())
    .returning(['s.id', 's.userId'])
    .executeTakeFirstOrThrow(() => new Refusal(401, 'common.signInNeeded'));
  return issueTokens(ctx, signIn.userId, signIn.id);
}

export async function endSignIn({ db }: PublicContext, refreshToken: string): Promise<void> {
  const owner = db
    .selectFrom('refreshTokens')
    .select('signInId')
    .where('hash', '=', sha256(refreshToken));
  await db.deleteFrom('signIns').where('id', '=', owner).execute();
}
