import type { DateAmbiguity } from '@snapsprig/contract';
import { padNumber } from './dates';
import { endsAfterStart, type EventTiming } from './eventTiming';
import { moveStart } from './itemForms';

const SWAPPABLE_DATE = /^(\d{4})-(\d\d)-(0\d|1[0-2])/;

function swapDayAndMonth(timing: EventTiming): EventTiming {
  const swapDate = (dateValue: string) =>
    dateValue.replace(SWAPPABLE_DATE, '$1-$3-$2');
  const getDayOfMonth = (dateValue: string) => dateValue.slice(8, 10);
  const start = swapDate(timing.start);
  // 03/06–05/06 has two printed dates, whereas an end after midnight only follows its start.
  if (
    timing.end !== null &&
    getDayOfMonth(timing.end) === getDayOfMonth(timing.start)
  ) {
    const swapped = { ...timing, start, end: swapDate(timing.end) };
    if (endsAfterStart(swapped)) return swapped;
  }
  return moveStart(timing, start);
}

function swapMeridiem(timing: EventTiming): EventTiming {
  const start = timing.start.replace(
    /T(\d\d)/,
    (_match, hour: string) => `T${padNumber((Number(hour) + 12) % 24)}`,
  );
  return moveStart(timing, start);
}

/** Returns the other readings of `timing` that its `ambiguities` allow. */
export function getAlternativeTimings(
  timing: EventTiming,
  ambiguities: readonly DateAmbiguity[],
): EventTiming[] {
  return [
    ambiguities.includes('date_order') ? swapDayAndMonth(timing) : timing,
    ambiguities.includes('meridiem') ? swapMeridiem(timing) : timing,
  ].filter(({ start }) => start !== timing.start);
}
