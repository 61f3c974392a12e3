import {
  check,
  field,
  fiscalYearOf,
  fiscalYearRange,
  monthEnd,
  monthStart,
  plusMonths,
  type Day,
  type DayRange,
} from '@stewardry/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useOrg, useToday } from '@/hooks';
import { FieldFrame, FieldRow } from '../form/FieldFrame';
import { Sheet } from '../overlay/Sheet';
import { Button } from './Button';
import { Chip, Chips } from './Chips';
import type { Choice } from './choices';
import { ChoiceChip } from './ChoiceSheet';
import { MomentInput } from './MomentInput';

const YEARS_OFFERED = 21;

interface PeriodProps {
  /** Null is all time. */
  value: DayRange | null;
  onChange: (period: DayRange | null) => void;
  offerAllTime?: boolean;
}

function monthOf(day: Day): DayRange {
  return { from: monthStart(day), to: monthEnd(day) };
}

export function useCurrentFiscalYear(): DayRange & { year: number } {
  const { fiscalStartMonth } = useOrg();
  const year = fiscalYearOf(useToday(), fiscalStartMonth);
  return { year, ...fiscalYearRange(year, fiscalStartMonth) };
}

function CustomPeriod({ value, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const [from, setFrom] = useState(value?.from ?? null);
  const [to, setTo] = useState(value?.to ?? null);
  const complete =
    from !== null && to !== null && [from, to].every((day) => check(field.day, day).ok);
  const backwards = complete && from > to;
  return (
    <>
      <FieldRow>
        <FieldFrame label={t('from')} error={backwards ? t('period.backwards') : undefined}>
          <MomentInput
            mode="date"
            label={t('from')}
            value={from}
            onChange={setFrom}
            invalid={backwards}
          />
        </FieldFrame>
        <FieldFrame label={t('to')}>
          <MomentInput mode="date" label={t('to')} value={to} onChange={setTo} />
        </FieldFrame>
      </FieldRow>
      <Button
        label={t('period.apply')}
        disabled={!complete || backwards}
        onPress={() => complete && onChange({ from, to })}
      />
    </>
  );
}

/** A filter by dates: the usual periods in one tap, or any two days. */
export function PeriodChip({ value, onChange, offerAllTime }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { fiscalStartMonth } = useOrg();
  const { year } = useCurrentFiscalYear();
  const [open, setOpen] = useState(false);
  const usual: Choice<DayRange | null>[] = [
    ...(offerAllTime ? [{ value: null, label: t('period.allTime') }] : []),
    { value: monthOf(today), label: t('period.thisMonth') },
    { value: monthOf(plusMonths(today, -1)), label: t('period.lastMonth') },
    { value: fiscalYearRange(year, fiscalStartMonth), label: t('period.thisYear') },
    { value: fiscalYearRange(year - 1, fiscalStartMonth), label: t('period.lastYear') },
  ];
  const current = usual.find(
    (period) => period.value?.from === value?.from && period.value?.to === value?.to,
  );
  const text =
    current?.label ??
    (value ? `${format.day(value.from)} – ${format.day(value.to)}` : t('period.allTime'));
  const choose = (period: DayRange | null): void => {
    setOpen(false);
    onChange(period);
  };
  return (
    <>
      <Chip
        label={text}
        accessibleName={`${t('period')}: ${text}`}
        selected={offerAllTime && value !== null}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('period')} onClose={() => setOpen(false)}>
          <Chips
            label={t('period')}
            choices={usual}
            value={current ? current.value : value}
            onChange={choose}
          />
          <CustomPeriod value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

export function FiscalYearChip({
  value,
  onChange,
}: {
  value: number;
  onChange: (year: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = Math.max(useCurrentFiscalYear().year, value) + 1;
  const choices = Array.from({ length: YEARS_OFFERED }, (_unused, age) => {
    const year = latest - age;
    return {
      value: year,
      label: t('fiscalYear.named', { year }),
      description: format.fiscalYearRange(year),
    };
  });
  return <ChoiceChip label={t('fiscalYear')} choices={choices} value={value} onChange={onChange} />;
}
