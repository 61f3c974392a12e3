import { orgsApi } from '@stewardry/contract/institution';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListScreen, Stack } from '@/components';
import { ConfirmEmailBanner } from '@/features/identity/ConfirmEmailBanner';
import { NoPasswordBanner } from '@/features/identity/NoPasswordBanner';
import { useSignOut } from '@/features/identity/useSignOut';
import { useSession } from '@/stores/session';
import { useEnterInstitution } from './useEnterInstitution';
import { useRoleName } from './useRoleName';
import { WaitingInvitations } from './WaitingInvitations';

export function InstitutionPickerScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'identity', 'common']);
  const roleName = useRoleName();
  const { orgId, invitationCode } = useSession();
  const enter = useEnterInstitution();
  const signOut = useSignOut();
  if (invitationCode)
    return <Redirect href={{ pathname: '/invite', params: { code: invitationCode } }} />;
  return (
    <ListScreen
      title={t('picker.title')}
      width="mediumPage"
      withoutBack={orgId === null}
      actions={[{ icon: 'log-out-outline', label: t('identity:signOut'), onPress: signOut }]}
      endpoint={orgsApi.list}
      lead={() => (
        <Stack>
          <ConfirmEmailBanner />
          <NoPasswordBanner />
          <WaitingInvitations />
        </Stack>
      )}
      columns={[
        { title: '', slot: 'leading', cell: ({ name }) => <Avatar name={name} /> },
        { title: t('common:name'), slot: 'title', cell: ({ name }) => name },
        {
          title: '',
          slot: 'subtitle',
          cell: ({ role }) => roleName(role),
        },
      ]}
      onPress={({ id }) => enter(id)}
      create={{ label: t('create'), onPress: () => router.push('/institutions/new') }}
      empty={{
        icon: 'business-outline',
        title: t('picker.empty.title'),
        message: t('picker.empty.message'),
      }}
    />
  );
}
