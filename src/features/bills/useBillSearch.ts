import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRecords } from '../../context/queries';
import { loadBillPage, type BillPage, type ListRequest } from '../../services/billList';
import { respell } from '../../services/respell';

/** Near spellings are looked for only once typing has paused. */
const PAUSE_MS = 200;
const FIRST_WINDOW = { limit: 30, earlier: 10 };

type Selected = Pick<ListRequest, 'words' | 'filter'>;

export interface ListResult extends BillPage {
  request: ListRequest;
  isNear: boolean;
}

export interface BillSearch {
  query: UseQueryResult<ListResult>;
  /** Near spellings are still to come. */
  searching: boolean;
  /** Asks for a larger window of the same search. */
  grow: (request: ListRequest) => void;
}

/** A window on the substring matches, or on near spellings when there are none. */
export function useBillSearch(selected: Selected, enabled = true): BillSearch {
  const [grown, grow] = useState<ListRequest>();
  const { limit, earlier } = grown && searchKey(grown) === searchKey(selected) ? grown : FIRST_WINDOW;
  const request = { ...selected, limit, earlier };
  const exact = useRecords(
    ['bills', request],
    async (ports, today) => ({
      ...(await loadBillPage(ports, request, today)),
      request,
      isNear: false,
    }),
    enabled,
  );
  const typed = JSON.stringify(request.words);
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const foundNothing = exact.data?.total === 0 && isTyped(exact.data);
  const near = useRecords(
    ['near', request],
    async (ports, today, signal) => {
      const words = await respell(ports, request.words, signal);
      return { ...(await loadBillPage(ports, { ...request, words }, today)), request, isNear: true };
    },
    enabled && foundNothing && !exact.isPlaceholderData && settled === typed,
  );

  const nearIsCurrent =
    near.isError || (near.data !== undefined && searchKey(near.data.request) === searchKey(request));
  return { query: foundNothing && nearIsCurrent ? near : exact, searching: foundNothing && !nearIsCurrent, grow };
}

/** Whether any letter was searched for. */
export function isTyped(result: ListResult | undefined): boolean {
  return result?.request.words.some(([word]) => word) ?? false;
}

/** Equal for requests that select the same bills, however many of them are loaded. */
export function searchKey({ words, filter }: Selected): string {
  return JSON.stringify([words, filter]);
}
