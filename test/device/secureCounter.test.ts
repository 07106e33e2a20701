import { createSecureCounter } from '../../src/device/createSecureCounter';
import { INITIAL_ENTITLEMENT } from '../../src/domain/entitlement';
import { createNativeError } from './doubles/nativeError';

test('returns null until an entitlement is written', async () => {
  let storedValue = null;
  const counter = createSecureCounter({
    read: async () => storedValue,
    async write(value) {
      storedValue = value;
    },
  });
  expect(await counter.read()).toBeNull();

  const entitlement = { ...INITIAL_ENTITLEMENT, freeUsed: 7 };
  await counter.write(entitlement);
  expect(await counter.read()).toEqual(entitlement);
});

test.each([
  '',
  '{',
  'null',
  JSON.stringify({ ...INITIAL_ENTITLEMENT, freeUsed: -1 }),
])('rejects the corrupt value %p', async value => {
  await expect(
    createSecureCounter({ read: async () => value }).read(),
  ).rejects.toThrow();
});

test('rejects when the Keychain is unreadable', async () => {
  const error = createNativeError('ERR_KEYCHAIN');
  await expect(
    createSecureCounter({ read: () => Promise.reject(error) }).read(),
  ).rejects.toBe(error);
});
