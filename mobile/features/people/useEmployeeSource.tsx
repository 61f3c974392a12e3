import { employeesApi, type Employee } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, type AddFormProps, type PickerSource } from '@/components';
import { EmployeeSheetForm } from './EmployeeSheetForm';

function AddEmployeeForm({ typed, onSaved }: AddFormProps<Employee>): ReactNode {
  return <EmployeeSheetForm known={{ fullName: typed }} onSaved={onSaved} />;
}

export function useEmployeeSource(): PickerSource<Employee> {
  const { t } = useTranslation('people');
  return {
    list: employeesApi.list,
    get: employeesApi.get,
    label: ({ fullName }) => fullName,
    description: ({ number, departmentName, status }) =>
      dotted(number, departmentName, status !== 'active' && t(`employee.status.${status}`)),
    add: { label: t('employee.add'), needs: 'people.keep', Form: AddEmployeeForm },
  };
}
