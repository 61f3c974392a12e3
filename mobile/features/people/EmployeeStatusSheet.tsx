import {
  employeesApi,
  statusChange,
  type Employee,
  type EmployeeStatus,
} from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, MomentField, Sheet, SheetForm, useApiForm } from '@/components';
import { useToday } from '@/hooks';

interface EmployeeStatusSheetProps {
  employee: Employee;
  status: EmployeeStatus;
  onSaved: (employee: Employee) => void;
  onClose: () => void;
}

export function EmployeeStatusSheet({
  employee,
  status,
  onSaved,
  onClose,
}: EmployeeStatusSheetProps): ReactNode {
  const { t } = useTranslation('people');
  const form = useApiForm(employeesApi.update, {
    params: { id: employee.id },
    version: employee.version,
    schema: statusChange,
    defaults: { status, statusDate: useToday() },
    onSaved,
  });
  const label = t(`employee.change.${status}`);
  return (
    <Sheet title={label} onClose={onClose}>
      <SheetForm form={form} submit={{ label, danger: status === 'terminated' }}>
        <AppText>{t(`employee.change.${status}.effect`, { name: employee.fullName })}</AppText>
        {status !== 'active' && (
          <MomentField form={form} name="statusDate" label={t(`employee.statusDate.${status}`)} />
        )}
      </SheetForm>
    </Sheet>
  );
}
