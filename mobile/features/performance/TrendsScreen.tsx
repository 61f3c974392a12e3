import { employeesApi } from '@stewardry/contract/people';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Avatar, dotted, Row, RowCard, Screen } from '@/components';
import { Trends } from './Trends';

export function TrendsScreen(): ReactNode {
  const { t } = useTranslation('performance');
  const { id, kpiId } = useLocalSearchParams<{ id: string; kpiId?: string }>();
  const { data: employee } = useApiQuery(employeesApi.get, { params: { id } });
  return (
    <Screen title={t('trend.title')}>
      {employee && (
        <RowCard>
          <Row
            leading={<Avatar name={employee.fullName} />}
            title={employee.fullName}
            subtitle={dotted(employee.jobTitle, employee.departmentName)}
            href={`/employees/${id}`}
          />
        </RowCard>
      )}
      <Trends employeeId={id} firstKpiId={kpiId} />
    </Screen>
  );
}
