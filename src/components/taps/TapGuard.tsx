import type { ReactElement, ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { layout } from '../layout';
import { isNear, SECOND_TAP, type Point } from './secondTap';

interface Tap extends Point {
  target: GestureResponderEvent['target'];
  /** When the finger lifted, by the touch system's clock, which a busy app cannot delay. */
  liftedAt: number;
  isSpent: boolean;
}

let last: Tap | null = null;

function pointOf({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

/** The last tap has done its work, so that even the same control must not take it again. */
export function spendTap(): void {
  if (last) last.isSpent = true;
}

function isStray(event: GestureResponderEvent): boolean {
  const { target } = event;
  if (last && event.nativeEvent.timestamp - last.liftedAt < SECOND_TAP.withinMs && isNear(last, pointOf(event)))
    return last.isSpent || !(last.target.contains(target) || target.contains(last.target));
  last = { ...pointOf(event), target, liftedAt: -Infinity, isSpent: false };
  return false;
}

function noteLift(event: GestureResponderEvent): void {
  if (last && isNear(last, pointOf(event))) last.liftedAt = event.nativeEvent.timestamp;
}

/** Takes the second half of a double tap for itself, when the first has put something else under the finger. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="tap-guard" style={layout.fill} onStartShouldSetResponderCapture={isStray} onTouchEnd={noteLift}>
      {children}
    </View>
  );
}
