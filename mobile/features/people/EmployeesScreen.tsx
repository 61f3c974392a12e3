import { EMPLOYEE_STATUSES, employeesApi, type EmployeeStatus } from '@stewardry/contract/people';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, Avatar, Chips, ListScreen, SplitView } from '@/components';
import { useCan } from '@/hooks';
import { DepartmentFilter } from './DepartmentFilter';
import { EmployeeDetail } from './EmployeeDetail';
import { EmployeePill } from './statuses';

function EmployeeList(): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const keepsPeople = useCan('people.keep');
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const [status, setStatus] = useState<EmployeeStatus | null>(null);
  const statuses = anyOr(t('common:all'), EMPLOYEE_STATUSES, (value) =>
    t(`employee.status.${value}`),
  );
  return (
    <ListScreen
      destination="employees"
      endpoint={employeesApi.list}
      query={{ departmentId, status: status ?? undefined }}
      searchHint={t('employee.search')}
      filters={
        <>
          <DepartmentFilter value={departmentId} onChange={setDepartmentId} />
          <Chips
            label={t('common:status')}
            choices={statuses}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      filtered={departmentId !== null || status !== null}
      columns={[
        { title: '', slot: 'leading', cell: ({ fullName }) => <Avatar name={fullName} /> },
        { title: t('employee.numberShort'), share: 0.6, cell: ({ number }) => number },
        { title: t('common:name'), slot: 'title', share: 1.3, cell: ({ fullName }) => fullName },
        {
          title: t('employee.jobTitle'),
          slot: 'subtitle',
          share: 1.3,
          cell: ({ jobTitle }) => jobTitle,
        },
        { title: t('common:department'), slot: 'subtitle', cell: (row) => row.departmentName },
        {
          title: t('common:status'),
          slot: 'badge',
          cell: (employee) => <EmployeePill employee={employee} />,
          phoneCell: (employee) =>
            (employee.status !== 'active' || employee.onLeaveUntil !== null) && (
              <EmployeePill employee={employee} />
            ),
        },
      ]}
      href={({ id }) => `/employees/${id}`}
      create={
        keepsPeople && { label: t('employee.add'), onPress: () => router.push('/employees/new') }
      }
      empty={{
        icon: 'people-outline',
        title: t('employee.empty.title'),
        message: t(keepsPeople ? 'employee.empty.message' : 'employee.empty.forManager'),
      }}
    />
  );
}

export function EmployeesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const seesList = useCan('employees.read');
  if (id && !seesList) return <EmployeeDetail id={id} />;
  return <SplitView List={EmployeeList} Detail={EmployeeDetail} />;
}
