import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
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
  const query = usePages<ListPage & { request: ListRequest }>(['bills', request], async (ports, today, after) => ({
    ...(await loadListPage(ports, request, today, after)),
    request,
  }));
  const { data, isPlaceholderData, isStale, fetchNextPage } = query;
  const loadMore = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  if (query.isError) throw query.error;

  const first = data?.pages[0];
  if (!data || !first?.summary) return { isStale };
  const isSearching = first.summary.count === 0 && !first.request.forgiving && first.request.words.some(isForgiven);
  if (missed !== name && (missed !== undefined || (isSearching && !isPlaceholderData)))
    setMissed(missed === undefined ? name : undefined);
  return {
    listing: { request: first.request, pages: data.pages, summary: first.summary, isSearching, loadMore },
    isStale,
  };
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
