import { categoryResolver, type CategoryResolver, type LabelOf } from '../../domain/categories';
import { Ledger } from '../../domain/ledger/ledger';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/problems';
import type { BillFacts, Household, Payment, Stamp } from '../../domain/records';
import type { PassedAnswer } from '../../domain/series/passed';
import type { BillRow } from './billRows';
import { chosen, FOR_ALL, type ImportChoices, type MatchAnswer } from './choices';
import type { PassedItem, Update } from './questions';
import { emptyReport } from './report';
import { Skip, type RowCells } from './rows';

export type Stored = Pick<Household, 'series' | 'bills' | 'payments' | 'categories' | 'settings'>;

/** The stored records with the files' rows laid over them. Nothing here is written yet. */
export class Draft {
  /** Stored records change only through the ledger, and so by the same rules as any edit. */
  readonly ledger: Ledger;
  readonly categories: CategoryResolver;
  readonly categoryNames: ReadonlyMap<string, string>;
  readonly report = emptyReport();
  /** Kept out of the ledger, which would work out a bill's balance again for each of its payments. */
  readonly newBills = new Map<string, BillFacts>();
  readonly newPayments = new Map<string, Payment>();
  /** The row that each bill came from or was matched with. */
  readonly rows = new Map<string, BillRow>();
  /** The bill that each id in the bills files stands for. Null when there is none, or more than one. */
  readonly billIds = new Map<string, string | null>();
  /** What is still to be asked. */
  readonly unmatched: Update[] = [];
  readonly unpassed: PassedItem[] = [];
  private owedPeriods = 0;

  constructor(
    readonly stored: Stored,
    readonly choices: ImportChoices,
    readonly stamp: Stamp,
    labelOf?: LabelOf,
  ) {
    // The preview shows what these questions are about.
    const answers = { currency: true, removal: true, surplus: 'overpay' } as const;
    this.ledger = new Ledger({ ...stored, attachments: [], methods: new Map() }, stamp, answers);
    this.categories = categoryResolver(stored.categories, stamp.newId, labelOf);
    this.categoryNames = new Map(stored.categories.map(({ id, name }) => [id, name]));
  }

  bill(id: string): BillFacts | undefined {
    return this.newBills.get(id) ?? this.ledger.bills.find(id);
  }

  /** For a new bill that a stored payment moves to. */
  moveToLedger(id: string): void {
    const bill = this.newBills.get(id);
    if (!bill) return;
    this.newBills.delete(id);
    this.ledger.addBill(bill);
    for (const payment of this.newPayments.values()) {
      if (payment.billId === id && this.newPayments.delete(payment.id)) this.ledger.putPayment(payment);
    }
  }

  /** Update or Add as new. Undefined, with the question noted, until the user has said. */
  answerTo(update: Update): MatchAnswer | undefined {
    const answer = chosen(this.choices, 'match', update.key);
    if (!answer) this.unmatched.push(update);
    return answer;
  }

  answerToPassed(item: PassedItem): PassedAnswer | undefined {
    const answer = chosen(this.choices, 'passed', item.key);
    if (!answer) this.unpassed.push(item);
    if (answer === 'owed') this.owedPeriods += item.count;
    if (this.owedPeriods > LIMITS.fileRows) throw new Refusal('rules.tooManyPeriods', { limit: LIMITS.fileRows });
    return answer;
  }

  /** A start date that is past is no debt, unless the user says that what has passed is owed. */
  startsFromNext({ source, isStart }: BillRow): boolean {
    const answer = chosen(this.choices, 'passed', source.key);
    return answer ? answer === 'next' : isStart === true;
  }

  /** For a row that equals a stored record without having its id. Updating that record changes nothing. */
  answerToDuplicate(): MatchAnswer {
    this.report.duplicates += 1;
    return chosen(this.choices, 'addDuplicates', FOR_ALL) ? 'add' : 'update';
  }

  /** A row that the rules refuse is skipped with their reason. */
  attempt(source: RowCells, work: () => void): void {
    try {
      work();
    } catch (thrown) {
      if (!(thrown instanceof Skip || thrown instanceof Refusal)) throw thrown;
      this.report.skipped.push({ source, reason: thrown.problem });
    }
  }
}
