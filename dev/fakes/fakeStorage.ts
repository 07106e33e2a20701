import type { ImageStore } from '../../src/services/ImageStore';
import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { SecureCounter } from '../../src/services/SecureCounter';
import { type Phone, throwOnFault } from './phone';

export function createFakeKeyValueStore(
  phone: Phone,
  values: Map<string, string>,
): KeyValueStore {
  function openForWrite() {
    throwOnFault(phone, 'keyValueWrite');
    return values;
  }

  return {
    getAllKeys: () => [...values.keys()],
    getString: key => values.get(key),
    setString: (key, value) => void openForWrite().set(key, value),
    remove: key => void openForWrite().delete(key),
    clear: () => openForWrite().clear(),
  };
}

/** Adds the `imageWrite` fault to `imageStore`. */
export function createFakeImageStore(
  phone: Phone,
  imageStore: ImageStore,
): ImageStore {
  return {
    ...imageStore,
    async save(relativePath, image) {
      throwOnFault(phone, 'imageWrite');
      await imageStore.save(relativePath, image);
    },
  };
}

export function createFakeSecureCounter(phone: Phone): SecureCounter {
  return {
    async read() {
      throwOnFault(phone, 'keychainRead');
      return phone.getState().keychain;
    },
    async write(entitlement) {
      throwOnFault(phone, 'keychainWrite');
      phone.setState({ keychain: entitlement });
    },
  };
}
