import { amountDueNow, duesOfBill, duesOfSeries, type Due } from '../dues/dues';
import type { Bill, Cents, Day, Series } from '../records';

/** A due as a reminder named it. It travels with the notification, and may come back months later. */
export interface Subject {
  /** The bill's, or for an expected period the series'. */
  id: string;
  isExpected: boolean;
  day: Day;
  remaining: Cents;
  currency: string;
}

export function subjectOf({ source: { id, currency }, isExpected, day, remaining }: Due): Subject {
  return { id, isExpected, day, remaining, currency };
}

/** The records that some subjects stand for. */
export interface SubjectRecords {
  bills: readonly Bill[];
  series: readonly Series[];
}

/** For an expected period, the bill that catch-up has made for it since. */
export function billOf({ id, isExpected, day }: Subject, { bills }: SubjectRecords): Bill | undefined {
  return bills.find((bill) => (isExpected ? bill.seriesId === id && bill.period === day : bill.id === id));
}

export function seriesOf({ id, isExpected }: Subject, { series }: SubjectRecords): Series | undefined {
  return isExpected ? series.find((each) => each.id === id) : undefined;
}

/** The due as it stands now. Undefined once it is paid, skipped or deleted. */
export function openDueOf(subject: Subject, records: SubjectRecords, today: Day): Due | undefined {
  const bill = billOf(subject, records);
  if (bill) {
    const dues = duesOfBill(bill, today);
    const named = dues.filter(({ day }) => day === subject.day);
    return (named.length > 0 ? named : dues).find(({ remaining }) => remaining > 0);
  }
  const series = seriesOf(subject, records);
  return series && duesOfSeries(series, { from: subject.day, to: subject.day }, today)[0];
}

/** A button on a reminder may pay only the very amount that stood beside it. */
export function isOwedAsNamed(subject: Subject, bill: Bill, today: Day): boolean {
  const isSamePart = bill.instalments.length === 0 || bill.dueDate === subject.day;
  return (
    !bill.isEstimate &&
    isSamePart &&
    bill.currency === subject.currency &&
    amountDueNow(bill, today) === subject.remaining
  );
}
