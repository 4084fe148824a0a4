import type { Settings } from '../domain/records';
import type { Sql } from './database';
import { selectList, upserter } from './table';

const FIELDS = [
  'currency',
  'remindersEnabled',
  'reminderOffsets',
  'reminderTime',
  'overdueNudge',
  'dueSoonDays',
  'aiEnabled',
  'aiProvider',
  'aiBaseUrl',
  'aiModel',
] as const;

type Flag = 'remindersEnabled' | 'overdueNudge' | 'aiEnabled';
type SettingsRow = Omit<Settings, Flag | 'reminderOffsets'> & Record<Flag, number> & { reminderOffsets: string };

const put = upserter<Settings>('settings', FIELDS, { id: () => 1 });

export function putSettings(sql: Sql, settings: Settings): Promise<void> {
  return put(sql, [settings]);
}

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.all<SettingsRow>(`SELECT ${selectList(FIELDS)} FROM settings`);
  if (!row) throw new Error('The settings row is missing');
  return {
    ...row,
    remindersEnabled: row.remindersEnabled === 1,
    overdueNudge: row.overdueNudge === 1,
    aiEnabled: row.aiEnabled === 1,
    reminderOffsets: JSON.parse(row.reminderOffsets) as number[],
  };
}
