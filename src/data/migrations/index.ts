import type { SqlDriver } from '../database';
import { createRecords } from './001-records';
import { addSeries } from './002-series';
import { addRestorePoints } from './003-restore-points';
import { indexOwnReminders } from './004-reminders';
import { widenSearch } from './005-search';

export type Migration = (sql: SqlDriver) => Promise<void>;

/** Entry N takes a database from version N to N + 1. A released entry is never edited. */
export const MIGRATIONS: readonly Migration[] = [
  createRecords,
  addSeries,
  addRestorePoints,
  indexOwnReminders,
  widenSearch,
];
