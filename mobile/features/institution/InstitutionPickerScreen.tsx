import { profileApi } from '@stewardry/contract/identity';
import { orgsApi } from '@stewardry/contract/institution';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { AppText, Avatar, ListScreen, Stack, StatusPill, TextButton } from '@/components';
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
  const { data: profile } = useApiQuery(profileApi.get);
  if (invitationCode)
    return <Redirect href={{ pathname: '/invite', params: { code: invitationCode } }} />;
  return (
    <ListScreen
      title={t('picker.title')}
      width="mediumPage"
      withoutBack={orgId === null}
      accessory={<TextButton label={t('identity:signOut')} onPress={signOut} />}
      endpoint={orgsApi.list}
      lead={() => (
        <Stack>
          {profile && (
            <AppText variant="caption" ink="quiet">
              {t('signedInAs', { email: profile.email })}
            </AppText>
          )}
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
        {
          title: '',
          slot: 'badge',
          cell: ({ id }) =>
            id === orgId && <StatusPill tone="good" icon="checkmark" label={t('picker.current')} />,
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
