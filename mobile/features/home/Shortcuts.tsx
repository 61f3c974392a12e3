import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, RoundButton } from '@/components';
import { MovementButtons } from '@/features/stock/MovementButtons';
import { useOrg } from '@/hooks';

const SELF_SERVICE = [
  ['leave', 'sunny-outline'],
  ['requests', 'bag-add-outline'],
  ['tickets', 'build-outline'],
] as const;

/** One tap to the forms that a role fills in every day. */
export function Shortcuts(): ReactNode {
  const { t } = useTranslation('home');
  const { role } = useOrg();
  if (role === 'storekeeper') return <MovementButtons />;
  if (role !== 'employee') return null;
  return (
    <Inline gap="xxs">
      {SELF_SERVICE.map(([name, icon]) => (
        <RoundButton
          key={name}
          writes
          icon={icon}
          label={t(`start.${name}`)}
          onPress={() => router.push(`/${name}/new`)}
        />
      ))}
    </Inline>
  );
}
