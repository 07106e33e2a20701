import { createRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { getAssetIds, getFreeUsed } from './support/phoneQueries';
import { createCannedSeed, createKeychain } from './support/seeds';

const RECORD = createRecord(0, {
  title: 'Boarding pass',
  keyPoints: ['Seat 14C'],
});

test('charges one extraction for Re-process, keeps the edited category, and stops at the quota', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({ keychain: createKeychain(9), screenshots: [RECORD] }),
  );
  await ui.rows.click();
  await ui.pressButton('Category: Note');
  await ui.pickOption('Shopping');

  await ui.runRecordAction('Re-process');

  await expect(ui.getHeading('Flight to Lisbon')).toBeVisible();
  await expect(ui.getText('Booking confirmation')).toBeVisible();
  await expect(ui.getButton(/^Copy:/)).toHaveText(['Gate B12']);
  await expect(ui.getButton('Category: Shopping')).toBeVisible();
  await expect.poll(() => getFreeUsed(phone)).toBe(10);

  await ui.runRecordAction('Re-process');
  await expect(ui.getHeading('Snapsprig Pro')).toBeVisible();
  expect(await phone.getField('uploads')).toHaveLength(1);
});

test('keeps the earlier result when Re-process fails', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({ modelMode: 'malformedTwice', screenshots: [RECORD] }),
  );
  await ui.rows.click();

  await ui.runRecordAction('Re-process');

  await expect(ui.getText("Couldn't read this screenshot")).toBeVisible();
  await expect(ui.getHeading('Boarding pass')).toBeVisible();
  await ui.pressButton('Copy: Seat 14C');
  await expect.poll(() => phone.getField('clipboardText')).toBe('Seat 14C');
  expect(await getFreeUsed(phone)).toBe(0);
});

test('deletes a record and its images after a confirmation, and leaves the photo', async ({
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed({ screenshots: [RECORD] }));
  await ui.rows.click();
  await ui.runRecordAction('Delete record');
  await expect(ui.dialog).not.toContainText('last copy');
  await ui.answerDialog('Cancel');
  await expect(ui.getHeading('Boarding pass')).toBeVisible();

  await ui.runRecordAction('Delete record');
  await ui.answerDialog('Delete');

  await expect(ui.getHeading('No screenshots yet')).toBeVisible();
  expect(await phone.getStoredImagePaths()).toEqual([]);
  expect(await getAssetIds(phone)).toContain('photo-0');
});

test('keeps a full-size copy after Remove from Photos, re-processes it, and warns before deleting it', async ({
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed({ screenshots: [RECORD] }));
  await ui.rows.click();

  await ui.runRecordAction('Remove from Photos');
  await phone.answerPrompt('Delete');
  await expect(ui.getText('Original removed')).toBeVisible();
  expect(await getAssetIds(phone)).toEqual(['photo-1', 'photo-2']);

  await ui.pressButton('View screenshot');
  const image = ui.getByRole('img', 'Full screenshot');
  await expect(image).toHaveJSProperty('naturalHeight', RECORD.height);
  await expect(image).toBeInViewport({ ratio: 0.99 });
  await ui.pressButton('Zoom in');
  await expect(image).not.toBeInViewport({ ratio: 0.5 });
  await ui.pressButton('Close');

  await ui.runRecordAction('Re-process');
  await expect(ui.getHeading('Flight to Lisbon')).toBeVisible();
  await expect(ui.getText('Original removed')).toBeVisible();

  await ui.runRecordAction('Delete record');
  await expect(ui.dialog).toContainText('so this is the last copy');
});
