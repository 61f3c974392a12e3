import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components';
import { AgedPayablesView } from './AgedPayablesView';
import { BillList } from './BillList';

const VIEWS = ['supplier', 'due'] as const;

export function PayablesScreen(): ReactNode {
  const { t } = useTranslation('payables');
  const { view = 'supplier' } = useLocalSearchParams<{ view?: string }>();
  const views = (
    <Chips
      label={t('view')}
      choices={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={view}
      onChange={(chosen) =>
        router.setParams({ view: chosen, age: undefined, supplierId: undefined })
      }
    />
  );
  return view === 'due' ? <BillList views={views} /> : <AgedPayablesView views={views} />;
}
