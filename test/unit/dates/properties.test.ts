/** @jest-environment ./test/unit/dates/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import {
  countDaysBetween,
  toLocalDate,
  toTimestamp,
} from '../../../src/domain/dates';
import {
  getEventRange,
  normalizeTiming,
  pinToDeviceZone,
} from '../../../src/domain/eventTiming';
import { moveStart } from '../../../src/domain/itemForms';
import { addDays, describeEachZone } from './support/zones';

fc.configureGlobal({ seed: 20270107, numRuns: 500 });

describeEachZone(({ timeZone, days }) => {
  const dates = fc.constantFrom(
    ...days.flatMap(([date]) => [addDays(date, -1), date]),
  );
  // Half of the times lie in the first four hours of the day, in which the clocks change.
  const times = fc
    .oneof(fc.nat(15), fc.nat(95))
    .map(quarterHours =>
      new Date(quarterHours * 900_000).toISOString().slice(10, 19),
    );
  const suffixes = fc.oneof(
    times,
    fc.constant(''),
    fc
      .tuple(times, fc.constantFrom('Z', '-05:00', '+05:30'))
      .map(parts => parts.join('')),
  );
  const timings = fc
    .tuple(
      dates,
      suffixes,
      fc.option(suffixes),
      fc.integer({ min: -1, max: 1 }),
    )
    .map(([date, startSuffix, endSuffix, dayOffset]) => ({
      allDay: false,
      start: date + startSuffix,
      end: endSuffix === null ? null : addDays(date, dayOffset) + endSuffix,
    }));

  test('dates and the days between them survive the conversion to timestamps', () => {
    fc.assert(
      fc.property(
        dates,
        times,
        fc.integer({ min: -400, max: 400 }),
        (date, time, dayCount) => {
          const otherDate = addDays(date, dayCount);
          expect(toLocalDate(toTimestamp(otherDate))).toBe(otherDate);
          expect(
            countDaysBetween(toTimestamp(date + time), toTimestamp(otherDate)),
          ).toBe(dayCount);
        },
      ),
    );
  });

  test('a detected event always ends after its start', () => {
    fc.assert(
      fc.property(timings, timing => {
        const { start, end } = getEventRange(normalizeTiming(timing));
        expect(end).toBeGreaterThan(start);
      }),
    );
  });

  test('an added timed event keeps its instants in any other zone', () => {
    fc.assert(
      fc.property(timings, detected => {
        setTimeZone(timeZone);
        const timing = normalizeTiming(detected);
        fc.pre(!timing.allDay);
        const range = getEventRange(timing);
        const pinned = pinToDeviceZone(timing);
        setTimeZone('Asia/Kolkata');
        expect(getEventRange(pinned)).toEqual(range);
      }),
      { numRuns: 100 },
    );
  });

  test('moving the start of a timed event keeps its duration', () => {
    const timing = {
      allDay: false,
      start: '2027-06-03T10:00:00',
      end: '2027-06-03T10:45:00',
    };
    fc.assert(
      fc.property(dates, times, (date, time) => {
        const { start, end } = getEventRange(moveStart(timing, date + time));
        expect((end - start) / 60_000).toBe(45);
      }),
    );
  });
});
