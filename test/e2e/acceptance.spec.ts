import { createRecord } from '../support/records';
import { completeOnboarding } from './app/support/completeOnboarding';
import { expect, test } from './app/support/fixtures';
import {
  getAssetIds,
  getFreeUsed,
  getUploadTiers,
} from './app/support/phoneQueries';
import {
  createCannedSeed,
  createKeychain,
  createPhotos,
  SLOW_REPLY_MS,
} from './app/support/seeds';
import { WIDE_VIEWPORT } from './support/browserOptions';
import { createSeed } from './support/createSeed';

const OCR_TIMEOUT = { timeout: 60_000 };

test('acceptance 1: fresh install, first run', async ({ phone, ui }) => {
  await phone.launch();
  await ui.pressButton('Skip');
  await ui.pressButton('Allow Photos');
  await phone.answerPrompt("Don't Allow");

  await expect(ui.getText('Photos access is off')).toBeVisible();
  await expect(ui.getButton('Open Settings')).toBeVisible();

  await ui.pressButton('Continue');
  await expect(ui.getHeading('Library')).toBeVisible();
  await expect(ui.getHeading('No screenshots yet')).toBeVisible();
  await ui.pressButton('Open Settings');
  await expect.poll(() => phone.getField('settingsOpenCount')).toBe(1);
});

test('acceptance 2: free processing', async ({ phone, ui }) => {
  await phone.launch(createSeed());
  await expect(ui.quotaBadge).toHaveText('10 left');

  await ui.processAssets([
    'flight-lisbon',
    'cafe-receipt',
    'dinner-group-chat',
  ]);

  await expect(ui.quotaBadge).toHaveText('7 left', OCR_TIMEOUT);
  await expect(ui.rows).toHaveCount(3);
  await expect(ui.getRow(/Queued|Reading|Failed/)).toHaveCount(0);
  for (const [category, summary] of [
    ['Travel', /9:40/],
    ['Receipt', /\$\d+\.\d\d/],
    ['Chat', /dinner/i],
  ] as const) {
    const row = ui.getRow(new RegExp(category));
    await expect(row.getByText(category, { exact: true })).toBeVisible();
    await expect(row).toContainText(summary);
  }
  expect(await getUploadTiers(phone)).toEqual(Array(3).fill('standard'));
});

test('acceptance 3: quota limit', async ({ phone, ui }) => {
  await phone.launch(createCannedSeed({ keychain: createKeychain(9) }));

  await ui.processAssets(['photo-0', 'photo-1']);
  await expect(ui.getHeading('Snapsprig Pro')).toBeVisible();
  await ui.pressButton('Close');

  await expect(ui.getCell('photo-0')).toBeChecked();
  await expect(ui.getCell('photo-1')).toBeChecked();
  expect(await phone.getField('uploads')).toEqual([]);

  await ui.pressButton('Keep first 1');
  await ui.pressButton('Process 1');
  await expect(ui.rows).toHaveText([/Flight to Lisbon/]);
  await expect(ui.quotaBadge).toHaveText('0 left');

  await ui.processAssets(['photo-1']);
  await expect(ui.getHeading('Snapsprig Pro')).toBeVisible();
  expect(await phone.getField('uploads')).toHaveLength(1);
});

test.describe(() => {
  test.use({ viewport: WIDE_VIEWPORT });

  test('acceptance 4: event to calendar', async ({ app, phone, ui }) => {
    const eventCard = app.getByRole('group', { name: /^Event:/ });
    const calendarEntries = phone.panel
      .getByRole('region', { name: 'Calendar' })
      .getByRole('listitem');
    const expectFlightAdded = async () => {
      await expect(eventCard.getByText('Added', { exact: true })).toBeVisible();
      await expect(ui.getButton('Add to calendar')).toBeHidden();
      await expect(calendarEntries).toHaveText([
        /(Lisbon|TP 205).*Jun 3, 2027, 9:40\s/,
      ]);
    };
    await phone.launch(createSeed());
    await ui.processAssets(['flight-lisbon']);
    await ui.getRow('Lisbon').click(OCR_TIMEOUT);

    await ui.pressButton('Add to calendar');
    await ui.pressButton('Add event');
    await phone.answerPrompt('Allow Full Access');
    await expectFlightAdded();

    await phone.launch();
    await ui.getRow('Lisbon').click();
    await expectFlightAdded();
  });
});

test('acceptance 5: offline retry', async ({ phone, ui }) => {
  await phone.launch(createCannedSeed({ keychain: createKeychain(2) }));
  await phone.setState({ isOnline: false });

  await ui.processAssets(['photo-0']);
  await expect(ui.getText('Waiting for connection')).toBeVisible();
  await expect(ui.rows).toHaveText([/Queued/]);
  await expect(ui.quotaBadge).toHaveText('8 left');
  expect(await getFreeUsed(phone)).toBe(2);

  await phone.setState({ isOnline: true });
  await expect(ui.rows).toHaveText([/Flight to Lisbon/]);
  await expect(ui.getText('Waiting for connection')).toBeHidden();
  await expect.poll(() => getFreeUsed(phone)).toBe(3);
});

