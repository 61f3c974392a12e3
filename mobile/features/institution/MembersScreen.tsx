import { membersApi, type MemberStatus } from '@stewardry/contract/institution';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, Avatar, Chips, ListScreen, SplitView } from '@/components';
import { useCan } from '@/hooks';
import { MemberDetail } from './MemberDetail';
import { MemberStatusPill } from './MemberStatusPill';
import { useRoleName } from './useRoleName';

function MemberList(): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const roleName = useRoleName();
  const administers = useCan('administer');
  const [status, setStatus] = useState<MemberStatus | null>(null);
  const statuses = anyOr(t('member.filter.current'), ['invited', 'removed'] as const, (value) =>
    t(`member.filter.${value}`),
  );
  return (
    <ListScreen
      destination="members"
      endpoint={membersApi.list}
      query={{ status: status ?? undefined }}
      searchHint={t('member.search')}
      filters={
        <Chips<MemberStatus | null>
          label={t('common:status')}
          choices={statuses}
          value={status}
          onChange={setStatus}
        />
      }
      filtered={status !== null}
      columns={[
        { title: '', slot: 'leading', cell: ({ name }) => <Avatar name={name} /> },
        {
          title: t('common:name'),
          slot: 'title',
          share: 1.5,
          cell: ({ name }) => name,
        },
        { title: t('field.email'), share: 1.7, spare: true, cell: ({ email }) => email },
        { title: t('field.role'), slot: 'subtitle', cell: ({ role }) => roleName(role) },
        {
          title: t('common:department'),
          slot: 'subtitle',
          cell: ({ departmentName }) => departmentName,
        },
        {
          title: t('common:status'),
          slot: 'badge',
          share: 0.7,
          cell: (member) => <MemberStatusPill member={member} />,
          phoneCell: (member) => member.status !== 'active' && <MemberStatusPill member={member} />,
        },
      ]}
      href={({ id }) => `/members/${id}`}
      create={
        administers && { label: t('member.invite'), onPress: () => router.push('/members/new') }
      }
      empty={{
        icon: 'key-outline',
        title: t('member.empty.title'),
        message: t('member.empty.message'),
      }}
    />
  );
}

export function MembersScreen(): ReactNode {
  return <SplitView List={MemberList} Detail={MemberDetail} />;
}
