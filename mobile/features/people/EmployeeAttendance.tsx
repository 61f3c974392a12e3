import { monthStart, type Day } from '@stewardry/contract';
import { attendanceApi, type Attendance, type Employee } from '@stewardry/contract/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Card, dotted, Inline, Loaded, Row, RowCard, Section, Stack } from '@/components';
import { SpreadsheetActions } from '@/components/list/SpreadsheetActions';
import { useCan, useFormat, useToday } from '@/hooks';
import { AttendanceSheet } from './AttendanceSheet';
import { MonthGrid, type DayMark } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import { ATTENDANCE_LOOKS, AttendancePill } from './statuses';
import { TallyFigures } from './TallyFigures';
import { usePeopleFormat } from './usePeopleFormat';

const UNRECORDED = { status: 'unrecorded', checkIn: null, checkOut: null, hours: null } as const;

/** One employee's month. A day opens for HR to edit, and shows its times to anyone else. */
export function EmployeeAttendance({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const { shift, hours } = usePeopleFormat();
  const keepsPeople = useCan('people.keep');
  const [month, setMonth] = useState(monthStart(useToday()));
  const [day, setDay] = useState<Day>();
  const asked = { params: { id: employee.id }, query: { month } };
  const read = useApiQuery(attendanceApi.ofEmployee, asked);

  const rowOf = (date?: Day): Attendance | undefined =>
    read.data?.days.find((row) => row.date === date);
  const markOf = (date: Day): DayMark | undefined => {
    const status = rowOf(date)?.status;
    return status && { ...ATTENDANCE_LOOKS[status], label: t(`attendance.status.${status}`) };
  };
  const turnTo = (next: Day): void => {
    setMonth(next);
    setDay(undefined);
  };
  const recorded = rowOf(day) ?? UNRECORDED;
  return (
    <Section title={t('common:nav.attendance')}>
      <Card>
        <Inline>
          <Stack grow>
            <MonthStepper month={month} onChange={turnTo} />
          </Stack>
          <SpreadsheetActions endpoint={attendanceApi.ofEmployee} {...asked} />
        </Inline>
        <Loaded query={read}>
          {({ total }) => (
            <>
              <TallyFigures tally={total} />
              <MonthGrid month={month} markOf={markOf} selected={day} onSelect={setDay} />
            </>
          )}
        </Loaded>
      </Card>
      {day !== undefined && keepsPeople && (
        <AttendanceSheet
          employeeId={employee.id}
          employeeName={employee.fullName}
          date={day}
          recorded={recorded}
          onClose={() => setDay(undefined)}
        />
      )}
      {day !== undefined && !keepsPeople && (
        <RowCard>
          <Row
            title={format.day(day, 'EEEE d MMMM')}
            subtitle={dotted(shift(recorded), recorded.hours && hours(recorded.hours))}
            badge={<AttendancePill status={recorded.status} />}
          />
        </RowCard>
      )}
    </Section>
  );
}
