import { usePreferences } from '@/stores/preferences';

export function serverAddress(): string {
  return usePreferences.getState().serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
}
