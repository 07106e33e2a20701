import { createCalendar } from '../../src/device/calendar/createCalendar';
import { createIosReminders } from '../../src/device/calendar/createIosReminders';
import { createCalendarReminders } from '../../src/services/createCalendarReminders';
import { createCalendarEventsDouble } from './doubles/calendarEvents';
import { createExpoCalendarDouble } from './doubles/expoCalendar';
import { createNativeError } from './doubles/nativeError';
import { ANDROID } from './doubles/platforms';

const ALARM_AT = '2027-06-02T18:00:00.000Z';
const CHECK_IN = {
  title: 'Check in',
  notes: 'Flight\n\ntask-1',
  alarmAt: ALARM_AT,
};

function setUpIos() {
  const { library, reminders: stored } = createExpoCalendarDouble();
  const reminders = createIosReminders(async () => library, {
    getDefaultListId: async () => 'inbox',
  });
  return { reminders, stored, library };
}

function setUpAndroid(now = Date.parse(ALARM_AT) - 1) {
  const { library, events: stored } = createCalendarEventsDouble(ANDROID);
  const calendar = createCalendar(async () => library, ANDROID);
  return {
    reminders: createCalendarReminders(calendar, { now: () => now }),
    stored,
  };
}

describe.each([
  {
    os: 'ios',
    setUp: setUpIos,
    listIds: ['inbox', 'groceries'],
    readOnlyListId: 'shared',
  },
  {
    os: 'android',
    setUp: setUpAndroid,
    listIds: ['3', '1'],
    readOnlyListId: '2',
  },
])('Reminders on $os', ({ setUp, listIds, readOnlyListId }) => {
  test('lists the writable lists, the default first', async () => {
    const lists = await setUp().reminders.getLists();
    expect(lists.map(list => list.id)).toEqual(listIds);
  });

  test('finds a reminder by the end of its notes', async () => {
    const { reminders } = setUp();
    await reminders.createReminder(listIds[1], {
      ...CHECK_IN,
      notes: 'task-12',
    });
    const id = await reminders.createReminder(listIds[0], CHECK_IN);
    expect(await reminders.findReminderId('task-1', ALARM_AT)).toBe(id);
    expect(await reminders.findReminderId('task-2', ALARM_AT)).toBeNull();
    expect(await reminders.findReminderId('task-2', null)).toBeNull();
  });

  test.each([readOnlyListId, 'deleted'])(
    'rejects the unwritable list %p',
    async listId => {
      const { reminders, stored } = setUp();
      await expect(reminders.createReminder(listId, CHECK_IN)).rejects.toThrow(
        'missing or read-only',
      );
      expect(stored.size).toBe(0);
    },
  );

  test('updates and deletes a reminder', async () => {
    const { reminders, stored } = setUp();
    const id = await reminders.createReminder(listIds[0], CHECK_IN);
    const edited = {
      ...CHECK_IN,
      title: 'Pack',
      alarmAt: '2027-06-03T06:00:00Z',
    };
    expect(await reminders.updateReminder(id, edited)).toBe(true);
    expect([...stored.values()]).toMatchObject([
      { title: 'Pack', startDate: '2027-06-03T06:00:00.000Z' },
    ]);
    await reminders.deleteReminder(id);
    expect(stored.size).toBe(0);
  });

  test('writes nothing for a missing reminder', async () => {
    const { reminders, stored } = setUp();
    expect(await reminders.updateReminder('7', CHECK_IN)).toBe(false);
    await reminders.completeReminder('7');
    await reminders.deleteReminder('7');
    expect(stored.size).toBe(0);
  });
});

describe('An iOS reminder', () => {
  test('alerts when due, and can lose its time', async () => {
    const { reminders, stored } = setUpIos();
    expect(reminders.requiresDueTime).toBe(false);
    const id = await reminders.createReminder('inbox', CHECK_IN);
    expect(stored.get(id)).toMatchObject({
      dueDate: ALARM_AT,
      alarms: [{ absoluteDate: ALARM_AT }],
    });

    await reminders.updateReminder(id, { ...CHECK_IN, alarmAt: null });
    expect(stored.get(id)).toEqual({
      calendarId: 'inbox',
      title: CHECK_IN.title,
      notes: CHECK_IN.notes,
      completed: false,
    });
  });

  test('keeps its text when completed, and is reopened by an update', async () => {
    const { reminders, stored } = setUpIos();
    const id = await reminders.createReminder('inbox', CHECK_IN);
    await reminders.completeReminder(id);
    expect(stored.get(id)).toMatchObject({
      title: CHECK_IN.title,
      notes: CHECK_IN.notes,
      completed: true,
    });
    await reminders.updateReminder(id, CHECK_IN);
    expect(stored.get(id).completed).toBe(false);
  });

  test('is not reported missing when the permission was revoked', async () => {
    const { reminders, library } = setUpIos();
    const error = createNativeError('ERR_MISSION_PERMISSIONS');
    library.ExpoCalendarReminder.get = () => Promise.reject(error);
    await expect(reminders.updateReminder('7', CHECK_IN)).rejects.toBe(error);
  });
});

describe('An Android reminder', () => {
  test('is an event that alerts at its start', async () => {
    const { reminders, stored } = setUpAndroid();
    const id = await reminders.createReminder('3', CHECK_IN);
    expect(stored.get(id)).toMatchObject({
      startDate: ALARM_AT,
      alarms: [{ date: 0 }],
    });
  });

  test('requires a time', async () => {
    const { reminders } = setUpAndroid();
    expect(reminders.requiresDueTime).toBe(true);
    await expect(
      reminders.createReminder('3', { ...CHECK_IN, alarmAt: null }),
    ).rejects.toThrow('requires alarmAt');
  });

  test.each([
    ['deleted before', -1, false],
    ['kept after', 1, true],
  ])('is %s its alarm when completed', async (_, offsetMs, isKept) => {
    const { reminders, stored } = setUpAndroid(Date.parse(ALARM_AT) + offsetMs);
    const id = await reminders.createReminder('3', CHECK_IN);
    await reminders.completeReminder(id);
    expect(stored.has(id)).toBe(isKept);
  });
});
