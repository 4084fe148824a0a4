import { autopayBillsBetween, billsPassedByClock, putBills } from '../data/bills';
import type { Sql } from '../data/database';
import { readLedger, storeChanges } from '../data/ledger';
import {
  billsOfSeries,
  markReviewed,
  noteCaughtUp,
  readCaughtUpOn,
  seriesReaching,
  unreviewedSeries,
} from '../data/series';
import { withBalance } from '../domain/bill/balance';
import { daysBetween, earlierOf, laterOf } from '../domain/calendar/days';
import { passDays, rewindDays } from '../domain/ledger/autopay';
import { Ledger } from '../domain/ledger/ledger';
import { added } from '../domain/ledger/tracked';
import type { Day, Series, Stamp } from '../domain/records';
import { reviewOf } from '../domain/series/review';
import { logFailure } from '../log/log';
import { stampNow, todayOf, type Ports } from './ports';

/** A date further ahead than this is more likely a wrong clock than time away. */
const LONGEST_ABSENCE_DAYS = 400;

export interface CatchUp {
  today: Day;
  addedBills: number;
  automaticPayments: number;
  /** Set, to the day of the last catch-up, while the user has yet to say that the date is right. Nothing was added. */
  doubtedSince: Day | null;
  /** Some series wait for their questions to be answered. The others have caught up. */
  needsReview: boolean;
  /** It could not write, so stored statuses may be out of date and autopay has recorded nothing. */
  failed: boolean;
}

function nothingDone(today: Day): CatchUp {
  return { today, addedBills: 0, automaticPayments: 0, doubtedSince: null, needsReview: false, failed: false };
}

/** Lets series from version 1 data go on where there is nothing to ask. True if any are left. */
async function releaseUnquestioned(sql: Sql, series: Series[], today: Day): Promise<boolean> {
  const ids = series.map(({ id }) => id);
  const items = reviewOf(series, await billsOfSeries(sql, ids), today);
  const questioned = new Set(items.flatMap(({ members }) => members.map((member) => member.series.id)));
  await markReviewed(
    sql,
    ids.filter((id) => !questioned.has(id)),
  );
  return items.length > 0;
}

/** The one step that brings statuses, bills and automatic payments up to today. Running it again adds nothing. */
export async function catchUpWithin(sql: Sql, stamp: Stamp, { dateConfirmed = false } = {}): Promise<CatchUp> {
  const { today } = stamp;
  const [caughtUpOn, passed, unreviewed] = await Promise.all([
    readCaughtUpOn(sql),
    billsPassedByClock(sql, today),
    unreviewedSeries(sql),
  ]);
  const needsReview = unreviewed.length > 0 && (await releaseUnquestioned(sql, unreviewed, today));
  await putBills(
    sql,
    passed.map((bill) => withBalance(bill, bill, today)),
  );

  const since = caughtUpOn ?? today;
  const [bills, series] = await Promise.all([
    since === today ? [] : autopayBillsBetween(sql, earlierOf(since, today), laterOf(since, today)),
    seriesReaching(sql, today),
  ]);
  const result = { ...nothingDone(today), needsReview };
  if (bills.length + series.length > 0) {
    if (!dateConfirmed && daysBetween(since, today) > LONGEST_ABSENCE_DAYS) return { ...result, doubtedSince: since };
    const scope = { billIds: bills.map(({ id }) => id), seriesIds: series.map(({ id }) => id) };
    const ledger = new Ledger(await readLedger(sql, scope), stamp);
    if (today < since) rewindDays(ledger, since);
    passDays(ledger, since);
    const changes = ledger.changes();
    await storeChanges(sql, changes);
    result.addedBills = added(changes.bills).length;
    result.automaticPayments = added(changes.payments).length;
  }
  if (caughtUpOn !== today) await noteCaughtUp(sql, today);
  return result;
}

const latest = new WeakMap<Ports, CatchUp>();

/** Never rejects: a full disk must not keep the user from reading their records. */
export async function catchUp(ports: Ports, options?: { dateConfirmed: boolean }): Promise<CatchUp> {
  const result = await ports.db
    .write((sql) => catchUpWithin(sql, stampNow(ports), options))
    .catch((error: unknown) => {
      logFailure('catch up', error);
      return { ...nothingDone(todayOf(ports)), failed: true };
    });
  latest.set(ports, result);
  ports.changes.announce();
  return result;
}

export function latestCatchUp(ports: Ports): CatchUp | undefined {
  return latest.get(ports);
}

/** Catches up first if the day has turned, or the last try did not get through. */
export async function ensureCaughtUp(ports: Ports): Promise<void> {
  const last = latest.get(ports);
  if (!last || last.failed || last.today !== todayOf(ports)) await catchUp(ports);
}
