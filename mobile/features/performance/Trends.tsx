import { scoresApi } from '@stewardry/contract/performance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { EmptyState, Loaded } from '@/components';
import { TrendCard } from './TrendCard';

interface TrendsProps {
  employeeId: string;
  /** The KPI to show before the others. */
  firstKpiId?: string;
}

export function Trends({ employeeId, firstKpiId }: TrendsProps): ReactNode {
  const { t } = useTranslation('performance');
  const read = useApiQuery(scoresApi.trends, { params: { id: employeeId } });
  const rank = ({ kpiId }: { kpiId: string }): number => (kpiId === firstKpiId ? 0 : 1);
  return (
    <Loaded query={read}>
      {({ trends }) =>
        trends.length === 0 ? (
          <EmptyState
            icon="trending-up"
            title={t('score.empty.title')}
            message={t('trend.empty')}
          />
        ) : (
          [...trends]
            .sort((first, second) => rank(first) - rank(second))
            .map((trend) => <TrendCard key={trend.kpiId} trend={trend} />)
        )
      }
    </Loaded>
  );
}
