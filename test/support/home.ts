import { allBills, findBill } from '../../src/data/bills';
import { dueReader } from '../../src/data/dues';
import { readHousehold } from '../../src/data/household';
import { openDatabase } from '../../src/data/open';
import { paymentsOf, selectPayments } from '../../src/data/payments';
import { allSeries } from '../../src/data/series';
import { atLocalTime } from '../../src/domain/calendar/days';
import { entryOf } from '../../src/domain/ledger/editing';
import { loadBill } from '../../src/services/billDetail';
import { addBill, editBill } from '../../src/services/bills';
import { catchUp } from '../../src/services/catchUp';
import { recordPayment } from '../../src/services/payments';
import { ChangeFeed, todayOf } from '../../src/services/ports';
import { fakeDevice } from './device';
import { importShortcuts } from './importShortcuts';
import { overviewShortcuts } from './overviewShortcuts';
import { restoreShortcuts } from './restoreShortcuts';
import { driverOf, dump, openMemory } from './sqlite';

export const BILL = {
  title: 'Rent',
  amount: 12000,
  currency: 'USD',
  dueDate: '2027-01-31',
  category: 'Other',
  company: null,
  notes: null,
  icon: null,
  autopay: false,
  recurrence: 'none',
  endDate: null,
  endCount: null,
  amountVaries: false,
  reminderMode: 'global',
  reminderOffsets: [],
};

export const RECEIPT = { uri: 'cache/photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 2048 };

/** The real services on real SQLite, with shortcuts for tests. Amounts are in cents. */
export async function openHome({ today = '2027-01-06', time = '10:00', bytes, before, driver } = {}) {
  const sqlite = driver ? undefined : await openMemory(bytes);
  const ports = Object.assign(fakeDevice(before), { clock: atLocalTime(today, time), changes: new ChangeFeed() });
  ports.db = await openDatabase(driver ?? driverOf(sqlite, before), 'USD');

  const home = {
    ports,
    sqlite,
    dump: () => dump(sqlite),
    today: () => todayOf(ports),
    bills: () => ports.db.read(allBills),
    bill: (id) => ports.db.read((sql) => findBill(sql, id)),
    household: () => ports.db.read(readHousehold),
    ...overviewShortcuts(ports),
    series: () => ports.db.read(allSeries),
    /** Resolves to the new bill's id. */
    async add({ id = ports.newId(), ...fields } = {}, answers) {
      const { question } = await addBill(ports, id, { ...BILL, ...fields }, answers);
      if (question) throw new Error(`Adding the bill asks: ${question.kind}`);
      return id;
    },
    async edit(id, changes, answers) {
      const { bill, series, category } = await loadBill(ports, id);
      const { categoryId: _, ...entry } = entryOf(bill, series);
      return editBill(ports, id, { ...entry, category: category.name, ...changes }, answers);
    },
    paymentInput: (amount, fields) => ({
      amount,
      paidOn: home.today(),
      method: 'card',
      reference: null,
      notes: null,
      isFinal: false,
      ...fields,
    }),
    /** Resolves to the outcome, with the payment and the bill as they then are. */
    async pay(billId, amount, { id = ports.newId(), receipts, surplus, ...fields } = {}) {
      const outcome = await recordPayment(
        ports,
        { id, billId, receipts, input: home.paymentInput(amount, fields) },
        { surplus },
      );
      if (outcome.question) return outcome;
      return {
        ...outcome,
        payment: (await ports.db.read((sql) => selectPayments(sql, 'WHERE id = ?', [id])))[0],
        after: await home.bill(billId),
      };
    },
    payments: (billId) => ports.db.read((sql) => paymentsOf(sql, billId)),
    /** Totals of the open dues in a range. */
    owed: (from, to) =>
      ports.db.read((sql) => dueReader(sql, { from, to }, home.today()).totals({ from, to, openOnly: true })),
    async travelTo(day, at = '10:00') {
      ports.clock = atLocalTime(day, at);
      return catchUp(ports);
    },
    ...restoreShortcuts(ports),
    ...importShortcuts(ports),
  };
  return home;
}

export const ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'];

export function enterZone(zone) {
  process.env.TZ = zone;
  if (Intl.DateTimeFormat().resolvedOptions().timeZone !== zone) throw new Error(`Could not switch to ${zone}`);
}
