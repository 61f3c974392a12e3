import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateToDay, dayToDate, formatDay } from '@stewardry/contract';
import { lightFormat } from 'date-fns/lightFormat';
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { colors } from '@/constants/theme';
import { useLanguage } from '@/stores/preferences';
import { Sheet } from '../overlay/Sheet';
import { Button } from './Button';
import { SelectBox } from './SelectBox';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange: (value: string | null) => void;
  invalid?: boolean;
  clearable?: boolean;
}

function toDate(mode: MomentInputProps['mode'], value: string | null): Date {
  if (!value) return new Date();
  return mode === 'date' ? dayToDate(value) : new Date(`2000-01-01T${value}:00`);
}

/** A day or a time of day, from the system's own picker. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  clearable,
}: MomentInputProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [picking, setPicking] = useState<Date | null>(null);
  // Only the spinner is reliable in a language other than the phone's.
  const asCalendar = mode === 'date' && getLocales()[0]?.languageCode === language;

  const finish = (date: Date | null): void => {
    setPicking(null);
    onChange(date && (mode === 'date' ? dateToDay(date) : lightFormat(date, 'HH:mm')));
  };
  const open = (): void => {
    if (Platform.OS !== 'android') return setPicking(toDate(mode, value));
    DateTimePickerAndroid.open({
      mode,
      value: toDate(mode, value),
      is24Hour: true,
      neutralButton: clearable ? { label: t('clear') } : undefined,
      onChange: ({ type }, date) => {
        if (type === 'neutralButtonPressed') finish(null);
        else if (type === 'set' && date) finish(date);
      },
    });
  };

  return (
    <>
      <SelectBox
        label={label}
        text={value && mode === 'date' ? formatDay(value, language) : value}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        invalid={invalid}
        onPress={open}
      />
      {picking && (
        <Sheet title={label} onClose={() => setPicking(null)}>
          <DateTimePicker
            mode={mode}
            value={picking}
            locale={language}
            display={asCalendar ? 'inline' : 'spinner'}
            themeVariant="light"
            accentColor={colors.green}
            onChange={(_event, date) => setPicking(date ?? picking)}
          />
          <Button label={t('done')} onPress={() => finish(picking)} />
          {clearable && <Button secondary label={t('clear')} onPress={() => finish(null)} />}
        </Sheet>
      )}
    </>
  );
}
