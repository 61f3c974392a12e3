import { field } from '@stewardry/contract';
import { departmentsApi } from '@stewardry/contract/institution';
import { stockReportsApi } from '@stewardry/contract/stock';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { ListScreen, PeriodChip, useCurrentFiscalYear } from '@/components';
import { useFormat, useOrg } from '@/hooks';

export function UsedItemsScreen(): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { currency } = useOrg();
  const year = useCurrentFiscalYear();
  const { departmentId, ...days } =
    useLocalSearchParams<Partial<Record<'departmentId' | 'from' | 'to', string>>>();
  const period = {
    from: field.day.safeParse(days.from).data ?? year.from,
    to: field.day.safeParse(days.to).data ?? year.to,
  };
  const department = useApiQuery(departmentsApi.get, {
    params: { id: departmentId ?? '' },
    enabled: departmentId !== undefined,
  }).data;
  const unnamed = t(departmentId ? 'report.useOf' : 'report.useByNobody');
  return (
    <ListScreen
      title={department ? t('movement.issuedTo', { department: department.name }) : unnamed}
      endpoint={stockReportsApi.usedItems}
      query={{ departmentId, ...period }}
      searchHint={t('item.search')}
      filters={<PeriodChip value={period} onChange={(chosen) => router.setParams({ ...chosen })} />}
      columns={[
        { title: t('item'), slot: 'title', share: 2, cell: ({ name }) => name },
        { title: t('sku'), slot: 'subtitle', cell: ({ sku }) => sku },
        {
          title: t('quantity'),
          slot: 'subtitle',
          figure: true,
          cell: ({ qty, unit }) => `${format.quantity(qty)} ${unit}`,
        },
        {
          title: t('valueIn', { currency }),
          slot: 'value',
          cell: ({ value }) => value && format.amount(value),
        },
      ]}
      href={({ id }) => `/items/${id}`}
      empty={{
        icon: 'exit-outline',
        title: t('report.noUse.title'),
        message: t('report.noUse.message'),
      }}
    />
  );
}
