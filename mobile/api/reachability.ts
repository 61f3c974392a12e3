import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection, useOnline } from '@/stores/connection';
import { ApiError, useApiClient } from './client';

const RECHECK_MS = 3000;

// NetInfo would probe an outside host. What counts is our own server, whose /health is asked below.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) =>
  useConnection.subscribe(({ online }) => setOnline(online)),
);

/** Learns from a call's outcome whether the server can be reached. */
export async function noteReachability<Reply>(call: Promise<Reply>): Promise<Reply> {
  try {
    const reply = await call;
    useConnection.setState({ lastSyncedAt: new Date().toISOString() });
    return reply;
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'unreachable') {
      useConnection.setState({ online: false });
    }
    throw error;
  }
}

/** Goes offline with the network, and back online once the server answers. */
export function useConnectionWatch(): void {
  const client = useApiClient();
  const online = useOnline();

  useEffect(() => {
    const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) useConnection.setState({ online: false });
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
