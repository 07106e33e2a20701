/** @jest-environment ./test/unit/dates/support/TimeZoneEnvironment.js */
import { isSkippedOrRepeated } from '../../../src/domain/dates';
import { createEvent, createRecord } from '../../support/records';
import { launchStore } from './support/launchStore';
import { describeEachZone } from './support/zones';

describeEachZone(({ skippedHour, repeatedHour }) => {
  test('only the skipped hour and the repeated hour of a year are ambiguous', () => {
    const halfHours = Array.from({ length: 365 * 48 }, (_, index) =>
      new Date(Date.UTC(2027, 0, 1, 0, 30 * index)).toISOString().slice(0, 19),
    );

    expect(halfHours.filter(isSkippedOrRepeated)).toEqual(
      [skippedHour, repeatedHour]
        .sort()
        .flatMap(hour => [`${hour}:00:00`, `${hour}:30:00`]),
    );
  });

  describe.each([`${skippedHour}:30:00`, `${repeatedHour}:30:00`])(
    'at %s',
    wallTime => {
      test('a start, an end or a due time is marked, unless it states its zone', () => {
        const { events, tasks } = createRecord(0, {
          events: [
            createEvent('Start', wallTime),
            createEvent('End', `${wallTime.slice(0, 10)}T00:00:00`, {
              end: wallTime,
            }),
            createEvent('Stated zone', `${wallTime}-05:00`),
          ],
          tasks: [{ text: 'Submit', due: wallTime, dateAmbiguities: ['year'] }],
        });

        expect([...events, ...tasks].map(item => item.dateAmbiguities)).toEqual(
          [['dst'], ['dst'], [], ['year', 'dst']],
        );
      });

      test('an event without an end lasts exactly one hour', async () => {
        const [{ start, end }] = await launchStore({
          events: [createEvent('Launch', wallTime)],
        }).addAllEvents();

        expect(Date.parse(end) - Date.parse(start)).toBe(3_600_000);
      });
    },
  );
});
