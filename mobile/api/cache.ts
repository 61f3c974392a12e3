import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { chooseOrg, useSession } from '@/stores/session';
import { ApiError } from './client';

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
      retry: (_count, error) => error instanceof ApiError && error.kind === 'unreachable',
      retryDelay: 0,
    },
  },
  queryCache: new QueryCache({
    onError(error, { queryKey }) {
      if (!(error instanceof ApiError) || error.reply?.code !== 'common.notAMember') return;
      const [userId, orgId] = queryKey;
      if (orgId === useSession.getState().orgId) chooseOrg(null);
      queryClient.removeQueries({ queryKey: [userId, orgId] });
    },
  }),
});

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
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.fleeting !== true,
  },
};

useSession.subscribe((session, before) => {
  if (before.userId === null || session.userId === before.userId) return;
  queryClient.clear();
  void persister.removeClient();
});
