import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFunction,
  type RefetchOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useId, useState } from 'react';
import type { Day } from '../domain/records';
import type { Ports } from '../services/ports';
import { useServices } from './Services';

type Load<T> = (ports: Ports, today: Day, signal: AbortSignal) => Promise<T>;

/** Asked when needed, so that a change of screen does not render the one being left. */
function useInSight(): (query: { state: { data: unknown } }) => boolean {
  const navigation = useNavigation();
  return ({ state }) => state.data === undefined || navigation.isFocused();
}

function useRefreshOnFocus(
  queryKey: readonly unknown[],
  refetch: (options: RefetchOptions) => unknown,
  enabled = true,
): void {
  const navigation = useNavigation();
  const client = useQueryClient();
  const refresh = useEffectEvent(() => {
    const state = client.getQueryState(queryKey);
    if (enabled && (state?.status !== 'success' || state.isInvalidated)) void refetch({ cancelRefetch: false });
  });
  useEffect(() => navigation.addListener('focus', () => refresh()), [navigation]);
}

function recordOptions<T>(
  key: readonly unknown[],
  load: Load<T>,
  ports: Ports,
  today: Day,
): { queryKey: unknown[]; queryFn: QueryFunction<T> } {
  return { queryKey: [...key, today], queryFn: ({ signal }) => load(ports, today, signal) };
}

/** Starts what a `useRecords` with the same key is about to ask for. */
export function prefetchRecords<T>(client: QueryClient, ...query: Parameters<typeof recordOptions<T>>): void {
  void client.prefetchQuery(recordOptions(...query));
}

/** Loaded again after every change. A screen that is out of sight keeps what it has until it is shown. */
export function useRecords<T>(key: readonly unknown[], load: Load<T>, enabled = true): UseQueryResult<T> {
  const { ports, today } = useServices();
  const inSight = useInSight();
  const options = recordOptions(key, load, ports, today);
  const query = useQuery({
    ...options,
    placeholderData: keepPreviousData,
    enabled: (asked) => enabled && inSight(asked),
  });
  useRefreshOnFocus(options.queryKey, query.refetch, enabled);
  return query;
}

export interface Pages<Page> {
  pages: Page[] | undefined;
  /** They are another key's, or from before a change, and newer ones are on their way. */
  isStale: boolean;
  loadMore: () => void;
}

/** `useRecords` for a long list. Each page says where the next one starts, or null at the end. */
export function usePages<Page extends { next: unknown }>(
  key: readonly unknown[],
  load: (ports: Ports, today: Day, after: Page['next'] | null) => Promise<Page>,
  gcTime: number,
): Pages<Page> {
  const { ports, today } = useServices();
  const client = useQueryClient();
  const queryKey = [...key, today];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(ports, today, pageParam),
    initialPageParam: null as unknown,
    getNextPageParam: ({ next }: Page) => next,
    enabled: useInSight(),
    throwOnError: true,
    gcTime,
  });
  const { data, isStale, fetchNextPage } = query;
  useRefreshOnFocus(queryKey, query.refetch);

  // Unlike keepPreviousData, this also passes over cached pages that are out of date.
  const [shown, setShown] = useState({ data, queryKey });
  if (data && data !== shown.data && !isStale) setShown({ data, queryKey });

  const loadMore = useCallback(() => {
    // Adding a page would mark the earlier ones as fresh.
    if (client.getQueryState(shown.queryKey)?.isInvalidated === false && shown.data?.pages.at(-1)?.next)
      void fetchNextPage({ cancelRefetch: false });
  }, [client, shown, fetchNextPage]);
  return { pages: shown.data?.pages, isStale, loadMore };
}

/** Loaded once and never from the cache: what a form starts from must be fresh, and must then hold still. */
export function useSnapshot<T>(load: Load<T>): UseQueryResult<T> {
  const { ports, today } = useServices();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: ({ signal }) => load(ports, today, signal),
    staleTime: 'static',
    gcTime: 0,
  });
}
