import { z } from 'zod/v3';
import { t } from '../../i18n/t';
import { defaultSettings } from '../defaults';
import {
  methodOf,
  readCategoryName,
  readCompany,
  readCurrency,
  readId,
  readNotes,
  readReference,
  readStoredDay,
  readTitle,
} from '../fields';
import { LIMITS } from '../limits';
import { readMajorUnits } from '../money';
import { RECURRENCES, REMINDER_MODES, type Instant } from '../records';
import { accepted, declined, type Reading } from '../refusal';
import { field, offsetsField, readWith } from '../schemas';
import { cleanText } from '../text';

function readInstant(text: string): Reading<Instant> {
  const time = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(time)) return declined(t('input.instantInvalid'));
  return accepted(text.length === 24 && text.endsWith('Z') ? text : new Date(time).toISOString());
}

const id = field(readId);
const amount = readWith(z.number(), readMajorUnits);
const day = field(readStoredDay);
const instant = field(readInstant);
const currency = field(readCurrency);
const setting = z.string().max(2000).transform(cleanText).default('');
const defaults = defaultSettings('');

function orNull<T>(
  schema: z.ZodType<T, z.ZodTypeDef, string>,
): z.ZodType<T | null, z.ZodTypeDef, string | null | undefined> {
  return schema.nullable().default(null);
}

// Derived values are left out, since a restore works them out again. Unknown fields are dropped.
export const backupSchema = z.object({
  exportedAt: instant,
  bills: z.array(
    z.object({
      id,
      title: field(readTitle),
      amount,
      currency,
      dueDate: day,
      categoryId: id,
      company: orNull(field(readCompany)),
      notes: orNull(field(readNotes)),
      recurrence: z.enum(RECURRENCES),
      seriesId: orNull(id),
      seriesDay: z.number().int().min(1).max(31).optional(),
      nextBillId: orNull(id),
      reminderMode: z.enum(REMINDER_MODES),
      reminderOffsets: offsetsField,
      createdAt: instant,
      updatedAt: instant,
    }),
  ),
  payments: z.array(
    z.object({
      id,
      billId: id,
      amount,
      paidOn: day,
      method: z.string().transform(methodOf),
      reference: orNull(field(readReference)),
      notes: orNull(field(readNotes)),
      createdAt: instant,
    }),
  ),
  categories: z.array(
    z.object({
      id,
      name: field(readCategoryName),
      color: z.string().regex(/^#([0-9a-f]{3}){1,2}$/i),
      builtIn: z.boolean(),
    }),
  ),
  settings: z.object({
    currency,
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

export type Backup = z.output<typeof backupSchema>;
