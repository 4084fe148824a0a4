import { CATEGORY_FIELDS } from '../domain/fieldTables';
import type { Category } from '../domain/records';
import { nameKey } from '../domain/text';
import type { Sql } from './database';
import { selector, upserter } from './table';

export const putCategories = upserter<Category>('categories', CATEGORY_FIELDS, {
  nameKey: ({ name }) => nameKey(name),
});

const select = selector<Category>('categories', CATEGORY_FIELDS);

export function listCategories(sql: Sql): Promise<Category[]> {
  return select(sql, 'ORDER BY rowid');
}

export async function findCategory(sql: Sql, id: string): Promise<Category | undefined> {
  return (await select(sql, 'WHERE id = ?', [id]))[0];
}

/** A series counts as its next bill where none of its stored ones is in the category. */
export async function countBillsIn(sql: Sql, categoryId: string): Promise<number> {
  const [row] = await sql.all<{ count: number }>(
    `SELECT (SELECT count(*) FROM bills WHERE category_id = ?1) + (
       SELECT count(*) FROM series WHERE category_id = ?1
       AND NOT EXISTS (SELECT 1 FROM bills WHERE series_id = series.id AND +category_id = ?1)
     ) AS count`,
    [categoryId],
  );
  return row?.count ?? 0;
}

/** Series move too, or their next bills would have nowhere to go. */
export async function moveBills(sql: Sql, fromId: string, toId: string, at: string): Promise<void> {
  await sql.run('UPDATE bills SET category_id = ?, updated_at = ? WHERE category_id = ?', [toId, at, fromId]);
  await sql.run('UPDATE series SET category_id = ? WHERE category_id = ?', [toId, fromId]);
}

export function removeCategory(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM categories WHERE id = ?', [id]);
}
