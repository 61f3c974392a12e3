import type { AllowanceExcess } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';

export function AllowanceWarnings({ excess }: { excess: readonly AllowanceExcess[] }): ReactNode {
  const { t } = useTranslation('people');
  return excess.map(({ year, allowance, days }) => (
    <Banner
      key={year}
      tone="warning"
      title={t('allowance.passed', { year, days: t('days', { count: days }) })}
      message={t('allowance.stillPossible', { days: t('days', { count: allowance }) })}
    />
  ));
}
