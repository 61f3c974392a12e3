import { hash } from '@node-rs/argon2';
import type { InputOf } from '@stewardry/contract';
import type { Profile, profileApi, Tokens } from '@stewardry/contract/identity';
import { invalid, Refusal, type PublicContext, type UserContext } from '#platform';
import { checkGuess } from './guesses';
import { getProfile } from './profile';
import { mailSecurityNotice } from './security-mail';
import type { Steps } from './steps';
import { endSignIns, startSignIn } from './tokens';

interface Credentials {
  email: string;
  password: string;
}

function checkPassword<Context extends PublicContext, Result>(
  steps: Steps<Context>,
  { email, password }: Credentials,
  ifWrong: () => Refusal,
  allowed: (ctx: Context, userId: string) => Promise<Result>,
): Promise<Result> {
  return checkGuess(steps, {
    secret: 'password',
    email,
    typed: password,
    async storedHash({ db }) {
      const account = db.selectFrom('users').select('passwordHash').where('email', '=', email);
      return (await account.executeTakeFirst())?.passwordHash;
    },
    ifWrong,
    async ifRight(ctx, passwordHash) {
      const { id } = await ctx.db
        .selectFrom('users')
        .select('id')
        .where((eb) => eb.and({ email, passwordHash }))
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(ifWrong);
      return allowed(ctx, id);
    },
  });
}

export function signInWithPassword(steps: Steps, credentials: Credentials): Promise<Tokens> {
  return checkPassword(
    steps,
    credentials,
    () => new Refusal(401, 'identity.wrongPassword', { field: 'password' }),
    (ctx, id) => startSignIn(ctx, { id, email: credentials.email }, steps.caller),
  );
}

export async function changePassword(
  steps: Steps<UserContext>,
  { currentPassword = '', password }: InputOf<typeof profileApi.changePassword>['body'],
): Promise<Profile> {
  const profile = await steps.transact(getProfile);
  const passwordHash = await hash(password);
  const save = async (ctx: UserContext): Promise<Profile> => {
    await ctx.db.updateTable('users').set({ passwordHash }).where('id', '=', profile.id).execute();
    await endSignIns(ctx, profile.id, { except: ctx.user.signInId });
    // An unconfirmed address may be a stranger's, who mustn't be flooded with these.
    if (profile.emailConfirmed) await mailSecurityNotice(ctx, profile, 'passwordChanged');
    return getProfile(ctx);
  };
  if (!profile.hasPassword) return steps.transact(save);
  return checkPassword(
    steps,
    { email: profile.email, password: currentPassword },
    () => invalid('currentPassword', 'identity.wrongCurrentPassword'),
    save,
  );
}
