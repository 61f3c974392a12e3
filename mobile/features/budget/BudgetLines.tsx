import { lineName, type BudgetYear } from '@stewardry/contract/budget';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Inline, NoMatches, RecordList, Row, RowCard, SearchBox, Stack } from '@/components';
import { useCan, useFormat, useIsDesk } from '@/hooks';
import { withAccountSums, type BudgetRow } from './budget-rows';
import { BudgetChart } from './BudgetChart';
import { Unbudgeted } from './Unbudgeted';
import { useBudgetColumns } from './useBudgetColumns';
import { UsedMeter, UsedPill } from './UsedPill';

const SEARCH_ABOVE = 8;

interface BudgetLinesProps {
  year: BudgetYear;
  typed: string;
  onTyped: (text: string) => void;
  onlyAtRisk: boolean;
  onToggleAtRisk: () => void;
  empty: ReactNode;
}

export function BudgetLines({
  year,
  typed,
  onTyped,
  onlyAtRisk,
  onToggleAtRisk,
  empty,
}: BudgetLinesProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const isDesk = useIsDesk();
  const columns = useBudgetColumns();
  const readsAll = useCan('budget.readAll');
  const words = typed.toLowerCase().split(/\s+/);
  const shown = year.lines.filter((line) => {
    const text = `${line.accountCode} ${lineName(line)}`.toLowerCase();
    return words.every((word) => text.includes(word)) && !(onlyAtRisk && line.level === 'ok');
  });
  const isWhole = readsAll && shown.length === year.lines.length;
  const { spending } = year;

  const total = year.lines.length > 1 && (
    <RowCard>
      <Row
        title={t('allSpending')}
        subtitle={t('usedOf', {
          used: format.amount(spending.used),
          amount: format.amount(spending.amount),
        })}
        badge={<UsedPill line={spending} />}
        below={<UsedMeter line={spending} />}
      />
    </RowCard>
  );
  const lead = (
    <>
      <BudgetChart lines={year.lines} />
      {isDesk && total}
      {(year.lines.length > SEARCH_ABOVE || typed !== '' || onlyAtRisk) && (
        <Inline>
          <Stack grow>
            <SearchBox placeholder={t('search')} value={typed} onChange={onTyped} />
          </Stack>
          <Chip
            role="checkbox"
            label={t('atRisk')}
            selected={onlyAtRisk}
            onPress={onToggleAtRisk}
          />
        </Inline>
      )}
    </>
  );
  return (
    <RecordList
      items={
        isWhole
          ? withAccountSums(year)
          : shown.map((line): BudgetRow => ({ ...line, kind: 'line' }))
      }
      columns={columns}
      href={({ kind, id }) => kind === 'line' && `/budget/${id}`}
      isStrong={({ kind }) => kind === 'account'}
      lead={year.lines.length > 0 && lead}
      tail={
        <>
          {shown.length === 0 && (year.lines.length === 0 ? empty : <NoMatches />)}
          {!isDesk && total}
          <Unbudgeted {...year} />
        </>
      }
    />
  );
}
