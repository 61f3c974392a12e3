import type { ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { radius, size, tones, type Tone } from '@/constants/theme';
import { chartTheme, shortFigure, shortLabel } from './chart-theme';
import { ChartCard, type Series } from './ChartCard';

export interface BarGroup {
  label: string;
  /** One for each series. A bar's own tone wins over its series'. */
  bars: readonly { value: number; tone?: Tone }[];
}

interface BarChartCardProps {
  title: string;
  series: readonly Series[];
  groups: readonly BarGroup[];
  children?: ReactNode;
}

export function BarChartCard({ title, series, groups, children }: BarChartCardProps): ReactNode {
  // Keyed by position, since two groups may share a label.
  const data = groups.map(({ bars }, position): Record<string, number | string> => {
    return {
      position: String(position),
      ...Object.fromEntries(bars.map(({ value }, index) => [`bar${index}`, value])),
    };
  });
  const draw = (width: number): ReactNode => (
    <BarChart
      data={data}
      xKey="position"
      series={series.map(({ label, tone }, index) => ({
        yKey: `bar${index}`,
        label,
        color: tones[tone].bar,
      }))}
      width={width}
      height={size.chart}
      theme={chartTheme}
      legend={false}
      yTickCount={3}
      barWidthRatio={Math.min(0.82, (groups.length * size.field) / width)}
      barGapRatio={0.04}
      labelStrategy={width / groups.length >= size.raisedTab ? 'show' : 'auto'}
      accessibilityLabel={title}
      formatXLabel={(position) =>
        shortLabel(groups[Number(position)]?.label ?? '', width / groups.length)
      }
      formatYLabel={shortFigure}
      renderBar={({ bar, fill }) => {
        const tone = groups[bar.dataIndex]?.bars[bar.seriesIndex]?.tone;
        const corner = Math.min(radius.bar, bar.width / 4);
        return (
          <Rect
            x={bar.x}
            y={bar.y}
            width={bar.width}
            height={bar.height}
            rx={corner}
            fill={tone ? tones[tone].bar : fill}
          />
        );
      }}
    />
  );
  return (
    <ChartCard title={title} legend={series} draw={draw}>
      {children}
    </ChartCard>
  );
}
