import { mapValues } from 'es-toolkit';
import { VOCABULARY } from './vocabulary';

/** For each list of the vocabulary, patterns that match its terms as whole words in any letter case. */
export const TERMS = mapValues(VOCABULARY, list => {
  // Every group is non-capturing, so that a list can be part of any pattern.
  const terms = list.replace(/\((?!\?)/g, '(?:').split(/,\s+/);
  terms.sort((a, b) => b.length - a.length);
  const source = String.raw`(?<!\p{L})(?:${terms.join('|')})(?![\p{L}\d])`;
  const everywhere = new RegExp(source, 'giu');
  return {
    source,
    anywhere: new RegExp(source, 'iu'),
    atStart: new RegExp(`^${source}`, 'iu'),
    atEnd: new RegExp(`(?<![-'\\d])${source}$`, 'iu'),
    exactly: new RegExp(`^${source}[\\s.:…!]*$`, 'iu'),
    countDistinct: (text: string) =>
      new Set(text.toLowerCase().match(everywhere)).size,
  };
});

export const hasTerm = (text: string, ...lists: (keyof typeof TERMS)[]) =>
  lists.some(list => TERMS[list].anywhere.test(text));

/** A template tag that compiles a case-insensitive pattern around lists of terms. */
export const compilePattern = (
  template: TemplateStringsArray,
  ...lists: { source: string }[]
) => new RegExp(String.raw(template, ...lists.map(list => list.source)), 'iu');

export const AMOUNT =
  /\p{Sc} ?\d(?:[\d.,]*\d)?|\d[\d.,]* ?(?:\p{Sc}|(?:EUR|USD|GBP|CHF)\b)|\b\d+[.,]\d\d$/u;

export const CONTACT =
  /\S+@\S+\.\w+|\w\.(?:com|org|net|io|de|es|fr|uk)\b|\d{3}\)?[ -]\d{3}[ -]\d{4}/;

const NAME = String.raw`\p{Lu}[\p{L}'.-]*`;

export const STREET_ADDRESS = new RegExp(
  [
    String.raw`(?<![\d:])\d{1,5}\w? (?:(?:${NAME}|\d+\w\w) ){1,3}(?:St(?:reet)?|Road|Rd|Ave(?:nue)?|Lane|Boulevard|Blvd|Drive|Way|Row|Yard|Square|Place|Court)\b(?:, (?:Suite|Unit) \w+)?`,
    String.raw`${NAME} (?:Street|Road|Avenue)`,
    String.raw`${NAME} ?(?:[Ss]tr(?:aße|asse|\.)|weg|platz|[Aa]llee) \d+`,
    String.raw`(?:Calle|Avenida|Plaza|\d+,? (?:[Rr]ue|avenue|place))(?: de[ls]?| du| la| ${NAME})+(?:,? \d+)?`,
  ].join('|'),
  'u',
);
