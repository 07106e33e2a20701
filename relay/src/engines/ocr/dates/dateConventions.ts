import { attempt } from 'es-toolkit';
import type { Language } from '../language';

/** `referenceDate` is the day from which relative dates count. */
export type DateContext = ReturnType<typeof detectDateConventions> & {
  referenceDate: string;
};

/** Detects how a screenshot writes dates and times. Its `text` and `language` overrule `locale`. */
export function detectDateConventions(
  text: string,
  language: Language,
  locale: string,
) {
  // Intl rejects some tags that the contract accepts. Those count as month-first.
  const options = { day: 'numeric', month: 'long' } as const;
  const [, format] = attempt(() => Intl.DateTimeFormat(locale, options));
  const firstPart = format?.formatToParts()[0]?.type;
  const isLocaleDayFirst = language !== 'en' || firstPart === 'day';
  const showsDayFirst =
    /(?<![\d/])(?!24\/7\b)(?:1[3-9]|2\d|3[01])\/(?:0?[1-9]|1[0-2])\b/.test(
      text,
    );
  const showsMonthFirst =
    /(?<![\d/])(?:0?[1-9]|1[0-2])\/(?:1[3-9]|2\d|3[01])\b/.test(text);
  return {
    language,
    isDayFirst: showsDayFirst || (!showsMonthFirst && isLocaleDayFirst),
    /** False where only the locale tells whether 03/06 is in March or June. */
    isOrderCertain: showsDayFirst || showsMonthFirst || language !== 'en',
    uses24HourClock: isLocaleDayFirst || /\b(?:0\d|1[3-9]|2\d):\d\d/.test(text),
  };
}
