import dayjs from 'dayjs';
import { beforeEach, describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { enterZone, openHome, ZONES } from '../../test/support/home';
import { addDays } from '../domain/calendar/days';
import { deleteBill } from './bills';
import { markPaidInFull } from './payments';
import { askToRemind, syncReminders } from './reminders';
import { updateSettings } from './settings';

describe.each(ZONES)('reminders in %s', (zone) => {
  let home;
  let scheduler;
  beforeEach(async () => {
    enterZone(zone);
    home = await openHome({ today: '2027-03-01', time: '08:00' });
    scheduler = home.ports.reminders;
  });

  async function times() {
    await syncReminders(home.ports);
    return scheduler.held.map(({ fireAt }) => dayjs(fireAt).format('MM-DD HH:mm')).sort();
  }

  it('come 3 and 1 days before, then four times overdue, at 09:00 across daylight saving', async () => {
    await home.add({ dueDate: '2027-03-15' });
    expect(await times()).toEqual(['03-12', '03-14', '03-16', '03-23', '03-30', '04-06'].map((day) => `${day} 09:00`));
    expect(home.dump().scheduled_reminders).toEqual(
      scheduler.held.map(({ osNotificationId, billId, fireAt }) => ({
        id: osNotificationId,
        os_notification_id: osNotificationId,
        bill_id: billId,
        fire_at: fireAt,
      })),
    );
  });

  it('skip a time that has passed', async () => {
    await updateSettings(home.ports, { reminderOffsets: [1], overdueNudge: false });
    await home.add({ dueDate: '2027-03-02' });
    expect(await times()).toEqual(['03-01 09:00']);
    await home.travelTo('2027-03-01', '09:01');
    expect(await times()).toEqual([]);
  });

  it('name the bill and follow its balance, and leave other bills alone', async () => {
    const id = await home.add({ dueDate: '2027-03-15' });
    await home.add({ title: 'Water', dueDate: '2027-03-20' });
    await times();
    scheduler.calls = [];
    await home.pay(id, 5000);
    await times();
    expect(scheduler.held.find(({ billId }) => billId === id)).toMatchObject({
      title: 'Rent',
      body: '$70.00 remaining, due in 3 days.',
    });
    expect(new Set(scheduler.calls.map(([, billId]) => billId))).toEqual(new Set([id]));
  });

  it.each([
    ['paid', (id) => markPaidInFull(home.ports, id)],
    ['deleted', (id) => deleteBill(home.ports, id)],
    ['set to off', (id) => home.edit(id, { reminderMode: 'off' })],
    ['replaced by a restore', () => home.restore(backupOf([]))],
  ])('are cancelled when the bill is %s', async (_, act) => {
    const id = await home.add({ dueDate: '2027-03-15' });
    expect(await times()).toHaveLength(6);
    await act(id);
    expect(await times()).toEqual([]);
    expect(home.dump().scheduled_reminders).toEqual([]);
  });

  it('continue for a custom bill when the global switch is off', async () => {
    await updateSettings(home.ports, { remindersEnabled: false, overdueNudge: false, reminderTime: '18:30' });
    await home.add({ dueDate: '2027-03-15' });
    await home.add({ dueDate: '2027-03-20', reminderMode: 'custom', reminderOffsets: [0, 7] });
    expect(await times()).toEqual(['03-13 18:30', '03-20 18:30']);
  });

  it('keep to the soonest 60, the last asking to open the app', async () => {
    await updateSettings(home.ports, { reminderOffsets: [0], overdueNudge: false });
    await home.importCsv(
      `title,amount,dueDate\n${Array.from({ length: 61 }, (_, day) => `Bill,1,${addDays('2027-03-01', 60 - day)}`).join('\n')}`,
    );
    expect(await times()).toMatchObject({ length: 60, 0: '03-01 09:00', 59: '04-29 09:00' });
    expect(scheduler.held.filter(({ body }) => /Open the app/.test(body))).toEqual([scheduler.held[59]]);
  });

  it('ask for permission once, and schedule nothing without it', async () => {
    await home.add({ dueDate: '2027-03-15' });
    scheduler.permission = 'denied';
    await askToRemind(home.ports);
    expect([await times(), scheduler.calls]).toEqual([[], []]);
    scheduler.permission = 'undetermined';
    await askToRemind(home.ports);
    await askToRemind(home.ports);
    expect(scheduler.calls).toEqual([['request']]);
  });

  it('are scheduled once when several changes overlap', async () => {
    await home.add({ dueDate: '2027-03-15' });
    await Promise.all([times(), Promise.resolve().then(times), times()]);
    expect(scheduler.held).toHaveLength(6);
  });
});
