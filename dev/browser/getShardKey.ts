const SHARD_COUNT = 61;

/**
 * Assigns `key` to one of `SHARD_COUNT` IndexedDB records. Reading 10,000 values as separate
 * records would take most of the app's launch time.
 */
export function getShardKey(key: string): string {
  let hash = 0;
  for (let index = 0; index < key.length; index++)
    hash = (hash * 31 + key.charCodeAt(index)) % SHARD_COUNT;
  return String(hash);
}
