import type { Pace } from '../formats/files';

/** Reports how much of a long action is done, from 0 to 1. It may throw to stop the action, which then changes nothing. */
export type OnProgress = (fraction: number) => void;

/** Turns rows stored into progress from `start` to 1. */
export function rowProgress(onProgress: OnProgress | undefined, totalRows: number, start = 0): (rows: number) => void {
  let done = 0;
  return (rows) => onProgress?.(start + ((1 - start) * (done += rows)) / totalRows);
}

/** Lets the screen paint and take input in the middle of long work. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** How long work may keep the thread before the screen gets a turn. */
export const TURN_MS = 60;

export function paced(onProgress?: OnProgress): Pace {
  let since = performance.now();
  return async (fraction) => {
    if (performance.now() - since > TURN_MS) {
      await yieldToScreen();
      since = performance.now();
    }
    onProgress?.(fraction);
  };
}
