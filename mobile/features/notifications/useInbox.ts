import type { Page } from '@stewardry/contract';
import { notificationsApi, type Notification } from '@stewardry/contract/notifications';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useAction, useApiQuery } from '@/api';
import { useOnline } from '@/stores/connection';

const UNREAD_COUNTED = 9;

export function useUnread(refetchInterval?: number): UseQueryResult<Page<Notification>> {
  return useApiQuery(notificationsApi.list, {
    query: { read: false, limit: UNREAD_COUNTED },
    refetchInterval,
  });
}

interface Inbox {
  mark: (notification: Notification, read: boolean) => void;
  /** Goes to its record, and marks it read. */
  open: (notification: Notification) => void;
}

export function useInbox(): Inbox {
  const online = useOnline();
  const action = useAction(notificationsApi.mark);
  const mark: Inbox['mark'] = ({ id }, read) => action.run({ params: { id }, body: { read } });
  const open: Inbox['open'] = (notification) => {
    if (online && !notification.read) mark(notification, true);
    router.push(notification.link as Href);
  };
  return { mark, open };
}
