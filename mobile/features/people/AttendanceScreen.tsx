import {
  attendanceApi,
  ROSTER_STATUSES,
  type RosterLine,
  type RosterStatus,
} from '@stewardry/contract/people';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiList } from '@/api';
import { anyOr, Chips, dotted, ListScreen } from '@/components';
import { useToday } from '@/hooks';
import { AttendanceSheet } from './AttendanceSheet';
import { DepartmentFilter } from './DepartmentFilter';
import { MarkRestSheet } from './MarkRestSheet';
import { ATTENDANCE_LOOKS } from './statuses';
import { useRosterColumns } from './useRosterColumns';
import { WeekStrip } from './WeekStrip';

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const today = useToday();
  // Until a day is chosen, a screen that stays open overnight moves on with the calendar.
  const [chosenDay, setDay] = useState<string>();
  const date = chosenDay ?? today;
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const [status, setStatus] = useState<RosterStatus | null>(null);
  const [sheet, setSheet] = useState<RosterLine | 'markRest'>();
  const close = (): void => setSheet(undefined);
  const columns = useRosterColumns();
  const record = useAction(attendanceApi.record);

  const roster = useApiList(attendanceApi.roster, { query: { date, departmentId } });
  // While another day loads, the rows on screen are still the earlier day's.
  const settled = !roster.isPlaceholderData;
  const totals = roster.data?.firstPage.totals;
  const statuses = anyOr(t('common:all'), ROSTER_STATUSES, (value) =>
    dotted(t(`attendance.status.${value}`), totals?.[value].toString()),
  );
  const addEmployee = { label: t('employee.add'), onPress: () => router.push('/employees/new') };
  const markRest = {
    label: t('markRest'),
    icon: 'checkmark-done' as const,
    disabled: !settled || !totals?.unrecorded,
    onPress: () => setSheet('markRest'),
  };

  return (
    <>
      <ListScreen
        destination="attendance"
        endpoint={attendanceApi.roster}
        query={{ date, departmentId, status: status ?? undefined }}
        searchHint={t('employee.search')}
        actions={[
          {
            icon: 'stats-chart-outline',
            label: t('summary.title'),
            onPress: () => router.push(`/attendance/summary?month=${date}`),
          },
        ]}
        filters={
          <>
            <DepartmentFilter value={departmentId} onChange={setDepartmentId} />
            <Chips
              label={t('common:status')}
              choices={statuses}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        filtered={departmentId !== null || status !== null}
        lead={() => <WeekStrip day={date} onChange={setDay} />}
        columns={columns}
        onPress={(line) => settled && setSheet(line)}
        swipeActions={(line) =>
          (['absent', 'present'] as const).map(
            (mark) =>
              mark !== line.status && {
                label: t(`attendance.status.${mark}`),
                icon: ATTENDANCE_LOOKS[mark].icon,
                writes: true,
                danger: mark === 'absent',
                onPress: () => record.run({ body: { employeeId: line.id, date, status: mark } }),
              },
          )
        }
        create={roster.data?.items.length === 0 ? addEmployee : markRest}
        empty={{
          icon: 'time-outline',
          title: t('attendance.empty.title'),
          message: t('attendance.empty.message'),
        }}
      />
      {sheet === 'markRest' && totals && (
        <MarkRestSheet {...{ date, departmentId }} unrecorded={totals.unrecorded} onClose={close} />
      )}
      {typeof sheet === 'object' && (
        <AttendanceSheet
          employeeId={sheet.id}
          employeeName={sheet.employeeName}
          date={date}
          recorded={sheet}
          onClose={close}
        />
      )}
    </>
  );
}
