import type { Tokens } from '@stewardry/contract/identity';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { serverAddress } from './server-address';

export interface TokenStore {
  /** Sent with every call. */
  headers: Record<string, string>;
  read(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
  /** Whether the user has signed out, yet the device holds a token that only the server can remove. */
  owesSignOut(): boolean;
  setOwesSignOut(owed: boolean): void;
}

const KEY = 'stewardry.tokens';
// Out of backups, and still writable when a refresh is answered just after the phone was locked.
const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

type Stored = Tokens & { issuer: string };

export const tokenStore: TokenStore = {
  headers: {},
  async read() {
    const stored = JSON.parse((await getItemAsync(KEY)) ?? 'null') as Stored | null;
    // Tokens go back only to the server that issued them.
    return stored?.issuer === serverAddress() ? stored : null;
  },
  save: (tokens) =>
    setItemAsync(KEY, JSON.stringify({ ...tokens, issuer: serverAddress() }), KEYCHAIN),
  clear: () => deleteItemAsync(KEY),
  // A phone deletes its tokens itself.
  owesSignOut: () => false,
  setOwesSignOut: () => undefined,
};
