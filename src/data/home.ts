import type { Bill, Day } from '../domain/records';
import { type CountedMoney } from './billQueries';
import { IN_DUE_ORDER, IS_OPEN, IS_PAID, selectBills } from './bills';
import type { Sql } from './database';

/** Years of daily arrears, and few enough to look through at once. */
const ARREARS_READ = 2000;

/** The oldest overdue bill of each series, and those outside any. */
export function oldestArrears(sql: Sql, today: Day, limit: number): Promise<Bill[]> {
  const overdue = `SELECT id, series_id, due_date FROM bills WHERE ${IS_OPEN} AND due_date < ? ${IN_DUE_ORDER} LIMIT ${ARREARS_READ}`;
  const oldest = `SELECT id, min(due_date) FROM (${overdue}) GROUP BY series_id, iif(series_id IS NULL, id, '') ORDER BY 2 LIMIT ?`;
  return selectBills(sql, `WHERE id IN (SELECT id FROM (${oldest})) ${IN_DUE_ORDER}`, [today, limit]);
}

export function sumUnseenPayments(sql: Sql): Promise<CountedMoney[]> {
  return sql.all(
    `SELECT currency, sum(payments.amount) AS amount, count(*) AS count
     FROM payments INDEXED BY unseen_payments CROSS JOIN bills ON bills.id = bill_id
     WHERE unseen GROUP BY currency ORDER BY currency`,
  );
}

const PAID_ESTIMATES = `INDEXED BY estimates WHERE is_estimate AND ${IS_PAID}`;

/** Oldest first. */
export function paidEstimates(sql: Sql, limit: number): Promise<Bill[]> {
  return selectBills(sql, `${PAID_ESTIMATES} ${IN_DUE_ORDER} LIMIT ?`, [limit]);
}

export function sumPaidEstimates(sql: Sql): Promise<CountedMoney[]> {
  return sql.all(
    `SELECT currency, sum(amount) AS amount, count(*) AS count FROM bills ${PAID_ESTIMATES} GROUP BY currency ORDER BY currency`,
  );
}
