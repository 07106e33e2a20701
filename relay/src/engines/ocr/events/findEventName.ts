import { takeRightWhile } from 'es-toolkit';
import { compilePattern, TERMS } from '../terms';
import { countWords, trimPhrase } from '../text';

const { clauseWord, connective, copula, locationPreposition, taskVerb } = TERMS;
const NAME_WORD = compilePattern`^(?!(?:${connective}|${clauseWord})$)[\p{L}\d'&-]+$`;
const PHRASE_END = compilePattern`[,;:!?·(]| [–-] |${clauseWord}|${copula}|${locationPreposition}`;
/** Tells "Call me" from "Call with Sam" and "Book fair is on". */
const IMPERATIVE = compilePattern`^${taskVerb} (?!with|at|on|·|[^·]*${copula})`;
/** The word for which a date is stated or proposed: "Pilates is on ·", "Pilates ·?". */
const SUBJECT = compilePattern`[\p{L}']+(?= ${copula} (?:${connective} )*·| ·[ ·]*\?)`;

const isNameWord = (word: string) => NAME_WORD.test(word);

/** Finds the phrase around an event noun, or else the subject. `text` has a `·` for each date. */
export function findEventName(text: string): string | undefined {
  const noun = TERMS.eventNoun.anywhere.exec(text) ?? SUBJECT.exec(text);
  if (!noun || !isNameWord(noun[0]) || IMPERATIVE.test(text)) return undefined;
  const words = text.slice(0, noun.index).trim().split(' ');
  const modifiers = takeRightWhile(words, isNameWord).slice(-3);
  const [phrase = ''] = text.slice(noun.index).split(PHRASE_END);
  const head = countWords(phrase) <= 8 ? phrase : noun[0];
  return trimPhrase([...modifiers, head].join(' '));
}
