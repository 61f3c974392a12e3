import { leaveApi, type Employee } from '@stewardry/contract/people';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/api';
import { dotted, Inline, Loaded, Row, RowCard, Section, TextButton } from '@/components';
import { useCan, useOrg } from '@/hooks';
import { LeaveBalanceCard } from './LeaveBalanceCard';
import { LEAVE_ICONS, LeavePill } from './statuses';
import { usePeopleFormat } from './usePeopleFormat';

const SHOWN_AT_ONCE = 4;

export function EmployeeLeave({ employee: { id, status } }: { employee: Employee }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const { dates } = usePeopleFormat();
  const isOwn = useOrg().me.employeeId === id;
  const mayRequest = (useCan('people.keep') || isOwn) && status !== 'terminated';
  const list = useApiList(leaveApi.list, { query: { employeeId: id, limit: SHOWN_AT_ONCE } });
  return (
    <Section
      title={t('common:nav.leave')}
      action={
        mayRequest && {
          label: t('leave.request'),
          icon: 'add-circle-outline',
          writes: true,
          onPress: () => router.push(`/leave/new?employeeId=${id}`),
        }
      }
    >
      <LeaveBalanceCard employeeId={id} />
      <Loaded query={list}>
        {({ items }) =>
          items.length > 0 && (
            <RowCard>
              {items.map((leave) => (
                <Row
                  key={leave.id}
                  icon={LEAVE_ICONS[leave.type]}
                  title={dates(leave)}
                  subtitle={dotted(t(`leave.type.${leave.type}`), t('days', { count: leave.days }))}
                  badge={<LeavePill status={leave.status} />}
                  href={`/leave/${leave.id}`}
                />
              ))}
            </RowCard>
          )
        }
      </Loaded>
      {list.hasNextPage && (
        <Inline centered>
          <TextButton label={t('common:showMore')} onPress={list.fetchNextPage} />
        </Inline>
      )}
    </Section>
  );
}
