import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type BlurEvent,
  type FocusEvent,
  type TextInput as NativeInput,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, radius, size, space, surfaces } from '@/constants/theme';
import { useWidth } from '@/hooks';
import { useRightToLeft } from '@/stores/preferences';
import { useRoom } from '../layout/useRoom';
import { AppText, useLettering } from '../text/AppText';
import { Surface } from '../text/surface';
import { useInputFrame } from './input-frame';

export interface InputProps extends Omit<
  TextInputProps,
  'style' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor'
> {
  /** For screen readers. */
  label: string;
  invalid?: boolean;
  figure?: boolean;
  /** Names a figure from within the box, for as long as both fit. */
  insetLabel?: string;
  round?: boolean;
  /** An icon or icon button at the end. */
  trailing?: ReactNode;
  ref?: Ref<NativeInput>;
}

// Generous guesses, since a text box doesn't tell how wide its text is.
const LETTER_WIDTH = 7;
const DIGIT_WIDTH = 10;
const AROUND_INSET = space.md + space.lg;

// Paper would animate its floating label after every key, though there is none.
const STILL = { animation: { scale: 0 } };

/** The bare text box. Forms use it through `TextField` and `NumberField`. */
export function Input({
  label,
  invalid,
  figure,
  insetLabel,
  round,
  trailing,
  ref,
  ...input
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const frame = useInputFrame({ invalid, focused });
  const holdsFigure = figure === true && Boolean(input.value);
  const { fontFamily } = useLettering({ figure: holdsFigure });
  const rightToLeft = useRightToLeft();
  const { fontScale } = useRoom();
  // Figures stand at the end. Unlike text, a text box isn't mirrored by the phone.
  const textAlign = rightToLeft === holdsFigure ? 'left' : 'right';
  const [width, measure] = useWidth();
  const needed =
    (insetLabel?.length ?? 0) * LETTER_WIDTH + (input.value?.length ?? 0) * DIGIT_WIDTH;
  const showsInset = holdsFigure && needed * fontScale + AROUND_INSET < width;
  return (
    <View onLayout={insetLabel ? measure : undefined}>
      <TextInput
        {...input}
        ref={ref}
        mode="outlined"
        theme={STILL}
        aria-label={label}
        aria-invalid={invalid}
        // An empty box runs from the left, which would misplace an Arabic hint's punctuation.
        placeholder={
          rightToLeft && input.placeholder ? `\u2067${input.placeholder}\u2069` : input.placeholder
        }
        placeholderTextColor={surfaces.card.quiet}
        onFocus={(event: FocusEvent) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event: BlurEvent) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          input.multiline ? styles.area : styles.line,
          trailing !== undefined && styles.beforeTrailing,
        ]}
        outlineStyle={[frame, round && styles.round, input.readOnly && styles.readOnly]}
        contentStyle={[styles.text, { fontFamily, textAlign }]}
      />
      {showsInset && (
        <View aria-hidden style={styles.inset}>
          <AppText variant="caption" color={surfaces.card.quiet}>
            {insetLabel}
          </AppText>
        </View>
      )}
      {trailing !== undefined && (
        <View style={styles.trailing}>
          <Surface value="card">{trailing}</Surface>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: size.input },
  area: { minHeight: size.textArea },
  round: { borderRadius: radius.pill },
  readOnly: { backgroundColor: colors.disabled },
  text: { width: '100%', paddingStart: space.lg, paddingEnd: space.md },
  beforeTrailing: { paddingEnd: size.target - space.md },
  inset: {
    ...StyleSheet.absoluteFillObject,
    justifyContent: 'center',
    paddingStart: space.md,
    pointerEvents: 'none',
  },
  trailing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: space.xs,
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
