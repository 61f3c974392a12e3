import { decimal, sum } from '@stewardry/contract';
import { AGES, overdueOf, type Age, type AgedBalance } from '@stewardry/contract/payables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter, StatusPill } from '@/components';
import type { Tone } from '@/constants/theme';
import { useFormat, useSay } from '@/hooks';

export const AGE_TONES: Record<Age, Tone> = {
  notDue: 'good',
  upTo30: 'warning',
  upTo60: 'bad',
  upTo90: 'bad',
  over90: 'bad',
  credit: 'neutral',
};

export function useAgeName(): (age: Age) => string {
  const say = useSay();
  return (age) => say(`payables.age.${age}`);
}

export function AgePill({ age }: { age: Age }): ReactNode {
  const nameOf = useAgeName();
  return <StatusPill label={nameOf(age)} tone={AGE_TONES[age]} />;
}

/** Nothing where nothing is overdue. */
export function OverduePill({ aged }: { aged: AgedBalance }): ReactNode {
  const { t } = useTranslation('payables');
  const format = useFormat();
  const overdue = overdueOf(aged);
  if (overdue.eq(0)) return null;
  return (
    <StatusPill
      tone="bad"
      icon="alert-circle"
      label={t('overdue', { amount: format.money(overdue) })}
    />
  );
}

export function AgeMeter({ aged }: { aged: AgedBalance }): ReactNode {
  const owing = AGES.filter((age) => decimal(aged[age]).gt(0));
  if (owing.length === 0) return null;
  const whole = sum(owing.map((age) => aged[age]));
  const parts = owing.map((age) => ({
    share: decimal(aged[age]).div(whole).toNumber(),
    tone: AGE_TONES[age],
  }));
  return <Meter parts={parts} />;
}
