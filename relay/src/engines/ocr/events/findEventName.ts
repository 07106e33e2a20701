import { takeRightWhile, upperFirst } from 'es-toolkit';
import { countWords, trimPhrase } from '../text';
import { BOOKING_STATUSES, EVENT_NOUNS } from '../vocabulary/events';
import { CLAUSE_WORDS, CONNECTIVES, COPULAS } from '../vocabulary/grammar';
import { LOCATION_PREPOSITIONS } from '../vocabulary/places';
import { TASK_VERBS } from '../vocabulary/tasks';

const PHRASE_END = new RegExp(
  `[,;:!?·(]| [–-] |${CLAUSE_WORDS.source}|${COPULAS.source}|${LOCATION_PREPOSITIONS.source}`,
  'iu',
);

/** Tells "Call me" from "Call with Sam". */
const IMPERATIVE = new RegExp(
  `^${TASK_VERBS.source} (?!with|is|at|on|of|moved|·)`,
  'iu',
);
const STATUS_PREFIX = new RegExp(`^.*${BOOKING_STATUSES.source} ?:`, 'iu');

/** Returns the words at the end of `text` that can modify a noun. */
const takeModifiers = (text: string) =>
  takeRightWhile(
    text.split(' ').filter(Boolean),
    word =>
      /^[\p{L}\d'&-]+$/u.test(word) &&
      !CONNECTIVES.exactly.test(word) &&
      !CLAUSE_WORDS.exactly.test(word),
  ).slice(-3);

/**
 * Finds the noun phrase that names an event in a sentence without its dates: the phrase around an
 * event noun ("your haircut with Rosa is ·"), or else the subject ("Pilates is on ·", "Pilates ·?").
 */
export function findEventName(undatedText: string): string | undefined {
  const noun = EVENT_NOUNS.anywhere.exec(undatedText);
  if (IMPERATIVE.test(undatedText) && noun?.index === 0) return undefined;
  if (noun) {
    const [complement = ''] = undatedText
      .slice(noun.index + noun[0].length)
      .split(PHRASE_END);
    const modifiers = takeModifiers(undatedText.slice(0, noun.index));
    const name =
      [...modifiers, noun[0]].join(' ') +
      (countWords(complement) <= 7 ? complement : '');
    return upperFirst(trimPhrase(name));
  }
  const proposal = /^([^·]+)·[ ·]*\?$/.exec(undatedText)?.[1]?.trim();
  if (proposal && takeModifiers(proposal).join(' ') === proposal)
    return upperFirst(proposal);

  const copula = COPULAS.anywhere.exec(undatedText);
  const [predicate = ''] = undatedText.slice(copula?.index).split('·');
  if (!copula || trimPhrase(predicate)) return undefined;
  return (
    upperFirst(takeModifiers(undatedText.slice(0, copula.index)).join(' ')) ||
    undefined
  );
}

/** Reads "Eye test" from the heading "Eye test booked" or "Reminder: Eye test". */
export const removeBookingStatus = (heading: string) =>
  trimPhrase(
    heading.replace(STATUS_PREFIX, '').replace(BOOKING_STATUSES.atEnd, ''),
  ) || heading;
