import type { View } from 'react-native';

export const LIST_ROW = 'list-row';

/** A phone's screen reader goes by position on the screen, so there is nothing to put right. */
export function restoreReadingOrder(_list: View | null): void {}

/** Asked when a row takes the focus. On a phone, a press never moves it. */
export function isSteppingThrough(): boolean {
  return true;
}
