import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MomentInput, type MomentInputProps } from '../controls/MomentInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

type MomentFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Partial<Pick<MomentInputProps, 'mode' | 'clearable'>> & {
    /** For filling other fields from it. */
    onPicked?: MomentInputProps['onChange'];
  };

/** A day, or with `mode="time"` a time of day. */
export function MomentField<Values extends FieldValues>({
  form,
  name,
  mode = 'date',
  clearable,
  onPicked,
  ...frame
}: MomentFieldProps<Values>): ReactNode {
  const { value, onChange, error } = useField<string, Values>({ form, name });
  const pick = (picked: string | null): void => {
    onChange(picked);
    onPicked?.(picked);
  };
  return (
    <FieldFrame {...frame} error={error}>
      <MomentInput
        {...{ mode, clearable, value }}
        onChange={pick}
        label={frame.label}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}
