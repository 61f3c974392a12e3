import type { Profile } from '@stewardry/contract/identity';
import { sql } from 'kysely';
import type { UserContext } from '#platform';

export function getProfile({ db, user }: UserContext): Promise<Profile> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'language', 'emailConfirmed', 'phone'])
    .select(sql<boolean>`password_hash is not null`.as('hasPassword'))
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
}

export async function updateProfile(
  ctx: UserContext,
  changes: Partial<Pick<Profile, 'name' | 'language' | 'emailConfirmed' | 'phone'>>,
): Promise<Profile> {
  if (Object.values(changes).some((value) => value !== undefined)) {
    await ctx.db.updateTable('users').set(changes).where('id', '=', ctx.user.id).execute();
  }
  return getProfile(ctx);
}

/** For when the signed-in user has shown that they read the address's mail. */
export function markEmailConfirmed(ctx: UserContext): Promise<Profile> {
  return updateProfile(ctx, { emailConfirmed: true });
}
