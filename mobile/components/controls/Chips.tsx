import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { useRightToLeft } from '@/stores/preferences';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { useSurface } from '../text/surface';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  /** What is being chosen. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Shown after the label. */
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
  accessibleName,
}: ChipProps): ReactNode {
  const surface = useSurface();
  const color = selected ? colors.ink : surface.text;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { borderColor: surface.border }, selected && styles.selected]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={size.smallIcon} color={color} />}
      </View>
    </Touchable>
  );
}

/** One choice among a few. They wrap, unless they stand in a `ChipRow`. */
export function Chips<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

/** One line of chips that scrolls sideways where it doesn't fit. */
export function ChipRow({
  children,
  showEnd,
}: {
  children: ReactNode;
  showEnd?: boolean;
}): ReactNode {
  const row = useRef<ScrollView>(null);
  // From right to left, a browser counts the way to the end in negative pixels.
  const countsDown = useRightToLeft() && Platform.OS === 'web';
  const scrollToEnd = (width: number): void => {
    if (countsDown) row.current?.scrollTo({ x: -width, animated: false });
    else row.current?.scrollToEnd({ animated: false });
  };
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) => showEnd && scrollToEnd(width)}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.chip,
    minWidth: size.target,
    paddingHorizontal: space.md + space.xxs,
    borderWidth: size.hairline,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.gold, backgroundColor: colors.gold },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.sm },
  // It reaches the screen's edges, so that a cut chip shows that there are more.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  rowContent: { gap: space.sm, paddingHorizontal: space.lg },
});
