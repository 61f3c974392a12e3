import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, choicesOf, FilterBar, Screen } from '@/components';
import { useOrg } from '@/hooks';
import { MissingRecord } from '../people/MissingRecord';
import { useOverseesOthers } from '../people/useOverseesOthers';
import { KpiList } from './KpiList';
import { ScoreList } from './ScoreList';
import { Trends } from './Trends';

const VIEWS = ['kpis', 'scores', 'mine'] as const;

export function PerformanceScreen(): ReactNode {
  const { t } = useTranslation('performance');
  const { employeeId } = useOrg().me;
  const overseesOthers = useOverseesOthers();
  const [chosen, setView] = useState<(typeof VIEWS)[number]>('kpis');
  const view = overseesOthers ? chosen : 'mine';
  const views = overseesOthers && (
    <Chips
      label={t('view')}
      choices={choicesOf(VIEWS, (name) => t(`view.${name}`))}
      value={view}
      onChange={setView}
    />
  );

  if (view === 'kpis') return <KpiList views={views} />;
  if (view === 'scores') return <ScoreList views={views} onChooseKpi={() => setView('kpis')} />;
  return (
    <Screen destination="performance">
      <FilterBar filters={views} />
      {employeeId ? <Trends employeeId={employeeId} /> : <MissingRecord />}
    </Screen>
  );
}
