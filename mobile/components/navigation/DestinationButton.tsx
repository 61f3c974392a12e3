import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { destinationAt, DESTINATIONS, type DestinationName } from '@/constants/destinations';
import type { Command } from '../controls/command';
import { IconButton } from '../controls/IconButton';
import { goTo } from './navigate';

interface DestinationButtonProps extends Partial<Pick<Command, 'icon' | 'label'>> {
  name: DestinationName;
}

/** An icon that opens a top-level screen, and is lit while that is open. */
export function DestinationButton({ name, icon, label }: DestinationButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={icon ?? `${DESTINATIONS[name].icon}-outline`}
      label={label ?? t(`nav.${name}`)}
      current={destinationAt(usePathname()) === name}
      onPress={() => goTo(name)}
    />
  );
}
