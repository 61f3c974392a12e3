import type { Employee } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts, type Fact, type Offered } from '@/components';
import { useFormat } from '@/hooks';

interface EmployeeFactsProps {
  employee: Employee;
  /** Facts to show before the terms of employment. */
  first: Offered<Fact>;
}

export function EmployeeFacts({ employee, first }: EmployeeFactsProps): ReactNode {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { status, statusDate, monthlySalary, leaveAllowance, onLeaveUntil } = employee;
  return (
    <Facts
      facts={[
        ...first,
        { label: t('employee.hireDate'), value: format.day(employee.hireDate) },
        status !== 'active' && {
          label: t(`employee.statusDate.${status}`),
          value: statusDate && format.day(statusDate),
        },
        { label: t('employee.onLeaveUntil'), value: onLeaveUntil && format.day(onLeaveUntil) },
        {
          label: t('employee.salary'),
          value: monthlySalary && format.money(monthlySalary),
          figure: true,
        },
        leaveAllowance !== null && {
          label: t('employee.allowance'),
          value: t('days', { count: leaveAllowance }),
        },
      ]}
    />
  );
}
