import { expect, test } from './support/fixtures';
import { getFreeUsed } from './support/phoneQueries';
import {
  AUTO_SYNC_SETTINGS,
  createCannedSeed,
  createKeychain,
} from './support/seeds';

test('reads a new screenshot in the background task, and does not sync it again once deleted', async ({
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed({ settings: AUTO_SYNC_SETTINGS }));
  await expect(ui.quotaBadge).toHaveText('10 left');
  await phone.setState({ isForeground: false });
  await phone.takeScreenshot();
  expect(await phone.getField('uploads')).toEqual([]);

  await phone.runBackgroundTask();
  expect(await getFreeUsed(phone)).toBe(1);

  await ui.pressButton('Open Snapsprig');
  await ui.getRow('Flight to Lisbon').click();
  await ui.runRecordAction('Delete record');
  await ui.answerDialog('Delete');
  await expect(ui.getHeading('No screenshots yet')).toBeVisible();

  await phone.launch();
  await phone.runBackgroundTask();
  await ui.pressButton('Open Snapsprig');
  await expect(ui.getHeading('No screenshots yet')).toBeVisible();
  expect(await phone.getField('uploads')).toHaveLength(1);
});

test('notifies once when the quota runs out, and offers the skipped screenshots after an upgrade', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      settings: AUTO_SYNC_SETTINGS,
      keychain: createKeychain(9),
      permissions: { notifications: 'granted' },
    }),
  );
  await expect(ui.quotaBadge).toHaveText('1 left');
  await phone.setState({ isForeground: false });

  for (const expectedNotificationCount of [0, 1, 1]) {
    await phone.takeScreenshot();
    await phone.runBackgroundTask();
    expect(await phone.getField('notifications')).toHaveLength(
      expectedNotificationCount,
    );
  }
  expect(await phone.getField('uploads')).toHaveLength(1);

  await phone.launch();
  await expect(ui.getText('Auto-sync skipped 2 screenshots')).toBeVisible();
  await expect(ui.rows).toHaveCount(1);
  await ui.quotaBadge.click();
  await ui.pressButton(/^Buy/);
  await ui.pressButton('Process 2');
  await expect(ui.getRow('Flight to Lisbon')).toHaveCount(3);
  await expect(ui.getText('Auto-sync skipped')).toBeHidden();
});
