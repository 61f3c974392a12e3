import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  userId: string | null;
  orgId: string | null;
}

/** Who is signed in, and where. Tokens are the API client's own concern. */
export const useSession = create<Session>()(
  persist((): Session => ({ userId: null, orgId: null }), {
    name: 'stewardry.session',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function startSession(userId: string): void {
  useSession.setState({ userId, orgId: null });
}

export function endSession(): void {
  useSession.setState({ userId: null, orgId: null });
}

export function chooseOrg(orgId: string | null): void {
  useSession.setState({ orgId });
}
