import { getTimeOnDay, toEndTimestamp, toTimestamp } from './dates';
import { isPastTask } from './review';
import type { ExtractedTask } from './screenshot';

export type TaskGroupName =
  'overdue' | 'today' | 'upcoming' | 'undated' | 'past' | 'done';
export type TaskGroups = Record<TaskGroupName, ExtractedTask[]>;

interface GroupedTask {
  task: ExtractedTask;
  /** Zero in the groups that keep the order of their screenshots. */
  deadline: number;
}

export function groupTasks(
  tasks: readonly ExtractedTask[],
  now: number,
): Record<TaskGroupName, GroupedTask[]> {
  const groups: Record<TaskGroupName, GroupedTask[]> = {
    overdue: [],
    today: [],
    upcoming: [],
    undated: [],
    past: [],
    done: [],
  };
  const tomorrow = getTimeOnDay(now, { dayOffset: 1 });

  for (const task of tasks) {
    const addTo = (name: TaskGroupName, deadline = 0) =>
      groups[name].push({ task, deadline });
    const date = task.due ?? (task.state === 'reminded' ? task.remindAt : null);
    if (task.state === 'done') addTo('done');
    else if (isPastTask(task)) addTo('past');
    else if (date === null) addTo('undated');
    else {
      const deadline = toEndTimestamp(date);
      if (deadline <= now) addTo('overdue', deadline);
      else addTo(toTimestamp(date) < tomorrow ? 'today' : 'upcoming', deadline);
    }
  }
  return groups;
}

export function sortByDeadline(tasks: readonly GroupedTask[]): ExtractedTask[] {
  return [...tasks]
    .sort((first, second) => first.deadline - second.deadline)
    .map(({ task }) => task);
}
