import type { Check, Metric } from './scoreExtraction';

const METRIC_NAMES: Record<Metric, string> = {
  event: 'Event F1',
  task: 'Task F1',
  category: 'Category',
  search: 'Search recall',
  eventTitle: 'Event title',
  eventLocation: 'Event location',
  taskDue: 'Task due date',
};

/** Formats one line for each metric, with the counts behind its score. */
export function formatScores(checks: Check[]): string {
  return Object.entries(METRIC_NAMES)
    .map(([metric, name]) => {
      const results = checks.filter(check => check.metric === metric);
      const missCount = results.filter(({ miss }) => miss).length;
      const hitCount = results.length - missCount;
      // F1 is 2TP / (2TP + FP + FN). The other metrics are plain shares.
      const weightedHits =
        (metric === 'event' || metric === 'task' ? 2 : 1) * hitCount;
      const score =
        results.length > 0
          ? (weightedHits / (weightedHits + missCount)).toFixed(2)
          : ' n/a';
      return `${name.padEnd(16)}${score}  (${hitCount} correct, ${missCount} wrong)`;
    })
    .join('\n');
}
