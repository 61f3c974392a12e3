import type { ReactNode } from 'react';
import { size, type Tone } from '@/constants/theme';
import { useWidth } from '@/hooks';
import { LegendEntry } from '../feedback/Meter';
import { Card } from '../layout/Card';
import { Directed } from '../layout/Directed';
import { Inline } from '../layout/Stack';
import { AppText } from '../text/AppText';

export interface Series {
  label: string;
  tone: Tone;
}

interface ChartCardProps {
  title: string;
  legend?: readonly Series[];
  draw: (width: number) => ReactNode;
  children?: ReactNode;
}

export function ChartCard({ title, legend = [], draw, children }: ChartCardProps): ReactNode {
  const [width, measure] = useWidth();
  return (
    <Card>
      <Inline spread>
        <AppText variant="strong">{title}</AppText>
        <Inline gap="md">
          {legend.map((series) => (
            <LegendEntry key={series.label} {...series} />
          ))}
        </Inline>
      </Inline>
      {/* Charts run from left to right in every language. */}
      <Directed rightToLeft={false} onLayout={measure} style={{ height: size.chart }}>
        {width > 0 && draw(width)}
      </Directed>
      {children}
    </Card>
  );
}
