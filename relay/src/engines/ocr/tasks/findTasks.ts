import { uniqBy } from 'es-toolkit';
import type { EngineTask } from '../../engineOutput';
import type { Page, Passage } from '../interpretation/Page';
import { TASK_BUTTONS } from '../vocabulary/tasks';
import { createTask, getTaskWording } from './createTask';
import type { ListItem } from './findListItems';
import { findProseTasks, type TaskContext } from './findProseTasks';

/** Collects the tasks of a page from its list items, its other `passages` and its buttons. */
export function findTasks(
  listItems: ListItem[],
  passages: Passage[],
  page: Page,
  context: TaskContext,
): EngineTask[] {
  const tasks = [
    ...listItems.map(({ item, dates, dayHeadings }) =>
      createTask(getTaskWording(item), [item, ...dates, ...dayHeadings], page),
    ),
    ...findProseTasks(passages, page, context),
    ...page.buttons
      .filter(({ text }) => TASK_BUTTONS.exactly.test(text))
      .map(({ text }) => createTask(text, [{ text, mentions: [] }], page)),
  ];
  // A detail page states its task in one place and the due date in another.
  const addDueDate = (task: EngineTask) =>
    task.due
      ? task
      : (tasks.find(({ text, due }) => due && text === task.text) ?? task);
  return uniqBy(tasks.map(addDueDate), ({ text, due }) => `${due} ${text}`);
}
