import { monthEnd, type DayRange } from '@stewardry/contract';
import {
  balanceSummaryReport,
  type BalanceSummary,
  type PeriodQuery,
} from '@stewardry/contract/books';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BarChartCard,
  Facts,
  PeriodChip,
  ReportScreen,
  Section,
  useCurrentFiscalYear,
} from '@/components';
import { useFormat, useSay, useToday } from '@/hooks';
import { incomeStatementAddress, typeLedgerAddress, usePeriodInAddress } from './addresses';
import { FigureTable, type FigureRow } from './FigureTable';
import { NothingPosted } from './NothingPosted';
import { ResultCard } from './ResultCard';

const MONTHS_IN_YEAR = 12;

function figuresOf(
  result: Pick<BalanceSummary, 'income' | 'spending' | 'surplus'>,
  period: PeriodQuery,
): FigureRow['figures'] {
  return [
    { amount: result.income, href: typeLedgerAddress('income', period) },
    { amount: result.spending, href: typeLedgerAddress('expense', period) },
    { amount: result.surplus, href: incomeStatementAddress(period) },
  ];
}

function partOfMonth(month: string, { from, to }: PeriodQuery): DayRange {
  const end = monthEnd(month);
  return { from: from && from > month ? from : month, to: to && to < end ? to : end };
}

function ByMonth({ summary }: { summary: BalanceSummary }): ReactNode {
  const { t } = useTranslation('books');
  const say = useSay();
  const format = useFormat();
  const { months } = summary;
  const [income, spending] = [say('books.section.income'), say('books.column.spending')];
  return (
    <>
      <BarChartCard
        title={t('summary.chart')}
        series={[
          { label: income, tone: 'good' },
          { label: spending, tone: 'neutral' },
        ]}
        groups={months.map((row) => ({
          label: format.day(row.month, months.length > MONTHS_IN_YEAR ? 'MMM yy' : 'MMM'),
          bars: [{ value: Number(row.income) }, { value: Number(row.spending) }],
        }))}
      />
      <FigureTable
        heading={say('books.column.month')}
        titles={[income, spending, say('books.column.net')]}
        main={2}
        rows={[
          ...months.map((row) => ({
            label: format.month(row.month),
            figures: figuresOf(row, partOfMonth(row.month, summary)),
          })),
          { label: say('books.total.all'), kind: 'total', figures: figuresOf(summary, summary) },
        ]}
      />
    </>
  );
}

export function BalanceSummaryScreen(): ReactNode {
  const say = useSay();
  const format = useFormat();
  const today = useToday();
  const [period, setPeriod] = usePeriodInAddress(useCurrentFiscalYear());
  return (
    <ReportScreen
      report={balanceSummaryReport}
      query={{ ...period }}
      filters={<PeriodChip offerAllTime value={period} onChange={setPeriod} />}
    >
      {(summary) => (
        <>
          <ResultCard {...summary} />
          {summary.months.length > 0 ? <ByMonth summary={summary} /> : <NothingPosted />}
          <Section title={say('books.row.atEnd')}>
            <Facts
              facts={[
                {
                  label: say('books.section.asset'),
                  value: format.amount(summary.assets),
                  figure: true,
                  href: typeLedgerAddress('asset', summary),
                },
                {
                  label: say('books.section.liability'),
                  value: format.amount(summary.liabilities),
                  figure: true,
                  href: typeLedgerAddress('liability', summary),
                },
                {
                  label: say('books.row.netAssets'),
                  value: format.amount(summary.netAssets),
                  figure: true,
                  strong: true,
                  href: `/reports/balance-sheet?to=${summary.to ?? today}`,
                },
              ]}
            />
          </Section>
        </>
      )}
    </ReportScreen>
  );
}
