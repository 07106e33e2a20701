import { upperFirst } from 'es-toolkit';
import { CONNECTIVES, COPULAS } from './vocabulary/grammar';

const EDGE_PUNCTUATION = /^[\s,;:·|.!?¿¡@)–-]+|[\s,;:·|.!?@(–-]+$/g;
const SENTENCE_BREAK =
  /(?<=[.!?])(?<!\b(?:Dra?|Mrs?|Ms|Mme|Sra?|St|Prof|Nr|No|vs|\p{Lu})\.|(?:^|am |den |zum |bis |vom |[,.] )\d\d?\.) (?=[\p{Lu}¿¡])/u;

/** Joins the passages of a `sourceText`. */
export const SOURCE_SEPARATOR = ' … ';

export const splitSentences = (text: string) => text.split(SENTENCE_BREAK);

export const countWords = (text: string) =>
  text.match(/\p{L}[\p{L}'-]+/gu)?.length ?? 0;

export const trimPunctuation = (text: string) =>
  text.replace(EDGE_PUNCTUATION, '');

/** Removes the punctuation and connectives ("is on", "by") that end a phrase cut from a sentence. */
export function trimPhrase(text: string): string {
  const phrase = trimPunctuation(text);
  const shortened = phrase.replace(CONNECTIVES.atEnd, '');
  return shortened === phrase || /\b[A-Z]$/.test(phrase)
    ? phrase
    : trimPhrase(shortened);
}

/** Capitalizes the first letter, and converts upper-case display type to title case. */
export const formatHeading = (text: string) =>
  /\p{Ll}/u.test(text) || !/\p{Lu}{4}/u.test(text)
    ? upperFirst(text)
    : text.replace(/(?<![\p{L}\d])[\p{Lu}']{2,}(?![\p{L}\d])/gu, word =>
        upperFirst(word.toLowerCase()),
      );

/** Tells running text from a label, a name or a list item. */
export const isSentence = (text: string) =>
  countWords(text) >=
  (/[.!?]$/.test(text) ? 3 : COPULAS.anywhere.test(text) ? 4 : 9);
