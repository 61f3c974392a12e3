import {
  incomeStatementReport,
  statementColumnTitle,
  type IncomeStatement,
} from '@stewardry/contract/books';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, PeriodChip, ReportScreen, Section, useCurrentFiscalYear } from '@/components';
import { useSay } from '@/hooks';
import { incomeStatementAddress, usePeriodInAddress } from './addresses';
import { DepartmentChip, useDepartmentInAddress } from './DepartmentChip';
import { FigureTable } from './FigureTable';
import { NothingPosted } from './NothingPosted';
import { ResultCard } from './ResultCard';
import { linked, sectionRows } from './statement-rows';

function Statement({ statement }: { statement: IncomeStatement }): ReactNode {
  const say = useSay();
  const { from, to, columns, income, expenses, surplus } = statement;
  if (income.rows.length + expenses.rows.length === 0) return <NothingPosted />;
  const table = {
    heading: say('books.column.account'),
    titles: columns.map((column) => statementColumnTitle(column, say)),
  };
  const figures = linked(surplus, columns, incomeStatementAddress);
  return (
    <>
      <ResultCard
        {...{ from, to }}
        income={income.totals[0]}
        spending={expenses.totals[0]}
        surplus={surplus[0]}
      />
      <Section title={say('books.section.income')}>
        <FigureTable {...table} rows={sectionRows(income, columns, say)} />
      </Section>
      <Section title={say('books.section.expense')}>
        <FigureTable
          {...table}
          rows={[
            ...sectionRows(expenses, columns, say),
            { label: say('books.row.surplus'), kind: 'total', figures },
          ]}
        />
      </Section>
    </>
  );
}

export function IncomeStatementScreen(): ReactNode {
  const { t } = useTranslation('books');
  const [period, setPeriod] = usePeriodInAddress(useCurrentFiscalYear());
  const departmentId = useDepartmentInAddress();
  const byDepartment = useLocalSearchParams<{ by?: string }>().by === 'department';
  const filters = (
    <>
      <PeriodChip offerAllTime value={period} onChange={setPeriod} />
      <Chip
        role="checkbox"
        label={t('statement.byDepartment')}
        selected={byDepartment}
        onPress={() => router.setParams({ by: byDepartment ? undefined : 'department' })}
      />
      <DepartmentChip />
    </>
  );
  return (
    <ReportScreen
      report={incomeStatementReport}
      query={{ ...period, departmentId, byDepartment }}
      filters={filters}
    >
      {(statement) => <Statement statement={statement} />}
    </ReportScreen>
  );
}
