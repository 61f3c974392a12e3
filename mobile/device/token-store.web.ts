import { COOKIE_SIGN_IN_HEADER, type Tokens } from '@stewardry/contract/identity';
import type { TokenStore } from './token-store';

// The access token lives as long as the page. The refresh token is a cookie that scripts can't read.
let current: Tokens | null = null;

function keep(tokens: Tokens | null): Promise<void> {
  current = tokens;
  return Promise.resolve();
}

export const tokenStore: TokenStore = {
  headers: { [COOKIE_SIGN_IN_HEADER]: '1' },
  read: () => Promise.resolve(current),
  save: keep,
  clear: () => keep(null),
};
