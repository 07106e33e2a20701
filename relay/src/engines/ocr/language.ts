import { maxBy } from 'es-toolkit';
import { TERMS } from './terms';

const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const getLocaleLanguage = (locale: string): Language =>
  LANGUAGES.find(code => code === locale.toLowerCase().split('-')[0]) ?? 'en';

/** Returns `expected`, unless `text` has at least two more marker words of another language. */
export const detectLanguage = (text: string, expected: Language): Language =>
  maxBy(
    LANGUAGES,
    code => TERMS[code].countDistinct(text) + (code === expected ? 1.5 : 0),
  );
