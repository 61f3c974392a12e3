import type { Kpi, TeamScores } from '@stewardry/contract/performance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadCard, Meter, StatusPill } from '@/components';
import { useFormat } from '@/hooks';
import { Figures } from '../people/Figures';

export function TeamSummary({
  kpi,
  totals,
}: {
  kpi: Kpi;
  totals: TeamScores['totals'];
}): ReactNode {
  const { t } = useTranslation(['performance', 'common']);
  const format = useFormat();
  const { scored, missing, averagePercent } = totals;
  const target = { target: format.quantity(kpi.target), unit: kpi.unit };
  return (
    <LeadCard
      tag={kpi.departmentName}
      status={kpi.archived && <StatusPill tone="neutral" label={t('common:archived')} />}
      title={kpi.name}
      subtitle={t(`kpi.target.${kpi.period}`, target)}
    >
      <Figures
        figures={[
          { label: t('team.scored'), value: format.quantity(scored) },
          { label: t('team.missing'), value: format.quantity(missing) },
          {
            label: t('team.average'),
            value: averagePercent ? format.percent(averagePercent) : '–',
          },
        ]}
      />
      <Meter parts={[{ share: scored / (scored + missing), tone: 'good' }]} />
    </LeadCard>
  );
}
