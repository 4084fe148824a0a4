// The rules of bills and series, written again in UTC with none of the app's code.
// Unlike the app, it lives through every single day, and works everything out afresh from whole lists.

const DAY = 86_400_000;
export const shifted = (day, days) => new Date(Date.parse(day) + days * DAY).toJSON().slice(0, 10);
const sum = (items) => items.reduce((total, { amount }) => total + amount, 0);

const STEPS = {
  'every 10 days': [10, 0],
  weekly: [7, 0],
  monthly: [0, 1],
  'every 3 months': [0, 3],
  'monthly on 1 and 15': [],
};
export const REPEATS = Object.keys(STEPS);

function isScheduled({ repeat, anchor, monthDay }, day) {
  if (day <= anchor) return day === anchor;
  const [days, months] = STEPS[repeat];
  if (days) return ((Date.parse(day) - Date.parse(anchor)) / DAY) % days === 0;
  const [year, month, date] = day.split('-').map(Number);
  if (!months) return date === 1 || date === 15;
  return (
    (month + 12 - Number(anchor.slice(5, 7))) % months === 0 &&
    date === Math.min(monthDay, new Date(Date.UTC(year, month, 0)).getUTCDate())
  );
}

const CALENDAR = Array.from({ length: 6000 }, (_, index) => shifted('2026-01-01', index));

export class Refused extends Error {}

function refuseIf(condition) {
  if (condition) throw new Refused();
}

export const paidOf = (bill) => sum(bill.payments);
const isPaid = (bill) => paidOf(bill) >= bill.amount;
const paidByHand = (bill) => bill.payments.some(({ automatic }) => !automatic);

export function partsOf(bill) {
  let before = 0;
  return (bill.parts ?? [{ day: bill.due, amount: bill.amount }]).map(({ day, amount }) => {
    before += amount;
    return { day, amount, open: Math.min(amount, Math.max(before - paidOf(bill), 0)) };
  });
}

export const dueOf = (bill) => (partsOf(bill).find(({ open }) => open > 0) ?? partsOf(bill).at(-1)).day;

function takeFromTheEnd(items, change) {
  items.at(-1).amount += change;
  while (items.length > 0 && items.at(-1).amount <= 0) {
    const { amount } = items.pop();
    if (items.length > 0) items.at(-1).amount += amount;
  }
}

/** One series. `passed` and `alreadyPaid` are what the user answers, should the app ask. */
export class Model {
  bills = [];
  skips = [];

  constructor(state) {
    Object.assign(this, structuredClone(state));
  }

  *free() {
    for (const day of CALENDAR) {
      if (isScheduled(this, day) && !this.skips.includes(day) && !this.bills.some(({ period }) => period === day))
        yield day;
    }
  }

  expected(until, most = Infinity) {
    const days = [];
    for (const day of this.free()) {
      if (day > until || day > (this.endDate ?? '9') || this.bills.length + days.length >= (this.endCount ?? Infinity))
        break;
      if (days.push(day) >= most) break;
    }
    return days;
  }

  next() {
    return this.expected('9', 1)[0];
  }

  later(bill) {
    return this.bills.filter(({ period }) => period > bill.period);
  }

  create(period) {
    this.bills.push({ period, due: period, amount: this.amount, payments: [], tried: [] });
    this.bills.sort((a, b) => a.period.localeCompare(b.period));
  }

  remove(unwanted) {
    this.bills = this.bills.filter((bill) => !unwanted.includes(bill));
  }

  catchUp() {
    for (let next = this.next(); next; next = this.next()) {
      const latest = this.bills.at(-1);
      if (latest && !isPaid(latest) && next > shifted(this.today, 7) && next > latest.period) return;
      this.create(next);
    }
  }

  untried(bill, from) {
    const isTried = ({ day }) => (bill.parts ? bill.tried.includes(day) : bill.tried.length > 0);
    return partsOf(bill).filter(
      (part) => this.autopay && part.open > 0 && part.day >= from && part.day < this.today && !isTried(part),
    );
  }

  autopayFrom(bill, from) {
    for (const { day, open } of this.untried(bill, from)) {
      bill.payments.push({ amount: open, day, automatic: true });
      bill.tried.push(day);
    }
  }

  wait(days) {
    for (let count = 0; count < days; count += 1) {
      const yesterday = this.today;
      this.today = shifted(yesterday, 1);
      for (const bill of this.bills) this.autopayFrom(bill, yesterday);
      this.catchUp();
    }
  }

  /** Runs an action that can leave dues on autopay in the past. */
  asking({ alreadyPaid }, action) {
    const known = this.bills.filter((bill) => this.untried(bill, '').length > 0);
    action();
    this.catchUp();
    if (alreadyPaid) for (const bill of this.bills) if (!known.includes(bill)) this.autopayFrom(bill, '');
  }

  leaveOutPassed({ passed }) {
    const { length } = this.expected(shifted(this.today, -1));
    if (passed === 'owed' || length === 0) return false;
    this.anchor = CALENDAR.find((day) => day >= this.today && isScheduled(this, day));
    if (this.endCount !== null) this.endCount -= length;
    return true;
  }

