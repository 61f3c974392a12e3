import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useOverlays } from '@/stores/overlays';
import { useInbox, useUnread } from './useInbox';

const POLL_MS = 15_000;

/** While the app is open, shows the newest notification as it arrives. */
export function NotificationAlerts(): null {
  const { t } = useTranslation('notifications');
  const { open } = useInbox();
  const { data, isFetchedAfterMount } = useUnread(POLL_MS);
  // It waits, so as to cover neither a Retry nor a form in a sheet.
  const toastIsFree = useOverlays(({ toast, sheetIds }) => !toast?.action && sheetIds.length === 0);
  const shownUpTo = useRef<string>(undefined);
  const newest = data?.items[0];

  useEffect(() => {
    if (!isFetchedAfterMount) return;
    // What was there when the app opened is no news.
    shownUpTo.current ??= newest?.at ?? '';
    if (!newest || newest.at <= shownUpTo.current || !toastIsFree) return;
    shownUpTo.current = newest.at;
    showToast(newest.text, { label: t('open'), onPress: () => open(newest) });
  }, [isFetchedAfterMount, newest, toastIsFree, open, t]);
  return null;
}
