import { daysBetween } from '../domain/calendar/days';
import type { Due } from '../domain/dues/dues';
import type { Day } from '../domain/records';
import type { PlannedReminder } from '../domain/reminders/plan';
import { subjectOf } from '../domain/reminders/subjects';
import { formatMoney } from '../i18n/format';
import { currentLanguage, t, translate } from '../i18n/t';
import type { ReminderMessage } from '../native/contracts/reminders';

const MOST_LINES = 5;
/** The system limits the size of what a notification carries. */
const MOST_SUBJECTS = 25;

type Wording = Omit<ReminderMessage, 'subjects'>;

const MOST_REMEMBERED = 2000;
const remembered = new Map<string, string>();

/** Hundreds of sentences are worded after every change, and nearly all are the same as the last time. */
const word = ((key: string, values?: object): string => {
  const id = JSON.stringify([currentLanguage(), key, values]);
  const text = remembered.get(id) ?? translate(key, values);
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(id, text);
  return text;
}) as typeof t;

function amountAndTiming({ source, day, remaining, isEstimate, byAutopay }: Due, on: Day): string {
  const amount = formatMoney(remaining, source.currency);
  const daysLeft = daysBetween(on, day);
  const values = { amount: isEstimate ? word('reminders.about', { amount }) : amount, count: Math.abs(daysLeft) };
  if (byAutopay && daysLeft < 0) return word('reminders.automatic.past', values);
  const group = byAutopay ? 'automatic' : isEstimate ? 'estimate' : 'balance';
  if (daysLeft < 0 && group !== 'automatic') return word(`reminders.${group}.overdue`, values);
  return daysLeft === 0 ? word(`reminders.${group}.today`, values) : word(`reminders.${group}.in`, values);
}

function partOf(due: Due): { part: number; parts: number } | null {
  return due.isExpected || due.part === null ? null : { part: due.part, parts: due.source.instalments.length };
}

function describeDue(due: Due, on: Day): string {
  const [text, part] = [amountAndTiming(due, on), partOf(due)];
  return part ? `${text} ${word('reminders.part', part)}` : text;
}

/** With titles and amounts. */
export function describeReminder({ day, dues }: PlannedReminder): Wording {
  const [first] = dues;
  if (first && dues.length === 1) {
    const kind = first.byAutopay ? 'notice' : partOf(first) ? 'instalment' : 'bill';
    return { kind, title: first.source.title, body: describeDue(first, day) };
  }
  const shown = dues.length > MOST_LINES ? dues.slice(0, MOST_LINES - 1) : dues;
  const lines: string[] = shown.map((due) =>
    word('reminders.line', { title: due.source.title, text: describeDue(due, day) }),
  );
  if (shown !== dues) lines.push(word('reminders.more', { count: dues.length - shown.length }));
  return { kind: 'notice', title: word('reminders.several', { count: dues.length }), body: lines.join('\n') };
}

export function messageOf(reminder: PlannedReminder, isDiscreet: boolean): ReminderMessage {
  const { dues, moreFollow } = reminder;
  const { kind, title, body }: Wording = isDiscreet
    ? { kind: 'discreet', title: word('reminders.several', { count: dues.length }), body: word('reminders.discreet') }
    : describeReminder(reminder);
  return {
    kind,
    title,
    body: moreFollow ? `${body}\n${word('reminders.openApp')}` : body,
    subjects: dues.slice(0, MOST_SUBJECTS).map(subjectOf),
  };
}
