import { profileApi, signInApi } from '@stewardry/contract/identity';
import { Refusal, route, type Route } from '#platform';
import {
  confirmEmail,
  confirmPhone,
  removePhone,
  requestEmailCode,
  requestPhoneCode,
} from './confirmation';
import { changePassword, signInWithPassword } from './passwords';
import { getProfile, updateProfile } from './profile';
import { clearRefreshCookie, cookieRefreshToken, handOver } from './refresh-cookie';
import { requestCode, resetPassword, signInWithCode } from './sign-in-by-code';
import { signUp } from './sign-up';
import { secretRoute } from './steps';
import { endSignIn, endSignIns, refreshSignIn } from './tokens';

export const identityRoutes: Route[] = [
  route(signInApi.options, ({ services: { sms, invitedOnly = false } }) =>
    Promise.resolve({ sms: sms !== undefined, invitedOnly }),
  ),
  secretRoute(signInApi.signUp, async (steps, body, exchange) => {
    const key = exchange.request.headers['idempotency-key']?.toString();
    return handOver(exchange, await signUp(steps, body, key));
  }),
  secretRoute(signInApi.withPassword, async (steps, body, exchange) =>
    handOver(exchange, await signInWithPassword(steps, body)),
  ),
  secretRoute(signInApi.requestCode, (steps, body) => requestCode(steps, 'signIn', body)),
  secretRoute(signInApi.withCode, async (steps, body, exchange) =>
    handOver(exchange, await signInWithCode(steps, body)),
  ),
  secretRoute(signInApi.requestReset, (steps, body) => requestCode(steps, 'reset', body)),
  secretRoute(signInApi.reset, async (steps, body, exchange) =>
    handOver(exchange, await resetPassword(steps, body)),
  ),
  secretRoute(signInApi.refresh, async (steps, body, exchange) => {
    const refreshToken = body.refreshToken ?? cookieRefreshToken(exchange);
    const tokens = await steps.transact((ctx) => refreshSignIn(ctx, refreshToken));
    if (!tokens) throw new Refusal(401, 'common.signInNeeded');
    return handOver(exchange, tokens);
  }),
  secretRoute(signInApi.signOut, async (steps, body, exchange) => {
    await steps.transact((ctx) =>
      endSignIn(ctx, body.refreshToken ?? cookieRefreshToken(exchange)),
    );
    clearRefreshCookie(exchange);
  }),
  secretRoute(signInApi.signOutEverywhere, async (steps, _body, exchange) => {
    await steps.transact((ctx) => endSignIns(ctx, ctx.user.id));
    clearRefreshCookie(exchange);
  }),

  route(profileApi.get, getProfile),
  route(profileApi.update, (ctx, { body }) => updateProfile(ctx, body)),
  secretRoute(profileApi.changePassword, changePassword),
  secretRoute(profileApi.requestEmailCode, requestEmailCode),
  secretRoute(profileApi.confirmEmail, confirmEmail),
  secretRoute(profileApi.requestPhoneCode, requestPhoneCode),
  secretRoute(profileApi.confirmPhone, confirmPhone),
  route(profileApi.removePhone, removePhone),
];
