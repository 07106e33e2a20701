import { createCalendarReminders } from '../../src/services/createCalendarReminders';
import type { Reminders } from '../../src/services/Reminders';
import * as database from './calendarDatabase';
import { assertPermission } from './fakePermissions';
import { createIosReminders } from './iosReminders';
import { getPhoneTime, type Phone, throwOnFault } from './phone';

/** Checks the permission and the faults, then delegates to the phone's current platform. */
export function createFakeReminders(phone: Phone): Reminders {
  const backends = {
    ios: createIosReminders(phone),
    android: createCalendarReminders(
      {
        getCalendars: async () => database.getWritableCalendars(phone),
        findEntries: async range => database.findEntries(phone, range),
        getEntry: async id => database.getEntry(phone, id),
        createEntry: async (...args) => database.createEntry(phone, ...args),
        updateEntry: async (...args) => database.updateEntry(phone, ...args),
        deleteEntry: async id => database.deleteEntry(phone, id),
      },
      { now: () => getPhoneTime(phone) },
    ),
  };
  const getBackend = () => backends[phone.getState().platform];

  function openForRead() {
    assertPermission(phone, 'reminders');
    return getBackend();
  }

  function openForWrite() {
    throwOnFault(phone, 'reminderWrite');
    return openForRead();
  }

  return {
    get requiresDueTime() {
      return getBackend().requiresDueTime;
    },
    getLists: async () => openForRead().getLists(),
    findReminderId: async (...args) => openForRead().findReminderId(...args),
    createReminder: async (...args) => openForWrite().createReminder(...args),
    updateReminder: async (...args) => openForWrite().updateReminder(...args),
    completeReminder: async id => openForWrite().completeReminder(id),
    deleteReminder: async id => openForWrite().deleteReminder(id),
  };
}
