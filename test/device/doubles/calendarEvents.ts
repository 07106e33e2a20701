const CALENDARS = [
  { id: '1', title: 'Work', color: '#0000FF', allowsModifications: true },
  { id: '2', title: 'Holidays', color: '#00FF00', allowsModifications: false },
  {
    id: '3',
    title: 'Home',
    color: '#FF0000',
    allowsModifications: true,
    isPrimary: true,
  },
];
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** Follows `buildAndSaveEvent` in RNCalendarEvents.m: null is skipped, and dates precede `allDay`. */
function writeIosEvent(event, details) {
  for (const key of [
    'location',
    'notes',
    'alarms',
    'timeZone',
    'startDate',
    'endDate',
  ]) {
    event[key] = details[key] ?? event[key] ?? '';
  }
  if (event.allDay || details.allDay) {
    const start = new Date(event.startDate).setHours(0, 0, 0, 0);
    const end = new Date(event.endDate).setHours(23, 59, 59, 0);
    event.startDate = new Date(start).toISOString();
    event.endDate = new Date(end).toISOString();
    event.timeZone = '';
  }
  event.allDay = details.allDay ?? event.allDay;
}

/** Follows `addEvent` in RNCalendarEvents.java. On a phone, a provider exception is a crash. */
function writeAndroidEvent(event, details) {
  if (event.recurrence) throw new Error('Crash: both DTEND and DURATION');
  for (const key of [
    'location',
    'description',
    'alarms',
    'allDay',
    'startDate',
    'endDate',
  ]) {
    event[key] = key in details ? details[key] : (event[key] ?? null);
  }
  event.timeZone = details.timeZone ?? 'device';
  event.endTimeZone = details.endTimeZone ?? 'device';
}

/** A double of react-native-calendar-events. `events` is the device calendar, by event id. */
export function createCalendarEventsDouble({ os }) {
  const events = new Map();
  let lastId = 100;

  const library = {
    findCalendars: async () => CALENDARS,
    findEventById: async id => (events.has(id) ? { ...events.get(id) } : null),
    fetchAllEvents: async (start, end) =>
      [...events.values()].filter(
        event => event.startDate < end && event.endDate >= start,
      ),
    async saveEvent(title, details) {
      if (
        ![details.startDate, details.endDate].every(date =>
          INSTANT_PATTERN.test(date),
        )
      ) {
        throw new Error('Unparseable date');
      }
      const calendar =
        CALENDARS.find(({ id }) => id === details.calendarId) ?? CALENDARS[0];
      const event = details.id
        ? events.get(details.id)
        : { id: String(++lastId), calendarId: calendar.id };
      if (!event) return details.id;
      (os === 'ios' ? writeIosEvent : writeAndroidEvent)(event, details);
      events.set(event.id, { ...event, title });
      return event.id;
    },
    async removeEvent(id) {
      if (os === 'ios' && !events.has(id)) throw new Error('No event found.');
      return events.delete(id);
    },
  };
  return { library, events };
}
