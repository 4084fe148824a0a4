import dayjs from 'dayjs';
import { beforeEach, describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { enterZone, openHome, ZONES } from '../../test/support/home';
import { enterHousehold } from '../../test/support/household';
import { addDays } from '../domain/calendar/days';
import { deleteBill, setInstalments } from './bills';
import { deletePayment, payBills } from './payments';
import { askToRemind, syncReminders } from './reminders';
import { readPlan } from './remindersPlan';
import { openReminder, payAsReminded, remindTomorrow } from './remindersResponse';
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
        id: expect.any(String),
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
    ['paid', (id) => payBills(home.ports, [id])],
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
    for (let day = 60; day >= 0; day -= 1) await home.add({ dueDate: addDays('2027-03-01', day) });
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

describe('what reminders say and do', () => {
  let home;
  let scheduler;
  beforeEach(async () => {
    home = await openHome({ today: '2027-01-07' });
    scheduler = home.ports.reminders;
  });

  async function held() {
    await syncReminders(home.ports);
    return scheduler.held.toSorted((a, b) => a.fireAt.localeCompare(b.fireAt));
  }
  const texts = async () => (await held()).map(({ fireAt, body }) => `${dayjs(fireAt).format('YY-MM-DD')} ${body}`);
  const open = (reminder) => openReminder(home.ports, { reminder });
  const payFrom = async (reminder) => payAsReminded(home.ports, await open(reminder));

  async function addDentist(fields) {
    const id = await home.add({ amount: 45000, dueDate: '2027-01-10', ...fields });
    const parts = ['01', '02', '03'].map((month) => ({ day: `2027-${month}-10`, amount: 15000 }));
    await setInstalments(home.ports, id, parts);
    return id;
  }

  it('are one notification for one moment, with a row for each bill', async () => {
    await home.add({ title: 'Water', amount: 3000, dueDate: '2027-01-11' });
    await home.add({ dueDate: '2027-01-09' });
    const [first] = await held();
    expect(first).toMatchObject({
      title: '2 bill reminders',
      body: 'Rent: $120.00 remaining, due tomorrow.\nWater: $30.00 remaining, due in 3 days.',
      kind: 'notice',
    });
    expect(
      home.dump().scheduled_reminders.filter((row) => row.os_notification_id === first.osNotificationId),
    ).toHaveLength(2);
    expect(await open(first)).toMatchObject({ bill: undefined, seriesId: undefined });
  });

  it('list the first of many bills and count the rest', async () => {
    for (const title of 'ABCDEFG') await home.add({ title, dueDate: '2027-01-09' });
    expect((await held())[0].body).toMatch(/^A: .*\nB: .*\nC: .*\nD: .*\nAnd 3 more\.$/);
  });

  it('go on through expected periods, to the end of the series', async () => {
    await updateSettings(home.ports, { reminderOffsets: [1], overdueNudge: false });
    await home.add({ recurrence: 'monthly', endCount: 3 });
    expect(await texts()).toEqual(
      ['01-30', '02-27', '03-30'].map((day) => `27-${day} $120.00 remaining, due tomorrow.`),
    );
  });

  it.each(['yearly', 'monthly', 'every 1 days'])(
    'fill the list from one series that repeats %s',
    async (recurrence) => {
      await home.add({
        recurrence,
        dueDate: '2027-01-08',
        autopay: true,
        reminderMode: 'custom',
        reminderOffsets: [30],
      });
      const all = await texts();
      expect(all.map((text) => /Open the app/.test(text))).toEqual([...Array(59).fill(false), true]);
    },
  );

  it('reach a bill that is years away, and one whose own reminder comes a year ahead', async () => {
    await updateSettings(home.ports, { reminderOffsets: [0], overdueNudge: false });
    await home.add({ dueDate: '2040-01-01' });
    expect(await texts()).toEqual(['40-01-01 $120.00 remaining, due today.']);
    await home.add({ dueDate: '2027-01-09', recurrence: 'every 1 days' });
    await home.add({ dueDate: '2028-01-08', reminderMode: 'custom', reminderOffsets: [365] });
    expect((await texts())[0]).toBe('27-01-08 $120.00 remaining, due in 365 days.');
  });

  it('give the household 60 different days, and change nothing when nothing has changed', async () => {
    await enterHousehold(home);
    expect(new Set((await held()).map(({ fireAt }) => fireAt)).size).toBe(60);
    scheduler.calls = [];
    await held();
    expect(scheduler.calls).toEqual([]);
  });

  it('are planned without reading paid history', async () => {
    await enterHousehold(home);
    await remindTomorrow(home.ports, (await held()).at(-1).subjects);
    const steps = [];
    await home.ports.db.read((sql) => {
      async function all(query, params) {
        steps.push(...(await sql.all(`EXPLAIN QUERY PLAN ${query}`, params)).map(({ detail }) => detail));
        return sql.all(query, params);
      }
      return readPlan({ all }, home.ports.now());
    });
    const onRecords = steps.filter((step) => /^(SCAN|SEARCH) (bills|made|payments)\b/.test(step));
    expect(onRecords).not.toEqual([]);
    for (const step of onRecords) expect(step).toMatch(/open_bills|own_reminders|\((row)?id=\?\)|period=\?/);
  });

  it('come once for autopay, worded as automatic, and never again nearer the day', async () => {
    await home.add({ autopay: true });
    expect(await texts()).toEqual(['27-01-28 $120.00 will be paid automatically in 3 days.']);
    expect((await held())[0].kind).toBe('notice');
    await home.travelTo('2027-01-29');
    expect(await texts()).toEqual([]);
  });

  it('keep an autopay bill’s own days, and nudge only once it did not go through', async () => {
    await home.add({ autopay: true, reminderMode: 'custom', reminderOffsets: [0, 14] });
    expect(await texts()).toEqual([
      '27-01-17 $120.00 will be paid automatically in 14 days.',
      '27-01-31 $120.00 will be paid automatically today.',
    ]);
    await home.travelTo('2027-02-03');
    expect(await texts()).toEqual([]);
    await deletePayment(home.ports, (await home.household()).payments[0].id);
    expect((await texts())[0]).toBe('27-02-08 $120.00 remaining, 8 days overdue.');
  });

  it('call an estimate "about", and do not pay it', async () => {
    await updateSettings(home.ports, { reminderOffsets: [1], overdueNudge: false });
    await home.add({ recurrence: 'monthly', amountVaries: true });
    const [, february] = await held();
    expect(february.body).toBe('About $120.00, due tomorrow.');
    await home.travelTo('2027-02-27');
    expect(await payFrom(february)).toBe('estimate');
  });

  it('name each instalment, and pay only that part', async () => {
    await updateSettings(home.ports, { reminderOffsets: [1], overdueNudge: false });
    const id = await addDentist();
    await home.pay(id, 5000);
    expect(await texts()).toEqual([
      '27-01-09 $100.00 remaining, due tomorrow. Instalment 1 of 3.',
      '27-02-09 $150.00 remaining, due tomorrow. Instalment 2 of 3.',
      '27-03-09 $150.00 remaining, due tomorrow. Instalment 3 of 3.',
    ]);
    const [first, , third] = await held();
    await payFrom(first);
    expect([await payFrom(first), await payFrom(third)]).toEqual(['settled', 'changed']);
    expect((await home.bill(id)).remaining).toBe(30000);
  });

  it('go on for later instalments when the first is long overdue', async () => {
    await addDentist();
    await home.travelTo('2027-03-05');
    expect((await texts())[0]).toBe('27-03-07 $150.00 remaining, due in 3 days. Instalment 3 of 3.');
  });

  it('lead to the series while a period is expected, and to its bill once catch-up has made it', async () => {
    await updateSettings(home.ports, { reminderOffsets: [1], overdueNudge: false });
    await home.add({ recurrence: 'monthly' });
    const [, , march] = await held();
    expect(await open(march)).toMatchObject({ bill: undefined, seriesId: (await home.series())[0].id });
    expect(await payFrom(march)).toBe('expected');
    home.ports.clock = new Date(march.fireAt);
    await payFrom(march);
    expect((await home.bills()).map(({ status }) => status)).toEqual(['overdue', 'overdue', 'paid', 'unpaid']);
  });

  it.each([
    ['a part payment', (id) => home.pay(id, 100), 'changed'],
    ['a new amount', (id) => home.edit(id, { amount: 13000 }), 'changed'],
    ['a new currency', (id) => home.edit(id, { currency: 'EUR' }), 'changed'],
    ['paying it', (id) => payBills(home.ports, [id]), 'settled'],
    ['deleting it', (id) => deleteBill(home.ports, id), 'settled'],
  ])('pay nothing after %s', async (_, change, reason) => {
    const id = await home.add();
    const [reminder] = await held();
    await change(id);
    const { payments } = await home.household();
    expect(await payFrom(reminder)).toBe(reason);
    expect((await home.household()).payments).toEqual(payments);
  });

  it('come once more tomorrow on request, after the last nudge too, until the bill is paid', async () => {
    const id = await home.add();
    const last = (await held()).at(-1);
    await home.travelTo('2027-03-10');
    await remindTomorrow(home.ports, last.subjects);
    await remindTomorrow(home.ports, last.subjects);
    expect(await texts()).toEqual(['27-03-11 $120.00 remaining, 39 days overdue.']);
    await payBills(home.ports, [id]);
    expect(await texts()).toEqual([]);
  });

  it('are taken down when their own bill is paid, also if it was only expected when they were set', async () => {
    await updateSettings(home.ports, { reminderOffsets: [1], overdueNudge: false });
    await home.add({ recurrence: 'monthly' });
    const [january, february] = await held();
    scheduler.showing = [january, february];
    await home.travelTo('2027-02-27');
    await held();
    expect(scheduler.showing).toHaveLength(2);
    await payBills(home.ports, [(await home.bills())[1].id]);
    await held();
    expect(scheduler.showing).toEqual([january]);
  });
});
