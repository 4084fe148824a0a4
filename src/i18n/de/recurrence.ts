import type { recurrence as english } from '../en/recurrence';
import type { Translation } from '../messages';

export const recurrence: Translation<typeof english> = {
  recurrence: {
    none: 'Einmalig',
    custom: 'Eigene',
    every: 'Abstand',
    unit: 'Einheit',
    units: { days: 'Tage', weeks: 'Wochen', months: 'Monate', years: 'Jahre', twice: 'Zweimal im Monat' },
    firstDay: 'Erster Tag',
    secondDay: 'Zweiter Tag',
    next: 'Danach {{dates}}',
    everyInvalid: 'Möglich sind 1 bis {{limit}} Tage, Wochen, Monate oder Jahre.',
    daysInvalid: 'Gib zwei verschiedene Tage ein, den ersten höchstens {{limit}}. 31 steht für den Monatsletzten.',
    quarterly: 'Vierteljährlich',
    twiceOn: 'Monatlich am {{first}}. und {{second}}.',
    days_one: 'Täglich',
    days_other: 'Alle {{count}} Tage',
    weeks_one: 'Wöchentlich',
    weeks_other: 'Alle {{count}} Wochen',
    months_one: 'Monatlich',
    months_other: 'Alle {{count}} Monate',
    years_one: 'Jährlich',
    years_other: 'Alle {{count}} Jahre',
  },
};
