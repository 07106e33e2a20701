import { createRecord } from '../../support/records';
import { expect, PHONE_VIEWPORT, test } from './support/fixtures';
import { createItemRecords, DENTIST, DENTIST_ENTRY } from './support/records';

test.use({ viewport: PHONE_VIEWPORT });

test('Detail confirms even a certain event, in a sheet that edits every field and picks the calendar', async ({
  ui,
}) => {
  await ui.launchLibrary(createItemRecords(DENTIST));
  await ui.openDetail('Dentist');
  await ui.pressAdd('Dentist');
  await ui.fillField('Title', 'Cleaning');
  await ui.expectCalendar([]);

  await ui.fillField('Location', 'Suite 3');
  await ui.pressButton(/^Starts:/);
  await ui.pressButton('Next month');
  await ui.pickDateTime({ day: 'February 2', time: '12:05 PM' });
  await ui.pressButton('Ends: Tue, Feb 2, 12:50 PM');
  await ui.pressButton('1 hour later');
  await ui.pressButton('5 minutes earlier');
  await ui.pressButton('Set');
  await ui.pressButton('Calendar: Personal');
  await ui.getByRole('radio', 'Work').click();
  await ui.pressButton('Add event');

  await expect(ui.getEvent('Cleaning')).toContainText('Added');
  await ui.expectCalendar([
    {
      title: 'Cleaning',
      location: 'Suite 3',
      calendarId: 'work',
      start: '2027-02-02T17:05:00.000Z',
      end: '2027-02-02T18:45:00.000Z',
    },
  ]);
});

test('the sheet rejects invalid input, and asks before discarding changes', async ({
  ui,
}) => {
  await ui.launchReview(createItemRecords(DENTIST));
  await ui.pressButton('Edit event');
  await ui.pressButton('Close');
  await expect(ui.sheet).toBeHidden();

  await ui.pressButton('Edit event');
  await ui.fillField('Title', '  ');
  await ui.pressButton(/^Ends:/);
  await ui.fillField('Minute', '75');
  await expect(ui.sheet).toContainText('Enter a valid hour and minute.');
  await expect(ui.getByRole('button', 'Set')).toBeDisabled();
  await ui.pickDateTime({ time: '2:15 PM' });
  await ui.pressButton('Save');
  await expect(ui.getAlert('Enter a title.')).toBeVisible();
  await expect(ui.getAlert('Must be after the start.')).toBeVisible();

  await ui.fillField('Title', 'Cleaning');
  await ui.pressButton('Close');
  await ui.pressButton('Keep editing');
  await expect(ui.getByRole('textbox', 'Title')).toHaveValue('Cleaning');
  await ui.pressButton('Close');
  await ui.pressButton('Discard');
  await ui.pressAdd('Dentist');
  await ui.expectCalendar([DENTIST_ENTRY]);
});

test('editing an added event updates its entry, and Undo restores it', async ({
  ui,
  phone,
}) => {
  await ui.launchReview(createItemRecords(DENTIST));
  await ui.pressAdd('Dentist');
  await ui.expectCalendar([DENTIST_ENTRY]);
  const entries = await phone.getField('calendarEntries');

  await ui.openTab('Library');
  await ui.openDetail('Dentist');
  await ui.pressButton('Edit event');
  await ui.fillField('Title', 'Day off');
  await ui.getByRole('switch', 'All-day').click();
  await ui.pressButton('Save');
  await ui.expectCalendar([
    {
      id: entries[0]?.id,
      title: 'Day off',
      allDay: true,
      start: '2027-01-19',
      end: '2027-01-19',
      alarmMinutesBefore: 6 * 60,
    },
  ]);

  await ui.pressUndo('Saved Day off');
  await ui.expectCalendar(entries);
});

test('New event adds an event by hand at no quota, and Undo removes it', async ({
  ui,
  app,
  phone,
}) => {
  await ui.launchLibrary([createRecord(0, { title: 'Ramen recipe' })]);
  await ui.openDetail('Ramen recipe');
  await ui.pressButton('New event');
  await ui.fillField('Title', 'Cook ramen');
  await ui.pressButton(/^Starts:/);
  await ui.pickDateTime({ day: 'January 9', time: '6:00 PM' });
  await ui.pressButton('Add event');
  await expect(ui.getEvent('Cook ramen')).toContainText('Added');
  await ui.expectCalendar([
    {
      title: 'Cook ramen',
      start: '2027-01-09T23:00:00.000Z',
      end: '2027-01-10T00:00:00.000Z',
    },
  ]);

  await ui.pressUndo('Added Cook ramen');
  await ui.expectCalendar([]);
  await expect(ui.getEvent('Cook ramen')).toBeHidden();
  await ui.pressButton('Back');
  await expect(app.getByText(/^10 .*left/)).toBeVisible();
  expect(await phone.getField('uploads')).toEqual([]);
});
