import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, surfaces } from '@/constants/theme';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { useUnavailable, type Command } from './command';
import { Touchable } from './Touchable';

interface RoundButtonProps extends Command {
  icon: IconName;
  /** Given for a tab. */
  selected?: boolean;
  raised?: boolean;
}

/** A disc with a gold ring and a label under it: a tab, or one of a row of actions. */
export function RoundButton(props: RoundButtonProps): ReactNode {
  const { label, icon, selected, raised, onPress } = props;
  const unavailable = useUnavailable(props);
  const isTab = selected !== undefined;
  const diameter = raised ? size.raisedTab : size.tab;
  return (
    <Touchable
      role={isTab ? 'tab' : 'button'}
      aria-selected={selected}
      disabled={unavailable}
      onPress={() => void onPress()}
      style={[styles.button, isTab ? styles.tab : styles.action, { minWidth: diameter }]}
    >
      <View
        style={[
          styles.disc,
          { width: diameter, height: diameter },
          selected && styles.selected,
          unavailable && styles.unavailable,
        ]}
      >
        <Icon
          name={icon}
          size={diameter / 2}
          color={unavailable ? surfaces.card.quiet : colors.green}
        />
      </View>
      <AppText
        variant={isTab ? 'tab' : 'label'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: space.xs, borderRadius: radius.input },
  tab: { flex: 1 },
  // A long label takes its room from the short ones.
  action: { flexGrow: 1, flexShrink: 1 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.outline,
    borderColor: colors.gold,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.white, backgroundColor: colors.brightGold },
  unavailable: { borderColor: colors.disabled, backgroundColor: colors.disabled },
});
