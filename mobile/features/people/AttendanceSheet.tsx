import type { Day } from '@stewardry/contract';
import { ATTENDANCE_STATUSES, attendanceApi, type RosterLine } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, ChoiceField, choicesOf, Sheet, SheetForm, useApiForm } from '@/components';
import { useFormat } from '@/hooks';
import { ShiftFields } from './ShiftFields';

export type RecordedDay = Pick<RosterLine, 'status' | 'checkIn' | 'checkOut'>;

interface AttendanceSheetProps {
  employeeId: string;
  employeeName: string;
  date: Day;
  recorded: RecordedDay;
  onClose: () => void;
}

export function AttendanceSheet(props: AttendanceSheetProps): ReactNode {
  const { employeeId, employeeName, date, recorded, onClose } = props;
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const form = useApiForm(attendanceApi.record, {
    defaults: {
      status: recorded.status === 'unrecorded' ? 'present' : recorded.status,
      checkIn: recorded.checkIn,
      checkOut: recorded.checkOut,
    },
    toBody: ({ status, ...times }) => ({
      employeeId,
      date,
      status,
      ...(status === 'present' && times),
    }),
    onSaved: onClose,
  });
  const status = useWatch({ control: form.control, name: 'status' });
  const statuses = choicesOf(ATTENDANCE_STATUSES, (value) => t(`attendance.status.${value}`));
  return (
    <Sheet title={employeeName} onClose={onClose}>
      <SheetForm form={form}>
        <AppText ink="quiet">{format.day(date, 'EEEE d MMMM yyyy')}</AppText>
        <ChoiceField form={form} name="status" label={t('common:status')} choices={statuses} />
        {status === 'present' && <ShiftFields form={form} />}
      </SheetForm>
    </Sheet>
  );
}
