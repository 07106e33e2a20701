import { createRecord, createUnreadRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { createCannedSeed, createPhotos } from './support/seeds';

test('marks processed and queued screenshots, and selects only those that can be processed', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      isOnline: false,
      photos: createPhotos(5),
      screenshots: [createRecord(0), createUnreadRecord(1)],
    }),
  );
  await ui.openPicker();

  await expect(ui.getCell('photo-0')).toHaveAccessibleName(/Processed/);
  await expect(ui.getCell('photo-0')).toBeDisabled();
  await expect(ui.getCell('photo-1')).toHaveAccessibleName(/Queued/);

  await ui.pressButton(/^Select all/);
  await expect(ui.getButton('Process 3')).toBeEnabled();
  await ui.pressButton(/^Deselect all/);
  await expect(ui.getButton('Select screenshots')).toBeDisabled();

  await ui.getCell('photo-2').click();
  await ui.getCell('photo-3').click();
  await phone.deletePhoto('photo-3');
  await expect(ui.cells).toHaveCount(4);
  await expect(ui.getButton(/^Process/)).toHaveText('Process 1');
});

test('scrolls and selects past the first page of a long album', async ({
  page,
  phone,
  ui,
}) => {
  await phone.launch(createCannedSeed({ photos: createPhotos(160) }));
  await ui.openPicker();

  await ui.getCell('photo-0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(ui.getCell('photo-159')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await expect(ui.getHeading('December 2026')).toBeVisible();

  // The photos are an hour apart, so January has 153 of them.
  await ui.pressButton('Close');
  await ui.openPicker();
  await ui.pressButton(/^Select all/);
  await expect(ui.getButton('Process 153')).toBeVisible();
});

test('says what to do when access is denied, Photos fails or the album is empty', async ({
  phone,
  ui,
}) => {
  await phone.launch(
    createCannedSeed({
      permissions: { photos: 'denied' },
      faults: ['photoLibraryRead'],
      photos: [],
    }),
  );
  await ui.openPicker();
  await expect(ui.getHeading('Photos access is off')).toBeVisible();
  await expect(ui.getButton('Open Settings')).toBeVisible();

  await phone.setPermissions({ photos: 'granted' });
  await expect(ui.getHeading("Couldn't load your screenshots")).toBeVisible();

  await phone.setState({ faults: [] });
  await ui.pressButton('Try again');
  await expect(ui.getHeading('No screenshots found')).toBeVisible();

  await phone.changeOutsideApp({ photos: createPhotos(1) });
  await expect(ui.cells).toHaveCount(1);
});
