import { createRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import {
  BILL,
  CONCERT,
  DENTIST,
  DENTIST_ENTRY,
  UNDATED_TASK,
} from './support/records';

test('every decision can be reversed from Detail after a relaunch', async ({
  ui,
  phone,
}) => {
  await ui.launchReview([
    createRecord(0, {
      title: 'Plans',
      events: [DENTIST, CONCERT],
      tasks: [BILL, UNDATED_TASK],
    }),
  ]);
  await ui.pressAdd('Dentist');
  await ui.pressButton('Dismiss', ui.getEvent('Concert'));
  await ui.createReminder(BILL.text, 'When due');
  await ui.getTaskCheckbox(UNDATED_TASK.text).click();
  await ui.expectReviewCount(0);

  await phone.launch();
  await ui.expectCalendar([DENTIST_ENTRY]);
  await ui.expectReminders([{ alarmAt: '2027-01-20T14:00:00.000Z' }]);
  await ui.openDetail('Plans');
  await ui.pressButton('Remove', ui.getEvent('Dentist'));
  await ui.pressButton('Restore', ui.getEvent('Concert'));
  await ui.pressButton('Change reminder');
  await ui.pressButton('Remove reminder');
  await ui.pressButton('Reopen');

  await expect(ui.getByRole('button', 'Add to calendar')).toHaveCount(2);
  await expect(ui.getByRole('button', 'Create reminder')).toHaveCount(2);
  await ui.expectCalendar([]);
  await ui.expectReminders([]);
  await ui.pressButton('Back');
  await ui.expectReviewCount(1);
});

test('Detail copies a key point, and keeps an edited category and a new task', async ({
  ui,
  phone,
}) => {
  await ui.launchLibrary([
    createRecord(0, {
      title: 'Hotel',
      keyPoints: ['Check-in from 3 PM', 'Booking HX-2291'],
    }),
  ]);
  await ui.openDetail('Hotel');
  await ui.pressButton('Copy: Booking HX-2291');
  await expect
    .poll(() => phone.getField('clipboardText'))
    .toBe('Booking HX-2291');

  await ui.pressButton('Category: Note');
  await ui.getByRole('radio', 'Travel').click();

  await ui.pressButton('New task');
  await ui.pressButton('Save');
  await expect(ui.getAlert('Enter what needs doing.')).toBeVisible();
  await ui.fillField('Task', 'Ask for a cot');
  await ui.pressButton('Due: No due date');
  await ui.pickDateTime({ day: 'January 12' });
  await ui.pressButton('Save');
  await expect(ui.getTask('Ask for a cot')).toBeVisible();

  await phone.launch();
  await ui.openDetail('Hotel');
  await expect(ui.getByRole('button', 'Category: Travel')).toBeVisible();
  await expect(ui.getTask('Ask for a cot')).toContainText('Due Tue, Jan 12');
  expect((await phone.getField('keychain'))?.freeUsed ?? 0).toBe(0);
});
