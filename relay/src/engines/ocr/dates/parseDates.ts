import { de, en, es, fr } from 'chrono-node';
import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { getWeekday } from '../../../dates/calendar';
import { WEEKDAYS } from '../../engineOutput';
import { TERMS } from '../terms';
import type { DateContext } from './dateConventions';

/** Text that chrono-node would read as the date or time of the sentence. */
const NON_DATES = [
  new RegExp(String.raw`(?<![\d:.])\d[\d.,/]* ?${TERMS.unit.source}`, 'giu'),
  /\p{Sc} ?[\d.,]+|[\d.,]+ ?[\p{Sc}%°]|\b(?:24\/7(?!\/)|\d{3}-\d{4}|now|weekend)\b/giu,
  // A word that spells a weekday or a month ("I sat down"), with no number beside it.
  /\b(?:sat|sun|wed|may|so|do|mit|mar|mer)\b(?!\.?,? (?:at )?\d)(?<!\d(?:th)? \w+)/g,
  // A date or time that another in the sentence replaces.
  /from(?<=(?:moved|rescheduled|changed|postponed) .*) .+?(?= to )|instead of [^,]+/gi,
  /(?:doors|boarding)\D+\d[\d:. ]*(?:[ap]m)?(?=[ ,]\D+\d+(?:[:.]\d\d| ?[ap]m))/gi,
];

const NUMERIC_DATE = /\d\/\d|\d([.-])\d\d?\1\d\d/;

export const formatDate = (components: ParsedComponents) =>
  (['year', 'month', 'day'] as const)
    .map(name => String(components.get(name)).padStart(2, '0'))
    .join('-');

export const readWeekday = ({ start }: ParsedResult) =>
  start.isCertain('weekday') ? WEEKDAYS[start.get('weekday') ?? 0] : undefined;

function matchesWeekday(result: ParsedResult): boolean {
  const weekday = readWeekday(result);
  return !weekday || weekday === getWeekday(formatDate(result.start));
}

/** Runs chrono-node on a rewriting of `text` that keeps every character at its index. */
export function parseDates(text: string, context: DateContext) {
  const { language, isDayFirst, referenceDate } = context;
  const maskedText = NON_DATES.reduce(
    (result, pattern) =>
      result.replace(pattern, ({ length }) => '#'.repeat(length)),
    text.replace(/ [·|] /g, ' ; ').replaceAll('–', '-'),
  ).replace(/(?<=\b\d\d?)h(?=\d\d\b)/gi, ':');
  // `en.GB` reads "March 20" as a month and a year, so it parses only text with a numeric date.
  const dayFirstParser = NUMERIC_DATE.test(text) ? en.GB : en.casual;
  const parseInOrder = (dayFirst: boolean) => {
    const parsers = { en: dayFirst ? dayFirstParser : en.casual, de, es, fr };
    return parsers[language].parse(
      maskedText,
      new Date(`${referenceDate}T12:00`),
    );
  };

  // A dotted date is day-first in any locale, and a printed weekday overrules the expected order.
  const expectsDayFirst = isDayFirst || /\b\d\d?\.\d\d?\.\d{4}/.test(text);
  const results = parseInOrder(expectsDayFirst);
  if (results.every(matchesWeekday)) return results;
  const reversed = parseInOrder(!expectsDayFirst);
  return reversed.every(matchesWeekday) ? reversed : results;
}
