import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Month } from '../domain/records';
import type { PaymentFilter, PaymentGrouping, PaymentLine, PaymentTotal } from '../domain/search/paymentFilter';
import type { PriceRise } from '../domain/statistics/priceRises';
import { loadPaymentPage, loadPaymentTotals, loadRecentPayments, type PaymentPage } from '../services/paymentList';
import type { Ports } from '../services/ports';
import { loadPriceRises, loadStatistics, type Statistics } from '../services/statistics';
import { prefetchRecords, usePages, useRecords, type Pages } from './queries';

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

async function loadTotals(ports: Ports, filter: PaymentFilter, by?: PaymentGrouping): Promise<PaymentTotals> {
  return { filter, by, totals: await loadPaymentTotals(ports, filter, by) };
}

const totalsKey = (filter: PaymentFilter, by?: PaymentGrouping): unknown[] => ['paymentTotals', filter, by];

export function usePaymentTotals(filter: PaymentFilter, by?: PaymentGrouping): UseQueryResult<PaymentTotals> {
  return useRecords(totalsKey(filter, by), (ports) => loadTotals(ports, filter, by));
}

export function usePayments(filter: PaymentFilter): Pages<PaymentPage> {
  const client = useQueryClient();
  return usePages<PaymentPage>(
    ['payments', filter],
    (ports, today, after) => {
      const page = loadPaymentPage(ports, filter, after);
      // Next in the queue, so that SQLite adds up while the first rows are drawn.
      if (!after) prefetchRecords(client, totalsKey(filter), () => loadTotals(ports, filter), ports, today);
      return page;
    },
    0,
  );
}
