import type { Category, Tier } from '@snapsprig/contract';
import type {
  ExtractedEvent,
  ExtractedTask,
} from '../../../src/domain/screenshot';
import type { Undo } from '../../../src/store/items/undo';

export type Item = ExtractedEvent | ExtractedTask;

/** What the user did to an item. Without either, a re-process may replace or drop the item. */
export interface Decision {
  state: 'added' | 'dismissed' | 'reminded' | 'done' | 'deleted' | null;
  /** The title or text that the user typed. */
  text: string | null;
}

export const NO_DECISION: Decision = { state: null, text: null };

/** Identifies an item across replies: each detected item has its own constant `sourceText`. */
export const getItemKey = (item: Item) => item.sourceText ?? item.id;

export const getItemText = (item: Item) =>
  'title' in item ? item.title : item.text;

/** Each list holds the values that are correct. It has several while a change is unconfirmed. */
export class RecordModel {
  decisions = new Map<string, Decision[]>();
  /** Null stands for any category. */
  categories: (Category | null)[] = [null];
  summary = '';
  deletion: 'none' | 'requested' | 'confirmed' = 'none';
  isGone = false;

  constructor(readonly assetId: string) {}

  get hasUserInput() {
    return (
      !this.categories.includes(null) ||
      [...this.decisions.values()].some(decisions =>
        decisions.every(
          ({ state, text }) => text !== null && state !== 'deleted',
        ),
      )
    );
  }
}

/** What the user and the relay did, from which the invariants derive what must hold. */
export class Model {
  /** Every record that has existed, by id. */
  records = new Map<string, RecordModel>();
  /** The record id and `getItemKey` of every item that has existed, by item id. */
  itemIdentities = new Map<string, string>();
  /** The successful replies, by their unique summary. */
  replies = new Map<string, { tier: Tier; isLate: boolean }>();
  /** The assets that the user picked, or captured under auto-sync, and has not deleted since. */
  uploadableAssetIds = new Set<string>();
  externallyDeletedAssetIds = new Set<string>();
  /** The Undo that the toast offers. */
  undo: { thunk: Undo; item: Item; decision: Decision } | null = null;
  /** True while a sheet or dialog waits for its operation, and so blocks the user. */
  isBusy = false;
  /** Unexpected errors, and failed assertions, of operations that outlast their command. */
  errors: unknown[] = [];
  private lastNumber = 0;

  constructor(public freeSuccessCount: number) {}

  createUniqueText(prefix: string) {
    return `${prefix} ${++this.lastNumber}`;
  }
}
