import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId } from 'react';
import type { Category, Day, Settings } from '../domain/records';
import { loadBill, type BillDetails } from '../services/billDetail';
import type { Ports } from '../services/ports';
import { loadCategories, loadSettings } from '../services/settings';
import { useServices } from './Services';

type Load<T> = (ports: Ports, today: Day, signal: AbortSignal) => Promise<T>;

/** Loaded again after every change. A screen that is out of sight keeps what it has until it is shown. */
export function useRecords<T>(key: readonly unknown[], load: Load<T>, enabled = true): UseQueryResult<T> {
  const { ports, today } = useServices();
  const navigation = useNavigation();
  const client = useQueryClient();
  const queryKey = [...key, today];
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => load(ports, today, signal),
    placeholderData: keepPreviousData,
    // Asked when needed, so that a change of screen does not render the one being left.
    enabled: ({ state }) => enabled && (state.data === undefined || navigation.isFocused()),
  });

  const catchUp = useEffectEvent(() => {
    const state = client.getQueryState(queryKey);
    if (enabled && (state?.status !== 'success' || state.isInvalidated)) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => navigation.addListener('focus', () => catchUp()), [navigation]);
  return query;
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

export function useSettings(): UseQueryResult<Settings> {
  return useRecords(['settings'], loadSettings);
}

export function useCategories(): UseQueryResult<Category[]> {
  return useRecords(['categories'], loadCategories);
}

export function useBill(id: string): UseQueryResult<BillDetails | null> {
  return useRecords(['bill', id], (ports) => loadBill(ports, id));
}
