import type { Household } from '../domain/records';
import { allBills, putBills } from './bills';
import { listCategories, putCategories } from './categories';
import type { Sql } from './database';
import { listPaydays } from './paydays';
import { allPayments, putPayments } from './payments';
import { allSeries, putSeries, readCaughtUpOn } from './series';
import { readSettings } from './settings';
import type { OnRows } from './table';

export interface RecordCounts {
  bills: number;
  payments: number;
  receipts: number;
}

export async function countRecords(sql: Sql): Promise<RecordCounts> {
  const [counts = { bills: 0, payments: 0, receipts: 0 }] = await sql.all<RecordCounts>(
    `SELECT (SELECT count(*) FROM bills) AS bills, (SELECT count(*) FROM payments) AS payments,
       (SELECT count(*) FROM attachments) AS receipts`,
  );
  return counts;
}

export async function hasBills(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM bills LIMIT 1')).length > 0;
}

/** Children first, so that it works with foreign keys on too. */
export function removeAllRecords(sql: Sql): Promise<void> {
  const tables = ['attachments', 'scheduled_reminders', 'payments', 'bills', 'series', 'paydays', 'categories'];
  return sql.exec(tables.map((table) => `DELETE FROM ${table}`).join(';'));
}

export async function readHousehold(sql: Sql): Promise<Household> {
  return {
    caughtUpOn: await readCaughtUpOn(sql),
    series: await allSeries(sql),
    paydays: await listPaydays(sql),
    bills: await allBills(sql),
    payments: await allPayments(sql),
    categories: await listCategories(sql),
    settings: await readSettings(sql),
  };
}

export async function putRecords(
  sql: Sql,
  { categories, series, bills, payments }: Pick<Household, 'categories' | 'series' | 'bills' | 'payments'>,
  onRows?: OnRows,
): Promise<void> {
  await putCategories(sql, categories);
  await putSeries(sql, series);
  await putBills(sql, bills, onRows);
  await putPayments(sql, payments, onRows);
}

/** For work on most of the rows: an index is built afresh faster than it is kept up to date row by row. */
export async function withoutIndexes(sql: Sql, work: () => Promise<void>): Promise<void> {
  const indexes = await sql.all<{ name: string; definition: string }>(
    `SELECT name, sql AS definition FROM sqlite_schema
     WHERE type = 'index' AND tbl_name IN ('bills', 'payments') AND sql IS NOT NULL ORDER BY rowid`,
  );
  await sql.exec(indexes.map(({ name }) => `DROP INDEX ${name}`).join(';'));
  await work();
  await sql.exec(indexes.map(({ definition }) => definition).join(';'));
}
