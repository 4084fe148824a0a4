import type { Money } from '../domain/money/amounts';
import type { Bill } from '../domain/records';
import { HAS_PLAN, IN_DUE_ORDER, IS_OPEN, selectBills } from './bills';
import type { Sql } from './database';

export interface CountedMoney extends Money {
  count: number;
}

export function openPlans(sql: Sql): Promise<Bill[]> {
  return selectBills(sql, `INDEXED BY bills_with_plan WHERE ${HAS_PLAN} AND ${IS_OPEN}`);
}

export function sumUnseenPayments(sql: Sql): Promise<CountedMoney[]> {
  return sql.all(
    `SELECT currency, sum(payments.amount) AS amount, count(*) AS count
     FROM payments INDEXED BY unseen_payments CROSS JOIN bills ON bills.id = bill_id
     WHERE unseen GROUP BY currency ORDER BY currency`,
  );
}

const PAID_ESTIMATES = `INDEXED BY estimates WHERE is_estimate AND status = 'paid'`;

/** Oldest first. */
export function paidEstimates(sql: Sql, limit: number): Promise<Bill[]> {
  return selectBills(sql, `${PAID_ESTIMATES} ${IN_DUE_ORDER} LIMIT ?`, [limit]);
}

export function sumPaidEstimates(sql: Sql): Promise<CountedMoney[]> {
  return sql.all(
    `SELECT currency, sum(amount) AS amount, count(*) AS count FROM bills ${PAID_ESTIMATES} GROUP BY currency ORDER BY currency`,
  );
}
