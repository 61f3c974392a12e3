import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function NothingPosted(): ReactNode {
  const { t } = useTranslation('books');
  return (
    <EmptyState
      icon="reader-outline"
      title={t('nothingPosted.title')}
      message={t('nothingPosted.report')}
      action={{
        label: t('entry.new'),
        icon: 'add',
        writes: true,
        onPress: () => router.push('/journal/new'),
      }}
    />
  );
}
