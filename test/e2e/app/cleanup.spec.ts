import { createRecord, createUnreadRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { getAssetIds } from './support/phoneQueries';
import { createCannedSeed, SLOW_REPLY_MS } from './support/seeds';

const settings = { cleanupAfterProcess: true };

test('asks once per batch, and never again about a batch that was declined', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      settings,
      screenshots: [createUnreadRecord(0), createUnreadRecord(1)],
    }),
  );
  await expect(phone.prompt).toContainText('delete 2 photos');
  await phone.answerPrompt("Don't Allow");
  await expect(ui.getRow('Flight to Lisbon')).toHaveCount(2);

  await ui.processAssets(['photo-2']);
  await expect(phone.prompt).toContainText('delete this photo');
  await phone.answerPrompt('Delete');

  await expect(ui.getRow('Original removed')).toHaveCount(1);
  expect(await getAssetIds(phone)).toEqual(['photo-0', 'photo-1']);
});

test('deletes nothing when the archived image cannot be saved', async ({
  page,
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      settings,
      modelMode: 'slow',
      screenshots: [createUnreadRecord(0)],
    }),
  );
  await expect.poll(() => phone.getField('uploads')).toHaveLength(1);

  await phone.setState({ faults: ['imageWrite'] });
  await page.clock.fastForward(SLOW_REPLY_MS);

  await expect(ui.getText('the original stays in Photos')).toBeVisible();
  await expect(phone.prompt).toBeHidden();
  await expect(ui.getRow('Flight to Lisbon')).not.toContainText(
    'Original removed',
  );
  expect(await getAssetIds(phone)).toContain('photo-0');
});

test('asks in the app where the OS deletes without a prompt, and spares earlier records', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      settings,
      platform: 'android',
      confirmsDeletion: false,
      screenshots: [createUnreadRecord(0), createRecord(1)],
    }),
  );

  await expect(ui.dialog).toContainText('Delete 1 screenshot from Photos?');
  expect(await getAssetIds(phone)).toContain('photo-0');
  await ui.answerDialog('Delete from Photos');

  await expect(ui.getRow('Original removed')).toHaveText([/Flight to Lisbon/]);
  expect(await getAssetIds(phone)).toEqual(['photo-1', 'photo-2']);
});

test('shows "Original removed" for a photo deleted elsewhere, but not for one that it may not access', async ({
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed({ screenshots: [createRecord(0)] }));
  await ui.rows.click();

  for (const photos of ['limited', 'denied'] as const) {
    await phone.setPermissions({ photos });
    await ui.runRecordAction('Delete record');
    await expect(ui.dialog).toContainText('not visible to Snapsprig');
    await ui.answerDialog('Cancel');
    await expect(ui.getText('Original removed')).toBeHidden();
  }

  await phone.setPermissions({ photos: 'granted' });
  await phone.deletePhoto('photo-0');
  await expect(ui.getText('Original removed')).toBeVisible();
  await ui.pressButton('Back');
  await expect(ui.rows).toHaveText([/Original removed/]);
});
