import { z } from 'zod/v3';
import { defaultSettings } from '../../domain/defaults';
import { readCategoryName, readCurrency, readId } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import type { BillFacts, Household, Instant } from '../../domain/records';
import { field, offsetsField } from '../../domain/schemas';
import { cleanText } from '../../domain/text';
import { readInstant } from './records';

export interface Backup extends Omit<Household, 'bills'> {
  exportedAt: Instant;
  bills: BillFacts[];
}

const defaults = defaultSettings('');
const list = z.custom<unknown[]>(Array.isArray, 'Required');
const setting = z.string().max(2000).transform(cleanText).default('');
const color = z
  .string()
  .regex(/^#([0-9a-f]{3}){1,2}$/i)
  .transform((hex) => (hex.length === 4 ? hex.replace(/\w/g, '$&$&') : hex));

/** Everything but the records in the two long lists. */
export const backupSchema = z.object({
  exportedAt: field(readInstant),
  bills: list,
  payments: list,
  categories: z.array(z.object({ id: field(readId), name: field(readCategoryName), color, builtIn: z.boolean() })),
  settings: z.object({
    currency: field(readCurrency),
    remindersEnabled: z.boolean().default(defaults.remindersEnabled),
    reminderOffsets: offsetsField.default(defaults.reminderOffsets),
    reminderTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .default(defaults.reminderTime),
    overdueNudge: z.boolean().default(defaults.overdueNudge),
    dueSoonDays: z.number().int().min(1).max(LIMITS.dueSoonDays).default(defaults.dueSoonDays),
    aiEnabled: z.boolean().default(defaults.aiEnabled),
    aiProvider: setting,
    aiBaseUrl: setting,
    aiModel: setting,
  }),
});
