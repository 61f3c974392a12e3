import { getRandomBytes } from 'expo-crypto';

// Browsers offer crypto.randomUUID on https pages only; random bytes they offer everywhere.
export function randomKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
