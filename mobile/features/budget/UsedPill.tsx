import { decimal } from '@stewardry/contract';
import type { BudgetLevel, BudgetYear } from '@stewardry/contract/budget';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter, StatusPill, type StatusLook } from '@/components';
import { useFormat } from '@/hooks';

type Standing = BudgetYear['spending'] & { income?: boolean };

export const LEVEL_LOOKS: Record<BudgetLevel, StatusLook> = {
  ok: { tone: 'good' },
  warning: { tone: 'warning', icon: 'warning' },
  over: { tone: 'bad', icon: 'alert-circle' },
};

export function UsedPill({ line: { amount, used, level, income } }: { line: Standing }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormat();
  if (decimal(amount).eq(0))
    return level === 'over' && <StatusPill label={t('level.over')} {...LEVEL_LOOKS.over} />;
  // Rounded away from the thresholds, so that 89.9 never reads as 90 nor 100.1 as 100.
  const exact = decimal(used).times(100).div(amount).toNumber();
  const percent = format.percent(level === 'over' ? Math.ceil(exact) : Math.floor(exact));
  return (
    <StatusPill
      label={income ? t('percentReceived', { percent }) : percent}
      {...LEVEL_LOOKS[level]}
    />
  );
}

export function UsedMeter({
  line: { amount, used, committed, level },
}: {
  line: Standing;
}): ReactNode {
  const share = (part: string): number => Number(part) / Number(amount);
  return (
    <Meter
      parts={[
        { share: share(used), tone: LEVEL_LOOKS[level].tone },
        { share: share(committed), tone: 'brand' },
      ]}
    />
  );
}
