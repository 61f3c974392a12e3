import { departmentsApi, type Department } from '@stewardry/contract/institution';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField, PickerField, SheetForm, TextField, useApiForm } from '@/components';
import { memberSource } from './member-source';

interface DepartmentFormProps {
  department?: Department;
  typed?: string;
  onSaved: (department: Department) => void;
}

export function DepartmentForm({
  department,
  typed = '',
  onSaved,
}: DepartmentFormProps): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const form = useApiForm(department ? departmentsApi.update : departmentsApi.create, {
    params: { id: department?.id },
    version: department?.version,
    defaults: {
      name: department?.name ?? typed,
      managerMemberId: department?.managerMemberId ?? null,
      archived: department?.archived ?? false,
    },
    onSaved,
  });
  return (
    <SheetForm form={form}>
      <TextField
        form={form}
        name="name"
        label={t('common:name')}
        autoFocus={!department}
        onSubmitEditing={form.submit}
      />
      <PickerField
        form={form}
        name="managerMemberId"
        label={t('department.manager')}
        hint={t('department.managerHint')}
        placeholder={t('common:none')}
        source={memberSource}
        initialLabel={department?.managerName}
        clearable
      />
      {department && <CheckField form={form} name="archived" label={t('common:archived')} />}
    </SheetForm>
  );
}
