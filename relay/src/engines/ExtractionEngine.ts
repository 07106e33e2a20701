import type { Tier } from '@snapsprig/contract';
import type { EngineOutput } from './engineOutput';

export interface EngineRequest {
  /** A JPEG that the relay has validated. */
  image: Buffer;
  tier: Tier;
  /** Device wall time of the capture, as `YYYY-MM-DDTHH:mm:ss`. */
  capturedAt: string;
  /** BCP 47 tag of the device locale. */
  locale: string;
  /** Aborts when the client disconnects or the request times out. */
  signal: AbortSignal;
}

export interface ExtractionEngine {
  readonly name: 'vision' | 'ocr';
  /** The number of `extract` calls that the relay runs at once. */
  readonly concurrency: number;
  extract(request: EngineRequest): Promise<EngineOutput>;
  close(): Promise<void>;
}
