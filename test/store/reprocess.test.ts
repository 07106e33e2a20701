import { createBlankTask } from '../../src/domain/items';
import { addEvent, dismissEvent } from '../../src/store/items/eventThunks';
import {
  completeTask,
  deleteTask,
  saveTask,
  setReminder,
} from '../../src/store/items/taskThunks';
import { setCategory } from '../../src/store/library/saveScreenshots';
import { markReviewed } from '../../src/store/review/reviewThunks';
import { createRecord } from '../support/records';
import { advanceTime, flushPromises } from './support/fakeTimers';
import { createSuccess, TestApp } from './support/TestApp';

const FLIGHT = { title: 'Flight', start: '2027-06-03T09:40:00', allDay: false };
const DINNER = { title: 'Dinner', start: '2027-06-03T19:00:00', allDay: false };

/** Launches with a record of `reply`, and starts its re-process. */
async function startReprocess(reply) {
  const record = createRecord(0, reply);
  const app = await TestApp.launch({ records: [record] });
  await app.processPhotos(0);
  return { app, record };
}

test('keeps decisions, edits, additions and deletions, and offers only what is new', async () => {
  const reply = {
    events: [FLIGHT, DINNER],
    tasks: [{ text: 'Pack' }, { text: 'Check in' }, { text: 'Book a taxi' }],
  };
  const { app, record } = await startReprocess(reply);
  for (const thunk of [
    setCategory(record.id, 'travel'),
    addEvent(record.events[0]),
    dismissEvent(record.events[1]),
    completeTask(record.tasks[0]),
    saveTask(record.tasks[1], { text: 'Choose seats', due: null }),
    deleteTask(record.tasks[2]),
    saveTask(createBlankTask(record.id), { text: 'Water plants', due: null }),
  ])
    await app.runThunk(thunk);
  await app.relaunch();
  await app.sendReply(
    createSuccess({
      ...reply,
      title: 'New title',
      tasks: [...reply.tasks, { text: 'Buy euros' }],
    }),
  );

  expect(app.records[0]).toMatchObject({
    title: 'New title',
    category: 'travel',
    events: [{ state: 'added' }, { state: 'dismissed' }],
    tasks: [
      { text: 'Pack', state: 'done' },
      { text: 'Choose seats' },
      { text: 'Water plants' },
      { text: 'Buy euros' },
    ],
  });
  expect(app.freeUsed).toBe(1);
});

test('keeps the old result when it fails', async () => {
  const { app, record } = await startReprocess({ events: [FLIGHT] });
  await app.sendReply({ kind: 'malformed' });
  await advanceTime(1000);
  await app.sendReply({ kind: 'malformed' });
  expect(app.records[0]).toMatchObject({
    status: 'done',
    summary: record.summary,
    events: record.events,
  });
  expect(app.freeUsed).toBe(0);
});

test.each([
  ['repeats', { events: [FLIGHT], tasks: [{ text: 'Pack' }] }],
  ['drops', {}],
])(
  'honors a sheet that was opened before a result that %s its item',
  async (_name, reply) => {
    const { app, record } = await startReprocess({
      events: [FLIGHT],
      tasks: [{ text: 'Pack' }],
    });
    await app.sendReply(createSuccess(reply));
    await app.runThunk(addEvent(record.events[0]));
    await app.runThunk(
      setReminder(record.tasks[0], { text: 'Pack', alarmAt: null }),
    );
    expect(app.records[0]).toMatchObject({
      events: [{ state: 'added' }],
      tasks: [{ state: 'reminded' }],
    });
    expect(app.phone.getState()).toMatchObject({
      calendarEntries: [{ title: 'Flight' }],
      reminders: [{ title: 'Pack' }],
    });
  },
);

test('does not offer again a task whose reminder was being created when the result arrived', async () => {
  const reply = { tasks: [{ text: 'Pack' }] };
  const { app, record } = await startReprocess(reply);
  app.process.holdCall('permissions.getStatus');
  await app.startThunk(
    setReminder(record.tasks[0], { text: 'Pack', alarmAt: null }),
  );
  await app.sendReply(createSuccess(reply));
  app.process.releaseCalls();
  await flushPromises();
  expect(app.records[0]).toMatchObject({
    tasks: [{ state: 'reminded' }],
    deletedTaskOrigins: [],
  });
});

test('remembers the deletion of a task that a result dropped while its sheet was open', async () => {
  const reply = { tasks: [{ text: 'Pack' }] };
  const { app, record } = await startReprocess(reply);
  await app.sendReply();
  await app.runThunk(deleteTask(record.tasks[0]));
  await app.processPhotos(0);
  await app.sendReply(createSuccess(reply));
  expect(app.records[0].tasks).toEqual([]);
});

test('leaves its new task in Review when an earlier decision is undone', async () => {
  const { app, record } = await startReprocess({ tasks: [{ text: 'Pack' }] });
  await app.runThunk(markReviewed([record]));
  const undo = await app.runThunk(completeTask(record.tasks[0]));
  await advanceTime(1000);
  await app.sendReply(createSuccess({ tasks: [{ text: 'Buy euros' }] }));
  await app.runThunk(undo);
  expect(app.records[0].reviewedAt).toBeNull();
});

test('does not hide an open task behind a similar one that is done', async () => {
  const gasBill = { text: 'Pay the gas bill' };
  const { app, record } = await startReprocess({
    tasks: [{ text: 'Pay the water bill' }, gasBill],
  });
  await app.runThunk(completeTask(record.tasks[0]));
  await app.sendReply(createSuccess({ tasks: [gasBill] }));
  expect(app.records[0].tasks).toMatchObject([
    { state: 'done' },
    { ...gasBill, state: 'open' },
  ]);
});

test('tells tasks with the same text apart by their due dates', async () => {
  const [february, march] = ['2027-02-01', '2027-03-01'].map(due => ({
    text: 'Pay rent',
    due,
  }));
  const { app, record } = await startReprocess({ tasks: [february, march] });
  await app.runThunk(completeTask(record.tasks[1]));
  await app.sendReply(createSuccess({ tasks: [february, march] }));
  expect(app.records[0].tasks).toMatchObject([
    { ...march, state: 'done' },
    { ...february, state: 'open' },
  ]);
});
