import { chunks } from '../../domain/collections';
import { searchForm } from '../../domain/search/filters';
import type { SqlDriver } from '../database';

/** Stores the search form of `source` as the search text of the rows that `where` picks. */
async function rewrite(sql: SqlDriver, table: string, source: string, where: string): Promise<void> {
  const [found] = await sql.all<{ list: string }>(
    `SELECT json_group_array(json_array(id, ${source})) AS list FROM ${table} WHERE ${where}`,
  );
  for (const rows of chunks(JSON.parse(found?.list ?? '[]') as [string, string][], 2000)) {
    await sql.run(
      `UPDATE ${table} SET search_text = given.value ->> 1 FROM json_each(?) AS given WHERE ${table}.id = given.value ->> 0`,
      [JSON.stringify(rows.map(([id, text]) => [id, searchForm(text)]))],
    );
  }
}

/** Search ignores hyphens, and looks in payment references too. */
export async function widenSearch(sql: SqlDriver): Promise<void> {
  await sql.exec('ALTER TABLE payments ADD COLUMN search_text TEXT');
  await rewrite(sql, 'payments', 'reference', 'reference IS NOT NULL');
  await rewrite(sql, 'bills', 'search_text', `search_text GLOB '*[-\u00ad\u2010-\u2013\u2212]*'`);
  await sql.exec('CREATE INDEX payment_references ON payments (bill_id, search_text) WHERE search_text IS NOT NULL');
}
