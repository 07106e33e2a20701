import type { Language } from '../language';

/** How one screenshot writes dates and times. */
export interface DateConventions {
  language: Language;
  isDayFirst: boolean;
  /** False where neither the text nor the locale settles whether 03/06 is in March or June. */
  isOrderCertain: boolean;
  uses24HourClock: boolean;
}

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'CN', 'JP', 'KR', 'TW'];
const MIXED_ORDER_REGIONS = ['CA'];

export function detectDateConventions(
  text: string,
  language: Language,
  locale: string,
): DateConventions {
  const region = /-([a-z]{2}|\d{3})\b/i.exec(locale)?.[1]?.toUpperCase();
  const showsDayFirst = /\b(?:1[3-9]|2\d|3[01])\/[01]?\d\/\d\d/.test(text);
  const showsMonthFirst = /\b[01]?\d\/(?:1[3-9]|2\d|3[01])\/\d\d/.test(text);
  const isLocaleMixed = region
    ? MIXED_ORDER_REGIONS.includes(region)
    : /^en\b/i.test(locale);
  const isLocaleDayFirst =
    !isLocaleMixed && !MONTH_FIRST_REGIONS.includes(region ?? '');
  return {
    language,
    isDayFirst:
      showsDayFirst ||
      (!showsMonthFirst && (language !== 'en' || isLocaleDayFirst)),
    isOrderCertain:
      showsDayFirst || showsMonthFirst || language !== 'en' || !isLocaleMixed,
    uses24HourClock:
      language !== 'en' ||
      isLocaleDayFirst ||
      /\b(?:0\d|1[3-9]|2[0-3]):\d\d/.test(text),
  };
}
