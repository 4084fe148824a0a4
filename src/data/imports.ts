import type { RememberedLayouts } from '../formats/csv/sheet';
import type { Sql } from './database';
import { preference } from './preferences';

export const rememberedLayouts = preference<RememberedLayouts>('importLayouts', []);

/** Differs after any bill is added, edited, paid or deleted. */
export async function billsFingerprint(sql: Sql): Promise<string> {
  return JSON.stringify(
    await sql.all('SELECT count(*), max(updated_at), total(amount), total(paid_amount) FROM bills'),
  );
}
