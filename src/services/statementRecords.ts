import { attachmentsOfBills } from '../data/attachments';
import { findBills } from '../data/bills';
import { listCategories } from '../data/categories';
import type { Sql } from '../data/database';
import { paymentLines, paymentsMatching, paymentsOfBills, sumPayments } from '../data/paymentQueries';
import { billsOfSeries, findSeries } from '../data/series';
import { readSettings } from '../data/settings';
import { groupBy, sumOf } from '../domain/collections';
import { homeFirst } from '../domain/money/currencies';
import { problem, type Problem } from '../domain/problems';
import type { Attachment, Bill, Category, Day, Series } from '../domain/records';
import type { PaymentFilter, PaymentLine } from '../domain/search/paymentFilter';
import { yearOf } from '../domain/statistics/months';
import { billedOn } from '../formats/statement/billAccount';
import type { Ports } from './ports';

/** About 150 pages, which a phone lays out in one go. */
const MOST_LINES = 5000;

export type StatementSubject = { billId: string } | { seriesId: string; year?: number } | { filter: PaymentFilter };

interface BillsCovered {
  series: Series | undefined;
  bills: Bill[];
  /** Open bills from before the chosen year. */
  earlier: Bill[];
  /** The years in which the series has bills, latest first. */
  years: number[];
}

export interface StatementRecords extends BillsCovered {
  subject: StatementSubject;
  today: Day;
  /** The household's own first. Empty when there is nothing to state. */
  currencies: string[];
  categories: Category[];
  /** Oldest first, and receipts likewise. */
  lines: PaymentLine[];
  receipts: Attachment[];
  /** Set when there is too much for one statement. No line is read then. */
  refusal: Problem | null;
}

async function billsCovered(sql: Sql, subject: StatementSubject): Promise<BillsCovered> {
  if (!('seriesId' in subject)) {
    const bills = 'billId' in subject ? await findBills(sql, [subject.billId]) : [];
    return { series: undefined, bills, earlier: [], years: [] };
  }
  const { seriesId, year } = subject;
  const [[series], all] = await Promise.all([findSeries(sql, [seriesId]), billsOfSeries(sql, [seriesId])]);
  const byYear = groupBy(all, (bill) => yearOf(billedOn(bill)));
  return {
    series,
    bills: year ? (byYear.get(year) ?? []) : all,
    earlier: year ? all.filter((bill) => bill.remaining > 0 && yearOf(billedOn(bill)) < year) : [],
    years: [...byYear.keys()].sort((a, b) => b - a),
  };
}

export function loadStatementRecords(ports: Ports, subject: StatementSubject, today: Day): Promise<StatementRecords> {
  return ports.db.read(async (sql) => {
    const covered = await billsCovered(sql, subject);
    const selection =
      'filter' in subject
        ? await paymentsMatching(sql, subject.filter)
        : paymentsOfBills(covered.bills.map(({ id }) => id));
    const [totals, categories, settings] = await Promise.all([
      sumPayments(sql, selection),
      listCategories(sql),
      readSettings(sql),
    ]);
    const length = covered.bills.length + sumOf(totals, ({ count }) => count);
    const refusal = length > MOST_LINES ? problem('statement.tooLong', { lines: length, limit: MOST_LINES }) : null;

    const lines = refusal ? [] : (await paymentLines(sql, selection, MOST_LINES)).reverse();
    const attachments = await attachmentsOfBills(sql, [...new Set(lines.map(({ billId }) => billId))]);
    const byPayment = groupBy(attachments, ({ paymentId }) => paymentId);
    const found = [...covered.bills, ...covered.earlier, ...totals].map(({ currency }) => currency);
    return {
      ...covered,
      subject,
      today,
      currencies: [...new Set(found)].sort(homeFirst(settings.currency)),
      categories,
      lines,
      receipts: lines.flatMap(({ id }) => byPayment.get(id) ?? []),
      refusal,
    };
  });
}
