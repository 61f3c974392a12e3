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
import { StyleSheet } from 'react-native';
import {
  AppText,
  EmptyState,
  goTo,
  Icon,
  Inline,
  LeadCard,
  LegendEntry,
  LongTable,
  ReportScreen,
  Row,
  RowCard,
  Section,
  Touchable,
} from '@/components';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks';
import { useLanguage } from '@/stores/preferences';
import { AGE_TONES, AgeMeter, OverduePill, useAgeName } from './ages';

type SupplierRow = AgedBalance & { supplierId?: string; supplierName: string };

/** Each age opens the orders behind it. */
function AgeFigures({ aged }: { aged: AgedBalance }): ReactNode {
  const format = useFormat();
  const nameOf = useAgeName();
  return (
    <Inline>
      {AGES.filter((age) => !decimal(aged[age]).eq(0)).map((age) => (
        <Touchable
          key={age}
          style={styles.age}
          onPress={() => router.setParams({ view: 'due', age, supplierId: undefined })}
        >
          <LegendEntry label={nameOf(age)} tone={AGE_TONES[age]} />
          <Inline gap="xxs">
            <AppText variant="strong" ink="link" figure>
              {format.amount(aged[age])}
            </AppText>
            <Icon name="chevron-forward" size={size.smallIcon} ink="link" />
          </Inline>
        </Touchable>
      ))}
    </Inline>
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
          share: 1.7,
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
        title={translate(language, 'payables.aged.total')}
        subtitle={translate(language, 'payables.aged.asOf', { asOf: report.asOf })}
        figure={format.money(report.accountBalance)}
        action={<OverduePill aged={report.totals} />}
      >
        <AgeMeter aged={report.totals} />
        <AgeFigures aged={report.totals} />
      </LeadCard>
      {hasUnassigned && (
        <RowCard>
          <Row
            icon="help-outline"
            title={translate(language, 'payables.aged.unassigned')}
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

const styles = StyleSheet.create({
  age: { flexBasis: size.field, minHeight: size.target, flexGrow: 1 },
});
