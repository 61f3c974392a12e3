import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Command } from '@/components';

/** For the stock screens' menus: a storekeeper has no Reports screen. */
export function useReportLinks(): Command[] {
  const { t } = useTranslation('stock');
  return [
    {
      icon: 'cash-outline',
      label: t('report.value'),
      onPress: () => router.push('/reports/stock-value'),
    },
    {
      icon: 'stats-chart-outline',
      label: t('report.use'),
      onPress: () => router.push('/reports/stock-use'),
    },
  ];
}
