import { check, field, formatDay } from '@stewardry/contract';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, size, space, typeScale } from '@/constants/theme';
import { useLanguage } from '@/stores/preferences';
import { AppText, useLettering } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Surface } from '../text/surface';
import { useInputFrame } from './input-frame';
import type { MomentInputProps } from './MomentInput';

const WITHOUT_OWN_ICON = 'input::-webkit-calendar-picker-indicator { display: none }';

/**
 * The browser's own field, which takes typing and opens its picker. It follows the browser's
 * language and not the app's, so it shows only while it has the focus.
 */
export function MomentInput(props: MomentInputProps): ReactNode {
  const { mode, label, value, onChange, invalid } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [focused, setFocused] = useState(false);
  const frame = useInputFrame({ invalid, focused });
  const { fontFamily, textAlign } = useLettering({}) as CSSProperties;
  const text = value && check(field.day, value).ok ? formatDay(value, language) : value;
  return (
    <Surface value="card">
      <View style={[styles.box, frame]}>
        <AppText aria-hidden ink={text ? 'text' : 'quiet'} numberOfLines={1} style={styles.text}>
          {!focused && (text ?? t('choose'))}
        </AppText>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
        <style href="moment-input" precedence="default">
          {WITHOUT_OWN_ICON}
        </style>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={invalid}
          // Without a limit, the year takes six digits before the cursor moves on.
          max={mode === 'date' ? '2199-12-31' : undefined}
          value={value ?? ''}
          onChange={({ target }) => onChange(target.value || null)}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...overlay, fontFamily, textAlign, opacity: focused ? 1 : 0 }}
        />
      </View>
    </Surface>
  );
}

const TEXT_INSET = space.lg - size.outline;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.input,
    paddingStart: TEXT_INSET,
    paddingEnd: space.md,
  },
  text: { flex: 1 },
});

const overlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  paddingInline: TEXT_INSET,
  border: 'none',
  outline: 'none',
  appearance: 'none',
  background: 'none',
  color: colors.ink,
  fontSize: typeScale.body.fontSize,
  cursor: 'pointer',
};
