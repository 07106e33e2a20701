import { createKeyValueStore } from '../../src/device/createKeyValueStore';

/** A double of MMKV: an append-only file, which `clearAll` truncates to one page without zeroing. */
function createMmkvDouble(pageSize = 4096) {
  const values = new Map();
  let file = '';
  let offset = 0;
  return {
    readFile: () => file,
    getAllKeys: () => [...values.keys()],
    getString: key => values.get(key),
    remove: key => values.delete(key),
    set(key, value) {
      const record = key + value;
      file =
        file.slice(0, offset) + record + file.slice(offset + record.length);
      offset += record.length;
      values.set(key, value);
    },
    clearAll() {
      values.clear();
      file = file.slice(0, pageSize);
      offset = 0;
    },
  };
}

test('writes, lists and removes values', () => {
  const store = createKeyValueStore(createMmkvDouble());
  store.setString('first', 'Lisbon');
  store.setString('second', 'Porto');
  store.remove('second');
  store.remove('missing');
  expect(store.getAllKeys()).toEqual(['first']);
  expect(store.getString('first')).toBe('Lisbon');
});

test('throws when a removal fails', () => {
  const store = createKeyValueStore({
    ...createMmkvDouble(),
    remove: () => false,
  });
  store.setString('first', 'Lisbon');
  expect(() => store.remove('first')).toThrow('failed to remove key "first"');
});

test.each([4096, 16_384])(
  'clear leaves no text in a file with %i byte pages',
  pageSize => {
    const mmkv = createMmkvDouble(pageSize);
    const store = createKeyValueStore(mmkv);
    for (let index = 0; index < 2000; index += 1) {
      store.setString(`screenshot/${index}`, 'Harbor Café');
    }
    store.clear();
    expect(store.getAllKeys()).toEqual([]);
    expect(mmkv.readFile()).not.toMatch(/Harbor|screenshot/);
  },
);
