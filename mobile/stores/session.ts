import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  userId: string | null;
  orgId: string | null;
  /** An address within an institution, to open once the user is in. */
  wantedAddress: string | null;
  /** An invitation to come back to once the user has signed in. */
  invitationCode: string | null;
}

const SIGNED_OUT: Session = {
  userId: null,
  orgId: null,
  wantedAddress: null,
  invitationCode: null,
};

/** Who is signed in, and where. Tokens are the API client's own concern. */
export const useSession = create<Session>()(
  persist(() => SIGNED_OUT, {
    name: 'stewardry.session',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// Outside the store, where it would redraw every screen at each step.
let shownAddress: string | null = null;

export function noteShownAddress(address: string | null): void {
  shownAddress = address;
}

export function startSession({ userId }: { userId: string }): void {
  useSession.setState({ userId, orgId: null });
}

export function endSession(): void {
  useSession.setState(SIGNED_OUT);
}

/** Ends a session that the user didn't end, so that signing in leads back to where they were. */
export function expireSession(): void {
  useSession.setState(({ orgId, wantedAddress }) => ({
    userId: null,
    orgId: null,
    wantedAddress: orgId === null ? wantedAddress : shownAddress,
  }));
}

export function chooseOrg(orgId: string | null): void {
  useSession.setState({ orgId });
}
