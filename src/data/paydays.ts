import { PAYDAY_FIELDS } from '../domain/fieldTables';
import type { Payday } from '../domain/records';
import type { Sql } from './database';
import { preference } from './preferences';
import { removeRows, selector, upserter } from './table';

const select = selector<Payday>('paydays', PAYDAY_FIELDS);
export const putPaydays = upserter<Payday>('paydays', PAYDAY_FIELDS);

export function listPaydays(sql: Sql): Promise<Payday[]> {
  return select(sql, 'ORDER BY rowid');
}

export function removePayday(sql: Sql, id: string): Promise<void> {
  return removeRows(sql, 'paydays', [id]);
}

/** Home offers paydays until one is saved or the offer is dismissed. */
export const paydayOfferAnswered = preference('paydayOfferAnswered', false);
