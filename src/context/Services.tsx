import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { addDays, atLocalTime } from '../domain/calendar/days';
import type { Day } from '../domain/records';
import { catchUp } from '../services/catchUp';
import { applyDisplay } from '../services/display';
import { tidyUp } from '../services/housekeeping';
import { todayOf, type Ports } from '../services/ports';
import { syncReminders } from '../services/reminders';
import { followTimeZone } from '../services/timeZone';
import { useLock } from './lock';

const Context = createContext<{ ports: Ports; today: Day } | null>(null);

export function useServices(): { ports: Ports; today: Day } {
  const value = useContext(Context);
  if (!value) throw new Error('useServices needs a ServicesProvider');
  return value;
}

/** Timers stop while a device sleeps and ignore clock changes, so none is trusted for longer than this. */
const LONGEST_WAIT_MS = 60_000;
/** Lets the screens' own queries go first. */
const BACKGROUND_DELAY_MS = 100;

/** Calls `onDay` at local midnight, in a new time zone and on return to the foreground, after catch-up. Returns how to stop. */
function followClock(ports: Ports, onDay: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  async function refresh(): Promise<void> {
    followTimeZone();
    await Promise.all([applyDisplay(ports), catchUp(ports)]);
    onDay();
    ports.changes.announce();
  }
  function watch(day: Day): void {
    const untilMidnight = atLocalTime(addDays(day, 1), '00:00').getTime() - ports.now().getTime();
    timer = setTimeout(
      () => {
        const hasTravelled = followTimeZone();
        const now = todayOf(ports);
        if (hasTravelled || now !== day) void refresh();
        watch(now);
      },
      Math.min(untilMidnight, LONGEST_WAIT_MS),
    );
  }
  watch(todayOf(ports));
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refresh();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Keeps queries and reminders in step with every change. Returns how to stop. */
function followChanges(ports: Ports, client: QueryClient): () => void {
  const tidying = setTimeout(() => void syncReminders(ports).then(() => tidyUp(ports)), 5 * BACKGROUND_DELAY_MS);
  let syncing: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = ports.changes.subscribe(() => {
    void client.invalidateQueries();
    clearTimeout(syncing);
    syncing = setTimeout(() => void syncReminders(ports), BACKGROUND_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(tidying);
    clearTimeout(syncing);
    client.clear();
  };
}

/** Gives screens the services and today's date. `ports` is undefined while the database is opening. */
export function ServicesProvider({ ports, children }: { ports: Ports | undefined; children: ReactNode }): ReactElement {
  const client = useQueryClient();
  const lock = useLock();
  const [laterDay, setLaterDay] = useState<Day>();
  const value = useMemo(() => (ports ? { ports, today: laterDay ?? todayOf(ports) } : null), [ports, laterDay]);
  useEffect(() => ports && followClock(ports, () => setLaterDay(todayOf(ports))), [ports]);
  useEffect(() => ports && lock.follow(ports), [ports, lock]);
  useEffect(() => ports && followChanges(ports, client), [ports, client]);

  return <Context value={value}>{children}</Context>;
}

/** Holds a screen back until the database is open, so that the frame around it can be built meanwhile. */
export function WhenOpen({ children }: { children: ReactNode }): ReactNode {
  return useContext(Context) && children;
}
