import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRecords } from '../../context/queries';
import { loadBillPage, type BillPage, type ListRequest } from '../../services/billList';
import { respell } from '../../services/respell';

/** Near spellings are looked for only once typing has paused. */
const PAUSE_MS = 200;

export interface ListResult extends BillPage {
  request: ListRequest;
  isNear: boolean;
}

/** Substring matches, or near spellings when there are none. `searching` is true while those are still to come. */
export function useBillSearch(request: ListRequest): { query: UseQueryResult<ListResult>; searching: boolean } {
  const exact = useRecords(['bills', request], async (ports, today) => ({
    ...(await loadBillPage(ports, request, today)),
    request,
    isNear: false,
  }));
  const typed = JSON.stringify(request.words);
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const foundNothing = exact.data?.total === 0 && exact.data.request.words.length > 0;
  const near = useRecords(
    ['near', request],
    async (ports, today, signal) => {
      const words = await respell(ports, request.words, signal);
      return { ...(await loadBillPage(ports, { ...request, words }, today)), request, isNear: true };
    },
    foundNothing && !exact.isPlaceholderData && settled === typed,
  );

  const nearIsCurrent =
    near.isError || (near.data !== undefined && searchKey(near.data.request) === searchKey(request));
  return { query: foundNothing && nearIsCurrent ? near : exact, searching: foundNothing && !nearIsCurrent };
}

/** Equal for requests that select the same bills, however many of them are loaded. */
export function searchKey({ words, filter }: Pick<ListRequest, 'words' | 'filter'>): string {
  return JSON.stringify([words, filter]);
}
