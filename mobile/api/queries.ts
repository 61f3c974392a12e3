import { useIsFocused } from '@react-navigation/native';
import type { Endpoint, Page, ParamsOf, QueryOf, ReplyOf } from '@stewardry/contract';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '@/stores/session';
import { useApiClient, type ApiRequest } from './client';
import { noteReachability } from './reachability';

export interface Read<E extends Endpoint> {
  params?: ParamsOf<E>;
  query?: QueryOf<E>;
}

interface ReadOptions<E extends Endpoint> extends Read<E> {
  enabled?: boolean;
  refetchInterval?: number;
  /** Keeps the reply out of the offline cache. */
  fleeting?: boolean;
}

export type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

export interface Listed<E extends Endpoint> {
  items: ItemOf<E>[];
  /** For what a list's reply carries besides its items, such as an opening balance. */
  firstPage: ReplyOf<E>;
}

type Call = <E extends Endpoint>(endpoint: E, request?: ApiRequest) => Promise<ReplyOf<E>>;

/** Calls an endpoint in the active institution, with no cache and no message on failure. */
export function useCall(): Call {
  const client = useApiClient();
  const orgId = useSession((session) => session.orgId);
  return (endpoint, request = {}) =>
    noteReachability(
      client,
      client.call(endpoint, { ...request, params: { orgId, ...request.params } }),
    );
}

// Keys start with the user and the institution, so that no reply is ever shown under another.
function useQueryKey<E extends Endpoint>(
  shape: 'one' | 'list',
  { path }: E,
  read: Read<E>,
): QueryKey {
  const { userId, orgId } = useSession();
  return [
    userId,
    path.includes(':orgId') ? orgId : null,
    path,
    shape,
    read.params ?? {},
    read.query ?? {},
  ];
}

/** Reads one reply. It is read again whenever its screen comes back into view, and after each save. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  options: ReadOptions<E> = {},
): UseQueryResult<ReplyOf<E>> {
  const { params, query, enabled, refetchInterval, fleeting } = options;
  const call = useCall();
  return useQuery({
    queryKey: useQueryKey('one', endpoint, options),
    queryFn: () => call(endpoint, { params, query }),
    subscribed: useIsFocused(),
    meta: { fleeting },
    enabled,
    refetchInterval,
  });
}

/** Reads a list, page after page. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  options: ReadOptions<E> = {},
): UseInfiniteQueryResult<Listed<E>> {
  const { params, enabled, refetchInterval, fleeting } = options;
  const query = options.query as { q?: string } | undefined;
  const call = useCall();
  const queryKey = useQueryKey('list', endpoint, options);
  const withoutFilters = (key: QueryKey = []): string => JSON.stringify(key.slice(0, -1));
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      call(endpoint, { params, query: { ...query, cursor: pageParam } }) as Promise<
        Page<ItemOf<E>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      firstPage: pages[0] as ReplyOf<E>,
    }),
    // The rows stay while a new search or filter loads, but never those of another institution.
    placeholderData: (shown, earlier) =>
      withoutFilters(earlier?.queryKey) === withoutFilters(queryKey) ? shown : undefined,
    subscribed: useIsFocused(),
    meta: { fleeting: fleeting ?? Boolean(query?.q) },
    enabled,
    refetchInterval,
  });
}
