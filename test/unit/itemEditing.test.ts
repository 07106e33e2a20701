import { getAlternativeTimings } from '../../src/domain/alternativeTimings';
import { toInstant, toTimestamp } from '../../src/domain/dates';
import { toggleAllDay } from '../../src/domain/itemForms';
import { getAlarmForDue } from '../../src/domain/reminderPresets';
import { TEST_TIME } from '../support/records';

const createTiming = ([start, end = null]) => ({
  start,
  end,
  allDay: !start.includes('T'),
});

test.each([
  ['date_order', ['2027-03-06', '2027-05-06'], [['2027-06-03', '2027-06-05']]],
  [
    'date_order',
    ['2027-03-06T22:00:00', '2027-03-07T02:00:00'],
    [['2027-06-03T22:00:00', '2027-06-04T02:00:00']],
  ],
  ['date_order', ['2027-03-14'], []],
  [
    'meridiem',
    ['2027-03-06T07:30:00', '2027-03-06T09:00:00'],
    [['2027-03-06T19:30:00', '2027-03-06T21:00:00']],
  ],
  ['year', ['2027-11-06'], []],
])(
  'the other readings of a %s ambiguity in %j are %j',
  (ambiguity, range, expectedRanges) => {
    expect(getAlternativeTimings(createTiming(range), [ambiguity])).toEqual(
      expectedRanges.map(createTiming),
    );
  },
);

test('an event that ends at midnight becomes one all-day date, and gets its times back', () => {
  const timed = createTiming(['2027-03-06T20:00:00', '2027-03-07T00:00:00']);
  const allDay = toggleAllDay(timed, timed);
  expect(allDay).toEqual(createTiming(['2027-03-06']));
  expect(toggleAllDay(allDay, timed)).toEqual(timed);
});

test.each([
  ['2027-01-25', '2027-01-24T18:00:00'],
  ['2027-01-07T17:00:00', '2027-01-07T17:00:00'],
  ['2027-01-02', '2027-01-19T18:00:00'],
])(
  'an alarm on the evening before follows the new due date %s to %s, never into the past',
  (newDue, expectedAlarm) => {
    const task = {
      due: '2027-01-20',
      remindAt: toInstant(toTimestamp('2027-01-19T18:00:00')),
    };
    expect(getAlarmForDue(task, newDue, TEST_TIME)).toBe(
      toInstant(toTimestamp(expectedAlarm)),
    );
  },
);
