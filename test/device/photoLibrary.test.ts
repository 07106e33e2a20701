import { createAndroidPhotoSource } from '../../src/device/photos/createAndroidPhotoSource';
import { createIosPhotoSource } from '../../src/device/photos/createIosPhotoSource';
import { createPhotoLibrary } from '../../src/device/photos/createPhotoLibrary';
import { createCameraRollDouble } from './doubles/cameraRoll';
import { createNativeError } from './doubles/nativeError';
import { ANDROID, IOS, PLATFORMS } from './doubles/platforms';

const NEWEST_CAPTURE = '2027-06-01T12:00:00.900Z';

/** Creates photos 400 ms apart, so that several share each second. */
function createPhotos(count, isScreenshot = () => true) {
  return Array.from({ length: count }, (_, index) => ({
    uri: `photo-${index}`,
    capturedAt: Date.parse(NEWEST_CAPTURE) - index * 400,
    isScreenshot: isScreenshot(index),
  }));
}

const getScreenshotUris = photos =>
  photos.filter(photo => photo.isScreenshot).map(photo => photo.uri);
const getAssetIds = page => page.assets.map(asset => asset.assetId);

function setUp(platform, photos, status = 'granted') {
  const { library, device } = createCameraRollDouble(platform, photos);
  function File(uri) {
    return { exists: device.findPhoto(uri) !== undefined };
  }
  const source =
    platform.os === 'ios'
      ? createIosPhotoSource(library)
      : createAndroidPhotoSource(library, { File }, platform.apiLevel);
  const runPrompt = jest.fn(showPrompt => showPrompt());
  const photoLibrary = createPhotoLibrary(
    source,
    { getStatus: async () => status },
    runPrompt,
  );
  return { photoLibrary, library, device, runPrompt };
}

/** Returns the asset ids of each page from `query.cursor` on. */
async function readPages(photoLibrary, query) {
  const page = await photoLibrary.getScreenshots(query);
  const laterPages =
    page.nextCursor === null
      ? []
      : await readPages(photoLibrary, { ...query, cursor: page.nextCursor });
  return [getAssetIds(page), ...laterPages];
}

describe.each(PLATFORMS)('PhotoLibrary on $os', platform => {
  test.each(['granted', 'limited'])(
    'describes a screenshot under %s access',
    async status => {
      const { photoLibrary } = setUp(platform, createPhotos(1), status);
      expect(await photoLibrary.getScreenshots({ pageSize: 10 })).toEqual({
        assets: [
          {
            assetId: 'photo-0',
            capturedAt: NEWEST_CAPTURE,
            width: 1170,
            height: 2532,
          },
        ],
        nextCursor: null,
      });
      expect(photoLibrary.resolveUri('photo-0')).toBe('photo-0');
    },
  );

  test.each([
    { interval: 1, pageSize: 60 },
    { interval: 1, pageSize: 700 },
    { interval: 7, pageSize: 60 },
    { interval: 650, pageSize: 1 },
  ])(
    'pages through 1 screenshot in $interval photos, $pageSize at a time',
    async ({ interval, pageSize }) => {
      const photos = createPhotos(
        2000,
        index => index % interval === interval - 1,
      );
      const pages = await readPages(setUp(platform, photos).photoLibrary, {
        pageSize,
      });
      expect(pages.flat()).toEqual(getScreenshotUris(photos));
      expect(new Set(pages.slice(0, -1).map(page => page.length))).toEqual(
        new Set([pageSize]),
      );
    },
  );

  test('returns one empty page for a library without screenshots', async () => {
    const { photoLibrary } = setUp(
      platform,
      createPhotos(1000, () => false),
    );
    expect(await readPages(photoLibrary, { pageSize: 10 })).toEqual([[]]);
  });

  test.each([
    ['earlier assets', ['photo-3', 'photo-4']],
    ['the last assets', ['photo-148', 'photo-149']],
  ])('skips nothing after %s of a page are deleted', async (_, deletedUris) => {
    const photos = createPhotos(500);
    const { photoLibrary, device } = setUp(platform, photos);
    const { nextCursor: cursor } = await photoLibrary.getScreenshots({
      pageSize: 150,
    });
    device.removePhotos(deletedUris);
    const pages = await readPages(photoLibrary, { pageSize: 150, cursor });
    expect(pages.flat().slice(-350)).toEqual(
      getScreenshotUris(photos.slice(150)),
    );
  });

  test('applies capturedAfter exclusively, to the millisecond', async () => {
    const photos = createPhotos(5);
    const pages = await readPages(setUp(platform, photos).photoLibrary, {
      pageSize: 10,
      capturedAfter: photos[1].capturedAt,
    });
    expect(pages).toEqual([['photo-0']]);
  });

  test.each(['undetermined', 'denied'])(
    'reads and deletes nothing while access is %s',
    async status => {
      const { photoLibrary } = setUp(platform, createPhotos(1), status);
      await expect(
        photoLibrary.getScreenshots({ pageSize: 1 }),
      ).rejects.toThrow('photos permission');
      await expect(photoLibrary.deleteAssets(['photo-0'])).rejects.toThrow(
        'photos permission',
      );
      expect(await photoLibrary.hasAsset('photo-0')).toBe(false);
    },
  );

  test('deletes the assets that still exist behind one prompt', async () => {
    const { photoLibrary, device, runPrompt } = setUp(
      platform,
      createPhotos(3),
    );
    expect(
      await photoLibrary.deleteAssets(['photo-0', 'missing', 'photo-2']),
    ).toBe('deleted');
    expect(device.promptDeletion).toHaveBeenCalledTimes(1);
    expect(runPrompt).toHaveBeenCalledTimes(1);
    expect(await photoLibrary.hasAsset('photo-0')).toBe(false);
    expect(await photoLibrary.hasAsset('photo-1')).toBe(true);
  });

  test('gives each of two concurrent deletions its own answer', async () => {
    const { photoLibrary, device } = setUp(platform, createPhotos(2));
    device.promptDeletion.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 0, false)),
    );
    const results = await Promise.all([
      photoLibrary.deleteAssets(['photo-0']),
      photoLibrary.deleteAssets(['photo-1']),
    ]);
    expect(results).toEqual(['declined', 'deleted']);
    expect(getScreenshotUris(device.photos)).toEqual(['photo-0']);
  });

  test('does not report another failure as declined', async () => {
    const { photoLibrary, library } = setUp(platform, createPhotos(1));
    const error = createNativeError('ERROR', 'Activity is null');
    library.deletePhotos = () => Promise.reject(error);
    await expect(photoLibrary.deleteAssets(['photo-0'])).rejects.toBe(error);
  });
});

