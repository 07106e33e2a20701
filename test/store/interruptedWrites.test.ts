import { DAY_MS } from '../../src/domain/dates';
import { addEvent, dismissEvent } from '../../src/store/items/eventThunks';
import { deleteTask, setReminder } from '../../src/store/items/taskThunks';
import { createRecord, TEST_TIME } from '../support/records';
import { TestApp } from './support/TestApp';

const record = createRecord(0, {
  events: [{ title: 'Flight', start: '2027-06-03T09:40:00', allDay: false }],
  tasks: [{ text: 'Pack' }],
});
const [event] = record.events;
const [task] = record.tasks;
const createReminder = alarmAt => setReminder(task, { text: 'Pack', alarmAt });

function countEntries({ phone }: TestApp) {
  const { calendarEntries, reminders } = phone.getState();
  return calendarEntries.length + reminders.length;
}

describe.each([
  ['a calendar entry', 'ios', addEvent(event), dismissEvent(event)],
  [
    'an iOS reminder',
    'ios',
    createReminder(TEST_TIME + DAY_MS),
    deleteTask(task),
  ],
  [
    'an iOS reminder without a time',
    'ios',
    createReminder(null),
    deleteTask(task),
  ],
  [
    'an Android reminder',
    'android',
    createReminder(TEST_TIME + DAY_MS),
    deleteTask(task),
  ],
])(
  '%s written just before a kill',
  (_name, platform, writeThunk, discardThunk) => {
    let app: TestApp;

    beforeEach(async () => {
      app = await TestApp.launch({ platform, records: [record] });
      app.process.killAfterWrites(2);
      await app.startThunk(writeThunk);
      await app.relaunch();
      expect(countEntries(app)).toBe(1);
      expect(app.records[0]).toMatchObject({
        events: [{ state: 'pending' }],
        tasks: [{ state: 'open' }],
      });
    });

    test('is not doubled by a repeat', async () => {
      await app.runThunk(writeThunk);
      expect(countEntries(app)).toBe(1);
    });

    test('is removed when its item is discarded', async () => {
      await app.runThunk(discardThunk);
      expect(countEntries(app)).toBe(0);
    });
  },
);
