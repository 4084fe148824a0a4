import { addDays, FIRST_DAY, monthSpan } from '../../src/domain/calendar/days';
import { categoryNamed } from '../../src/domain/categories';
import { sumOf } from '../../src/domain/collections';
import { BUILT_IN_CATEGORIES, defaultSettings } from '../../src/domain/defaults';
import { duesBetween } from '../../src/domain/dues/dues';
import { totalDues } from '../../src/domain/dues/totals';
import { advanceAll } from '../../src/domain/ledger/advance';
import { passDays } from '../../src/domain/ledger/autopay';
import { addBill, setInstalments } from '../../src/domain/ledger/editing';
import { Ledger } from '../../src/domain/ledger/ledger';
import { payOff } from '../../src/domain/ledger/paying';
import { nextPayday } from '../../src/domain/paydays/payPeriods';
import { planReminders } from '../../src/domain/reminders/plan';
import { ENTERED_ON, HOUSEHOLD_BILLS, PAYDAY } from '../support/household';

export const EMPTY = {
  bills: [],
  payments: [],
  series: [],
  paydays: [PAYDAY],
  categories: BUILT_IN_CATEGORIES,
  settings: defaultSettings('USD'),
  caughtUpOn: ENTERED_ON,
};

export function stampOn(today) {
  let made = 0;
  return { today, at: `${today}T12:00:00.000Z`, newId: () => `${today}-${(made += 1)}` };
}

/** Opens the app on that day, as catch-up and one action would. */
function visit(household, today, work) {
  const ledger = new Ledger({ ...household, attachments: [], methods: new Map() }, stampOn(today));
  passDays(ledger, household.caughtUpOn);
  work?.(ledger);
  advanceAll(ledger);
  return {
    ...household,
    bills: ledger.bills.all(),
    payments: ledger.payments.all(),
    series: ledger.series.all(),
    caughtUpOn: today,
  };
}

function entered() {
  return visit(EMPTY, ENTERED_ON, (ledger) => {
    const unset = {
      currency: 'USD',
      company: null,
      notes: 'Müller, “東京” 🏠',
      icon: null,
      autopay: false,
      amountVaries: false,
      endDate: null,
      endCount: null,
      reminderMode: 'global',
      reminderOffsets: [],
    };
    for (const { category, instalments = [], ...fields } of HOUSEHOLD_BILLS) {
      const id = ledger.stamp.newId();
      addBill(ledger, id, { ...unset, ...fields, categoryId: categoryNamed(BUILT_IN_CATEGORIES, category).id });
      setInstalments(ledger, id, instalments);
    }
  });
}

export const notOpenedUntilMarch = () => visit(entered(), '2027-03-20');

function paidOnTimeUntilMarch() {
  let household = entered();
  for (let day = addDays(ENTERED_ON, 1); day <= '2027-03-20'; day = addDays(day, 1)) {
    household = visit(household, day, (ledger) => {
      for (const bill of ledger.bills.all())
        if (!bill.autopay && bill.dueDate === day) payOff(ledger, bill.id, 'due', 'today');
    });
  }
  return household;
}

/** Each figure is a count of dues and their total. */
function figuresOf(household) {
  const today = household.caughtUpOn;
  const owed = (range) => {
    const [total] = totalDues(duesBetween(household, range, today));
    return [total?.openCount ?? 0, total?.remaining ?? 0];
  };
  const automatic = household.payments.filter((payment) => payment.automatic);
  return {
    overdue: owed({ from: FIRST_DAY, to: addDays(today, -1) }),
    beforePayday: owed({ from: FIRST_DAY, to: addDays(nextPayday(household.paydays, today), -1) }),
    upcoming: owed({ from: today, to: addDays(today, 30) }),
    january: owed(monthSpan('2027-01')),
    february: owed(monthSpan('2027-02')),
    payPeriod: owed({ from: '2027-01-15', to: '2027-01-28' }),
    year: owed({ from: '2027-01-01', to: '2027-12-31' }),
    autopaid: [automatic.length, sumOf(automatic, ({ amount }) => amount)],
  };
}

export function householdResults() {
  const states = { entered: entered(), notOpened: notOpenedUntilMarch(), paidOnTime: paidOnTimeUntilMarch() };
  const year = { from: ENTERED_ON, to: '2027-12-31', most: 60 };
  const reminders = planReminders(duesBetween(states.entered, year, ENTERED_ON), [], EMPTY.settings, year);
  return {
    states,
    figures: Object.fromEntries(Object.entries(states).map(([name, household]) => [name, figuresOf(household)])),
    reminders: reminders.map(({ fireAt, dues }) => [fireAt, dues.map(({ source }) => source.title)]),
  };
}
