import { createCalendar } from '../../src/device/calendar/createCalendar';
import { createCalendarEventsDouble } from './doubles/calendarEvents';
import { ANDROID, IOS, PLATFORMS } from './doubles/platforms';

const getJuneTime = (day, ...time) => new Date(2027, 5, day, ...time);
const getDayRange = day => ({
  start: getJuneTime(day).getTime(),
  end: getJuneTime(day + 1).getTime(),
});

const FLIGHT = {
  title: 'TP 205',
  allDay: false,
  start: getJuneTime(3, 9, 40).toISOString(),
  end: getJuneTime(3, 12, 5).toISOString(),
  location: 'Gate B12',
  notes: 'Booking confirmation\n\nevent-1',
};
const FESTIVAL = {
  title: 'Folk festival',
  allDay: true,
  start: '2027-06-03',
  end: '2027-06-05',
  location: null,
  notes: 'event-2',
};
const withAlarm = fields => ({ ...fields, alarmMinutesBefore: 60 });

function setUp(platform) {
  const { library, events } = createCalendarEventsDouble(platform);
  const loadLibrary = jest.fn(async () => library);
  const calendar = createCalendar(loadLibrary, platform);
  const addEntry = fields => calendar.createEntry('3', withAlarm(fields));
  return { calendar, addEntry, events, library, loadLibrary };
}

describe.each(PLATFORMS)('Calendar on $os', platform => {
  test('loads the library only when a method is called', async () => {
    const { calendar, loadLibrary } = setUp(platform);
    expect(loadLibrary).not.toHaveBeenCalled();
    await calendar.getCalendars();
    expect(loadLibrary).toHaveBeenCalled();
  });

  test('lists the writable calendars, the default first', async () => {
    expect(await setUp(platform).calendar.getCalendars()).toEqual([
      { id: '3', title: 'Home', color: '#FF0000' },
      { id: '1', title: 'Work', color: '#0000FF' },
    ]);
  });

  test.each([FLIGHT, FESTIVAL, { ...FESTIVAL, end: FESTIVAL.start }])(
    'reads back $title, ending $end',
    async fields => {
      const { calendar, addEntry, events } = setUp(platform);
      const id = await addEntry(fields);
      expect(await calendar.findEntries(getDayRange(3))).toEqual([
        { ...fields, id },
      ]);
      expect(events.get(id).calendarId).toBe('3');
    },
  );

  test('accepts an instant without milliseconds', async () => {
    const { addEntry, events } = setUp(platform);
    const id = await addEntry({
      ...FLIGHT,
      start: FLIGHT.start.replace('.000', ''),
    });
    expect(events.get(id).startDate).toBe(FLIGHT.start);
  });

  test.each([
    [2, 23, 0],
    [3, 0, 1],
    [5, 23, 1],
    [6, 0, 0],
  ])(
    'on June %i at %i h, finds %i all-day entries',
    async (day, hour, expectedCount) => {
      const { calendar, addEntry } = setUp(platform);
      await addEntry(FESTIVAL);
      const entries = await calendar.findEntries({
        start: getJuneTime(day, hour).getTime(),
        end: getJuneTime(day, hour + 1).getTime(),
      });
      expect(entries).toHaveLength(expectedCount);
    },
  );

  test('finds an entry without duration at the start of a range, but not one that ends there', async () => {
    const { calendar, addEntry } = setUp(platform);
    await addEntry(FLIGHT);
    const id = await addEntry({ ...FLIGHT, start: FLIGHT.end });
    const start = Date.parse(FLIGHT.end);
    expect(
      await calendar.findEntries({ start, end: start + 1000 }),
    ).toMatchObject([{ id }]);
  });

  test('keeps the id at the end of notes to which a server added a line break', async () => {
    const { calendar, addEntry } = setUp(platform);
    const id = await addEntry({ ...FLIGHT, notes: `${FLIGHT.notes}\r\n` });
    expect((await calendar.getEntry(id)).notes).toBe(FLIGHT.notes);
  });

  test.each(['2', 'deleted'])(
    'rejects the unwritable calendar %p',
    async calendarId => {
      const { calendar, events } = setUp(platform);
      await expect(
        calendar.createEntry(calendarId, withAlarm(FLIGHT)),
      ).rejects.toThrow('missing or read-only');
      expect(events.size).toBe(0);
    },
  );

  test.each([
    ['timed to all-day, clearing its location', FLIGHT, FESTIVAL],
    ['all-day to timed', FESTIVAL, FLIGHT],
  ])('updates an entry from %s', async (_, before, after) => {
    const { calendar, addEntry } = setUp(platform);
    const id = await addEntry(before);
    expect(await calendar.updateEntry(id, withAlarm(after))).toBe(true);
    expect(await calendar.findEntries(getDayRange(3))).toEqual([
      { ...after, id },
    ]);
  });

  test('does not update a missing entry', async () => {
    const { calendar, events } = setUp(platform);
    expect(await calendar.updateEntry('7', withAlarm(FLIGHT))).toBe(false);
    expect(events.size).toBe(0);
  });

  test('deletes an entry, and succeeds when it is already gone', async () => {
    const { calendar, addEntry, events } = setUp(platform);
    const id = await addEntry(FLIGHT);
    await calendar.deleteEntry(id);
    expect(events.size).toBe(0);
    await expect(calendar.deleteEntry(id)).resolves.toBeUndefined();
  });

  test('rejects when the library reports a failed deletion', async () => {
    const { calendar, addEntry, library } = setUp(platform);
    const id = await addEntry(FLIGHT);
    library.removeEvent = async () => false;
    await expect(calendar.deleteEntry(id)).rejects.toThrow('failed');
  });
});

