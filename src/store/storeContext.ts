import { Mutex } from 'async-mutex';
import type { Services } from '../services/Services';
import { Repository } from '../storage/Repository';
import type { PreparationResult } from './queue/prepareUploads';

interface CancellableWork<Result> {
  controller: AbortController;
  result: Promise<Result>;
}

/** The extra argument of thunks and listeners: the services, and state that Redux cannot hold. */
export interface StoreContext extends Services {
  repository: Repository;
  /** By screenshot id. */
  jobs: Map<string, CancellableWork<void>>;
  /** By screenshot id. */
  preparations: Map<string, CancellableWork<PreparationResult>>;
  locks: Record<
    'items' | 'images' | 'photos' | 'cleanup' | 'sync' | 'billing' | 'keychain',
    Mutex
  >;
}

export function createStoreContext(services: Services): StoreContext {
  return {
    ...services,
    repository: new Repository(services.keyValueStore),
    jobs: new Map(),
    preparations: new Map(),
    locks: {
      items: new Mutex(),
      images: new Mutex(),
      photos: new Mutex(),
      cleanup: new Mutex(),
      sync: new Mutex(),
      billing: new Mutex(),
      keychain: new Mutex(),
    },
  };
}
