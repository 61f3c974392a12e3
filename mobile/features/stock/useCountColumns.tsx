import type { CountLine } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, StatusPill, type Column } from '@/components';
import { useFormat } from '@/hooks';
import { signedQuantity } from './useMovementWords';

function LineStatus({ difference, recount }: CountLine): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  if (difference === null) return <StatusPill tone="neutral" label={t('count.filter.uncounted')} />;
  if (recount) return <StatusPill tone="bad" icon="refresh" label={t('count.filter.recount')} />;
  if (difference === '0')
    return <StatusPill tone="good" icon="checkmark" label={t('count.agrees')} />;
  return <StatusPill tone="warning" icon="warning" label={signedQuantity(format, difference)} />;
}

export function useCountColumns(): Column<CountLine>[] {
  const { t } = useTranslation('stock');
  const format = useFormat();
  return [
    { title: t('item'), slot: 'title', share: 2, cell: ({ name }) => name },
    { title: t('sku'), cell: ({ sku }) => sku },
    {
      title: t('count.book'),
      slot: 'subtitle',
      figure: true,
      cell: ({ bookQty, unit }) => `${format.quantity(bookQty)} ${unit}`,
      phoneCell: ({ bookQty, unit, sku }) =>
        dotted(t('count.bookQty', { qty: format.quantity(bookQty), unit }), sku),
    },
    {
      title: t('count.counted'),
      slot: 'value',
      cell: ({ countedQty }) => countedQty && format.quantity(countedQty),
    },
    {
      title: t('count.difference'),
      slot: 'badge',
      figure: true,
      cell: (line) => <LineStatus {...line} />,
    },
  ];
}
