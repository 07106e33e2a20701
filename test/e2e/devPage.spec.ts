import AxeBuilder from '@axe-core/playwright';
import { INITIAL_ENTITLEMENT } from '../../src/domain/entitlement';
import { CONTEXT_OPTIONS, WIDE_VIEWPORT } from './support/browserOptions';
import { createSeed } from './support/createSeed';
import { expect, test } from './support/fixtures';

const SAMPLE_COUNT = 16;

test.use({ viewport: WIDE_VIEWPORT });

test('shows the app in a phone frame beside an accessible panel', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await expect(page).toHaveTitle('Snapsprig');
  expect(await phone.app.evaluate(() => [innerWidth, innerHeight])).toEqual([
    390, 844,
  ]);
  await expect(
    phone.panel.getByRole('region', { name: 'Photos' }).getByRole('img'),
  ).toHaveCount(SAMPLE_COUNT);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      .include('aside')
      .analyze();
    expect(violations).toEqual([]);
  }
});

test('captures chosen, dropped and pasted files now, and keeps them after a reload', async ({
  page,
  phone,
}) => {
  await phone.launch({ phone: { photos: [] } });
  const photoCells = phone.panel.getByRole('listitem');

  await phone.panel
    .getByLabel('Choose files')
    .setInputFiles('dev/samples/weather.jpg');
  await phone.app.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([], 'empty.png'));
    document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    parent.document.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData: dataTransfer }),
    );
  });
  await expect(photoCells).toHaveCount(3);
  await page.reload();

  await expect(photoCells.filter({ hasText: 'Not an image' })).toHaveCount(2);
  await expect(
    photoCells.getByRole('img', { name: 'weather.jpg' }),
  ).toHaveJSProperty('naturalWidth', 1170);
  for (const { capturedAt } of await phone.getField('photos'))
    expect(capturedAt).toMatch(/^2027-01-07T14:4/);
});

test('keeps the writes made just before a reload', async ({ page, phone }) => {
  await phone.launch({ storedValues: { obsolete: 'value' } });

  const reloaded = page.waitForEvent('load');
  await page.evaluate(() => {
    void window.devicePromise.then(device => {
      const request = indexedDB.open('snapsprig-values');
      request.onsuccess = () => {
        // A transaction that never ends keeps the writes below from reaching IndexedDB.
        const store = request.result
          .transaction('shards', 'readwrite')
          .objectStore('shards');
        const extendTransaction = () => {
          store.count().onsuccess = extendTransaction;
        };
        extendTransaction();

        device.storedValues.set('added', 'value');
        device.storedValues.delete('obsolete');
        device.relaunch({ clipboardText: 'copied' });
      };
    });
  });
  await reloaded;

  const storedValues = await phone.getStoredValues();
  expect(storedValues).toMatchObject({ added: 'value' });
  expect(storedValues).not.toHaveProperty('obsolete');
  expect(await phone.getField('clipboardText')).toBe('copied');
});

test('Reinstall erases the app, and Reset erases the phone', async ({
  phone,
}) => {
  await phone.launch({
    ...createSeed({
      photos: [],
      keychain: { ...INITIAL_ENTITLEMENT, freeUsed: 4 },
    }),
    storedImages: { 'thumbnail.jpg': 'weather.jpg' },
  });
  const freeUsed = phone.panel.getByLabel('Free extractions used');
  const photosAccess = phone.panel.getByLabel('Photos access');
  await expect(photosAccess).toHaveValue('granted');
  expect(await phone.getStoredImagePaths()).toEqual(['thumbnail.jpg']);

  await phone.panel.getByRole('button', { name: 'Reinstall' }).click();
  await expect(photosAccess).toHaveValue('undetermined');
  await expect(freeUsed).toHaveValue('4');
  expect(await phone.getStoredValues()).toEqual({});
  expect(await phone.getStoredImagePaths()).toEqual([]);

  await phone.panel.getByRole('button', { name: 'Reset' }).click();
  await expect(freeUsed).toHaveValue('0');
  expect(await phone.getField('photos')).toHaveLength(SAMPLE_COUNT);
});

test('the background task reads a new screenshot through the relay', async ({
  phone,
  app,
}) => {
  const enabledAt = '2027-01-07T14:40:00.000Z';
  await phone.launch(
    createSeed({
      settings: {
        autoSync: true,
        autoSyncEnabledAt: enabledAt,
        lastSyncAt: enabledAt,
      },
    }),
  );

  await phone.panel.getByRole('radio', { name: 'Background' }).check();
  await phone.panel.getByRole('button', { name: 'Take screenshot' }).click();
  await expect(
    phone.panel.getByRole('img', { name: 'Lunch with Noor' }),
  ).toBeVisible();
  expect(await phone.getField('uploads')).toEqual([]);

  await phone.panel
    .getByRole('button', { name: 'Run background task' })
    .click();
  await expect(phone.panel.getByLabel('Free extractions used')).toHaveValue(
    '1',
  );
  await app.getByRole('button', { name: 'Open Snapsprig' }).click();
  await expect(app.getByText('Lunch with Noor').first()).toBeVisible();
});

test.describe('in a narrow window', () => {
  test.use({ viewport: CONTEXT_OPTIONS.viewport });

  test('prompts in the top document, and Open Settings leads to the permissions', async ({
    page,
    phone,
    app,
  }) => {
    await phone.launch();
    await expect(page.locator('iframe')).toHaveCount(0);

    await app.getByRole('button', { name: 'Skip' }).click();
    await app.getByRole('button', { name: 'Allow Photos' }).click();
    await phone.answerPrompt("Don't Allow");
    await app.getByRole('button', { name: 'Open Settings' }).click();

    const permissions = phone.panel.getByRole('region', {
      name: 'Permissions',
    });
    await expect(permissions).toBeFocused();
    await expect(permissions).toBeInViewport();
    await expect(permissions.getByLabel('Photos access')).toHaveValue('denied');

    await phone.setPermissions({ photos: 'granted' });
    await expect(phone.panel).toBeHidden();
    await expect(
      app.getByRole('button', { name: 'Open Settings' }),
    ).toBeHidden();
  });

  test('scales the text of the app', async ({ phone, app }) => {
    await phone.launch();
    const label = app.getByText('Skip');
    const fontSize = await label.evaluate(element =>
      parseFloat(getComputedStyle(element).fontSize),
    );

    for (const textScale of [2, 1]) {
      await phone.setState({ textScale });
      await expect(label).toHaveCSS('font-size', `${fontSize * textScale}px`);
    }
  });
});
