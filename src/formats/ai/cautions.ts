import { daysBetween } from '../../domain/calendar/days';
import { readAmount, type GroupingMark } from '../../domain/money/amounts';
import type { Bill, Cents, Day, Payment } from '../../domain/records';
import { fold } from '../../domain/text';
import type { DraftedBill } from './draft';

/** A bill of the same title due this near may be the same bill. */
export const SAME_PERIOD_DAYS = 10;

const LIKE_PAYMENT_DAYS = 3;

/** Every run of digits in the sentence that reads as an amount, leaving out dates such as "15th" or "3/4". */
export function figuresIn(text: string, grouping: GroupingMark): Cents[] {
  const plain = text.normalize('NFKC').replace(/\d+(?:st|nd|rd|th)\b|\d+(?:[-/]\d+)+/gi, ' ');
  const runs = [
    ...(plain.match(/\d(?:[\d.,']*\d)?/g) ?? []),
    ...(plain.match(/\d{1,3}(?: \d{3})+(?:[.,]\d\d?)?/g) ?? []),
  ];
  return runs.flatMap((run) => {
    const reading = readAmount(run, grouping);
    return reading.ok ? [reading.value] : [];
  });
}

/** A stored payment of the same amount within three days. */
export function likePayment(payments: readonly Payment[], amount: Cents, paidOn: Day): Payment | undefined {
  return payments.find(
    (payment) => payment.amount === amount && Math.abs(daysBetween(payment.paidOn, paidOn)) <= LIKE_PAYMENT_DAYS,
  );
}

export function namesakes(bill: Bill, openBills: readonly Bill[]): Bill[] {
  const title = fold(bill.title);
  return openBills.filter((other) => other.id !== bill.id && fold(other.title) === title);
}

/** A stored bill with this title that is due within ten days. */
export function likelyDuplicate(bills: readonly Bill[], title: string, dueDate: Day): Bill | undefined {
  const wanted = fold(title.trim());
  return bills.find(
    (bill) => fold(bill.title) === wanted && Math.abs(daysBetween(bill.dueDate, dueDate)) <= SAME_PERIOD_DAYS,
  );
}

const DEFAULTABLE = ['dueDate', 'currency', 'category', 'recurrence'] as const;

export function defaultedFields(bill: DraftedBill): (typeof DEFAULTABLE)[number][] {
  return DEFAULTABLE.filter((name) => bill[name] === undefined);
}
