import type { Category, Settings } from './records';

export const CATEGORY_COLORS = {
  green: '#1F8A5B',
  amber: '#B87400',
  blue: '#2F74D0',
  teal: '#0E8A96',
  violet: '#7B61D1',
  rose: '#CF4666',
  magenta: '#B04FB0',
  slate: '#6B7A80',
} as const;

export const OTHER_CATEGORY_ID = 'other';

export const BUILT_IN_CATEGORIES: readonly Category[] = [
  { id: 'rent', name: 'Rent', color: CATEGORY_COLORS.green, builtIn: true },
  { id: 'utilities', name: 'Utilities', color: CATEGORY_COLORS.amber, builtIn: true },
  { id: 'phone', name: 'Phone', color: CATEGORY_COLORS.blue, builtIn: true },
  { id: 'internet', name: 'Internet', color: CATEGORY_COLORS.teal, builtIn: true },
  { id: 'insurance', name: 'Insurance', color: CATEGORY_COLORS.violet, builtIn: true },
  { id: 'medical', name: 'Medical', color: CATEGORY_COLORS.rose, builtIn: true },
  { id: 'subscriptions', name: 'Subscriptions', color: CATEGORY_COLORS.magenta, builtIn: true },
  { id: OTHER_CATEGORY_ID, name: 'Other', color: CATEGORY_COLORS.slate, builtIn: true },
];

/** Walks the palette, so that categories added in a row differ. */
export function colorForCategory(existingCount: number): string {
  const palette = Object.values(CATEGORY_COLORS);
  return palette[existingCount % palette.length] ?? CATEGORY_COLORS.slate;
}

export const REMINDER_OFFSETS = [0, 1, 3, 7] as const;
export const OWN_REMINDER_OFFSETS = [...REMINDER_OFFSETS, 14, 30] as const;

export function defaultSettings(currency: string): Settings {
  return {
    currency,
    remindersEnabled: true,
    reminderOffsets: [1, 3],
    reminderTime: '09:00',
    overdueNudge: true,
    dueSoonDays: 7,
    aiEnabled: false,
    aiProvider: '',
    aiBaseUrl: '',
    aiModel: '',
  };
}
