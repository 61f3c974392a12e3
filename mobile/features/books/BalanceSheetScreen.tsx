import { check, field, plusDays } from '@stewardry/contract';
import { balanceSheetReport, type BalanceSheet } from '@stewardry/contract/books';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  Chips,
  FieldFrame,
  LeadCard,
  MomentInput,
  ReportScreen,
  Section,
  Sheet,
  useCurrentFiscalYear,
} from '@/components';
import { useFormat, useToday } from '@/hooks';
import { incomeStatementAddress, trialBalanceAddress } from './addresses';
import { FigureStrip } from './FigureStrip';
import { FigureTable, type FigureRow } from './FigureTable';
import { NothingPosted } from './NothingPosted';
import { accountRows, sectionRows } from './statement-rows';
import { useSay } from './useSay';

function DayChip({
  value,
  onChange,
}: {
  value: string;
  onChange: (day: string) => void;
}): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const say = useSay();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState<string | null>(value);
  const usual = [
    { value: useToday(), label: t('sheet.today') },
    { value: plusDays(useCurrentFiscalYear().from, -1), label: t('lastYearEnd') },
  ];
  const day = check(field.day, typed);
  const choose = (chosen: string): void => {
    setOpen(false);
    setTyped(chosen);
    onChange(chosen);
  };
  return (
    <>
      <Chip
        icon="chevron-down"
        label={say('books.period.at', { to: value })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('sheet.at')} onClose={() => setOpen(false)}>
          <Chips label={t('sheet.at')} choices={usual} value={value} onChange={choose} />
          <FieldFrame label={t('common:date')}>
            <MomentInput mode="date" label={t('common:date')} value={typed} onChange={setTyped} />
          </FieldFrame>
          <Button
            label={t('sheet.show')}
            disabled={!day.ok}
            onPress={() => day.ok && choose(day.value)}
          />
        </Sheet>
      )}
    </>
  );
}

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
      >
        <FigureStrip
          figures={[assets, liabilities].map(({ type, totals }) => [
            say(`books.section.${type}`),
            totals[0] ?? 0,
          ])}
        />
      </LeadCard>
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
  const today = useToday();
  const asked = check(field.day, useLocalSearchParams<{ to?: string }>().to);
  const to = asked.ok ? asked.value : today;
  return (
    <ReportScreen
      width="page"
      report={balanceSheetReport}
      query={{ to }}
      filters={<DayChip value={to} onChange={(day) => router.setParams({ to: day })} />}
    >
      {(sheet) => <Statement sheet={sheet} />}
    </ReportScreen>
  );
}
