import { hash, verify } from '@node-rs/argon2';
import { newSecret, type PublicContext, type Refusal } from '#platform';
import { requireRoom, spend, wrongGuessLimits } from './limits';
import type { Steps } from './steps';

interface Guess<Context, Result> {
  secret: 'password' | 'code';
  email: string;
  typed: string;
  storedHash: (ctx: Context) => Promise<string | null | undefined>;
  ifWrong: () => Refusal;
  /** The secret may have changed while it was checked, so this must find `matched` still stored. */
  ifRight: (ctx: Context, matched: string) => Promise<Result>;
}

// Checked where nothing is stored, so that the answer takes as long as for a real account.
const decoyHash = hash(newSecret());

/**
 * Checks a password or code within the limits on wrong guesses. The limits are tested again after
 * hashing, or a burst of guesses sent at once would all be answered.
 */
export async function checkGuess<Context extends PublicContext, Result>(
  steps: Steps<Context>,
  { secret, email, typed, storedHash, ifWrong, ifRight }: Guess<Context, Result>,
): Promise<Result> {
  const { limits, stored } = await steps.transact(async (ctx) => {
    const limits = await wrongGuessLimits(ctx, { email, caller: steps.caller }, secret);
    await requireRoom(ctx, limits);
    return { limits, stored: await storedHash(ctx) };
  });
  const right = await verify(stored ?? (await decoyHash), typed);
  if (!right || !stored) {
    await steps.transact((ctx) => spend(ctx, limits));
    throw ifWrong();
  }
  return steps.transact(async (ctx) => {
    await requireRoom(ctx, limits);
    return ifRight(ctx, stored);
  });
}
