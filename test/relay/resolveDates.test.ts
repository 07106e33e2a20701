import { MAX_COUNTS } from '@snapsprig/contract';
import fc from 'fast-check';
import {
  engineOutputSchema,
  WEEKDAYS,
} from '../../relay/src/engines/engineOutput';
import { resolveDates } from '../../relay/src/resolveDates';

/** A Tuesday. */
const CAPTURE_DATE = '2027-01-05';
const DAY_MS = 24 * 60 * 60_000;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function resolveOutput(fields, captureDate = CAPTURE_DATE) {
  const output = engineOutputSchema.parse({
    title: 'Title',
    category: 'other',
    summary: '',
    keyPoints: [],
    events: [],
    tasks: [],
    ...fields,
  });
  return resolveDates(output, `${captureDate}T18:30:00`);
}

const createEvent = fields => ({ title: 'Dinner', allDay: false, ...fields });
const resolveEvent = (fields, captureDate?) =>
  resolveOutput({ events: [createEvent(fields)] }, captureDate).events[0];

describe('year', () => {
  test.each([
    ['a stated past year', CAPTURE_DATE, '2025-06-03', '2025-06-03', []],
    ['a stated distant year', CAPTURE_DATE, '2029-06-03', '2029-06-03', []],
    ['the capture day', CAPTURE_DATE, '--01-05', '2027-01-05', []],
    [
      'an earlier time that day',
      CAPTURE_DATE,
      '--01-05T09:00',
      '2027-01-05T09:00:00',
      [],
    ],
    ['the day before', CAPTURE_DATE, '--01-04', '2028-01-04', ['year']],
    ['six months ahead', CAPTURE_DATE, '--07-05', '2027-07-05', []],
    ['over six months ahead', CAPTURE_DATE, '--07-06', '2027-07-06', ['year']],
    [
      'over six months from a month end',
      '2026-08-31',
      '--03-01',
      '2027-03-01',
      ['year'],
    ],
    ['New Year', '2026-12-31', '--01-01', '2027-01-01', []],
    ['an old screenshot', '2021-05-20', '--06-03', '2021-06-03', []],
    [
      '29 February before a leap year',
      '2027-12-01',
      '--02-29',
      '2028-02-29',
      [],
    ],
    ['29 February after one', '2028-03-01', '--02-29', '2032-02-29', ['year']],
    [
      '29 February across 2100',
      '2096-03-01',
      '--02-29',
      '2104-02-29',
      ['year'],
    ],
  ])('of %s', (_name, captureDate, start, expectedStart, dateAmbiguities) => {
    expect(resolveEvent({ start }, captureDate)).toMatchObject({
      start: expectedStart,
      dateAmbiguities,
    });
  });

  test.each([
    ['confirms a distant date', '--11-20', 'saturday', '2027-11-20', []],
    ['picks last month', '--12-19', 'saturday', '2026-12-19', []],
    ['picks the day before', '--01-04', 'monday', '2027-01-04', []],
    ['picks the year before last', '--06-03', 'tuesday', '2025-06-03', []],
    ['picks a later year', '--06-03', 'saturday', '2028-06-03', ['year']],
    ['confirms 29 February', '--02-29', 'tuesday', '2028-02-29', []],
    ['fits no nearby year', '--06-03', 'friday', '2027-06-03', ['year']],
    ['yields to a stated year', '2027-06-03', 'wednesday', '2027-06-03', []],
  ])(
    'with a weekday that %s',
    (_name, start, weekday, expectedStart, dateAmbiguities) => {
      expect(resolveEvent({ start, weekday })).toMatchObject({
        start: expectedStart,
        dateAmbiguities,
      });
    },
  );
});

