// What the user does to events and tasks.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { DAY_MS } from '../../../src/domain/dates';
import { createBlankEvent, createBlankTask } from '../../../src/domain/items';
import type { Screenshot } from '../../../src/domain/screenshot';
import {
  addEvent,
  dismissEvent,
  resetEvent,
  saveEvent,
} from '../../../src/store/items/eventThunks';
import {
  completeTask,
  deleteTask,
  removeReminder,
  saveTask,
  setReminder,
} from '../../../src/store/items/taskThunks';
import type { Undo } from '../../../src/store/items/undo';
import type { AppThunk } from '../../../src/store/types';
import type { TestApp } from '../support/TestApp';
import {
  defineUserCommand,
  indexArbitrary,
  pickElement,
  startOperation,
} from './defineCommand';
import { checkInvariants } from './invariants';
import {
  type Decision,
  getItemKey,
  getItemText,
  type Item,
  type Model,
  NO_DECISION,
} from './Model';
import { sendReply, successArbitrary } from './replies';

/** Asserts that the phone has one active entry for an added or reminded item, and none otherwise. */
function checkDeviceEntry({ phone, records }: TestApp, itemId: string) {
  const { calendarEntries, reminders } = phone.getState();
  const titles = [
    ...calendarEntries,
    ...reminders.filter(({ isCompleted }) => !isCompleted),
  ]
    .filter(({ notes }) => notes.endsWith(itemId))
    .map(({ title }) => title);
  const item = records
    .flatMap(({ events, tasks }) => [...events, ...tasks])
    .find(({ id }) => id === itemId);
  const hasEntry = item?.state === 'added' || item?.state === 'reminded';
  assert.equal(
    titles.join(),
    hasEntry ? getItemText(item) : '',
    'The calendar or the reminders differ from a decision',
  );
}

function startDecision(
  app: TestApp,
  model: Model,
  item: Item,
  change: Partial<Decision>,
  thunk: AppThunk<Promise<Undo | null>>,
) {
  const record = model.records.get(item.screenshotId);
  const key = getItemKey(item);
  const [before] = record.decisions.get(key) ?? [NO_DECISION];
  const after = { ...before, ...change };
  const { permissions } = app.state.device;
  // An Undo restores a deleted task before its reminder.
  const partial = before.state === 'deleted' ? [{ ...after, state: null }] : [];
  record.decisions.set(key, [before, after, ...partial]);
  model.undo = null;
  startOperation(app, model, thunk, {
    isModal: true,
    onSuccess(undo) {
      record.decisions.set(key, [after]);
      model.undo = undo && { thunk: undo, item, decision: before };
      const hadAccess = [permissions, app.state.device.permissions].every(
        ({ calendar, reminders }) =>
          calendar === 'granted' && reminders === 'granted',
      );
      const affectsDevice =
        after.state !== before.state ||
        ['added', 'reminded'].includes(after.state);
      if (undo && hadAccess && affectsDevice && record.deletion === 'none')
        checkDeviceEntry(app, item.id);
    },
  });
}

interface ItemAction<Target> {
  getTargets: (record: Screenshot) => Target[];
  /** Undefined for an edit, which changes the text and keeps the state. */
  state?: Decision['state'];
  createThunk: (
    item: Target,
    input: { text: string; day: number },
  ) => AppThunk<Promise<Undo | null>>;
}

const defineItemCommand = <Target extends Item>(
  name: string,
  weight: number,
  { getTargets, state, createThunk }: ItemAction<Target>,
) =>
  defineUserCommand(
    name,
    weight,
    {
      index: indexArbitrary,
      day: fc.constantFrom(10, 20),
      isDoubleTap: fc.boolean(),
      /** Arrives after the user has seen the item, as while its sheet is open. */
      reply: fc.oneof(fc.constant(null), successArbitrary),
    },
    async (app, model, { index, day, isDoubleTap, reply }) => {
      const item = pickElement(app.records.flatMap(getTargets), index);
      if (!item) return;
      if (reply) await sendReply(app, model, reply);
      if (app.process.isKilled) return;
      checkInvariants(app, model);

      const text = model.createUniqueText('Typed');
      const thunk = createThunk(item, { text, day });
      if (state === undefined)
        return startDecision(app, model, item, { text }, thunk);
      startDecision(app, model, item, { state }, async dispatch => {
        const taps = [dispatch(thunk), isDoubleTap ? dispatch(thunk) : null];
        await Promise.allSettled(taps);
        return taps[0];
      });
    },
  );

const getEvents = ({ events }: Screenshot) => events;
const getTasks = ({ tasks }: Screenshot) => tasks;

const editEvent = (event, { text, day }) =>
  saveEvent(event, {
    title: text,
    start: `2027-08-${day}T10:00:00`,
    end: null,
    allDay: false,
    location: null,
    calendarId: event.calendarId,
  });
const editTask = (task, { text, day }) =>
  saveTask(task, { text, due: `2027-08-${day}` });

export const itemCommands = [
  defineItemCommand('add to calendar', 9, {
    getTargets: getEvents,
    state: 'added',
    createThunk: event => async dispatch =>
      (await dispatch(addEvent(event))).undo,
  }),
  defineItemCommand('dismiss event', 3, {
    getTargets: getEvents,
    state: 'dismissed',
    createThunk: dismissEvent,
  }),
  defineItemCommand('reset event', 2, {
    getTargets: getEvents,
    state: null,
    createThunk: resetEvent,
  }),
  defineItemCommand('edit event', 3, {
    getTargets: getEvents,
    createThunk: editEvent,
  }),
  defineItemCommand('create event', 1, {
    getTargets: ({ id }) => [createBlankEvent(id, '2027-08-01T10:00:00')],
    createThunk: editEvent,
  }),
  defineItemCommand('create reminder', 8, {
    getTargets: getTasks,
    state: 'reminded',
    // The alarm lies beyond any sequence, since a fired Android reminder stays in the calendar.
    createThunk: (task, { day }) =>
      setReminder(task, {
        text: task.text,
        alarmAt: Date.UTC(2040, 0) + day * DAY_MS,
      }),
  }),
  defineItemCommand('mark done', 3, {
    getTargets: getTasks,
    state: 'done',
    createThunk: completeTask,
  }),
  defineItemCommand('reopen task', 2, {
    getTargets: getTasks,
    state: null,
    createThunk: removeReminder,
  }),
  defineItemCommand('delete task', 3, {
    getTargets: getTasks,
    state: 'deleted',
    createThunk: deleteTask,
  }),
  defineItemCommand('edit task', 3, {
    getTargets: getTasks,
    createThunk: editTask,
  }),
  defineItemCommand('create task', 1, {
    getTargets: ({ id }) => [createBlankTask(id)],
    createThunk: editTask,
  }),
  defineUserCommand('undo', 8, {}, (app, model) => {
    if (!model.undo) return;
    const { item, decision, thunk } = model.undo;
    startDecision(
      app,
      model,
      item,
      decision,
      thunk as AppThunk<Promise<Undo | null>>,
    );
  }),
];
