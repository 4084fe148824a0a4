import { daysBetween, isDay } from '../../domain/calendar/days';
import { amountDueNow } from '../../domain/dues/dues';
import type { GroupingMark } from '../../domain/money/amounts';
import { problem, type Problem } from '../../domain/problems';
import type { Bill, Cents, Day, Payment, Repeat } from '../../domain/records';
import { daysPerPeriod } from '../../domain/series/repeat';
import { fold } from '../../domain/text';
import type { DraftedBill, DraftedPayment } from './draft';
import { asksForAutopay, figuresIn, otherCurrencyIn, saysInFull, yearsIn } from './sentence';

// A caution never blocks Confirm. One about a value from the model goes once the user changes that value.

/** The sentence, and what is needed to read it. */
export interface Said {
  text: string;
  today: Day;
  grouping: GroupingMark;
}

type Caution = Problem | false | undefined;

/** A bill of the same title due this near may be the same bill. */
export const SAME_PERIOD_DAYS = 10;
const LIKE_PAYMENT_DAYS = 3;
const PLAUSIBLE_DAYS = { back: 90, ahead: 300 };

function amountCaution({ text, grouping }: Said, amount: Cents): Caution {
  const typed = figuresIn(text, grouping);
  return !typed.includes(amount) && problem(typed.length > 0 ? 'ai.caution.otherAmount' : 'ai.caution.noAmount');
}

function currencyCaution({ text }: Said, currency: string): Caution {
  const typed = otherCurrencyIn(text, currency);
  return typed !== undefined && problem('ai.caution.otherCurrency', { typed, currency });
}

/** A model's sense of the year is that of its training. `years` are those typed that can be meant for this day. */
function dayCaution({ today }: Said, day: Day, years: string[]): Caution {
  const [year] = years;
  if (year) return !years.includes(day.slice(0, 4)) && problem('ai.caution.otherYear', { day: { day }, year });
  const away = daysBetween(today, day);
  return (away < -PLAUSIBLE_DAYS.back || away > PLAUSIBLE_DAYS.ahead) && problem('ai.caution.farDay', { day: { day } });
}

function shown(cautions: Caution[]): Problem[] {
  return cautions.filter((caution) => typeof caution === 'object');
}

/** A stored bill with this title that is due within ten days. */
export function likelyDuplicate(bills: readonly Bill[], title: string, dueDate: Day): Bill | undefined {
  const wanted = fold(title.trim());
  return bills.find(
    (bill) => fold(bill.title) === wanted && Math.abs(daysBetween(bill.dueDate, dueDate)) <= SAME_PERIOD_DAYS,
  );
}

export function billCautions(
  said: Said,
  drafted: DraftedBill | undefined,
  form: { amount: Cents | undefined; currency: string; dueDate: string; autopay: boolean },
  duplicate?: Bill | null,
): Problem[] {
  const years = yearsIn(said.text, drafted?.amount).filter((year) => !drafted?.endDate?.startsWith(year));
  return shown([
    !!duplicate &&
      problem('ai.caution.duplicate', {
        title: duplicate.title,
        amount: { amount: duplicate.amount, currency: duplicate.currency },
        day: { day: duplicate.dueDate },
      }),
    drafted?.autopay && form.autopay && !asksForAutopay(said.text) && problem('ai.caution.autopay'),
    currencyCaution(said, form.currency),
    drafted && drafted.amount === form.amount && amountCaution(said, drafted.amount),
    drafted?.dueDate === form.dueDate && dayCaution(said, form.dueDate, years),
  ]);
}

const DEFAULTABLE = ['dueDate', 'currency', 'category', 'recurrence'] as const;

export function defaultedFields(bill: DraftedBill): (typeof DEFAULTABLE)[number][] {
  return DEFAULTABLE.filter((name) => bill[name] === undefined);
}

/**
 * What the payment form starts with. The model knows only a bill's balance, so the app adds the rest: "paid dentist"
 * is the instalment that is due, and more than an estimate, or one paid "in full", is its real amount.
 */
export function fitToBill(
  { text, grouping, today }: Said,
  amount: Cents,
  bill: Bill,
): { amount: Cents; isFinal: boolean } {
  const isTyped = figuresIn(text, grouping).includes(amount);
  if (!isTyped && amount === bill.remaining && !saysInFull(text)) {
    return { amount: amountDueNow(bill, today), isFinal: false };
  }
  return { amount, isFinal: bill.isEstimate && isTyped && (amount > bill.remaining || saysInFull(text)) };
}

/** How near an earlier payment on a series must be to count as "just paid": half a period, and a month at most. */
export function justPaidDays(recurrence: Repeat): number {
  return Math.min(Math.floor(daysPerPeriod(recurrence) / 2), 31);
}

/** A payment, with the bill of the series that it went to. */
export type SeriesPayment = Pick<Payment, 'amount' | 'paidOn' | 'automatic'> & Pick<Bill, 'dueDate' | 'currency'>;

/** What is stored about the bill that a draft would pay. */
export interface PaymentSurroundings {
  bill: Bill;
  payments: readonly Payment[];
  /** The latest recent payment on another bill of its series. */
  justPaid: SeriesPayment | null;
  /** The due dates of other open bills with its title, earliest first. */
  namesakes: readonly Day[];
}

/** Explains an amount that the user did not type. */
function suggestionCaution(said: Said, amount: Cents, bill: Bill): Caution {
  const money = { amount: { amount, currency: bill.currency } };
  const caution = amountCaution(said, amount);
  if (!caution || caution.code === 'ai.caution.otherAmount') return caution;
  if (bill.isEstimate && amount === bill.remaining) return problem('ai.caution.estimateOnly', money);
  const isPart = amount < bill.remaining && amount === amountDueNow(bill, said.today);
  return isPart ? problem('ai.caution.instalmentOnly', money) : caution;
}

export function paymentCautions(
  said: Said,
  drafted: Pick<DraftedPayment, 'amount' | 'paidOn'> | undefined,
  form: { amount: Cents | undefined; overpaid: Cents; paidOn: string },
  { bill, payments, justPaid, namesakes }: PaymentSurroundings,
): Problem[] {
  const { currency } = bill;
  const like = payments.find(
    ({ amount, paidOn }) =>
      amount === form.amount && isDay(form.paidOn) && Math.abs(daysBetween(paidOn, form.paidOn)) <= LIKE_PAYMENT_DAYS,
  );
  const [firstNamesake] = namesakes;
  return shown([
    !!justPaid &&
      problem(justPaid.automatic ? 'ai.caution.justAutopaid' : 'ai.caution.justPaid', {
        amount: { amount: justPaid.amount, currency: justPaid.currency },
        day: { day: justPaid.paidOn },
        paidDue: { day: justPaid.dueDate },
        due: { day: bill.dueDate },
      }),
    like && problem('ai.caution.likePayment', { amount: { amount: like.amount, currency }, day: { day: like.paidOn } }),
    currencyCaution(said, currency),
    form.overpaid > 0 && problem('ai.caution.overpays', { amount: { amount: form.overpaid, currency } }),
    firstNamesake !== undefined &&
      problem('ai.caution.namesakes', { count: namesakes.length, day: { day: firstNamesake } }),
    drafted && drafted.amount === form.amount && suggestionCaution(said, drafted.amount, bill),
    drafted?.paidOn === form.paidOn && dayCaution(said, form.paidOn, yearsIn(said.text, drafted.amount)),
  ]);
}
