import { addUnder, compareText } from '../../domain/collections';
import type { Day } from '../../domain/records';

/** Long work that stops now and then to say how much of it is done, from 0 to 1, so that a screen can paint or cancel. */
export type Steps<T> = Generator<number, T, void>;

export const ITEMS_PER_STEP = 200;

export function* eachInSteps<T>(items: readonly T[], visit: (item: T) => void): Steps<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    if (start > 0) yield start / items.length;
    items.slice(start, start + ITEMS_PER_STEP).forEach((item) => visit(item));
  }
}

export function* groupInSteps<T>(items: readonly T[], keyOf: (item: T) => string): Steps<Map<string, T[]>> {
  const groups = new Map<string, T[]>();
  yield* eachInSteps(items, (item) => addUnder(groups, keyOf(item), item));
  return groups;
}

/** The items of each day, in date order. */
export function* byDayInSteps<T>(items: readonly T[], dayOf: (item: T) => Day): Steps<[Day, T[]][]> {
  return [...(yield* groupInSteps(items, dayOf))].sort(([a], [b]) => compareText(a, b));
}

/** Runs the steps as one stretch of a longer piece of work. */
export function* stretch<T>(from: number, to: number, steps: Steps<T>): Steps<T> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

export function* mapInSteps<T, R>(items: readonly T[], stepsOf: (item: T, index: number) => Steps<R>): Steps<R[]> {
  const results: R[] = [];
  for (const [index, item] of items.entries()) {
    results.push(yield* stretch(index / items.length, (index + 1) / items.length, stepsOf(item, index)));
    yield (index + 1) / items.length;
  }
  return results;
}

export function inOneGo<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
