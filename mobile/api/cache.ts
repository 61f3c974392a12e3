import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useOverlays } from '@/stores/overlays';
import { chooseOrg, useSession } from '@/stores/session';
import { failedAs, isRefusal, showFailure } from './failures';

// Android reads no stored value above 2 MB, and a character can take two bytes.
const MAX_STORED_CHARACTERS = 900_000;
const STORED_PAGES = 2;
const KEPT_FOR_MS = 14 * 24 * 3_600_000;
const NEVER_STORED = 'monthlySalary';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_FOR_MS,
      // A read that found no server waits, and runs again when the server is back.
      retry: (_count, error) => failedAs('unreachable', error),
      retryDelay: 0,
    },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (isRefusal(error) && error.reply?.code === 'common.notAMember')
        forgetInstitution(query.queryKey);
      // Nobody waits for a poll, and a failed save's Retry matters more.
      const isAwaited = query.observers.some(({ options }) => !options.refetchInterval);
      if (failedAs('timeout', error) && isAwaited && !useOverlays.getState().toast?.action)
        showFailure(error, retryFailedReads);
    },
  }),
});

function forgetInstitution([userId, orgId]: QueryKey): void {
  if (orgId === useSession.getState().orgId) chooseOrg(null);
  queryClient.removeQueries({ queryKey: [userId, orgId] });
}

/** Reads again whatever has failed on screen, so that one Retry mends it all. */
export function retryFailedReads(): void {
  if (useOverlays.getState().toast?.action?.onPress === retryFailedReads)
    useOverlays.setState({ toast: null });
  void queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });
}

function isPaged(value: unknown): value is InfiniteData<unknown> {
  return typeof value === 'object' && value !== null && 'pageParams' in value;
}

function storedForm(key: string, value: unknown): unknown {
  if (key === NEVER_STORED) return undefined;
  if (!isPaged(value)) return value;
  return {
    pages: value.pages.slice(0, STORED_PAGES),
    pageParams: value.pageParams.slice(0, STORED_PAGES),
  };
}

/** Keeps the most recently read replies that fit. */
function serialize({ clientState, ...envelope }: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query, storedForm);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...envelope, clientState: { queries, mutations: [] } }, storedForm);
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'stewardry.cache',
  serialize,
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  maxAge: KEPT_FOR_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined &&
      state.dataUpdatedAt > Date.now() - KEPT_FOR_MS &&
      !isRefusal(state.error) &&
      meta?.fleeting !== true,
  },
};

useSession.subscribe((session, before) => {
  if (before.userId === null || session.userId === before.userId) return;
  queryClient.clear();
  void persister.removeClient();
});
