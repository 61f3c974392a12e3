import { budgetApi } from '@stewardry/contract/budget';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Button,
  EmptyState,
  FilterBar,
  FiscalYearChip,
  Loaded,
  Screen,
  SplitView,
  useCurrentFiscalYear,
  useRoom,
  useSearchText,
  type Command,
} from '@/components';
import { ImportButtons, SpreadsheetActions } from '@/components/list/SpreadsheetActions';
import { useCan } from '@/hooks';
import { BudgetLinePage } from './BudgetLinePage';
import { BudgetLines } from './BudgetLines';
import { BudgetLineSheet, CopyYearSheet } from './BudgetSheets';

function BudgetOfYear(): ReactNode {
  const { t } = useTranslation('budget');
  const mayWrite = useCan('budget.write');
  const [fiscalYear, setFiscalYear] = useState(useCurrentFiscalYear().year);
  const [sheet, setSheet] = useState<'add' | 'copy'>();
  const [typed, setTyped] = useSearchText(true);
  const [atRisk, setAtRisk] = useState(false);
  const { narrow } = useRoom();
  const year = useApiQuery(budgetApi.year, { query: { fiscalYear } });
  const add: Command = {
    writes: true,
    icon: 'add',
    label: t('add'),
    onPress: () => setSheet('add'),
  };
  const copy: Command = {
    writes: true,
    icon: 'copy-outline',
    label: t('copy.title'),
    onPress: () => setSheet('copy'),
  };
  const close = (): void => setSheet(undefined);

  const showYear = (chosen: number): void => {
    setFiscalYear(chosen);
    setTyped('');
    setAtRisk(false);
  };
  const yearChip = <FiscalYearChip value={fiscalYear} onChange={showYear} />;
  const empty = (
    <EmptyState
      icon="pie-chart-outline"
      title={t('empty.title')}
      message={t(mayWrite ? 'empty.message' : 'empty.forReaders')}
      action={mayWrite && add}
    >
      {mayWrite && <Button secondary {...copy} />}
      <ImportButtons endpoint={budgetApi.list} />
    </EmptyState>
  );
  return (
    <Screen
      destination="budget"
      width="widePage"
      scroll={false}
      accessory={
        <>
          {!narrow && yearChip}
          <SpreadsheetActions
            endpoint={budgetApi.list}
            query={{ fiscalYear, q: typed.trim() || undefined }}
            screenFilters={{ atRisk }}
          />
        </>
      }
      menu={[mayWrite && copy]}
      create={mayWrite && Boolean(year.data?.lines.length) && add}
    >
      <FilterBar filters={narrow && yearChip} />
      <Loaded query={year}>
        {(loaded) => (
          <BudgetLines
            key={fiscalYear}
            year={loaded}
            typed={typed}
            onTyped={setTyped}
            onlyAtRisk={atRisk}
            onToggleAtRisk={() => setAtRisk(!atRisk)}
            empty={empty}
          />
        )}
      </Loaded>
      {sheet === 'add' && <BudgetLineSheet fiscalYear={fiscalYear} onClose={close} />}
      {sheet === 'copy' && <CopyYearSheet fiscalYear={fiscalYear} onClose={close} />}
    </Screen>
  );
}

export function BudgetScreen(): ReactNode {
  return <SplitView List={BudgetOfYear} Detail={BudgetLinePage} />;
}
