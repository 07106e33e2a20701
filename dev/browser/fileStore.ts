import { clear, createStore, entries, setMany } from 'idb-keyval';
import { getShardKey } from './getShardKey';

export interface FileStore {
  getPaths(): string[];
  /** Returns an object URL, or undefined for a missing file. */
  resolveUrl(path: string): string | undefined;
  writeFiles(
    files: readonly (readonly [path: string, content: Blob])[],
  ): Promise<void>;
  removeFile(path: string): Promise<void>;
  clear(): Promise<void>;
}

type ByteRange = [start: number, end: number];

/** Concatenated files. A launch loads one blob handle per shard, and none of the bytes. */
interface Shard {
  blob: Blob;
  ranges: Map<string, ByteRange>;
}

/** Stores a blob once, however many paths refer to it. */
function packShard(files: Map<string, Blob>): Shard {
  const rangeByContent = new Map<Blob, ByteRange>();
  const ranges = new Map<string, ByteRange>();
  let byteCount = 0;
  for (const [path, content] of files) {
    const range = rangeByContent.get(content) ?? [
      byteCount,
      (byteCount += content.size),
    ];
    rangeByContent.set(content, range);
    ranges.set(path, range);
  }
  return { blob: new Blob([...rangeByContent.keys()]), ranges };
}

function unpackShard(shard: Shard | undefined): Map<string, Blob> {
  const files = new Map<string, Blob>();
  shard?.ranges.forEach((range, path) =>
    files.set(path, shard.blob.slice(...range)),
  );
  return files;
}

/** Opens the files in the IndexedDB database `name`. */
export async function openFileStore(name: string): Promise<FileStore> {
  const store = createStore(name, 'shards');
  const shards = new Map(await entries<string, Shard>(store));
  const urls = new Map<string, string>();

  /** Writes each file, or removes it if its content is null. */
  function applyChanges(changes: readonly (readonly [string, Blob | null])[]) {
    const filesByShard = new Map<string, Map<string, Blob>>();
    for (const [path, content] of changes) {
      const shardKey = getShardKey(path);
      const files =
        filesByShard.get(shardKey) ?? unpackShard(shards.get(shardKey));
      filesByShard.set(shardKey, files);
      if (content) files.set(path, content);
      else files.delete(path);
      // Not revoked: a mounted image can still request it, which would log a network error.
      urls.delete(path);
    }
    filesByShard.forEach((files, shardKey) =>
      shards.set(shardKey, packShard(files)),
    );
    return setMany(
      [...filesByShard.keys()].map(shardKey => [
        shardKey,
        shards.get(shardKey),
      ]),
      store,
    );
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
    writeFiles: applyChanges,
    removeFile: path => applyChanges([[path, null]]),
    clear() {
      shards.clear();
      urls.clear();
      return clear(store);
    },
  };
}
