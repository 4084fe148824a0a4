import { PAYDAY_FIELDS } from '../domain/fieldTables';
import type { Payday } from '../domain/records';
import type { Sql } from './database';
import { selector, upserter } from './table';

const select = selector<Payday>('paydays', PAYDAY_FIELDS);
export const putPaydays = upserter<Payday>('paydays', PAYDAY_FIELDS);

export function listPaydays(sql: Sql): Promise<Payday[]> {
  return select(sql, 'ORDER BY rowid');
}
