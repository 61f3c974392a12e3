import type { CountWithProgress } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, dotted, Inline, LeadCard, Meter } from '@/components';
import { useFormat } from '@/hooks';
import { CountStatusPill } from './CountStatusPill';

export function CountLead({ count }: { count: CountWithProgress }): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { countedLines, differingLines } = count;
  const all = countedLines + count.uncountedLines;
  return (
    <LeadCard
      tag={count.number}
      status={<CountStatusPill status={count.status} />}
      title={count.warehouseName}
      subtitle={t(`count.by.${count.status}`, {
        name: count.closedByName ?? count.startedByName,
        when: format.instant(count.closedAt ?? count.startedAt),
      })}
    >
      <Meter parts={[{ share: countedLines / all, tone: 'good' }]} />
      <Inline spread>
        <AppText variant="label">
          {t('count.progress', {
            counted: format.quantity(countedLines),
            all: format.quantity(all),
          })}
        </AppText>
        <AppText variant="label">
          {dotted(
            t('count.differing', { count: differingLines, lines: format.quantity(differingLines) }),
            differingLines > 0 && format.money(count.differenceValue),
          )}
        </AppText>
      </Inline>
    </LeadCard>
  );
}
