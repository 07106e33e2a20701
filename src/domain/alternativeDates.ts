import type { DateAmbiguity } from '@snapsprig/contract';

const padNumber = (value: number) => String(value).padStart(2, '0');

/** Returns the other readings of `dateValue` that its `ambiguities` allow. */
export function getAlternativeDates(
  dateValue: string,
  ambiguities: readonly DateAmbiguity[],
): string[] {
  const readings: Partial<Record<DateAmbiguity, string>> = {
    date_order: dateValue.replace(/^(\d{4})-(\d\d)-(0\d|1[0-2])/, '$1-$3-$2'),
    meridiem: dateValue.replace(
      /T(\d\d)/,
      (_match, hour: string) => `T${padNumber((Number(hour) + 12) % 24)}`,
    ),
  };
  return ambiguities
    .map(ambiguity => readings[ambiguity] ?? dateValue)
    .filter(reading => reading !== dateValue);
}
