import { profileApi } from '@stewardry/contract/identity';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Button, editCommand, Facts, goTo, Screen } from '@/components';
import { useRoleName } from '@/features/institution/useRoleName';
import { MyEmployment } from '@/features/people/MyEmployment';
import { PersonCard } from '@/features/people/PersonCard';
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
  return (
    <Screen
      destination="profile"
      actions={[
        profile && editCommand(t('name.edit'), () => setNaming(true)),
        {
          icon: 'settings-outline',
          label: t('common:nav.settings'),
          onPress: () => goTo('settings'),
        },
      ]}
    >
      <PersonCard
        name={me.name}
        tag={roleName(role)}
        subtitle={profile?.email !== me.name && profile?.email}
      />
      <ConfirmEmailBanner />
      <Facts
        facts={[
          { label: t('common:nav.institution'), value: name, href: '/institutions' },
          me.employeeId === null && { label: t('common:department'), value: me.departmentName },
        ]}
      />
      <MyEmployment />
      <Button secondary icon="log-out-outline" label={t('signOut')} onPress={signOut} />
      {naming && profile && (
        <AccountSheet part="name" profile={profile} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}
