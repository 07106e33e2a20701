/** Synchronous persistent storage. Each write is atomic, and throws when it fails. */
export interface KeyValueStore {
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  /** Removes every value and leaves none of them readable in the backing file. */
  clear(): void;
}
