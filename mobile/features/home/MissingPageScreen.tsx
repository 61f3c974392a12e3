import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { useSession } from '@/stores/session';

export function MissingPageScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId, orgId } = useSession();
  const start = orgId ? '/' : userId ? '/institutions' : '/sign-in';
  return (
    <Screen title={t('appName')} withoutBack>
      <EmptyState
        icon="compass-outline"
        title={t('missingPage.title')}
        message={t('missingPage.message')}
        action={{ label: t('missingPage.home'), onPress: () => router.replace(start) }}
      />
    </Screen>
  );
}
