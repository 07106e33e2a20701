import { foldText } from '@snapsprig/contract';
import type { CalendarEntry } from './calendarEntry';
import { toEndTimestamp, toTimestamp } from './dates';
import { isReminderEntry } from './entryDetails';
import { getEventRange } from './eventTiming';
import type { ExtractedEvent } from './screenshot';

export interface Conflict {
  kind: 'duplicate' | 'same-start' | 'overlap';
  entry: CalendarEntry;
}

export type ComparableEvent = Pick<
  ExtractedEvent,
  'id' | 'title' | 'start' | 'end' | 'allDay'
>;

/** Equal for events with the same start and the same title, ignoring case and spacing. */
export function getDuplicateKey({
  title,
  start,
}: Pick<ComparableEvent, 'title' | 'start'>): string {
  return `${toTimestamp(start)} ${foldText(title).replace(/ /g, '')}`;
}

/** Tells whether the entry may be the event itself. Any other overlap only informs. */
export function requiresConfirmation(conflict: Conflict | null): boolean {
  return conflict !== null && conflict.kind !== 'overlap';
}

export function isWrittenFor(entry: CalendarEntry, itemId: string): boolean {
  return entry.notes.trimEnd().endsWith(itemId);
}

/** Returns the most serious conflict between `event` and the entries that are not its own. */
export function findConflict(
  event: ComparableEvent,
  entries: readonly CalendarEntry[],
): Conflict | null {
  const range = getEventRange(event);
  const overlapping = entries.filter(entry => {
    const start = toTimestamp(entry.start);
    const end = toEndTimestamp(entry.end);
    const overlaps =
      start === range.start || (start < range.end && end > range.start);
    return (
      overlaps && !isWrittenFor(entry, event.id) && !isReminderEntry(entry)
    );
  });

  const duplicate = overlapping.find(
    entry => getDuplicateKey(entry) === getDuplicateKey(event),
  );
  if (duplicate) return { kind: 'duplicate', entry: duplicate };

  const timedEntries = overlapping.filter(entry => !entry.allDay);
  const simultaneous = timedEntries.find(
    entry => toTimestamp(entry.start) === range.start,
  );
  if (simultaneous && !event.allDay)
    return { kind: 'same-start', entry: simultaneous };

  const entry = timedEntries[0] ?? overlapping[0];
  return entry ? { kind: 'overlap', entry } : null;
}