describe('range of days', () => {
  test.each([
    [
      'crosses New Year',
      '2026-12-01',
      '--12-28',
      '--01-03',
      '2026-12-28',
      '2027-01-03',
    ],
    [
      'is in progress',
      '2027-01-03',
      '--12-28',
      '--01-03',
      '2026-12-28',
      '2027-01-03',
    ],
    [
      'has ended',
      '2027-01-04',
      '--12-28',
      '--01-03',
      '2027-12-28',
      '2028-01-03',
    ],
    [
      'states only its end year',
      CAPTURE_DATE,
      '--12-28',
      '2026-01-03',
      '2025-12-28',
      '2026-01-03',
    ],
    [
      'states only its start year',
      CAPTURE_DATE,
      '2025-12-28',
      '--01-03',
      '2025-12-28',
      '2026-01-03',
    ],
    [
      'ends on 29 February',
      '2027-12-01',
      '--02-20',
      '--02-29',
      '2028-02-20',
      '2028-02-29',
    ],
    [
      'ends on an impossible day',
      CAPTURE_DATE,
      '--02-20',
      '--02-29',
      '2027-02-20',
      null,
    ],
    [
      'fills a year',
      CAPTURE_DATE,
      '--01-01',
      '2027-12-31',
      '2027-01-01',
      '2027-12-31',
    ],
    ['has one day', CAPTURE_DATE, '--06-03', '--06-03', '2027-06-03', null],
    ['is reversed', CAPTURE_DATE, '--06-05', '--06-03', '2027-06-05', null],
    [
      'is reversed, with an end year',
      CAPTURE_DATE,
      '--06-05',
      '2027-06-03',
      '2027-06-05',
      null,
    ],
  ])(
    'that %s',
    (_name, captureDate, start, end, expectedStart, expectedEnd) => {
      expect(
        resolveEvent({ start, end, allDay: true }, captureDate),
      ).toMatchObject({
        start: expectedStart,
        end: expectedEnd,
      });
    },
  );
});

describe('time', () => {
  test.each([
    ['2027-06-03 09:40', '2027-06-03T09:40:00'],
    ['2027-06-03T09:40:15.000Z', '2027-06-03T09:40:15Z'],
    ['--06-03T15:00-04:00', '2027-06-03T15:00:00-04:00'],
    ['--06-03T15:00+0530', '2027-06-03T15:00:00+05:30'],
    ['--06-03T15:00+02', '2027-06-03T15:00:00+02:00'],
    ['2027-12-31T24:00', '2028-01-01T00:00:00'],
  ])('%s becomes %s', (start, expected) => {
    expect(resolveEvent({ start })).toMatchObject({
      start: expected,
      end: null,
      allDay: false,
    });
  });

  test.each([
    ['--06-03T09:00', 'T10:30', '2027-06-03T10:30:00'],
    ['--12-31T22:00', 'T02:00', '2028-01-01T02:00:00'],
    ['--06-03T22:00', '--06-03T02:00', '2027-06-04T02:00:00'],
    ['--06-03T22:00', 'T24:00', '2027-06-04T00:00:00'],
    ['--06-03T15:00', '--06-07', '2027-06-07T23:59:00'],
    ['--06-03T15:00-04:00', 'T16:00', '2027-06-03T16:00:00-04:00'],
    ['--06-03T00:30+09:00', '--06-02T18:00-07:00', '2027-06-02T18:00:00-07:00'],
    ['--06-03T15:00', 'T15:00', null],
    ['--06-03T15:00', 'T14:00', null],
    ['--06-03T15:00', '--06-03', null],
    ['--06-03T15:00', '--06-31T16:00', null],
  ])('from %s to %s ends at %s', (start, end, expected) => {
    expect(resolveEvent({ start, end }).end).toBe(expected);
  });

  test('a zone stated after a range applies to its start', () => {
    expect(
      resolveEvent({ start: '--06-03T15:00', end: 'T16:00-04:00' }).start,
    ).toBe('2027-06-03T15:00:00-04:00');
  });

  test.each([
    { start: '--06-03T00:00Z', end: '--06-05T23:59Z', allDay: true },
    { start: '--06-03', end: '--06-05', allDay: false },
  ])('%j is all-day and has no time', event => {
    expect(resolveEvent(event)).toMatchObject({
      start: '2027-06-03',
      end: '2027-06-05',
      allDay: true,
    });
  });
});

test.each([
  ['--03-06T19:00', ['date_order', 'meridiem']],
  ['--03-06', ['date_order']],
])(
  '%s keeps only the ambiguities that an engine can know',
  (start, expected) => {
    const dateAmbiguities = ['meridiem', 'dst', 'year', 'date_order'];

    expect(resolveEvent({ start, dateAmbiguities }).dateAmbiguities).toEqual(
      expected,
    );
  },
);

