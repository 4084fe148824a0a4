import {
  mergeSpellings,
  type PaymentFilter,
  type PaymentGrouping,
  type PaymentLine,
  type PaymentTotal,
} from '../domain/search/paymentFilter';
import { nameKey } from '../domain/text';
import { HAS_PLAN } from './bills';
import type { Sql } from './database';
import { allOf, term, type Selection } from './selection';
import { LISTED, selectItems } from './table';

const COMPANY = 'coalesce(b.company, b.title)';
const KEYS: Record<PaymentGrouping, string> = { categoryId: 'b.category_id', company: COMPANY, method: 'p.method' };
const JOINED = 'payments p JOIN bills b ON b.id = p.bill_id';

/** SQLite ignores case only in ASCII, so the spellings are compared here. */
async function spellingsOf(sql: Sql, company: string): Promise<string[]> {
  const names = await selectItems<string>(sql, `SELECT DISTINCT json_quote(${COMPANY}) AS item FROM bills b`);
  const wanted = nameKey(company);
  return names.filter((name) => nameKey(name) === wanted);
}

export async function paymentsMatching(sql: Sql, filter: PaymentFilter): Promise<Selection> {
  const { from, to, categoryId, company, method, currency } = filter;
  return allOf(
    term('p.paid_on >= ? AND p.paid_on <= ?', from, to),
    method !== undefined && term('p.method = ?', method),
    categoryId !== undefined && term('b.category_id = ?', categoryId),
    currency !== undefined && term('b.currency = ?', currency),
    // As a subquery, so that SQLite starts from the company's few bills and not from every payment.
    company !== undefined &&
      term(
        `p.bill_id IN (SELECT b.id FROM bills b WHERE ${COMPANY} IN (${LISTED}))`,
        JSON.stringify(await spellingsOf(sql, company)),
      ),
  );
}

export function paymentsOfBills(billIds: readonly string[]): Selection {
  return term(`p.bill_id IN (${LISTED})`, JSON.stringify(billIds));
}

/** One total for each currency, or for each key and currency. */
export async function sumPayments(
  sql: Sql,
  { test, params }: Selection,
  by?: PaymentGrouping,
): Promise<PaymentTotal[]> {
  const key = by ? KEYS[by] : `''`;
  const totals = await selectItems<PaymentTotal>(
    sql,
    `SELECT json_object('key', ${key}, 'currency', b.currency, 'amount', sum(p.amount), 'count', count(*)) AS item
     FROM ${JOINED} WHERE ${test} GROUP BY ${by ? `${key}, ` : ''}b.currency`,
    params,
  );
  return by === 'company' ? mergeSpellings(totals) : totals;
}

const LINE = `json_object(
  'id', p.id, 'billId', p.bill_id, 'amount', p.amount, 'paidOn', p.paid_on, 'method', p.method,
  'reference', p.reference, 'automatic', json(iif(p.automatic, 'true', 'false')), 'createdAt', p.created_at,
  'sequence', p.rowid, 'title', b.title, 'company', b.company, 'currency', b.currency, 'categoryId', b.category_id,
  'isEstimate', json(iif(b.is_estimate AND (p.automatic OR p.amount_assumed), 'true', 'false')),
  'dueDate', iif(b.${HAS_PLAN}, NULL, b.due_date),
  'balance', b.amount - (
    SELECT sum(amount) FROM payments INDEXED BY payments_by_bill
    WHERE bill_id = b.id AND (paid_on, created_at, rowid) <= (p.paid_on, p.created_at, p.rowid)
  ))`;
const NEWEST_FIRST = 'ORDER BY p.paid_on DESC, p.created_at DESC, p.rowid DESC';

/** Newest first. A page starts from the line that ended the one before, so a late page costs no more than the first. */
export function paymentLines(
  sql: Sql,
  { test, params }: Selection,
  limit: number,
  after: PaymentLine | null = null,
): Promise<PaymentLine[]> {
  const older = after ? '(p.paid_on, p.created_at, p.rowid) < (?, ?, ?) AND' : '';
  const place = after ? [after.paidOn, after.createdAt, after.sequence] : [];
  return selectItems(
    sql,
    `SELECT ${LINE} AS item FROM ${JOINED} WHERE p.rowid IN (
       SELECT p.rowid FROM ${JOINED} WHERE ${older} ${test} ${NEWEST_FIRST} LIMIT ?
     ) ${NEWEST_FIRST}`,
    [...place, ...params, limit],
  );
}
