import { maxBy } from 'es-toolkit';
import { LANGUAGE_MARKERS } from './vocabulary/grammar';

const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The number of marker words by which another language must exceed the expected one. */
const EXPECTED_LANGUAGE_BONUS = 1.5;

export const getLocaleLanguage = (locale: string): Language =>
  LANGUAGES.find(language => language === locale.toLowerCase().split('-')[0]) ??
  'en';

export const detectLanguage = (text: string, expected: Language): Language =>
  maxBy(
    LANGUAGES,
    language =>
      LANGUAGE_MARKERS[language].countIn(text) +
      (language === expected ? EXPECTED_LANGUAGE_BONUS : 0),
  );
