import { daysBetween } from '../domain/calendar/days';
import type { Due } from '../domain/dues/dues';
import type { Day } from '../domain/records';
import type { PlannedReminder } from '../domain/reminders/plan';
import { subjectOf } from '../domain/reminders/subjects';
import { formatMoney } from '../i18n/format';
import { t } from '../i18n/t';
import type { ReminderMessage } from '../native/contracts/reminders';

const MOST_LINES = 5;
/** The system limits the size of what a notification carries. */
const MOST_SUBJECTS = 25;

type Wording = Omit<ReminderMessage, 'subjects'>;

function amountAndTiming({ source, day, remaining, isEstimate, byAutopay }: Due, on: Day): string {
  const amount = formatMoney(remaining, source.currency);
  const daysLeft = daysBetween(on, day);
  const values = { amount: isEstimate ? t('reminders.about', { amount }) : amount, count: Math.abs(daysLeft) };
  if (byAutopay && daysLeft < 0) return t('reminders.automatic.past', values);
  const group = byAutopay ? 'automatic' : isEstimate ? 'estimate' : 'balance';
  if (daysLeft < 0 && group !== 'automatic') return t(`reminders.${group}.overdue`, values);
  return daysLeft === 0 ? t(`reminders.${group}.today`, values) : t(`reminders.${group}.in`, values);
}

function partOf(due: Due): { part: number; parts: number } | null {
  return due.isExpected || due.part === null ? null : { part: due.part, parts: due.source.instalments.length };
}

function describeDue(due: Due, on: Day): string {
  const [text, part] = [amountAndTiming(due, on), partOf(due)];
  return part ? `${text} ${t('reminders.part', part)}` : text;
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
    t('reminders.line', { title: due.source.title, text: describeDue(due, day) }),
  );
  if (shown !== dues) lines.push(t('reminders.more', { count: dues.length - shown.length }));
  return { kind: 'notice', title: t('reminders.several', { count: dues.length }), body: lines.join('\n') };
}

export function messageOf(reminder: PlannedReminder, isDiscreet: boolean): ReminderMessage {
  const { dues, moreFollow } = reminder;
  const { kind, title, body }: Wording = isDiscreet
    ? { kind: 'discreet', title: t('reminders.several', { count: dues.length }), body: t('reminders.discreet') }
    : describeReminder(reminder);
  return {
    kind,
    title,
    body: moreFollow ? `${body}\n${t('reminders.openApp')}` : body,
    subjects: dues.slice(0, MOST_SUBJECTS).map(subjectOf),
  };
}
