import type { DateAmbiguity } from '@snapsprig/contract';
import { AFTERNOON_CUES, MORNING_CUES } from '../vocabulary/dates';
import type { Day, Time } from './findDateMentions';

const NOON = 12 * 60;
/** Without other evidence, "at 7" is in the evening and "at 8" in the morning. */
const EARLIEST_LIKELY_TIME = 8 * 60;
/** From this time on, a reading at night is too unlikely to ask about. */
const EARLIEST_CERTAIN_TIME = 10 * 60;

interface MeridiemContext {
  /** The words around the time. */
  text: string;
  /** Whether "7:30" can be taken as printed. */
  uses24HourClock: boolean;
}

function inferMeridiem(
  { start, precision }: Time,
  { text, uses24HourClock }: MeridiemContext,
) {
  if (precision === 'exact' || MORNING_CUES.anywhere.test(text))
    return { shift: 0, isAmbiguous: false };
  if (AFTERNOON_CUES.anywhere.test(text) && start < 11 * 60)
    return { shift: NOON, isAmbiguous: false };
  if (
    precision === 'clock' &&
    (uses24HourClock || start >= EARLIEST_CERTAIN_TIME)
  )
    return { shift: 0, isAmbiguous: false };
  return { shift: start < EARLIEST_LIKELY_TIME ? NOON : 0, isAmbiguous: true };
}

const formatMinutes = (minutes: number) =>
  new Date(minutes * 60_000).toISOString().slice(11, 16);

const formatOffset = (offset?: number) =>
  offset === undefined
    ? ''
    : `${offset < 0 ? '-' : '+'}${formatMinutes(Math.abs(offset))}`;

/** Writes a day and an optional time as the date fields of an engine's event. */
export function formatSchedule(
  day: Day,
  time: Time | undefined,
  context: MeridiemContext,
) {
  const dateAmbiguities: DateAmbiguity[] = day.isOrderAmbiguous
    ? ['date_order']
    : [];
  const common = { weekday: day.weekday, allDay: !time, dateAmbiguities };
  if (!time) return { ...common, start: day.start, end: day.end ?? null };

  const { shift, isAmbiguous } = inferMeridiem(time, context);
  if (isAmbiguous) dateAmbiguities.push('meridiem');
  const formatTime = (minutes: number) =>
    `T${formatMinutes(minutes < NOON ? minutes + shift : minutes)}${formatOffset(time.offset)}`;
  return {
    ...common,
    start: day.start + formatTime(time.start),
    end:
      time.end === undefined
        ? (day.end ?? null)
        : (day.end ?? '') + formatTime(time.end),
  };
}
