import { pick } from '../domain/collections';
import { BILL_FIELDS, PAYMENT_FIELDS } from '../domain/fieldTables';
import { EXPORTED_BILL_FIELDS, EXPORTED_COLUMNS, type Exported } from '../formats/csv/export';
import { IN_DUE_ORDER } from './bills';
import { listCategories } from './categories';
import type { Sql } from './database';
import { AS_ENTERED } from './payments';
import { allSeries } from './series';
import { selector } from './table';

const selectBills = selector<Exported['bills'][number]>('bills', pick(BILL_FIELDS, EXPORTED_BILL_FIELDS));
const selectPayments = selector<Exported['payments'][number]>(
  'payments',
  pick(PAYMENT_FIELDS, EXPORTED_COLUMNS.payments),
);

/** Only the fields that CSV has, which are about half of what is stored. */
export async function readExported(sql: Sql): Promise<Exported> {
  const [bills, payments, series, categories] = await Promise.all([
    selectBills(sql, IN_DUE_ORDER),
    selectPayments(sql, AS_ENTERED),
    allSeries(sql),
    listCategories(sql),
  ]);
  return { bills, payments, series, categories };
}
