import { decimalText } from '../../domain/money/amounts';
import type { Bill, Category, Payment } from '../../domain/records';
import { BILL_COLUMNS, PAYMENT_COLUMNS } from './columns';
import { writeCsv } from './syntax';

export function billsCsv(bills: readonly Bill[], categories: readonly Category[]): string {
  const names = new Map(categories.map(({ id, name }) => [id, name]));
  const rows = bills.map((bill) =>
    BILL_COLUMNS.map((column) => {
      if (column === 'amount') return decimalText(bill.amount);
      return (column === 'category' ? names.get(bill.categoryId) : bill[column]) ?? '';
    }),
  );
  return writeCsv([BILL_COLUMNS, ...rows]);
}

export function paymentsCsv(payments: readonly Payment[]): string {
  const rows = payments.map((payment) =>
    PAYMENT_COLUMNS.map((column) => (column === 'amount' ? decimalText(payment.amount) : (payment[column] ?? ''))),
  );
  return writeCsv([PAYMENT_COLUMNS, ...rows]);
}
