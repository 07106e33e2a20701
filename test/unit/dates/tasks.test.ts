/** @jest-environment ./test/unit/dates/support/TimeZoneEnvironment.js */
import { toInstant } from '../../../src/domain/dates';
import { getReminderPresets } from '../../../src/domain/reminderPresets';
import { selectTaskGroups } from '../../../src/store/items/itemSelectors';
import { saveTask, setReminder } from '../../../src/store/items/taskThunks';
import { launchStore } from './support/launchStore';
import { addDays, describeEachDay } from './support/zones';

const text = 'Pay the bill';

describeEachDay(({ date, getTimestamp }) => {
  test('reminder presets keep their wall times', () => {
    expect(
      getReminderPresets(addDays(date, 1), getTimestamp('12:00', -1)),
    ).toEqual([
      { name: 'when-due', alarmAt: getTimestamp('09:00', 1) },
      { name: 'evening-before', alarmAt: getTimestamp('18:00') },
      { name: 'in-one-hour', alarmAt: getTimestamp('13:00', -1) },
      { name: 'this-evening', alarmAt: getTimestamp('18:00', -1) },
      { name: 'tomorrow-morning', alarmAt: getTimestamp('09:00') },
    ]);
  });

  test('a date-only task is due today from local midnight to local midnight', () => {
    const { resumeAt } = launchStore({ tasks: [{ text, due: date }] });

    for (const [timestamp, groupName] of [
      [getTimestamp('23:59', -1), 'upcoming'],
      [getTimestamp('00:00'), 'today'],
      [getTimestamp('23:59'), 'today'],
      [getTimestamp('00:00', 1), 'overdue'],
    ] as const)
      expect(selectTaskGroups(resumeAt(timestamp))).toMatchObject({
        [groupName]: [{ due: date }],
      });
  });

  test('a reminder follows its due date to 09:00 on the day', async () => {
    const { store, phone, getRecord } = launchStore({
      tasks: [{ text, due: addDays(date, -1) }],
    });
    const [task] = getRecord().tasks;
    await store.dispatch(
      setReminder(task, { text, alarmAt: getTimestamp('09:00', -1) }),
    );
    await store.dispatch(saveTask(task, { text, due: date }));

    expect(phone.getState().reminders).toMatchObject([
      { alarmAt: toInstant(getTimestamp('09:00')) },
    ]);
  });
});
