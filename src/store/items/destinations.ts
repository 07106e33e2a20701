import type { Destination } from '../../domain/calendarEntry';
import { OperationError, rethrowAs } from '../../domain/OperationError';
import { requirePermission } from '../device/deviceThunks';
import {
  type DestinationKind,
  readDestinations,
} from '../device/readDestinations';
import { saveSettings } from '../settings/saveSettings';
import type { AppAsyncThunk, RootState } from '../types';

const DEFAULT_ID_SETTINGS = {
  calendar: 'calendarId',
  reminders: 'reminderListId',
} as const;

/** Returns the first that still exists of `preferredId`, the user's default and the system's. */
export function selectDestination(
  state: RootState,
  kind: DestinationKind,
  destinations: readonly Destination[],
  preferredId: string | null,
): Destination | undefined {
  const findDestination = (destinationId: string | null) =>
    destinations.find(({ id }) => id === destinationId);
  return (
    findDestination(preferredId) ??
    findDestination(state.settings[DEFAULT_ID_SETTINGS[kind]]) ??
    destinations[0]
  );
}

/** Requests access, and returns the writable calendars or lists with the one to write to. */
export const resolveDestinations =
  (
    kind: DestinationKind,
    preferredId: string | null = null,
  ): AppAsyncThunk<{ destinations: Destination[]; target: Destination }> =>
  async (dispatch, getState, services) => {
    await dispatch(requirePermission(kind));
    const destinations = await readDestinations(services, kind).catch(
      rethrowAs(kind),
    );
    const target = selectDestination(
      getState(),
      kind,
      destinations,
      preferredId,
    );
    if (!target)
      throw new OperationError(
        kind === 'calendar' ? 'no-calendar' : 'no-reminder-list',
      );
    return { destinations, target };
  };

export const setDefaultDestination = (
  kind: DestinationKind,
  destinationId: string,
) => saveSettings({ [DEFAULT_ID_SETTINGS[kind]]: destinationId });
