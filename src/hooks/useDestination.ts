import type { Destination } from '../domain/calendarEntry';
import { useGetDestinationsQuery } from '../store/device/deviceQueries';
import { selectPermissions } from '../store/device/deviceSlice';
import type { DestinationKind } from '../store/device/readDestinations';
import { selectDestination } from '../store/items/destinations';
import { useAppSelector } from './useAppSelector';

/** Returns the calendar or list that a write would go to, once access has been granted. */
export function useDestination(
  kind: DestinationKind,
  preferredId: string | null = null,
): Destination | undefined {
  const canRead = useAppSelector(
    state => selectPermissions(state)[kind] === 'granted',
  );
  const { currentData: destinations = [] } = useGetDestinationsQuery(kind, {
    skip: !canRead,
  });
  return useAppSelector(state =>
    selectDestination(state, kind, destinations, preferredId),
  );
}
