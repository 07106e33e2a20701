import type { Destination } from '../../domain/calendarEntry';
import type { Services } from '../../services/Services';

export type DestinationKind = 'calendar' | 'reminders';

export function readDestinations(
  { calendar, reminders }: Services,
  kind: DestinationKind,
): Promise<Destination[]> {
  return kind === 'calendar' ? calendar.getCalendars() : reminders.getLists();
}
