import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export function CheckField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { value, onChange, error } = useField<boolean, Values>({ form, name });
  return (
    <FieldFrame hideLabel {...{ label, hint, error }}>
      <Touchable
        role="checkbox"
        aria-checked={value === true}
        onPress={() => onChange(!value)}
        style={styles.check}
      >
        <Icon name={value ? 'checkbox' : 'square-outline'} size={space.xxl} ink="link" />
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    borderRadius: radius.input,
  },
  label: { flex: 1 },
});
