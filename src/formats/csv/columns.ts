import { letters } from '../../domain/text';

// Each column with the header words that mean it, best first. The keys are the exported header, in order.
const BILL_WORDS = {
  id: 'id',
  title: 'title name billname bill billtitle description item expense',
  amount: 'amount amountdue billamount price cost',
  currency: 'currency currencycode',
  dueDate: 'duedate nextdue nextduedate nextpayment nextpaymentdate due dueon datedue',
  category: 'category',
  company: 'company payee provider vendor biller',
  notes: 'notes note comments comment memo description',
  recurrence: 'recurrence frequency repeats repeat billingcycle',
};

const PAYMENT_WORDS = {
  id: 'id paymentid',
  billId: 'billid',
  amount: 'amount amountpaid',
  paidOn: 'paidon paiddate datepaid paymentdate date',
  method: 'method paymentmethod',
  reference: 'reference referencenumber ref',
  notes: 'notes note comments comment memo',
};

export type BillColumn = keyof typeof BILL_WORDS;
export type PaymentColumn = keyof typeof PAYMENT_WORDS;
export type Column = BillColumn | PaymentColumn;
export type FileKind = 'bills' | 'payments';

export const BILL_COLUMNS = Object.keys(BILL_WORDS) as BillColumn[];
export const PAYMENT_COLUMNS = Object.keys(PAYMENT_WORDS) as PaymentColumn[];

const KINDS: Record<FileKind, { words: Partial<Record<Column, string>>; required: Column[] }> = {
  bills: { words: BILL_WORDS, required: ['title', 'amount', 'dueDate'] },
  payments: { words: PAYMENT_WORDS, required: ['billId', 'amount', 'paidOn'] },
};

export interface Header {
  kind: FileKind;
  /** Where each column that the file has stands. */
  positions: Partial<Record<Column, number>>;
  missing: Column[];
  /** A header word that stands twice. */
  repeated?: string;
}

/** "Amount (EUR)" is the amount column; what the brackets hold is a remark. */
export function splitHeading(cell: string): { word: string; remark: string } {
  const [, name = '', remark = ''] = /^([^([]*)(?:[([]([^)\]]*))?/.exec(cell.slice(0, 100)) ?? [];
  return { word: letters(name), remark: remark.trim() || name.replace(/[^$£¥€₹]/g, '') };
}

function readAs(kind: FileKind, words: string[]): Header {
  const header: Header = { kind, positions: {}, missing: [] };
  const taken = new Set<number>();
  for (const [column, list] of Object.entries(KINDS[kind].words) as [Column, string][]) {
    const word = list.split(' ').find((candidate) => words.includes(candidate) && !taken.has(words.indexOf(candidate)));
    if (word === undefined) continue;
    const position = words.indexOf(word);
    taken.add(position);
    header.positions[column] = position;
    if (words.lastIndexOf(word) !== position) header.repeated = word;
  }
  header.missing = KINDS[kind].required.filter((column) => header.positions[column] === undefined);
  return header;
}

/** Higher for a likelier header. Having every required column outweighs any number of others. */
export function headerScore({ positions, missing }: Header): number {
  return Object.keys(positions).length + (missing.length === 0 ? 100 : 0);
}

export function readHeader(cells: readonly string[]): Header {
  const words = cells.map((cell) => splitHeading(cell).word);
  const [bills, payments] = [readAs('bills', words), readAs('payments', words)];
  return headerScore(payments) > headerScore(bills) ? payments : bills;
}
