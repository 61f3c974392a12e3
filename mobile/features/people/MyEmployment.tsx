import { employeesApi } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Loaded, Row, RowCard, Section } from '@/components';
import { useOrg } from '@/hooks';
import { EmployeeFacts } from './EmployeeFacts';
import { MissingRecord } from './MissingRecord';

function OwnRecord({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const record = useApiQuery(employeesApi.get, { params: { id } });
  return (
    <Loaded query={record}>
      {(employee) => (
        <>
          <EmployeeFacts
            employee={employee}
            first={[
              { label: t('employee.number'), value: employee.number },
              { label: t('employee.jobTitle'), value: employee.jobTitle },
              { label: t('common:department'), value: employee.departmentName },
            ]}
          />
          <RowCard>
            <Row icon="calendar-outline" title={t('mine.record')} href={`/employees/${id}`} />
            <Row icon="trending-up" title={t('mine.scores')} href={`/performance/trends/${id}`} />
          </RowCard>
        </>
      )}
    </Loaded>
  );
}

/** The user's own employee record, for their profile. */
export function MyEmployment(): ReactNode {
  const { t } = useTranslation('people');
  const { employeeId } = useOrg().me;
  return (
    <Section title={t('mine.title')}>
      {employeeId ? <OwnRecord id={employeeId} /> : <MissingRecord />}
    </Section>
  );
}
