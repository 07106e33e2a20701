import { createStore, setMany, type UseStore, values } from 'idb-keyval';

type Shard<Value> = [key: string, value: Value][];

/** An entry without a value is a deletion. */
type Journal<Value> = { key: string; value?: Value }[];

/**
 * A map of JSON values that is loaded from IndexedDB and written through. Unloading the page
 * aborts open transactions, so unsaved changes go to a journal in the synchronous `localStorage`.
 */
export class PersistentMap<Value> extends Map<string, Value> {
  private dirtyKeys = new Set<string>();
  private savingKeys: string[] = [];
  private lastSave = Promise.resolve();

  /** Keys with the same `getShardKey` share one IndexedDB record. */
  static async open<Value>(
    name: string,
    getShardKey: (key: string) => string,
  ): Promise<PersistentMap<Value>> {
    const store = createStore(name, 'shards');
    const map = new PersistentMap(
      store,
      getShardKey,
      await values<Shard<Value>>(store),
    );

    map.replayJournal(JSON.parse(localStorage.getItem(name) ?? '[]'));
    localStorage.removeItem(name);
    addEventListener('pagehide', () =>
      localStorage.setItem(name, JSON.stringify(map.createJournal())),
    );
    return map;
  }

  private constructor(
    private readonly store: UseStore,
    private readonly getShardKey: (key: string) => string,
    shards: Shard<Value>[],
  ) {
    super();
    for (const [key, value] of shards.flat()) super.set(key, value);
  }

  override set(key: string, value: Value): this {
    this.scheduleSave(key);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.scheduleSave(key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of this.keys()) this.delete(key);
  }

  /** Resolves when IndexedDB holds every change made so far. */
  flush(): Promise<void> {
    return this.lastSave;
  }

  private scheduleSave(key: string) {
    const saveDirtyShards = () => this.saveDirtyShards();
    if (this.dirtyKeys.size === 0)
      this.lastSave = this.lastSave.then(saveDirtyShards, saveDirtyShards);
    this.dirtyKeys.add(key);
  }

  private async saveDirtyShards() {
    // `savingKeys` still holds the keys of a save that failed.
    this.savingKeys = [...this.savingKeys, ...this.dirtyKeys];
    this.dirtyKeys.clear();

    const shards = new Map<string, Shard<Value>>(
      this.savingKeys.map(key => [this.getShardKey(key), []]),
    );
    for (const [key, value] of this)
      shards.get(this.getShardKey(key))?.push([key, value]);
    await setMany([...shards], this.store);
    this.savingKeys = [];
  }

  private createJournal(): Journal<Value> {
    return [...this.savingKeys, ...this.dirtyKeys].map(key => ({
      key,
      value: this.get(key),
    }));
  }

  private replayJournal(journal: Journal<Value>) {
    for (const { key, value } of journal) {
      if (value === undefined) this.delete(key);
      else this.set(key, value);
    }
  }
}
