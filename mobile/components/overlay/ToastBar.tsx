import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/theme';
import { useKeyboardHeight } from '@/device/keyboard';
import { useIsDesk } from '@/hooks';
import { useOverlays } from '@/stores/overlays';
import { AppText } from '../text/AppText';

const TOAST_MS = 3000;
const READING_MS_PER_CHARACTER = 50;
const TOAST_WITH_ACTION_MS = 12_000;

const ABOVE_MAIN_ACTION = size.button + space.lg;
const ABOVE_TABS = size.raisedTab + space.xl;

function dismissToast(): void {
  useOverlays.setState({ toast: null });
}

/** It stands above the screen's main action, or at the top where it would cover a sheet's fields. */
export function ToastBar({ overSheet }: { overSheet: boolean }): ReactNode {
  const toast = useOverlays((overlays) => overlays.toast);
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  if (!toast) return null;
  const { text, action } = toast;
  return (
    <Snackbar
      key={text}
      visible
      role="alert"
      action={action}
      duration={action ? TOAST_WITH_ACTION_MS : TOAST_MS + text.length * READING_MS_PER_CHARACTER}
      onDismiss={dismissToast}
      wrapperStyle={[
        styles.place,
        overSheet
          ? { top: insets.top, bottom: 'auto' }
          : { bottom: ABOVE_MAIN_ACTION + (isDesk ? 0 : ABOVE_TABS), marginBottom: keyboardHeight },
        !action && styles.untouchable,
      ]}
      style={styles.toast}
    >
      <AppText color={colors.white}>{text}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: size.sheet,
    borderWidth: size.hairline,
    borderColor: colors.gold,
    borderRadius: radius.input,
  },
});
