import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Connection {
  /** False without a network, and also while the server can't be reached. */
  online: boolean;
  lastSyncedAt: string | null;
}

export const useConnection = create<Connection>()(
  persist((): Connection => ({ online: true, lastSyncedAt: null }), {
    name: 'stewardry.connection',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ lastSyncedAt }) => ({ lastSyncedAt }),
  }),
);

export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}
