import { notificationsApi } from '@stewardry/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { goTo, Row, RowCard, Section } from '@/components';
import { useIsDesk } from '@/hooks';
import { NotificationLine } from './NotificationLine';

const LATEST = { phone: 3, desk: 6 };
const LIVE_MS = 30_000;

export function LatestNotifications(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { data } = useApiQuery(notificationsApi.list, {
    query: { limit: useIsDesk() ? LATEST.desk : LATEST.phone },
    refetchInterval: LIVE_MS,
  });
  if (!data) return null;
  const isEmpty = data.items.length === 0;
  return (
    <Section
      title={t('common:nav.notifications')}
      action={!isEmpty && { label: t('common:seeAll'), onPress: () => goTo('notifications') }}
    >
      <RowCard>
        {isEmpty && (
          <Row
            icon="notifications-outline"
            title={t('empty.title')}
            subtitle={t('empty.message')}
          />
        )}
        {data.items.map((notification) => (
          <Row key={notification.id} title={<NotificationLine notification={notification} />} />
        ))}
      </RowCard>
    </Section>
  );
}
