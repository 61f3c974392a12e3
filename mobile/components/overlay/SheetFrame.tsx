import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/theme';
import { useFocusReturn } from '@/device/page';
import { useSheetsTurn } from '@/device/sheets';
import { useIsDesk } from '@/hooks';
import { IconButton } from '../controls/IconButton';
import { AboveKeyboard } from '../layout/AboveKeyboard';
import { Directed } from '../layout/Directed';
import { AppText } from '../text/AppText';
import { Surface } from '../text/surface';

const OPENING_MS = 160;

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps one height while its content changes, as under a search. */
  tall?: boolean;
  children: ReactNode;
}

/** A cream panel: from the bottom on a phone, in the middle at a desk. */
export function SheetFrame({
  title,
  onClose,
  tall,
  children,
  above,
}: SheetProps & { above?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  useFocusReturn();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  if (!useSheetsTurn()) return null;
  return (
    <ReactNativeModal
      isVisible
      aria-label={title}
      animationIn={isDesk ? 'fadeIn' : 'fadeInUp'}
      animationInTiming={OPENING_MS}
      backdropTransitionInTiming={OPENING_MS}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      style={styles.modal}
    >
      <AboveKeyboard style={[styles.place, { paddingTop: insets.top }, isDesk && styles.middle]}>
        <Directed
          style={[styles.panel, tall && styles.tall, isDesk ? styles.floating : styles.docked]}
        >
          <Surface value="card">
            <View style={styles.header}>
              <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
            >
              {children}
            </ScrollView>
          </Surface>
        </Directed>
      </AboveKeyboard>
      <Directed style={styles.above}>{above}</Directed>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  above: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  middle: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: size.sheet,
    maxHeight: '92%',
    overflow: 'hidden',
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tall: { height: '80%' },
  floating: { borderRadius: radius.card },
  docked: {
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingStart: space.lg },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.md, paddingTop: space.xxs, paddingHorizontal: space.lg },
});
