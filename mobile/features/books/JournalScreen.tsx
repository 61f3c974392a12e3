import { ENTRY_STATUSES, journalApi, SOURCE_TYPES } from '@stewardry/contract/books';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, ChoiceChip, ListScreen, PeriodChip, RecordChip, SplitView } from '@/components';
import { useFormat, useOrg } from '@/hooks';
import { usePeriodInAddress } from './addresses';
import { EntryDetail, mayCopy } from './EntryDetail';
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
        choices={anyOr(t('status.any'), ENTRY_STATUSES, (value) => t(`status.${value}`))}
        value={status ?? null}
        onChange={(chosen) => router.setParams({ status: chosen ?? undefined })}
      />
      <ChoiceChip
        label={t('source')}
        choices={anyOr(t('source.any'), SOURCE_TYPES, (value) => t(`source.${value}`))}
        value={sourceType ?? null}
        onChange={(chosen) => router.setParams({ sourceType: chosen ?? undefined })}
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
        { title: t('entry'), slot: 'subtitle', share: 1.2, cell: ({ number }) => number },
        { title: t('common:date'), slot: 'subtitle', cell: ({ date }) => format.shortDay(date) },
        { title: t('reference'), slot: 'title', share: 2.3, cell: ({ reference }) => reference },
        {
          title: t('source'),
          slot: 'subtitle',
          spare: true,
          cell: (entry) => t(`source.${entry.sourceType}`),
          phoneCell: (entry) => entry.sourceType === 'reversal' && t('source.reversal'),
        },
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
      swipeActions={(entry) => [
        mayCopy(entry) && {
          icon: 'copy-outline',
          label: t('common:copy'),
          writes: true,
          onPress: () => router.push(`/journal/new?copy=${entry.id}`),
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
