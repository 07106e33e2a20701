import { clear, createStore, entries, setMany } from 'idb-keyval';
import { getShardKey } from './getShardKey';

type StoredFile = readonly [path: string, content: Blob];

export interface FileStore {
  getPaths(): string[];
  /** Returns an object URL, or undefined for a missing file. */
  resolveUrl(path: string): string | undefined;
  writeFiles(files: readonly StoredFile[]): Promise<void>;
  removeFile(path: string): Promise<void>;
  clear(): Promise<void>;
}

type ByteRange = [start: number, end: number];

/** Concatenated files. A launch loads one blob handle per shard, and none of the bytes. */
interface Shard {
  blob: Blob;
  ranges: Map<string, ByteRange>;
}

/** Returns `shard` with `files` appended. A blob is stored once, however many paths refer to it. */
function appendFiles(
  shard: Shard | undefined,
  files: readonly StoredFile[],
): Shard {
  const previousBlob = shard?.blob ?? new Blob();
  const ranges = new Map(shard?.ranges);
  const rangeByContent = new Map<Blob, ByteRange>();
  let byteCount = previousBlob.size;
  for (const [path, content] of files) {
    const range = rangeByContent.get(content) ?? [
      byteCount,
      (byteCount += content.size),
    ];
    rangeByContent.set(content, range);
    ranges.set(path, range);
  }
  return { blob: new Blob([previousBlob, ...rangeByContent.keys()]), ranges };
}

function omitFile({ blob, ranges }: Shard, omittedPath: string): Shard {
  const files = [...ranges]
    .filter(([path]) => path !== omittedPath)
    .map(([path, range]): StoredFile => [path, blob.slice(...range)]);
  return appendFiles(undefined, files);
}

/** Opens the files in the IndexedDB database `name`. */
export async function openFileStore(name: string): Promise<FileStore> {
  const store = createStore(name, 'shards');
  const shards = new Map(await entries<string, Shard>(store));
  // Never revoked: a mounted image can still request its URL, which would log a network error.
  const urls = new Map<string, string>();

  function saveShards(changedShards: [string, Shard][]) {
    for (const [key, shard] of changedShards) shards.set(key, shard);
    return setMany(changedShards, store);
  }

  return {
    getPaths: () =>
      [...shards.values()].flatMap(({ ranges }) => [...ranges.keys()]),
    resolveUrl(path) {
      const shard = shards.get(getShardKey(path));
      const range = shard?.ranges.get(path);
      if (shard && range && !urls.has(path))
        urls.set(path, URL.createObjectURL(shard.blob.slice(...range)));
      return urls.get(path);
    },
    writeFiles(files) {
      for (const [path] of files) urls.delete(path);
      const filesByShard = [
        ...Map.groupBy(files, ([path]) => getShardKey(path)),
      ];
      return saveShards(
        filesByShard.map(([key, shardFiles]) => [
          key,
          appendFiles(shards.get(key), shardFiles),
        ]),
      );
    },
    async removeFile(path) {
      urls.delete(path);
      const key = getShardKey(path);
      const shard = shards.get(key);
      if (shard?.ranges.has(path))
        await saveShards([[key, omitFile(shard, path)]]);
    },
    clear() {
      shards.clear();
      urls.clear();
      return clear(store);
    },
  };
}
