import { setTimeout } from 'node:timers/promises';
import {
  errorReplySchema,
  type Extraction,
  extractionSchema,
  type RequestFields,
} from '@snapsprig/contract';
import { explainFailure } from './explainFailure';

const MAX_ATTEMPT_COUNT = 5;
/** A longer `Retry-After` means that the daily limit is reached. */
const MAX_RETRY_DELAY_SECONDS = 120;
const REQUEST_TIMEOUT_MS = 60_000;

/** The relay answered, but not with an extraction of this image. Other images may still succeed. */
export class ExtractionFailure extends Error {}

async function readExtraction(response: Response): Promise<Extraction> {
  const body: unknown = await response.json().catch(() => null);
  const extraction = extractionSchema.safeParse(body).data;
  if (response.ok && extraction) return extraction;
  const code = errorReplySchema.safeParse(body).data?.error.code;
  throw new ExtractionFailure(
    `status ${response.status}, ${code ?? 'not a reply of a relay'}`,
  );
}

/** Posts one JPEG to the relay, and repeats the request after each `Retry-After`. */
export async function requestExtraction(
  relayUrl: string,
  image: Buffer,
  fields: RequestFields,
): Promise<Extraction> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(
    'image',
    new Blob([new Uint8Array(image)], { type: 'image/jpeg' }),
  );

  for (let attempt = 1; ; attempt++) {
    const response = await fetch(`${relayUrl.replace(/\/$/, '')}/extract`, {
      method: 'POST',
      body: form,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(explainFailure(`Cannot reach the relay at ${relayUrl}`));

    const delaySeconds = Number.parseInt(
      response.headers.get('retry-after') ?? '',
    );
    if (Number.isNaN(delaySeconds)) return readExtraction(response);
    await response.body?.cancel();
    if (attempt === MAX_ATTEMPT_COUNT || delaySeconds > MAX_RETRY_DELAY_SECONDS)
      throw new Error(
        `The relay refuses requests: status ${response.status}, Retry-After ${delaySeconds} s`,
      );
    console.error(`Status ${response.status}: waiting ${delaySeconds} s`);
    await setTimeout(delaySeconds * 1000);
  }
}
