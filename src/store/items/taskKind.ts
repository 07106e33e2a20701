import { buildReminderDetails } from '../../domain/entryDetails';
import { rethrowAs } from '../../domain/OperationError';
import { type ExtractedTask, getOrigins } from '../../domain/screenshot';
import { selectPermissions } from '../device/deviceSlice';
import { requirePermission } from '../device/deviceThunks';
import type { AppAsyncThunk } from '../types';
import type { DeviceChange, ItemKind } from './changeItem';
import { resolveDestinations } from './destinations';

const detachTask = (task: ExtractedTask): ExtractedTask => ({
  ...task,
  state: 'open',
  reminderId: null,
  remindAt: null,
});

/** Returns the id of the reminder that the app wrote for `task`, also if it was never stored. */
const findOwnReminderId =
  (task: ExtractedTask): AppAsyncThunk<string | null> =>
  async (dispatch, _getState, { reminders }) => {
    await dispatch(requirePermission('reminders'));
    return task.reminderId ?? reminders.findReminderId(task.id, task.remindAt);
  };

const writeReminder =
  (
    { screenshot, before, saveIntent }: DeviceChange<ExtractedTask>,
    after: ExtractedTask,
  ): AppAsyncThunk<ExtractedTask> =>
  async (dispatch, _getState, { reminders }) => {
    const details = buildReminderDetails(after, screenshot);
    // `editedByUser` keeps the task, and so its id, through a re-process before the write is repeated.
    const intent = { remindAt: after.remindAt, editedByUser: true };

    const reminderId = await dispatch(findOwnReminderId(before));
    if (reminderId !== null) {
      saveIntent({ reminderId });
      if (await reminders.updateReminder(reminderId, details))
        return { ...after, reminderId };
    }

    const { target: list } = await dispatch(resolveDestinations('reminders'));
    saveIntent({ ...intent, reminderId: null });
    return {
      ...after,
      reminderId: await reminders.createReminder(list.id, details),
    };
  };

/** Completes the reminder of a task that is done, and deletes that of an open or deleted task. */
const completeOrDeleteReminder =
  ({
    before,
    after,
  }: DeviceChange<ExtractedTask>): AppAsyncThunk<ExtractedTask | null> =>
  async (dispatch, _getState, { reminders }) => {
    const reminderId = await dispatch(findOwnReminderId(before));
    if (after?.state === 'done') {
      if (reminderId !== null) await reminders.completeReminder(reminderId);
      return { ...after, reminderId };
    }
    if (reminderId !== null) await reminders.deleteReminder(reminderId);
    return after && detachTask(after);
  };

export const taskKind: ItemKind<ExtractedTask> = {
  getItems: ({ tasks }) => tasks,
  setItems(screenshot, tasks) {
    const presentOrigins = new Set(getOrigins(tasks));
    const deletedTasks = screenshot.tasks.filter(
      ({ id }) => !tasks.some(task => task.id === id),
    );
    const knownOrigins = [
      ...screenshot.deletedTaskOrigins,
      ...getOrigins(deletedTasks),
    ];
    return {
      ...screenshot,
      tasks,
      deletedTaskOrigins: knownOrigins.filter(
        origin => !presentOrigins.has(origin),
      ),
    };
  },
  detachItem: detachTask,
  syncDevice: change => async (dispatch, getState) => {
    const { before, after } = change;
    if (after?.state === 'reminded')
      return dispatch(writeReminder(change, after)).catch(
        rethrowAs('reminders'),
      );

    // Every intent sets `editedByUser`, whereas `remindAt` stays null for a reminder without a time.
    const hasUnconfirmedWrite =
      before.editedByUser &&
      selectPermissions(getState()).reminders === 'granted';
    const hasReminder = before.reminderId !== null || hasUnconfirmedWrite;
    if (!hasReminder || after?.state === before.state) return after;
    return dispatch(completeOrDeleteReminder(change)).catch(
      rethrowAs('reminders'),
    );
  },
};
