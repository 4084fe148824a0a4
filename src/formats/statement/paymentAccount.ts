import { groupBy, sumOf } from '../../domain/collections';
import type { Cents } from '../../domain/records';
import { breakDown } from '../../domain/statistics/shares';
import type { Account, Figure, Row, Table, Wording } from './document';
import { columnsOf, howPaid, marksOf, present, type Entry } from './entries';

export interface PaymentRecords {
  currency: string;
  /** Oldest first. */
  entries: Entry[];
  categoryNames: ReadonlyMap<string, string>;
}

const totalOf = (entries: readonly Entry[]): Cents => sumOf(entries, ({ amount }) => amount);

function paymentTable({ currency, entries }: PaymentRecords, words: Wording): Table {
  const { say, day } = words;
  const money = (cents: Cents): string => words.money(cents, currency);
  let paid = 0;
  const rows = entries.map((entry): Row => {
    paid += entry.amount;
    const notes = present([
      entry.company,
      ...marksOf(entry, words),
      entry.balance > 0 && say('statement.leftOnBill', { amount: money(entry.balance) }),
    ]);
    const cells = [day(entry.paidOn), { text: entry.title, notes }, ...howPaid(entry, words)];
    return { kind: 'entry', cells: [...cells, money(entry.amount), money(paid)] };
  });
  return {
    title: say('statement.byDate'),
    columns: columnsOf(['date', 'description', 'method', 'reference', 'amount', 'runningTotal'], words),
    rows: [...rows, { kind: 'total', cells: ['', say('statement.total'), '', '', money(paid), ''] }],
  };
}

function categoryTable({ currency, entries, categoryNames }: PaymentRecords, words: Wording): Table {
  const parts = [...groupBy(entries, ({ categoryId }) => categoryId)].map(([key, own]) => ({
    key,
    amount: totalOf(own),
  }));
  return {
    title: words.say('statement.byCategory'),
    columns: columnsOf(['category', 'share', 'amount'], words),
    rows: breakDown(parts, Infinity).largest.map(({ key, amount, percent }) => ({
      kind: 'entry',
      cells: [
        categoryNames.get(key) ?? key,
        words.say('statistics.percent', { percent }),
        words.money(amount, currency),
      ],
    })),
  };
}

/** Payments by date with a running total, and what each category came to. */
export function paymentAccount(records: PaymentRecords, words: Wording): Account {
  const { currency, entries } = records;
  const automatic = entries.filter((entry) => entry.automatic);
  const figure = (label: string, own: readonly Entry[]): Figure => ({
    label,
    text: words.money(totalOf(own), currency),
    notes: [words.say('counts.payments', { count: own.length })],
  });
  const categories = categoryTable(records, words);
  return {
    currency,
    figures: [
      figure(words.say('paymentList.total'), entries),
      ...(automatic.length > 0 ? [figure(words.say('statement.ofItAutomatic'), automatic)] : []),
    ],
    tables: () => [...(categories.rows.length > 1 ? [categories] : []), paymentTable(records, words)],
  };
}
