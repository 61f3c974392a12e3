import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeFailure, isRefusal } from '@/api';
import { retryFailedReads } from '@/api/cache';
import { colors, radius, size, space } from '@/constants/theme';
import { useOnline } from '@/stores/connection';
import { useShowsFailure } from '@/stores/shown-failures';
import { Surface } from '../text/surface';
import { EmptyState } from './EmptyState';

type Query<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching' | 'isFetchedAfterMount'
> & { hasNextPage?: boolean };

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = use(Surface) === 'card' ? colors.disabled : colors.skeleton;
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {[size.field, size.raisedTab, size.raisedTab].map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor }]} />
      ))}
    </View>
  );
}

function Failed({ query: { error, hasNextPage } }: { query: Query<unknown> }): ReactNode {
  const { t } = useTranslation();
  // At the foot of a long list it is out of sight, so the banner is still needed.
  useShowsFailure(useIsFocused() && !hasNextPage);
  return (
    <EmptyState
      icon="alert-outline"
      title={t('failure.title')}
      message={describeFailure(error)}
      action={{ label: t('retry'), onPress: retryFailedReads }}
    />
  );
}

/** What stands in for a reply that isn't there: loading, offline, or failed with Retry. */
export function Pending({ query }: { query: Query<unknown> }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.notStored.title')}
        message={t('offline.notStored.message')}
      />
    );
  }
  return query.error && !query.isFetching ? <Failed query={query} /> : <Skeleton />;
}

interface LoadedProps<Data> {
  query: Query<Data>;
  /** Waits for the server's current copy. A form that edits a record needs that. */
  fresh?: boolean;
  /** Wraps the waiting states, where `children` brings its own screen. */
  frame?: (waiting: ReactNode) => ReactNode;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({
  query,
  fresh = false,
  frame = (waiting) => waiting,
  children,
}: LoadedProps<Data>): ReactNode {
  const online = useOnline();
  // Once a form is shown it stays, whatever later reads bring: it holds the user's input.
  const [shown, setShown] = useState(false);
  const { data, error } = query;
  const current = fresh ? (query.isFetchedAfterMount && !error) || !online : !isRefusal(error);
  if (fresh && current && data !== undefined && !shown) setShown(true);
  return data !== undefined && (current || shown)
    ? children(data)
    : frame(<Pending query={query} />);
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md },
  block: { borderRadius: radius.card },
});
