import { useTranslation } from 'react-i18next';
import { Meter, type Column, type Offered } from '@/components';
import { useFormat, useOrg } from '@/hooks';

interface Valued {
  unpriced: number;
  value: string;
}

/** The columns that both stock reports end with. */
export function useValueColumns(rows: readonly Valued[], total: string): Offered<Column<Valued>> {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { currency } = useOrg();
  return [
    rows.some(({ unpriced }) => unpriced > 0) && {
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
