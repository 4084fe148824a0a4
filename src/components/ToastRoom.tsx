import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useRef, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The toast's height, and that of whatever lies under the page in sight: the tab bar, or Android's keyboard. */
let place = { height: 0, floor: 0 };
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function report(measure: keyof typeof place, value: number): void {
  if (place[measure] === value) return;
  place = { ...place, [measure]: value };
  listeners.forEach((listener) => listener());
}

function usePlace(measure: keyof typeof place): number {
  return useSyncExternalStore(subscribe, () => place[measure]);
}

function vacate(view: View | null): void {
  if (!view) report('height', 0);
}

/** Holds the toast over the room that the page makes for it. */
export function ToastSeat({ children }: { children: ReactNode }): ReactElement {
  const marginBottom = Math.max(usePlace('floor'), useSafeAreaInsets().bottom);
  return (
    <View
      ref={vacate}
      onLayout={({ nativeEvent }) => report('height', nativeEvent.layout.height)}
      style={[styles.seat, { marginBottom }]}
    >
      {children}
    </View>
  );
}

function Room(): ReactElement {
  const view = useRef<View>(null);
  // The safe area's frame does not follow a browser's window as it is resized.
  const window = Platform.select<{ height: number }>({ web: useWindowDimensions(), default: useSafeAreaFrame() });
  const height = usePlace('height') + Math.max(useSafeAreaInsets().bottom - usePlace('floor'), 0);
  const measure = (): void =>
    view.current?.measure((_x, _y, _width, own, _left, top) => report('floor', Math.round(window.height - top - own)));
  return <View ref={view} onLayout={measure} style={{ height }} />;
}

function RoomIfFocused(): ReactNode {
  return useIsFocused() && <Room />;
}

/** Shortens a page while a toast shows, so that the toast covers no row or button. */
export function ToastRoom(): ReactNode {
  const isRoute = useContext(NavigationContext) !== undefined;
  return usePlace('height') > 0 && (isRoute ? <RoomIfFocused /> : <Room />);
}

const styles = StyleSheet.create({
  seat: { width: '100%', alignItems: 'center', paddingVertical: 8, pointerEvents: 'box-none' },
});
