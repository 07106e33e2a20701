/** @jest-environment ./test/unit/dates/support/TimeZoneEnvironment.js */
import { toTimestamp } from '../../../src/domain/dates';
import {
  formatCaptureDay,
  formatDateValue,
} from '../../../src/format/formatDates';
import {
  formatStatedTime,
  formatTiming,
} from '../../../src/format/formatEvents';
import { setEnglishLocale } from './support/setEnglishLocale';
import { addDays, describeEachDay, describeEachZone } from './support/zones';

setEnglishLocale();

describeEachZone(({ skippedHour, repeatedHour }) => {
  test.each([
    ['2028-02-29', '2028-01-10', 'Tue, Feb 29'],
    ['2028-02-29', '2027-12-31', 'Tue, Feb 29, 2028'],
    ['2028-02-29', '2028-02-28T23:59:00', 'Tomorrow'],
    ['2028-03-01', '2028-02-28T23:59:00', 'Wed, Mar 1'],
    ['2027-12-31T23:59:00', '2027-12-31', 'Today, 11:59 PM'],
    ['2028-01-01', '2027-12-31T23:59:00', 'Sat, Jan 1, 2028'],
    ['2027-12-31', '2028-01-01', 'Fri, Dec 31, 2027'],
  ])('%s, seen at %s, reads "%s"', (dateValue, now, expected) => {
    expect(formatDateValue(dateValue, toTimestamp(now))).toEqual(expected);
  });

  test.each([skippedHour, repeatedHour])(
    'relative days count calendar days around %s:00',
    hour => {
      const date = hour.slice(0, 10);
      const values = [
        `${addDays(date, -1)}T23:30:00`,
        `${date}T23:30:00`,
        `${addDays(date, 1)}T00:00:00`,
      ];

      expect(
        values.map(value => formatDateValue(value, toTimestamp(date))),
      ).toEqual([
        'Yesterday, 11:30 PM',
        'Today, 11:30 PM',
        'Tomorrow, 12:00 AM',
      ]);
    },
  );

  test('an end in the next year shows its date and year', () => {
    const timing = {
      allDay: false,
      start: '2027-12-31T22:00:00',
      end: '2028-01-01T02:00:00',
    };

    expect(formatTiming(timing, toTimestamp('2027-12-01'))).toEqual(
      'Fri, Dec 31, 10:00 PM – Sat, Jan 1, 2028, 2:00 AM',
    );
  });

  test.each([
    ['2027-12-31T23:00:00-05:00', '11:00 PM UTC−5'],
    ['2028-02-29T09:15:00+05:30', '9:15 AM UTC+5:30'],
    ['2028-02-29T09:15:00Z', '9:15 AM UTC'],
    ['2028-02-29T09:15:00', null],
  ])('the stated time of %s is %s', (start, expected) => {
    expect(formatStatedTime(start)).toEqual(expected);
  });
});

describeEachDay(({ getTimestamp }) => {
  test('a capture is from today only after local midnight', () => {
    const formatCapture = (timestamp: number) =>
      formatCaptureDay(
        new Date(timestamp).toISOString(),
        getTimestamp('23:59'),
      );

    expect(formatCapture(getTimestamp('00:00'))).toEqual('Today');
    expect(formatCapture(getTimestamp('23:59', -1))).not.toEqual('Today');
  });
});
