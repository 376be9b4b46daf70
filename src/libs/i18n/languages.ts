export const languages = ['en', 'pt'] as const;

export type Language = (typeof languages)[number];

/** Maps a BCP 47 tag to an app language: Portuguese for every `pt` locale, otherwise English. */
export function resolveLanguage(localeTag: string): Language {
  return /^pt($|[-_])/i.test(localeTag) ? 'pt' : 'en';
}
