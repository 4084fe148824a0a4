import { majorUnits } from '../../domain/money/amounts';
import type { Household, Instant } from '../../domain/records';

export const BACKUP_VERSION = 1;

export function writeBackup({ bills, payments, categories, settings }: Household, exportedAt: Instant): string {
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt,
    bills: bills.map((bill) => ({
      ...bill,
      amount: majorUnits(bill.amount),
      paidAmount: majorUnits(bill.paidAmount),
      remaining: undefined,
      lastPaidOn: undefined,
    })),
    payments: payments.map((payment) => ({ ...payment, amount: majorUnits(payment.amount) })),
    categories,
    settings,
  });
}
