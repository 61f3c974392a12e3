import { departmentsApi, type Department } from '@stewardry/contract/institution';
import { useTranslation } from 'react-i18next';
import type { PickerSource } from '@/components';
import { DepartmentForm } from './DepartmentForm';

export function useDepartmentSource(): PickerSource<Department> {
  const { t } = useTranslation('institution');
  return {
    list: departmentsApi.list,
    get: departmentsApi.get,
    label: ({ name }) => name,
    add: { label: t('department.add'), needs: 'administer', Form: DepartmentForm },
  };
}
