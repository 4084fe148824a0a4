import { balanceOf } from '../../domain/bill/balance';
import { groupBy, sumOf } from '../../domain/collections';
import { duesOfBill, overdueAmount } from '../../domain/dues/dues';
import type { Bill, Cents, Day } from '../../domain/records';
import type { Account, Row, Table, Wording } from './document';
import { columnsOf, howPaid, marksOf, present, type Entry } from './entries';

export interface BillRecords {
  currency: string;
  bills: Bill[];
  /** Open bills from before the period. Leaving them out would show a debt as settled. */
  earlier: Bill[];
  /** Oldest first. */
  entries: Entry[];
  today: Day;
}

/** A bill in instalments has a due date that moves as it is paid. This day does not. */
export function billedOn({ instalments, dueDate }: Bill): Day {
  return instalments[0]?.day ?? dueDate;
}

function ledgerRows({ currency, bills, earlier, entries, today }: BillRecords, words: Wording): Row[] {
  const { say, day } = words;
  const money = (cents: Cents): string => words.money(cents, currency);
  const byBill = groupBy(entries, ({ billId }) => billId);
  const rows: Row[] = [];
  let owed = sumOf(earlier, ({ remaining }) => remaining);
  if (owed > 0) rows.push({ kind: 'bill', cells: ['', say('statement.broughtForward'), '', '', '', '', money(owed)] });

  for (const bill of bills) {
    const late = overdueAmount(bill, today);
    const notes = present([
      bill.isEstimate && say('statement.estimate'),
      bill.instalments.length > 0 && say('statement.inParts', { count: bill.instalments.length }),
      late > 0 && say('statement.overdue', { amount: money(late) }),
      bill.remaining > 0 && billedOn(bill) > today && say('statement.notDue'),
    ]);
    const due = day(billedOn(bill));
    rows.push({
      kind: 'bill',
      cells: [due, { text: bill.title, notes }, '', '', money(bill.amount), '', money(owed + bill.amount)],
    });
    for (const entry of byBill.get(bill.id) ?? []) {
      const what = { text: say('statement.payment'), notes: marksOf(entry, words) };
      // An overpayment never offsets another bill.
      const balance = money(owed + Math.max(entry.balance, 0));
      rows.push({
        kind: 'entry',
        cells: [day(entry.paidOn), what, ...howPaid(entry, words), '', money(entry.amount), balance],
      });
    }
    owed += bill.remaining;
  }
  return rows;
}

function instalmentTable(bill: Bill, today: Day, words: Wording): Table {
  const { say, money } = words;
  return {
    title: say('statement.instalments', { title: bill.title }),
    columns: columnsOf(['date', 'state', 'amount', 'remaining'], words),
    rows: duesOfBill(bill, today).map(({ day, amount, remaining }) => {
      const { status } = balanceOf({ amount, dueDate: day }, amount - remaining, today);
      const amounts = [amount, remaining].map((cents) => money(cents, bill.currency));
      return { kind: 'entry', cells: [words.day(day), say(`status.${status}`), ...amounts] };
    }),
  };
}

/** Each bill on its due date, followed by its payments, with the balance over all of them. */
export function billAccount(records: BillRecords, words: Wording): Account {
  const { currency, bills, earlier, entries, today } = records;
  const { say } = words;
  const money = (cents: Cents): string => words.money(cents, currency);
  const billed = sumOf(bills, ({ amount }) => amount);
  const paid = sumOf(entries, ({ amount }) => amount);
  const overpaid = sumOf(bills, (bill) => balanceOf(bill, bill.paidAmount, today).overpaid);
  const remaining = sumOf([...earlier, ...bills], (bill) => bill.remaining);
  const late = sumOf([...earlier, ...bills], (bill) => overdueAmount(bill, today));
  const total = ['', say('statement.total'), '', '', money(billed), money(paid), money(remaining)];

  return {
    currency,
    figures: [
      {
        label: say('statement.columns.billed'),
        text: money(billed),
        notes: [say('counts.bills', { count: bills.length })],
      },
      {
        label: say('statement.columns.paid'),
        text: money(paid),
        notes: present([
          say('counts.payments', { count: entries.length }),
          overpaid > 0 && say('statement.overpaid', { amount: money(overpaid) }),
        ]),
      },
      {
        label: say('statement.columns.remaining'),
        text: money(remaining),
        notes: [late > 0 ? say('statement.overdue', { amount: money(late) }) : say('statement.noneOverdue')],
      },
    ],
    tables: () => [
      {
        title: say('statement.ledger'),
        columns: columnsOf(['date', 'description', 'method', 'reference', 'billed', 'paid', 'balance'], words),
        rows: [...ledgerRows(records, words), { kind: 'total', cells: total }],
      },
      ...bills.filter(({ instalments }) => instalments.length > 0).map((bill) => instalmentTable(bill, today, words)),
    ],
  };
}