  begin(answers) {
    this.create(this.anchor);
    if (!this.leaveOutPassed(answers)) return;
    refuseIf(!this.next());
    if (this.endCount !== null) this.endCount -= 1;
    Object.assign(this.bills[0], { period: this.anchor, due: this.anchor });
  }

  setAmount(bill, amount) {
    if (bill.parts) takeFromTheEnd(bill.parts, amount - bill.amount);
    bill.amount = amount;
  }

  reprice(bill, amount) {
    if (amount === bill.amount) return;
    const automatic = bill.payments.filter((payment) => payment.automatic).sort((a, b) => a.day.localeCompare(b.day));
    if (isPaid(bill) && automatic.length > 0) takeFromTheEnd(automatic, amount - Math.max(bill.amount, sum(automatic)));
    bill.payments = bill.payments.filter((payment) => !payment.automatic || automatic.includes(payment));
    for (const payment of bill.payments) delete payment.replaced;
    this.setAmount(bill, amount);
  }

  repriceLater(bill, amount) {
    this.amount = amount;
    for (const later of this.later(bill)) if (!isPaid(later) || !paidByHand(later)) this.reprice(later, amount);
  }

  pay(bill, amount, { isFinal, surplus }) {
    const record = (on, share, more) => on.payments.push({ amount: share, day: this.today, automatic: false, ...more });
    if (isFinal) {
      record(bill, amount, { replaced: bill.amount });
      return this.setAmount(bill, paidOf(bill));
    }
    const used = [];
    let left = amount;
    for (
      let on = bill;
      surplus === 'later' && on && left > 0 && used.length < 12;
      on = this.later(on).find((later) => !isPaid(later))
    ) {
      const share = Math.min(left, on.amount - paidOf(on));
      if (share <= 0) continue;
      record(on, share);
      used.push(on);
      left -= share;
      this.catchUp();
    }
    if (used.length > 0) used.at(-1).payments.at(-1).amount += left;
    else record(bill, left);
  }

  deletePayment(bill, payment) {
    const index = bill.payments.indexOf(payment);
    bill.payments.splice(index, 1);
    if (!payment.replaced) return;
    for (const later of bill.payments.slice(index)) delete later.replaced;
    this.setAmount(bill, payment.replaced);
  }

  move(bill, day) {
    const from = dueOf(bill);
    for (const part of bill.parts ?? []) if (part.day === from) part.day = day;
    bill.parts?.sort((a, b) => a.day.localeCompare(b.day));
    bill.due = day;
  }

  restart(bill, anchor, repeat, answers) {
    const earlier = [...this.skips, ...this.bills.map(({ period }) => period)].filter((day) => day < bill.period);
    refuseIf(earlier.some((day) => day >= anchor) || this.later(bill).some(({ payments }) => payments.length > 0));
    const keepsDay =
      anchor === bill.period && isScheduled({ ...this, repeat: 'monthly', anchor: '2020-01-01' }, anchor);
    this.remove(this.later(bill));
    this.skips = this.skips.filter((day) => day < bill.period);
    Object.assign(this, { anchor, repeat, monthDay: keepsDay ? this.monthDay : Number(anchor.slice(8)) });
    bill.period = anchor;
    this.leaveOutPassed(answers);
  }

  end(endDate, endCount, answers) {
    Object.assign(this, { endDate, endCount });
    this.remove(
      this.bills.filter(
        (bill, index) => (bill.period > (endDate ?? '9') || index >= (endCount ?? Infinity)) && !paidByHand(bill),
      ),
    );
    this.leaveOutPassed(answers);
  }

  skip(bill) {
    refuseIf(bill.payments.length > 0);
    if (this.endCount && this.free().next().value < this.today) this.endCount -= 1;
    this.remove([bill]);
    this.skips.push(bill.period);
  }

  pause(until) {
    const days = new Model({ ...this, endCount: null }).expected(until).filter((day) => day >= this.today);
    const bills = this.bills.filter(
      ({ period, payments }) => period >= this.today && period <= until && payments.length === 0,
    );
    refuseIf(days.length + bills.length === 0);
    for (const bill of bills) this.skip(bill);
    this.skips.push(...days);
  }

  bringBack(day) {
    refuseIf(day > (this.endDate ?? '9'));
    this.skips = this.skips.filter((each) => each !== day);
    if (day >= this.anchor && day > this.bills.at(-1).period) return;
    this.create(day);
    if (this.endCount !== null) this.endCount = Math.max(this.endCount, this.bills.length);
  }

  delete(bill) {
    if (bill === this.bills.at(-1)) {
      Object.assign(this, { endDate: [shifted(bill.period, -1), this.endDate ?? '9'].sort()[0], endCount: null });
    } else {
      this.skips.push(bill.period);
      if (this.endCount) this.endCount -= 1;
    }
    this.remove([bill]);
  }

  createNext(answers) {
    const latest = this.bills.at(-1);
    if (!this.next()) this.end(null, null, answers);
    this.catchUp();
    if (latest === this.bills.at(-1)) this.create(this.next());
  }
}
