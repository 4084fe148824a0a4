export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', es: 'Español' };

/** How the app looks and speaks on this device. */
export interface Display {
  appearance: (typeof APPEARANCES)[number];
  language: Language | 'system';
}

export const SYSTEM_DISPLAY: Display = { appearance: 'system', language: 'system' };

/** A choice that this version does not know, such as a later one's language, counts as none. */
export function readDisplay(json: string | null): Display {
  const stored = JSON.parse(json ?? '{}') as Partial<Display>;
  return {
    appearance: APPEARANCES.find((each) => each === stored.appearance) ?? 'system',
    language: LANGUAGES.find((each) => each === stored.language) ?? 'system',
  };
}

/** The chosen language, or else the first of the device's that the app has. */
export function languageInUse({ language }: Display, deviceTags: readonly string[]): Language {
  if (language !== 'system') return language;
  return deviceTags.flatMap((tag) => LANGUAGES.filter((each) => each === tag.split('-')[0]))[0] ?? 'en';
}
