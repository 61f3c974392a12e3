import { notificationsApi } from '@stewardry/contract/notifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import { Chips, ListScreen, TextButton } from '@/components';
import { NotificationLine } from './NotificationLine';
import { useUnread } from './useInbox';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const [onlyUnread, setOnlyUnread] = useState(false);
  const hasUnread = Boolean(useUnread().data?.items.length);
  const markAll = useAction(notificationsApi.markAllRead);
  const views = [
    { value: false, label: t('common:all') },
    { value: true, label: t('unread') },
  ];
  return (
    <ListScreen
      destination="notifications"
      width="mediumPage"
      endpoint={notificationsApi.list}
      query={onlyUnread ? { read: false } : {}}
      filters={
        <>
          <Chips
            label={t('common:status')}
            choices={views}
            value={onlyUnread}
            onChange={setOnlyUnread}
          />
          {hasUnread && (
            <TextButton
              writes
              icon="checkmark-done"
              label={t('markAllRead')}
              pending={markAll.pending}
              onPress={() => markAll.run()}
            />
          )}
        </>
      }
      columns={[
        { title: '', slot: 'title', cell: (row) => <NotificationLine notification={row} /> },
      ]}
      empty={{
        icon: onlyUnread ? 'checkmark-done-outline' : 'notifications-outline',
        title: t(onlyUnread ? 'allRead' : 'empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
