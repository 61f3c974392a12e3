import { field, type Day } from '@stewardry/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldFrame, Inline, MomentInput, Sheet } from '@/components';
import { useToday } from '@/hooks';

interface GoToDaySheetProps {
  day: Day;
  onChange: (day: Day) => void;
  onClose: () => void;
}

export function GoToDaySheet({ day, onChange, onClose }: GoToDaySheetProps): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const today = useToday();
  const [typed, setTyped] = useState<string | null>(day);
  const wanted = field.day.safeParse(typed).data;
  const go = (to: Day): void => {
    onClose();
    onChange(to);
  };
  return (
    <Sheet title={t('attendance.goTo')} onClose={onClose}>
      <FieldFrame label={t('common:date')}>
        <MomentInput mode="date" label={t('common:date')} value={typed} onChange={setTyped} />
      </FieldFrame>
      <Inline>
        <Button secondary label={t('today')} onPress={() => go(today)} />
        <Button
          grow
          label={t('attendance.showDay')}
          disabled={!wanted}
          onPress={() => wanted && go(wanted)}
        />
      </Inline>
    </Sheet>
  );
}
