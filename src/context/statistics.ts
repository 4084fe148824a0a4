import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Category, Month } from '../domain/records';
import type { PaymentFilter, PaymentGrouping, PaymentLine, PaymentTotal } from '../domain/search/paymentFilter';
import type { PriceRise } from '../domain/statistics/priceRises';
import { loadPayments, loadPaymentTotals, loadRecentPayments, PAYMENTS_PER_PAGE } from '../services/paymentList';
import { loadPriceRises, loadStatistics, type Statistics } from '../services/statistics';
import { useCategories, useRecords } from './queries';
import { useServices } from './Services';

export type CategoriesById = ReadonlyMap<string, Category>;

/** Undefined until they have loaded. */
export function useCategoriesById(): CategoriesById | undefined {
  const { data, error } = useCategories();
  if (error) throw error;
  return useMemo(() => data && new Map(data.map((category) => [category.id, category])), [data]);
}

export function useStatistics(month: Month): UseQueryResult<Statistics> {
  return useRecords(['statistics', month], (ports, today) => loadStatistics(ports, month, today));
}

export function usePriceRises(): UseQueryResult<PriceRise[]> {
  return useRecords(['priceRises'], loadPriceRises);
}

export function useRecentPayments(): UseQueryResult<PaymentLine[]> {
  return useRecords(['recentPayments'], loadRecentPayments);
}

/** With the question that they answer, since the last answer stays on screen while the next one loads. */
export interface PaymentTotals {
  filter: PaymentFilter;
  by: PaymentGrouping | undefined;
  totals: PaymentTotal[];
}

export function usePaymentTotals(filter: PaymentFilter, by?: PaymentGrouping): UseQueryResult<PaymentTotals> {
  return useRecords(['paymentTotals', filter, by], async (ports) => ({
    filter,
    by,
    totals: await loadPaymentTotals(ports, filter, by),
  }));
}

const joinPages = ({ pages }: { pages: PaymentLine[][] }): PaymentLine[] => pages.flat();

export function usePayments(filter: PaymentFilter): UseInfiniteQueryResult<PaymentLine[]> {
  const { ports } = useServices();
  return useInfiniteQuery({
    queryKey: ['payments', filter],
    queryFn: ({ pageParam }) => loadPayments(ports, filter, pageParam),
    initialPageParam: undefined as PaymentLine | undefined,
    getNextPageParam: (page) => page[PAYMENTS_PER_PAGE - 1],
    select: joinPages,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
}
