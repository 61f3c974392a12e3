import { ENTRY_STATUSES, journalApi, SOURCE_TYPES } from '@stewardry/contract/books';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip, ListScreen, PeriodChip, RecordChip, SplitView } from '@/components';
import { useFormat, useOrg } from '@/hooks';
import { usePeriodInAddress } from './addresses';
import { EntryDetail } from './EntryDetail';
import { EntryStatusPill } from './EntryStatusPill';
import { useAccountSource } from './useAccountSource';

function EntryList(): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const format = useFormat();
  const { currency } = useOrg();
  const accounts = useAccountSource({ forFilter: true });
  const [period, setPeriod] = usePeriodInAddress(null);
  const params = useLocalSearchParams<{
    status?: string;
    sourceType?: string;
    accountId?: string;
  }>();
  const status = ENTRY_STATUSES.find((known) => known === params.status);
  const sourceType = SOURCE_TYPES.find((known) => known === params.sourceType);
  const { accountId } = params;

  const filters = (
    <>
      <PeriodChip offerAllTime value={period} onChange={setPeriod} />
      <ChoiceChip
        label={t('common:status')}
        choices={[undefined, ...ENTRY_STATUSES].map((value) => ({
          value,
          label: t(`status.${value ?? 'any'}`),
        }))}
        value={status}
        onChange={(chosen) => router.setParams({ status: chosen })}
      />
      <ChoiceChip
        label={t('source')}
        choices={[undefined, ...SOURCE_TYPES].map((value) => ({
          value,
          label: t(`source.${value ?? 'any'}`),
        }))}
        value={sourceType}
        onChange={(chosen) => router.setParams({ sourceType: chosen })}
      />
      <RecordChip
        label={t('account')}
        source={accounts}
        value={accountId ?? null}
        onChange={(account) => router.setParams({ accountId: account?.id })}
      />
    </>
  );

  return (
    <ListScreen
      destination="journal"
      endpoint={journalApi.list}
      query={{ ...period, status, sourceType, accountId }}
      searchHint={t('journal.search')}
      filters={filters}
      filtered={[period, status, sourceType, accountId].some(Boolean)}
      columns={[
        { title: t('entry'), slot: 'subtitle', share: 1.15, cell: ({ number }) => number },
        { title: t('common:date'), slot: 'subtitle', cell: ({ date }) => format.shortDay(date) },
        { title: t('reference'), slot: 'title', share: 2, cell: ({ reference }) => reference },
        {
          title: t('common:status'),
          slot: 'badge',
          cell: (entry) => <EntryStatusPill status={entry.status} />,
        },
        {
          title: t('totalIn', { currency }),
          slot: 'value',
          cell: ({ total }) => format.amount(total),
        },
      ]}
      href={({ id }) => `/journal/${id}`}
      swipeActions={({ id }) => [
        {
          icon: 'copy-outline',
          label: t('common:copy'),
          writes: true,
          onPress: () => router.push(`/journal/new?copy=${id}`),
        },
      ]}
      create={{ label: t('entry.new'), onPress: () => router.push('/journal/new') }}
      empty={{
        icon: 'book-outline',
        title: t('journal.empty.title'),
        message: t('journal.empty.message'),
      }}
    />
  );
}

export function JournalScreen(): ReactNode {
  return <SplitView List={EntryList} Detail={EntryDetail} />;
}
