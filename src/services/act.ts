import type { Sql } from '../data/database';
import { noteChange } from '../data/deviceState';
import { readLedger, storeChanges, type LedgerScope } from '../data/ledger';
import { readCaughtUpOn } from '../data/series';
import { advanceAll } from '../domain/ledger/advance';
import { Ledger, type Changes } from '../domain/ledger/ledger';
import { Unanswered, type Answers, type Question } from '../domain/ledger/questions';
import { Refusal } from '../domain/problems';
import type { Day, Stamp } from '../domain/records';
import { catchUpWithin, ensureCaughtUp } from './catchUp';
import { transact, type Ports } from './ports';

/** An action that was stored. Undo takes it whole. */
export interface Done {
  question?: undefined;
  day: Day;
  changes: Changes;
  /** A category that was made for it. */
  newCategoryId?: string;
}

/** With a question, nothing was stored: ask it, and call again with the answer added. */
export type Outcome = Done | { question: Question };

export function changedNothing({ changes }: Done): boolean {
  return Object.values(changes).every(({ before, after }) => before.length + after.length === 0);
}

/** Days pass before the user acts, never after. That is why no action of theirs sets off autopay. */
export async function requireCaughtUp(sql: Sql, stamp: Stamp): Promise<void> {
  if ((await readCaughtUpOn(sql)) === stamp.today) return;
  if ((await catchUpWithin(sql, stamp)).doubtedSince !== null) throw new Refusal('rules.confirmDate');
}

type Work = (ledger: Ledger, sql: Sql) => unknown;

/** The one write: re-read, apply a pure change, catch its series up, and store the difference. */
export async function act(ports: Ports, scope: LedgerScope, work: Work, answers?: Answers): Promise<Done> {
  await ensureCaughtUp(ports);
  return transact(ports, async (sql, stamp) => {
    await requireCaughtUp(sql, stamp);
    const ledger = new Ledger(await readLedger(sql, scope), stamp, answers);
    await work(ledger, sql);
    advanceAll(ledger);
    const done = { day: stamp.today, changes: ledger.changes() };
    await storeChanges(sql, done.changes);
    if (!changedNothing(done)) await noteChange(sql, stamp.at);
    return done;
  });
}

/** A write that may stop at a question. */
export async function actOrAsk(ports: Ports, scope: LedgerScope, answers: Answers, work: Work): Promise<Outcome> {
  try {
    return await act(ports, scope, work, answers);
  } catch (error) {
    if (error instanceof Unanswered) return { question: error.question };
    throw error;
  }
}
