import { createRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { BILL, UNDATED_TASK } from './support/records';

test('Tasks groups every task by due date, filters by state, and leads to the screenshot', async ({
  ui,
  phone,
}) => {
  await ui.launchLibrary([
    createRecord(0, {
      title: 'Moving checklist',
      tasks: [UNDATED_TASK, BILL, { text: 'Book the van', due: '2027-01-07' }],
    }),
    createRecord(1, {
      title: 'School newsletter',
      tasks: [
        { text: 'Pack lunch', due: '2027-01-08' },
        { text: 'Sign the form', due: '2027-01-07T08:00:00' },
      ],
    }),
  ]);
  await ui.openTab('Tasks');
  const rows = ui
    .getByRole('heading', /^(Overdue|Today|Upcoming|No date)$/i)
    .or(ui.getByRole('group', /^Task:/));
  const laterRows = [
    'Task: Pay the bill',
    'No date',
    'Task: Call the landlord',
  ];
  await ui.expectOrder(rows, [
    'Overdue',
    'Task: Sign the form',
    'Today',
    'Task: Book the van',
    'Upcoming',
    'Task: Pack lunch',
    ...laterRows,
  ]);

  await ui.getTaskCheckbox('Book the van').click();
  await ui.pressUndo('Book the van');
  await ui.getTaskCheckbox('Sign the form').click();
  await ui.getByRole('radio', 'Done 1').click();
  await ui.expectOrder(rows, ['Task: Sign the form']);
  await expect(ui.getTaskCheckbox('Sign the form')).toBeChecked();

  await ui.getByRole('radio', 'Open 4').click();
  await phone.setTime('2027-01-08T00:01:00');
  await phone.changeOutsideApp();
  await ui.expectOrder(rows, [
    'Overdue',
    'Task: Book the van',
    'Today',
    'Task: Pack lunch',
    'Upcoming',
    ...laterRows,
  ]);

  await ui.openDetail('Pack lunch');
  await expect(ui.getByRole('heading', 'School newsletter')).toBeVisible();
});
