import {
  ATTENDANCE_STATUSES,
  attendanceApi,
  attendanceReport,
  type AttendanceTally,
} from '@stewardry/contract/people';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  ListScreen,
  RecordTable,
  ReportScreen,
  type Column,
} from '@/components';
import { useFormat } from '@/hooks';
import { DepartmentFilter } from './DepartmentFilter';
import { MonthStepper } from './MonthStepper';
import { TallyFigures } from './TallyFigures';
import { useMonthFromAddress } from './useMonthFromAddress';
import { usePeopleFormat } from './usePeopleFormat';

function useTallyColumns(): Column<AttendanceTally>[] {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { hours } = usePeopleFormat();
  const days = ATTENDANCE_STATUSES.map((status): Column<AttendanceTally> => ({
    title: t(`attendance.status.${status}`),
    slot: 'subtitle',
    share: 0.6,
    figure: true,
    cell: (tally) => format.quantity(tally[status]),
    phoneCell: (tally) => t(`summary.${status}`, { days: format.quantity(tally[status]) }),
  }));
  return [
    ...days,
    {
      title: t('attendance.hours'),
      slot: 'value',
      share: 0.7,
      cell: (tally) => hours(tally.hours),
    },
  ];
}

export function AttendanceSummaryScreen(): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const [month, setMonth] = useMonthFromAddress();
  const [byEmployee, setByEmployee] = useState(true);
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const tallyColumns = useTallyColumns();
  const groupings = [
    { value: true, label: t('summary.byPerson') },
    { value: false, label: t('summary.byDepartment') },
  ];
  const filters = (
    <>
      <MonthStepper month={month} onChange={setMonth} />
      <Chips
        label={t('summary.grouping')}
        choices={groupings}
        value={byEmployee}
        onChange={setByEmployee}
      />
      {byEmployee && <DepartmentFilter value={departmentId} onChange={setDepartmentId} />}
    </>
  );

  if (byEmployee) {
    return (
      <ListScreen
        title={t('summary.title')}
        endpoint={attendanceApi.byEmployee}
        query={{ month, departmentId }}
        searchHint={t('employee.search')}
        filters={filters}
        filtered={departmentId !== null}
        columns={[
          { title: t('common:name'), slot: 'title', share: 1.4, cell: (row) => row.employeeName },
          { title: t('common:department'), cell: (row) => row.departmentName },
          ...tallyColumns,
        ]}
        href={({ id }) => `/employees/${id}`}
        empty={{
          icon: 'time-outline',
          title: t('attendance.empty.title'),
          message: t('attendance.empty.message'),
          children: (
            <Button
              writes
              icon="add"
              label={t('employee.add')}
              onPress={() => router.push('/employees/new')}
            />
          ),
        }}
      />
    );
  }
  const showPeopleOf = ({ id }: { id: string }): void => {
    setDepartmentId(id);
    setByEmployee(true);
  };
  return (
    <ReportScreen
      title={t('summary.title')}
      report={attendanceReport}
      query={{ month }}
      filters={filters}
    >
      {({ rows, total }) => (
        <>
          <Card patterned>
            <TallyFigures tally={total} />
          </Card>
          {rows.length > 0 && (
            <RecordTable
              items={rows}
              columns={[
                { title: t('common:department'), slot: 'title', cell: (row) => row.departmentName },
                {
                  title: t('common:nav.employees'),
                  slot: 'badge',
                  cell: (row) => t('people', { count: row.employees }),
                },
                ...tallyColumns,
              ]}
              onPress={showPeopleOf}
            />
          )}
        </>
      )}
    </ReportScreen>
  );
}
