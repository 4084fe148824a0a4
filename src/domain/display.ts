export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** How the app looks and speaks on this device. */
export interface Display {
  appearance: (typeof APPEARANCES)[number];
  language: Language | 'system';
}

export const SYSTEM_DISPLAY: Display = { appearance: 'system', language: 'system' };

/** The chosen language, or else the first of the device's that the app has. */
export function languageInUse({ language }: Display, deviceTags: readonly string[]): Language {
  if (language !== 'system') return language;
  return deviceTags.flatMap((tag) => LANGUAGES.filter((each) => each === tag.split('-')[0]))[0] ?? 'en';
}
