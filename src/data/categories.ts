import type { Category } from '../domain/records';
import { nameKey } from '../domain/text';
import type { Sql } from './database';
import { selectList, upserter } from './table';

const FIELDS = ['id', 'name', 'color', 'builtIn'] as const;

export const putCategories = upserter<Category>('categories', FIELDS, { nameKey: ({ name }) => nameKey(name) });

export async function listCategories(sql: Sql): Promise<Category[]> {
  const rows = await sql.all<Omit<Category, 'builtIn'> & { builtIn: number }>(
    `SELECT ${selectList(FIELDS)} FROM categories ORDER BY rowid`,
  );
  return rows.map((row) => ({ ...row, builtIn: row.builtIn === 1 }));
}

export async function countBillsIn(sql: Sql, categoryId: string): Promise<number> {
  const [row] = await sql.all<{ count: number }>('SELECT count(*) AS count FROM bills WHERE category_id = ?', [
    categoryId,
  ]);
  return row?.count ?? 0;
}

export function moveBills(sql: Sql, fromId: string, toId: string, at: string): Promise<void> {
  return sql.run('UPDATE bills SET category_id = ?, updated_at = ? WHERE category_id = ?', [toId, at, fromId]);
}

export function removeCategory(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM categories WHERE id = ?', [id]);
}
