import { MAX_COUNTS, MAX_LENGTHS } from '@snapsprig/contract';
import { createImage } from './support/extractRequest';
import { API_KEY, FLIGHT_OUTPUT } from './support/mockModel';
import { expectError, holdCall, startTestRelay } from './support/testRelay';

const FLIGHT_JSON = JSON.stringify(FLIGHT_OUTPUT);

function listNodes(value) {
  return value instanceof Object
    ? [value, ...Object.values(value).flatMap(listNodes)]
    : [];
}

describe('the request to the model', () => {
  test('has the key, the unchanged image, the capture time and the locale', async () => {
    const relay = await startTestRelay();
    const image = await createImage().jpeg().toBuffer();

    await relay.extract({
      image,
      capturedAt: '2026-12-30T18:30',
      locale: 'pt-PT',
    });

    const { request, body } = await relay.model.waitForCall();
    const [context, imagePart] = body.messages[1].content;
    expect(request.url).toBe('/v1/chat/completions');
    expect(request.headers.authorization).toBe(`Bearer ${API_KEY}`);
    expect(imagePart.image_url.url).toBe(
      `data:image/jpeg;base64,${image.toString('base64')}`,
    );
    expect(context.text).toContain('wednesday 2026-12-30T18:30:00');
    expect(context.text).toContain('friday 2027-01-01');
    expect(context.text).toContain('pt-PT');
  });

  test('uses the model of the tier, with one system prompt', async () => {
    const relay = await startTestRelay();

    await relay.extract({ tier: 'standard' });
    await relay.extract({ tier: 'fast', locale: 'de', capturedAt: undefined });

    const [standard, fast] = relay.model.calls.map(call => call.body);
    expect([standard.model, fast.model]).toEqual([
      'mock-standard',
      'mock-fast',
    ]);
    expect(fast.messages[0]).toEqual(standard.messages[0]);
  });

  test('has a strict schema, which the prompt repeats', async () => {
    const relay = await startTestRelay();

    await relay.extract();

    const { body } = await relay.model.waitForCall();
    const { strict, schema } = body.response_format.json_schema;
    const nodes = listNodes(schema);
    const objectNodes = nodes.filter(node => node.type === 'object');
    expect(strict).toBe(true);
    expect(objectNodes).toHaveLength(3);
    expect(objectNodes[0]).toBe(schema);
    for (const node of objectNodes) {
      expect(node.required).toEqual(Object.keys(node.properties));
      expect(node.additionalProperties).toBe(false);
    }
    expect(nodes.filter(node => 'default' in node)).toEqual([]);
    expect(body.messages[0].content).toContain(JSON.stringify(schema));
  });

  test.each([
    [undefined, false],
    ['true', undefined],
  ])('with MODEL_OMIT_STORE=%s has store=%s', async (setting, expected) => {
    const relay = await startTestRelay({
      environment: { MODEL_OMIT_STORE: setting },
    });

    await relay.extract();

    expect((await relay.model.waitForCall()).body.store).toBe(expected);
  });
});

describe('a usable reply', () => {
  test.each([
    ['plain JSON', FLIGHT_JSON],
    ['fenced JSON', `\`\`\`json\n${FLIGHT_JSON}\n\`\`\``],
    ['JSON inside prose', `Here it is:\n\`\`\`\n${FLIGHT_JSON}\n\`\`\`\nDone.`],
  ])('is accepted as %s', async (_name, content) => {
    const relay = await startTestRelay({
      handleCall: call => call.sendMessage({ content }),
    });

    const response = await relay.extract();

    expect(response.status).toBe(200);
    expect(await response.json()).toMatchObject(FLIGHT_OUTPUT);
  });

  test('is bounded, and has its dates resolved from the capture time', async () => {
    const relay = await startTestRelay({
      handleCall: call =>
        call.sendOutput({
          ...FLIGHT_OUTPUT,
          title: 'x'.repeat(1000),
          category: 'aviation',
          keywords: Array.from({ length: 200 }, (_, index) => `word${index}`),
          confidence: 0.9,
          events: [
            {
              title: 'Party',
              start: '--12-19T20:00',
              weekday: 'Saturday',
              allDay: false,
            },
            { title: 'Fair', start: '--03-02', weekday: 'mardi', allDay: true },
            {
              title: 'Exam',
              start: '--02-30',
              sourceText: '30 Feb',
              allDay: true,
            },
          ],
        }),
    });

    const extraction = await (await relay.extract()).json();

    expect(extraction.title).toHaveLength(MAX_LENGTHS.title);
    expect(extraction.keywords).toHaveLength(MAX_COUNTS.keywords);
    expect(extraction).not.toHaveProperty('confidence');
    expect(extraction).toMatchObject({
      category: 'other',
      keyPoints: ['Gate B12', 'Exam: 30 Feb'],
      events: [{ start: '2026-12-19T20:00:00' }, { start: '2027-03-02' }],
    });
  });
});

