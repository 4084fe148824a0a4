import { paymentLines, paymentsMatching, sumPayments } from '../data/paymentQueries';
import { readSettings } from '../data/settings';
import { homeFirst } from '../domain/money/currencies';
import {
  ALL_TIME,
  type PaymentFilter,
  type PaymentGrouping,
  type PaymentLine,
  type PaymentTotal,
} from '../domain/search/paymentFilter';
import type { Ports } from './ports';

const PAYMENTS_PER_PAGE = 40;
const RECENT_PAYMENTS = 10;

export interface PaymentPage {
  filter: PaymentFilter;
  /** Newest first. */
  lines: PaymentLine[];
  /** The line after which the next page starts. */
  next: PaymentLine | null;
}

export function loadPaymentPage(
  ports: Ports,
  filter: PaymentFilter,
  after: PaymentLine | null = null,
  limit = PAYMENTS_PER_PAGE,
): Promise<PaymentPage> {
  return ports.db.read(async (sql) => {
    const lines = await paymentLines(sql, await paymentsMatching(sql, filter), limit, after);
    return { filter, lines, next: lines[limit - 1] ?? null };
  });
}

export async function loadRecentPayments(ports: Ports): Promise<PaymentLine[]> {
  return (await loadPaymentPage(ports, ALL_TIME, null, RECENT_PAYMENTS)).lines;
}

export function loadPaymentTotals(ports: Ports, filter: PaymentFilter, by?: PaymentGrouping): Promise<PaymentTotal[]> {
  return ports.db.read(async (sql) => {
    const selection = await paymentsMatching(sql, filter);
    const [totals, settings] = await Promise.all([sumPayments(sql, selection, by), readSettings(sql)]);
    const inOrder = homeFirst(settings.currency);
    return totals.sort((a, b) => inOrder(a.currency, b.currency));
  });
}
