import { createRecord } from '../../support/records';
import { expect, PLATFORMS, test } from './support/fixtures';
import { BILL, createItemRecords, UNDATED_TASK } from './support/records';

const BILL_REMINDER = { title: BILL.text, alarmAt: '2027-01-20T14:00:00.000Z' };
const PRESET_NAME =
  /^(When due|The evening before|In 1 hour|This evening|Tomorrow morning|Pick a time|No time)/;

test('each preset creates a reminder at its time in the chosen list, and Undo deletes it', async ({
  ui,
  phone,
}) => {
  await ui.launchReview([createRecord(0, { tasks: [BILL, UNDATED_TASK] })], {
    settings: { reminderListId: 'errands' },
  });
  await phone.setTime();

  for (const [preset, alarmAt] of [
    ['In 1 hour', '2027-01-07T15:41:00.000Z'],
    ['When due', '2027-01-20T14:00:00.000Z'],
    ['The evening before', '2027-01-19T23:00:00.000Z'],
    ['This evening', '2027-01-07T23:00:00.000Z'],
    ['Tomorrow morning', '2027-01-08T14:00:00.000Z'],
    ['No time', null],
  ] as const) {
    await ui.createReminder(BILL.text, preset);
    await ui.expectReminders([
      { title: BILL.text, alarmAt, listId: 'errands' },
    ]);
    await ui.pressUndo(/reminder/i);
    await ui.expectReminders([]);
  }
  await ui.expectCalendar([]);
});

test('the reminder sheet hides past presets, marks an ambiguous due date, and needs a time on Android', async ({
  ui,
  phone,
}) => {
  await phone.setTime('2027-01-07T19:00:00');
  await ui.launchReview(
    createItemRecords({
      text: 'Send the form',
      due: '2027-01-08',
      dateAmbiguities: ['date_order'],
    }),
    { platform: 'android' },
  );
  await ui.pressButton('Create reminder');
  await expect(ui.getByRole('button', PRESET_NAME)).toHaveText([
    /^When due/,
    /^In 1 hour/,
    /^Tomorrow morning/,
    /^Pick a time/,
  ]);
  await expect(ui.sheet).toContainText('Day and month could be swapped');

  await ui.pressButton('Pick a time');
  await ui.getByRole('radio', /January 7,/).click();
  await expect(ui.sheet).toContainText('Pick a time in the future.');
  await expect(ui.getByRole('button', 'Set')).toBeDisabled();
  await ui.pickDateTime({ time: '9:15 PM' });
  await ui.expectReminders([
    { title: 'Send the form', alarmAt: '2027-01-08T02:15:00.000Z' },
  ]);
});

for (const platform of PLATFORMS) {
  test(`a reminder has the typed text and the notes, and follows edits and deletion on ${platform}`, async ({
    ui,
  }) => {
    const record = createRecord(0, {
      title: 'Electricity',
      summary: 'The January bill.',
      keyPoints: ['Amount: $84.20'],
      tasks: [BILL],
    });
    const notes = `The January bill.\n\n• Amount: $84.20\n\nSnapsprig task ${record.tasks[0]?.id}`;
    await ui.launchLibrary([record], { platform });
    await ui.openDetail('Electricity');
    await ui.pressButton('Create reminder');
    await ui.fillField('Reminder', 'Pay online');
    await ui.pressButton(/^When due/);
    await ui.expectReminders([
      { ...BILL_REMINDER, title: 'Pay online', notes },
    ]);

    await ui.pressButton('Edit task');
    await ui.fillField('Task', 'Pay by phone');
    await ui.pressButton(/^Due:/);
    await ui.getByRole('switch', 'Time').click();
    await ui.pickDateTime({ day: 'January 18', time: '4:30 PM' });
    await ui.pressButton('Save');
    const edited = {
      title: 'Pay by phone',
      alarmAt: '2027-01-18T21:30:00.000Z',
      notes,
    };
    await ui.expectReminders([edited]);

    await ui.pressButton('Edit task');
    await ui.pressButton('Delete task');
    await ui.expectReminders([]);
    await expect(ui.getTask('Pay by phone')).toBeHidden();
    await ui.pressUndo('Deleted');
    await ui.expectReminders([edited]);
    await expect(ui.getTask('Pay by phone')).toBeVisible();
  });
}

test('Mark done completes the iOS reminder, and Undo reopens it', async ({
  ui,
}) => {
  await ui.launchLibrary(createItemRecords(BILL));
  await ui.openDetail(BILL.text);
  await ui.createReminder(BILL.text, 'When due');

  await ui.pressButton('Mark done');
  await ui.expectReminders([{ ...BILL_REMINDER, isCompleted: true }]);
  await ui.pressUndo('Done');
  await ui.expectReminders([{ ...BILL_REMINDER, isCompleted: false }]);
});

test('Mark done deletes the Android reminder event only if it has not fired', async ({
  ui,
  phone,
}) => {
  const firedReminder = {
    title: UNDATED_TASK.text,
    alarmAt: '2027-01-07T23:00:00.000Z',
  };
  await ui.launchLibrary(createItemRecords(BILL, UNDATED_TASK), {
    platform: 'android',
  });
  await ui.openTab('Tasks');
  await ui.createReminder(UNDATED_TASK.text, 'This evening');
  await ui.createReminder(BILL.text, 'When due');
  await ui.expectReminders([firedReminder, BILL_REMINDER]);
  await phone.setTime('2027-01-08T08:00:00');

  await ui.getTaskCheckbox(UNDATED_TASK.text).click();
  await ui.getTaskCheckbox(BILL.text).click();
  await ui.expectReminders([firedReminder]);
  await ui.pressUndo(BILL.text);
  await ui.expectReminders([firedReminder, BILL_REMINDER]);
});
