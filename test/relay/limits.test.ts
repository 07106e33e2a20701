import { expectError, holdCall, startTestRelay } from './support/testRelay';

const DAY_SECONDS = 24 * 60 * 60;

/** Sends a request as a load balancer would, for a client with an address from RFC 5737. */
const extractFrom = (relay, forwardedFor) =>
  relay.extract({}, { headers: { 'x-forwarded-for': forwardedFor } });

function freezeClock() {
  const startMs = Date.now();
  const now = jest.spyOn(Date, 'now').mockReturnValue(startMs);
  return {
    setElapsedSeconds: seconds => now.mockReturnValue(startMs + seconds * 1000),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('rate limit', () => {
  test('rejects an address for the rest of the minute, except on /health', async () => {
    const clock = freezeClock();
    const relay = await startTestRelay({
      environment: { RATE_LIMIT_PER_MINUTE: '2' },
    });
    await relay.extract();
    await relay.extract();

    clock.setElapsedSeconds(15);
    const response = await relay.extract();

    await expectError(response, 429, 'rate_limited');
    expect(response.headers.get('retry-after')).toBe('45');
    expect(relay.model.calls).toHaveLength(2);
    expect((await fetch(`${relay.url}/health`)).status).toBe(200);
    clock.setElapsedSeconds(60);
    expect((await relay.extract()).status).toBe(200);
  });

  test.each([
    [undefined, [200, 429, 429]],
    ['loopback', [200, 200, 429]],
  ])(
    'with TRUST_PROXY=%s uses only the addresses that a trusted proxy adds',
    async (trustProxy, expected) => {
      const relay = await startTestRelay({
        environment: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: trustProxy },
      });

      const responses = [
        await extractFrom(relay, '192.0.2.1'),
        await extractFrom(relay, '192.0.2.2'),
        await extractFrom(relay, '192.0.2.3, 192.0.2.1'),
      ];

      expect(responses.map(response => response.status)).toEqual(expected);
    },
  );
});

describe('daily limit', () => {
  test('caps concurrent model calls from all addresses, until the next day', async () => {
    const clock = freezeClock();
    const relay = await startTestRelay({
      environment: { DAILY_EXTRACTION_LIMIT: '2', TRUST_PROXY: 'loopback' },
    });

    const responses = await Promise.all(
      [1, 2, 3, 4].map(host => extractFrom(relay, `192.0.2.${host}`)),
    );

    const rejections = responses.filter(response => !response.ok);
    expect(relay.model.calls).toHaveLength(2);
    expect(rejections).toHaveLength(2);
    await expectError(rejections[0], 503, 'daily_limit_reached');
    expect(rejections[0].headers.get('retry-after')).toBe(`${DAY_SECONDS}`);
    clock.setElapsedSeconds(DAY_SECONDS);
    expect((await relay.extract()).status).toBe(200);
  });

  test('does not count invalid requests', async () => {
    const relay = await startTestRelay({
      environment: { DAILY_EXTRACTION_LIMIT: '1' },
    });

    await relay.extract({ tier: 'premium' });
    await relay.extract({ image: Buffer.from('text') });

    expect((await relay.extract()).status).toBe(200);
  });
});

describe('queue', () => {
  async function startBusyRelay(config) {
    const relay = await startTestRelay({
      handleCall: holdCall,
      environment: { MODEL_CONCURRENCY: '1' },
      config,
    });
    const runningRequest = relay.extract();
    const runningCall = await relay.model.waitForCall();
    const finishRunningRequest = () => {
      runningCall.sendOutput();
      return runningRequest;
    };
    return { ...relay, finishRunningRequest };
  }

  test('rejects at once when it is full, and serves the waiting request', async () => {
    const relay = await startBusyRelay({ maxQueueLength: 1 });

    const requests = [relay.extract(), relay.extract()];

    const rejection = await Promise.race(requests);
    await expectError(rejection, 503, 'overloaded');
    expect(rejection.headers.get('retry-after')).toBe('5');
    await relay.finishRunningRequest();
    (await relay.model.waitForCall()).sendOutput();
    const responses = await Promise.all(requests);
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 503,
    ]);
  });

  test('rejects a request that waits too long, without calling the model', async () => {
    const relay = await startBusyRelay({ queueTimeoutMs: 1 });

    await expectError(await relay.extract(), 503, 'overloaded');

    expect((await relay.finishRunningRequest()).status).toBe(200);
    expect(relay.model.calls).toHaveLength(1);
  });

  test('admits fast when standard is full, and starts it first', async () => {
    const relay = await startBusyRelay({ maxQueueLength: 1 });
    const requests = [];
    for (const tier of ['standard', 'fast']) {
      // The rejection of one request of a pair shows that the other is waiting.
      const pair = [relay.extract({ tier }), relay.extract({ tier })];
      await Promise.race(pair);
      requests.push(...pair);
    }

    await relay.finishRunningRequest();
    (await relay.model.waitForCall()).sendOutput();
    (await relay.model.waitForCall()).sendOutput();
    await Promise.all(requests);

    expect(relay.model.calls.slice(1).map(call => call.body.model)).toEqual([
      'mock-fast',
      'mock-standard',
    ]);
  });
});
