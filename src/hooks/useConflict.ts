import { skipToken } from '@reduxjs/toolkit/query';
import {
  type ComparableEvent,
  type Conflict,
  findConflict,
} from '../domain/conflicts';
import { getEventRange } from '../domain/eventTiming';
import { useGetCalendarEntriesQuery } from '../store/device/deviceQueries';
import { selectPermissions } from '../store/device/deviceSlice';
import { useAppSelector } from './useAppSelector';

/** Returns null when nothing overlaps `event`, and undefined while the calendar cannot be read. */
export function useConflict(
  event: ComparableEvent,
): Conflict | null | undefined {
  const canRead = useAppSelector(
    state => selectPermissions(state).calendar === 'granted',
  );
  const range = getEventRange(event);
  const { currentData: entries } = useGetCalendarEntriesQuery(
    canRead && range.end > range.start ? range : skipToken,
  );
  return entries && findConflict(event, entries);
}
