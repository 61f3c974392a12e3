import { LEAVE_STATUSES, leaveApi, type LeaveStatus } from '@stewardry/contract/people';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, Chips, ChoiceChip, ListScreen, SplitView } from '@/components';
import { useCan, useOrg } from '@/hooks';
import { DepartmentFilter } from './DepartmentFilter';
import { LeaveBalanceCard } from './LeaveBalanceCard';
import { LeavePage } from './LeavePage';
import { useLeaveColumns } from './useLeaveColumns';
import { useOverseesOthers } from './useOverseesOthers';

function LeaveList(): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const { employeeId } = useOrg().me;
  const keepsPeople = useCan('people.keep');
  const overseesOthers = useOverseesOthers();
  const [mine, setMine] = useState(!keepsPeople && (employeeId !== null || !overseesOthers));
  const [status, setStatus] = useState<LeaveStatus | null>(null);
  const [chosenDepartment, setDepartment] = useState<string | null>(null);
  const departmentId = mine ? null : chosenDepartment;
  const columns = useLeaveColumns({ named: !mine, status: true });
  const mayRequest = keepsPeople || employeeId !== null;
  const mustAskHr = mine && !mayRequest;

  const whose = [
    { value: true, label: t('leave.mine') },
    { value: false, label: t(keepsPeople ? 'leave.everyone' : 'leave.team') },
  ];
  const statuses = anyOr(t('anyStatus'), LEAVE_STATUSES, (value) => t(`leave.status.${value}`));
  return (
    <ListScreen
      destination="leave"
      endpoint={leaveApi.list}
      query={{ mine, status: status ?? undefined, departmentId }}
      searchHint={mine ? undefined : t('employee.search')}
      actions={[
        {
          icon: 'calendar-number-outline',
          label: t(overseesOthers ? 'away.title' : 'away.ownTitle'),
          onPress: () => router.push('/leave/calendar'),
        },
      ]}
      filters={
        <>
          {overseesOthers && (
            <Chips label={t('leave.whose')} choices={whose} value={mine} onChange={setMine} />
          )}
          <ChoiceChip
            label={t('common:status')}
            choices={statuses}
            value={status}
            onChange={setStatus}
          />
          {!mine && <DepartmentFilter value={departmentId} onChange={setDepartment} />}
        </>
      }
      filtered={status !== null || departmentId !== null}
      lead={() => mine && employeeId !== null && <LeaveBalanceCard employeeId={employeeId} />}
      columns={columns}
      href={({ id }) => `/leave/${id}`}
      create={mayRequest && { label: t('leave.request'), onPress: () => router.push('/leave/new') }}
      empty={{
        icon: 'calendar-outline',
        title: t(mustAskHr ? 'missing.title' : 'leave.empty.title'),
        message: t(mustAskHr ? 'missing.askHr' : 'leave.empty.message'),
      }}
    />
  );
}

export function LeaveScreen(): ReactNode {
  return <SplitView List={LeaveList} Detail={LeavePage} />;
}
