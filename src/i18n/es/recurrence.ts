import type { recurrence as english } from '../en/recurrence';
import type { Translation } from '../messages';

export const recurrence: Translation<typeof english> = {
  recurrence: {
    none: 'No se repite',
    custom: 'Otra',
    every: 'Repetir cada',
    unit: 'Unidad',
    units: { days: 'Días', weeks: 'Semanas', months: 'Meses', years: 'Años', twice: 'Dos veces al mes' },
    firstDay: 'Primer día',
    secondDay: 'Segundo día',
    next: 'Después: {{dates}}',
    everyInvalid: 'Elige entre 1 y {{limit}} días, semanas, meses o años.',
    daysInvalid: 'Escribe dos días distintos del mes, el primero no posterior al {{limit}}. El 31 es el último día.',
    quarterly: 'Trimestral',
    twiceOn: 'Los días {{first}} y {{second}} de cada mes',
    days_one: 'Cada día',
    days_other: 'Cada {{count}} días',
    weeks_one: 'Semanal',
    weeks_other: 'Cada {{count}} semanas',
    months_one: 'Mensual',
    months_other: 'Cada {{count}} meses',
    years_one: 'Anual',
    years_other: 'Cada {{count}} años',
  },
};
