declare global {
  /** Defined by `TimeZoneEnvironment`. */
  function setTimeZone(timeZone: string): void;
}

// Each day has the UTC offsets at its first midnight and at its noon.
const ZONES = [
  {
    timeZone: 'Pacific/Auckland',
    skippedHour: '2027-09-26T02',
    repeatedHour: '2027-04-04T02',
    days: [
      ['2027-09-26', '+12:00', '+13:00'],
      ['2027-04-04', '+13:00', '+12:00'],
      ['2028-02-29', '+13:00', '+13:00'],
      ['2027-12-31', '+13:00', '+13:00'],
    ],
  },
  {
    timeZone: 'America/Los_Angeles',
    skippedHour: '2027-03-14T02',
    repeatedHour: '2027-11-07T01',
    days: [
      ['2027-03-14', '-08:00', '-07:00'],
      ['2027-11-07', '-07:00', '-08:00'],
      ['2028-02-29', '-08:00', '-08:00'],
      ['2027-12-31', '-08:00', '-08:00'],
    ],
  },
] as const;

type Zone = (typeof ZONES)[number];

/** Adds calendar days to a `YYYY-MM-DD` date, independently of the device zone. */
export function addDays(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * 86_400_000)
    .toISOString()
    .slice(0, 10);
}

function createDay([date, offsetBefore, offsetAfter]: Zone['days'][number]) {
  return {
    date,
    /** Returns the timestamp of `time` (`HH:mm`), `dayOffset` days after `date`. */
    getTimestamp(time: string, dayOffset = 0) {
      const isBeforeChange =
        dayOffset < 0 || (dayOffset === 0 && time < '02:00');
      return Date.parse(
        `${addDays(date, dayOffset)}T${time}${isBeforeChange ? offsetBefore : offsetAfter}`,
      );
    },
  };
}

export function describeEachZone(defineTests: (zone: Zone) => void) {
  describe.each(ZONES)('in $timeZone', zone => {
    beforeEach(() => setTimeZone(zone.timeZone));
    defineTests(zone);
  });
}

/** Repeats tests in each zone on both daylight-saving changes, 29 February and 31 December. */
export function describeEachDay(
  defineTests: (day: ReturnType<typeof createDay>) => void,
) {
  describeEachZone(({ days }) =>
    describe.each(days.map(createDay))('on $date', defineTests),
  );
}
