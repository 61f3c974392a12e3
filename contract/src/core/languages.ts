export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first supported language in an `Accept-Language` header or a list of language tags. */
export function pickLanguage(tags: string | undefined): Language {
  const wanted = (tags ?? '').split(',').map((tag) => tag.trim().toLowerCase().split(/[-;]/)[0]);
  return wanted.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en';
}

type ArabicPlurals<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${'zero' | 'one' | 'two' | 'few' | 'many' | 'other'}`
  : Key;

/** The Arabic for a table of English texts. A missing text or plural form fails the type check. */
export type ArabicFor<English> = Record<ArabicPlurals<keyof English & string>, string>;
