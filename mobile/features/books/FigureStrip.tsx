import type { DecimalLike } from '@stewardry/contract';
import type { ReactNode } from 'react';
import { AppText, Inline, Stack } from '@/components';
import { useFormat } from '@/hooks';

/** A few amounts side by side, each under its label. */
export function FigureStrip({
  figures,
}: {
  figures: readonly (readonly [label: string, amount: DecimalLike])[];
}): ReactNode {
  const format = useFormat();
  return (
    <Inline gap="xl">
      {figures.map(([label, amount]) => (
        <Stack key={label} gap="xxs">
          <AppText variant="caption" ink="quiet">
            {label}
          </AppText>
          <AppText variant="strong" figure>
            {format.amount(amount)}
          </AppText>
        </Stack>
      ))}
    </Inline>
  );
}
