import { decimal, type Day } from '@stewardry/contract';
import type { Settlement } from '@stewardry/contract/payables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Inline, Meter, Stack, StatusPill, type StatusLook } from '@/components';
import { useFormat, useToday } from '@/hooks';

const STANDINGS = {
  unposted: { tone: 'neutral' },
  unpaid: { tone: 'neutral' },
  partly: { tone: 'warning', icon: 'time-outline' },
  overdue: { tone: 'bad', icon: 'alert-circle' },
  credit: { tone: 'warning', icon: 'arrow-undo' },
  settled: { tone: 'good', icon: 'checkmark' },
} as const satisfies Record<string, StatusLook>;

function standingOf(
  { owed, paid, dueDate }: Settlement,
  posted: boolean,
  today: Day,
): keyof typeof STANDINGS {
  if (decimal(owed).eq(0)) return posted ? 'settled' : 'unposted';
  if (decimal(owed).lt(0)) return 'credit';
  if (dueDate && dueDate < today) return 'overdue';
  return decimal(paid).gt(0) ? 'partly' : 'unpaid';
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack gap="xxs">
      <AppText variant="caption" ink="quiet">
        {label}
      </AppText>
      <AppText variant="strong" figure>
        {value}
      </AppText>
    </Stack>
  );
}

/** Ordered, received and invoiced side by side, over how much of it is paid. */
export function SettlementCard({
  settlement,
  posted,
}: {
  settlement: Settlement;
  posted: boolean;
}): ReactNode {
  const { ordered, received, invoiced, paid } = settlement;
  const { t } = useTranslation('payables');
  const format = useFormat();
  const standing = standingOf(settlement, posted, useToday());
  const owed = decimal(settlement.owed);
  const share = owed.lte(0) ? 1 : decimal(paid).div(owed.plus(paid)).toNumber();
  return (
    <Card>
      <Inline spread>
        <Figure label={t('ordered')} value={format.amount(ordered)} />
        <Figure label={t('received')} value={format.amount(received)} />
        <Figure
          label={t('invoiced')}
          value={invoiced ? format.amount(invoiced) : t('notInvoiced')}
        />
      </Inline>
      <Meter parts={[{ share: posted ? share : 0, tone: 'good' }]} />
      <Inline spread>
        <Figure label={t('paid')} value={format.amount(paid)} />
        <Figure label={t(owed.lt(0) ? 'dueBack' : 'toPay')} value={format.amount(owed.abs())} />
      </Inline>
      <Inline spread>
        <StatusPill label={t(`standing.${standing}`)} {...STANDINGS[standing]} />
        {owed.gt(0) && settlement.dueDate ? (
          <AppText variant="caption" ink="quiet">
            {t('invoice.due', { day: format.shortDay(settlement.dueDate) })}
          </AppText>
        ) : null}
      </Inline>
    </Card>
  );
}
