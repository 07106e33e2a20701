import type { Items } from '../domain/review';

const numberFormat = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a count with a regular English noun: `1 event`, `1,200 events`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present. */
export function joinParts(
  parts: readonly (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats as `3 events, 4 tasks`. */
export function formatItemCounts({ events, tasks }: Items): string {
  const counts = [
    events.length > 0 && formatCount(events.length, 'event'),
    tasks.length > 0 && formatCount(tasks.length, 'task'),
  ];
  return joinParts(counts, ', ') || 'Only summaries to read';
}
