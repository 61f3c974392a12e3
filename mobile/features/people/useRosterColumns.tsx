import type { RosterLine } from '@stewardry/contract/people';
import { useTranslation } from 'react-i18next';
import { Avatar, dotted, useRoom, type Column, type Offered } from '@/components';
import { AttendancePill } from './statuses';
import { usePeopleFormat } from './usePeopleFormat';

export function useRosterColumns(): Offered<Column<RosterLine>> {
  const { t } = useTranslation(['people', 'common']);
  const { shift, hours } = usePeopleFormat();
  const { narrow } = useRoom();
  return [
    !narrow && { title: '', slot: 'leading', cell: (line) => <Avatar name={line.employeeName} /> },
    { title: t('employee.numberShort'), share: 0.5, cell: (line) => line.employeeNumber },
    { title: t('common:name'), slot: 'title', share: 1.3, cell: (line) => line.employeeName },
    { title: t('common:department'), cell: (line) => line.departmentName },
    {
      title: t('attendance.times'),
      slot: 'subtitle',
      share: 1.2,
      cell: shift,
      phoneCell: (line) =>
        dotted(shift(line), line.hours && hours(line.hours)) || line.departmentName,
    },
    { title: t('attendance.hours'), share: 0.7, cell: (line) => line.hours && hours(line.hours) },
    {
      title: t('common:status'),
      slot: 'badge',
      cell: (line) => <AttendancePill status={line.status} />,
    },
  ];
}
