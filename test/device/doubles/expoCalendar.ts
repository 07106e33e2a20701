import { createNativeError } from './nativeError';

/** A double of expo-calendar's reminder API. `reminders` is the device's store, by reminder id. */
export function createExpoCalendarDouble() {
  const reminders = new Map();
  let lastId = 0;

  function getReminder(id) {
    const fields = reminders.get(id);
    if (!fields) throw createNativeError('ERR_REMINDER_NOT_FOUND');
    return {
      ...fields,
      id,
      // As in ExpoCalendarReminder.swift, null clears a field and an omitted field is kept.
      async update(details) {
        const entries = Object.entries({ ...fields, ...details });
        reminders.set(
          id,
          Object.fromEntries(entries.filter(([, value]) => value !== null)),
        );
      },
      async delete() {
        reminders.delete(id);
      },
    };
  }

  const createList = (calendarId, allowsModifications) => ({
    id: calendarId,
    title: calendarId.toUpperCase(),
    color: '#FF9500',
    allowsModifications,
    listReminders: async () =>
      [...reminders.keys()]
        .map(getReminder)
        .filter(reminder => reminder.calendarId === calendarId),
    async createReminder(details) {
      const id = `reminder-${++lastId}`;
      reminders.set(id, { ...details, calendarId });
      return getReminder(id);
    },
  });

  const library = {
    EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
    ExpoCalendarReminder: { get: async id => getReminder(id) },
    async getCalendars(entityType) {
      // Only the reminders permission is granted.
      if (entityType !== 'reminder')
        throw createNativeError('ERR_MISSION_PERMISSIONS');
      return [
        createList('groceries', true),
        createList('shared', false),
        createList('inbox', true),
      ];
    },
  };
  return { library, reminders };
}
