import { employeesApi, type Employee } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { SheetForm, useApiForm } from '@/components';
import { useToday } from '@/hooks';
import { EmployeeFields, employeeValues } from './EmployeeFields';

interface EmployeeSheetFormProps {
  known: Partial<Employee>;
  onSaved: (employee: Employee) => void;
}

/** Adds an employee without leaving the screen that needs one. */
export function EmployeeSheetForm({ known, onSaved }: EmployeeSheetFormProps): ReactNode {
  const defaults = employeeValues({ hireDate: useToday(), ...known });
  const form = useApiForm(employeesApi.create, { defaults, onSaved });
  return (
    <SheetForm form={form}>
      <EmployeeFields form={form} known={known} withoutMember={known.memberId !== undefined} />
    </SheetForm>
  );
}
