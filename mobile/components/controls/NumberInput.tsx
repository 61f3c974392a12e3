import { readTypedNumber } from '@stewardry/contract';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Input, type InputProps } from './Input';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string | null;
  /** Gets plain decimal text, null for a blank, or else what was typed, for the schema to refuse. */
  onChange: (value: string | null) => void;
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
}

const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

function meaningOf(typed: string): string | null {
  return typed.trim() === '' ? null : (readTypedNumber(typed) ?? typed);
}

export function NumberInput({ value, onChange, signed, ...input }: NumberInputProps): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <Input
      figure
      selectTextOnFocus
      autoComplete="off"
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      {...input}
      value={meaningOf(typed) === value ? typed : (value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(meaningOf(text));
      }}
    />
  );
}
