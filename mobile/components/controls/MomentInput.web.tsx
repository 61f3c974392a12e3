import { useState, type CSSProperties, type ReactNode } from 'react';
import { colors, size, space, typeScale } from '@/constants/theme';
import { useLettering } from '../text/AppText';
import { useInputFrame } from './input-frame';
import type { MomentInputProps } from './MomentInput';

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  invalid,
}: MomentInputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const frame = useInputFrame({ invalid, focused }) as CSSProperties;
  const { fontFamily } = useLettering({});
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      // Without a limit, the year takes six digits before the cursor moves on.
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={{ ...box, ...frame, fontFamily }}
    />
  );
}

const box: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  height: size.input,
  paddingInline: space.md,
  borderStyle: 'solid',
  outline: 'none',
  color: colors.ink,
  fontSize: typeScale.body.fontSize,
};
