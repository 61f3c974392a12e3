import { lineName } from '@stewardry/contract/budget';
import { useTranslation } from 'react-i18next';
import { dotted, type Column } from '@/components';
import { useFormat } from '@/hooks';
import type { BudgetRow } from './budget-rows';
import { UsedMeter, UsedPill } from './UsedPill';

export function useBudgetColumns(): Column<BudgetRow>[] {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const name = (row: BudgetRow): string => {
    if (row.kind === 'unassigned') return t('unassigned');
    return row.kind === 'line' ? lineName(row) : t('allDepartments', { name: row.accountName });
  };
  const inWords = (row: BudgetRow): string => {
    if (row.kind === 'unassigned') return format.amount(row.used);
    const used = t('usedOf', { used: format.amount(row.used), amount: format.amount(row.amount) });
    return dotted(used, row.kind === 'line' && row.level !== 'ok' && t(`level.${row.level}`));
  };
  return [
    { title: t('line'), slot: 'title', share: 1.9, cell: name },
    {
      title: t('budget'),
      figure: true,
      cell: (row) => row.kind !== 'unassigned' && format.amount(row.amount),
    },
    {
      title: t('actual'),
      slot: 'subtitle',
      figure: true,
      cell: ({ used }) => format.amount(used),
      phoneCell: inWords,
    },
    {
      title: t('committed'),
      figure: true,
      spare: true,
      cell: (row) => !(row.kind === 'line' && row.income) && format.amount(row.committed),
    },
    {
      title: t('available'),
      figure: true,
      cell: (row) => row.kind === 'line' && !row.income && format.amount(row.available),
    },
    {
      title: t('used'),
      slot: 'badge',
      figure: true,
      cell: (row) => row.kind === 'line' && <UsedPill line={row} />,
    },
    {
      title: '',
      slot: 'below',
      share: 0,
      cell: (row) => row.kind === 'line' && <UsedMeter line={row} />,
    },
  ];
}
