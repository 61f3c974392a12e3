import type { Profile } from '@stewardry/contract/identity';
import type { UserContext } from '#platform';

export function getProfile({ db, user }: UserContext): Promise<Profile> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'name', 'language'])
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
}

export async function updateProfile(
  ctx: UserContext,
  changes: Partial<Pick<Profile, 'name' | 'language'>>,
): Promise<Profile> {
  if (Object.keys(changes).length > 0) {
    await ctx.db.updateTable('users').set(changes).where('id', '=', ctx.user.id).execute();
  }
  return getProfile(ctx);
}
