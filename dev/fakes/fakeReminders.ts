import type { Reminders } from '../../src/services/Reminders';
import { createAndroidReminders } from './androidReminders';
import { assertPermission } from './fakePermissions';
import { createIosReminders } from './iosReminders';
import { type Phone, throwOnFault } from './phone';

/** Checks the permission and the faults, then delegates to the phone's current platform. */
export function createFakeReminders(phone: Phone): Reminders {
  const backends = {
    ios: createIosReminders(phone),
    android: createAndroidReminders(phone),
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
