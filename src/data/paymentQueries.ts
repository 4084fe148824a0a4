import {
  mergeSpellings,
  type PaymentFilter,
  type PaymentGrouping,
  type PaymentLine,
  type PaymentTotal,
} from '../domain/search/paymentFilter';
import { nameKey } from '../domain/text';
import { HAS_PLAN } from './bills';
import type { Sql, SqlValue } from './database';
import { LISTED } from './table';

export interface PaymentSelection {
  where: string;
  params: SqlValue[];
}

const COMPANY = 'coalesce(b.company, b.title)';
const KEYS: Record<PaymentGrouping, string> = { categoryId: 'b.category_id', company: COMPANY, method: 'p.method' };
const JOINED = 'payments p JOIN bills b ON b.id = p.bill_id';

/** Runs a query whose one column is a JSON `item`. One text crosses from SQLite several times faster than rows do. */
export async function selectItems<Item>(sql: Sql, query: string, params: readonly SqlValue[] = []): Promise<Item[]> {
  const [row] = await sql.all<{ list: string }>(`SELECT json_group_array(json(item)) AS list FROM (${query})`, params);
  return JSON.parse(row?.list ?? '[]') as Item[];
}

/** SQLite ignores case only in ASCII, so the spellings are compared here. */
async function spellingsOf(sql: Sql, company: string): Promise<string[]> {
  const names = await selectItems<string>(sql, `SELECT DISTINCT json_quote(${COMPANY}) AS item FROM bills b`);
  const wanted = nameKey(company);
  return names.filter((name) => nameKey(name) === wanted);
}

export async function paymentsMatching(sql: Sql, filter: PaymentFilter): Promise<PaymentSelection> {
  const { from, to, categoryId, company, method, currency } = filter;
  const terms: [string, string | undefined][] = [
    ['p.paid_on >= ?', from],
    ['p.paid_on <= ?', to],
    ['p.method = ?', method],
    ['b.category_id = ?', categoryId],
    ['b.currency = ?', currency],
    // As a subquery, so that SQLite starts from the company's few bills and not from every payment.
    [
      `p.bill_id IN (SELECT b.id FROM bills b WHERE ${COMPANY} IN (${LISTED}))`,
      company === undefined ? undefined : JSON.stringify(await spellingsOf(sql, company)),
    ],
  ];
  const used = terms.filter((term): term is [string, string] => term[1] !== undefined);
  return { where: used.map(([term]) => term).join(' AND '), params: used.map(([, value]) => value) };
}

export function paymentsOfBills(billIds: readonly string[]): PaymentSelection {
  return { where: `p.bill_id IN (${LISTED})`, params: [JSON.stringify(billIds)] };
}

/** One total for each currency, or for each key and currency. */
export async function sumPayments(
  sql: Sql,
  { where, params }: PaymentSelection,
  by?: PaymentGrouping,
): Promise<PaymentTotal[]> {
  const key = by ? KEYS[by] : `''`;
  const totals = await selectItems<PaymentTotal>(
    sql,
    `SELECT json_object('key', ${key}, 'currency', b.currency, 'amount', sum(p.amount), 'count', count(*)) AS item
     FROM ${JOINED} WHERE ${where} GROUP BY b.currency, ${key}`,
    params,
  );
  return by === 'company' ? mergeSpellings(totals) : totals;
}

const LINE = `json_object(
  'id', p.id, 'billId', p.bill_id, 'amount', p.amount, 'paidOn', p.paid_on, 'method', p.method,
  'reference', p.reference, 'automatic', json(iif(p.automatic, 'true', 'false')), 'createdAt', p.created_at,
  'sequence', p.rowid, 'title', b.title, 'company', b.company, 'currency', b.currency, 'categoryId', b.category_id,
  'isEstimate', json(iif(b.is_estimate, 'true', 'false')), 'dueDate', iif(b.${HAS_PLAN}, NULL, b.due_date),
  'balance', b.amount - (
    SELECT sum(amount) FROM payments INDEXED BY payments_by_bill
    WHERE bill_id = b.id AND (paid_on, created_at, rowid) <= (p.paid_on, p.created_at, p.rowid)
  ))`;
const NEWEST_FIRST = 'ORDER BY p.paid_on DESC, p.created_at DESC, p.rowid DESC';

/** Newest first. A page starts from the line that ended the one before, so a late page costs no more than the first. */
export function paymentLines(
  sql: Sql,
  { where, params }: PaymentSelection,
  limit: number,
  after: PaymentLine | null = null,
): Promise<PaymentLine[]> {
  const older = after ? '(p.paid_on, p.created_at, p.rowid) < (?, ?, ?) AND' : '';
  const place = after ? [after.paidOn, after.createdAt, after.sequence] : [];
  return selectItems(
    sql,
    `SELECT ${LINE} AS item FROM ${JOINED} WHERE p.rowid IN (
       SELECT p.rowid FROM ${JOINED} WHERE ${older} ${where} ${NEWEST_FIRST} LIMIT ?
     ) ${NEWEST_FIRST}`,
    [...place, ...params, limit],
  );
}
