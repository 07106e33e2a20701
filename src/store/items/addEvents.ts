import {
  type Conflict,
  getDuplicateKey,
  requiresConfirmation,
} from '../../domain/conflicts';
import { toTimestamp } from '../../domain/dates';
import { type FailureKind, getFailureKind } from '../../domain/OperationError';
import type { ExtractedEvent } from '../../domain/screenshot';
import type { AppAsyncThunk } from '../types';
import { addEvent, checkConflict } from './eventThunks';
import { combineUndos, type Undo } from './undo';

export interface EventCandidate {
  event: ExtractedEvent;
  conflict: Conflict | null;
  /** An earlier candidate that may be the same event. */
  possibleDuplicate: ExtractedEvent | null;
  /** True when the event can be added without the user's attention. */
  isCertain: boolean;
}

/** Checks `events` against the calendar and against each other, and sorts them by start. */
export const checkCandidates =
  (events: readonly ExtractedEvent[]): AppAsyncThunk<EventCandidate[]> =>
  dispatch => {
    const earliestByKey = new Map<string | number, ExtractedEvent>();
    return Promise.all(
      events
        .map(event => ({ event, start: toTimestamp(event.start) }))
        .sort((first, second) => first.start - second.start)
        .map(async ({ event, start }) => {
          const key = event.allDay ? getDuplicateKey(event) : start;
          const possibleDuplicate = earliestByKey.get(key) ?? null;
          if (!possibleDuplicate) earliestByKey.set(key, event);

          const conflict = await dispatch(checkConflict(event));
          const isCertain =
            event.dateAmbiguities.length === 0 &&
            !possibleDuplicate &&
            !requiresConfirmation(conflict);
          return { event, conflict, possibleDuplicate, isCertain };
        }),
    );
  };

interface AddEventsResult {
  addedCount: number;
  undo: Undo | null;
  /** Set when a write failed. The remaining events stay pending. */
  failure?: FailureKind;
}

/** Adds events that the user has approved, conflicts included. */
export const addEvents =
  (events: readonly ExtractedEvent[]): AppAsyncThunk<AddEventsResult> =>
  async dispatch => {
    const undos: (Undo | null)[] = [];
    let failure: FailureKind | undefined;
    try {
      for (const event of events)
        undos.push((await dispatch(addEvent(event))).undo);
    } catch (error) {
      if (undos.length === 0) throw error;
      failure = getFailureKind(error);
    }
    return { addedCount: undos.length, undo: combineUndos(undos), failure };
  };
