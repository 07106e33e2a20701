import { readBuildSettings } from '../../src/device/buildSettings';

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_RELAY_URL: 'https://relay.example.com',
  EXPO_PUBLIC_MODEL_PROVIDER_NAME: 'Example AI',
  EXPO_PUBLIC_MONTHLY_PRODUCT_ID: 'pro.monthly',
  EXPO_PUBLIC_YEARLY_PRODUCT_ID: 'pro.yearly',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
};

beforeEach(() => {
  Object.assign(process.env, VALID_ENVIRONMENT);
});

test('reads every setting', () => {
  expect(readBuildSettings()).toEqual({
    relayUrl: 'https://relay.example.com',
    productIds: { month: 'pro.monthly', year: 'pro.yearly' },
    legalInfo: {
      modelProviderName: 'Example AI',
      privacyUrl: 'https://example.com/privacy',
      termsUrl: 'https://example.com/terms',
    },
  });
});

test.each(Object.keys(VALID_ENVIRONMENT))(
  'names %s when it is blank or missing',
  name => {
    process.env[name] = ' ';
    expect(readBuildSettings).toThrow(name);
    Reflect.deleteProperty(process.env, name);
    expect(readBuildSettings).toThrow(name);
  },
);

test.each([
  'http://localhost:8787',
  'http://127.0.0.1/relay',
  'https://example.com:8443/v1',
])('accepts the relay URL %s', url => {
  process.env.EXPO_PUBLIC_RELAY_URL = url;
  expect(readBuildSettings().relayUrl).toBe(url);
});

test.each([
  'http://example.com',
  'http://localhost.example.com',
  'http://localhost:1@example.com',
  'ftp://localhost',
  'https://',
  'example.com',
])('rejects the relay URL %s', url => {
  process.env.EXPO_PUBLIC_RELAY_URL = url;
  expect(readBuildSettings).toThrow('EXPO_PUBLIC_RELAY_URL');
});

test('rejects a legal link without https', () => {
  process.env.EXPO_PUBLIC_TERMS_URL = 'http://localhost/terms';
  expect(readBuildSettings).toThrow('EXPO_PUBLIC_TERMS_URL');
});
