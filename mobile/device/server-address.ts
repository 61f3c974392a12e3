import { usePreferences } from '@/stores/preferences';

export function serverAddress(): string {
  return usePreferences.getState().serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
}

/** Institutions host their own servers, and one phone build serves them all. */
export const CAN_CHOOSE_SERVER: boolean = true;
