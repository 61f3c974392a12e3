import { hash, verify } from '@node-rs/argon2';
import type { InputOf } from '@stewardry/contract';
import type { signInApi, Tokens } from '@stewardry/contract/identity';
import { explainViolation, invalid, newId, Refusal, type PublicContext } from '#platform';
import { startSignIn } from './tokens';

export async function signUp(
  ctx: PublicContext,
  { body: { name, email, password } }: InputOf<typeof signInApi.signUp>,
): Promise<Tokens> {
  const id = newId();
  const passwordHash = await hash(password);
  await ctx.db
    .insertInto('users')
    .values({ id, name, email, passwordHash, language: ctx.language, createdAt: ctx.now })
    .execute()
    .catch(explainViolation({ users_email_key: () => invalid('email', 'identity.emailTaken') }));
  return startSignIn(ctx, id);
}

export async function signInWithPassword(
  ctx: PublicContext,
  { body: { email, password } }: InputOf<typeof signInApi.withPassword>,
): Promise<Tokens> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new Refusal(401, 'identity.wrongPassword');
  }
  return startSignIn(ctx, user.id);
}
