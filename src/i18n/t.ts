import { createInstance } from 'i18next';
import type { Language } from '../domain/display';
import { en } from './en';
import type { Translation } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Stands in for "{{" in users' text while the sentence is filled in, so that it is never taken for a placeholder.
const BRACES = '\ufdd0';
// Stands in for the dot that ends a value such as "5. Apr.", which also serves as the sentence's full stop.
const LAST_DOT = '\ufdd1';

function markValue(value: unknown): string {
  return String(value).replaceAll('{{', BRACES).replace(/\.$/, LAST_DOT);
}

function unmark(text: string): string {
  return text.replaceAll(BRACES, '{{').replaceAll(`${LAST_DOT}.`, '.').replaceAll(LAST_DOT, '.');
}

// Hermes has no Intl.PluralRules. Without it i18next takes "one" for 1 and "other" for the rest, which suits all three.
export const i18n = createInstance();
void i18n.use({ type: 'postProcessor', name: 'unmark', process: unmark }).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  react: { useSuspense: false },
  postProcess: 'unmark',
  interpolation: { escape: markValue },
});

const CATALOGUES: Record<Language, () => Promise<Translation<typeof en>>> = {
  en: async () => en,
  de: async () => (await import('./de/german')).de,
  es: async () => (await import('./es/spanish')).es,
};

export async function loadLanguage(language: Language): Promise<void> {
  if (!i18n.hasResourceBundle(language, 'translation'))
    i18n.addResourceBundle(language, 'translation', await CATALOGUES[language]());
}

export function currentLanguage(): string {
  return i18n.language;
}

const plain = new Map<string, string>();
i18n.on('languageChanged', () => plain.clear());

/** For a key that is known only at run time. */
export const translate = i18n.t as (key: string, values?: object) => string;

/** A message with nothing to fill in is looked up once. */
export const t = ((key: string, values?: object): string => {
  if (values) return translate(key, values);
  const message = plain.get(key) ?? translate(key);
  plain.set(key, message);
  return message;
}) as typeof i18n.t;
