import { useCallback, useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AppState, Keyboard, View, type AppStateStatus } from 'react-native';
import { CoveredContext } from '../../components/covered';
import { layout } from '../../components/layout';
import { LockContext } from '../../context/lock';
import { bestEffort } from '../../log/log';
import { deviceLock } from '../../native/lock';
import { AppLock } from '../../services/lock';
import { LockCover } from './LockCover';

/** Hides everything inside while the app is locked or away. It stays mounted, so a half-filled form is kept. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const [lock] = useState(() => new AppLock());
  const subscribe = useCallback((listener: () => void) => lock.changes.subscribe(listener), [lock]);
  const cover = useSyncExternalStore(subscribe, () => lock.cover);
  const isEnabled = useSyncExternalStore(subscribe, () => lock.isEnabled);
  const isCovered = cover !== 'none';

  useEffect(() => {
    const note = (state: AppStateStatus): void =>
      lock.notePresence(state === 'background' || state === 'inactive' ? state : 'active');
    note(AppState.currentState);
    const subscription = AppState.addEventListener('change', note);
    return () => subscription.remove();
  }, [lock]);

  useEffect(() => {
    if (!isEnabled) return;
    void bestEffort('hide the app in the switcher', () => deviceLock.shield(true));
    return () => void bestEffort('show the app in the switcher', () => deviceLock.shield(false));
  }, [isEnabled]);

  useEffect(() => {
    if (cover === 'locked') Keyboard.dismiss();
  }, [cover]);

  return (
    <LockContext value={lock}>
      <CoveredContext value={isCovered}>
        <View collapsable={false} aria-hidden={isCovered} style={[layout.fill, isCovered && layout.covered]}>
          {children}
        </View>
      </CoveredContext>
      {isCovered && <LockCover onUnlock={cover === 'locked' ? () => void lock.unlock() : undefined} />}
    </LockContext>
  );
}
