import type { Extraction, Tier } from '@snapsprig/contract';
import type { JpegImage } from './ImagePreparer';

export interface PreparedImage extends Pick<JpegImage, 'formDataPart'> {
  /** Device wall time of the capture, as `YYYY-MM-DDTHH:mm:ss`. */
  capturedAt: string;
  /** Cancels the upload of this image. */
  signal: AbortSignal;
}

export type ExtractionFailure =
  /** No reply: offline, timed out or cancelled. */
  | { kind: 'unreachable' }
  /** The reply, or the model's reply to the relay, failed validation. */
  | { kind: 'malformed' }
  /** HTTP 429 or 503. */
  | { kind: 'busy'; retryAfterMs: number }
  /** Any other HTTP error. */
  | { kind: 'refused'; statusCode: number };

export type ExtractionResult =
  { kind: 'ok'; extraction: Extraction } | ExtractionFailure;

export interface ExtractionClient {
  extract(image: PreparedImage, tier: Tier): Promise<ExtractionResult>;
}
