import { employeesApi, type Employee } from '@stewardry/contract/people';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { FormScreen, goBack, LoadedScreen, useApiForm } from '@/components';
import { EmployeeFields, employeeValues } from './EmployeeFields';

function EditEmployeeForm({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const [opened] = useState(employee);
  // The offline cache holds no salary, so a form opened from it leaves the stored one alone.
  const salaryUnknown = opened.monthlySalary === undefined;
  const form = useApiForm(employeesApi.update, {
    params: { id: opened.id },
    version: opened.version,
    defaults: employeeValues(opened),
    toBody: ({ monthlySalary, memberId, ...values }) => ({
      ...values,
      ...(!(salaryUnknown && monthlySalary === null) && { monthlySalary }),
      ...(memberId !== opened.memberId && { memberId }),
    }),
    savedMessage: t('common:saved'),
    onSaved: () => goBack(`/employees/${opened.id}`),
  });
  return (
    <FormScreen title={t('employee.edit')} form={form}>
      <EmployeeFields
        form={form}
        known={opened}
        salaryHint={salaryUnknown ? t('employee.salary.unknown') : undefined}
      />
    </FormScreen>
  );
}

export function EditEmployeeScreen(): ReactNode {
  const { t } = useTranslation('people');
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useApiQuery(employeesApi.get, { params: { id } });
  return (
    <LoadedScreen fresh title={t('employee.edit')} query={record}>
      {(employee) => <EditEmployeeForm employee={employee} />}
    </LoadedScreen>
  );
}
