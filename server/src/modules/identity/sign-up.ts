import { hash } from '@node-rs/argon2';
import type { InputOf } from '@stewardry/contract';
import type { signInApi, Tokens } from '@stewardry/contract/identity';
import { sql } from 'kysely';
import { forbidden, invalid, newId, sha256, type PublicContext } from '#platform';
import { newCode, sendCode } from './codes';
import { signUpLimits, spend } from './limits';
import { signInWithPassword } from './passwords';
import type { Steps } from './steps';
import { startSignIn } from './tokens';

/** A closed server still takes its first account, or there would be nobody to invite the rest. */
export async function maySignUp({ db, services }: PublicContext, email: string): Promise<boolean> {
  if (!services.invitedOnly) return true;
  const { rows } = await sql`
    select 1 as allowed
    where exists (select from memberships where email = ${email} and status = 'invited')
      or not exists (select from users)`.execute(db);
  return rows.length > 0;
}

export async function signUp(
  steps: Steps,
  { name, email, password }: InputOf<typeof signInApi.signUp>['body'],
  idempotencyKey: string | undefined,
): Promise<Tokens> {
  await steps.transact(async (ctx) => {
    if (!(await maySignUp(ctx, email))) throw forbidden('identity.invitedOnly');
    await spend(ctx, signUpLimits(steps.caller));
  });
  const signUpKey = idempotencyKey ? sha256(idempotencyKey) : null;
  const [passwordHash, code] = await Promise.all([hash(password), newCode()]);

  const tokens = await steps.transact(async (ctx) => {
    const { db, language, now } = ctx;
    const created = await db
      .insertInto('users')
      .values({ id: newId(), name, email, passwordHash, signUpKey, language, createdAt: now })
      .onConflict((taken) => taken.column('email').doNothing())
      .returning(['id', 'email'])
      .executeTakeFirst();
    if (!created) return requireRetry(ctx, email, signUpKey);
    await sendCode(ctx, code, { purpose: 'confirmEmail', email, language });
    return startSignIn(ctx, created, steps.caller);
  });
  return tokens ?? signInWithPassword(steps, { email, password });
}

/** Refuses a taken address, unless this very request took it and its reply was lost. */
async function requireRetry(
  { db }: PublicContext,
  email: string,
  key: Buffer | null,
): Promise<null> {
  await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('signUpKey', '=', key)
    .executeTakeFirstOrThrow(() => invalid('email', 'identity.emailTaken'));
  return null;
}
