import { type Extraction, foldText } from '@snapsprig/contract';
import type { Label } from './labels';

export type Metric =
  | 'event'
  | 'task'
  | 'category'
  | 'search'
  | 'eventTitle'
  | 'eventLocation'
  | 'taskDue';

/** One comparison of a reply with its label. */
export interface Check {
  metric: Metric;
  /** What was wrong, or null where the reply agrees with the label. */
  miss: string | null;
}

const createCheck = (
  metric: Metric,
  isCorrect: boolean,
  miss: string,
): Check => ({ metric, miss: isCorrect ? null : miss });

const containsAny = (text: string, keywords: string[]) =>
  keywords.some(keyword => foldText(text).includes(foldText(keyword)));

/** Drops the seconds and the offset, since labels give the printed wall time. */
const truncateToMinute = (date: string | null) => date?.slice(0, 16) ?? null;

interface ItemRules<Expected, Actual> {
  isMatch(expected: Expected, actual: Actual): boolean;
  describeExpected(expected: Expected): string;
  describeActual(actual: Actual): string;
  checkDetails(expected: Expected, actual: Actual): Check[];
}

/** Matches labels to items one to one, required labels first. An optional label counts neither way. */
function checkItems<Expected extends { optional: boolean }, Actual>(
  metric: 'event' | 'task',
  labels: Expected[],
  items: Actual[],
  rules: ItemRules<Expected, Actual>,
): Check[] {
  const unmatched = new Set(items);
  const checks = labels
    .toSorted((a, b) => Number(a.optional) - Number(b.optional))
    .flatMap(expected => {
      const actual = [...unmatched].find(item => rules.isMatch(expected, item));
      if (actual) unmatched.delete(actual);
      if (expected.optional) return [];
      return actual
        ? [{ metric, miss: null }, ...rules.checkDetails(expected, actual)]
        : {
            metric,
            miss: `missed ${metric}: ${rules.describeExpected(expected)}`,
          };
    });
  return [
    ...checks,
    ...Array.from(unmatched, actual => ({
      metric,
      miss: `false ${metric}: ${rules.describeActual(actual)}`,
    })),
  ];
}

const checkKeywords = (
  metric: Metric,
  name: string,
  text: string | null,
  keywords: string[],
) =>
  keywords.length === 0
    ? []
    : [
        createCheck(
          metric,
          containsAny(text ?? '', keywords),
          `${name}: ${JSON.stringify(text)}, expected ${keywords.join(' or ')}`,
        ),
      ];

/** Compares a reply with its label. A null `extraction` is a failed request, which misses everything. */
export function scoreExtraction(
  label: Label,
  extraction: Extraction | null,
): Check[] {
  const {
    title,
    category,
    summary,
    keyPoints = [],
    keywords = [],
    events = [],
    tasks = [],
  } = extraction ?? {};
  const searchText = [
    title,
    summary,
    ...keyPoints,
    ...keywords,
    ...events.flatMap(event => [event.title, event.location]),
    ...tasks.map(task => task.text),
  ].join(' ');

  return [
    ...checkItems('event', label.events, events, {
      isMatch: (expected, actual) =>
        truncateToMinute(expected.start) === truncateToMinute(actual.start),
      describeExpected: ({ start, titleKeywords }) =>
        `${start} ${titleKeywords.join(' or ')}`.trim(),
      describeActual: event => `${event.start} "${event.title}"`,
      checkDetails: (expected, actual) => [
        ...checkKeywords(
          'eventTitle',
          'event title',
          actual.title,
          expected.titleKeywords,
        ),
        ...checkKeywords(
          'eventLocation',
          'event location',
          actual.location,
          expected.locationKeywords,
        ),
      ],
    }),
    ...checkItems('task', label.tasks, tasks, {
      isMatch: (expected, actual) =>
        containsAny(actual.text, expected.keywords),
      describeExpected: expected => expected.keywords.join(' or '),
      describeActual: ({ text }) => `"${text}"`,
      checkDetails: (expected, { text, due }) => [
        createCheck(
          'taskDue',
          truncateToMinute(expected.due) === truncateToMinute(due),
          `due date of "${text}": ${due}, expected ${expected.due}`,
        ),
      ],
    }),
    createCheck(
      'category',
      label.categories.some(expected => expected === category),
      `category: ${category ?? 'none'}, expected ${label.categories.join(' or ')}`,
    ),
    ...label.searchTerms.map(term =>
      createCheck(
        'search',
        containsAny(searchText, [term]),
        `search term not found: ${term}`,
      ),
    ),
  ];
}
