import type { Endpoint, QueryOf, ReplyOf } from '@stewardry/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, useApiList, type ItemOf, type Read } from '@/api';
import { useDebounced } from '@/hooks';
import { useOnline } from '@/stores/connection';
import { SearchBox } from '../controls/SearchBox';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { Pending } from '../feedback/Loaded';
import { Screen, type ScreenProps } from '../layout/Screen';
import { FilterBar } from './FilterBar';
import { RecordList, type RecordListProps } from './RecordList';
import { ImportButtons, SpreadsheetActions } from './SpreadsheetActions';

interface ListScreenProps<E extends Endpoint>
  extends
    Read<E>,
    Omit<ScreenProps, 'children' | 'scroll'>,
    Pick<RecordListProps<ItemOf<E>>, 'columns' | 'href' | 'onPress' | 'swipeActions' | 'isStrong'> {
  endpoint: E;
  /** The search box's hint. Without one there is no box. */
  searchHint?: string;
  onSearchSubmit?: (text: string, clear: () => void) => void;
  /** Chips that change `query`. */
  filters?: ReactNode;
  /** Whether a filter is narrowing the list, so that no rows means "No matches". */
  filtered?: boolean;
  lead?: (firstPage: ReplyOf<E>) => ReactNode;
  /** Shown with the `create` action when there are no records at all. */
  empty: Omit<EmptyStateProps, 'action'>;
}

/** The search text, which a link may set with `?q=`. */
export function useSearchText(searchable: boolean): [string, (text: string) => void] {
  const { q: linked = '' } = useLocalSearchParams<{ q?: string }>();
  const [edit, setEdit] = useState({ linked, text: linked });
  if (edit.linked !== linked) setEdit({ linked, text: linked });
  return [searchable ? edit.text : '', (text) => setEdit({ linked, text })];
}

/** A whole list: search, filters, endless paging, and its loading, empty, failed and offline states. */
export function ListScreen<E extends Endpoint>(props: ListScreenProps<E>): ReactNode {
  const {
    endpoint,
    params,
    query,
    searchHint,
    onSearchSubmit,
    filters,
    filtered,
    lead,
    empty,
    ...rest
  } = props;
  const { columns, href, onPress, swipeActions, isStrong, create, accessory, ...screen } = rest;
  const { t } = useTranslation();
  const online = useOnline();
  const [typed, setTyped] = useSearchText(searchHint !== undefined);
  const q = useDebounced(typed.trim());
  const searched = { ...(query as object | undefined), q: q || undefined } as QueryOf<E>;
  const list = useApiList(endpoint, { params, query: searched });

  const misleading = list.isPlaceholderData && (!online || list.data.items.length === 0);
  const data = misleading || isRefusal(list.error) ? undefined : list.data;
  const isEmpty = data?.items.length === 0 && !filtered && q === '' && typed === '';
  // Asking for a page during a read would cancel that read, which may be bringing a saved change.
  const canReadMore = list.hasNextPage && list.fetchStatus === 'idle' && !list.isFetchNextPageError;

  const tail = (): ReactNode => {
    if (!data) return <Pending query={list} />;
    if (isEmpty) {
      return (
        <EmptyState {...empty} action={create && { writes: true, icon: 'add', ...create }}>
          {empty.children}
          <ImportButtons endpoint={endpoint} />
        </EmptyState>
      );
    }
    if (data.items.length > 0) return list.hasNextPage && online && <Pending query={list} />;
    return (
      <EmptyState
        icon="search-outline"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
      />
    );
  };

  return (
    <Screen
      width="widePage"
      scroll={false}
      create={!isEmpty && create}
      accessory={
        <>
          {accessory}
          {!isEmpty && <SpreadsheetActions endpoint={endpoint} params={params} query={searched} />}
        </>
      }
      {...screen}
    >
      <FilterBar
        search={
          searchHint !== undefined &&
          !isEmpty && (
            <SearchBox
              placeholder={searchHint}
              value={typed}
              onChange={setTyped}
              onSubmit={(text) => onSearchSubmit?.(text, () => setTyped(''))}
            />
          )
        }
        filters={filters}
      />
      <RecordList
        items={data?.items ?? []}
        {...{ columns, href, onPress, swipeActions, isStrong }}
        lead={data && lead?.(data.firstPage)}
        tail={tail()}
        onEndReached={canReadMore ? () => void list.fetchNextPage() : undefined}
      />
    </Screen>
  );
}
