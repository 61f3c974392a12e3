import type { Day } from '@stewardry/contract';
import { plusPeriods, type KpiPeriod } from '@stewardry/contract/performance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip, Stepper } from '@/components';
import { useScoreFormat } from './useScoreFormat';

const OFFERED_AHEAD = 3;
const OFFERED = 28;

interface PeriodStepperProps {
  period: KpiPeriod;
  value: Day;
  onChange: (periodStart: Day) => void;
}

export function PeriodStepper({ period, value, onChange }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation(['performance', 'common']);
  const format = useScoreFormat();
  const choices = Array.from({ length: OFFERED }, (_, index) => {
    const periodStart = plusPeriods(value, period, OFFERED_AHEAD - index);
    return { value: periodStart, label: format.period({ period, periodStart }) };
  });
  return (
    <Stepper
      previousLabel={t('period.previous')}
      nextLabel={t('period.next')}
      onStep={(by) => onChange(plusPeriods(value, period, by))}
    >
      <ChoiceChip label={t('common:period')} choices={choices} value={value} onChange={onChange} />
    </Stepper>
  );
}
