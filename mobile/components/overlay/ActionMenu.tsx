import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { afterSheetLeaves } from '@/device/sheets';
import type { Command } from '../controls/command';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { Stack } from '../layout/Stack';
import { Sheet } from './Sheet';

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
          <Stack gap="xs">
            {commands.map((command) => (
              <TextButton key={command.label} {...command} onPress={() => run(command)} />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
