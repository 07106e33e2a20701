import {
  createExtraction,
  createPhoto,
  createRecord,
  createEvent,
  createUnreadRecord,
} from '../../support/records';
import { expect, test } from './support/fixtures';
import { FESTIVAL } from './support/records';

test('an old screenshot yields a past event in the year of its capture, on the real relay', async ({
  ui,
}) => {
  // The first says "January 19th at 2:15 PM", and the second, taken on a Tuesday, "Friday".
  const photos = [
    {
      ...createPhoto(0),
      fileName: 'dentist-sms.png',
      capturedAt: '2026-01-04T15:18:00.000Z',
    },
    {
      ...createPhoto(1),
      fileName: 'dinner-group-chat.png',
      capturedAt: '2025-01-07T23:24:00.000Z',
      width: 1080,
      height: 2400,
    },
  ];
  await ui.launchReview(
    photos.map((photo, index) => createUnreadRecord(index, photo)),
    { photos, modelMode: 'relay' },
  );
  await expect(ui.getByRole('tab', 'Review, 2 waiting')).toBeVisible({
    timeout: 60_000,
  });
  const events = ui.getByRole('group', /^Event:/);
  await expect(events).toHaveCount(0);

  await ui.pressButton(/^Past/);
  await expect(events).toHaveCount(2);
  await expect(
    events.filter({ hasText: 'Mon, Jan 19, 2026, 2:15 PM' }),
  ).toBeVisible();
  await expect(events.filter({ hasText: 'Fri, Jan 10, 2025' })).toBeVisible();
  await expect(events.filter({ hasText: 'The year is a guess' })).toHaveCount(
    0,
  );
});

test('a card shows an estimated end, an end on another day, another year and each doubt', async ({
  ui,
}) => {
  await ui.launchReview([
    createRecord(0, {
      events: [
        createEvent('Eye test', '2027-04-03T14:00:00', {
          end: '2027-04-03T13:00:00',
          dateAmbiguities: ['date_order'],
        }),
        createEvent('Party', '2027-12-31T22:00:00', {
          end: '2027-12-31T02:00:00',
        }),
        createEvent('Leap day', '2028-02-29', { dateAmbiguities: ['year'] }),
      ],
    }),
  ]);
  await expect(ui.getEvent('Eye test')).toContainText(
    '2:00 PM – 3:00 PM (estimated end)',
  );
  await expect(ui.getEvent('Eye test')).toContainText(
    'Day and month could be swapped',
  );
  await expect(ui.getEvent('Party')).toContainText(
    '10:00 PM – Sat, Jan 1, 2028, 2:00 AM',
  );
  await expect(ui.getEvent('Party')).not.toContainText(
    /estimated|2027|New York/,
  );
  await expect(ui.getEvent('Leap day')).toContainText(
    'Tue, Feb 29, 2028, all day',
  );
  await expect(ui.getEvent('Leap day')).toContainText('The year is a guess');

  await ui.pressButton(/^Add all/);
  await ui.getByRole('checkbox', /^Eye test/).click();
  await ui.getByRole('checkbox', /^Leap day/).click();
  await ui.pressButton('Add 3 events');
  await ui.expectCalendar([
    { start: '2027-04-03T18:00:00.000Z', end: '2027-04-03T19:00:00.000Z' },
    { start: '2028-01-01T03:00:00.000Z', end: '2028-01-01T07:00:00.000Z' },
    { start: '2028-02-29', end: '2028-02-29' },
  ]);
});

for (const {
  timezoneId,
  zoneName,
  flightStart,
  webinarTime,
  ambiguousTime,
} of [
  {
    timezoneId: 'Pacific/Auckland',
    zoneName: 'Auckland time',
    flightStart: '2027-06-02T21:40:00.000Z',
    webinarTime: 'Thursday, 9:00 AM',
    ambiguousTime: '2027-04-04T02:30:00',
  },
  {
    timezoneId: 'America/Los_Angeles',
    zoneName: 'Los Angeles time',
    flightStart: '2027-06-03T16:40:00.000Z',
    webinarTime: 'Wednesday, 12:00 PM',
    ambiguousTime: '2027-03-14T02:30:00',
  },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('times follow the device zone, dates never shift, and a clock change is marked', async ({
      ui,
    }) => {
      const queued = createUnreadRecord(0);
      const reply = createExtraction({
        events: [
          createEvent('Webinar', '2027-01-27T15:00:00-05:00'),
          FESTIVAL,
          createEvent('Night shift', ambiguousTime),
        ],
      });
      await ui.launchReview(
        [
          queued,
          createRecord(1, {
            category: 'travel',
            events: [createEvent('TP 205', '2027-06-03T09:40:00')],
          }),
        ],
        { cannedReplies: { [queued.assetId]: reply } },
      );
      await expect(ui.getEvent('TP 205')).toContainText(zoneName);
      await expect(ui.getEvent('Webinar')).toContainText(webinarTime);
      await expect(ui.getEvent('Webinar')).toContainText('3:00 PM UTC−5');
      await expect(ui.getEvent('Folk festival')).toContainText(
        'Friday, all day until Sun, Jul 18',
      );

      for (const title of ['TP 205', 'Webinar', 'Folk festival', 'Night shift'])
        await ui.pressAdd(title);
      await expect(ui.getAlert('The clocks change')).toBeVisible();
      await ui.expectCalendar([
        { start: flightStart },
        { start: '2027-01-27T20:00:00.000Z' },
        { start: '2027-07-16', end: '2027-07-18' },
      ]);
    });
  });
}
