import { readModelConfig, readRelayConfig } from '../../relay/src/config';

test('the defaults are private to the host, and apply to empty variables', () => {
  expect(readRelayConfig({ PORT: '', CORS_ORIGIN: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    trustProxy: false,
    corsOrigins: [],
    extractionTimeoutMs: 25_000,
  });
});

test.each([
  ['false', false],
  ['true', true],
  ['10.0.0.0/8,loopback', '10.0.0.0/8,loopback'],
])('TRUST_PROXY=%s is read as %j', (value, expected) => {
  expect(readRelayConfig({ TRUST_PROXY: value }).trustProxy).toBe(expected);
});

test.each([
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', 'many'],
  ['DAILY_EXTRACTION_LIMIT', '-1'],
  ['CORS_ORIGIN', 'localhost:8081'],
  ['LOG_LEVEL', 'trace'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => readRelayConfig({ [name]: value })).toThrow(name);
});

test('an error names every missing or invalid variable, and no value', () => {
  expect(() =>
    readModelConfig({
      MODEL_BASE_URL: 'misplaced-key',
      MODEL_STANDARD: 'small',
    }),
  ).toThrow(
    new Error(
      'MODEL_BASE_URL: Invalid URL; MODEL_API_KEY: not set; MODEL_FAST: not set',
    ),
  );
});
