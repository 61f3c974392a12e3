import type { CookieSerializeOptions } from '@fastify/cookie';
import { COOKIE_SIGN_IN_HEADER, type Tokens } from '@stewardry/contract/identity';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '#platform';
import { REFRESH_LIFE_MS } from './tokens';

const COOKIE = 'stewardry_refresh';

interface CookieExchange {
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

function cookieOptions({ publicUrl }: Services): CookieSerializeOptions {
  const secure = publicUrl.startsWith('https:');
  return { path: '/auth', httpOnly: true, sameSite: 'strict', secure };
}

// Another site can't send this header, so it also stops forged requests.
function usesCookie(request: FastifyRequest): boolean {
  return COOKIE_SIGN_IN_HEADER in request.headers;
}

export function cookieRefreshToken({ request }: CookieExchange): string {
  return (usesCookie(request) && request.cookies[COOKIE]) || '';
}

/** Keeps a browser's refresh token out of reach of scripts. */
export function handOver({ services, request, reply }: CookieExchange, tokens: Tokens): Tokens {
  if (!usesCookie(request) || tokens.refreshToken === null) return tokens;
  const maxAge = REFRESH_LIFE_MS / 1000;
  void reply.setCookie(COOKIE, tokens.refreshToken, { ...cookieOptions(services), maxAge });
  return { ...tokens, refreshToken: null };
}

export function clearRefreshCookie({ services, reply }: CookieExchange): void {
  void reply.clearCookie(COOKIE, cookieOptions(services));
}
