export const recurrence = {
  recurrence: { none: 'None', monthly: 'Monthly', yearly: 'Yearly' },
} as const;
