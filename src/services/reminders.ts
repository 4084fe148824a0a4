import { lockPreference } from '../data/lock';
import { readSubjects, replaceReminders } from '../data/reminders';
import { groupBy } from '../domain/collections';
import { hidesReminderDetails } from '../domain/lock';
import type { ScheduledReminder } from '../domain/records';
import { openDueOf } from '../domain/reminders/subjects';
import { bestEffort } from '../log/log';
import type { SystemReminder } from '../native/contracts/reminders';
import { todayOf, type Ports } from './ports';
import { readPlan } from './remindersPlan';
import { messageOf } from './remindersWording';

type Wanted = Omit<SystemReminder, 'osNotificationId'>;

interface Syncing {
  done: Promise<unknown>;
  waiting: boolean;
  /** False until every reminder has been set once, since the system's list may name alarms that it has dropped. */
  trustsList: boolean;
}

/** A system may hand an object's keys back in any order. */
function signature(reminders: readonly Wanted[] = []): string {
  const texts = reminders.map(({ fireAt, kind, title, body, subjects }) =>
    JSON.stringify([
      fireAt,
      kind,
      title,
      body,
      subjects.map(({ id, day, remaining, currency }) => [id, day, remaining, currency]),
    ]),
  );
  return texts.sort().join();
}

/** A row for each stored bill in each notification. An expected period has no bill to give a row. */
function rowsOf({ osNotificationId, fireAt, subjects }: SystemReminder): ScheduledReminder[] {
  const billIds = new Set(subjects.filter(({ isExpected }) => !isExpected).map(({ id }) => id));
  return [...billIds].map((billId) => ({
    id: `${osNotificationId} ${billId}`,
    billId,
    fireAt,
    osNotificationId,
  }));
}

/** Works from the system's own list, so whatever a kill or an error left behind is put right. */
async function setReminders({ reminders }: Ports, all: readonly Wanted[], syncing: Syncing): Promise<void> {
  const wanted = groupBy(all, ({ billId }) => billId);
  const kept = new Set<string>();
  const { trustsList } = syncing;
  // Cancelling comes first, to stay under the system's cap throughout.
  for (const [billId, listed] of groupBy(await reminders.pending(), (reminder) => reminder.billId)) {
    if (signature(listed) !== signature(wanted.get(billId)))
      await bestEffort('cancel a reminder', () => reminders.cancel(billId));
    else if (trustsList) kept.add(billId);
  }
  syncing.trustsList = true;
  for (const { billId, fireAt, ...message } of all) {
    if (kept.has(billId)) continue;
    const isSet = await bestEffort('schedule a reminder', () => reminders.schedule(billId, new Date(fireAt), message));
    if (!isSet) syncing.trustsList = false;
  }
}

/** Takes down what names a due that is settled, or shows what the lock now hides. */
async function clearDelivered(ports: Ports, isDiscreet: boolean): Promise<void> {
  const delivered = await ports.reminders.delivered();
  const records = await ports.db.read((sql) =>
    readSubjects(
      sql,
      delivered.flatMap(({ subjects }) => subjects),
    ),
  );
  const today = todayOf(ports);
  for (const { osNotificationId, kind, subjects } of delivered) {
    const isSettled = subjects.some((subject) => !openDueOf(subject, records, today));
    if (isSettled || (isDiscreet && kind !== 'discreet')) await ports.reminders.dismiss(osNotificationId);
  }
}

async function reconcile(ports: Ports, syncing: Syncing): Promise<void> {
  const { db, reminders } = ports;
  const permission = await reminders.permissionStatus();
  if (permission === 'unavailable') return;
  const isDiscreet = hidesReminderDetails(await db.read(lockPreference.read));
  await bestEffort('clear delivered reminders', () => clearDelivered(ports, isDiscreet));

  const plan = permission === 'granted' ? await db.read((sql) => readPlan(sql, ports.now())) : [];
  const wanted = plan.map((reminder) => ({
    billId: reminder.dues[0]?.source.id ?? '',
    fireAt: reminder.fireAt.toISOString(),
    ...messageOf(reminder, isDiscreet),
  }));
  await setReminders(ports, wanted, syncing);
  const rows = (await reminders.pending()).flatMap(rowsOf);
  await db.write((sql) => replaceReminders(sql, rows));
}

const syncings = new WeakMap<Ports, Syncing>();

/** Never rejects. Runs one at a time, and calls made while one is waiting share it. The first of a launch is afresh. */
export function syncReminders(ports: Ports, { afresh = false } = {}): Promise<unknown> {
  const syncing = syncings.get(ports) ?? { done: Promise.resolve(), waiting: false, trustsList: false };
  syncings.set(ports, syncing);
  if (afresh) syncing.trustsList = false;
  if (syncing.waiting) return syncing.done;
  syncing.waiting = true;
  syncing.done = syncing.done.then(() => {
    syncing.waiting = false;
    return bestEffort('reconcile reminders', () => reconcile(ports, syncing));
  });
  return syncing.done;
}

/** Shows the system's prompt if the user has never answered it. */
export function askToRemind(ports: Ports): Promise<unknown> {
  return bestEffort('ask to remind', async () => {
    if ((await ports.reminders.permissionStatus()) !== 'undetermined') return;
    await ports.reminders.requestPermission();
    ports.changes.announce();
  });
}
