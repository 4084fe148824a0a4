import { askIfAlreadyPaid } from '../domain/ledger/autopay';
import type { Answers } from '../domain/ledger/questions';
import * as scheduling from '../domain/ledger/scheduling';
import * as skipping from '../domain/ledger/skipping';
import type { Day, SeriesEnd } from '../domain/records';
import { act, actOrAsk, type Done, type Outcome } from './act';
import type { Ports } from './ports';

/** The period after the latest bill, to pay ahead. On an ended series it clears the end first. */
export function createNextBill(ports: Ports, billId: string, answers: Answers = {}): Promise<Outcome> {
  return actOrAsk(ports, { billIds: [billId], withHistory: true }, answers, (ledger) => {
    scheduling.createNextBill(ledger, billId);
    askIfAlreadyPaid(ledger);
  });
}

/** All of them or none. Each must be in a series and have no payment. */
export function skipBills(ports: Ports, billIds: readonly string[]): Promise<Done> {
  return act(ports, { billIds }, (ledger) => billIds.forEach((id) => skipping.skipBill(ledger, id)));
}

export function skipPeriod(ports: Ports, seriesId: string, period: Day): Promise<Done> {
  return act(ports, { seriesIds: [seriesId], withHistory: true }, (ledger) =>
    skipping.skipPeriod(ledger, seriesId, period),
  );
}

export function pauseUntil(ports: Ports, seriesId: string, until: Day): Promise<Done> {
  return act(ports, { seriesIds: [seriesId], withHistory: true }, (ledger) =>
    skipping.pauseUntil(ledger, seriesId, until),
  );
}

/** Takes back skips. */
export function bringBack(
  ports: Ports,
  seriesId: string,
  periods: readonly Day[],
  answers: Answers = {},
): Promise<Outcome> {
  return actOrAsk(ports, { seriesIds: [seriesId], withHistory: true }, answers, (ledger) => {
    for (const period of periods) skipping.bringBack(ledger, seriesId, period);
    askIfAlreadyPaid(ledger);
  });
}

/** Stop repeating sets the end. Moving or clearing it resumes the series. */
export function setSeriesEnd(ports: Ports, seriesId: string, end: SeriesEnd, answers: Answers = {}): Promise<Outcome> {
  return actOrAsk(ports, { seriesIds: [seriesId], withHistory: true }, answers, (ledger) => {
    scheduling.setEnd(ledger, seriesId, end);
    scheduling.askAboutPassed(ledger, seriesId);
    askIfAlreadyPaid(ledger);
  });
}
