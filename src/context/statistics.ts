import type { UseQueryResult } from '@tanstack/react-query';
import type { Month } from '../domain/records';
import type { PaymentFilter, PaymentGrouping, PaymentLine, PaymentTotal } from '../domain/search/paymentFilter';
import type { PriceRise } from '../domain/statistics/priceRises';
import { loadPaymentPage, loadPaymentTotals, loadRecentPayments, type PaymentPage } from '../services/paymentList';
import { loadPriceRises, loadStatistics, type Statistics } from '../services/statistics';
import { usePages, useRecords, type Pages } from './queries';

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

export function usePayments(filter: PaymentFilter): Pages<PaymentPage> {
  return usePages<PaymentPage>(['payments', filter], (ports, _, after) => loadPaymentPage(ports, filter, after), 0);
}
