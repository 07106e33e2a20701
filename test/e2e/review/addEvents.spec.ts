import { createRecord, createEvent } from '../../support/records';
import { expect, test } from './support/fixtures';
import {
  AMBIGUOUS_DINNER,
  BILL,
  CONCERT,
  createExistingEntry,
  createItemRecords,
  DENTIST,
  DENTIST_ENTRY,
  FESTIVAL,
} from './support/records';

test('one tap adds a certain event with its alarm and notes, and Undo deletes the entry', async ({
  ui,
}) => {
  const record = createRecord(0, {
    summary: 'Plans for the year.',
    keyPoints: ['Bring the card', 'Suite 3'],
    events: [DENTIST, FESTIVAL],
  });
  const [dentistNotes, festivalNotes] = record.events.map(
    ({ id }) =>
      `Plans for the year.\n\n• Bring the card\n• Suite 3\n\nSnapsprig ${id}`,
  );
  const dentistEntry = {
    ...DENTIST_ENTRY,
    calendarId: 'family',
    alarmMinutesBefore: 60,
    notes: dentistNotes,
  };
  await ui.launchReview([record], { settings: { calendarId: 'family' } });

  await ui.pressAdd('Dentist');
  await expect(ui.getEvent('Dentist')).toContainText('Added');
  await ui.pressAdd('Folk festival');
  await ui.expectCalendar([
    dentistEntry,
    {
      title: 'Folk festival',
      allDay: true,
      start: '2027-07-16',
      end: '2027-07-18',
      alarmMinutesBefore: 6 * 60,
      notes: festivalNotes,
    },
  ]);

  await ui.pressUndo('Added Folk festival to Family');
  await ui.expectCalendar([dentistEntry]);
  await ui.expectReviewCount(1);
});

test('an ambiguous event is added only through the sheet, which marks the field', async ({
  ui,
}) => {
  await ui.launchReview(createItemRecords(AMBIGUOUS_DINNER));
  await ui.pressAdd('Dinner');
  await expect(ui.getAlert('Could be AM or PM')).toBeVisible();
  await expect(ui.sheet).toContainText('On the 22nd at 7:30');
  await ui.expectCalendar([]);

  await ui.pressButton('Starts: Fri, Jan 22, 7:30 AM');
  await ui.pickDateTime({ time: '7:30 PM' });
  await expect(
    ui.getByRole('button', 'Ends: Fri, Jan 22, 8:30 PM'),
  ).toBeVisible();
  await expect(ui.getAlert('Could be AM or PM')).toBeHidden();
  await ui.pressButton('Add event');
  await ui.expectCalendar([
    {
      title: 'Dinner',
      start: '2027-01-23T00:30:00.000Z',
      end: '2027-01-23T01:30:00.000Z',
    },
  ]);

  await ui.pressUndo('Added Dinner');
  await ui.expectCalendar([]);
  await expect(ui.getEvent('Dinner')).toContainText('Could be AM or PM');
});

test('Add all lists future events, and leaves ambiguous ones and duplicates unchecked with the reason', async ({
  ui,
}) => {
  const existing = createExistingEntry(
    'Concert',
    '2027-03-14T01:00:00.000Z',
    '2027-03-14T03:00:00.000Z',
  );
  await ui.launchReview(
    createItemRecords(
      DENTIST,
      DENTIST,
      AMBIGUOUS_DINNER,
      CONCERT,
      FESTIVAL,
      createEvent('Ended', '2027-01-05T10:00:00'),
    ),
    { calendarEntries: [existing] },
  );
  await ui.pressButton(/^Add all/);
  const getRows = (checked: boolean) =>
    ui.sheet.getByRole('checkbox', { checked });
  await expect(getRows(true)).toHaveText([/^Dentist/, /^Folk festival/]);
  await expect(getRows(false)).toHaveText([
    /^Dentist.*Duplicate/,
    /^Dinner.*Could be AM or PM/,
    /^Concert.*Already in your calendar/,
  ]);

  await ui.getByRole('checkbox', /^Folk festival/).click();
  await ui.getByRole('checkbox', /^Dinner/).click();
  await ui.pressButton('Add 2 events');
  await ui.expectCalendar([
    existing,
    DENTIST_ENTRY,
    { title: 'Dinner', start: '2027-01-22T12:30:00.000Z' },
  ]);
  await ui.expectReviewCount(4);

  await ui.pressUndo('Added 2 events');
  await ui.expectCalendar([existing]);
  await ui.expectReviewCount(6);
});

