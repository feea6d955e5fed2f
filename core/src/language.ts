export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

/** The first supported language among tags such as `es-MX`, or English. */
export function preferredLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return codes.find((code): code is Language => languages.some((known) => known === code)) ?? 'en';
}
