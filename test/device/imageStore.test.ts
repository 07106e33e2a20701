import { createImageStore } from '../../src/device/createImageStore';
import { createFileSystemDouble } from './doubles/fileSystem';

const RELATIVE_PATH = 'thumbnails/1.jpg';

function setUp() {
  const { library, files } = createFileSystemDouble();
  const imageCache = { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() };
  const imageStore = createImageStore(library, imageCache);
  function saveImage(content) {
    const uri = `file:///cache/ImageManipulator/${content}.jpg`;
    files.set(uri, content);
    return imageStore.save(RELATIVE_PATH, { uri });
  }
  return { imageStore, saveImage, files, imageCache };
}

test('saves into a new directory, and replaces an existing file', async () => {
  const { imageStore, saveImage, files } = setUp();
  await saveImage('first');
  await saveImage('second');
  const uri = imageStore.resolveUri(RELATIVE_PATH);
  expect(uri).toBe('file:///documents/images/thumbnails/1.jpg');
  expect(files.get(uri)).toBe('second');
});

test('rejects when the copy fails', async () => {
  await expect(
    setUp().imageStore.save(RELATIVE_PATH, { uri: 'file:///missing.jpg' }),
  ).rejects.toThrow('Cannot copy');
});

test('removes a file, and succeeds when it is already gone', async () => {
  const { imageStore, saveImage, files } = setUp();
  await saveImage('first');
  await imageStore.remove(RELATIVE_PATH);
  expect(files.has(imageStore.resolveUri(RELATIVE_PATH))).toBe(false);
  await expect(imageStore.remove(RELATIVE_PATH)).resolves.toBeUndefined();
});

test('clears stored images, temporary images and both caches, and nothing else', async () => {
  const { imageStore, saveImage, files, imageCache } = setUp();
  files.set('file:///documents/mmkv/library', 'records');
  await saveImage('first');
  await imageStore.clear();
  expect([...files.values()]).toEqual(['records']);
  expect(imageCache.clearDiskCache).toHaveBeenCalled();
  expect(imageCache.clearMemoryCache).toHaveBeenCalled();
  await expect(imageStore.clear()).resolves.toBeUndefined();
});
