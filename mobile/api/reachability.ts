import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection, useOnline } from '@/stores/connection';
import { useApiClient, type ApiClient } from './client';
import { failedAs } from './failures';

const RECHECK_MS = 3000;

// NetInfo would probe an outside host. What counts is our own server, whose /health is asked below.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) => {
  setOnline(useConnection.getState().online);
  return useConnection.subscribe(({ online }) => setOnline(online));
});

function goOffline(): void {
  useConnection.setState({ online: false });
}

/** Learns from a call's failure whether the server can be reached. */
export async function noteReachability<Reply>(
  client: ApiClient,
  call: Promise<Reply>,
): Promise<Reply> {
  try {
    return await call;
  } catch (error) {
    if (failedAs('unreachable', error)) goOffline();
    // A network that drops everything looks like a slow server, until a trivial call fails too.
    if (failedAs('timeout', error))
      void client.isReachable().then((reachable) => reachable || goOffline());
    throw error;
  }
}

/** Goes offline with the network, and back online once the server answers. */
export function useConnectionWatch(): void {
  const client = useApiClient();
  const online = useOnline();

  useEffect(() => {
    const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) goOffline();
    });
    const foreground = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => {
      stopWatching();
      foreground.remove();
    };
  }, []);

  useEffect(() => {
    if (online) return;
    const recheck = async (): Promise<void> => {
      if (await client.isReachable()) useConnection.setState({ online: true });
    };
    const timer = setInterval(() => void recheck(), RECHECK_MS);
    return () => clearInterval(timer);
  }, [client, online]);
}
