import { useSyncExternalStore } from 'react';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

const STORED = [useSession.persist, usePreferences.persist];

function subscribe(onChange: () => void): () => void {
  const subscriptions = STORED.map((store) => store.onFinishHydration(onChange));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Whether the session and preferences have been read from the device. */
export function useStoresReady(): boolean {
  return useSyncExternalStore(subscribe, () => STORED.every((store) => store.hasHydrated()));
}
