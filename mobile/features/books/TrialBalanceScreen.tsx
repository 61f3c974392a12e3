import { plusDays } from '@stewardry/contract';
import {
  accountLabel,
  hasFigures,
  trialBalanceReport,
  type TrialBalance,
} from '@stewardry/contract/books';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, PeriodChip, ReportScreen, useCurrentFiscalYear } from '@/components';
import { useSay } from '@/hooks';
import { ledgerAddress, openJournal, usePeriodInAddress, yearEnding } from './addresses';
import { FigureTable, type FigureRow } from './FigureTable';
import { NothingPosted } from './NothingPosted';

const COLUMNS = ['opening', 'debit', 'credit', 'closing'] as const;

function TrialBalanceTable({ trial }: { trial: TrialBalance }): ReactNode {
  const { t } = useTranslation('books');
  const say = useSay();
  const earlier = trial.from ? yearEnding(plusDays(trial.from, -1)) : {};
  const rows = trial.rows.filter(hasFigures).map((row): FigureRow => ({
    label: accountLabel(row),
    figures: COLUMNS.map((column) => ({
      amount: row[column],
      href: ledgerAddress(row.accountId, column === 'opening' ? earlier : trial),
    })),
  }));
  if (rows.length === 0) return <NothingPosted />;

  const totals = [trial.debit, trial.credit].map((amount) => ({
    amount,
    href: () => openJournal(trial),
  }));
  const agrees = trial.debit === trial.credit;
  return (
    <>
      <Banner
        tone={agrees ? 'good' : 'bad'}
        title={t(agrees ? 'trial.agrees' : 'trial.differs')}
        message={t('trial.signs')}
      />
      <FigureTable
        heading={t('account')}
        titles={COLUMNS.map((column) => say(`books.column.${column}`))}
        main={COLUMNS.indexOf('closing')}
        rows={[
          ...rows,
          { label: say('books.total.all'), kind: 'total', figures: [null, ...totals] },
        ]}
      />
    </>
  );
}

export function TrialBalanceScreen(): ReactNode {
  const [period, setPeriod] = usePeriodInAddress(useCurrentFiscalYear());
  return (
    <ReportScreen
      report={trialBalanceReport}
      query={{ ...period }}
      filters={<PeriodChip offerAllTime value={period} onChange={setPeriod} />}
    >
      {(trial) => <TrialBalanceTable trial={trial} />}
    </ReportScreen>
  );
}
