import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PIXELS } from '@snapsprig/contract';
import fc from 'fast-check';
import { createForm, createImage } from './support/extractRequest';
import { expectError, startTestRelay } from './support/testRelay';

const PAGE_ORIGIN = 'http://localhost:8081';

const createJpeg = (width?, height?) =>
  createImage(width, height).jpeg().toBuffer();
const createPaddedJpeg = async byteCount =>
  Buffer.concat([await createJpeg()], byteCount);

test('GET /health names the engine', async () => {
  const relay = await startTestRelay();

  const response = await fetch(`${relay.url}/health`);

  expect(await response.json()).toEqual({ status: 'ok', engine: 'vision' });
});

test.each([
  ['/extract', {}, 404, 'not_found'],
  [
    '/missing',
    {
      method: 'POST',
      body: '{',
      headers: { 'content-type': 'application/json' },
    },
    404,
    'not_found',
  ],
  ['/%zz', {}, 400, 'invalid_request'],
])(
  '%s with %j has the error body of the contract',
  async (path, init, statusCode, code) => {
    const relay = await startTestRelay();

    await expectError(await fetch(relay.url + path, init), statusCode, code);
  },
);

describe('fields', () => {
  test.each([
    ['tier', undefined],
    ['tier', 'premium'],
    ['capturedAt', 'yesterday'],
    ['capturedAt', '2027-02-30T10:00:00'],
    ['locale', 'en_US'],
    ['locale', 'en-a'],
    ['image', undefined],
    ['image', 'not a file'],
  ])('%s=%s is rejected by name', async (name, value) => {
    const relay = await startTestRelay();

    const response = await relay.extract({ [name]: value });

    await expectError(response, 400, 'invalid_request', `^${name}: `);
    expect(relay.model.calls).toEqual([]);
  });

  test('capturedAt defaults to now, and locale to en-US', async () => {
    const relay = await startTestRelay();
    const getDate = () => new Date().toISOString().slice(0, 10);
    const dateBefore = getDate();

    await relay.extract({ capturedAt: undefined });

    const [context] = (await relay.model.waitForCall()).body.messages[1]
      .content;
    expect(context.text).toMatch(new RegExp(`(${dateBefore}|${getDate()})T`));
    expect(context.text).toContain('en-US');
  });
});

describe('body', () => {
  test.each([
    ['application/json', '{"tier":"fast"}'],
    ['application/json', ''],
    ['image/jpeg', 'bytes'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=x', ''],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\ntruncated',
    ],
  ])('of type %s with %j is invalid_request', async (contentType, body) => {
    const relay = await startTestRelay();

    const response = await relay.extract(
      {},
      { body, headers: { 'content-type': contentType } },
    );

    await expectError(response, 400, 'invalid_request');
  });

  test('with a second file is limit_exceeded', async () => {
    const relay = await startTestRelay();

    await expectError(
      await relay.extract({ attachment: await createJpeg() }),
      413,
      'limit_exceeded',
    );
  });

  test('with too many fields is limit_exceeded', async () => {
    const relay = await startTestRelay();
    const body = await createForm();
    for (let index = 0; index < 20; index++) body.append(`field${index}`, 'x');

    await expectError(await relay.extract({}, { body }), 413, 'limit_exceeded');
  });

  test('with an excessive Content-Length is rejected before it is sent', async () => {
    const relay = await startTestRelay();
    const upload = request(`${relay.url}/extract`, {
      method: 'POST',
      headers: {
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 2 * MAX_IMAGE_BYTES,
      },
    });

    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });
});

describe('image', () => {
  test.each([
    ['bytes', () => createPaddedJpeg(MAX_IMAGE_BYTES)],
    ['pixels', () => createJpeg(MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS)],
  ])('at the limit of %s is accepted', async (_name, createUpload) => {
    const relay = await startTestRelay();

    const response = await relay.extract({ image: await createUpload() });

    expect(response.status).toBe(200);
  });

  test.each([
    [
      'one byte too large',
      () => createPaddedJpeg(MAX_IMAGE_BYTES + 1),
      'bytes',
    ],
    ['far too large', () => createPaddedJpeg(2 * MAX_IMAGE_BYTES), 'bytes'],
    [
      'one pixel too wide',
      () => createJpeg(MAX_IMAGE_EDGE_PIXELS + 1, 8),
      'pixels',
    ],
    [
      'one pixel too tall',
      () => createJpeg(8, MAX_IMAGE_EDGE_PIXELS + 1),
      'pixels',
    ],
  ])('that is %s is limit_exceeded', async (_name, createUpload, unit) => {
    const relay = await startTestRelay();

    const response = await relay.extract({ image: await createUpload() });

    await expectError(response, 413, 'limit_exceeded', unit);
    expect(relay.model.calls).toEqual([]);
  });

  test.each([
    ['empty', () => Buffer.alloc(0)],
    ['a PNG', () => createImage().png().toBuffer()],
    ['only a JPEG signature', async () => (await createJpeg()).subarray(0, 4)],
    [
      'a truncated JPEG',
      async () => (await createJpeg(720, 1560)).subarray(0, -500),
    ],
  ])('that is %s is unsupported_image', async (_name, createUpload) => {
    const relay = await startTestRelay();

    const response = await relay.extract({ image: await createUpload() });

    await expectError(response, 415, 'unsupported_image');
    expect(relay.model.calls).toEqual([]);
  });

  test('with any corrupt byte is accepted or rejected, and never a server error', async () => {
    const relay = await startTestRelay();
    const jpeg = await createJpeg();

    await fc.assert(
      fc.asyncProperty(
        fc.nat(jpeg.length - 1),
        fc.nat(255),
        async (index, byte) => {
          const image = Buffer.from(jpeg).fill(byte, index, index + 1);
          expect([200, 413, 415]).toContain(
            (await relay.extract({ image })).status,
          );
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('CORS', () => {
  test('lets the configured origin read an error and its Retry-After', async () => {
    const relay = await startTestRelay({
      environment: {
        CORS_ORIGIN: `${PAGE_ORIGIN}/`,
        RATE_LIMIT_PER_MINUTE: '1',
      },
    });
    const headers = { origin: PAGE_ORIGIN };

    const responses = [
      await fetch(`${relay.url}/extract`, {
        method: 'OPTIONS',
        headers: { ...headers, 'access-control-request-method': 'POST' },
      }),
      await relay.extract({}, { headers }),
      await relay.extract({}, { headers }),
    ];

    expect(responses.map(response => response.status)).toEqual([204, 200, 429]);
    for (const response of responses) {
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'access-control-allow-origin': PAGE_ORIGIN,
        'access-control-expose-headers': 'Retry-After',
      });
    }
  });

  test.each([undefined, 'http://localhost:9000'])(
    'with CORS_ORIGIN=%s allows no other origin',
    async origin => {
      const relay = await startTestRelay({
        environment: { CORS_ORIGIN: origin },
      });

      const response = await relay.extract(
        {},
        { headers: { origin: PAGE_ORIGIN } },
      );

      expect(response.headers.has('access-control-allow-origin')).toBe(false);
    },
  );
});
