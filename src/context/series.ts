import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Series } from '../domain/records';
import type { ReviewItem } from '../domain/series/review';
import { nameKey } from '../domain/text';
import { latestCatchUp, type CatchUp } from '../services/catchUp';
import { loadReview } from '../services/review';
import { loadRunningTitles, loadSeries, type SeriesDetails } from '../services/seriesDetail';
import { useRecords } from './queries';
import { useServices } from './Services';

export function useSeries(id: string): UseQueryResult<SeriesDetails | null> {
  return useRecords(['series', id], (ports, today) => loadSeries(ports, id, today));
}

export function useRunningNamesake(title: string): Pick<Series, 'id' | 'title' | 'amount' | 'currency'> | undefined {
  return useRecords(['runningTitles'], loadRunningTitles, title !== '').data?.get(nameKey(title));
}

export function useLatestCatchUp(): CatchUp | undefined {
  const { ports } = useServices();
  return useSyncExternalStore(
    (notify) => ports.changes.subscribe(notify),
    () => latestCatchUp(ports),
  );
}

export function useReview(): UseQueryResult<ReviewItem[]> {
  return useRecords(['review'], loadReview);
}
