import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { Input, type InputProps } from '../controls/Input';
import { NumberInput, type NumberInputProps } from '../controls/NumberInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYBOARDS = {
  words: {},
  code: { ...VERBATIM, autoComplete: 'off' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel', autoComplete: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  oneTimeCode: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const satisfies Record<string, Partial<InputProps>>;

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText'> & { kind?: keyof typeof KEYBOARDS };

export function TextField<Values extends FieldValues>({
  form,
  name,
  hideLabel,
  hint,
  kind = 'words',
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error, focusTarget } = useField<string, Values>({ form, name });
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const reveal = (
    <IconButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(revealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <FieldFrame label={input.label} {...{ hideLabel, hint, error }}>
      <Input
        {...KEYBOARDS[kind]}
        secureTextEntry={secret && !revealed}
        trailing={secret ? reveal : undefined}
        {...input}
        ref={focusTarget}
        value={value ?? ''}
        onChangeText={onChange}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}

type NumberFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<NumberInputProps, 'value' | 'onChange'> & { onTyped?: (value: string | null) => void };

/** Its value is plain decimal text, or null. While it is being typed it may be no number at all. */
export function NumberField<Values extends FieldValues>({
  form,
  name,
  hideLabel,
  hint,
  onTyped,
  ...input
}: NumberFieldProps<Values>): ReactNode {
  const { value, onChange, error, focusTarget } = useField<string, Values>({ form, name });
  const change = (typed: string | null): void => {
    onChange(typed);
    onTyped?.(typed);
  };
  return (
    <FieldFrame label={input.label} {...{ hideLabel, hint, error }}>
      <NumberInput
        {...input}
        ref={focusTarget}
        value={value}
        onChange={change}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}
