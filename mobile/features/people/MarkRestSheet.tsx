import type { Day } from '@stewardry/contract';
import { attendanceApi } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Sheet, SheetForm, useApiForm } from '@/components';
import { useFormat } from '@/hooks';
import { showToast } from '@/stores/overlays';
import { ShiftFields } from './ShiftFields';

interface MarkRestSheetProps {
  date: Day;
  departmentId: string | null;
  unrecorded: number;
  onClose: () => void;
}

export function MarkRestSheet(props: MarkRestSheetProps): ReactNode {
  const { date, departmentId, unrecorded, onClose } = props;
  const { t } = useTranslation('people');
  const format = useFormat();
  const form = useApiForm(attendanceApi.markRest, {
    defaults: { checkIn: null as string | null, checkOut: null as string | null },
    toBody: (times) => ({ date, departmentId, ...times }),
    onSaved({ marked }) {
      onClose();
      showToast(t('markRest.done', { people: t('people', { count: marked }) }));
    },
  });
  const people = t('people', { count: unrecorded });
  return (
    <Sheet title={t('markRest')} onClose={onClose}>
      <SheetForm form={form} submit={{ label: t('markRest.confirm', { people }) }}>
        <AppText>{t('markRest.effect', { day: format.day(date, 'EEEE d MMMM') })}</AppText>
        <ShiftFields form={form} />
      </SheetForm>
    </Sheet>
  );
}
