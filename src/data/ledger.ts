import { earlierOf, FIRST_DAY } from '../domain/calendar/days';
import type { Changes, LedgerRecords } from '../domain/ledger/ledger';
import type { LastMethods } from '../domain/ledger/methods';
import { removed, type Difference } from '../domain/ledger/tracked';
import type { Day, Method } from '../domain/records';
import { periodOf } from '../domain/series/periods';
import { attachmentsOfBills, putAttachments } from './attachments';
import { putBills, selectBills } from './bills';
import type { Sql } from './database';
import { putPayments, selectPayments } from './payments';
import { putSeries, selectSeries } from './series';
import { LISTED, removeRows } from './table';

/** What an action names. Their series come too, from the earliest named bill or else from the latest one. */
export interface LedgerScope {
  billIds?: readonly string[];
  paymentIds?: readonly string[];
  seriesIds?: readonly string[];
  /** Every bill of those series. */
  withHistory?: boolean;
}

const NAMED = `id IN (${LISTED} UNION SELECT bill_id FROM payments WHERE id IN (${LISTED}))`;

const FROM_THE_ONE_BEFORE = `
  SELECT later.id FROM json_each(?) start CROSS JOIN bills later
  WHERE later.series_id = start.value ->> 0 AND later.period >= coalesce(
    (SELECT max(period) FROM bills WHERE series_id = start.value ->> 0 AND period < start.value ->> 1), '')`;

export async function lastMethods(sql: Sql, seriesIds: readonly string[]): Promise<LastMethods> {
  const rows = await sql.all<{ id: string | null; method: Method | null }>(
    `SELECT value AS id, (
       SELECT method FROM bills CROSS JOIN payments ON bill_id = bills.id WHERE series_id = value AND NOT method_assumed
       ORDER BY period DESC, payments.rowid DESC LIMIT 1
     ) AS method FROM json_each(?)
     UNION ALL SELECT NULL, (SELECT method FROM payments WHERE NOT method_assumed ORDER BY rowid DESC LIMIT 1)`,
    [JSON.stringify(seriesIds)],
  );
  return new Map(rows.map(({ id, method }) => [id, method]));
}

export async function readLedger(
  sql: Sql,
  { billIds = [], paymentIds = [], seriesIds = [], withHistory }: LedgerScope,
): Promise<LedgerRecords> {
  const ids = [JSON.stringify(billIds), JSON.stringify(paymentIds)];
  const [named, series] = await Promise.all([
    selectBills(sql, `WHERE ${NAMED}`, ids),
    selectSeries(sql, `WHERE id IN (${LISTED} UNION SELECT series_id FROM bills WHERE ${NAMED})`, [
      JSON.stringify(seriesIds),
      ...ids,
    ]),
  ]);
  const starts = new Map<string | null, Day>(
    series.map(({ id, nextPeriod }) => [id, withHistory ? FIRST_DAY : nextPeriod]),
  );
  for (const bill of named) {
    const start = starts.get(bill.seriesId);
    if (start) starts.set(bill.seriesId, earlierOf(start, periodOf(bill)));
  }
  const inSeries =
    series.length > 0
      ? await selectBills(sql, `WHERE id IN (${FROM_THE_ONE_BEFORE})`, [JSON.stringify([...starts])])
      : [];
  const bills = [...named.filter(({ seriesId }) => seriesId === null), ...inSeries];
  const loadedIds = bills.map(({ id }) => id);
  const [payments, attachments, methods] = await Promise.all([
    selectPayments(sql, `WHERE bill_id IN (${LISTED}) ORDER BY created_at, rowid`, [JSON.stringify(loadedIds)]),
    attachmentsOfBills(sql, loadedIds),
    lastMethods(
      sql,
      series.map(({ id }) => id),
    ),
  ]);
  return { series, bills, payments, attachments, methods };
}

function removedIds(difference: Difference<{ id: string }>): string[] {
  return removed(difference).map(({ id }) => id);
}

export async function storeChanges(sql: Sql, { series, bills, payments, attachments }: Changes): Promise<void> {
  await removeRows(sql, 'attachments', removedIds(attachments));
  await removeRows(sql, 'payments', removedIds(payments));
  await removeRows(sql, 'bills', removedIds(bills));
  await putSeries(sql, series.after);
  await putBills(sql, bills.after);
  await removeRows(sql, 'series', removedIds(series));
  await putPayments(sql, payments.after);
  await putAttachments(sql, attachments.after);
}
