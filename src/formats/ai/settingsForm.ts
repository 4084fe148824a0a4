import { z } from 'zod/v3';
import { field } from '../../domain/schemas';
import { readApiKey, readEndpoint, readModelName } from './endpoint';

export const aiSettingsSchema = z.object({
  provider: z.string(),
  endpoint: field(readEndpoint),
  model: field(readModelName),
  apiKey: field(readApiKey),
});

export type AiSettingsValues = z.input<typeof aiSettingsSchema>;
export type AiSettingsInput = z.output<typeof aiSettingsSchema>;
