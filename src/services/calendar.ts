import { listCategories } from '../data/categories';
import type { Sql } from '../data/database';
import { dueReader, type DueQuery, type DueReader } from '../data/dues';
import { readSettings } from '../data/settings';
import { sumOf } from '../domain/collections';
import type { Due } from '../domain/dues/dues';
import type { DueTotal } from '../domain/dues/totals';
import type { Category, Day, Settings } from '../domain/records';
import type { Ports } from './ports';

export type { DueQuery };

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

/** The first dues of a range, with the count and totals of them all. */
export interface DuePage {
  dues: Due[];
  count: number;
  totals: DueTotal[];
}

async function readPage(reader: DueReader, query: DueQuery, limit: number): Promise<DuePage> {
  const [dues, totals] = await Promise.all([reader.list(query, limit), reader.totals(query)]);
  return { dues, totals, count: sumOf(totals, ({ count }) => count) };
}

/** The dues behind a total. */
export function loadDues(ports: Ports, query: DueQuery, limit: number, today: Day): Promise<DuePage & RowContext> {
  return ports.db.read(async (sql) => {
    const [page, context] = await Promise.all([
      readPage(dueReader(sql, query, today), query, limit),
      readRowContext(sql, today),
    ]);
    return { ...page, ...context };
  });
}
