import { translate } from '@stewardry/contract';
import { membersApi, type Member } from '@stewardry/contract/institution';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Avatar,
  Facts,
  LeadCard,
  ListScreen,
  Loaded,
  Screen,
  SplitView,
  StatusPill,
  type StatusLook,
} from '@/components';
import { useLanguage } from '@/stores/preferences';

const LOOKS: Record<Member['status'], StatusLook> = {
  invited: { tone: 'warning', icon: 'mail-outline' },
  active: { tone: 'good' },
  removed: { tone: 'neutral' },
};

function MemberStatus({ status }: Pick<Member, 'status'>): ReactNode {
  const { t } = useTranslation('institution');
  return <StatusPill label={t(`member.status.${status}`)} {...LOOKS[status]} />;
}

function MemberList(): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const language = useLanguage();
  return (
    <ListScreen
      destination="members"
      endpoint={membersApi.list}
      searchHint={t('member.search')}
      columns={[
        { title: '', slot: 'leading', cell: ({ name }) => <Avatar name={name} /> },
        { title: t('common:name'), slot: 'title', share: 1.4, cell: ({ name }) => name },
        {
          title: t('member.role'),
          slot: 'subtitle',
          cell: ({ role }) => translate(language, `common.role.${role}`),
        },
        {
          title: t('common:department'),
          slot: 'subtitle',
          cell: ({ departmentName }) => departmentName,
        },
        {
          title: t('common:status'),
          slot: 'badge',
          share: 0.7,
          cell: ({ status }) => <MemberStatus status={status} />,
        },
      ]}
      href={({ id }) => `/members/${id}`}
      create={{ label: t('member.invite'), onPress: () => router.push('/members/new') }}
      empty={{
        icon: 'key-outline',
        title: t('member.empty.title'),
        message: t('member.empty.message'),
      }}
    />
  );
}

function MemberDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const language = useLanguage();
  const member = useApiQuery(membersApi.get, { params: { id } });
  return (
    <Screen title={t('member.title')}>
      <Loaded query={member}>
        {({ name, email, role, status, departmentName }) => (
          <>
            <LeadCard title={name} subtitle={email} status={<MemberStatus status={status} />} />
            <Facts
              facts={[
                { label: t('member.role'), value: translate(language, `common.role.${role}`) },
                { label: t('common:department'), value: departmentName },
              ]}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function MembersScreen(): ReactNode {
  return <SplitView List={MemberList} Detail={MemberDetail} />;
}
