import { decimal, fiscalYearRange } from '@stewardry/contract';
import { lineName, type BudgetYear } from '@stewardry/contract/budget';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  dotted,
  EmptyState,
  Inline,
  RecordList,
  Row,
  RowCard,
  SearchBox,
  Stack,
  Section,
  useSearchText,
  type Column,
} from '@/components';
import { useCan, useFormat, useIsDesk, useOrg } from '@/hooks';
import { withAccountSums, type BudgetRow } from './budget-rows';
import { BudgetChart } from './BudgetChart';
import { UsedMeter, UsedPill } from './UsedPill';

const SEARCH_ABOVE = 8;

function useBudgetColumns(): Column<BudgetRow>[] {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const name = (row: BudgetRow): string => {
    if (row.kind === 'unassigned') return t('unassigned');
    return row.kind === 'line' ? lineName(row) : t('allDepartments', { name: row.accountName });
  };
  const inWords = (row: BudgetRow): string => {
    if (row.kind === 'unassigned') return format.amount(row.used);
    const used = t('usedOf', { used: format.amount(row.used), amount: format.amount(row.amount) });
    return dotted(used, row.kind === 'line' && row.level !== 'ok' && t(`level.${row.level}`));
  };
  return [
    { title: t('line'), slot: 'title', share: 1.9, cell: name },
    {
      title: t('budget'),
      figure: true,
      cell: (row) => row.kind !== 'unassigned' && format.amount(row.amount),
    },
    {
      title: t('actual'),
      slot: 'subtitle',
      figure: true,
      cell: ({ used }) => format.amount(used),
      phoneCell: inWords,
    },
    {
      title: t('committed'),
      figure: true,
      spare: true,
      cell: (row) => !(row.kind === 'line' && row.income) && format.amount(row.committed),
    },
    {
      title: t('available'),
      figure: true,
      cell: (row) => row.kind === 'line' && !row.income && format.amount(row.available),
    },
    {
      title: t('used'),
      slot: 'badge',
      figure: true,
      cell: (row) => row.kind === 'line' && <UsedPill line={row} />,
    },
    {
      title: '',
      slot: 'below',
      share: 0,
      cell: (row) => row.kind === 'line' && <UsedMeter line={row} />,
    },
  ];
}

function Unbudgeted({ fiscalYear, lines, outside }: BudgetYear): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const { from, to } = fiscalYearRange(fiscalYear, useOrg().fiscalStartMonth);
  const accounts = outside.filter(
    ({ accountId }) => !lines.some((line) => line.accountId === accountId),
  );
  if (accounts.length === 0) return null;
  return (
    <Section title={t('unbudgeted')}>
      <RowCard>
        {accounts.map(({ accountId, accountCode, accountName, used, committed }) => (
          <Row
            key={accountId}
            title={accountName}
            subtitle={dotted(
              accountCode,
              !decimal(committed).eq(0) && t('plusCommitted', { amount: format.amount(committed) }),
            )}
            value={format.amount(used)}
            href={`/accounts/${accountId}?from=${from}&to=${to}`}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function BudgetLines({ year, empty }: { year: BudgetYear; empty: ReactNode }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const format = useFormat();
  const isDesk = useIsDesk();
  const columns = useBudgetColumns();
  const readsAll = useCan('budget.readAll');
  const [typed, setTyped] = useSearchText(true);
  const [onlyAtRisk, setOnlyAtRisk] = useState(false);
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
      {(year.lines.length > SEARCH_ABOVE || typed !== '') && (
        <Inline>
          <Stack grow>
            <SearchBox placeholder={t('search')} value={typed} onChange={setTyped} />
          </Stack>
          <Chip
            role="checkbox"
            label={t('atRisk')}
            selected={onlyAtRisk}
            onPress={() => setOnlyAtRisk(!onlyAtRisk)}
          />
        </Inline>
      )}
    </>
  );
  const noMatches = (
    <EmptyState
      icon="search-outline"
      title={t('common:noMatches.title')}
      message={t('common:noMatches.message')}
    />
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
          {shown.length === 0 && (year.lines.length === 0 ? empty : noMatches)}
          {!isDesk && total}
          <Unbudgeted {...year} />
        </>
      }
    />
  );
}
