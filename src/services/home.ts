import { readDeviceState } from '../data/deviceState';
import { hasBills } from '../data/household';
import { listPaydays, paydayOfferAnswered } from '../data/paydays';
import { prematurePayments } from '../data/payments';
import { dayOf, daysBetween } from '../domain/calendar/days';
import type { Day } from '../domain/records';
import { latestCatchUp } from './catchUp';
import { Places } from './homeSections/places';
import { FIRST_LIMITS, readSettled, type Settled } from './homeSections/settled';
import { readUrgent, type Urgent } from './homeSections/urgent';
import type { Ports } from './ports';
import { readRowContext, type RowContext } from './rowContext';

const BACKUP_PROMPT_DAYS = 30;

export interface HomeOverview extends RowContext, Urgent, Settled {
  isEmpty: boolean;
  offersPaydays: boolean;
  needsBackup: boolean;
  catchUpFailed: boolean;
  /** Some series wait for their review, so what they may owe is in no figure yet. */
  awaitsReview: boolean;
  /** Automatic payments that a clock set back has left in the future. */
  prematureCount: number;
}

export function loadHome(ports: Ports, today: Day, limits = FIRST_LIMITS): Promise<HomeOverview> {
  return ports.db.read(async (sql) => {
    // Asked all at once, since each answer is a trip to another thread.
    const places = new Places(today);
    const around = Promise.all([readRowContext(sql, today), listPaydays(sql)]);
    const placing = around.then((found) => readUrgent(sql, ...found, places));
    const placed = placing.then(() => places);
    const [[context, paydays], urgent, settled, offerAnswered, { changedSince }, any, premature] = await Promise.all([
      around,
      placing,
      readSettled(sql, today, limits, placed),
      paydayOfferAnswered.read(sql),
      readDeviceState(sql),
      hasBills(sql),
      prematurePayments(sql, today),
    ]);
    const caughtUp = latestCatchUp(ports);
    return {
      ...context,
      ...urgent,
      ...settled,
      sections: [...urgent.sections, ...settled.sections],
      isEmpty: !any,
      offersPaydays: paydays.length === 0 && !offerAnswered,
      needsBackup: changedSince !== null && daysBetween(dayOf(new Date(changedSince)), today) >= BACKUP_PROMPT_DAYS,
      catchUpFailed: caughtUp?.failed ?? false,
      awaitsReview: caughtUp?.needsReview ?? false,
      prematureCount: premature.length,
    };
  });
}
