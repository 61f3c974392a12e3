import type { Tokens } from '@stewardry/contract/identity';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export interface TokenStore {
  /** Sent with every call. */
  headers: Record<string, string>;
  read(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'stewardry.tokens';

export const tokenStore: TokenStore = {
  headers: {},
  read: async () => JSON.parse((await getItemAsync(KEY)) ?? 'null') as Tokens | null,
  save: (tokens) => setItemAsync(KEY, JSON.stringify(tokens)),
  clear: () => deleteItemAsync(KEY),
};
