import { allBills, findBill } from '../../src/data/bills';
import { readHousehold } from '../../src/data/household';
import { openDatabase } from '../../src/data/open';
import { atLocalTime } from '../../src/domain/calendar/days';
import { DEFAULT_CHOICES } from '../../src/formats/csv/plan';
import { describeProblem } from '../../src/i18n/problems';
import { readBackupFile, restoreBackup } from '../../src/services/backup';
import { addBill, editBill, refreshStatuses } from '../../src/services/bills';
import { commitImport, previewImport, readCsvFiles } from '../../src/services/csv';
import { loadHome } from '../../src/services/home';
import { recordPayment } from '../../src/services/payments';
import { ChangeFeed, todayOf } from '../../src/services/ports';
import { fakeDevice, fileOf } from './device';
import { driverOf, dump, openMemory } from './sqlite';

const BILL = {
  title: 'Rent',
  amount: 12000,
  currency: 'USD',
  dueDate: '2027-01-31',
  category: 'Other',
  company: null,
  notes: null,
  recurrence: 'none',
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
    overview: () => loadHome(ports, home.today()),
    section: async (name) => (await home.overview()).sections.find((section) => section.name === name),
    add: async (fields = {}) => (await addBill(ports, fields.id ?? ports.newId(), { ...BILL, ...fields })).bill.id,
    async edit(id, changes) {
      const bill = await home.bill(id);
      return editBill(ports, id, {
        ...Object.fromEntries(Object.keys(BILL).map((key) => [key, key in bill ? bill[key] : BILL[key]])),
        ...changes,
      });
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
    pay: (billId, amount, { id = ports.newId(), receipts, overpaymentConfirmed, ...fields } = {}) =>
      recordPayment(ports, { id, billId, receipts, overpaymentConfirmed, input: home.paymentInput(amount, fields) }),
    async travelTo(day, at = '10:00') {
      ports.clock = atLocalTime(day, at);
      await refreshStatuses(ports);
    },
    restore: async (content) => restoreBackup(ports, await readBackupFile(fileOf('backup.json', content))),
    async preview(contents, choices) {
      const files = [contents]
        .flat()
        .map((content, index) => (content.bytes ? content : fileOf(`file${index + 1}.csv`, content)));
      return previewImport(ports, await readCsvFiles(files), { ...DEFAULT_CHOICES, ...choices });
    },
    async importCsv(contents, choices) {
      const report = await commitImport(ports, await home.preview(contents, choices));
      return { ...report, skipped: report.skipped.map((row) => ({ ...row, reason: describeProblem(row.reason) })) };
    },
  };
  return home;
}

export const ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'];

export function enterZone(zone) {
  process.env.TZ = zone;
  if (Intl.DateTimeFormat().resolvedOptions().timeZone !== zone) throw new Error(`Could not switch to ${zone}`);
}
