import { dayNumber, dayOf, daysBetween } from '../domain/calendar/days';
import { majorUnits } from '../domain/money/amounts';
import type { Bill, Cents, Day, Instant, Month } from '../domain/records';
import { currentLanguage, i18n, t } from './t';

/** The device's. Figures and times are written its way in every language. */
let locale = 'en-US';
// Building a formatter is slow on Hermes, so each is built once.
let numberFormat: Intl.NumberFormat | undefined;
const moneyFormats = new Map<string, { whole: Intl.NumberFormat; fraction: Intl.NumberFormat }>();
const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

i18n.services.formatter?.add('number', (value: number) =>
  (numberFormat ??= new Intl.NumberFormat(locale)).format(value),
);
i18n.on('languageChanged', () => dateFormats.clear());

export function setFormatLocale(tag: string): void {
  try {
    numberFormat = new Intl.NumberFormat(tag);
  } catch {
    // Some systems report a tag that Intl refuses, such as "en-US@posix".
    numberFormat = new Intl.NumberFormat('en-US');
  }
  locale = numberFormat.resolvedOptions().locale;
  moneyFormats.clear();
  dateFormats.clear();
}

/** The language in use, as it is written in the device's region. */
function dateLocale(): string {
  const [language, ...subtags] = locale.split('-');
  if (language === currentLanguage()) return locale;
  return [currentLanguage(), ...subtags.filter((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag))].join('-');
}

/** In the currency's own style, except that a fraction is never hidden. */
export function formatMoney(cents: Cents, currency: string): string {
  let formats = moneyFormats.get(currency);
  if (!formats) {
    const whole = new Intl.NumberFormat(locale, { style: 'currency', currency });
    const showsCents = (whole.resolvedOptions().minimumFractionDigits ?? 0) >= 2;
    const twoPlaces = { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 } as const;
    formats = { whole, fraction: showsCents ? whole : new Intl.NumberFormat(locale, twoPlaces) };
    moneyFormats.set(currency, formats);
  }
  return (cents % 100 === 0 ? formats.whole : formats.fraction).format(majorUnits(cents));
}

/** "about $96.40" for an estimate. */
export function formatAmount(cents: Cents, { currency, isEstimate }: Pick<Bill, 'currency' | 'isEstimate'>): string {
  const amount = formatMoney(cents, currency);
  return isEstimate ? t('about', { amount }) : amount;
}

const DATE_STYLES = {
  day: { year: 'numeric', month: 'short', day: 'numeric' },
  shortDay: { month: 'short', day: 'numeric' },
  fullDay: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  shortFullDay: { weekday: 'long', month: 'long', day: 'numeric' },
  weekday: { weekday: 'short' },
  shortMonth: { year: 'numeric', month: 'short' },
  month: { year: 'numeric', month: 'long' },
  monthName: { month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

/** Built and shown in one fixed zone, so the device's own zone cannot move the day. */
function formatAs(style: DateStyle, day: Day, minutes = 0): string {
  let format = dateFormats.get(style);
  if (!format) {
    const tag = style === 'time' ? locale : dateLocale();
    format = new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], calendar: 'gregory', timeZone: 'UTC' });
    dateFormats.set(style, format);
  }
  return format.format((dayNumber(day) * 1440 + minutes) * 60_000);
}

function isSameYear(day: Day, today: Day | undefined): boolean {
  return day.slice(0, 4) === today?.slice(0, 4);
}

/** Leaves out the year when it is that of `today`. */
export function formatDay(day: Day, today?: Day): string {
  return formatAs(isSameYear(day, today) ? 'shortDay' : 'day', day);
}

/** "Thursday, January 7", with the year unless it is that of `today`. */
export function formatFullDay(day: Day, today: Day): string {
  return formatAs(isSameYear(day, today) ? 'shortFullDay' : 'fullDay', day);
}

export function formatWeekday(day: Day): string {
  return formatAs('weekday', day);
}

export function formatInstantDay(instant: Instant): string {
  return formatDay(dayOf(new Date(instant)));
}

export function formatMonth(month: Month): string {
  return formatAs('month', `${month}-01`);
}

export function formatShortMonth(month: Month): string {
  return formatAs('shortMonth', `${month}-01`);
}

export function formatMonthName(month: Month): string {
  return formatAs('monthName', `${month}-01`);
}

export function formatTime(time: string): string {
  return formatAs('time', '2000-01-01', Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
}

export function formatDue(daysLeft: number): string {
  if (daysLeft < 0) return t('due.overdue', { count: -daysLeft });
  return daysLeft === 0 ? t('due.today') : t('due.in', { count: daysLeft });
}

const RELATIVE_DAYS = 30;

/** "due in 3 days", "5 days overdue", or the date when that says more. */
export function formatBillTiming({ status, dueDate }: Pick<Bill, 'status' | 'dueDate'>, today: Day): string {
  const daysLeft = daysBetween(today, dueDate);
  if (status === 'paid' || daysLeft > RELATIVE_DAYS) return t('due.on', { day: formatDay(dueDate, today) });
  return daysLeft < -RELATIVE_DAYS ? t('due.overdueSince', { day: formatDay(dueDate, today) }) : formatDue(daysLeft);
}

export function formatOffset(days: number): string {
  return days === 0 ? t('reminders.onTheDay') : t('reminders.daysBefore', { count: days });
}

export function sentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCounts(bills: number, payments: number): { bills: string; payments: string } {
  return { bills: t('counts.bills', { count: bills }), payments: t('counts.payments', { count: payments }) };
}
