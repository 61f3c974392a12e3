import { departmentsApi } from '@stewardry/contract/institution';
import type { Employee } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/api';
import {
  FieldRow,
  MomentField,
  NumberField,
  PickerField,
  TextField,
  type ApiForm,
} from '@/components';
import { useCan } from '@/hooks';
import { memberSource } from '../institution/member-source';
import { useDepartmentSource } from '../institution/useDepartmentSource';

export type EmployeeValues = Record<'number' | 'fullName' | 'jobTitle', string> &
  Record<
    'departmentId' | 'hireDate' | 'monthlySalary' | 'leaveAllowance' | 'memberId',
    string | null
  >;

export function employeeValues(known: Partial<Employee>): EmployeeValues {
  return {
    number: known.number ?? '',
    fullName: known.fullName ?? '',
    jobTitle: known.jobTitle ?? '',
    departmentId: known.departmentId ?? null,
    hireDate: known.hireDate ?? null,
    monthlySalary: known.monthlySalary ?? null,
    leaveAllowance: known.leaveAllowance?.toString() ?? null,
    memberId: known.memberId ?? null,
  };
}

interface EmployeeFieldsProps {
  form: ApiForm<EmployeeValues>;
  /** The names of the records that the form starts with. */
  known?: Partial<Employee>;
  salaryHint?: string;
  /** For one's own record, whose member is settled. */
  withoutMember?: boolean;
}

export function EmployeeFields(props: EmployeeFieldsProps): ReactNode {
  const { form, known, salaryHint, withoutMember } = props;
  const { t } = useTranslation(['people', 'common']);
  const departments = useDepartmentSource();
  const addsDepartments = useCan('administer');
  const noDepartments = useApiList(departmentsApi.list).data?.items.length === 0;
  return (
    <>
      <TextField
        form={form}
        name="fullName"
        label={t('employee.fullName')}
        autoCapitalize="words"
      />
      <FieldRow>
        <TextField form={form} name="number" kind="code" label={t('employee.number')} />
        <MomentField form={form} name="hireDate" label={t('employee.hireDate')} />
      </FieldRow>
      <TextField form={form} name="jobTitle" label={t('employee.jobTitle')} />
      <PickerField
        form={form}
        name="departmentId"
        label={t('common:department')}
        hint={noDepartments && !addsDepartments ? t('employee.noDepartments') : undefined}
        source={departments}
        initialLabel={known?.departmentName}
      />
      <FieldRow>
        <NumberField
          form={form}
          name="monthlySalary"
          label={t('employee.salary')}
          hint={salaryHint ?? t('employee.salary.hint')}
        />
        <NumberField
          form={form}
          name="leaveAllowance"
          label={t('employee.allowance')}
          hint={t('employee.allowance.hint')}
          keyboardType="number-pad"
        />
      </FieldRow>
      {!withoutMember && (
        <PickerField
          form={form}
          name="memberId"
          label={t('employee.member')}
          hint={t('employee.member.hint')}
          placeholder={t('employee.member.none')}
          source={memberSource}
          initialLabel={known?.memberEmail}
          clearable
        />
      )}
    </>
  );
}
