import { ATTENDANCE_STATUSES, type AttendanceTally } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';
import { Figures } from './Figures';

export function TallyFigures({ tally }: { tally: AttendanceTally }): ReactNode {
  const { t } = useTranslation('people');
  const format = useFormat();
  const days = ATTENDANCE_STATUSES.map((status) => ({
    label: t(`attendance.status.${status}`),
    value: format.quantity(tally[status]),
  }));
  const hours = { label: t('attendance.hours'), value: format.quantity(tally.hours) };
  return <Figures figures={[...days, hours]} />;
}
