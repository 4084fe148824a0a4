import { LIMITS } from '../limits';
import { accepted, declined, type Reading } from '../problems';
import type { Repeat, RepeatUnit } from '../records';

/** A recurrence taken apart. */
export type RepeatRule = { unit: RepeatUnit; every: number } | { unit: 'twiceMonthly'; first: number; second: number };

/** February would bring two later days together on its last. */
const LATEST_FIRST_DAY = 27;

/** The choices that have a name of their own. Any other is Custom. */
export const USUAL_RECURRENCES = ['none', 'weekly', 'every 2 weeks', 'monthly', 'every 3 months', 'yearly'] as const;

const SINGLE = { weekly: 'weeks', monthly: 'months', yearly: 'years' } as const;

export function ruleOf(repeat: Repeat): RepeatRule {
  if (repeat === 'weekly' || repeat === 'monthly' || repeat === 'yearly') return { unit: SINGLE[repeat], every: 1 };
  const words = repeat.split(' ');
  return words[0] === 'every'
    ? { unit: words[2] as RepeatUnit, every: Number(words[1]) }
    : { unit: 'twiceMonthly', first: Number(words[2]), second: Number(words[4]) };
}

function isBetween(value: number, least: number, most: number): boolean {
  return Number.isInteger(value) && value >= least && value <= most;
}

/** Rules that give the same dates get the same spelling. Null when a number is out of range. */
export function repeatOf(rule: RepeatRule): Repeat | null {
  if (rule.unit === 'twiceMonthly') {
    const [first, second] = [Math.min(rule.first, rule.second), Math.max(rule.first, rule.second)];
    return isBetween(first, 1, LATEST_FIRST_DAY) && isBetween(second, first + 1, 31)
      ? `monthly on ${first} and ${second}`
      : null;
  }
  const { unit, every } = rule;
  if (!isBetween(every, 1, LIMITS.repeatEvery)) return null;
  if (unit === 'days' && every % 7 === 0) return repeatOf({ unit: 'weeks', every: every / 7 });
  if (unit === 'months' && every % 12 === 0) return repeatOf({ unit: 'years', every: every / 12 });
  if (every > 1 || unit === 'days') return `every ${every} ${unit}`;
  return unit === 'weeks' ? 'weekly' : unit === 'months' ? 'monthly' : 'yearly';
}

const SPELLING = /^(?:weekly|monthly|yearly|every \d{1,3} (?:day|week|month|year)s|monthly on \d\d? and \d\d?)$/;

/** Reads the app's own spelling, and no other. */
export function asRepeat(text: string): Repeat | null {
  return SPELLING.test(text) ? repeatOf(ruleOf(text as Repeat)) : null;
}

export function readRepeat(text: string): Reading<Repeat> {
  const repeat = asRepeat(text);
  if (repeat) return accepted(repeat);
  return text.startsWith('monthly on')
    ? declined('recurrence.daysInvalid', { limit: LATEST_FIRST_DAY })
    : declined('recurrence.everyInvalid', { limit: LIMITS.repeatEvery });
}

const TIMES_A_YEAR = { days: 365, weeks: 52, months: 12, years: 1 };

/** As people reckon it: 52 weeks, 26 fortnights. */
export function timesPerYear(repeat: Repeat): { times: number; years: number } {
  const rule = ruleOf(repeat);
  return rule.unit === 'twiceMonthly' ? { times: 24, years: 1 } : { times: TIMES_A_YEAR[rule.unit], years: rule.every };
}

export function daysPerPeriod(repeat: Repeat): number {
  const { times, years } = timesPerYear(repeat);
  return (365 * years) / times;
}
