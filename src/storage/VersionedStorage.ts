import { z } from 'zod';
import { OperationError } from '../domain/OperationError';
import type { KeyValueStore } from '../services/KeyValueStore';

/** Increase with any change to a stored schema, and migrate the older versions in `read`. */
const FORMAT_VERSION = 1;

const QUARANTINE_PREFIX = 'quarantine/';

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

function runWrite(write: () => void): void {
  try {
    write();
  } catch (error) {
    throw new OperationError('storage', error);
  }
}

/** Stores validated JSON values, each with the format version that wrote it. */
export class VersionedStorage {
  /** The number of values that `read` could not return. */
  unreadableCount = 0;

  constructor(private readonly store: KeyValueStore) {}

  getKeys(prefix: string): string[] {
    return this.store.getAllKeys().filter(key => key.startsWith(prefix));
  }

  /** Returns undefined for a missing or unreadable value, and never throws. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    let text: string | undefined;
    try {
      text = this.store.getString(key);
      if (text === undefined) return undefined;
      const { version, data } = envelopeSchema.parse(JSON.parse(text));
      // A value from a later release is not corrupt, so it is skipped without being moved.
      if (version <= FORMAT_VERSION) return schema.parse(data);
    } catch {
      // A failed read says nothing about the value, which the next launch may read.
      if (text !== undefined) this.quarantine(key, text);
    }
    this.unreadableCount += 1;
    return undefined;
  }

  write(key: string, data: unknown): void {
    runWrite(() =>
      this.store.setString(
        key,
        JSON.stringify({ version: FORMAT_VERSION, data }),
      ),
    );
  }

  remove(key: string): void {
    runWrite(() => this.store.remove(key));
  }

  clear(): void {
    runWrite(() => this.store.clear());
  }

  /** Moves a corrupt value aside, so that no later write replaces it. */
  private quarantine(key: string, text: string): void {
    try {
      this.store.setString(QUARANTINE_PREFIX + key, text);
      this.store.remove(key);
    } catch {
      // The value stays under `key`, and the next launch tries again.
    }
  }
}
