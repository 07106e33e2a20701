import type { Destination } from '../../domain/calendarEntry';
import {
  type ComparableEvent,
  type Conflict,
  findConflict,
} from '../../domain/conflicts';
import { getEventRange } from '../../domain/eventTiming';
import { rethrowAs } from '../../domain/OperationError';
import type { ExtractedEvent } from '../../domain/screenshot';
import type { AsyncThunk } from '../types';
import { changeItem } from './changeItem';
import { resolveDestination } from './destinations';
import { eventKind } from './eventKind';
import type { Undo } from './undo';

export type EventFields = Pick<
  ExtractedEvent,
  'title' | 'start' | 'end' | 'allDay' | 'location' | 'calendarId'
>;

/** Changes the state of an event, unless it is already in that state. */
const decideEvent = (
  event: ExtractedEvent,
  decision: Pick<ExtractedEvent, 'state'> & Partial<ExtractedEvent>,
) =>
  changeItem(eventKind, event, stored => {
    if (!stored || stored.state === decision.state) return stored;
    return {
      ...(stored.isLinked ? eventKind.detachItem(stored) : stored),
      ...decision,
    };
  });

export const dismissEvent = (event: ExtractedEvent) =>
  decideEvent(event, { state: 'dismissed' });

/** Returns an added or dismissed event to pending. */
export const resetEvent = (event: ExtractedEvent) =>
  decideEvent(event, { state: 'pending' });

/** Marks `event` as added without a write, because the calendar already has it as `entryId`. */
export const linkEvent = (event: ExtractedEvent, entryId: string) =>
  decideEvent(event, {
    state: 'added',
    isLinked: true,
    calendarEventId: entryId,
  });

/** Saves the fields that the user confirmed, creating the event if it is new. */
export const saveEvent = (event: ExtractedEvent, fields: EventFields) =>
  changeItem(eventKind, event, stored => ({
    ...(stored ?? event),
    ...fields,
    dateAmbiguities: [],
    editedByUser: true,
  }));

/** Requires the calendar permission, and does not request it. */
export const checkConflict =
  (event: ComparableEvent): AsyncThunk<Conflict | null> =>
  async (_dispatch, _getState, { calendar }) =>
    findConflict(
      event,
      await calendar
        .findEntries(getEventRange(event))
        .catch(rethrowAs('calendar')),
    );

export type AddEventResult =
  | { kind: 'added'; calendar: Destination; undo: Undo | null }
  | { kind: 'conflict'; conflict: Conflict };

/** Adds `event` to its calendar, unless an entry there may be the same and `ignoreConflict` is false. */
export const addEvent =
  (
    event: ExtractedEvent,
    { ignoreConflict = false } = {},
  ): AsyncThunk<AddEventResult> =>
  async dispatch => {
    const calendar = await dispatch(
      resolveDestination('calendar', event.calendarId),
    );
    const conflict = ignoreConflict
      ? null
      : await dispatch(checkConflict(event));
    if (conflict && conflict.kind !== 'overlap')
      return { kind: 'conflict', conflict };

    const undo = await dispatch(
      decideEvent(event, {
        state: 'added',
        calendarId: calendar.id,
        dateAmbiguities: [],
      }),
    );
    return { kind: 'added', calendar, undo };
  };
