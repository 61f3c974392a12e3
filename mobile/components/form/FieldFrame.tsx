import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { Stack } from '../layout/Stack';
import { useRoom } from '../layout/useRoom';
import { AppText, TextOrNode } from '../text/AppText';

interface FieldFrameProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error under it. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <AppText aria-hidden variant="label" ink="quiet">
          {label}
        </AppText>
      )}
      {children}
      {error === undefined ? (
        <TextOrNode variant="caption" ink="quiet">
          {hint}
        </TextOrNode>
      ) : (
        <AppText role="alert" variant="label" ink="error">
          {error}
        </AppText>
      )}
    </Stack>
  );
}

/** Fields side by side in equal widths, and under one another where that is too tight. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = (size.field + space.md) * useRoom().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.share, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  share: { flexGrow: 1, flexShrink: 1 },
});
