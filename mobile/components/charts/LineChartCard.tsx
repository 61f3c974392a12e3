import type { ReactNode } from 'react';
import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { colors, size, tones } from '@/constants/theme';
import { chartTheme, shortFigure } from './chart-theme';
import { ChartCard } from './ChartCard';

const HEADROOM = 1.1;

interface LineChartCardProps {
  title: string;
  /** A null value is a gap. */
  points: readonly { label: string; value: number | null }[];
  /** A dashed level, such as a target. */
  level?: { label: string; value: number };
  /** For a value that holds until it changes, such as stock. */
  stepped?: boolean;
  formatValue?: (value: number) => string;
  /** Draws a point in place of the plain dot. */
  renderDot?: (dot: LineChartDotRenderProps) => ReactNode;
  children?: ReactNode;
}

export function LineChartCard({
  title,
  points,
  level,
  stepped,
  formatValue = shortFigure,
  renderDot,
  children,
}: LineChartCardProps): ReactNode {
  const values = [0, level?.value ?? 0, ...points.map(({ value }) => value ?? 0)];
  const draw = (width: number): ReactNode => (
    <LineChart
      data={points.map(({ value }, position) => ({ position: String(position), value }))}
      xKey="position"
      series={[{ yKey: 'value', label: title, color: colors.green }]}
      width={width}
      height={size.chart}
      theme={chartTheme}
      legend={false}
      curve={stepped ? 'step' : 'linear'}
      showDots={!stepped}
      renderDot={renderDot}
      showHorizontalGridLines
      connectNulls={false}
      yDomain={{ min: Math.min(...values), max: Math.max(...values) * HEADROOM || 1, nice: true }}
      referenceLines={
        level && [
          { y: level.value, color: tones.warning.bar, strokeWidth: 2, strokeDasharray: [6, 4] },
        ]
      }
      accessibilityLabel={title}
      formatXLabel={(position) => points[Number(position)]?.label ?? ''}
      formatYLabel={formatValue}
    />
  );
  return (
    <ChartCard
      title={title}
      legend={level && [{ label: level.label, tone: 'warning' }]}
      draw={draw}
    >
      {children}
    </ChartCard>
  );
}
