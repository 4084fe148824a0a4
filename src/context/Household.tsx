import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { addDays, atLocalTime } from '../domain/days';
import type { Day } from '../domain/records';
import { refreshStatuses } from '../services/bills';
import { tidyUp } from '../services/housekeeping';
import { bestEffort, todayOf, type Ports } from '../services/ports';
import { syncReminders } from '../services/reminders';

const Context = createContext<{ ports: Ports; today: Day } | null>(null);

export function useHousehold(): { ports: Ports; today: Day } {
  const value = useContext(Context);
  if (!value) throw new Error('useHousehold needs a HouseholdProvider');
  return value;
}

/** Timers stop while a device sleeps and ignore clock changes, so none is trusted for longer than this. */
const LONGEST_WAIT_MS = 60_000;
/** Lets the screens' own queries go first. */
const BACKGROUND_DELAY_MS = 100;

/** Today's date, moved on at local midnight and on return to the foreground, with statuses brought up to it first. */
function useToday(ports: Ports): Day {
  const [today, setToday] = useState(() => todayOf(ports));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    async function catchUp(): Promise<void> {
      await bestEffort(() => refreshStatuses(ports));
      setToday(todayOf(ports));
      ports.changes.announce();
    }
    function watch(day: Day): void {
      const untilMidnight = atLocalTime(addDays(day, 1), '00:00').getTime() - ports.now().getTime();
      timer = setTimeout(
        () => {
          const now = todayOf(ports);
          if (now !== day) void catchUp();
          watch(now);
        },
        Math.min(untilMidnight, LONGEST_WAIT_MS),
      );
    }
    watch(todayOf(ports));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void catchUp();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [ports]);

  return today;
}

/** Gives screens the services and today's date, and keeps their queries and the reminders in step with every change. */
export function HouseholdProvider({ ports, children }: { ports: Ports; children: ReactNode }): ReactElement {
  const today = useToday(ports);
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false } },
      }),
  );

  useEffect(() => {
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
  }, [ports, client]);

  return (
    <QueryClientProvider client={client}>
      <Context value={{ ports, today }}>{children}</Context>
    </QueryClientProvider>
  );
}
