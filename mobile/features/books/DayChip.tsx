import { check, field, monthStart, plusDays, type Day } from '@stewardry/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  Chips,
  FieldFrame,
  MomentInput,
  Sheet,
  useCurrentFiscalYear,
} from '@/components';
import { useSay, useToday } from '@/hooks';

/** The day at whose end a report stands: today, unless the address names another. */
export function useDayInAddress(): Day {
  const today = useToday();
  const asked = check(field.day, useLocalSearchParams<{ to?: string }>().to);
  return asked.ok ? asked.value : today;
}

export function DayChip(): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const say = useSay();
  const today = useToday();
  const value = useDayInAddress();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState<string | null>(value);
  const usual = [
    { value: today, label: t('day.today') },
    { value: plusDays(monthStart(today), -1), label: t('lastMonthEnd') },
    { value: plusDays(useCurrentFiscalYear().from, -1), label: t('lastYearEnd') },
  ];
  const day = check(field.day, typed);
  const choose = (chosen: string): void => {
    setOpen(false);
    setTyped(chosen);
    router.setParams({ to: chosen });
  };
  return (
    <>
      <Chip
        icon="chevron-down"
        label={say('books.period.at', { to: value })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('day.at')} onClose={() => setOpen(false)}>
          <Chips label={t('day.at')} choices={usual} value={value} onChange={choose} />
          <FieldFrame label={t('common:date')}>
            <MomentInput mode="date" label={t('common:date')} value={typed} onChange={setTyped} />
          </FieldFrame>
          <Button
            label={t('day.show')}
            disabled={!day.ok}
            onPress={() => day.ok && choose(day.value)}
          />
        </Sheet>
      )}
    </>
  );
}
