import type * as ExpoCalendar from 'expo-calendar';
import type { ReminderListsModule } from '../../../modules/snapsprig-native';
import type { ReminderDetails } from '../../domain/calendarEntry';
import { toInstant, toTimestamp } from '../../domain/dates';
import type { Reminders } from '../../services/Reminders';
import { hasErrorCode } from '../hasErrorCode';

type ReminderFields = Partial<ExpoCalendar.ModifiableReminderProperties>;

/** `update` clears each field that is null, although the library's types omit null. */
const CLEARED_SCHEDULE: object = {
  startDate: null,
  dueDate: null,
  alarms: null,
};

function toReminderFields({
  title,
  notes,
  alarmAt,
}: ReminderDetails): ReminderFields {
  if (alarmAt === null) return { title, notes };
  // The library parses only instants with milliseconds.
  const dueDate = toInstant(toTimestamp(alarmAt));
  // EventKit requires a start date beside a due date, and a due date alone does not alert.
  return {
    title,
    notes,
    startDate: dueDate,
    dueDate,
    alarms: [{ absoluteDate: dueDate }],
  };
}

/** `loadLibrary` defers the import, which throws on Android, where the library is not linked. */
export function createIosReminders(
  loadLibrary: () => Promise<
    Pick<
      typeof ExpoCalendar,
      'EntityTypes' | 'ExpoCalendarReminder' | 'getCalendars'
    >
  >,
  reminderLists: ReminderListsModule,
): Reminders {
  async function getWritableLists() {
    const library = await loadLibrary();
    const lists = await library.getCalendars(library.EntityTypes.REMINDER);
    return lists.filter(list => list.allowsModifications);
  }

  async function getReminder(reminderId: string) {
    const library = await loadLibrary();
    try {
      return await library.ExpoCalendarReminder.get(reminderId);
    } catch (error) {
      if (hasErrorCode(error, 'ERR_REMINDER_NOT_FOUND')) return null;
      throw error;
    }
  }

  return {
    requiresDueTime: false,

    async getLists() {
      const lists = await getWritableLists();
      const defaultId = await reminderLists.getDefaultListId();
      return lists
        .map(({ id, title, color }) => ({ id, title, color: color ?? 'gray' }))
        .sort(
          (a, b) => Number(b.id === defaultId) - Number(a.id === defaultId),
        );
    },

    async findReminderId(notesSuffix) {
      for (const list of await getWritableLists()) {
        const reminders = await list.listReminders();
        const match = reminders.find(({ notes }) =>
          notes?.trimEnd().endsWith(notesSuffix),
        );
        if (match?.id) return match.id;
      }
      return null;
    },

    async createReminder(listId, details) {
      // `ExpoCalendar.get(listId)` would require the calendar permission as well.
      const list = (await getWritableLists()).find(({ id }) => id === listId);
      if (!list) {
        throw new Error(`Reminder list "${listId}" is missing or read-only.`);
      }
      const { id } = await list.createReminder(toReminderFields(details));
      if (!id) throw new Error(`The new reminder in "${listId}" has no id.`);
      return id;
    },

    async updateReminder(reminderId, details) {
      const reminder = await getReminder(reminderId);
      await reminder?.update({
        ...CLEARED_SCHEDULE,
        ...toReminderFields(details),
        completed: false,
      });
      return reminder !== null;
    },

    async completeReminder(reminderId) {
      const reminder = await getReminder(reminderId);
      await reminder?.update({ completed: true });
    },

    async deleteReminder(reminderId) {
      const reminder = await getReminder(reminderId);
      await reminder?.delete();
    },
  };
}
