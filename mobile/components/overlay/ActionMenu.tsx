import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/theme';
import { afterSheetLeaves } from '@/device/sheets';
import { useUnavailable, type Command } from '../controls/command';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { EdgeToEdgeRows } from '../list/EdgeToEdgeRows';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Sheet } from './Sheet';

function MenuEntry(command: Command): ReactNode {
  const { label, icon, danger, pending, onPress } = command;
  const unavailable = useUnavailable(command) || pending === true;
  const ink = unavailable ? 'quiet' : danger ? 'error' : undefined;
  return (
    <Touchable disabled={unavailable} onPress={() => void onPress()} style={styles.entry}>
      {icon && <Icon name={icon} ink={ink ?? 'link'} />}
      <AppText variant={unavailable ? 'body' : 'strong'} ink={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ActionMenu({
  commands,
  label,
}: {
  commands: readonly Command[];
  label?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (commands.length === 0) return null;
  const run = (command: Command): void => {
    setOpen(false);
    afterSheetLeaves(command.onPress);
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label ?? t('more')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label ?? t('more')} onClose={() => setOpen(false)}>
          <EdgeToEdgeRows>
            {commands.map((command) => (
              <MenuEntry key={command.label} {...command} onPress={() => run(command)} />
            ))}
          </EdgeToEdgeRows>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
});
