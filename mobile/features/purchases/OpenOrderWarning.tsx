import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { useFormat } from '@/hooks';
import { useItemSupply } from './useItemSupply';

/** For a manual receipt, so that the same boxes aren't received twice. */
export function OpenOrderWarning({ itemId }: { itemId: string | null | undefined }): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  return useItemSupply(itemId)?.orders.map(({ id, number, supplierName, outstanding }) => (
    <Banner
      key={id}
      tone="warning"
      title={t('openOrder.title', { qty: format.quantity(outstanding), supplier: supplierName })}
      message={t('openOrder.message')}
      action={{
        label: t('openOrder.receive', { number }),
        onPress: () => router.push(`/orders/${id}/receive`),
      }}
    />
  ));
}
