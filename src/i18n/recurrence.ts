import type { Recurrence } from '../domain/records';
import { ruleOf } from '../domain/series/repeat';
import { t } from './t';

/** "Monthly", "Every 2 weeks", "Twice a month, on days 1 and 15". */
export function formatRecurrence(recurrence: Recurrence): string {
  if (recurrence === 'none') return t('recurrence.none');
  if (recurrence === 'every 3 months') return t('recurrence.quarterly');
  const rule = ruleOf(recurrence);
  return rule.unit === 'twiceMonthly'
    ? t('recurrence.twiceOn', rule)
    : t(`recurrence.${rule.unit}`, { count: rule.every });
}
