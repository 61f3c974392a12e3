import { periodsSpanning, type Trend } from '@stewardry/contract/performance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import {
  dotted,
  EdgeToEdgeRows,
  Inline,
  LineChartCard,
  Row,
  TextButton,
  useRoom,
} from '@/components';
import { LabelledDot } from '@/components/charts/LabelledDot';
import { shortFigure } from '@/components/charts/chart-theme';
import { useFormat } from '@/hooks';
import { PercentPill } from './PercentPill';
import { useScoreFormat } from './useScoreFormat';

const ON_TARGET = 100;
const LISTED_AT_FIRST = 3;
const MOST_LABELS = { narrow: 4, wide: 6 };

function percentLabel(percent: number): string {
  return `${shortFigure(percent)}%`;
}

/** Labels the latest point, and as many before it as there is room for. */
function drawDot(
  points: readonly { value: number | null }[],
  mostLabels: number,
  { x, y, value, dataIndex: index }: LineChartDotRenderProps,
): ReactNode {
  if (typeof value !== 'number') return null;
  const age = points.length - 1 - index;
  const labelled = age % Math.ceil(points.length / mostLabels) === 0;
  const neighbours = (points[index - 1]?.value ?? value) + (points[index + 1]?.value ?? value);
  const inwards = age === 0 ? 'end' : 'start';
  return (
    <LabelledDot
      x={x}
      y={y}
      label={labelled ? percentLabel(value) : undefined}
      anchor={(age === 0) === (index === 0) ? 'middle' : inwards}
      below={neighbours > 2 * value && value > ON_TARGET / 2}
    />
  );
}

/** One KPI's percentages over time, with the values written out under the chart. */
export function TrendCard({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation(['performance', 'common']);
  const format = useFormat();
  const { period, result } = useScoreFormat();
  const mostLabels = useRoom().narrow ? MOST_LABELS.narrow : MOST_LABELS.wide;
  const [expanded, setExpanded] = useState(false);
  const percents = new Map(trend.scores.map((score) => [score.periodStart, Number(score.percent)]));
  const points = periodsSpanning([...percents.keys()], trend.period).map((start) => ({
    label: format.day(start, 'MMM'),
    value: percents.get(start) ?? null,
  }));
  const listed = trend.scores.slice(expanded ? 0 : -LISTED_AT_FIRST).reverse();
  return (
    <LineChartCard
      title={trend.kpiName}
      points={points}
      level={{ label: t('kpi.target'), value: ON_TARGET }}
      formatValue={percentLabel}
      renderDot={(dot) => drawDot(points, mostLabels, dot)}
    >
      <EdgeToEdgeRows>
        {listed.map((score) => (
          <Row
            key={score.id}
            title={period(score)}
            subtitle={dotted(
              result(score),
              score.selfScored ? t('score.selfScored') : score.scoredByName,
            )}
            badge={<PercentPill value={score.value} target={score.target} />}
          />
        ))}
      </EdgeToEdgeRows>
      {listed.length < trend.scores.length && (
        <Inline centered>
          <TextButton label={t('common:showMore')} onPress={() => setExpanded(true)} />
        </Inline>
      )}
    </LineChartCard>
  );
}
