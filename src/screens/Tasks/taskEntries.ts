import type { SegmentPosition } from '../../components/CardSegment/CardSegment';
import type { ExtractedTask } from '../../domain/screenshot';
import type { TaskGroups } from '../../domain/taskGroups';

export type TaskFilter = 'open' | 'done';

export type TaskEntry = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'past-heading'; tasks: ExtractedTask[]; isExpanded: boolean }
  | ({ kind: 'task'; task: ExtractedTask } & SegmentPosition)
);

const GROUP_TITLES = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  undated: 'No date',
  done: 'Done',
};
const OPEN_GROUP_NAMES = ['overdue', 'today', 'upcoming', 'undated'] as const;

export function countOpenTasks(groups: TaskGroups): number {
  return OPEN_GROUP_NAMES.reduce(
    (count, name) => count + groups[name].length,
    0,
  );
}

function buildRows(
  tasks: readonly ExtractedTask[],
  hasHeading: boolean,
): TaskEntry[] {
  return tasks.map((task, index) => ({
    kind: 'task',
    key: task.id,
    task,
    isFirst: !hasHeading && index === 0,
    isLast: index === tasks.length - 1,
  }));
}

export function buildTaskEntries(
  groups: TaskGroups,
  filter: TaskFilter,
  isPastExpanded: boolean,
): TaskEntry[] {
  const buildGroup = (name: keyof typeof GROUP_TITLES): TaskEntry[] =>
    groups[name].length === 0
      ? []
      : [
          { kind: 'heading', key: name, title: GROUP_TITLES[name] },
          ...buildRows(groups[name], true),
        ];
  if (filter === 'done') return buildGroup('done');

  const entries = OPEN_GROUP_NAMES.flatMap(buildGroup);
  if (groups.past.length > 0)
    entries.push({
      kind: 'past-heading',
      key: 'past',
      tasks: groups.past,
      isExpanded: isPastExpanded,
    });
  return isPastExpanded
    ? entries.concat(buildRows(groups.past, false))
    : entries;
}
