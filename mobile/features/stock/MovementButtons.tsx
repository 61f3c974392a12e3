import { MOVEMENT_KINDS } from '@stewardry/contract/stock';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, RoundButton } from '@/components';
import { useCan } from '@/hooks';
import { MOVEMENT_ICONS } from './useMovementWords';

/** The four movements, each opening the form with any given item or warehouse filled in. */
export function MovementButtons(subject: { itemId?: string; warehouseId?: string }): ReactNode {
  const { t } = useTranslation('stock');
  if (!useCan('stock.write')) return null;
  return (
    <Inline gap="xxs">
      {MOVEMENT_KINDS.map((kind) => (
        <RoundButton
          key={kind}
          writes
          icon={MOVEMENT_ICONS[kind]}
          label={t(`movement.do.${kind}`)}
          onPress={() => router.push({ pathname: '/movements/new', params: { kind, ...subject } })}
        />
      ))}
    </Inline>
  );
}
