import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radius, size, space, surfaces, type SurfaceName } from '@/constants/theme';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Surface } from '../text/surface';
import { useUnavailable, type Command } from './command';
import { Touchable } from './Touchable';

interface ButtonProps extends Command {
  /** The outlined button beside or under the main one. */
  secondary?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

function paint(
  { secondary, danger }: ButtonProps,
  surface: SurfaceName,
  unavailable: boolean,
): [string, string, string] {
  const { text, quiet, error, border } = surfaces[surface];
  if (secondary && unavailable) return [quiet, colors.clear, border];
  if (secondary && danger) return [error, colors.clear, error];
  if (secondary) return [text, colors.clear, surface === 'ground' ? colors.gold : colors.green];
  if (unavailable) return [surfaces.card.quiet, colors.disabled, colors.disabled];
  return danger ? [colors.white, colors.red, colors.red] : [colors.ink, colors.gold, colors.gold];
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, pending = false, grow, onPress } = props;
  const unavailable = useUnavailable(props);
  const [color, backgroundColor, borderColor] = paint(props, use(Surface), unavailable);
  return (
    <Touchable
      aria-busy={pending}
      disabled={unavailable || pending}
      onPress={() => void onPress()}
      style={[styles.button, grow && styles.grow, { backgroundColor, borderColor }]}
    >
      {pending && <ActivityIndicator aria-hidden size={size.smallIcon} color={color} />}
      {icon && !pending && <Icon name={icon} color={color} />}
      <AppText variant="button" align="center" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderWidth: size.outline,
    borderRadius: radius.pill,
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
