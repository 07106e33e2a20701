import { MINUTE_MS } from '../../src/domain/dates';
import { deleteAllData } from '../../src/store/library/deleteScreenshots';
import { cancelQueue } from '../../src/store/queue/cancelQueue';
import { enqueueAssets } from '../../src/store/queue/enqueueAssets';
import { createPhoto } from '../support/records';
import { advanceTime } from './support/fakeTimers';
import { createSuccess, TestApp } from './support/TestApp';

async function processImage(width: number, height: number) {
  const photos = [{ ...createPhoto(0), width, height }];
  const app = await TestApp.launch({ photos });
  await app.runThunk(enqueueAssets(photos));
  return app;
}

test('uploads an image with a long edge of 1568 px', async () => {
  const app = await processImage(1000, 2000);
  expect(
    app.device.temporaryImages.get(app.requests[0].formDataPart.uri),
  ).toEqual({ width: 784, height: 1568 });
});

test('merges the tiles of a tall screenshot and charges once', async () => {
  const app = await processImage(1000, 4000);
  await app.sendReply(
    createSuccess({ tasks: [{ text: 'Boil' }, { text: 'Drain' }] }),
  );
  expect(app.freeUsed).toBe(0);
  await app.sendReply(
    createSuccess({ tasks: [{ text: 'Drain' }, { text: 'Serve' }] }),
  );
  expect(app.records[0].tasks.map(({ text }) => text)).toEqual([
    'Boil',
    'Drain',
    'Serve',
  ]);
  expect(app.freeUsed).toBe(1);
});

test.each([
  ['needs over 10 tiles', 1000, 30_000, /too long/],
  ['cannot be decoded', 0, 0, /Couldn't open/],
])(
  'fails without an upload when the image %s',
  async (_name, width, height, error) => {
    const app = await processImage(width, height);
    expect(app.records).toMatchObject([
      { status: 'failed', error: expect.stringMatching(error) },
    ]);
    expect(app.requests).toEqual([]);
    expect(app.device.temporaryImages.size).toBe(0);
  },
);

test('gives the slots of stalled images to other jobs, and loads them again later', async () => {
  const app = await TestApp.launch({ faults: ['stalledImage'] });
  await app.processPhotos(0, 1);
  app.phone.setState({ faults: [] });
  await app.processPhotos(2);
  expect(app.requests).toEqual([]);
  await advanceTime(30_000);
  expect(app.uploadingAssetIds).toEqual(['photo-2']);
  await advanceTime(1000);
  expect(app.uploadingAssetIds).toEqual(['photo-2', 'photo-0']);
});

test('fails an image that always stalls', async () => {
  const app = await TestApp.launch({ faults: ['stalledImage'] });
  await app.processPhotos(0);
  for (let count = 0; count < 6; count++) await advanceTime(MINUTE_MS);
  expect(app.records).toMatchObject([
    { status: 'failed', error: expect.stringMatching(/too long to load/) },
  ]);
});

describe('temporary JPEGs', () => {
  const answerAll = result => async (app: TestApp) => {
    while (app.requests.length > 0) await app.sendReply(result);
  };

  test.each([
    ['successes', answerAll(createSuccess())],
    ['refusals', answerAll({ kind: 'refused', statusCode: 400 })],
    ['timeouts', answerAll({ kind: 'unreachable' })],
    ['Cancel', app => app.runThunk(cancelQueue())],
    ['Delete all', app => app.runThunk(deleteAllData())],
  ])('are released after %s', async (_name, endJobs) => {
    const app = await TestApp.launch();
    await app.processPhotos(0, 1, 2, 3, 4);
    expect(app.device.temporaryImages.size).toBeGreaterThan(0);
    await endJobs(app);
    expect(app.device.temporaryImages.size).toBe(0);
  });

  test('are released when the thumbnail cannot be written', async () => {
    const app = await TestApp.launch({ faults: ['imageWrite'] });
    await app.processPhotos(0);
    expect(app.queueStatus).toBe('storage');
    expect(app.device.temporaryImages.size).toBe(0);
  });
});
