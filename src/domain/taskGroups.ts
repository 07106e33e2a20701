import { getTimeOnDay, toEndTimestamp, toTimestamp } from './dates';
import { isPastTask } from './review';
import type { ExtractedTask } from './screenshot';

export type TaskGroupName =
  'overdue' | 'today' | 'upcoming' | 'undated' | 'past' | 'done';
export type TaskGroups = Record<TaskGroupName, ExtractedTask[]>;

/** Groups `tasks`. Dated groups are sorted by deadline, and the others keep the given order. */
export function groupTasks(
  tasks: readonly ExtractedTask[],
  now: number,
): TaskGroups {
  const groups: TaskGroups = {
    overdue: [],
    today: [],
    upcoming: [],
    undated: [],
    past: [],
    done: [],
  };
  const datedTasks: { task: ExtractedTask; date: string; deadline: number }[] =
    [];

  for (const task of tasks) {
    const date = task.due ?? (task.state === 'reminded' ? task.remindAt : null);
    if (task.state === 'done') groups.done.push(task);
    else if (isPastTask(task)) groups.past.push(task);
    else if (date === null) groups.undated.push(task);
    else datedTasks.push({ task, date, deadline: toEndTimestamp(date) });
  }

  const tomorrow = getTimeOnDay(now, { dayOffset: 1 });
  datedTasks.sort((first, second) => first.deadline - second.deadline);
  for (const { task, date, deadline } of datedTasks) {
    if (deadline <= now) groups.overdue.push(task);
    else if (toTimestamp(date) < tomorrow) groups.today.push(task);
    else groups.upcoming.push(task);
  }
  return groups;
}
