import { DEFAULT_CANNED_REPLY } from '../../../dev/fakes/fakeExtractionClient';
import { createRecord, createUnreadRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { createCannedSeed, createPhotos, SLOW_REPLY_MS } from './support/seeds';

test('lists records newest first with their counts, and filters them by category until more are added', async ({
  app,
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      photos: createPhotos(4),
      screenshots: [
        createRecord(2, { title: 'Bakery', category: 'receipt' }),
        createRecord(0, DEFAULT_CANNED_REPLY),
        createRecord(1, { title: 'Harbor Café', category: 'receipt' }),
      ],
    }),
  );

  await ui.expectOrder(ui.rows.getByText(/Lisbon|Harbor|Bakery/), [
    'Flight to Lisbon',
    'Harbor Café',
    'Bakery',
  ]);
  await expect(ui.getRow('Flight to Lisbon')).toHaveText(
    /Booking confirmation.*Travel.*1 event.*1 task/,
  );
  await expect(ui.getRow('Bakery')).not.toContainText(/event|task/);
  await expect(app.getByRole('radio')).toHaveText([
    'All',
    'Receipt',
    'Chat',
    'Travel',
    'Reminder',
    'Event',
    'Shopping',
    'Note',
    'Other',
  ]);

  await ui.getRadio('Travel').click();
  await expect(ui.rows).toHaveText([/Flight to Lisbon/]);
  await ui.getRadio('Chat').click();
  await expect(ui.getHeading('Nothing in Chat')).toBeVisible();
  await ui.pressButton('Show all');
  await expect(ui.rows).toHaveCount(3);

  await ui.getRadio('Receipt').click();
  await ui.processAssets(['photo-3']);
  await expect(ui.getRow('Flight to Lisbon')).toHaveCount(2);
});

test('shows the progress of the queue, and charges nothing for the jobs that are cancelled', async ({
  app,
  page,
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      modelMode: 'slow',
      screenshots: [0, 1, 2].map(index => createUnreadRecord(index)),
    }),
  );
  await expect(ui.getText('3 processing')).toBeVisible();
  await expect(ui.rows).toHaveText([/Reading/, /Reading/, /Queued/]);

  await expect.poll(() => phone.getField('uploads')).toHaveLength(2);
  await page.clock.fastForward(SLOW_REPLY_MS);
  await expect(ui.getText('1 processing')).toBeVisible();
  await expect(
    app.getByRole('progressbar', { name: 'Screenshots read' }),
  ).toHaveAttribute('aria-valuenow', '2');

  await expect.poll(() => phone.getField('uploads')).toHaveLength(3);
  await ui.pressButton(/^Cancel/);
  await expect(ui.getText('1 processing')).toBeHidden();
  await page.clock.fastForward(SLOW_REPLY_MS);
  await expect(ui.rows).toHaveText(Array(2).fill(/Flight to Lisbon/));
  await expect(ui.quotaBadge).toHaveText('8 left');
});

test('shows the error of a failed screenshot, and reads it only on Retry', async ({
  phone,
  ui,
}) => {
  const error = "Couldn't read this screenshot";
  await phone.launch(
    createCannedSeed({
      screenshots: [
        createUnreadRecord(0, { status: 'failed', attempts: 3, error }),
      ],
    }),
  );
  await expect(ui.getRow('Failed')).toContainText(error);

  await ui.getRow('Failed').click();
  await expect(ui.getText(error)).toBeVisible();
  expect(await phone.getField('uploads')).toEqual([]);
  await ui.pressButton('Retry');

  await expect(ui.getHeading('Flight to Lisbon')).toBeVisible();
  await expect(ui.getText(error)).toBeHidden();
  await ui.pressButton('Back');
  await expect(ui.quotaBadge).toHaveText('9 left');
});
