import { extractionSchema } from '@snapsprig/contract';
import { toWallTime } from '../../src/domain/dates';
import type {
  ExtractionClient,
  ExtractionResult,
} from '../../src/services/ExtractionClient';
import type { Phone } from './phone';
import type { ModelMode } from './phoneState';
import { waitForAbort } from './waitForAbort';

const BUSY_RETRY_AFTER_MS = 30_000;

export const DEFAULT_CANNED_REPLY = extractionSchema.parse({
  title: 'Flight to Lisbon',
  category: 'travel',
  summary: 'Booking confirmation',
  keyPoints: ['Gate B12'],
  events: [
    {
      title: 'TP 205',
      start: '2027-06-03T09:40:00',
      allDay: false,
      location: 'Gate B12',
      sourceText: 'Departs 3 June at 09:40',
    },
  ],
  tasks: [{ text: 'Check in online' }],
});

/** Answers as the phone's `modelMode` says. Only the `relay` mode calls `relayClient`. */
export function createFakeExtractionClient(
  phone: Phone,
  relayClient: ExtractionClient,
): ExtractionClient {
  function getCannedResult(capturedAt: string): ExtractionResult {
    const { photos, cannedReplies } = phone.getState();
    const match = photos.find(
      photo =>
        photo.assetId in cannedReplies &&
        toWallTime(Date.parse(photo.capturedAt)) === capturedAt,
    );
    const reply = match && cannedReplies[match.assetId];
    return { kind: 'ok', extraction: reply ?? DEFAULT_CANNED_REPLY };
  }

  const handlers: Record<ModelMode, ExtractionClient['extract']> = {
    relay: (image, tier) => relayClient.extract(image, tier),
    canned: async ({ capturedAt }) => getCannedResult(capturedAt),
    // Every third upload of a screenshot succeeds, so that a manual retry does.
    async malformedTwice({ capturedAt }) {
      const { uploads } = phone.getState();
      const uploadCount = uploads.filter(
        upload =>
          upload.modelMode === 'malformedTwice' &&
          upload.capturedAt === capturedAt,
      ).length;
      return uploadCount % 3 === 0
        ? getCannedResult(capturedAt)
        : { kind: 'malformed' };
    },
    async slow({ capturedAt, signal }) {
      await waitForAbort(signal, phone.getState().slowReplyMs);
      return getCannedResult(capturedAt);
    },
    busy: async () => ({ kind: 'busy', retryAfterMs: BUSY_RETRY_AFTER_MS }),
    serverError: async () => ({ kind: 'refused', statusCode: 500 }),
  };

  return {
    async extract(image, tier) {
      const isConnected = () =>
        phone.getState().isOnline && !image.signal.aborted;
      if (!isConnected()) return { kind: 'unreachable' };

      const { modelMode, uploads } = phone.getState();
      phone.setState({
        uploads: [
          ...uploads,
          { capturedAt: image.capturedAt, tier, modelMode },
        ],
      });
      const result = await handlers[modelMode](image, tier);
      return isConnected() ? result : { kind: 'unreachable' };
    },
  };
}
