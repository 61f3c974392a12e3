import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { colors, radius, size, space } from '@/constants/theme';
import { useKeyboardHeight } from '@/device/keyboard';
import { afterSheetLeaves } from '@/device/sheets';
import { useOverlays } from '@/stores/overlays';
import { Button } from '../controls/Button';
import { Inline } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { SheetFrame } from './SheetFrame';

const TOAST_MS = 3000;
const READING_MS_PER_CHARACTER = 50;
const TOAST_WITH_ACTION_MS = 12_000;

function dismissToast(): void {
  useOverlays.setState({ toast: null });
}

function ToastBar(): ReactNode {
  const toast = useOverlays((overlays) => overlays.toast);
  const keyboardHeight = useKeyboardHeight();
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
        styles.toastPlace,
        { marginBottom: keyboardHeight },
        !action && styles.untouchable,
      ]}
      style={styles.toast}
    >
      <AppText color={colors.white}>{text}</AppText>
    </Snackbar>
  );
}

function QuestionSheet(): ReactNode {
  const { t } = useTranslation();
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('cancel'), danger } = question;
  const answer = (confirmed: boolean): void => {
    useOverlays.setState({ question: null });
    afterSheetLeaves(() => question.answer(confirmed));
  };
  return (
    <SheetFrame title={title} onClose={() => answer(false)}>
      <AppText>{message}</AppText>
      <Inline>
        <Button grow secondary label={cancelLabel} onPress={() => answer(false)} />
        <Button grow danger={danger} label={confirmLabel} onPress={() => answer(true)} />
      </Inline>
    </SheetFrame>
  );
}

/** The toast and the question. A sheet covers all else, so the topmost one shows them itself. */
export function Overlays({ sheetId }: { sheetId?: string }): ReactNode {
  const isTopmost = useOverlays(({ sheetIds }) => sheetIds.at(-1) === sheetId);
  if (!isTopmost) return null;
  return (
    <>
      <ToastBar />
      <QuestionSheet />
    </>
  );
}

const styles = StyleSheet.create({
  // Above the tabs and the screen's main action.
  toastPlace: { bottom: size.raisedTab + size.button + space.xxl + space.sm, alignItems: 'center' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: size.sheet,
    borderWidth: size.hairline,
    borderColor: colors.gold,
    borderRadius: radius.input,
  },
});
