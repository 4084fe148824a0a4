import { tallyPayments, withBalance } from '../bill/balance';
import { earlierOf } from '../calendar/days';
import { differs } from '../collections';
import { Refusal } from '../problems';
import type { Attachment, Bill, BillFacts, Payment, Series, Stamp } from '../records';
import { byPeriod, periodOf } from '../series/periods';
import type { LastMethods } from './methods';
import { Unanswered, type Answers, type Question } from './questions';
import { Tracked, type Difference } from './tracked';

/** Bills with all their payments. A series comes with its bills from some period on, and the one before those. */
export interface LedgerRecords {
  series: Series[];
  bills: Bill[];
  /** In the order that they were entered. */
  payments: Payment[];
  attachments: Attachment[];
  methods: LastMethods;
}

export interface Changes {
  series: Difference<Series>;
  bills: Difference<Bill>;
  payments: Difference<Payment>;
  attachments: Difference<Attachment>;
}

function gone(code: 'rules.billGone' | 'rules.seriesGone' | 'rules.paymentGone'): never {
  throw new Refusal(code);
}

/** The records that one action works on, in memory. It keeps each bill's balance in step with its payments. */
export class Ledger {
  readonly series: Tracked<Series>;
  readonly bills: Tracked<Bill>;
  readonly payments: Tracked<Payment>;
  readonly attachments: Tracked<Attachment>;
  readonly methods: LastMethods;

  constructor(
    records: LedgerRecords,
    readonly stamp: Stamp,
    readonly answers: Answers = {},
  ) {
    this.series = new Tracked(records.series);
    this.bills = new Tracked(records.bills, ({ seriesId }) => seriesId);
    this.payments = new Tracked(records.payments, ({ billId }) => billId);
    this.attachments = new Tracked(records.attachments, ({ paymentId }) => paymentId);
    this.methods = records.methods;
  }

  ask<Kind extends Question['kind']>(question: Question & { kind: Kind }): NonNullable<Answers[Kind]> {
    const answer = this.answers[question.kind as Kind];
    if (answer === undefined) throw new Unanswered(question);
    return answer;
  }

  bill(id: string): Bill {
    return this.bills.find(id) ?? gone('rules.billGone');
  }

  payment(id: string): Payment {
    return this.payments.find(id) ?? gone('rules.paymentGone');
  }

  seriesById(id: string): Series {
    return this.series.find(id) ?? gone('rules.seriesGone');
  }

  /** In period order. */
  billsOf(seriesId: string): Bill[] {
    return this.bills.of(seriesId).sort(byPeriod);
  }

  billsAfter(bill: Bill): Bill[] {
    return bill.seriesId === null ? [] : this.billsOf(bill.seriesId).filter((other) => byPeriod(other, bill) > 0);
  }

  updateSeries(id: string, changes: Partial<Series>): Series {
    return this.series.put({ ...this.seriesById(id), ...changes });
  }

  addBill(facts: BillFacts): Bill {
    const series = this.series.find(facts.seriesId);
    if (series) this.updateSeries(series.id, { billCount: series.billCount + 1 });
    return this.rebalance(facts);
  }

  updateBill(id: string, changes: Partial<BillFacts>): Bill {
    const bill = this.bill(id);
    return differs<BillFacts>(bill, changes) ? this.rebalance({ ...bill, ...changes }) : bill;
  }

  /** Its period is free again, so the caller skips it, ends the series before it or wants it made afresh. */
  removeBill(id: string): void {
    const bill = this.bill(id);
    for (const payment of this.payments.of(id)) this.removePayment(payment.id);
    this.bills.remove(id);
    const series = this.series.find(bill.seriesId);
    if (!series) return;
    this.updateSeries(series.id, {
      billCount: series.billCount - 1,
      nextPeriod: earlierOf(series.nextPeriod, periodOf(bill)),
    });
  }

  putPayment(payment: Payment): Payment {
    const old = this.payments.find(payment.id);
    this.payments.put(payment);
    if (old && old.billId !== payment.billId) this.rebalance(this.bill(old.billId));
    this.rebalance(this.bill(payment.billId));
    return payment;
  }

  removePayment(id: string): void {
    const { billId } = this.payment(id);
    for (const attachment of this.attachments.of(id)) this.attachments.remove(attachment.id);
    this.payments.remove(id);
    this.rebalance(this.bill(billId));
  }

  changes(): Changes {
    return {
      series: this.series.difference(),
      bills: this.bills.difference(),
      payments: this.payments.difference(),
      attachments: this.attachments.difference(),
    };
  }

  private rebalance(facts: BillFacts): Bill {
    const { at, today } = this.stamp;
    return this.bills.put(withBalance({ ...facts, updatedAt: at }, tallyPayments(this.payments.of(facts.id)), today));
  }
}
