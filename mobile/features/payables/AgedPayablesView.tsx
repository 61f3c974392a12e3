import { decimal } from '@stewardry/contract';
import {
  agedPayablesReport,
  AGES,
  overdueOf,
  type AgedBalance,
  type AgedPayables,
} from '@stewardry/contract/payables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyState,
  goTo,
  LeadCard,
  LongTable,
  ReportScreen,
  Row,
  RowCard,
  Section,
} from '@/components';
import { useFormat, useSay } from '@/hooks';
import { AgeBreakdown } from './AgeBreakdown';
import { OverduePill, useAgeName } from './ages';

type SupplierRow = AgedBalance & { supplierId?: string; supplierName: string };

function SupplierBalances({ report }: { report: AgedPayables }): ReactNode {
  const { t } = useTranslation(['payables', 'suppliers']);
  const format = useFormat();
  const nameOf = useAgeName();
  return (
    <LongTable<SupplierRow>
      items={[{ ...report.totals, supplierName: t('suppliersTotal') }, ...report.rows]}
      columns={[
        {
          title: t('suppliers:supplier'),
          slot: 'title',
          share: 1.7,
          cell: (row) => row.supplierName,
        },
        ...AGES.map((age) => ({
          title: nameOf(age),
          figure: true,
          cell: (row: SupplierRow) => !decimal(row[age]).eq(0) && format.amount(row[age]),
        })),
        { title: t('balance'), slot: 'value', cell: (row) => format.amount(row.balance) },
        {
          title: '',
          slot: 'subtitle',
          share: 0,
          cell: (row) =>
            overdueOf(row).gt(0) && (
              <AppText variant="caption" ink="error">
                {t('overdue', { amount: format.amount(overdueOf(row)) })}
              </AppText>
            ),
        },
      ]}
      href={({ supplierId }) => supplierId !== undefined && `/suppliers/${supplierId}`}
      isStrong={({ supplierId }) => supplierId === undefined}
    />
  );
}

function AgedReport({ report }: { report: AgedPayables }): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const say = useSay();
  const format = useFormat();
  const hasUnassigned = !decimal(report.unassigned).eq(0);
  if (report.rows.length === 0 && !hasUnassigned) {
    return (
      <EmptyState
        icon="wallet-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => goTo('orders') }}
      />
    );
  }
  return (
    <>
      <LeadCard
        title={say('payables.aged.total')}
        subtitle={say('payables.aged.asOf', { asOf: report.asOf })}
        figure={format.money(report.accountBalance)}
        action={<OverduePill aged={report.totals} />}
      />
      <AgeBreakdown aged={report.totals} />
      {hasUnassigned && (
        <RowCard>
          <Row
            icon="help-outline"
            title={say('payables.aged.unassigned')}
            subtitle={t('unassigned.detail')}
            value={format.amount(report.unassigned)}
            href={`/accounts/${report.accountId}`}
          />
        </RowCard>
      )}
      {report.rows.length > 0 && (
        <Section title={t('common:nav.suppliers')}>
          <SupplierBalances report={report} />
        </Section>
      )}
    </>
  );
}

export function AgedPayablesView({ views }: { views: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ReportScreen
      destination="payables"
      title={t('nav.payables')}
      report={agedPayablesReport}
      filters={views}
    >
      {(report) => <AgedReport report={report} />}
    </ReportScreen>
  );
}
