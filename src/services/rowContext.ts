import { listCategories } from '../data/categories';
import type { Sql } from '../data/database';
import { readSettings } from '../data/settings';
import type { Category, Day, Settings } from '../domain/records';

/** What rows need besides their dues. */
export interface RowContext {
  today: Day;
  settings: Settings;
  categories: Category[];
}

export async function readRowContext(sql: Sql, today: Day): Promise<RowContext> {
  const [settings, categories] = await Promise.all([readSettings(sql), listCategories(sql)]);
  return { today, settings, categories };
}
