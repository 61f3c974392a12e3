import { check } from '@stewardry/contract';
import { LEAVE_TYPES, leaveApi, leaveDates, type LeaveDates } from '@stewardry/contract/people';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  ChoiceField,
  choicesOf,
  FormScreen,
  PickerField,
  Screen,
  TextField,
  useApiForm,
} from '@/components';
import { useCan, useOrg } from '@/hooks';
import { AllowanceWarnings } from './AllowanceWarnings';
import { LeaveBalanceCard } from './LeaveBalanceCard';
import { LeaveDateFields } from './LeaveDateFields';
import { MissingRecord } from './MissingRecord';
import { useEmployeeSource } from './useEmployeeSource';

function AllowanceCheck({ id, dates }: { id: string; dates: LeaveDates }): ReactNode {
  const { data } = useApiQuery(leaveApi.checkAllowance, {
    params: { id },
    query: dates,
    fleeting: true,
  });
  return data && <AllowanceWarnings excess={data.overAllowance} />;
}

export function NewLeaveScreen(): ReactNode {
  const { t } = useTranslation('people');
  const { me } = useOrg();
  const keepsPeople = useCan('people.keep');
  const employees = useEmployeeSource();
  const address = useLocalSearchParams<{ employeeId?: string }>();
  const form = useApiForm(leaveApi.request, {
    defaults: {
      employeeId: (keepsPeople ? address.employeeId : undefined) ?? me.employeeId,
      type: 'annual',
      fromDate: null as string | null,
      toDate: null as string | null,
      reason: '',
    },
    savedMessage: t('leave.requested'),
    onSaved: ({ id }) => router.replace(`/leave/${id}`),
  });
  const [employeeId, type, fromDate, toDate] = useWatch({
    control: form.control,
    name: ['employeeId', 'type', 'fromDate', 'toDate'],
  });
  const dates = check(leaveDates, { fromDate, toDate });

  if (!keepsPeople && me.employeeId === null) {
    return (
      <Screen title={t('leave.request')}>
        <MissingRecord />
      </Screen>
    );
  }
  return (
    <FormScreen title={t('leave.request')} form={form} submit={{ label: t('leave.send') }}>
      {me.employeeId === null && employeeId === null && (
        <MissingRecord
          onCreated={({ id }) => form.setValue('employeeId', id, { shouldValidate: true })}
        />
      )}
      {keepsPeople && (
        <PickerField form={form} name="employeeId" label={t('employee.title')} source={employees} />
      )}
      <ChoiceField
        form={form}
        name="type"
        label={t('leave.type')}
        choices={choicesOf(LEAVE_TYPES, (kind) => t(`leave.kind.${kind}`))}
      />
      <LeaveDateFields form={form} />
      {type === 'annual' && employeeId !== null && dates.ok && (
        <AllowanceCheck id={employeeId} dates={dates.value} />
      )}
      <TextField
        form={form}
        name="reason"
        label={t('leave.reason')}
        hint={t('leave.reason.hint')}
        multiline
      />
      {employeeId !== null && (
        <LeaveBalanceCard
          employeeId={employeeId}
          day={dates.ok ? dates.value.fromDate : undefined}
        />
      )}
    </FormScreen>
  );
}
