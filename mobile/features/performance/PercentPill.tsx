import { decimal } from '@stewardry/contract';
import { scorePercent } from '@stewardry/contract/performance';
import type { ReactNode } from 'react';
import { StatusPill } from '@/components';
import { useFormat } from '@/hooks';

export function PercentPill({ value, target }: { value: string; target: string }): ReactNode {
  const format = useFormat();
  const met = decimal(value).gte(target);
  return (
    <StatusPill
      label={format.percent(scorePercent(value, target))}
      tone={met ? 'good' : 'warning'}
      icon={met ? 'checkmark' : undefined}
    />
  );
}