test('a duplicate asks first, and an entry that was only linked is never changed or deleted', async ({
  ui,
}) => {
  const existing = createExistingEntry(
    ' FOLK   Festival',
    '2027-07-16',
    '2027-07-16',
  );
  await ui.launchReview([createRecord(0, { events: [FESTIVAL, CONCERT] })], {
    calendarEntries: [existing],
  });
  await expect(ui.getEvent('Folk festival')).toContainText(
    'Already in your calendar',
  );

  await ui.pressAdd('Folk festival');
  await ui.pressButton('Keep existing');
  await ui.pressUndo('Kept');
  await ui.pressAdd('Folk festival');
  await ui.pressButton('Keep existing');
  await ui.pressButton('Edit event', ui.getEvent('Folk festival'));
  await ui.fillField('Location', 'Heron Meadow');
  await ui.pressButton('Save');
  await ui.pressButton('Unlink');

  await ui.pressAdd('Folk festival');
  await ui.expectCalendar([existing]);
  await ui.pressButton('Add anyway');
  await ui.expectCalendar([
    existing,
    { title: 'Folk festival', location: 'Heron Meadow' },
  ]);
});

test('an entry with the same start and another title asks first, and shows that title', async ({
  ui,
}) => {
  const existing = createExistingEntry(
    'Dr. Okafor',
    DENTIST_ENTRY.start,
    '2027-01-19T19:45:00.000Z',
  );
  await ui.launchReview(createItemRecords(DENTIST), {
    calendarEntries: [existing],
  });

  await ui.pressAdd('Dentist');
  await expect(ui.sheet).toContainText('Dr. Okafor');
  await expect(ui.getByRole('button', 'Add anyway')).toBeVisible();
  await ui.pressButton('Cancel');
  await ui.expectReviewCount(1);

  await ui.pressAdd('Dentist');
  await ui.pressButton('Keep existing');
  await expect(ui.caughtUpHeading).toBeVisible();
  await ui.expectCalendar([existing]);
});

test('the first Add requests permission, after which overlaps show and block nothing', async ({
  ui,
  phone,
}) => {
  const existing = createExistingEntry(
    'Team meeting',
    '2027-01-19T19:00:00.000Z',
    '2027-01-19T19:30:00.000Z',
  );
  await ui.launchReview(createItemRecords(CONCERT, DENTIST), {
    calendarEntries: [existing],
    permissions: {},
  });
  await expect(ui.getEvent('Dentist')).not.toContainText('Team meeting');
  await expect(phone.prompt).toBeHidden();

  await ui.pressAdd('Concert');
  await phone.answerPrompt('Allow Full Access');
  await expect(ui.getEvent('Dentist')).toContainText(
    'Overlaps Team meeting, 2:00 PM – 2:30 PM',
  );
  await ui.pressAdd('Dentist');
  await ui.expectCalendar([existing, { title: 'Concert' }, DENTIST_ENTRY]);
});

test('an event that another screenshot has added shows "Already added"', async ({
  ui,
}) => {
  await ui.launchReview(
    ['Text message', 'Email'].map((title, index) =>
      createRecord(index, { title, events: [DENTIST] }),
    ),
  );
  await expect(ui.getCard('Email')).not.toContainText('Already added');

  await ui.pressButton('Add to calendar', ui.getCard('Text message'));
  await expect(ui.getCard('Email')).toContainText('Already added');
  await ui.pressButton('Add to calendar', ui.getCard('Email'));
  await ui.pressButton('Keep existing');
  await expect(ui.caughtUpHeading).toBeVisible();
  await ui.expectCalendar([DENTIST_ENTRY]);
});

test('on Android, a reminder at the same time is not taken for the event', async ({
  ui,
}) => {
  await ui.launchReview(
    createItemRecords(createEvent('Bank', `${BILL.due}T09:00:00`), BILL),
    { platform: 'android' },
  );
  await ui.createReminder(BILL.text, 'When due');
  await ui.pressAdd('Bank');
  await ui.expectCalendar([{ title: BILL.text }, { title: 'Bank' }]);
});
