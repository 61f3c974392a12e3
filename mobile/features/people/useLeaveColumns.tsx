import type { Leave } from '@stewardry/contract/people';
import { useTranslation } from 'react-i18next';
import { Avatar, IconBadge, useRoom, type Column, type Offered } from '@/components';
import { LEAVE_ICONS, LeavePill } from './statuses';
import { usePeopleFormat } from './usePeopleFormat';

/** `named` is for a list of several people's leave. */
export function useLeaveColumns(shown: {
  named: boolean;
  status: boolean;
}): Offered<Column<Leave>> {
  const { t } = useTranslation(['people', 'common']);
  const { dates } = usePeopleFormat();
  const { named } = shown;
  const { narrow } = useRoom();
  return [
    !narrow && {
      title: '',
      slot: 'leading',
      cell: ({ employeeName, type }) =>
        named ? <Avatar name={employeeName} /> : <IconBadge name={LEAVE_ICONS[type]} />,
    },
    named && {
      title: t('employee.title'),
      slot: 'title',
      share: 1.2,
      cell: (row) => row.employeeName,
    },
    { title: t('leave.dates'), slot: named ? 'subtitle' : 'title', share: 1.4, cell: dates },
    {
      title: t('leave.type'),
      slot: 'subtitle',
      share: 0.6,
      cell: ({ type }) => t(`leave.kind.${type}`),
    },
    {
      title: t('leave.days'),
      slot: named && shown.status ? undefined : 'subtitle',
      share: 0.6,
      cell: ({ days }) => t('days', { count: days }),
    },
    shown.status
      ? {
          title: t('common:status'),
          slot: 'badge',
          cell: ({ status }) => <LeavePill status={status} />,
        }
      : { title: t('common:department'), cell: ({ departmentName }) => departmentName },
  ];
}
