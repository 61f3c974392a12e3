import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, type Tone } from '@/constants/theme';
import { directionProps } from '@/device/page';
import { useWidth } from '@/hooks';
import { LegendEntry } from '../feedback/Meter';
import { Card } from '../layout/Card';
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
  // Charts run from left to right in every language.
  const leftToRight = directionProps('ltr');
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
      <View {...leftToRight} onLayout={measure} style={[leftToRight.style, { height: size.chart }]}>
        {width > 0 && draw(width)}
      </View>
      {children}
    </Card>
  );
}
