import { employeesApi } from '@stewardry/contract/people';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, useApiForm } from '@/components';
import { useToday } from '@/hooks';
import { EmployeeFields, employeeValues } from './EmployeeFields';

export function NewEmployeeScreen(): ReactNode {
  const { t } = useTranslation('people');
  const form = useApiForm(employeesApi.create, {
    defaults: employeeValues({ hireDate: useToday() }),
    savedMessage: t('employee.added'),
    onSaved: ({ id }) => router.replace(`/employees/${id}`),
  });
  return (
    <FormScreen title={t('employee.add')} form={form}>
      <EmployeeFields form={form} />
    </FormScreen>
  );
}
