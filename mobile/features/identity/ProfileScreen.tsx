import { profileApi } from '@stewardry/contract/identity';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Facts,
  goTo,
  Inline,
  Screen,
  Stack,
  StatusPill,
} from '@/components';
import { size } from '@/constants/theme';
import { useRoleName } from '@/features/institution/useRoleName';
import { MyEmployment } from '@/features/people/MyEmployment';
import { useOrg } from '@/hooks';
import { AccountSheet } from './AccountSheet';
import { ConfirmEmailBanner } from './ConfirmEmailBanner';
import { useSignOut } from './useSignOut';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['identity', 'common']);
  const { name, role, me } = useOrg();
  const roleName = useRoleName();
  const signOut = useSignOut();
  const { data: profile } = useApiQuery(profileApi.get);
  const [naming, setNaming] = useState(false);
  const buttons = (
    <Inline>
      <Button secondary label={t('signOut')} onPress={signOut} />
      <Button grow label={t('common:nav.settings')} onPress={() => goTo('settings')} />
    </Inline>
  );
  return (
    <Screen
      destination="profile"
      actions={[
        profile && {
          writes: true,
          icon: 'create-outline',
          label: t('name.edit'),
          onPress: () => setNaming(true),
        },
      ]}
      footer={buttons}
    >
      <Card patterned>
        <Stack gap="sm">
          <Inline centered>
            <Avatar name={me.name} size={size.emblem} />
          </Inline>
          <AppText variant="title" align="center">
            {me.name}
          </AppText>
          <Inline centered>
            <StatusPill tone="brand" label={roleName(role)} />
          </Inline>
        </Stack>
      </Card>
      <ConfirmEmailBanner />
      <Facts
        facts={[
          { label: t('email'), value: profile?.email },
          { label: t('common:nav.institution'), value: name, href: '/institutions' },
          me.employeeId === null && { label: t('common:department'), value: me.departmentName },
        ]}
      />
      <MyEmployment />
      {naming && profile && (
        <AccountSheet part="name" profile={profile} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}
