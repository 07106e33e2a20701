import type { Destination } from '../../domain/calendarEntry';
import { OperationError, rethrowAs } from '../../domain/OperationError';
import { requirePermission } from '../device/deviceThunks';
import type { AsyncThunk } from '../types';

export type DestinationKind = 'calendar' | 'reminders';

export const DEFAULT_DESTINATION_SETTINGS = {
  calendar: 'calendarId',
  reminders: 'reminderListId',
} as const;

/** Returns the writable calendars or reminder lists, after requesting access if need be. */
export const listDestinations =
  (kind: DestinationKind): AsyncThunk<Destination[]> =>
  async (dispatch, _getState, { calendar, reminders }) => {
    await dispatch(requirePermission(kind));
    return (
      kind === 'calendar' ? calendar.getCalendars() : reminders.getLists()
    ).catch(rethrowAs(kind));
  };

/** Returns the first that still exists of `preferredId`, the user's default and the system's. */
export const resolveDestination =
  (
    kind: DestinationKind,
    preferredId: string | null = null,
  ): AsyncThunk<Destination> =>
  async (dispatch, getState) => {
    const destinations = await dispatch(listDestinations(kind));
    const findDestination = (destinationId: string | null) =>
      destinations.find(({ id }) => id === destinationId);
    const defaultId = getState().settings[DEFAULT_DESTINATION_SETTINGS[kind]];
    const destination =
      findDestination(preferredId) ??
      findDestination(defaultId) ??
      destinations[0];
    if (!destination)
      throw new OperationError(
        kind === 'calendar' ? 'no-calendar' : 'no-reminder-list',
      );
    return destination;
  };
