import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips } from '../controls/Chips';
import type { Choice } from '../controls/choices';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { SelectBox } from '../controls/SelectBox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const MOST_CHIPS = 5;

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  choices: readonly Choice<Value>[];
  disabled?: boolean;
}

/** One of a fixed set: chips for a few, a sheet for many. */
export function ChoiceField<Values extends FieldValues, Value>({
  form,
  name,
  choices,
  disabled,
  ...frame
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { value, onChange, error, focusTarget } = useField<Value, Values>({ form, name });
  const [open, setOpen] = useState(false);
  const choice = { label: frame.label, choices, value, onChange };
  const text = choices.find((offered) => offered.value === value)?.label;
  return (
    <FieldFrame {...frame} error={error}>
      {choices.length <= MOST_CHIPS && !disabled ? (
        <Chips {...choice} />
      ) : (
        <SelectBox
          ref={focusTarget}
          label={frame.label}
          text={text}
          disabled={disabled}
          invalid={error !== undefined}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}
