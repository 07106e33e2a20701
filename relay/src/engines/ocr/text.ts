import { upperFirst } from 'es-toolkit';
import { TERMS } from './terms';

export const SENTENCE_BREAK =
  /(?<=[.!?])(?<!\b(?:Dra?|Mrs?|Ms|Mme|Sra?|St|Prof|Nr|No|vs|\p{Lu})\.|(?:^|am |den |zum |bis |vom |[,.] )\d\d?\.) (?=[\p{Lu}¿¡])/u;

export const joinTexts = (parts: { text: string }[], separator = ' … ') =>
  parts.map(({ text }) => text).join(separator);

export const countWords = (text = '') =>
  text.match(/\p{L}[\p{L}'-]+/gu)?.length ?? 0;

export const trimPunctuation = (text: string) =>
  text.replace(/^[\s,;:·|.!?¿¡@)–-]+|[\s,;:·|.!?@(–-]+$/g, '');

/** Removes the punctuation and connectives ("is on", "by") that end a phrase cut from a sentence. */
export function trimPhrase(text: string): string {
  const phrase = trimPunctuation(text);
  return TERMS.connective.atEnd.test(phrase) && !/\b[A-Z]$/.test(phrase)
    ? trimPhrase(phrase.replace(TERMS.connective.atEnd, ''))
    : phrase;
}

/** Removes the unfinished phrase that ends text which the screen cuts off. */
export const trimCutoff = (text: string) =>
  / (?:the|an?|y?our|my|and|or|of|to|for|with|at|by)(?:\.\.\.)?$/.test(text)
    ? trimPhrase(text)
    : text;

/** Capitalizes the first letter, and converts upper-case display type to title case. */
export const formatHeading = (text: string) =>
  /\p{Ll}/u.test(text) || !/\p{Lu}{4}/u.test(text)
    ? upperFirst(text)
    : text.replace(/(?<=(?:^| )\p{Lu})[\p{Lu}']+(?![\p{L}\d])/gu, letters =>
        letters.toLowerCase(),
      );

/** Tells running text from a label, a name or a list item. */
export const isSentence = (text: string) =>
  countWords(text) >=
  (/[.!?]$/.test(text) ? 3 : TERMS.copula.anywhere.test(text) ? 4 : 9);
