import { groupBy } from '../domain/collections';
import {
  BILL_FIELDS,
  CATEGORY_FIELDS,
  fieldNames,
  PAYDAY_FIELDS,
  PAYMENT_FIELDS,
  SERIES_FIELDS,
  SETTINGS_FIELDS,
  type FieldRule,
  type FieldTable,
} from '../domain/fieldTables';
import type { Bill, Category, Payday, Payment, Series, Settings } from '../domain/records';
import { seriesFromChains } from '../domain/series/upgrade';
import { HEAD_FIELDS, type Records } from '../formats/backup/schema';
import type { Sql, SqlValue } from './database';

// A restore point's rows are copied inside SQLite and come back unchecked, so no limit on files applies to them.

const TABLES = ['bills', 'payments', 'series', 'paydays', 'categories', 'settings', 'device_state'];
const ROWS_PER_PART = 5000;

/** The tables that this version of the file has, each with its columns. */
export async function tableColumns(sql: Sql): Promise<Map<string, string[]>> {
  const found = await sql.all<{ source: string; name: string }>(
    `SELECT given.value AS source, info.name FROM json_each(?) given, pragma_table_info(given.value) info
     WHERE info.name <> 'search_text'`,
    [JSON.stringify(TABLES)],
  );
  const tables = [...groupBy(found, ({ source }) => source)];
  return new Map(tables.map(([table, columns]) => [table, columns.map(({ name }) => name)]));
}

export async function copyTables(sql: Sql, pointId: number, tables: Map<string, string[]>): Promise<void> {
  for (const [table, columns] of tables) {
    const [end] = await sql.all<{ last: number | null }>(`SELECT max(rowid) AS last FROM ${table}`);
    for (let after = 0; after < (end?.last ?? 0); after += ROWS_PER_PART) {
      await sql.run(
        `INSERT INTO restore_point_parts (point_id, source, columns, content)
         SELECT ?, ?, ?, json_group_array(json_array(${columns.join(', ')})) FROM ${table} WHERE rowid > ? AND rowid <= ?`,
        [pointId, table, columns.join(), after, after + ROWS_PER_PART],
      );
    }
  }
}

function fieldValue({ kind, absent }: FieldRule<unknown>, stored: SqlValue | undefined): unknown {
  if (stored === undefined) return absent;
  if (kind === 'flag') return stored === 1;
  return kind !== 'text' && typeof stored === 'string' ? JSON.parse(stored) : stored;
}

async function copiedRows<Row>(sql: Sql, pointId: number, table: string, rules: FieldTable<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  for (let after = 0; ;) {
    const [part] = await sql.all<{ id: number; columns: string; content: string }>(
      'SELECT id, columns, content FROM restore_point_parts WHERE id > ? AND point_id = ? AND source = ? ORDER BY id LIMIT 1',
      [after, pointId, table],
    );
    if (!part) return rows;
    after = part.id;
    const columns = part.columns.replaceAll('_', '').split(',');
    const places = fieldNames(rules).map((field) => ({ field, place: columns.indexOf(field.toLowerCase()) }));
    for (const values of JSON.parse(part.content) as SqlValue[][]) {
      const row: Record<string, unknown> = {};
      for (const { field, place } of places) row[field] = fieldValue(rules[field], values[place]);
      rows.push(row as Row);
    }
  }
}

/** What a point holds: its records, the text of a safety copy made by version 1.0, or nothing if it is gone. */
export async function readSnapshot(sql: Sql, pointId: number): Promise<Records | string | undefined> {
  const read = <Row>(table: string, rules: FieldTable<Row>): Promise<Row[]> => copiedRows(sql, pointId, table, rules);
  const [settings] = await read<Settings>('settings', SETTINGS_FIELDS);
  if (!settings) {
    const [copy] = await sql.all<{ content: string }>(
      `SELECT content FROM restore_point_parts WHERE point_id = ? AND source = 'backup'`,
      [pointId],
    );
    return copy?.content;
  }

  const bills = await read<Bill & { seriesDay: number }>('bills', {
    ...BILL_FIELDS,
    seriesDay: { kind: 'count', most: 31 },
  });
  const [state] = await read<Pick<Records, 'caughtUpOn'>>('device_state', { caughtUpOn: HEAD_FIELDS.caughtUpOn });
  return {
    // Only the bills of version 1 have a day of their own.
    ...(bills[0]?.seriesDay ? seriesFromChains(bills) : { bills, series: await read<Series>('series', SERIES_FIELDS) }),
    payments: await read<Payment>('payments', PAYMENT_FIELDS),
    paydays: await read<Payday>('paydays', PAYDAY_FIELDS),
    categories: await read<Category>('categories', CATEGORY_FIELDS),
    settings,
    caughtUpOn: state?.caughtUpOn ?? null,
  };
}
