import { createImage } from './support/extractRequest';
import { API_KEY } from './support/mockModel';
import { expectError, startTestRelay } from './support/testRelay';

const EXTRACTED_TEXT = 'Lisbon';
const CLIENT_ADDRESS = '192.0.2.77';

/** Sends a screenshot through a proxy, and returns everything that must stay private. */
async function sendScreenshot(options, fields?) {
  const relay = await startTestRelay({
    ...options,
    environment: { TRUST_PROXY: 'loopback' },
  });
  const image = await createImage().jpeg().toBuffer();
  const response = await relay.extract(
    { image, ...fields },
    { headers: { 'x-forwarded-for': CLIENT_ADDRESS } },
  );
  const privateValues = [
    EXTRACTED_TEXT,
    API_KEY,
    CLIENT_ADDRESS,
    '127.0.0.1',
    image.toString('base64').slice(0, 24),
  ];
  return {
    relay,
    response,
    requestLog: relay.logLines.filter(line => line.includes('reqId')).join(''),
    findLeaks: text => privateValues.filter(value => text.includes(value)),
  };
}

test('no cache may store a reply', async () => {
  const { response } = await sendScreenshot({});

  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('a success logs its route and status, and the provider gets no client address', async () => {
  const { relay, response, requestLog, findLeaks } = await sendScreenshot({});

  expect(await response.text()).toContain(EXTRACTED_TEXT);
  expect(requestLog).toMatch(/"route":"\/extract".*"statusCode":200/s);
  expect(findLeaks(requestLog)).toEqual([]);
  const { request, rawBody } = await relay.model.waitForCall();
  expect(`${request.rawHeaders}${rawBody}`).not.toContain(CLIENT_ADDRESS);
});

test.each([
  {
    name: 'a provider error that quotes the key and the request',
    code: 'upstream_error',
    handleCall: call =>
      call.sendJson(401, { error: { message: `${API_KEY} ${call.rawBody}` } }),
  },
  {
    name: 'invalid JSON',
    code: 'malformed_reply',
    handleCall: call =>
      call.sendMessage({ content: `{"title":${EXTRACTED_TEXT}}` }),
  },
  {
    name: 'a refusal',
    code: 'malformed_reply',
    handleCall: call => call.sendMessage({ refusal: EXTRACTED_TEXT }),
  },
  {
    name: 'an invalid field',
    code: 'invalid_request',
    fields: {
      tier: EXTRACTED_TEXT,
      capturedAt: EXTRACTED_TEXT,
      locale: EXTRACTED_TEXT,
    },
  },
])(
  '$name is reported by its code and quotes nothing',
  async ({ code, handleCall, fields }) => {
    const { response, requestLog, findLeaks } = await sendScreenshot(
      { handleCall },
      fields,
    );

    for (const text of [await response.text(), requestLog]) {
      expect(text).toContain(code);
      expect(findLeaks(text)).toEqual([]);
    }
  },
);

test('an unexpected error is logged as its type and stack frames, without its message', async () => {
  const error = new RangeError(
    `Cannot parse ${EXTRACTED_TEXT}\n    at ${EXTRACTED_TEXT} airport`,
  );

  const { response, requestLog, findLeaks } = await sendScreenshot({
    engine: { extract: () => Promise.reject(error) },
  });

  await expectError(
    response,
    500,
    'internal_error',
    /^The relay failed unexpectedly\.$/,
  );
  expect(requestLog).toMatch(/RangeError.*privacy\.test\.ts/);
  expect(findLeaks(requestLog)).toEqual([]);
});

test.each([`/${EXTRACTED_TEXT}?q=${EXTRACTED_TEXT}`, `/%zz${EXTRACTED_TEXT}`])(
  'the URL %s is neither logged nor quoted',
  async path => {
    const relay = await startTestRelay();

    const response = await fetch(relay.url + path);

    expect(`${await response.text()}${relay.logLines}`).not.toContain(
      EXTRACTED_TEXT,
    );
  },
);
