import { useTranslation } from 'react-i18next';
import { Meter, type Column } from '@/components';
import { useFormat, useOrg } from '@/hooks';

/** The columns that both stock reports end with. */
export function useValueColumns(total: string): Column<{ unpriced: number; value: string }>[] {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { currency } = useOrg();
  return [
    {
      title: t('report.unpriced'),
      slot: 'subtitle',
      figure: true,
      cell: ({ unpriced }) => format.quantity(unpriced),
      phoneCell: ({ unpriced }) =>
        unpriced > 0 && t('report.unpricedCount', { qty: format.quantity(unpriced) }),
    },
    {
      title: t('report.share'),
      slot: 'below',
      share: 1.6,
      cell: ({ value }) => (
        <Meter parts={[{ share: Number(value) / Number(total), tone: 'good' }]} />
      ),
    },
    { title: t('valueIn', { currency }), slot: 'value', cell: ({ value }) => format.amount(value) },
  ];
}
