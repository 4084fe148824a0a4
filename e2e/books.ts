import { expect } from '@playwright/test';

// A household's true figures, kept as on paper. It must share no code with the app, or both could be wrong alike.

const LAST_DAY = '2028-02-29';

const dayOf = (year, month, day) => new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
const partsOf = (day) => day.split('-').map(Number);
const cents = (amount) => Math.round(amount * 100);
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const amountOf = ({ amount }) => amount;
const paidOf = (line) => sum(line.payments, amountOf);
const leftOf = (line) => Math.max(line.amount - paidOf(line), 0);

/** A day without a year, as in "03-15", is in 2027. */
export const fullDay = (day) => day.padStart(10, '2027-');

function daysOn(day, count) {
  const [year, month, date] = partsOf(day);
  return dayOf(year, month, date + count);
}

function monthsOn(day, count) {
  const [year, month, date] = partsOf(day);
  return [dayOf(year, month + count, date), dayOf(year, month + count + 1, 0)].sort()[0];
}

function schedule(step, size, first, count) {
  return Array.from({ length: count }, (_, index) => step(fullDay(first), index * size)).filter(
    (day) => day <= LAST_DAY,
  );
}

export const everyMonths = (months, first, count = 99) => schedule(monthsOn, months, first, count);
export const everyWeeks = (weeks, first, count = 99) => schedule(daysOn, weeks * 7, first, count);

export class Books {
  lines = [];
  paydays = [];

  constructor(
    public today,
    readonly locale = 'en-US',
    readonly currency = 'USD',
  ) {}

  money = (amount) => (amount / 100).toLocaleString(this.locale, { style: 'currency', currency: this.currency });
  left = (lines) => this.money(sum(lines, leftOf));
  of = (title, from?, to?) =>
    this.between(from ? fullDay(from) : '', to ? fullDay(to) : LAST_DAY).filter((line) => line.title === title);
  line = (title, day) => this.of(title, day, day)[0];
  between = (from, to) => this.lines.filter(({ day }) => day >= from && day <= to);
  overdue = () => this.between('', daysOn(this.today, -1)).filter(leftOf);

  add(title, amount, days, { autopay = false } = {}) {
    this.lines.push(...days.map((day) => ({ title, day, amount: cents(amount), autopay, payments: [] })));
    this.lines.sort((a, b) => a.day.localeCompare(b.day));
  }

  remove(lines) {
    this.lines = this.lines.filter((line) => !lines.includes(line));
  }

  reprice(lines, amount) {
    for (const line of lines) line.amount = cents(amount);
  }

  settle(lines) {
    for (const line of lines.filter(leftOf)) line.payments.push({ amount: leftOf(line) });
  }

  /** Today's money goes to the oldest debt first. Returns how many bills it reaches. */
  pay(title, amount) {
    let rest = cents(amount);
    let reached = 0;
    for (const line of this.of(title).filter(leftOf)) {
      if (rest === 0) break;
      const share = Math.min(rest, leftOf(line));
      line.payments.push({ amount: share });
      rest -= share;
      reached += 1;
    }
    return reached;
  }

  turnTo(day) {
    this.today = fullDay(day);
    this.settle(this.overdue().filter(({ autopay }) => autopay));
  }

  /** Holds the four tabs against the books, and ends on Home. */
  async compare(app) {
    const { today, money, left } = this;
    const [year, month] = partsOf(today);
    const monthEnd = dayOf(year, month + 1, 0);
    const payday = this.paydays.find((day) => day > today);
    const total = (lines) => `${money(sum(lines, amountOf))}, ${lines.length} `;
    const coming = (days) => this.between(today, daysOn(today, days));
    const thisMonth = this.between(dayOf(year, month, 1), monthEnd);
    const shows = (role, name) => expect(app.page.getByRole(role, { name }), today).toBeVisible();
    const holds = (region, text) => expect(app.region(region), today).toContainText(text);

    await app.tab('Bills');
    await app.choose('All');
    await expect(app.group(/^Due in /), today).toContainText(money(sum(thisMonth, amountOf)));
    await app.choose('Open');
    if (this.overdue().length > 0) await shows('group', `Overdue: ${left(this.overdue())}`);
    else await expect(app.group(/^Overdue: /), today).toBeHidden();

    await app.tab('Calendar');
    await shows('button', `Month total, ${total(thisMonth)}`);

    await app.tab('Statistics');
    await expect(app.button(/^Total for /), today).toContainText(money(sum(thisMonth, amountOf)));
    await shows('button', `Overdue total: ${left(this.overdue())}`);
    await shows('button', `Upcoming total: ${left(coming(30))}`);
    await shows('button', `All of 2027, ${total(this.between(fullDay('01-01'), fullDay('12-31')))}`);
    await shows('button', `Paid in 2027, ${total(this.lines.flatMap(({ payments }) => payments))}`);

    await app.tab('Home');
    const headline = payday ? 'Before payday' : 'Left to pay';
    const needed = this.between('', payday ? daysOn(payday, -1) : monthEnd).filter(leftOf);
    if (needed.length > 0) await shows('button', `${headline}: ${left(needed)}, ${needed.length} due`);
    else await holds(headline, 'Nothing is due');
    await holds('Overdue', `· ${left(this.overdue())}`);
    await holds('Due in the next 7 days', `· ${left(coming(7))}`);
  }
}
