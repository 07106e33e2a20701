import { createImagePreparer } from '../../src/device/createImagePreparer';
import { createFileSystemDouble } from './doubles/fileSystem';
import { createNativeError } from './doubles/nativeError';

const SOURCE_SIZE = { width: 1000, height: 6000 };
const PLAN = {
  crop: { originX: 0, originY: 2000, width: 1000, height: 2250 },
  outputSize: { width: 697, height: 1568 },
  quality: 0.8,
};

/** In this double of expo-image-manipulator, a saved file holds the operations that produced it. */
function setUp(decode = async () => SOURCE_SIZE) {
  const { library: fileSystem, files } = createFileSystemDouble();
  const decodeSource = jest.fn(decode);
  const writeFile = jest.fn((uri, content) => files.set(uri, content));
  const nativeObjects = new Set();

  function allocateObject(fields) {
    const object = { ...fields, release: () => nativeObjects.delete(object) };
    nativeObjects.add(object);
    return object;
  }

  function manipulate(source) {
    const operations = [];
    const addOperation = name => options => {
      operations.push({ [name]: options });
      return context;
    };
    async function saveAsync(options) {
      const uri = `file:///cache/ImageManipulator/${files.size}.jpg`;
      writeFile(uri, [...operations, options]);
      return { uri };
    }
    const context = allocateObject({
      crop: addOperation('crop'),
      resize: addOperation('resize'),
      async renderAsync() {
        const { width, height } =
          typeof source === 'string' ? await decodeSource(source) : source;
        return allocateObject({ width, height, saveAsync });
      },
    });
    return context;
  }

  const preparer = createImagePreparer(
    { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
    fileSystem,
  );
  const controller = new AbortController();
  const loadImage = () => preparer.loadImage('ph://1', controller.signal);
  return {
    loadImage,
    controller,
    files,
    decodeSource,
    writeFile,
    nativeObjects,
  };
}

test('decodes once, encodes each plan, and releases everything', async () => {
  const { loadImage, files, decodeSource, nativeObjects } = setUp();
  const image = await loadImage();
  expect(image).toMatchObject(SOURCE_SIZE);

  const jpegs = [await image.encodeJpeg(PLAN), await image.encodeJpeg(PLAN)];
  const { uri, formDataPart } = jpegs[1];
  expect(decodeSource.mock.calls).toEqual([['ph://1']]);
  expect(files.get(uri)).toEqual([
    { crop: PLAN.crop },
    { resize: PLAN.outputSize },
    { format: 'jpeg', compress: 0.8 },
  ]);
  expect(formDataPart).toEqual({
    uri,
    type: 'image/jpeg',
    name: 'screenshot.jpg',
  });

  [image, ...jpegs].forEach(resource => resource.release());
  expect(files.size).toBe(0);
  expect(nativeObjects.size).toBe(0);
  expect(jpegs[0].release).not.toThrow();
});

test('rejects for a missing image', async () => {
  const error = createNativeError('ERR_IMAGE_NOT_FOUND');
  const { loadImage, nativeObjects } = setUp(() => Promise.reject(error));
  await expect(loadImage()).rejects.toBe(error);
  expect(nativeObjects.size).toBe(0);
});

test('releases the output when saving fails', async () => {
  const { loadImage, writeFile, nativeObjects } = setUp();
  writeFile.mockImplementation(() => {
    throw createNativeError('ERR_IMAGE_WRITE_FAILED');
  });
  const image = await loadImage();
  await expect(image.encodeJpeg(PLAN)).rejects.toThrow(
    'ERR_IMAGE_WRITE_FAILED',
  );
  image.release();
  expect(nativeObjects.size).toBe(0);
});

test('does not decode after an abort', async () => {
  const { loadImage, controller, decodeSource } = setUp();
  controller.abort();
  await expect(loadImage()).rejects.toThrow('aborted');
  expect(decodeSource).not.toHaveBeenCalled();
});

test('abandons a stalled download on abort, and releases the image when it arrives', async () => {
  let finishDownload;
  const { loadImage, controller, nativeObjects } = setUp(
    () => new Promise(resolve => (finishDownload = resolve)),
  );
  const loading = loadImage();
  controller.abort();
  await expect(loading).rejects.toThrow('aborted');

  finishDownload(SOURCE_SIZE);
  await new Promise(resolve => setTimeout(resolve));
  expect(nativeObjects.size).toBe(0);
});
