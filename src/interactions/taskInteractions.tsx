import { showOverlay } from '../components/Overlay/overlayStack';
import { ReminderSheet } from '../components/ReminderSheet/ReminderSheet';
import { TaskSheet } from '../components/TaskSheet/TaskSheet';
import { createBlankTask } from '../domain/items';
import type { ExtractedTask } from '../domain/screenshot';
import { completeTask, reopenTask } from '../store/items/taskThunks';
import { createDecision, type Decision } from './decisions';

export const toggleTask = (task: ExtractedTask) =>
  task.state === 'done'
    ? createDecision(`Reopened: ${task.text}`, reopenTask(task))
    : createDecision(`Done: ${task.text}`, completeTask(task));

export const chooseReminder =
  (task: ExtractedTask): Decision =>
  () =>
    showOverlay(close => <ReminderSheet task={task} close={close} />);

export const editTask =
  (task: ExtractedTask): Decision =>
  () =>
    showOverlay(close => <TaskSheet task={task} close={close} />);

export const composeTask =
  (screenshotId: string): Decision =>
  () =>
    showOverlay(close => (
      <TaskSheet task={createBlankTask(screenshotId)} isNew close={close} />
    ));
