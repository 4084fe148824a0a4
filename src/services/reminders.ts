import { findBills, openBillsDueFrom } from '../data/bills';
import { replaceReminders } from '../data/reminders';
import { readSettings } from '../data/settings';
import { addDays } from '../domain/calendar/days';
import { groupBy } from '../domain/collections';
import { NUDGE_DAYS, planReminders, type PlannedReminder } from '../domain/reminders/plan';
import { formatDue, formatMoney } from '../i18n/format';
import { t } from '../i18n/t';
import { bestEffort } from '../log/log';
import type { PendingReminder } from '../native/contracts/reminders';
import { todayOf, type Ports } from './ports';

type Wanted = Omit<PendingReminder, 'osNotificationId'>;

function worded({ bill, fireAt, daysLeft, moreFollow }: PlannedReminder): Wanted {
  const body = t('reminders.body', { amount: formatMoney(bill.remaining, bill.currency), due: formatDue(daysLeft) });
  return {
    billId: bill.id,
    fireAt: fireAt.toISOString(),
    title: bill.title,
    body: moreFollow ? `${body} ${t('reminders.openApp')}` : body,
  };
}

function signature(reminders: readonly Wanted[] = []): string {
  return JSON.stringify(reminders.map(({ fireAt, title, body }) => [fireAt, title, body]).sort());
}

async function plan(ports: Ports): Promise<Wanted[]> {
  const earliest = addDays(todayOf(ports), -Math.max(...NUDGE_DAYS));
  return ports.db.read(async (sql) =>
    planReminders(await openBillsDueFrom(sql, earliest), await readSettings(sql), ports.now()).map(worded),
  );
}

/** The system's own list is the truth, so whatever a kill or an error left behind is put right. */
async function reconcile(ports: Ports): Promise<void> {
  const { reminders } = ports;
  const permission = await reminders.permissionStatus();
  if (permission === 'unavailable') return;
  const wanted = groupBy(permission === 'granted' ? await plan(ports) : [], ({ billId }) => billId);
  const pending = groupBy(await reminders.pending(), ({ billId }) => billId);

  // Cancelling comes first, to stay under the system's cap throughout.
  const stale = [...pending.keys()].filter(
    (billId) => signature(pending.get(billId)) !== signature(wanted.get(billId)),
  );
  for (const billId of stale) {
    await bestEffort('cancel a reminder', async () => {
      await reminders.cancel(billId);
      pending.delete(billId);
    });
  }
  for (const { billId, fireAt, ...message } of [...wanted].flatMap(([id, list]) => (pending.has(id) ? [] : list))) {
    await bestEffort('schedule a reminder', () => reminders.schedule(billId, new Date(fireAt), message));
  }

  const scheduled = await reminders.pending();
  await ports.db.write(async (sql) => {
    const living = new Set(
      (
        await findBills(
          sql,
          scheduled.map(({ billId }) => billId),
        )
      ).map(({ id }) => id),
    );
    await replaceReminders(
      sql,
      scheduled
        .filter(({ billId }) => living.has(billId))
        .map((reminder) => ({ id: reminder.osNotificationId, ...reminder })),
    );
  });
}

const runs = new WeakMap<Ports, { done: Promise<unknown>; waiting: boolean }>();

/** Never rejects. Runs one at a time, and calls made while one is waiting share it. */
export function syncReminders(ports: Ports): Promise<unknown> {
  const previous = runs.get(ports);
  if (previous?.waiting) return previous.done;
  const run = {
    waiting: true,
    done: Promise.resolve(previous?.done).then(() => {
      run.waiting = false;
      return bestEffort('reconcile reminders', () => reconcile(ports));
    }),
  };
  runs.set(ports, run);
  return run.done;
}

/** Shows the system's prompt if the user has never answered it. */
export function askToRemind(ports: Ports): Promise<unknown> {
  return bestEffort('ask to remind', async () => {
    if ((await ports.reminders.permissionStatus()) !== 'undetermined') return;
    await ports.reminders.requestPermission();
    ports.changes.announce();
  });
}
