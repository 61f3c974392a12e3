import { notificationsApi, type Notification } from '@stewardry/contract/notifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import {
  Chip,
  goTo,
  IconBadge,
  ListScreen,
  RecordTable,
  Section,
  StatusPill,
  type Column,
} from '@/components';
import { destinationAt, DESTINATIONS } from '@/constants/destinations';
import { useFormat } from '@/hooks';
import { useInbox } from './useInbox';

const LATEST = 5;
const LIVE_MS = 30_000;

function useNotificationColumns(): Column<Notification>[] {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  return [
    {
      title: '',
      slot: 'leading',
      cell: ({ link }) => (
        <IconBadge name={`${DESTINATIONS[destinationAt(link) ?? 'notifications'].icon}-outline`} />
      ),
    },
    { title: t('what'), slot: 'title', share: 3, cell: ({ text }) => text },
    { title: t('details'), slot: 'subtitle', share: 3, cell: ({ detail }) => detail },
    {
      title: '',
      slot: 'value',
      share: 0.8,
      cell: ({ read }) => !read && <StatusPill tone="warning" label={t('new')} />,
    },
    { title: t('when'), slot: 'badge', figure: true, share: 1.2, cell: ({ at }) => format.ago(at) },
  ];
}

export function LatestNotifications(): ReactNode {
  const { t } = useTranslation();
  const { open } = useInbox();
  const columns = useNotificationColumns();
  const { data } = useApiQuery(notificationsApi.list, {
    query: { limit: LATEST },
    refetchInterval: LIVE_MS,
  });
  if (!data?.items.length) return null;
  return (
    <Section
      title={t('nav.notifications')}
      action={{ label: t('seeAll'), onPress: () => goTo('notifications') }}
    >
      <RecordTable items={data.items} columns={columns} onPress={open} />
    </Section>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const { open, mark } = useInbox();
  const [onlyUnread, setOnlyUnread] = useState(false);
  // While it is on, a press does what a swipe does, which a desk or a keyboard has no way to.
  const [marking, setMarking] = useState(false);
  const toggle = (notification: Notification): void => mark(notification, !notification.read);
  const markAll = useAction(notificationsApi.markAllRead);
  return (
    <ListScreen
      destination="notifications"
      width="page"
      endpoint={notificationsApi.list}
      query={onlyUnread ? { read: false } : {}}
      actions={[
        {
          writes: true,
          icon: 'checkmark-done',
          label: t('markAllRead'),
          onPress: () => markAll.run(),
        },
      ]}
      filters={
        <>
          <Chip
            role="checkbox"
            label={t('unread')}
            selected={onlyUnread}
            onPress={() => setOnlyUnread(!onlyUnread)}
          />
          <Chip
            role="checkbox"
            label={t('marking')}
            selected={marking}
            onPress={() => setMarking(!marking)}
          />
        </>
      }
      filtered={onlyUnread}
      columns={useNotificationColumns()}
      onPress={marking ? toggle : open}
      swipeActions={(notification) => [
        {
          writes: true,
          label: t(notification.read ? 'markUnread' : 'markRead'),
          onPress: () => toggle(notification),
        },
      ]}
      empty={{
        icon: 'notifications-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
