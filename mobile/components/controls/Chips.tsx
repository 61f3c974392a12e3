import { createContext, use, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { useRightToLeft } from '@/stores/preferences';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { Surface, useSurface } from '../text/surface';
import type { ChoiceProps } from './choices';
import { Touchable } from './Touchable';

const Subdued = createContext(false);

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
  const onGround = use(Surface) === 'ground';
  const subdued = use(Subdued) && onGround;
  const color = selected ? colors.ink : surface.text;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.target, subdued && styles.subduedTarget]}
    >
      <View
        style={[
          styles.chip,
          { borderColor: surface.border },
          selected && styles.selected,
          subdued && [styles.subdued, selected && styles.subduedSelected],
        ]}
      >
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

interface ChipRowProps {
  /** For chips that lead to other screens. Filters are set quieter, so that the two differ. */
  prominent?: boolean;
  /** The part to show, where not all of it fits. */
  reveal?: 'start' | 'middle' | 'end';
  children: ReactNode;
}

/** One line of chips that scrolls sideways where it doesn't fit. */
export function ChipRow({ prominent, reveal = 'start', children }: ChipRowProps): ReactNode {
  const window = useWindowDimensions();
  const row = useRef<ScrollView>(null);
  // From right to left, a browser counts the way to the end in negative pixels.
  const countsDown = useRightToLeft() && Platform.OS === 'web';
  const scroll = (contentWidth: number): void => {
    const hidden = Math.max(contentWidth - window.width, 0) * (countsDown ? -1 : 1);
    if (reveal === 'start') return;
    if (reveal === 'middle') row.current?.scrollTo({ x: hidden / 2, animated: false });
    else if (countsDown) row.current?.scrollTo({ x: hidden, animated: false });
    else row.current?.scrollToEnd({ animated: false });
  };
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scroll}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <Subdued value={!prominent}>{children}</Subdued>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.chip,
    minWidth: size.target,
    paddingHorizontal: space.md,
    borderWidth: size.hairline,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.gold, backgroundColor: colors.gold },
  subdued: {
    minHeight: size.chip - space.xs,
    borderWidth: 0,
    borderRadius: radius.input,
    backgroundColor: colors.skeleton,
  },
  subduedTarget: { borderRadius: radius.input },
  subduedSelected: { backgroundColor: colors.card },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.sm },
  // It reaches the screen's edges, so that a cut chip shows that there are more.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  rowContent: { gap: space.sm, paddingHorizontal: space.lg },
});
