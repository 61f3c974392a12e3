import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, Row, RowCard, Screen, Section } from '@/components';

const SHELVES = [
  {
    name: 'statements',
    reports: [
      { name: 'summary', icon: 'stats-chart-outline', href: '/reports/summary' },
      { name: 'trialBalance', icon: 'scale-outline', href: '/reports/trial-balance' },
      { name: 'incomeStatement', icon: 'trending-up-outline', href: '/reports/income-statement' },
      { name: 'balanceSheet', icon: 'library-outline', href: '/reports/balance-sheet' },
    ],
  },
  {
    name: 'goods',
    reports: [
      { name: 'payables', icon: 'wallet-outline', href: '/payables' },
      { name: 'unposted', icon: 'hourglass-outline', href: '/reports/unposted-receipts' },
      { name: 'stockValue', icon: 'cube-outline', href: '/reports/stock-value' },
      { name: 'stockUse', icon: 'exit-outline', href: '/reports/stock-use' },
    ],
  },
  {
    name: 'yearEnd',
    reports: [
      { name: 'closing', icon: 'lock-closed-outline', href: '/reports/closing' },
      { name: 'check', icon: 'shield-checkmark-outline', href: '/reports/check' },
    ],
  },
] as const;

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation('books');
  return (
    <Screen destination="reports" width="widePage">
      <Columns>
        {SHELVES.map((shelf) => (
          <Section key={shelf.name} title={t(`reports.${shelf.name}`)}>
            <RowCard>
              {shelf.reports.map(({ name, icon, href }) => (
                <Row
                  key={name}
                  icon={icon}
                  href={href}
                  title={t(`reports.${name}`)}
                  subtitle={t(`reports.${name}.about`)}
                />
              ))}
            </RowCard>
          </Section>
        ))}
      </Columns>
    </Screen>
  );
}
