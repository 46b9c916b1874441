export const LANGUAGES = ['en', 'pl', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of the user's languages that the app speaks, else English. */
export function bestLanguage(wanted: readonly string[]): Language {
  return wanted.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en';
}