describe('an event without a valid date', () => {
  test.each([
    ['T19:30', null, 'Dinner: 19:30'],
    ['T19:30', 'Dinner at 7:30', 'Dinner at 7:30'],
    ['--02-30T19:00', '30 Feb, 7 pm', 'Dinner: 30 Feb, 7 pm'],
    ['2027-02-29', null, 'Dinner: 2027-02-29'],
    ['--13-01', null, 'Dinner: 13-01'],
    ['--06-03T25:00', null, 'Dinner: 06-03 25:00'],
    ['next week', null, 'Dinner: next week'],
    ['', null, 'Dinner'],
  ])(
    '%j becomes a key point and costs no other event',
    (start, sourceText, expected) => {
      const events = [
        createEvent({ start, sourceText }),
        createEvent({ start: '--06-03' }),
      ];

      expect(
        resolveOutput({ keyPoints: ['Table for 4'], events }),
      ).toMatchObject({
        keyPoints: ['Table for 4', expected],
        events: [{ start: '2027-06-03' }],
      });
    },
  );

  test('is kept once, also when the key points are full', () => {
    const keyPoints = Array.from(
      { length: MAX_COUNTS.keyPoints },
      (_, index) => `Point ${index}`,
    );
    const event = createEvent({ start: 'T19:30' });

    expect(
      resolveOutput({ keyPoints, events: [event, event] }).keyPoints,
    ).toEqual([...keyPoints.slice(0, -1), 'Dinner: 19:30']);
  });
});

test.each([
  [{ due: null }, null, [], []],
  [{ due: '--01-15T17:00' }, '2027-01-15T17:00:00', [], []],
  [{ due: '--12-31' }, '2027-12-31', ['year'], []],
  [{ due: '--12-31', weekday: 'thursday' }, '2026-12-31', [], []],
  [
    { due: 'T17:00', dateAmbiguities: ['meridiem'] },
    null,
    [],
    ['Pay rent: 17:00'],
  ],
  [
    { due: '--04-31', sourceText: 'by 31 April' },
    null,
    [],
    ['Pay rent: by 31 April'],
  ],
])('a task with %j is due %s', (fields, due, dateAmbiguities, keyPoints) => {
  expect(
    resolveOutput({ tasks: [{ text: 'Pay rent', ...fields }] }),
  ).toMatchObject({
    keyPoints,
    tasks: [{ text: 'Pay rent', due, dateAmbiguities }],
  });
});

describe('properties', () => {
  const epochDay = fc.integer({ min: 15_000, max: 30_000 });
  const formatDate = day => new Date(day * DAY_MS).toISOString().slice(0, 10);
  const formatYearless = day => `-${formatDate(day).slice(4)}`;

  test('a year-less range that has not ended is recovered exactly', () => {
    fc.assert(
      fc.property(
        epochDay,
        fc.nat(364),
        fc.integer({ min: 1, max: 300 }),
        (captureDay, daysToEnd, dayCount) => {
          const endDay = captureDay + daysToEnd;
          const startDay = endDay - dayCount;
          const event = {
            start: formatYearless(startDay),
            end: formatYearless(endDay),
          };

          expect(resolveEvent(event, formatDate(captureDay))).toMatchObject({
            start: formatDate(startDay),
            end: formatDate(endDay),
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('a weekday recovers any date within two years of the capture', () => {
    fc.assert(
      fc.property(
        epochDay,
        fc.integer({ min: -730, max: 730 }),
        (captureDay, dayOffset) => {
          const day = captureDay + dayOffset;
          const event = {
            start: formatYearless(day),
            weekday: WEEKDAYS[new Date(day * DAY_MS).getUTCDay()],
          };

          expect(resolveEvent(event, formatDate(captureDay)).start).toBe(
            formatDate(day),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('any start and end yield a key point, or an event that ends after it starts', () => {
    const dateText = fc.stringMatching(
      /^((202[78]|-)-(0[1-3]|1[23])-(0[0-2]|2[89]|3[01]))?(T[0-2][0-5]:[036]0(Z|[+-][01][0-5]:00)?)?$/,
    );

    fc.assert(
      fc.property(dateText, dateText, fc.boolean(), (start, end, allDay) => {
        const { events, keyPoints } = resolveOutput({
          events: [createEvent({ start, end, allDay })],
        });

        expect(events.length + keyPoints.length).toBe(1);
        for (const event of events.filter(({ end }) => end)) {
          expect(Date.parse(event.end)).toBeGreaterThan(
            Date.parse(event.start),
          );
          expect(event.end.includes('T')).toBe(!event.allDay);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
