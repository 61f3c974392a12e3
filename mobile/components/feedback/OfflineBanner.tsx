import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrgContext, useFormat } from '@/hooks';
import { useConnection, useOnline } from '@/stores/connection';
import { Banner } from './Banner';

function Offline({ message }: { message?: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={message}
    />
  );
}

function OfflineSinceSync(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const syncedAt = useConnection((connection) => connection.lastSyncedAt);
  return (
    <Offline message={syncedAt && t('offline.lastSynced', { when: format.instant(syncedAt) })} />
  );
}

export function OfflineBanner(): ReactNode {
  const online = useOnline();
  const inInstitution = use(OrgContext) !== null;
  if (online) return null;
  return inInstitution ? <OfflineSinceSync /> : <Offline />;
}
