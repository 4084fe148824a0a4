import { useCallback, useMemo, useState } from 'react';
import { useSeriesTitle } from '../../context/billList';
import type { Category } from '../../domain/records';
import { activeFilters, searchWords, type BillFilter } from '../../domain/search/filters';
import type { ListView } from '../../domain/search/listing';

export interface ListChoices {
  view: ListView;
  text: string;
  words: string[];
  filter: BillFilter;
  setView: (view: ListView) => void;
  /** What `setView` does without a search or filter, and with one. Unlike it, these two never change. */
  browse: (view: ListView) => void;
  narrow: (view: ListView) => void;
  setText: (text: string) => void;
  setFilter: (filter: BillFilter) => void;
  clear: () => void;
}

/** The view, the search and the filters. `given` is a filter that another screen hands over, as a new object each time. */
export function useListChoices(
  given: BillFilter | undefined,
  categories: ReadonlyMap<string, Category> | undefined,
): ListChoices {
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<BillFilter>({});
  const [browsed, setBrowsed] = useState<ListView>('open');
  // Search and filters start on all bills. A view can then narrow them, and the one before returns when they are cleared.
  const [narrowed, setNarrowed] = useState<ListView>();

  const setFilter = useCallback((filter: BillFilter) => {
    setChosen(filter);
    setNarrowed(undefined);
  }, []);
  const clear = useCallback(() => {
    setText('');
    setFilter({});
  }, [setFilter]);

  const [taken, setTaken] = useState<BillFilter>();
  if (given && given !== taken) {
    setTaken(given);
    setFilter(given);
    setText('');
  }

  const categoryIsGone = chosen.categoryId !== undefined && categories?.has(chosen.categoryId) === false;
  const seriesIsGone = useSeriesTitle(chosen.seriesId) === null;
  const filter = useMemo(
    () => ({
      ...chosen,
      ...(categoryIsGone && { categoryId: undefined }),
      ...(seriesIsGone && { seriesId: undefined }),
    }),
    [chosen, categoryIsGone, seriesIsGone],
  );

  const words = searchWords(text);
  const isNarrowed = words.length + activeFilters(filter).length > 0;
  if (!isNarrowed && narrowed) setNarrowed(undefined);
  const view = isNarrowed ? (narrowed ?? (filter.recentlyPaid ? 'paid' : 'all')) : browsed;
  return {
    view,
    text,
    words,
    filter,
    setView: isNarrowed ? setNarrowed : setBrowsed,
    browse: setBrowsed,
    narrow: setNarrowed,
    setText,
    setFilter,
    clear,
  };
}
