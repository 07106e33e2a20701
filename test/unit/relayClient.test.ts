import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createRelayClient } from '../../src/services/createRelayClient';
import { FLIGHT_OUTPUT } from '../relay/support/mockModel';

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});
afterAll(() => {
  server.close();
  server.closeAllConnections();
});

/** Starts an upload, and resolves once the server has read it. */
async function startUpload() {
  const controller = new AbortController();
  const result = createRelayClient(
    `http://127.0.0.1:${server.address().port}`,
    'fetch',
  ).extract(
    {
      formDataPart: new Blob(['JPEG bytes'], { type: 'image/jpeg' }),
      capturedAt: '2027-01-05T18:30:00',
      signal: controller.signal,
    },
    'fast',
  );
  const [request, response] = await once(server, 'request');
  return { controller, result, request, response, body: await buffer(request) };
}

async function getResult(statusCode: number, body: unknown, headers = {}) {
  const { response, result } = await startUpload();
  response
    .writeHead(statusCode, headers)
    .end(typeof body === 'string' ? body : JSON.stringify(body));
  return result;
}

test('posts the image, tier, capture time and locale, and no identifier', async () => {
  const { request, response, result, body } = await startUpload();
  response.end(JSON.stringify(FLIGHT_OUTPUT));
  const form = await new Response(body, {
    headers: request.headers,
  }).formData();

  expect(request).toMatchObject({ method: 'POST', url: '/extract' });
  expect(Object.fromEntries(form)).toEqual({
    tier: 'fast',
    capturedAt: '2027-01-05T18:30:00',
    locale: expect.stringMatching(/^[a-z]{2,3}\b/),
    image: expect.objectContaining({ type: 'image/jpeg' }),
  });
  expect(await form.get('image').text()).toBe('JPEG bytes');
  expect(request.headers).not.toHaveProperty('cookie');
  expect(request.headers).not.toHaveProperty('authorization');
  expect(await result).toMatchObject({ kind: 'ok', extraction: FLIGHT_OUTPUT });
});

test.each([
  ['truncated JSON', 200, '{"title":"Fli'],
  ['an empty body', 200, ''],
  ['a missing field', 200, { ...FLIGHT_OUTPUT, events: undefined }],
  [
    'an impossible date',
    200,
    { ...FLIGHT_OUTPUT, tasks: [{ text: 'Pay', due: '2027-02-30' }] },
  ],
  [
    "the relay's report of a malformed model reply",
    502,
    { error: { code: 'malformed_reply', message: '' } },
  ],
])('treats %s as malformed', async (_name, statusCode, body) => {
  expect(await getResult(statusCode, body)).toEqual({ kind: 'malformed' });
});

test.each([400, 413, 500, 502, 504])(
  'treats HTTP %i as a refusal',
  async statusCode => {
    expect(await getResult(statusCode, '<html>')).toEqual({
      kind: 'refused',
      statusCode,
    });
  },
);

test.each([
  [429, { 'retry-after': '7' }, 7000],
  [503, { 'retry-after': 'Thu, 07 Jan 2027 12:02:00 GMT' }, 120_000],
  [503, {}, 30_000],
  [429, { 'retry-after': 'soon' }, 30_000],
  [429, { 'retry-after': '99999999999' }, 86_400_000],
])(
  'pauses on HTTP %i with %j for %i ms',
  async (statusCode, headers, retryAfterMs) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T12:00:00Z'));
    expect(await getResult(statusCode, '', headers)).toEqual({
      kind: 'busy',
      retryAfterMs,
    });
  },
);

test.each([
  ['the connection drops', ({ response }) => response.destroy()],
  ['the upload is cancelled', ({ controller }) => controller.abort()],
  ['30 s pass without a reply', () => jest.advanceTimersByTime(30_000)],
])(
  'reports the relay as unreachable when %s',
  async (_name, interruptUpload) => {
    jest.useFakeTimers({
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
    });
    const upload = await startUpload();
    interruptUpload(upload);
    expect(await upload.result).toEqual({ kind: 'unreachable' });
  },
);
