/** @jest-environment ./test/unit/dates/support/TimeZoneEnvironment.js */
import { getEventRange } from '../../../src/domain/eventTiming';
import { formatDateValue } from '../../../src/format/formatDates';
import {
  formatDeviceZone,
  formatTiming,
} from '../../../src/format/formatEvents';
import { addEvent, saveEvent } from '../../../src/store/items/eventThunks';
import {
  selectTaskGroups,
  selectIsAlreadyAdded,
} from '../../../src/store/items/itemSelectors';
import { createEvent, TEST_TIME } from '../../support/records';
import { launchStore } from './support/launchStore';
import { setEnglishLocale } from './support/setEnglishLocale';

setEnglishLocale();

const FLIGHT = createEvent('TP 205', '2027-06-03T09:40:00');
const AUCKLAND = {
  timeZone: 'Pacific/Auckland',
  name: 'Auckland time',
  flightStart: '2027-06-02T21:40:00.000Z',
  taskGroup: 'overdue',
};
const LOS_ANGELES = {
  timeZone: 'America/Los_Angeles',
  name: 'Los Angeles time',
  flightStart: '2027-06-03T16:40:00.000Z',
  taskGroup: 'today',
};

describe.each([
  {
    from: AUCKLAND,
    to: LOS_ANGELES,
    convertedTiming: 'Wed, Jun 2, 2:40 PM – 3:40 PM',
  },
  {
    from: LOS_ANGELES,
    to: AUCKLAND,
    convertedTiming: 'Fri, Jun 4, 4:40 AM – 5:40 AM',
  },
])(
  'after the device zone changes from $from.timeZone to $to.timeZone',
  ({ from, to, convertedTiming }) => {
    beforeEach(() => setTimeZone(from.timeZone));

    test('a pending event keeps its wall time in the new zone', async () => {
      const { getRecord, addAllEvents } = launchStore({ events: [FLIGHT] });
      expect(formatDeviceZone()).toBe(from.name);
      setTimeZone(to.timeZone);

      expect(formatDeviceZone()).toBe(to.name);
      expect(formatTiming(getRecord().events[0], TEST_TIME)).toEqual(
        'Thu, Jun 3, 9:40 AM – 10:40 AM',
      );
      expect(await addAllEvents()).toMatchObject([{ start: to.flightStart }]);
    });

    test('an added event shows the instant of its entry, which an edit of the title keeps', async () => {
      const { store, phone, getRecord, addAllEvents } = launchStore({
        events: [FLIGHT],
      });
      await addAllEvents();
      setTimeZone(to.timeZone);
      const [event] = getRecord().events;
      await store.dispatch(saveEvent(event, { ...event, title: 'Flight' }));

      expect(formatTiming(event, TEST_TIME)).toEqual(convertedTiming);
      expect(phone.getState().calendarEntries).toMatchObject([
        { title: 'Flight', start: from.flightStart },
      ]);
    });

    test('all-day events and date-only due dates keep their days', async () => {
      const { getRecord, addAllEvents } = launchStore({
        events: [createEvent('Fair', '2028-02-29', { end: '2028-03-01' })],
        tasks: [{ text: 'Renew', due: '2027-12-31' }],
      });
      setTimeZone(to.timeZone);

      expect(formatDateValue(getRecord().tasks[0].due, TEST_TIME)).toBe(
        'Fri, Dec 31',
      );
      expect(await addAllEvents()).toMatchObject([
        { start: '2028-02-29', end: '2028-03-01' },
      ]);
    });

    test('tasks are regrouped by the day of the new zone', () => {
      const now = Date.parse('2027-12-31T20:00:00Z');
      const { resumeAt } = launchStore({
        tasks: [{ text: 'Renew', due: '2027-12-31' }],
      });
      expect(selectTaskGroups(resumeAt(now))[from.taskGroup]).toHaveLength(1);
      setTimeZone(to.timeZone);

      expect(selectTaskGroups(resumeAt(now + 1000))[to.taskGroup]).toHaveLength(
        1,
      );
    });

    test('an event whose end alone states a zone still ends after its start', async () => {
      const { getRecord, addAllEvents } = launchStore({
        events: [
          {
            ...FLIGHT,
            end: new Date(
              Date.parse(from.flightStart) + 3 * 3_600_000,
            ).toISOString(),
          },
        ],
      });
      setTimeZone(to.timeZone);
      const shownRange = getEventRange(getRecord().events[0]);
      const [entry] = await addAllEvents();

      expect(shownRange.end).toBeGreaterThan(shownRange.start);
      expect(Date.parse(entry.end)).toBeGreaterThan(Date.parse(entry.start));
    });

    test('repeating an interrupted write leaves one entry', async () => {
      const { phone, addAllEvents } = launchStore({ events: [FLIGHT] });
      const unsubscribe = phone.subscribe(({ calendarEntries }) => {
        if (calendarEntries.length === 0) return;
        unsubscribe();
        phone.setState({ faults: ['keyValueWrite'] });
      });
      await expect(addAllEvents()).rejects.toMatchObject({ kind: 'storage' });
      phone.setState({ faults: [] });
      setTimeZone(to.timeZone);

      expect(await addAllEvents()).toHaveLength(1);
    });

    test('the same event with a stated zone is still "Already added"', async () => {
      const webinar = createEvent('Webinar', '2027-01-27T15:00:00-05:00');
      const { store, getRecord } = launchStore({
        events: [webinar, { ...webinar, start: '2027-01-27T20:00:00Z' }],
      });
      const [first, second] = getRecord().events;
      await store.dispatch(addEvent(first));
      setTimeZone(to.timeZone);

      expect(selectIsAlreadyAdded(store.getState(), second)).toBe(true);
    });
  },
);
