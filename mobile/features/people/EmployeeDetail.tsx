import {
  EMPLOYEE_STATUSES,
  employeesApi,
  type Employee,
  type EmployeeStatus,
} from '@stewardry/contract/people';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Banner, dotted, editCommand, Loaded, Screen, Section } from '@/components';
import { useCan } from '@/hooks';
import { useRemoveMember } from '../institution/useRemoveMember';
import { Trends } from '../performance/Trends';
import { EmployeeAttendance } from './EmployeeAttendance';
import { EmployeeFacts } from './EmployeeFacts';
import { EmployeeLeave } from './EmployeeLeave';
import { EmployeeStatusSheet } from './EmployeeStatusSheet';
import { PersonCard } from './PersonCard';
import { EmployeePill } from './statuses';

const STATUS_ICONS = {
  active: 'play-outline',
  suspended: 'pause-outline',
  terminated: 'exit-outline',
} as const;

/** The member through whom a terminated employee can still sign in. */
function lingeringMember(employee: Employee | undefined): { id: string; name: string } | undefined {
  if (employee?.status !== 'terminated' || !employee.memberId || employee.memberRemoved) return;
  return { id: employee.memberId, name: employee.fullName };
}

export function EmployeeDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const keepsPeople = useCan('people.keep');
  const administers = useCan('administer');
  const removal = useRemoveMember();
  const record = useApiQuery(employeesApi.get, { params: { id } });
  const [changingTo, setChangingTo] = useState<EmployeeStatus>();
  const editable = keepsPeople ? record.data : undefined;
  const lingering = lingeringMember(editable);

  const afterStatusChange = (employee: Employee): void => {
    setChangingTo(undefined);
    const member = lingeringMember(employee);
    if (member && administers) void removal.remove(member);
  };
  return (
    <Screen
      title={t('employee.title')}
      actions={[
        editable && editCommand(t('common:edit'), () => router.push(`/employees/${id}/edit`)),
      ]}
      menu={EMPLOYEE_STATUSES.filter((status) => editable && status !== editable.status).map(
        (status) => ({
          icon: STATUS_ICONS[status],
          label: t(`employee.change.${status}`),
          writes: true,
          danger: status === 'terminated',
          onPress: () => setChangingTo(status),
        }),
      )}
    >
      <Loaded query={record}>
        {(employee) => (
          <>
            <PersonCard
              name={employee.fullName}
              tag={employee.number}
              status={<EmployeePill employee={employee} />}
              subtitle={dotted(employee.jobTitle, employee.departmentName)}
            />
            {lingering && (
              <Banner
                tone="warning"
                title={t('employee.lingering', lingering)}
                message={administers ? null : t('employee.lingering.askAdmin')}
                action={
                  administers && {
                    label: t('employee.lingering.remove'),
                    writes: true,
                    pending: removal.pending,
                    onPress: () => removal.remove(lingering),
                  }
                }
              />
            )}
            <EmployeeFacts
              employee={employee}
              first={[
                (employee.memberId !== null || keepsPeople) && {
                  label: t(employee.memberRemoved ? 'employee.formerMember' : 'employee.member'),
                  value: employee.memberId ? employee.memberEmail : t('employee.member.none'),
                  href:
                    administers && employee.memberId !== null && `/members/${employee.memberId}`,
                },
              ]}
            />
            <EmployeeLeave employee={employee} />
            <EmployeeAttendance employee={employee} />
            <Section title={t('common:nav.performance')}>
              <Trends employeeId={id} />
            </Section>
            {changingTo && (
              <EmployeeStatusSheet
                employee={employee}
                status={changingTo}
                onSaved={afterStatusChange}
                onClose={() => setChangingTo(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