describe('an unusable reply', () => {
  test.each([
    ['prose', { content: 'A flight booking.' }, 'stop', 'not JSON'],
    ['invalid JSON', { content: '{"title": }' }, 'stop', 'not JSON'],
    ['missing fields', { content: '{"title":"Flight"}' }, 'stop', 'schema'],
    ['no content', {}, 'stop', 'not JSON'],
    [
      'truncation',
      { content: FLIGHT_JSON.slice(0, -20) },
      'length',
      'truncated',
    ],
    ['a refusal', { refusal: 'I cannot help with that.' }, 'stop', 'refused'],
    ['a content filter', { content: FLIGHT_JSON }, 'content_filter', 'refused'],
  ])(
    'with %s is malformed_reply',
    async (_name, message, finishReason, expectedMessage) => {
      const relay = await startTestRelay({
        handleCall: call => call.sendMessage(message, finishReason),
      });

      await expectError(
        await relay.extract(),
        502,
        'malformed_reply',
        expectedMessage,
      );
      expect(relay.model.calls).toHaveLength(1);
    },
  );
});

describe('a provider failure', () => {
  test.each([
    ['status 401', call => call.sendJson(401, { error: {} }), 'status 401'],
    ['status 500', call => call.sendJson(500, { error: {} }), 'status 500'],
    ['a reset connection', call => call.response.destroy(), 'failed'],
    [
      'an HTML page',
      call => call.response.end('<html>'),
      'not a chat completion',
    ],
    [
      'no choices',
      call => call.sendJson(200, { choices: [] }),
      'not a chat completion',
    ],
  ])(
    'with %s is upstream_error, without a retry',
    async (_name, handleCall, expectedMessage) => {
      const relay = await startTestRelay({ handleCall });

      await expectError(
        await relay.extract(),
        502,
        'upstream_error',
        expectedMessage,
      );
      expect(relay.model.calls).toHaveLength(1);
    },
  );

  test.each([
    [{ 'retry-after': '17' }, '17'],
    [
      { 'retry-after': 'Tue, 05 Jan 2027 18:31:00 GMT' },
      'Tue, 05 Jan 2027 18:31:00 GMT',
    ],
    [{}, '30'],
  ])(
    'with status 429 and headers %j is 503 with Retry-After',
    async (headers, expected) => {
      const relay = await startTestRelay({
        handleCall: call => call.sendJson(429, { error: {} }, headers),
      });

      const response = await relay.extract();

      await expectError(response, 503, 'overloaded');
      expect(response.headers.get('retry-after')).toBe(expected);
      expect(relay.model.calls).toHaveLength(1);
    },
  );
});

describe('the call to the model is aborted', () => {
  test.each([
    ['headers', holdCall],
    [
      'body',
      call =>
        call.response
          .writeHead(200, { 'content-type': 'application/json' })
          .write('{"choices":['),
    ],
  ])(
    'at the timeout, when the provider stalls in its %s',
    async (_name, handleCall) => {
      const relay = await startTestRelay({
        handleCall,
        config: { extractionTimeoutMs: 1000 },
      });

      await expectError(await relay.extract(), 504, 'upstream_timeout');

      const call = await relay.model.waitForCall();
      await call.closed;
      expect(call.response.writableEnded).toBe(false);
    },
  );

  test('when the client disconnects, which frees its slot', async () => {
    const relay = await startTestRelay({
      handleCall: holdCall,
      environment: { MODEL_CONCURRENCY: '1' },
      // Longer than the test's timeout, so that only the disconnect can end the call.
      config: { extractionTimeoutMs: 600_000 },
    });
    const client = new AbortController();
    const abandoned = relay.extract({}, { signal: client.signal });
    const call = await relay.model.waitForCall();

    client.abort();

    await expect(abandoned).rejects.toMatchObject({ name: 'AbortError' });
    await call.closed;
    const next = relay.extract();
    (await relay.model.waitForCall()).sendOutput();
    expect((await next).status).toBe(200);
  });
});
