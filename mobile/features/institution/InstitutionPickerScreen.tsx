import { translate } from '@stewardry/contract';
import { orgsApi } from '@stewardry/contract/institution';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListScreen } from '@/components';
import { useSignOut } from '@/features/identity/useSignOut';
import { useLanguage } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { useEnterInstitution } from './useEnterInstitution';

export function InstitutionPickerScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'identity', 'common']);
  const language = useLanguage();
  const orgId = useSession((session) => session.orgId);
  const enter = useEnterInstitution();
  const signOut = useSignOut();
  return (
    <ListScreen
      title={t('picker.title')}
      width="narrowPage"
      withoutBack={orgId === null}
      actions={[{ icon: 'log-out-outline', label: t('identity:signOut'), onPress: signOut }]}
      endpoint={orgsApi.list}
      columns={[
        { title: '', slot: 'leading', cell: ({ name }) => <Avatar name={name} /> },
        { title: t('common:name'), slot: 'title', cell: ({ name }) => name },
        {
          title: '',
          slot: 'subtitle',
          cell: ({ role }) => translate(language, `common.role.${role}`),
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
