import type { MMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../services/KeyValueStore';

/** Exceeds the memory page size of every supported phone. */
const FILLER_BYTE_COUNT = 64 * 1024;

export function createKeyValueStore(
  mmkv: Pick<MMKV, 'getAllKeys' | 'getString' | 'set' | 'remove' | 'clearAll'>,
): KeyValueStore {
  return {
    getAllKeys: () => mmkv.getAllKeys(),
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV returns false both for a missing key and for a failed write.
      if (!mmkv.remove(key) && mmkv.getString(key) !== undefined) {
        throw new Error(`MMKV failed to remove key "${key}".`);
      }
    },
    clear() {
      // `clearAll` truncates the file to one page without zeroing it. The filler overwrites that page.
      mmkv.clearAll();
      mmkv.set('filler', '0'.repeat(FILLER_BYTE_COUNT));
      mmkv.clearAll();
    },
  };
}
