import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RecordSheet, useChosenLabel, type PickerSource } from '../controls/RecordPicker';
import { SelectBox } from '../controls/SelectBox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface PickerFieldProps<
  Values extends FieldValues,
  Item extends { id: string },
> extends FieldProps<Values> {
  source: PickerSource<Item>;
  /** The name of the record that the form starts with, which saves reading it. */
  initialLabel?: string | null;
  placeholder?: string;
  clearable?: boolean;
  disabled?: boolean;
  /** For filling other fields from the record. */
  onPicked?: (item: Item | null) => void;
}

/** Another record, searched on the server. Its value is that record's id, or null. */
export function PickerField<Values extends FieldValues, Item extends { id: string }>(
  props: PickerFieldProps<Values, Item>,
): ReactNode {
  const { form, name, source, initialLabel, placeholder, clearable, disabled, onPicked, ...frame } =
    props;
  const { t } = useTranslation();
  const { value, onChange, error, focusTarget } = useField<string, Values>({ form, name });
  const [open, setOpen] = useState(false);
  const [text, notePicked] = useChosenLabel(source, value, initialLabel);
  const pick = (item: Item | null): void => {
    notePicked(item);
    onChange(item?.id ?? null);
    onPicked?.(item);
  };
  return (
    <FieldFrame {...frame} error={error}>
      <SelectBox
        ref={focusTarget}
        label={frame.label}
        {...{ text, placeholder, disabled }}
        invalid={error !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RecordSheet
          label={frame.label}
          source={source}
          value={value}
          onChange={pick}
          clearLabel={clearable ? t('clear') : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
