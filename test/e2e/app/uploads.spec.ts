import sharp from 'sharp';
import { createExtraction, createUnreadRecord } from '../../support/records';
import { expect, test } from './support/fixtures';
import { createCannedSeed } from './support/seeds';

const EMPTY_PHOTOS_SEED = createCannedSeed({ modelMode: 'relay', photos: [] });

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function readUpload({ form }: { form: FormData }) {
  const file = form.get('image') as File;
  return {
    fileName: file.name,
    ...(await sharp(await file.arrayBuffer()).metadata()),
  };
}

test('reads PNG, JPEG and WebP files, and fails a corrupt and an empty one without charge', async ({
  phone,
  stubRelay,
  ui,
}) => {
  const image = createImage(390, 844);
  const files = {
    'shot.png': await image.png().toBuffer(),
    'shot.jpg': await image.jpeg().toBuffer(),
    'shot.webp': await image.webp().toBuffer(),
    'corrupt.png': Buffer.from('not an image'),
    'empty.png': Buffer.alloc(0),
  };
  await phone.launch(EMPTY_PHOTOS_SEED);
  for (const [fileName, content] of Object.entries(files))
    await phone.addPhoto(fileName, content);

  await ui.openPicker();
  await ui.pressButton(/^Select all/);
  await ui.pressButton('Process 5');

  await expect(ui.getRow('A short summary.')).toHaveCount(3);
  await expect(ui.getRow('Failed')).toHaveText(
    Array(2).fill(/Couldn't open this image/),
  );
  await expect(ui.quotaBadge).toHaveText('7 left');
  expect(await Promise.all(stubRelay.requests.map(readUpload))).toMatchObject(
    Array(3).fill({ format: 'jpeg', width: 390, height: 844 }),
  );
});

test('uploads a JPEG of at most 1568 px without EXIF data or an identifier', async ({
  phone,
  stubRelay,
  ui,
}) => {
  const original = await createImage(1200, 2400)
    .withExif({ IFD0: { Artist: 'Noor Haddad' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  await phone.launch(EMPTY_PHOTOS_SEED);
  const { assetId } = await phone.addPhoto('IMG_4711.jpg', original);

  await ui.processAssets([assetId]);

  await expect(ui.quotaBadge).toHaveText('9 left');
  expect(stubRelay.requests).toHaveLength(1);
  for (const request of stubRelay.requests) {
    const upload = await readUpload(request);
    expect(upload).toMatchObject({ format: 'jpeg', width: 784, height: 1568 });
    expect(upload.exif).toBeUndefined();
    expect(upload.fileName).not.toMatch(/\d/);
    expect(Object.fromEntries(request.form)).toEqual({
      image: expect.anything(),
      tier: 'standard',
      locale: 'en-US',
      capturedAt: expect.stringMatching(/^2027-01-07T09:4\d:\d\d$/),
    });
    expect(
      Object.keys(request.headers).filter(name =>
        /^(x-|cookie|authorization)/.test(name),
      ),
    ).toEqual([]);
  }
});

test('merges the tiles of a tall screenshot for one charge, and fails one that needs over 10 tiles', async ({
  phone,
  stubRelay,
  ui,
}) => {
  const keyPoints = ['Boil the broth', 'Cook the noodles', 'Add the egg'];
  for (const keyPoint of keyPoints)
    stubRelay.replies.push({
      body: JSON.stringify(
        createExtraction({ title: 'Ramen', keyPoints: [keyPoint] }),
      ),
    });
  await phone.launch(EMPTY_PHOTOS_SEED);
  const tall = await phone.addPhoto(
    'tall.png',
    await createImage(800, 4800).png().toBuffer(),
  );
  const tooTall = await phone.addPhoto(
    'too-tall.png',
    await createImage(100, 4000).png().toBuffer(),
  );

  await ui.processAssets([tall.assetId, tooTall.assetId]);

  await expect(ui.getRow('Failed')).toContainText('too long to read');
  await expect(ui.getRow('Ramen')).toBeVisible();
  await expect(ui.quotaBadge).toHaveText('9 left');
  expect(await Promise.all(stubRelay.requests.map(readUpload))).toMatchObject(
    Array(3).fill({ format: 'jpeg', height: 1568 }),
  );
  await ui.getRow('Ramen').click();
  await expect(ui.getButton(/^Copy:/)).toHaveText(keyPoints);
});

test('pauses the whole queue for the Retry-After of an HTTP 503', async ({
  page,
  pageErrors,
  phone,
  stubRelay,
  ui,
}) => {
  stubRelay.replies.push({
    status: 503,
    headers: { 'retry-after': '600' },
    body: '{}',
  });
  await phone.launch(
    createCannedSeed({
      modelMode: 'relay',
      screenshots: [createUnreadRecord(0)],
    }),
  );
  await expect(ui.getText('The reading service is busy')).toBeVisible();

  await page.clock.fastForward('08:00');
  await ui.processAssets(['photo-1', 'photo-2']);
  await expect(ui.getRow('Queued')).toHaveCount(3);
  expect(await phone.getField('uploads')).toHaveLength(1);

  await page.clock.fastForward('02:00');
  await expect(ui.getRow('A short summary.')).toHaveCount(3);
  await expect(ui.quotaBadge).toHaveText('7 left');
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('503')]);
});
