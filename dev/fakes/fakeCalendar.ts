import type { Calendar } from '../../src/services/Calendar';
import * as calendarDatabase from './calendarDatabase';
import { assertPermission } from './fakePermissions';
import { type Phone, throwOnFault } from './phone';

export function createFakeCalendar(phone: Phone): Calendar {
  function assertCanWrite() {
    assertPermission(phone, 'calendar');
    throwOnFault(phone, 'calendarWrite');
  }

  return {
    async getCalendars() {
      assertPermission(phone, 'calendar');
      return calendarDatabase.getWritableCalendars(phone);
    },
    async findEntries(range) {
      assertPermission(phone, 'calendar');
      return calendarDatabase.findEntries(phone, range);
    },
    async createEntry(calendarId, details) {
      assertCanWrite();
      return calendarDatabase.createEntry(phone, calendarId, details);
    },
    async updateEntry(entryId, details) {
      assertCanWrite();
      return calendarDatabase.updateEntry(phone, entryId, details);
    },
    async deleteEntry(entryId) {
      assertCanWrite();
      calendarDatabase.deleteEntry(phone, entryId);
    },
  };
}
