import type { Profile } from '@stewardry/contract/identity';
import { conflict, type UserContext } from '#platform';
import { newCode, redeemCode, sendCode } from './codes';
import { codeLimits, newPhoneLimits, spend } from './limits';
import { getProfile, markEmailConfirmed, updateProfile } from './profile';
import { mailSecurityNotice } from './security-mail';
import type { Steps } from './steps';

export async function requestEmailCode(steps: Steps<UserContext>): Promise<void> {
  const code = await newCode();
  await steps.transact(async (ctx) => {
    const { email, language, emailConfirmed } = await getProfile(ctx);
    if (emailConfirmed) throw conflict('identity.alreadyConfirmed');
    await spend(ctx, await codeLimits(ctx, { email, caller: steps.caller }));
    await sendCode(ctx, code, { purpose: 'confirmEmail', email, language });
  });
}

export async function confirmEmail(
  steps: Steps<UserContext>,
  { code }: { code: string },
): Promise<Profile> {
  const { email } = await steps.transact(getProfile);
  return redeemCode(steps, { purpose: 'confirmEmail', email, code }, markEmailConfirmed);
}

export async function requestPhoneCode(
  steps: Steps<UserContext>,
  { phone }: { phone: string },
): Promise<void> {
  const { caller } = steps;
  const code = await newCode();
  await steps.transact(async (ctx) => {
    const { email, language, emailConfirmed } = await getProfile(ctx);
    if (!ctx.services.sms) throw conflict('identity.noSms');
    if (!emailConfirmed) throw conflict('identity.confirmEmailFirst');
    await spend(ctx, [
      ...(await codeLimits(ctx, { email, caller })),
      ...newPhoneLimits(phone, caller),
    ]);
    await sendCode(ctx, code, { purpose: 'confirmPhone', email, language, phone });
  });
}

export async function confirmPhone(
  steps: Steps<UserContext>,
  { code }: { code: string },
): Promise<Profile> {
  const { email } = await steps.transact(getProfile);
  return redeemCode(steps, { purpose: 'confirmPhone', email, code }, async (ctx, phone) => {
    const profile = await updateProfile(ctx, { phone });
    await mailSecurityNotice(ctx, profile, 'phoneAdded', { ending: phone && phone.slice(-4) });
    return profile;
  });
}

/** Codes that already went to the phone end with it. */
export async function removePhone(ctx: UserContext): Promise<Profile> {
  await ctx.db
    .deleteFrom('oneTimeCodes')
    .where('email', '=', ctx.user.email)
    .where('phone', 'is not', null)
    .execute();
  return updateProfile(ctx, { phone: null });
}
