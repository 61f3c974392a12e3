import { profileApi, signInApi } from '@stewardry/contract/identity';
import { rawRoute, route, type Route } from '#platform';
import { signInWithPassword, signUp } from './passwords';
import { getProfile, updateProfile } from './profile';
import { clearRefreshCookie, cookieRefreshToken, handOver } from './refresh-cookie';
import { endSignIn, refreshSignIn } from './tokens';

export const identityRoutes: Route[] = [
  rawRoute(signInApi.signUp, async (exchange) => {
    const tokens = await exchange.transact('write', signUp);
    await exchange.sendJson(exchange.serialize(handOver(exchange, tokens)));
  }),
  rawRoute(signInApi.withPassword, async (exchange) => {
    const tokens = await exchange.transact('write', signInWithPassword);
    await exchange.sendJson(exchange.serialize(handOver(exchange, tokens)));
  }),
  rawRoute(signInApi.refresh, async (exchange) => {
    const tokens = await exchange.transact('write', (ctx, { body }) =>
      refreshSignIn(ctx, body.refreshToken ?? cookieRefreshToken(exchange)),
    );
    await exchange.sendJson(exchange.serialize(handOver(exchange, tokens)));
  }),
  rawRoute(signInApi.signOut, async (exchange) => {
    await exchange.transact('write', (ctx, { body }) =>
      endSignIn(ctx, body.refreshToken ?? cookieRefreshToken(exchange)),
    );
    clearRefreshCookie(exchange);
    await exchange.sendJson('{}');
  }),
  route(profileApi.get, getProfile),
  route(profileApi.update, (ctx, { body }) => updateProfile(ctx, body)),
];
