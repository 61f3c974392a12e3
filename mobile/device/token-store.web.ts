import { COOKIE_SIGN_IN_HEADER, type Tokens } from '@stewardry/contract/identity';
import type { TokenStore } from './token-store';

// The access token lives as long as the page. The refresh token is a cookie that scripts can't read.
let current: Tokens | null = null;

// In storage that every tab reads, so that none of them can use the cookie meanwhile.
const OWES_SIGN_OUT = 'stewardry.owesSignOut';

function keep(tokens: Tokens | null): Promise<void> {
  current = tokens;
  return Promise.resolve();
}

export const tokenStore: TokenStore = {
  headers: { [COOKIE_SIGN_IN_HEADER]: '1' },
  read: () => Promise.resolve(current),
  save: keep,
  clear: () => keep(null),
  owesSignOut: () => localStorage.getItem(OWES_SIGN_OUT) === 'true',
  setOwesSignOut: (owed) => localStorage.setItem(OWES_SIGN_OUT, String(owed)),
};
