import type { Sql } from './database';

function logChanges(table: string, billId: string, removals: boolean): string[] {
  const trigger = (name: string, event: string, when: string, row: string): string =>
    `CREATE TEMP TRIGGER IF NOT EXISTS ${table}_text_${name} AFTER ${event} ON main.${table} WHEN ${when}
     BEGIN INSERT INTO text_changes VALUES (${row}.${billId}); END`;
  return [
    trigger('added', 'INSERT', 'new.search_text IS NOT NULL', 'new'),
    trigger('changed', 'UPDATE OF search_text', 'old.search_text IS NOT new.search_text', 'new'),
    ...(removals ? [trigger('removed', 'DELETE', 'old.search_text IS NOT NULL', 'old')] : []),
  ];
}

const WATCH = [
  'CREATE TEMP TABLE IF NOT EXISTS text_changes (bill_id TEXT NOT NULL)',
  ...logChanges('bills', 'id', false),
  ...logChanges('payments', 'bill_id', true),
  'DELETE FROM text_changes',
  'INSERT INTO text_changes SELECT id FROM bills ORDER BY title',
];

/**
 * Starts a log of the bills whose search text has yet to be read: at first all of them, and then each that changes.
 * It lives in memory, so it costs nothing until search is used, and works on a full disk.
 */
export async function watchSearchTexts(sql: Sql): Promise<void> {
  for (const statement of WATCH) await sql.run(statement);
}

/** No bill is as it was at that entry of the log, as after a restore. */
export async function allTextsChanged(sql: Sql, entry: number): Promise<boolean> {
  const kept = await sql.all(
    'SELECT 1 FROM bills WHERE id NOT IN (SELECT bill_id FROM text_changes WHERE rowid > ?) LIMIT 1',
    [entry],
  );
  return kept.length === 0;
}

export interface ChangedTexts {
  /** Each bill's text, with its payments' references. */
  texts: [billId: string, text: string][];
  /** Null at the end of the log. */
  lastEntry: number | null;
}

export async function textsChangedAfter(sql: Sql, entry: number, limit: number): Promise<ChangedTexts> {
  const [row] = await sql.all<{ texts: string; lastEntry: number | null }>(
    `SELECT max(entry) AS lastEntry, json_group_array(json_array(changed.bill_id, coalesce(search_text, '') || coalesce((
       SELECT ' ' || group_concat(payments.search_text, ' ') FROM payments
       WHERE payments.bill_id = changed.bill_id AND payments.search_text IS NOT NULL
     ), ''))) AS texts
     FROM (SELECT rowid AS entry, bill_id FROM text_changes WHERE rowid > ? ORDER BY rowid LIMIT ?) AS changed
     LEFT JOIN bills ON bills.id = changed.bill_id`,
    [entry, limit],
  );
  return { texts: JSON.parse(row?.texts ?? '[]') as ChangedTexts['texts'], lastEntry: row?.lastEntry ?? null };
}
