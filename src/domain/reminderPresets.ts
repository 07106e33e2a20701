import {
  getTimeOnDay,
  HOUR_MS,
  isDateOnly,
  MINUTE_MS,
  toInstant,
  toTimestamp,
} from './dates';
import type { ExtractedTask } from './screenshot';

export const MORNING_HOUR = 9;
export const EVENING_HOUR = 18;

export interface ReminderPreset {
  name:
    | 'when-due'
    | 'evening-before'
    | 'in-one-hour'
    | 'this-evening'
    | 'tomorrow-morning';
  alarmAt: number;
}

function getDuePresets(due: string | null): ReminderPreset[] {
  if (due === null) return [];
  const dueAt = toTimestamp(due);
  return [
    {
      name: 'when-due',
      alarmAt: isDateOnly(due)
        ? getTimeOnDay(dueAt, { hour: MORNING_HOUR })
        : dueAt,
    },
    {
      name: 'evening-before',
      alarmAt: getTimeOnDay(dueAt, { dayOffset: -1, hour: EVENING_HOUR }),
    },
  ];
}

/** Returns the presets that lie after `now`. */
export function getReminderPresets(
  due: string | null,
  now: number,
): ReminderPreset[] {
  const presets: ReminderPreset[] = [
    ...getDuePresets(due),
    { name: 'in-one-hour', alarmAt: now - (now % MINUTE_MS) + HOUR_MS },
    {
      name: 'this-evening',
      alarmAt: getTimeOnDay(now, { hour: EVENING_HOUR }),
    },
    {
      name: 'tomorrow-morning',
      alarmAt: getTimeOnDay(now, { dayOffset: 1, hour: MORNING_HOUR }),
    },
  ];
  return presets.filter(({ alarmAt }) => alarmAt > now);
}

/** Returns the alarm of `task` under `newDue`: one that was set from the due date follows it, but never into the past. */
export function getAlarmForDue(
  { due, remindAt }: ExtractedTask,
  newDue: string | null,
  now: number,
): string | null {
  if (newDue === due) return remindAt;
  const presetName = getDuePresets(due).find(
    ({ alarmAt }) => toInstant(alarmAt) === remindAt,
  )?.name;
  const futurePresets = presetName
    ? getDuePresets(newDue).filter(({ alarmAt }) => alarmAt > now)
    : [];
  const movedPreset =
    futurePresets.find(({ name }) => name === presetName) ?? futurePresets[0];
  return movedPreset ? toInstant(movedPreset.alarmAt) : remindAt;
}
