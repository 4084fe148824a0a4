import { selection, sumBills, sumByCategory } from '../data/billQueries';
import { findBills } from '../data/bills';
import { listCategories } from '../data/categories';
import { hasBills } from '../data/household';
import { latestPayments } from '../data/payments';
import { readSettings } from '../data/settings';
import type { Bill, Category, Day, Month, Payment } from '../domain/records';
import { UPCOMING_DAYS } from '../domain/search/filters';
import { statisticsByCurrency, type CurrencyStatistics } from '../domain/statistics';
import type { Ports } from './ports';

const RECENT_PAYMENTS = 10;

export interface Statistics {
  month: Month;
  isEmpty: boolean;
  currencies: CurrencyStatistics[];
  categories: Category[];
  recent: { payment: Payment; bill: Bill }[];
}

export function loadStatistics(ports: Ports, month: Month, today: Day): Promise<Statistics> {
  return ports.db.read(async (sql) => {
    const [overdueSums, upcomingSums, monthSums, payments, any, settings, categories] = await Promise.all([
      sumBills(sql, selection({ dueWindow: 'overdue' }, today), 'remaining'),
      sumBills(sql, selection({ dueWindow: UPCOMING_DAYS }, today), 'remaining'),
      sumByCategory(sql, selection({ month }, today)),
      latestPayments(sql, RECENT_PAYMENTS),
      hasBills(sql),
      readSettings(sql),
      listCategories(sql),
    ]);
    const bills = await findBills(
      sql,
      payments.map(({ billId }) => billId),
    );
    return {
      month,
      isEmpty: !any,
      currencies: statisticsByCurrency(
        { overdue: overdueSums, upcoming: upcomingSums, month: monthSums },
        settings.currency,
      ),
      categories,
      recent: payments.flatMap((payment) =>
        bills.filter(({ id }) => id === payment.billId).map((bill) => ({ payment, bill })),
      ),
    };
  });
}
