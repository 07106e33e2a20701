import { MAX_IMAGE_BYTES, requestFieldsSchema } from '@snapsprig/contract';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { EngineRequest } from '../engines/ExtractionEngine';
import { formatIssues } from '../formatIssues';
import { RelayError } from '../RelayError';
import { validateImage } from './validateImage';

const FORM_LIMITS = {
  files: 1,
  fileSize: MAX_IMAGE_BYTES,
  fields: 8,
  fieldSize: 256,
};
const MAX_BODY_BYTES = MAX_IMAGE_BYTES + 16 * 1024;

/** The contract checks only a tag's characters, and `Intl` throws on a tag such as `en-a`. */
function isWellFormedLocale(locale: string): boolean {
  try {
    return Boolean(new Intl.Locale(locale));
  } catch {
    return false;
  }
}

const formSchema = requestFieldsSchema.extend({
  locale: requestFieldsSchema.shape.locale.pipe(
    z.string().refine(isWellFormedLocale, 'Expected a BCP 47 language tag'),
  ),
  image: z.instanceof(Buffer, { error: 'Expected a file' }),
});

function createLimitError(): RelayError {
  return new RelayError(
    'limit_exceeded',
    `The form may have one file of at most ${MAX_IMAGE_BYTES} bytes and ${FORM_LIMITS.fields} text fields.`,
  );
}

async function readParts(
  request: FastifyRequest,
): Promise<Record<string, unknown>> {
  const parts: Record<string, unknown> = {};
  for await (const part of request.parts({ limits: FORM_LIMITS })) {
    parts[part.fieldname] =
      part.type === 'file' ? await part.toBuffer() : part.value;
  }
  return parts;
}

/** Formats `capturedAt`, or the current UTC time, as `YYYY-MM-DDTHH:mm:ss`. */
function normalizeCaptureTime(capturedAt = new Date().toISOString()): string {
  return new Date(capturedAt.replace(/Z?$/, 'Z')).toISOString().slice(0, 19);
}

/** Reads the form of `POST /extract` into memory and validates it. */
export async function readUpload(
  request: FastifyRequest,
): Promise<Omit<EngineRequest, 'signal'>> {
  // The multipart parser reports an oversized file only after the whole body has arrived.
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw createLimitError();
  }
  const parts = await readParts(request).catch((error: FastifyError) => {
    throw error.statusCode === 413
      ? createLimitError()
      : new RelayError(
          'invalid_request',
          'The body is not valid multipart/form-data.',
        );
  });

  const { data: form, error } = formSchema.safeParse(parts);
  if (error) throw new RelayError('invalid_request', formatIssues(error));
  await validateImage(form.image);
  return { ...form, capturedAt: normalizeCaptureTime(form.capturedAt) };
}
