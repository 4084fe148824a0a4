import { useState } from 'react';
import { searchKey, type ListResult } from './useBillSearch';

/** One search, shown from its opening bill. */
interface Visit {
  search: string;
  openingId: string | undefined;
  openAt: number;
  /** Changes when the list must be built anew, which is faster than FlashList's own way of scrolling there. */
  listKey: number;
  /** The user has scrolled it or tabbed into it. */
  isBrowsed: boolean;
}

function visitOf({ request, bills, openAt }: ListResult, listKey: number): Visit {
  return { search: searchKey(request), openingId: bills[openAt]?.id, openAt, listKey, isBrowsed: false };
}

/** Starts over for each search, and when other records replace those shown. Any other change keeps the user's place. */
export function useListVisit(page: ListResult): Visit & { browse: () => void } {
  const [visit, setVisit] = useState(() => visitOf(page, 0));
  const hasOpening = page.bills.length === 0 || page.bills.some(({ id }) => id === visit.openingId);
  if (visit.search !== searchKey(page.request) || !hasOpening) {
    const staysAtTop = !visit.isBrowsed && visit.openAt === 0 && page.openAt === 0;
    setVisit(visitOf(page, staysAtTop ? visit.listKey : visit.listKey + 1));
  }
  return { ...visit, browse: () => setVisit((now) => (now.isBrowsed ? now : { ...now, isBrowsed: true })) };
}
