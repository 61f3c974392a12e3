import { plusDays } from '@stewardry/contract';
import { balanceSheetReport, type BalanceSheet } from '@stewardry/contract/books';
import type { ReactNode } from 'react';
import { LeadCard, ReportScreen, Section } from '@/components';
import { useFormat, useSay } from '@/hooks';
import { incomeStatementAddress, trialBalanceAddress } from './addresses';
import { DayChip, useDayInAddress } from './DayChip';
import { FigureStrip } from './FigureStrip';
import { FigureTable, type FigureRow } from './FigureTable';
import { NothingPosted } from './NothingPosted';
import { accountRows, sectionRows } from './statement-rows';

function Statement({ sheet }: { sheet: BalanceSheet }): ReactNode {
  const say = useSay();
  const format = useFormat();
  const { to, yearStart, firstMonth, assets, liabilities, equity } = sheet;
  if (!firstMonth || firstMonth > to) return <NothingPosted />;
  const year = { from: yearStart, to };
  const earlierYears = { from: firstMonth, to: plusDays(yearStart, -1) };
  const earlierSurplus: FigureRow = {
    label: say('books.row.earlierSurplus'),
    figures: [{ amount: sheet.earlierSurplus, href: incomeStatementAddress(earlierYears) }],
  };
  const total = (label: string, amount: string): FigureRow => ({
    label,
    kind: 'total',
    figures: [{ amount, href: trialBalanceAddress(year) }],
  });
  const equityRows = [
    ...accountRows(equity, [year]),
    ...(firstMonth < yearStart ? [earlierSurplus] : []),
    {
      label: say('books.row.currentSurplus'),
      figures: [{ amount: sheet.currentSurplus, href: incomeStatementAddress(year) }],
    },
    total(say('books.total.equity'), sheet.totalEquity),
    total(say('books.row.liabilitiesAndEquity'), sheet.liabilitiesAndEquity),
  ];
  return (
    <>
      <LeadCard
        title={say('books.row.netAssets')}
        subtitle={say('books.period.at', { to })}
        figure={format.money(sheet.totalEquity)}
        action={
          <FigureStrip
            figures={[assets, liabilities].map(({ type, totals }) => [
              say(`books.section.${type}`),
              totals[0] ?? 0,
            ])}
          />
        }
      />
      {[assets, liabilities, equity].map((section) => (
        <Section key={section.type} title={say(`books.section.${section.type}`)}>
          <FigureTable
            heading={say('books.column.account')}
            titles={[say('books.column.balance')]}
            rows={section === equity ? equityRows : sectionRows(section, [year], say)}
          />
        </Section>
      ))}
    </>
  );
}

export function BalanceSheetScreen(): ReactNode {
  const to = useDayInAddress();
  return (
    <ReportScreen width="page" report={balanceSheetReport} query={{ to }} filters={<DayChip />}>
      {(sheet) => <Statement sheet={sheet} />}
    </ReportScreen>
  );
}
