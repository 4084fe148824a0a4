import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Stands in for "{{" in users' text while the sentence is filled in, so that it is never taken for a placeholder.
const BRACES = '\ufdd0';

export const i18n = createInstance();
void i18n
  .use({ type: 'postProcessor', name: 'braces', process: (text: string) => text.replaceAll(BRACES, '{{') })
  .init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    react: { useSuspense: false },
    postProcess: 'braces',
    interpolation: { escape: (value) => String(value).replaceAll('{{', BRACES) },
  });

export function currentLanguage(): string {
  return i18n.language;
}

const plain = new Map<string, string>();
/** For a key that is known only at run time. */
export const translate = i18n.t as (key: string, values?: object) => string;

/** A message with nothing to fill in is looked up once. */
export const t = ((key: string, values?: object): string => {
  if (values) return translate(key, values);
  const message = plain.get(key) ?? translate(key);
  plain.set(key, message);
  return message;
}) as typeof i18n.t;
