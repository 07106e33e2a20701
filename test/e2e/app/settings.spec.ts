import { createRecord, createUnreadRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { getFreeUsed } from './support/phoneQueries';
import {
  createCannedSeed,
  createKeychain,
  SLOW_REPLY_MS,
} from './support/seeds';

test('starts with auto-sync and cleanup off, confirms cleanup, and keeps each choice after a relaunch', async ({
  phone,
  ui,
}) => {
  const autoSync = ui.getSwitch(/^Auto-sync/);
  const cleanup = ui.getSwitch(/^Delete from Photos after processing/);
  await phone.launch(
    createCannedSeed({
      permissions: { reminders: 'granted', notifications: 'granted' },
    }),
  );
  await ui.openTab('Settings');
  await expect(autoSync).not.toBeChecked();
  await expect(autoSync).toContainText(
    /every new screenshot.*private ones too/,
  );
  await cleanup.click();
  await expect(ui.dialog).toContainText('only copy');
  await ui.answerDialog('Cancel');
  await expect(cleanup).not.toBeChecked();

  await cleanup.click();
  await ui.answerDialog('Turn on');
  await autoSync.click();
  await ui.pressButton(/^Default calendar/);
  await phone.answerPrompt('Allow Full Access');
  await ui.pickOption('Work');
  await ui.pressButton(/^Reminder list/);
  await ui.pickOption('Errands');
  await expect(ui.getButton(/^Reminder list/)).toContainText('Errands');

  await phone.launch();
  await ui.openTab('Settings');
  await expect(autoSync).toBeChecked();
  await expect(cleanup).toBeChecked();
  await expect(ui.getButton(/^Default calendar/)).toContainText('Work');
  await expect(ui.getButton(/^Reminder list/)).toContainText('Errands');
  expect(await phone.getField('uploads')).toEqual([]);
});

test('shows the privacy page and the live status of each permission', async ({
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed());
  await ui.openTab('Settings');
  await ui.pressButton('Privacy');
  await expect(ui.getText(/relay.*Tesseract OCR/)).toBeVisible();
  await expect(ui.getText('no account, no analytics')).toBeVisible();
  await ui.pressButton('Back');
  await expect(ui.getButton(/^Photos/)).toContainText('Allowed');
  await expect(ui.getButton(/^Calendar/)).toContainText('Not asked yet');

  await phone.setPermissions({
    photos: 'limited',
    calendar: 'denied',
    reminders: 'granted',
  });

  await expect(ui.getButton(/^Photos/)).toContainText('Limited');
  await expect(ui.getButton(/^Reminders/)).toContainText('Allowed');
  await ui.pressButton(/^Calendar.*Not allowed.*Open Settings/);
  await expect.poll(() => phone.getField('settingsOpenCount')).toBe(1);
});

test('asks for the typed word and warns of last copies before Delete all, which also resets onboarding', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      screenshots: [
        createRecord(0),
        createRecord(1),
        createRecord(3, {}, { status: 'removed', removedFromPhotos: true }),
      ],
    }),
  );
  await phone.deletePhoto('photo-1');

  await ui.openDeleteAllDialog();
  await expect(ui.dialog).toContainText('last copy of 2 screenshots');
  await ui.dialog.getByRole('textbox').fill('DELET');
  await expect(ui.getButton('Delete everything')).toBeDisabled();
  await ui.confirmDeleteAll();
  await expect(ui.getHeading('No screenshots yet')).toBeVisible();

  await phone.launch();
  await expect(ui.getHeading('Turn screenshots into plans')).toBeVisible();
});

test('leaves no text, image or charge when Delete all interrupts running jobs', async ({
  page,
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      modelMode: 'slow',
      keychain: createKeychain(1),
      screenshots: [
        createRecord(0, { title: 'Harbor Café' }),
        createUnreadRecord(1),
        createUnreadRecord(2),
      ],
    }),
  );
  await expect.poll(() => phone.getField('uploads')).toHaveLength(2);

  await ui.openDeleteAllDialog();
  await ui.confirmDeleteAll();
  await expect(ui.getHeading('No screenshots yet')).toBeVisible();
  await page.clock.fastForward(SLOW_REPLY_MS);

  await expect(ui.quotaBadge).toHaveText('9 left');
  await expect(ui.rows).toHaveCount(0);
  expect(await getFreeUsed(phone)).toBe(1);
  expect(await phone.getStoredImagePaths()).toEqual([]);
  expect(JSON.stringify(await phone.getStoredValues())).not.toMatch(
    /harbor|lisbon|photo-|record-/i,
  );
});
