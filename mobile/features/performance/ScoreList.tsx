import { scoresApi } from '@stewardry/contract/performance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListScreen } from '@/components';
import { PercentPill } from './PercentPill';
import { useScoreFormat } from './useScoreFormat';

interface ScoreListProps {
  views: ReactNode;
  onChooseKpi: () => void;
}

export function ScoreList({ views, onChooseKpi }: ScoreListProps): ReactNode {
  const { t } = useTranslation(['performance', 'common']);
  const format = useScoreFormat();
  return (
    <ListScreen
      destination="performance"
      endpoint={scoresApi.list}
      searchHint={t('score.search')}
      filters={views}
      columns={[
        { title: '', slot: 'leading', cell: (score) => <Avatar name={score.employeeName} /> },
        { title: t('common:name'), slot: 'title', cell: (score) => score.employeeName },
        { title: t('kpi.title'), slot: 'subtitle', share: 1.4, cell: (score) => score.kpiName },
        { title: t('common:period'), slot: 'subtitle', cell: format.period },
        { title: t('score.result'), share: 1.2, cell: format.result },
        {
          title: t('score.title'),
          slot: 'value',
          share: 0.7,
          cell: ({ value, target }) => <PercentPill value={value} target={target} />,
        },
      ]}
      href={({ employeeId, kpiId }) => `/performance/trends/${employeeId}?kpiId=${kpiId}`}
      empty={{
        icon: 'trending-up',
        title: t('score.empty.title'),
        message: t('score.empty.message'),
        children: <Button label={t('score.chooseKpi')} onPress={onChooseKpi} />,
      }}
    />
  );
}
