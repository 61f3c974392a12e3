import { field, monthEnd, type Day } from '@stewardry/contract';
import { leaveApi } from '@stewardry/contract/people';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Card, ListScreen, Loaded, Section } from '@/components';
import { useFormat } from '@/hooks';
import { DepartmentFilter } from './DepartmentFilter';
import { MonthGrid, type DayMark } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import { ATTENDANCE_LOOKS } from './statuses';
import { useLeaveColumns } from './useLeaveColumns';
import { useMonthFromAddress } from './useMonthFromAddress';
import { useOverseesOthers } from './useOverseesOthers';

/** A month of approved leave: how many are away each day, and who. */
export function AwayScreen(): ReactNode {
  const { t } = useTranslation('people');
  const format = useFormat();
  const overseesOthers = useOverseesOthers();
  const address = useLocalSearchParams();
  const [month, setMonth] = useMonthFromAddress();
  const [departmentId, setDepartmentId] = useState(
    field.id.safeParse(address.departmentId).data ?? null,
  );
  const [day, setDay] = useState<Day>();
  const calendar = useApiQuery(leaveApi.awayByDay, { query: { month, departmentId } });
  const columns = useLeaveColumns({ named: overseesOthers, status: false });

  const days = calendar.data?.days ?? [];
  const mostAway = Math.max(...days.map(({ away }) => away));
  const markOf = (date: Day): DayMark | undefined => {
    const away = days.find((counted) => counted.date === date)?.away;
    if (!away) return undefined;
    if (!overseesOthers) return { ...ATTENDANCE_LOOKS.leave, label: t('attendance.status.leave') };
    const tone = away === mostAway ? 'warning' : 'neutral';
    return { tone, icon: 'person', figure: away, label: t('away.count', { away }) };
  };
  const turnTo = (next: Day): void => {
    setMonth(next);
    setDay(undefined);
  };
  return (
    <ListScreen
      title={t(overseesOthers ? 'away.title' : 'away.ownTitle')}
      width="page"
      endpoint={leaveApi.list}
      query={{ status: 'approved', departmentId, from: day ?? month, to: day ?? monthEnd(month) }}
      filters={
        <>
          <MonthStepper month={month} onChange={turnTo} />
          <DepartmentFilter value={departmentId} onChange={setDepartmentId} />
        </>
      }
      lead={() => (
        <>
          <Loaded query={calendar}>
            {() => (
              <Card>
                <MonthGrid month={month} markOf={markOf} selected={day} onSelect={setDay} />
              </Card>
            )}
          </Loaded>
          <Section
            title={day ? format.day(day, 'EEEE d MMMM') : t('away.wholeMonth')}
            action={
              day !== undefined && { label: t('away.wholeMonth'), onPress: () => turnTo(month) }
            }
          />
        </>
      )}
      columns={columns}
      href={({ id }) => `/leave/${id}`}
      empty={{
        icon: 'people-outline',
        title: t('away.empty.title'),
        message: t('away.empty.message'),
      }}
    />
  );
}
