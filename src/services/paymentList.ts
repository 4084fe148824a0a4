import { paymentLines, paymentsMatching, sumPayments } from '../data/paymentQueries';
import { readSettings } from '../data/settings';
import {
  ALL_TIME,
  type PaymentFilter,
  type PaymentGrouping,
  type PaymentLine,
  type PaymentTotal,
} from '../domain/search/paymentFilter';
import { homeFirst } from '../domain/statistics/byCurrency';
import type { Ports } from './ports';

export const PAYMENTS_PER_PAGE = 40;
const RECENT_PAYMENTS = 10;

/** Newest first, from the line after `after`. */
export function loadPayments(
  ports: Ports,
  filter: PaymentFilter,
  after?: PaymentLine,
  limit = PAYMENTS_PER_PAGE,
): Promise<PaymentLine[]> {
  return ports.db.read(async (sql) => paymentLines(sql, await paymentsMatching(sql, filter), limit, after));
}

export function loadRecentPayments(ports: Ports): Promise<PaymentLine[]> {
  return loadPayments(ports, ALL_TIME, undefined, RECENT_PAYMENTS);
}

export function loadPaymentTotals(ports: Ports, filter: PaymentFilter, by?: PaymentGrouping): Promise<PaymentTotal[]> {
  return ports.db.read(async (sql) => {
    const selection = await paymentsMatching(sql, filter);
    const [totals, settings] = await Promise.all([sumPayments(sql, selection, by), readSettings(sql)]);
    const inOrder = homeFirst(settings.currency);
    return totals.sort((a, b) => inOrder(a.currency, b.currency));
  });
}
