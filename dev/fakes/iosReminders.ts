import type { Reminders } from '../../src/services/Reminders';
import { assertWritable } from './calendarDatabase';
import { generateId, hasFault, type Phone } from './phone';
import type { PhoneReminder } from './phoneState';

/** System reminders, without permission checks. */
export function createIosReminders(phone: Phone): Reminders {
  const getReminders = () => phone.getState().reminders;
  const getWritableLists = () =>
    hasFault(phone, 'noWritableCalendar') ? [] : phone.getState().reminderLists;

  function patchReminder(
    reminderId: string,
    changes: Partial<PhoneReminder>,
  ): boolean {
    if (!getReminders().some(({ id }) => id === reminderId)) return false;
    phone.setState({
      reminders: getReminders().map(reminder =>
        reminder.id === reminderId ? { ...reminder, ...changes } : reminder,
      ),
    });
    return true;
  }

  return {
    requiresDueTime: false,
    getLists: async () => getWritableLists(),
    findReminderId: async notesSuffix =>
      getReminders().find(({ notes }) => notes.endsWith(notesSuffix))?.id ??
      null,
    async createReminder(listId, details) {
      assertWritable(getWritableLists(), listId);
      const id = generateId(phone, 'reminder');
      const reminder = { ...details, id, listId, isCompleted: false };
      phone.setState({ reminders: [...getReminders(), reminder] });
      return id;
    },
    updateReminder: async (reminderId, details) =>
      patchReminder(reminderId, { ...details, isCompleted: false }),
    async completeReminder(reminderId) {
      patchReminder(reminderId, { isCompleted: true });
    },
    async deleteReminder(reminderId) {
      phone.setState({
        reminders: getReminders().filter(({ id }) => id !== reminderId),
      });
    },
  };
}
