import { SETTINGS_FIELDS } from '../domain/fieldTables';
import type { Settings } from '../domain/records';
import type { Sql } from './database';
import { selector, upserter } from './table';

const select = selector<Settings>('settings', SETTINGS_FIELDS);
const put = upserter<Settings>('settings', SETTINGS_FIELDS, { id: () => 1 });

export function putSettings(sql: Sql, settings: Settings): Promise<void> {
  return put(sql, [settings]);
}

export async function readSettings(sql: Sql): Promise<Settings> {
  const [settings] = await select(sql, '');
  if (!settings) throw new Error('The settings row is missing');
  return settings;
}
