import { plusMonths, type Day } from '@stewardry/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Stepper } from '@/components';
import { useFormat } from '@/hooks';

interface MonthStepperProps {
  month: Day;
  onChange: (month: Day) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation('people');
  const format = useFormat();
  return (
    <Stepper
      previousLabel={t('month.previous')}
      nextLabel={t('month.next')}
      onStep={(by) => onChange(plusMonths(month, by))}
    >
      <AppText variant="strong" aria-live="polite">
        {format.month(month)}
      </AppText>
    </Stepper>
  );
}