describe('The iOS photo source', () => {
  test('scans all photos when the smart album has a localized title', async () => {
    const photos = createPhotos(2000, index => index > 700 && index % 9 === 0);
    const { photoLibrary, device } = setUp(IOS, photos);
    device.albumTitle = 'Bildschirmfotos';
    const pages = await readPages(photoLibrary, { pageSize: 60 });
    expect(pages.flat()).toEqual(getScreenshotUris(photos));
    expect(pages.map(page => page.length)).toEqual([60, 60, 25]);
  });

  test('does not take an asset that is only in iCloud for deleted', async () => {
    const { photoLibrary } = setUp(IOS, [{ uri: 'photo-0', isInCloud: true }]);
    expect(await photoLibrary.hasAsset('photo-0')).toBe(true);
  });
});

describe('The Android photo source', () => {
  test.each([
    ['Screenshots', 'IMG_1.png', 1],
    ['ScreenCapture', 'IMG_1.png', 1],
    ['Chrome', 'Screenshot_20270601.png', 1],
    ['Camera', 'IMG_1.jpg', 0],
  ])(
    'counts %s/%s as %i screenshots',
    async (bucket, filename, expectedCount) => {
      const { photoLibrary } = setUp(ANDROID, [
        { ...createPhotos(1)[0], bucket, filename },
      ]);
      const { assets } = await photoLibrary.getScreenshots({ pageSize: 1 });
      expect(assets).toHaveLength(expectedCount);
    },
  );

  test('repeats nothing around rows that the library cannot read', async () => {
    const photos = createPhotos(900).map((photo, index) => ({
      ...photo,
      isUnreadable: index % 20 === 3,
    }));
    const pages = await readPages(setUp(ANDROID, photos).photoLibrary, {
      pageSize: 400,
    });
    expect(pages.flat()).toEqual(
      getScreenshotUris(photos.filter(photo => !photo.isUnreadable)),
    );
  });

  test('orders a page by capture time', async () => {
    const { photoLibrary } = setUp(ANDROID, createPhotos(2).reverse());
    expect(await readPages(photoLibrary, { pageSize: 2 })).toEqual([
      ['photo-0', 'photo-1'],
    ]);
  });

  test.each([
    [0, []],
    [2001, [2000, 1]],
  ])('deletes %i assets in requests of %j', async (count, expectedSizes) => {
    const photos = createPhotos(count);
    const { photoLibrary, device } = setUp(ANDROID, photos);
    expect(await photoLibrary.deleteAssets(getScreenshotUris(photos))).toBe(
      'deleted',
    );
    expect(
      device.promptDeletion.mock.calls.map(([uris]) => uris.length),
    ).toEqual(expectedSizes);
  });

  test.each([
    [29, false],
    [30, true],
  ])('at API level %i, confirmsDeletion is %p', (apiLevel, expected) => {
    expect(
      setUp({ ...ANDROID, apiLevel }, []).photoLibrary.confirmsDeletion,
    ).toBe(expected);
  });
});
