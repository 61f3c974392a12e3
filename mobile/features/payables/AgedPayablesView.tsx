import { decimal, translate } from '@stewardry/contract';
import {
  agedPayablesReport,
  AGES,
  type AgedBalance,
  type AgedPayables,
} from '@stewardry/contract/payables';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  goTo,
  LeadCard,
  LegendEntry,
  LongTable,
  ReportScreen,
  Row,
  RowCard,
  Section,
} from '@/components';
import { useFormat } from '@/hooks';
import { useLanguage } from '@/stores/preferences';
import { AGE_TONES, AgeMeter, OverduePill, useAgeName } from './ages';

type SupplierRow = AgedBalance & { supplierId?: string; supplierName: string };

/** The parts that add up to the payables account. Each opens what lies behind it. */
function AgeBreakdown({ report }: { report: AgedPayables }): ReactNode {
  const { totals, unassigned, accountId } = report;
  const { t } = useTranslation('payables');
  const language = useLanguage();
  const format = useFormat();
  const nameOf = useAgeName();
  return (
    <RowCard>
      {AGES.filter((age) => !decimal(totals[age]).eq(0)).map((age) => (
        <Row
          key={age}
          title={<LegendEntry label={nameOf(age)} tone={AGE_TONES[age]} />}
          value={format.amount(totals[age])}
          onPress={() => router.setParams({ view: 'due', age, supplierId: undefined })}
        />
      ))}
      {accountId !== null && !decimal(unassigned).eq(0) && (
        <Row
          title={translate(language, 'payables.aged.unassigned')}
          subtitle={t('unassigned.detail')}
          value={format.amount(unassigned)}
          href={`/accounts/${accountId}`}
        />
      )}
    </RowCard>
  );
}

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
          share: 2,
          cell: (row) => row.supplierName,
        },
        ...AGES.map((age) => ({
          title: nameOf(age),
          figure: true,
          cell: (row: SupplierRow) => !decimal(row[age]).eq(0) && format.amount(row[age]),
        })),
        { title: t('balance'), slot: 'value', cell: (row) => format.amount(row.balance) },
        { title: '', slot: 'badge', share: 0, cell: (row) => <OverduePill aged={row} /> },
      ]}
      href={({ supplierId }) => supplierId !== undefined && `/suppliers/${supplierId}`}
      isStrong={({ supplierId }) => supplierId === undefined}
    />
  );
}

function AgedReport({ report }: { report: AgedPayables }): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const language = useLanguage();
  const format = useFormat();
  if (report.rows.length === 0 && decimal(report.unassigned).eq(0)) {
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
        title={translate(language, 'payables.aged.total')}
        subtitle={translate(language, 'payables.aged.asOf', { asOf: report.asOf })}
        figure={format.money(report.accountBalance)}
        action={<OverduePill aged={report.totals} />}
      >
        <AgeMeter aged={report.totals} />
      </LeadCard>
      <AgeBreakdown report={report} />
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
