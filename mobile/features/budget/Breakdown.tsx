import { decimal, sum } from '@stewardry/contract';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { AppText, Inline, LegendEntry, Meter, Stack } from '@/components';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks';

interface Amount {
  label: string;
  amount: string;
}

interface BreakdownProps {
  whole: string;
  parts: readonly (Amount & { tone: Tone })[];
  rest: Amount;
}

/** Where a budget has gone: a bar, its parts, and what is left. */
export function Breakdown({ whole, parts, rest }: BreakdownProps): ReactNode {
  const format = useFormat();
  const length = Math.max(Number(whole), sum(parts.map(({ amount }) => amount)).toNumber());
  return (
    <Stack gap="sm">
      <Meter parts={parts.map(({ amount, tone }) => ({ share: Number(amount) / length, tone }))} />
      {parts.map(({ label, amount, tone }) => (
        <Inline key={label} spread>
          <LegendEntry label={label} tone={tone} />
          <AppText figure>{format.amount(amount)}</AppText>
        </Inline>
      ))}
      <Divider bold />
      <Inline spread>
        <AppText variant="strong">{rest.label}</AppText>
        <AppText variant="strong" figure ink={decimal(rest.amount).lt(0) ? 'error' : 'text'}>
          {format.amount(rest.amount)}
        </AppText>
      </Inline>
    </Stack>
  );
}