describe('Calendar conventions', () => {
  test('iOS stores a negative alarm offset and the device zone', async () => {
    const { calendar, addEntry, events } = setUp(IOS);
    const id = await addEntry(FESTIVAL);
    await calendar.updateEntry(id, withAlarm(FLIGHT));
    expect(events.get(id)).toMatchObject({
      alarms: [{ date: -60 }],
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  });

  test('Android stores a positive alarm offset, and all-day entries in UTC', async () => {
    const { calendar, addEntry, events } = setUp(ANDROID);
    const id = await addEntry(FESTIVAL);
    expect(events.get(id)).toMatchObject({
      alarms: [{ date: 60 }],
      startDate: '2027-06-03T00:00:00.000Z',
      endDate: '2027-06-06T00:00:00.000Z',
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    });
    await calendar.updateEntry(id, withAlarm(FLIGHT));
    expect(events.get(id)).toMatchObject({
      timeZone: 'device',
      endTimeZone: 'device',
    });
  });

  test.each(['ar-EG', 'fa-IR', 'bn-BD', 'mr-IN', 'my-MM'])(
    'Android reads dates in the digits of %s',
    async locale => {
      const { calendar, addEntry, events } = setUp(ANDROID);
      const id = await addEntry(FLIGHT);
      const localizeDigits = instant =>
        instant.replace(/\d/g, digit => Number(digit).toLocaleString(locale));
      Object.assign(events.get(id), {
        startDate: localizeDigits(FLIGHT.start),
        endDate: localizeDigits(FLIGHT.end),
      });
      expect(events.get(id).startDate).not.toMatch(/\d/);
      expect(await calendar.getEntry(id)).toEqual({ ...FLIGHT, id });
    },
  );

  test('Android reads null columns as empty values', async () => {
    const { calendar, addEntry, events } = setUp(ANDROID);
    const id = await addEntry(FLIGHT);
    Object.assign(events.get(id), {
      title: null,
      description: null,
      location: null,
    });
    expect(await calendar.getEntry(id)).toMatchObject({
      title: '',
      notes: '',
      location: null,
    });
  });

  test('Android reads, but does not update, an entry that the user made recurring', async () => {
    const { calendar, addEntry, events } = setUp(ANDROID);
    const id = await addEntry(FLIGHT);
    Object.assign(events.get(id), { recurrence: 'weekly', endDate: '' });
    expect((await calendar.getEntry(id)).start).toBe(FLIGHT.start);
    await expect(calendar.updateEntry(id, withAlarm(FLIGHT))).rejects.toThrow(
      'Cannot update recurring event',
    );
  });
});
