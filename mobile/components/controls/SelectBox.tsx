import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { colors, size, space } from '@/constants/theme';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { Surface } from '../text/surface';
import { useInputFrame } from './input-frame';
import { Touchable } from './Touchable';

interface SelectBoxProps {
  label: string;
  text: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** Looks like an input, and opens a picker. */
export function SelectBox({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  invalid,
  ...touchable
}: SelectBoxProps): ReactNode {
  const { t } = useTranslation();
  const frame = useInputFrame({ invalid });
  return (
    <Surface value="card">
      <Touchable
        {...touchable}
        aria-label={text ? `${label}: ${text}` : label}
        style={[styles.box, frame, touchable.disabled && styles.disabled]}
      >
        <AppText ink={text ? 'text' : 'quiet'} numberOfLines={2} style={styles.text}>
          {text || (placeholder ?? t('choose'))}
        </AppText>
        <Icon name={icon} />
      </Touchable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.input,
    paddingStart: space.lg - size.outline,
    paddingEnd: space.md,
    paddingVertical: space.xs,
  },
  disabled: { backgroundColor: colors.disabled },
  text: { flex: 1 },
});
