import type { View } from 'react-native';

export const LIST_ROW = 'list-row';

const AT_REST_MS = 150;
const timers = new WeakMap<View, ReturnType<typeof setTimeout>>();

/** FlashList reuses rows in any order, but a browser's Tab key and screen reader follow the document's. */
export function restoreReadingOrder(list: View | null): void {
  if (!list) return;
  clearTimeout(timers.get(list));
  timers.set(
    list,
    setTimeout(() => sortRows(list as unknown as HTMLElement), AT_REST_MS),
  );
}

function sortRows(list: HTMLElement): void {
  const rows = list.querySelectorAll(`[data-testid="${LIST_ROW}"]`);
  const cells = [...rows].flatMap((row) => row.parentElement ?? []);
  const top = (cell: HTMLElement): number => parseInt(cell.style.top, 10);
  const sorted = [...cells].sort((a, b) => top(a) - top(b));
  if (sorted.every((cell, index) => cell === cells[index])) return;

  // The focused row stays where it is, since moving it would drop the focus.
  const anchor = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[anchor]?.before(...sorted.slice(0, anchor));
  sorted[anchor]?.after(...sorted.slice(anchor + 1));
}

/** The focus came by keyboard or screen reader, and not with a press. */
export function isSteppingThrough(): boolean {
  return document.activeElement?.matches(':focus-visible') ?? false;
}
