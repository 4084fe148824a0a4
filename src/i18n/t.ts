import { createInstance } from 'i18next';
import { ai } from './en/ai';
import { bills } from './en/bills';
import { common } from './en/common';
import { csv } from './en/csv';
import { overview } from './en/overview';
import { settings } from './en/settings';
import { storage } from './en/storage';

const en = { ...common, ...bills, ...overview, ...settings, ...storage, csv, ai } as const;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Stands in for "{{" in users' text while the sentence is filled in, so that it is never taken for a placeholder.
const BRACES = '\ufdd0';

const i18n = createInstance();
void i18n
  .use({ type: 'postProcessor', name: 'braces', process: (text: string) => text.replaceAll(BRACES, '{{') })
  .init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    postProcess: 'braces',
    interpolation: { escape: (value) => String(value).replaceAll('{{', BRACES) },
  });

const plain = new Map<string, string>();
const translate = i18n.t as (key: string, values?: object) => string;

/** A message with nothing to fill in is looked up once. */
export const t = ((key: string, values?: object): string => {
  if (values) return translate(key, values);
  const message = plain.get(key) ?? translate(key);
  plain.set(key, message);
  return message;
}) as typeof i18n.t;
