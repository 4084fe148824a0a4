export const recurrence = {
  recurrence: {
    none: 'None',
    quarterly: 'Quarterly',
    twiceOn: 'Monthly on days {{first}} and {{second}}',
    days_one: 'Daily',
    days_other: 'Every {{count}} days',
    weeks_one: 'Weekly',
    weeks_other: 'Every {{count}} weeks',
    months_one: 'Monthly',
    months_other: 'Every {{count}} months',
    years_one: 'Yearly',
    years_other: 'Every {{count}} years',
  },
} as const;
