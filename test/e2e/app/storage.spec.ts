import { createRecord, createUnreadRecord } from '../../support/records';
import { completeOnboarding } from './support/completeOnboarding';
import { expect, test } from './support/fixtures';
import { getFreeUsed } from './support/phoneQueries';
import { createCannedSeed, createKeychain } from './support/seeds';

test('keeps the count of free extractions through a reinstall', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      screenshots: [createUnreadRecord(0), createUnreadRecord(1)],
    }),
  );
  await expect(ui.quotaBadge).toHaveText('8 left');

  await phone.reinstall();
  await completeOnboarding(phone, ui);

  await expect(ui.getHeading('No screenshots yet')).toBeVisible();
  await expect(ui.quotaBadge).toHaveText('8 left');
});

test('reports and keeps an unreadable stored value, and shows the other records', async ({
  phone,
  ui,
}) => {
  const truncatedValue = '{"version":1,"data":{"title":"Cut sh';
  const seed = createCannedSeed({
    screenshots: [createRecord(0, { title: 'Harbor Café' })],
  });
  seed.storedValues['screenshot/record-1'] = truncatedValue;

  await phone.launch(seed);

  await expect(ui.getText("Couldn't open 1 saved item")).toBeVisible();
  await expect(ui.rows).toHaveText([/Harbor Café/]);
  await ui.pressButton('OK');
  await expect(ui.getText("Couldn't open")).toBeHidden();
  expect(Object.values(await phone.getStoredValues())).toContain(
    truncatedValue,
  );
});

test('reports a failed write, and keeps the selection for another try', async ({
  app,
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed({ faults: ['keyValueWrite'] }));

  await ui.processAssets(['photo-0']);
  await expect(app.getByRole('alert')).toContainText(
    "Couldn't save to this phone",
  );
  expect(await phone.getField('uploads')).toEqual([]);

  await phone.setState({ faults: [] });
  await ui.pressButton('Process 1');
  await expect(ui.rows).toHaveText([/Flight to Lisbon/]);
});

test('reads nothing and claims no quota or progress while the keychain is unreadable', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      faults: ['keychainRead'],
      keychain: createKeychain(7),
      screenshots: [createUnreadRecord(0)],
    }),
  );

  await expect(ui.getText("Couldn't check your plan")).toBeVisible();
  await expect(ui.rows).toHaveText([/Queued/]);
  await expect(ui.quotaBadge).toBeHidden();
  await expect(ui.getText('1 processing')).toBeHidden();
  expect(await phone.getField('uploads')).toEqual([]);
  expect(await getFreeUsed(phone)).toBe(7);

  await phone.setState({ faults: [] });
  await ui.pressButton('Try again');
  await expect(ui.rows).toHaveText([/Flight to Lisbon/]);
  await expect(ui.quotaBadge).toHaveText('2 left');
});
