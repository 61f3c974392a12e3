import { membersApi, type MemberStatus } from '@stewardry/contract/institution';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Chips, ListScreen, SplitView } from '@/components';
import { MemberDetail } from './MemberDetail';
import { MemberStatusPill } from './MemberStatusPill';
import { useRoleName } from './useRoleName';

function MemberList(): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const roleName = useRoleName();
  const [status, setStatus] = useState<MemberStatus | null>(null);
  const statuses = [
    { value: null, label: t('member.current') },
    { value: 'invited', label: t('member.status.invited') },
    { value: 'removed', label: t('member.status.removed') },
  ] as const;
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
        { title: t('common:name'), slot: 'title', share: 1.7, cell: ({ name }) => name },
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
      create={{ label: t('member.invite'), onPress: () => router.push('/members/new') }}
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
