import { addDays } from '../../../dates/calendar';
import type { Day, Time } from '../dates/findDateMentions';
import type { Page, Passage } from '../interpretation/Page';
import { findDeadline } from '../tasks/findDeadline';
import { NON_EVENT_CUES } from '../vocabulary/dates';
import { ADMISSION_LABELS } from '../vocabulary/events';

/** An event before its dates are formatted. */
export interface Plan {
  title: string;
  day: Day;
  time?: Time;
  location?: string;
  sources: Passage[];
}

/** A year-less date this recent is a record of the past, and not next year's occurrence. */
const RECENT_DAY_COUNT = 45;

export const canDateEvent = (passage: Passage) =>
  !NON_EVENT_CUES.anywhere.test(passage.text) && !findDeadline(passage);

export const getDay = ({ mentions }: Passage) =>
  mentions.find(({ day }) => day)?.day;

/** Returns the first time, or the second where the first is for admission ("Doors 7pm, show 8pm"). */
export function getTime({ mentions, text }: Passage): Time | undefined {
  const [first, second] = mentions.filter(({ time }) => time);
  return (
    second && ADMISSION_LABELS.anywhere.test(text.slice(0, first?.index))
      ? second
      : first
  )?.time;
}

export function isPast(
  { day, time }: Pick<Plan, 'day' | 'time'>,
  { captureDate, captureTime }: Page,
): boolean {
  if (day.nearestDate === captureDate)
    return !day.end && (time?.start ?? 0) <= captureTime;
  const isNextYear =
    day.start.startsWith('--') &&
    day.nearestDate < addDays(captureDate, -RECENT_DAY_COUNT);
  return day.nearestDate < captureDate && !isNextYear;
}
