import { monthStart, type Day } from '@stewardry/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components';
import { useToday } from '@/hooks';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';

interface GoToDaySheetProps {
  day: Day;
  onChange: (day: Day) => void;
  onClose: () => void;
}

export function GoToDaySheet({ day, onChange, onClose }: GoToDaySheetProps): ReactNode {
  const { t } = useTranslation('people');
  const today = useToday();
  const [month, setMonth] = useState(monthStart(day));
  const go = (to: Day): void => {
    onClose();
    onChange(to);
  };
  return (
    <Sheet title={t('attendance.goTo')} onClose={onClose}>
      <MonthStepper month={month} onChange={setMonth} />
      <MonthGrid month={month} selected={day} onSelect={go} />
      <Button secondary label={t('today')} onPress={() => go(today)} />
    </Sheet>
  );
}
