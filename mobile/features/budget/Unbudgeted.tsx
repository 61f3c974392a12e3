import { decimal, fiscalYearRange } from '@stewardry/contract';
import type { BudgetYear } from '@stewardry/contract/budget';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, Row, RowCard, Section } from '@/components';
import { ledgerAddress } from '@/features/books/addresses';
import { useFormat, useOrg } from '@/hooks';

export function Unbudgeted({ fiscalYear, lines, outside }: BudgetYear): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const period = fiscalYearRange(fiscalYear, useOrg().fiscalStartMonth);
  const accounts = outside.filter(
    ({ accountId }) => !lines.some((line) => line.accountId === accountId),
  );
  if (accounts.length === 0) return null;
  return (
    <Section title={t('unbudgeted')}>
      <RowCard>
        {accounts.map(({ accountId, accountCode, accountName, used, committed }) => (
          <Row
            key={accountId}
            title={accountName}
            subtitle={dotted(
              accountCode,
              !decimal(committed).eq(0) && t('plusCommitted', { amount: format.amount(committed) }),
            )}
            value={format.amount(used)}
            href={ledgerAddress(accountId, period)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
