import type { PaymentLine } from '../../domain/search/paymentFilter';
import type { Cell, Table, Wording } from './document';

/** A payment, with the numbers that its receipts have in this statement. */
export type Entry = PaymentLine & { receipts: number[] };

const COLUMNS = {
  date: 'day',
  description: 'text',
  category: 'text',
  method: 'text',
  reference: 'text',
  state: 'text',
  amount: 'amount',
  billed: 'amount',
  paid: 'amount',
  balance: 'amount',
  remaining: 'amount',
  runningTotal: 'amount',
  share: 'amount',
} as const;

export function columnsOf(names: readonly (keyof typeof COLUMNS)[], { say }: Wording): Table['columns'] {
  return names.map((name) => ({ label: say(`statement.columns.${name}`), holds: COLUMNS[name] }));
}

export function present(texts: readonly (string | false | null | undefined)[]): string[] {
  return texts.filter((text): text is string => Boolean(text));
}

export function marksOf(entry: Entry, { say, money }: Wording): string[] {
  return present([
    entry.automatic && say('statement.automatic'),
    entry.isEstimate && say('statement.estimate'),
    entry.balance < 0 && say('statement.overpaid', { amount: money(-entry.balance, entry.currency) }),
  ]);
}

/** The Method and Reference cells. */
export function howPaid({ method, reference, receipts }: Entry, { say }: Wording): Cell[] {
  const notes = receipts.map((number) => say('statement.receipt', { number }));
  return [{ text: say(`method.${method}`) }, { text: reference ?? '', notes }];
}