test('acceptance 6: malformed reply', async ({ phone, stubRelay, ui }) => {
  stubRelay.replies.push({ body: '{"title": "Fli' }, { body: '{"title":' });
  await phone.launch(
    createCannedSeed({ modelMode: 'relay', keychain: createKeychain(2) }),
  );

  await ui.processAssets(['photo-0']);

  await expect(ui.getRow('Failed')).toContainText(
    "Couldn't read this screenshot",
  );
  expect(stubRelay.requests).toHaveLength(2);
  await expect(ui.quotaBadge).toHaveText('8 left');
  expect(await getFreeUsed(phone)).toBe(2);
});

test('acceptance 7: search', async ({ phone, ui }) => {
  await phone.launch(createSeed({ screenshots: [createRecord(0)] }));
  await ui.processAssets(['cafe-receipt']);
  await expect(ui.quotaBadge).toHaveText('9 left', OCR_TIMEOUT);

  await ui.openSearch();
  await ui.enterQuery('harbor');

  await expect(ui.rows).toHaveText([/Harbor Café.*Receipt/]);
});

test('acceptance 8: cleanup on', async ({ phone, ui }) => {
  await phone.launch(createCannedSeed());
  await ui.openTab('Settings');
  await ui.getSwitch(/^Delete from Photos after processing/).click();
  await ui.answerDialog('Turn on');

  await ui.processAssets(['photo-0']);
  await phone.answerPrompt('Delete');

  await expect(ui.rows).toHaveText([/Flight to Lisbon.*Original removed/]);
  expect(await getAssetIds(phone)).toEqual(['photo-1', 'photo-2']);
});

test('acceptance 9: auto-sync', async ({ page, phone, ui }) => {
  await phone.launch(createCannedSeed({ modelMode: 'slow' }));
  await ui.openTab('Settings');
  await ui.getSwitch(/^Auto-sync/).click();
  await phone.answerPrompt('Allow');
  await ui.openTab('Library');

  await phone.takeScreenshot();
  await expect(ui.getText('1 processing')).toBeVisible();
  await expect(ui.rows).toHaveText([/Queued|Reading/]);

  await expect.poll(() => phone.getField('uploads')).toHaveLength(1);
  await page.clock.fastForward(SLOW_REPLY_MS);
  await expect(ui.rows).toHaveText([/Flight to Lisbon/]);
  await expect(ui.quotaBadge).toHaveText('9 left');
});

test('acceptance 10: delete all', async ({ phone, ui }) => {
  await phone.launch(
    createCannedSeed({
      keychain: createKeychain(4),
      screenshots: [createRecord(0), createRecord(1)],
    }),
  );
  await expect(ui.rows).toHaveCount(2);
  await expect(ui.quotaBadge).toHaveText('6 left');

  await ui.openDeleteAllDialog();
  await ui.confirmDeleteAll();

  await expect(ui.getHeading('No screenshots yet')).toBeVisible();
  await expect(ui.rows).toHaveCount(0);
  await expect(ui.quotaBadge).toHaveText('6 left');
  expect(await getAssetIds(phone)).toHaveLength(3);
});

test('acceptance 11: Pro purchase', async ({ phone, ui }) => {
  await phone.launch(createCannedSeed({ photos: createPhotos(12) }));
  await ui.quotaBadge.click();
  await ui.pressButton(/^Buy/);
  await expect(ui.getHeading('Library')).toBeVisible();
  await expect(ui.quotaBadge).toBeHidden();

  await ui.openPicker();
  await ui.pressButton(/^Select all/);
  await ui.pressButton('Process 12');
  await expect(ui.getText('12 to review')).toBeVisible();
  expect(await getUploadTiers(phone)).toEqual(Array(12).fill('fast'));
  expect(await getFreeUsed(phone)).toBe(0);

  // Either the keychain or the store would bring Pro back at launch, before Restore could.
  await phone.setState({ keychain: null, storeAnswer: 'unreachable' });
  await phone.reinstall();
  await completeOnboarding(phone, ui);
  await expect(ui.quotaBadge).toHaveText('10 left');
  await ui.openTab('Settings');
  await phone.setState({ storeAnswer: 'purchased' });
  await ui.pressButton('Restore purchases');
  await expect(ui.getText('Unlimited extractions')).toBeVisible();
  await ui.openTab('Library');
  await expect(ui.getHeading('Library')).toBeVisible();
  await expect(ui.quotaBadge).toBeHidden();
});
