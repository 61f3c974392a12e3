// The guard sends a signed-out user to Sign in. This takes them on to what they had opened.
import { useLinkingURL } from 'expo-linking';
import { router, useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { noteShownAddress, useSession } from '@/stores/session';

/** What comes before the path in a web address, in Expo Go's, and in the app's own scheme. */
const BEFORE_PATH = /^(https?:\/\/[^/]+|exps?:\/\/[^/]+(\/--)?|[\w.+-]+:)\/*/;
const ON_THE_WAY_IN = /^\/(|sign-[\w-]+|forgot-password|invite|institutions)([/?]|$)/;

function worthReturningTo(address: string): string | null {
  return ON_THE_WAY_IN.test(address) ? null : address;
}

export function useRememberOpenedAddress(sessionReady: boolean): void {
  const url = useLinkingURL();
  useEffect(() => {
    if (!sessionReady || !url) return;
    const wantedAddress = worthReturningTo(url.replace(BEFORE_PATH, '/'));
    // The sign-in may turn out to have ended before any screen has shown.
    if (useSession.getState().orgId !== null) noteShownAddress(wantedAddress);
    else if (wantedAddress) useSession.setState({ wantedAddress });
  }, [sessionReady, url]);
}

function useShownAddress(): string {
  const pathname = usePathname();
  const query = Object.entries(useGlobalSearchParams())
    .filter(([, value]) => typeof value === 'string' && !pathname.split('/').includes(value))
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return query.length === 0 ? pathname : `${pathname}?${query.join('&')}`;
}

/** Within an institution: notes where the user is, and opens the address that was waiting. */
export function AddressKeeper({ screensReady }: { screensReady: boolean }): null {
  const shown = useShownAddress();
  const wanted = useSession((session) => session.wantedAddress);
  useEffect(() => {
    if (screensReady) noteShownAddress(worthReturningTo(shown));
  }, [screensReady, shown]);
  useEffect(() => {
    if (!screensReady || !wanted) return;
    // The institution's navigators register themselves only after this first render.
    const timer = setTimeout(() => {
      useSession.setState({ wantedAddress: null });
      router.navigate(wanted as Href);
    });
    return () => clearTimeout(timer);
  }, [screensReady, wanted]);
  return null;
}
