import type { Entitlement } from '../domain/entitlement';

/** Keeps `freeUsed` and the subscription where a reinstall does not reset them. */
export interface SecureCounter {
  /** Returns null only when nothing was ever written. Any other failure rejects. */
  read(): Promise<Entitlement | null>;
  write(entitlement: Entitlement): Promise<void>;
}
