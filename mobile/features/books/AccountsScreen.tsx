import { decimal, fiscalYearRange } from '@stewardry/contract';
import { accountsApi } from '@stewardry/contract/books';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import {
  Banner,
  Button,
  Chip,
  EmptyState,
  FilterBar,
  FiscalYearChip,
  Loaded,
  Screen,
  SearchBox,
  Sheet,
  useCurrentFiscalYear,
  type Command,
} from '@/components';
import { ImportButtons, SpreadsheetActions } from '@/components/list/SpreadsheetActions';
import { useCan, useOrg } from '@/hooks';
import { AccountForm } from './AccountForm';
import { AccountTree } from './AccountTree';
import { chartRows } from './chart-rows';

function NoAccounts({ create }: { create: Command | false }): ReactNode {
  const { t } = useTranslation('books');
  const starter = useAction(accountsApi.addStarterChart, { savedMessage: t('chart.starterAdded') });
  const addStarter = {
    label: t('chart.useStarter'),
    writes: true,
    pending: starter.pending,
    onPress: () => starter.run(),
  };
  return (
    <EmptyState
      icon="git-network-outline"
      title={t('chart.empty.title')}
      message={t(create ? 'chart.empty.message' : 'chart.empty.askFinance')}
      action={create && addStarter}
    >
      {create && <Button secondary writes icon="add" {...create} />}
      <ImportButtons endpoint={accountsApi.chart} />
    </EmptyState>
  );
}

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const { fiscalStartMonth } = useOrg();
  const { year: thisYear } = useCurrentFiscalYear();
  const keepsBooks = useCan('books.keep');
  const [fiscalYear, setFiscalYear] = useState<number>();
  const [search, setSearch] = useState('');
  const [withArchived, setWithArchived] = useState(false);
  const [foldedIds, setFoldedIds] = useState<string[]>([]);
  const [adding, setAdding] = useState(false);
  const chart = useApiQuery(accountsApi.chart, { query: { fiscalYear } });

  const isEmpty = chart.data?.accounts.length === 0;
  const parentIds = chart.data?.accounts
    .filter(({ hasChildren }) => hasChildren)
    .map(({ id }) => id);
  const create = keepsBooks && { label: t('account.add'), onPress: () => setAdding(true) };
  const opening: Command = {
    label: t('opening.title'),
    icon: 'flag-outline',
    writes: true,
    onPress: () => router.push('/accounts/opening'),
  };
  const toggle = (id: string): void =>
    setFoldedIds(
      foldedIds.includes(id) ? foldedIds.filter((other) => other !== id) : [...foldedIds, id],
    );

  const filters = (
    <>
      <Chip
        role="checkbox"
        label={t('common:period.allTime')}
        selected={fiscalYear === undefined}
        onPress={() => setFiscalYear(fiscalYear === undefined ? thisYear : undefined)}
      />
      {fiscalYear === undefined ? (
        <Chip label={t('common:fiscalYear')} onPress={() => setFiscalYear(thisYear)} />
      ) : (
        <FiscalYearChip value={fiscalYear} onChange={setFiscalYear} />
      )}
      <Chip
        label={t(foldedIds.length > 0 ? 'chart.unfold' : 'chart.fold')}
        onPress={() => setFoldedIds(foldedIds.length > 0 ? [] : (parentIds ?? []))}
      />
      <Chip
        role="checkbox"
        label={t('chart.withArchived')}
        selected={withArchived}
        onPress={() => setWithArchived(!withArchived)}
      />
    </>
  );

  return (
    <Screen
      destination="accounts"
      width="widePage"
      scroll={isEmpty}
      create={!isEmpty && create}
      accessory={
        !isEmpty && (
          <SpreadsheetActions
            endpoint={accountsApi.chart}
            query={{ fiscalYear }}
            screenFilters={{ q: search }}
          />
        )
      }
      menu={[keepsBooks && !isEmpty && opening]}
    >
      {!isEmpty && (
        <FilterBar
          search={<SearchBox placeholder={t('chart.search')} value={search} onChange={setSearch} />}
          filters={filters}
        />
      )}
      <Loaded query={chart}>
        {({ accounts }) =>
          isEmpty ? (
            <NoAccounts create={create} />
          ) : (
            <AccountTree
              rows={chartRows(accounts, { search, withArchived, foldedIds })}
              period={
                fiscalYear === undefined ? null : fiscalYearRange(fiscalYear, fiscalStartMonth)
              }
              onToggle={toggle}
              lead={
                keepsBooks &&
                fiscalYear === undefined &&
                accounts.every(({ balance }) => decimal(balance).eq(0)) && (
                  <Banner
                    tone="neutral"
                    title={t('opening.invitation')}
                    action={{ ...opening, label: t('opening.enter') }}
                  />
                )
              }
            />
          )
        }
      </Loaded>
      {adding && (
        <Sheet title={t('account.add')} onClose={() => setAdding(false)}>
          <AccountForm onSaved={() => setAdding(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
