import { leaveApi, type LeaveDecision, type LeaveDetail } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, dotted, Sheet, SheetForm, TextField, useApiForm } from '@/components';
import { AllowanceWarnings } from './AllowanceWarnings';
import { LeaveDateFields } from './LeaveDateFields';
import { usePeopleFormat } from './usePeopleFormat';

interface LeaveSheetProps {
  leave: LeaveDetail;
  onClose: () => void;
}

export function DecisionSheet({
  leave,
  decision,
  onClose,
}: LeaveSheetProps & { decision: LeaveDecision }): ReactNode {
  const { t } = useTranslation('people');
  const { dates } = usePeopleFormat();
  const form = useApiForm(leaveApi[decision], {
    params: { id: leave.id },
    defaults: { note: '' },
    savedMessage: t(`leave.${decision}.done`),
    onSaved: onClose,
  });
  const label = t(`leave.${decision}.confirm`);
  return (
    <Sheet title={label} onClose={onClose}>
      <SheetForm form={form} submit={{ label, danger: decision !== 'approve' }}>
        <AppText variant="strong">
          {dotted(leave.employeeName, dates(leave), t('days', { count: leave.days }))}
        </AppText>
        <AppText ink="quiet">{t(`leave.${decision}.effect`)}</AppText>
        {decision === 'approve' && <AllowanceWarnings excess={leave.overAllowance} />}
        <TextField form={form} name="note" label={t('leave.note')} multiline />
      </SheetForm>
    </Sheet>
  );
}

export function CorrectionSheet({ leave, onClose }: LeaveSheetProps): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const form = useApiForm(leaveApi.correct, {
    params: { id: leave.id },
    version: leave.version,
    defaults: { fromDate: leave.fromDate, toDate: leave.toDate, reason: '' },
    savedMessage: t('common:saved'),
    onSaved: onClose,
  });
  return (
    <Sheet title={t('leave.correct')} onClose={onClose}>
      <SheetForm form={form}>
        <LeaveDateFields form={form} />
        <TextField
          form={form}
          name="reason"
          label={t('leave.correct.reason')}
          hint={t('leave.correct.hint')}
          multiline
        />
      </SheetForm>
    </Sheet>
  );
}
