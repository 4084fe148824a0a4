import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { Bill } from '../domain/records';
import { isForgiven } from '../domain/search/spelling';
import {
  loadHasBills,
  loadListPage,
  loadSeriesTitle,
  loadStillOpen,
  type ListPage,
  type ListRequest,
} from '../services/billList';
import type { ListSummary } from '../services/listSummary';
import { usePages, useRecords } from './queries';

/** Near spellings are looked for only once typing has paused. */
const PAUSE_MS = 200;
const LIST_KEY = 'billList';

export interface Listing {
  /** What the pages answer, which is the request before while a new one is being read. */
  request: ListRequest;
  pages: readonly ListPage[];
  summary: ListSummary;
  /** Nothing matches as typed, and near spellings are still to come. */
  isSearching: boolean;
  loadMore: () => void;
}

/** The substring matches or, when there are none, those with a near spelling. It is stale once records have changed. */
export function useListing(asked: Omit<ListRequest, 'forgiving'>): { listing?: Listing; isStale: boolean } {
  const typed = asked.words.join(' ');
  const [settled] = useDebounce(typed, PAUSE_MS);
  const [missed, setMissed] = useState<string>();
  const name = JSON.stringify(asked);
  const request = { ...asked, forgiving: missed === name && settled === typed };
  const { pages, isStale, loadMore } = usePages<ListPage & { request: ListRequest }>(
    [LIST_KEY, request],
    async (ports, today, after) => ({ ...(await loadListPage(ports, request, today, after)), request }),
    typed ? 0 : Infinity,
  );

  // Only the list that a search started from is kept, so that clearing the search finds its pages loaded.
  const client = useQueryClient();
  useEffect(() => {
    if (!typed) client.removeQueries({ queryKey: [LIST_KEY], predicate: (query) => query.getObserversCount() === 0 });
  }, [client, name, typed]);

  const first = pages?.[0];
  if (!pages || !first?.summary) return { isStale };
  const isSearching =
    first.summary.count + first.months.length === 0 && !first.request.forgiving && first.request.words.some(isForgiven);
  if (missed !== undefined && missed !== name) setMissed(undefined);
  else if (missed === undefined && isSearching && !isStale) setMissed(name);
  return { listing: { request: first.request, pages, summary: first.summary, isSearching, loadMore }, isStale };
}

export function useHasBills(): UseQueryResult<boolean> {
  return useRecords(['hasBills'], loadHasBills);
}

export function useStillOpen(ids: readonly string[]): UseQueryResult<Bill[]> {
  return useRecords(['stillOpen', ids], (ports) => loadStillOpen(ports, ids));
}

/** Null once there is no such series. */
export function useSeriesTitle(id: string | undefined): string | null | undefined {
  const query = useRecords(['seriesTitle', id], (ports) => loadSeriesTitle(ports, id ?? ''), id !== undefined);
  return query.isPlaceholderData ? undefined : query.data;
}
