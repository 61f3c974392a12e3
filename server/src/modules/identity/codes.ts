import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { translate, type Language } from '@stewardry/contract';
import { CODE_DIGITS, CODE_MINUTES } from '@stewardry/contract/identity';
import {
  invalid,
  queueMail,
  queueSms,
  writeLetter,
  type PublicContext,
  type Refusal,
  type Tables,
} from '#platform';
import { checkGuess } from './guesses';
import type { Steps } from './steps';
import { later, MINUTE } from './time';

const MAX_TRIES = 5;

interface NewCode {
  digits: string;
  hash: string;
}

interface Delivery {
  purpose: Tables.CodePurpose;
  email: string;
  language: Language;
  /** Sends it there, and not by mail. */
  phone?: string | null;
}

export async function newCode(): Promise<NewCode> {
  const digits = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  return { digits, hash: await hash(digits) };
}

/** Stores a code in place of the last one for its purpose, and queues it. */
export async function sendCode(
  ctx: PublicContext,
  code: NewCode,
  { purpose, email, language, phone = null }: Delivery,
): Promise<void> {
  const fresh = {
    hash: code.hash,
    phone,
    tries: 0,
    expiresAt: later(ctx.now, CODE_MINUTES * MINUTE),
  };
  await ctx.db
    .insertInto('oneTimeCodes')
    .values({ email, purpose, ...fresh })
    .onConflict((last) => last.columns(['email', 'purpose']).doUpdateSet(fresh))
    .execute();

  const subject = translate(language, `identity.code.${purpose}`);
  if (phone !== null) return queueSms(ctx, { to: phone, text: `${subject}: ${code.digits}` });
  const paragraphs = [
    translate(language, 'identity.code.life', { minutes: CODE_MINUTES }),
    translate(language, 'identity.code.warning'),
  ];
  const letter = writeLetter({ to: email, language, subject, code: code.digits, paragraphs });
  await queueMail(ctx, letter, { capped: false });
}

function wrongCode(): Refusal {
  return invalid('code', 'identity.wrongCode');
}

/** Uses a code up, in one transaction with what it allows. `phone` is where it was sent, if there. */
export function redeemCode<Context extends PublicContext, Result>(
  steps: Steps<Context>,
  { purpose, email, code }: { purpose: Tables.CodePurpose; email: string; code: string },
  allowed: (ctx: Context, phone: string | null) => Promise<Result>,
): Promise<Result> {
  return checkGuess(steps, {
    secret: 'code',
    email,
    typed: code,
    async storedHash({ db, now }) {
      const tried = await db
        .updateTable('oneTimeCodes')
        .set((eb) => ({ tries: eb('tries', '+', 1) }))
        .where((eb) => eb.and({ email, purpose }))
        .where('tries', '<', MAX_TRIES)
        .where('expiresAt', '>', now.toISOString())
        .returning('hash')
        .executeTakeFirst();
      return tried?.hash;
    },
    ifWrong: wrongCode,
    async ifRight(ctx, matched) {
      const { phone } = await ctx.db
        .deleteFrom('oneTimeCodes')
        .where((eb) => eb.and({ email, purpose, hash: matched }))
        .returning('phone')
        .executeTakeFirstOrThrow(wrongCode);
      return allowed(ctx, phone);
    },
  });
}
