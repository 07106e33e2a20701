import { toInstant, toTimestamp } from '../../domain/dates';
import type { TaskFields } from '../../domain/itemForms';
import { getAlarmForDue } from '../../domain/reminderPresets';
import { type ExtractedTask, getOrigins } from '../../domain/screenshot';
import { selectScreenshot } from '../library/librarySelectors';
import { updateScreenshot } from '../library/saveScreenshots';
import type { AppAsyncThunk } from '../types';
import { changeItem } from './changeItem';
import { taskKind } from './taskKind';
import type { Undo } from './undo';

const setTaskState = (task: ExtractedTask, state: ExtractedTask['state']) =>
  changeItem(taskKind, task, stored => {
    const current = stored ?? task;
    return current.state === state ? stored : { ...current, state };
  });

export const completeTask = (task: ExtractedTask) => setTaskState(task, 'done');

export const removeReminder = (task: ExtractedTask) =>
  setTaskState(task, 'open');

/** Reopens a done task, with its reminder if the alarm is still ahead. */
export const reopenTask =
  (task: ExtractedTask): AppAsyncThunk<Undo | null> =>
  (dispatch, _getState, { clock }) => {
    const isAlarmAhead =
      task.remindAt === null || toTimestamp(task.remindAt) > clock.now();
    return dispatch(
      setTaskState(
        task,
        task.reminderId !== null && isAlarmAhead ? 'reminded' : 'open',
      ),
    );
  };

/** Creates the reminder of `task`, or changes the one that it has. */
export const setReminder = (
  task: ExtractedTask,
  { text, alarmAt }: { text: string; alarmAt: number | null },
) =>
  changeItem(taskKind, task, stored => {
    const remindAt = alarmAt === null ? null : toInstant(alarmAt);
    const current = stored ?? task;
    if (
      current.state === 'reminded' &&
      current.remindAt === remindAt &&
      current.text === text
    )
      return stored;
    return {
      ...current,
      text,
      remindAt,
      state: 'reminded' as const,
      editedByUser: current.editedByUser || current.text !== text,
    };
  });

/** Saves the fields that the user confirmed, creating the task if it is new. */
export const saveTask =
  (task: ExtractedTask, fields: TaskFields): AppAsyncThunk<Undo | null> =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      changeItem(taskKind, task, stored => ({
        ...(stored ?? task),
        ...fields,
        ...(stored?.state === 'reminded' && {
          remindAt: getAlarmForDue(stored, fields.due, clock.now()),
        }),
        ...(fields.due !== task.due && { dateAmbiguities: [] }),
        editedByUser: true,
        isStale: false,
      })),
    );

/** Deletes `task` for good, also if a re-process dropped it while the user was deciding. */
export const deleteTask =
  (task: ExtractedTask): AppAsyncThunk<Undo | null> =>
  async (dispatch, getState) => {
    const screenshot = selectScreenshot(getState(), task.screenshotId);
    if (screenshot?.tasks.some(({ id }) => id === task.id))
      return dispatch(changeItem(taskKind, task, () => null));

    dispatch(
      updateScreenshot(task.screenshotId, ({ deletedTaskOrigins }) => ({
        deletedTaskOrigins: [
          ...new Set([...deletedTaskOrigins, ...getOrigins([task])]),
        ],
      })),
    );
    return null;
  };
