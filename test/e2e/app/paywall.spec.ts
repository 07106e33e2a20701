import { MONTHLY_PRODUCT } from '../../../dev/fakes/fakeBilling';
import { createUnreadRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { getUploadTiers } from './support/phoneQueries';
import {
  createCannedSeed,
  createKeychain,
  createPhotos,
  PRO_SUBSCRIPTION,
  SLOW_REPLY_MS,
} from './support/seeds';

const EXPIRED_SUBSCRIPTION = {
  ...PRO_SUBSCRIPTION,
  expiresAt: '2026-12-01T12:00:00.000Z',
};

test('keeps the selection through each refusal of the store, and processes it after a purchase', async ({
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed({ keychain: createKeychain(9) }));
  await ui.processAssets(['photo-0', 'photo-1']);
  await expect(ui.getRadio(/^Yearly/)).toContainText('$29.99');
  await ui.getRadio(/^Monthly.*\$3\.99/).click();
  await expect(ui.getText('Renews at $3.99 a month')).toBeVisible();

  for (const [storeAnswer, message] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', "The purchase didn't go through"],
    ['pending', 'waiting for approval'],
    ['unreachable', "Can't reach the store"],
  ] as const) {
    await phone.setState({ storeAnswer });
    await ui.pressButton(/^Buy monthly/);
    await expect(ui.getText(message)).toBeVisible();
  }
  expect(await phone.getField('keychain')).toMatchObject({
    isPro: false,
    freeUsed: 9,
  });
  expect(await phone.getField('uploads')).toEqual([]);

  await phone.setState({ storeAnswer: 'purchased' });
  await ui.pressButton(/^Buy monthly/);
  await expect(ui.getRow('Flight to Lisbon')).toHaveCount(2);
  expect(await phone.getField('keychain')).toMatchObject({
    isPro: true,
    productId: MONTHLY_PRODUCT.productId,
    freeUsed: 9,
  });
});

test('loads the prices once the store is reachable, and reports each outcome of Restore', async ({
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed({ storeAnswer: 'unreachable' }));
  await ui.openTab('Settings');
  await expect(ui.getText('10 of 10 extractions left')).toBeVisible();
  await ui.pressButton('Upgrade');
  await expect(ui.getText("Can't reach the store")).toBeVisible();
  await expect(ui.getButton(/^Buy/)).toBeHidden();
  await ui.pressButton('Restore');
  await expect(ui.getText('Check your connection and try again')).toBeVisible();

  await phone.setState({ storeAnswer: 'purchased' });
  await ui.pressButton('Try again');
  await expect(ui.getButton(/^Buy/)).toBeEnabled();
  await ui.pressButton('Restore');
  await expect(ui.getText('no purchases to restore')).toBeVisible();

  await phone.setState({ subscription: EXPIRED_SUBSCRIPTION });
  await ui.pressButton('Restore');
  await expect(ui.getText('subscription has expired')).toBeVisible();

  await phone.setState({ subscription: PRO_SUBSCRIPTION });
  await ui.pressButton('Restore');
  await expect(ui.getText('Paid until Jan 7, 2028')).toBeVisible();
});

test('offers no purchase where billing is unavailable', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({ platform: 'android', isBillingAvailable: false }),
  );

  await ui.quotaBadge.click();

  await expect(ui.getText('Purchases are unavailable')).toBeVisible();
  await expect(ui.getButton(/^(Buy|Restore)/)).toHaveCount(0);
  await ui.pressButton('Close');
  await expect(ui.quotaBadge).toHaveText('10 left');
});

test('keeps Pro while the store is unreachable, and holds the jobs past the quota once it has lapsed', async ({
  page,
  phone,
  ui,
}) => {
  const photos = createPhotos(6);
  await phone.launch(
    createCannedSeed({
      modelMode: 'slow',
      storeAnswer: 'unreachable',
      keychain: { ...createKeychain(9), ...PRO_SUBSCRIPTION },
      subscription: EXPIRED_SUBSCRIPTION,
      photos,
      screenshots: photos.map((_, index) => createUnreadRecord(index)),
    }),
  );
  await expect.poll(() => getUploadTiers(phone)).toEqual(Array(4).fill('fast'));
  await expect(ui.getText('6 processing')).toBeVisible();
  await expect(ui.quotaBadge).toBeHidden();

  await phone.changeOutsideApp({
    storeAnswer: 'purchased',
    modelMode: 'canned',
    uploads: [],
  });
  await expect(ui.quotaBadge).toHaveText('1 left');
  await page.clock.fastForward(SLOW_REPLY_MS);
  await expect(ui.getText('No free extractions left')).toBeVisible();
  await expect(ui.quotaBadge).toHaveText('0 left');
  expect(await getUploadTiers(phone)).toEqual(['standard']);

  await ui.pressButton('Upgrade');
  await ui.pressButton(/^Buy/);
  await expect(ui.getText('6 to review')).toBeVisible();
  expect(await getUploadTiers(phone)).toEqual(['standard', 'fast']);
});
