import { decimal } from '@stewardry/contract';
import {
  affordabilityApi,
  type BudgetLine,
  type PurchaseSubject,
} from '@stewardry/contract/budget';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  AppText,
  Banner,
  Card,
  dotted,
  Inline,
  Loaded,
  Section,
  Stack,
  StatusPill,
} from '@/components';
import { useCan, useFormat } from '@/hooks';
import { Breakdown } from './Breakdown';

function LineAfterPurchase({
  line,
  cost,
  isOrder,
}: {
  line: BudgetLine;
  cost: string;
  isOrder: boolean;
}): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormat();
  return (
    <Card>
      <Inline>
        <Stack grow gap="xxs">
          <AppText variant="strong">{`${line.accountCode} ${line.accountName}`}</AppText>
          <AppText variant="caption" ink="quiet">
            {dotted(line.departmentName, t('afford.budget', { amount: format.money(line.amount) }))}
          </AppText>
        </Stack>
        {decimal(line.available).lt(0) ? (
          <StatusPill tone="bad" icon="alert-circle" label={t('level.over')} />
        ) : (
          <StatusPill tone="good" icon="checkmark" label={t('afford.fits')} />
        )}
      </Inline>
      <Breakdown
        whole={line.amount}
        parts={[
          { label: t('spent'), amount: line.used, tone: 'good' },
          { label: t('committed'), amount: line.committed, tone: 'brand' },
          {
            label: t(isOrder ? 'afford.thisOrder' : 'afford.thisRequest'),
            amount: cost,
            tone: 'warning',
          },
        ]}
        rest={{
          label: t(isOrder ? 'afford.leftIfSent' : 'afford.leftIfApproved'),
          amount: line.available,
        }}
      />
    </Card>
  );
}

export function CanWeAffordIt(subject: PurchaseSubject): ReactNode {
  const { t } = useTranslation('budget');
  const check = useApiQuery(affordabilityApi.check, { query: subject });
  const lineId = check.data?.line?.id;
  const openLine = { label: t('lineTitle'), onPress: () => router.push(`/budget/${lineId}`) };
  const opensLine = useCan('budget.readAll') && lineId !== undefined;
  return (
    <Section title={t('afford.title')} action={opensLine && openLine}>
      <Loaded query={check}>
        {({ verdict, line, cost }) => {
          if (line)
            return <LineAfterPurchase line={line} cost={cost} isOrder={Boolean(subject.orderId)} />;
          const reason = verdict === 'noAccount' ? verdict : 'noLine';
          return (
            <Banner
              tone="warning"
              title={t(`afford.${reason}.title`)}
              message={t(`afford.${reason}.message`)}
            />
          );
        }}
      </Loaded>
    </Section>
  );
}
