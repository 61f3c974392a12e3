import type { Item } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components';

type ItemState = Partial<Pick<Item, 'archived' | 'proposed' | 'service' | 'lowStock'>>;

/** Gives an item's pill, or null, so that a row leaves no room for one that isn't there. */
export function useItemStatus(): (item: ItemState) => ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  return function itemStatus({ archived, proposed, service, lowStock }) {
    if (archived) return <StatusPill tone="neutral" label={t('common:archived')} />;
    if (proposed) return <StatusPill tone="warning" label={t('item.proposed')} />;
    if (service) return <StatusPill tone="neutral" label={t('item.service')} />;
    return lowStock ? <StatusPill tone="bad" icon="alert-circle" label={t('lowStock')} /> : null;
  };
}
