import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size as sizes } from '@/constants/theme';
import { useRightToLeft } from '@/stores/preferences';
import type { Ink } from './AppText';
import { useSurface } from './surface';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_SIDEWAYS = /-(back|forward|undo)|^(log-out|exit|paper-plane)/;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  color?: string;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = sizes.icon, ink = 'text', color }: IconProps): ReactNode {
  const surface = useSurface();
  const mirrored = useRightToLeft() && POINTS_SIDEWAYS.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? surface[ink]}
      style={mirrored && styles.mirrored}
    />
  );
}

/** A gold icon in a green disc. */
export function IconBadge({
  name,
  size = sizes.badge,
}: Pick<IconProps, 'name' | 'size'>): ReactNode {
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} color={colors.paleGold} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.green,
  },
});
