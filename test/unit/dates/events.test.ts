/** @jest-environment ./test/unit/dates/support/TimeZoneEnvironment.js */
import { toInstant } from '../../../src/domain/dates';
import { moveStart, toggleAllDay } from '../../../src/domain/itemForms';
import { selectReviewFeed } from '../../../src/store/review/reviewSelectors';
import { createEvent } from '../../support/records';
import { launchStore } from './support/launchStore';
import { addDays, describeEachDay } from './support/zones';

describeEachDay(({ date, getTimestamp }) => {
  const getInstant = (time: string, dayOffset = 0) =>
    toInstant(getTimestamp(time, dayOffset));

  test('a wall time is in the device zone, and a missing or early end is one hour later', async () => {
    const ends = [null, `${date}T14:00:00`, `${date}T13:00:00`];
    const { addAllEvents } = launchStore({
      events: ends.map(end =>
        createEvent(`Ends ${end}`, `${date}T14:00:00`, { end }),
      ),
    });

    expect(await addAllEvents()).toMatchObject(
      ends.map(() => ({
        start: getInstant('14:00'),
        end: getInstant('15:00'),
        alarmMinutesBefore: 60,
      })),
    );
  });

  test('a time range that crosses midnight ends on the next day', async () => {
    const { addAllEvents } = launchStore({
      events: [addDays(date, -1), date].map(day =>
        createEvent('Night shift', `${day}T22:00:00`, {
          end: `${day}T06:00:00`,
        }),
      ),
    });

    expect(await addAllEvents()).toMatchObject([
      { start: getInstant('22:00', -1), end: getInstant('06:00') },
      { start: getInstant('22:00'), end: getInstant('06:00', 1) },
    ]);
  });

  test('a night from 20:00 to 08:00 keeps its end whatever its length', async () => {
    const eve = addDays(date, -1);
    const { addAllEvents } = launchStore({
      events: [
        createEvent('Ferry', `${eve}T20:00:00`, { end: `${eve}T08:00:00` }),
      ],
    });

    expect(await addAllEvents()).toMatchObject([{ end: getInstant('08:00') }]);
  });

  test('an all-day event keeps its date, and alarms at 18:00 on the previous day', async () => {
    const { addAllEvents } = launchStore({
      events: [createEvent('Fair', `${date}T00:00:00Z`, { allDay: true })],
    });

    expect(await addAllEvents()).toMatchObject([
      {
        allDay: true,
        start: date,
        end: date,
        alarmMinutesBefore:
          (getTimestamp('00:00') - getTimestamp('18:00', -1)) / 60_000,
      },
    ]);
  });

  test('an all-day event moves to Past at local midnight', () => {
    const { resumeAt } = launchStore({ events: [createEvent('Fair', date)] });

    expect(
      selectReviewFeed(resumeAt(getTimestamp('23:59'))).past.events,
    ).toHaveLength(0);
    expect(
      selectReviewFeed(resumeAt(getTimestamp('00:00', 1))).past.events,
    ).toHaveLength(1);
  });

  test('moving an all-day event across the day keeps its number of days', () => {
    const timing = { allDay: true, start: '2027-07-16', end: '2027-07-18' };
    const moved = moveStart(timing, addDays(date, -1));

    expect(moved.end).toBe(addDays(date, 1));
    expect(moveStart(moved, timing.start)).toEqual(timing);
  });

  test('switching all-day on and off keeps the date and the times', () => {
    const timing = {
      allDay: false,
      start: `${date}T00:30:00`,
      end: `${date}T23:30:00`,
    };
    const allDayTiming = toggleAllDay(timing, timing);

    expect(allDayTiming).toEqual({ allDay: true, start: date, end: null });
    expect(toggleAllDay(allDayTiming, timing)).toEqual(timing);
  });
});
