import { setTimeout } from 'node:timers/promises';
import { hash } from '@node-rs/argon2';
import type { InputOf } from '@stewardry/contract';
import type { CodeRequest, signInApi, Tokens } from '@stewardry/contract/identity';
import { invalid, newId } from '#platform';
import { newCode, redeemCode, sendCode } from './codes';
import { codeLimits, spend } from './limits';
import { mailSecurityNotice } from './security-mail';
import { maySignUp } from './sign-up';
import type { Steps } from './steps';
import { endSignIns, startSignIn } from './tokens';

// Longer than the work, so that the time taken doesn't tell whether anything was sent.
const REPLY_AFTER_MS = 150;

/** Answers alike whether or not the address has an account, or the account a phone. */
export async function requestCode(
  steps: Steps,
  purpose: 'signIn' | 'reset',
  { email, channel }: CodeRequest,
): Promise<void> {
  const evenTime = setTimeout(REPLY_AFTER_MS);
  await steps.transact(async (ctx) => {
    if (channel === 'sms' && !ctx.services.sms) throw invalid('channel', 'identity.noSms');
    await spend(ctx, await codeLimits(ctx, { email, caller: steps.caller }));
  });
  const code = await newCode();
  await steps.transact(async (ctx) => {
    const user = await ctx.db
      .selectFrom('users')
      .select(['language', 'phone'])
      .where('email', '=', email)
      .executeTakeFirst();
    const delivery = { purpose, email, language: user?.language ?? ctx.language };
    if (channel === 'sms') {
      if (user?.phone) await sendCode(ctx, code, { ...delivery, phone: user.phone });
    } else if (user || (purpose === 'signIn' && (await maySignUp(ctx, email)))) {
      await sendCode(ctx, code, delivery);
    }
  });
  await evenTime;
}

export function signInWithCode(
  steps: Steps,
  { email, code }: InputOf<typeof signInApi.withCode>['body'],
): Promise<Tokens> {
  return redeemCode(steps, { purpose: 'signIn', email, code }, async (ctx) => {
    const { db, language, now } = ctx;
    // Whoever registered an address without confirming it may not be its owner.
    const firstProof = await db
      .insertInto('users')
      .values({ id: newId(), email, emailConfirmed: true, language, createdAt: now })
      .onConflict((registered) =>
        registered
          .column('email')
          .doUpdateSet({ emailConfirmed: true, passwordHash: null })
          .where('users.emailConfirmed', '=', false),
      )
      .returning('id')
      .executeTakeFirst();
    if (firstProof) await endSignIns(ctx, firstProof.id);
    const user = await db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    return startSignIn(ctx, user, steps.caller);
  });
}

export async function resetPassword(
  steps: Steps,
  { email, code, password }: InputOf<typeof signInApi.reset>['body'],
): Promise<Tokens> {
  const passwordHash = await hash(password);
  return redeemCode(steps, { purpose: 'reset', email, code }, async (ctx) => {
    const user = await ctx.db
      .updateTable('users')
      .set({ passwordHash, emailConfirmed: true })
      .where('email', '=', email)
      .returning(['id', 'email', 'language'])
      .executeTakeFirstOrThrow();
    await endSignIns(ctx, user.id);
    await mailSecurityNotice(ctx, user, 'passwordChanged');
    return startSignIn(ctx, user, steps.caller);
  });
}
