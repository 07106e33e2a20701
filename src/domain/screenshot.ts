import {
  CATEGORIES,
  DATE_AMBIGUITIES,
  dateValueSchema,
} from '@snapsprig/contract';
import { z } from 'zod';
import { type PhotoAsset, photoAssetSchema, toPhotoAsset } from './photoAsset';

/** An item's text and date as extracted, which identify it in a later reply. */
const originSchema = z.object({
  text: z.string(),
  date: z.string().nullable(),
});
export type ItemOrigin = z.infer<typeof originSchema>;

const itemShape = {
  id: z.string(),
  screenshotId: z.string(),
  sourceText: z.string().nullable(),
  dateAmbiguities: z.array(z.enum(DATE_AMBIGUITIES)),
  /** Null for an item that the user added. */
  origin: originSchema.nullable(),
  editedByUser: z.boolean(),
};

const eventSchema = z.object({
  ...itemShape,
  title: z.string(),
  start: dateValueSchema,
  /** Null when unknown: a timed event then lasts one hour, and an all-day event one day. */
  end: dateValueSchema.nullable(),
  allDay: z.boolean(),
  location: z.string().nullable(),
  state: z.enum(['pending', 'added', 'dismissed']),
  calendarId: z.string().nullable(),
  calendarEventId: z.string().nullable(),
  /** True when `calendarEventId` names an entry that the app did not create and must not change. */
  isLinked: z.boolean(),
  /** Stored before each calendar write, to locate the entry if the process is killed after it. */
  lastWrittenStart: dateValueSchema.nullable(),
});
export type ExtractedEvent = z.infer<typeof eventSchema>;

const taskSchema = z.object({
  ...itemShape,
  text: z.string(),
  due: dateValueSchema.nullable(),
  state: z.enum(['open', 'reminded', 'done']),
  reminderId: z.string().nullable(),
  /** The alarm of the reminder. Stored before each reminder write, like `lastWrittenStart`. */
  remindAt: z.iso.datetime().nullable(),
  /** True when the task was already long out of date at extraction. */
  isStale: z.boolean(),
});
export type ExtractedTask = z.infer<typeof taskSchema>;

export const screenshotSchema = photoAssetSchema.extend({
  id: z.string(),
  status: z.enum(['queued', 'processing', 'done', 'failed', 'removed']),
  /** Why the last job failed, in the user's words. A failed re-process sets it on a done record. */
  error: z.string().nullable(),
  attempts: z.int(),
  hadMalformedReply: z.boolean(),
  category: z.enum(CATEGORIES),
  categoryEditedByUser: z.boolean(),
  title: z.string(),
  summary: z.string(),
  keyPoints: z.array(z.string()),
  /** Visible words, separated by spaces. */
  keywords: z.string(),
  searchText: z.string(),
  events: z.array(eventSchema),
  tasks: z.array(taskSchema),
  /** The tasks that the user deleted, which a re-process must not offer again. */
  deletedTaskOrigins: z.array(originSchema),
  processedAt: z.iso.datetime().nullable(),
  reviewedAt: z.iso.datetime().nullable(),
  /** The value of `freeUsed` after this record's last charge, or 0 if it was never charged. */
  freeUsedAfterCharge: z.int(),
  isCleanupPending: z.boolean(),
  removedFromPhotos: z.boolean(),
  /** Paths in the `ImageStore`. */
  thumbnail: z.string().nullable(),
  archivedImage: z.string().nullable(),
});
export type Screenshot = z.infer<typeof screenshotSchema>;

/** The fields of a record that enters the queue with all of its attempts available. */
export const NEW_JOB_FIELDS = {
  status: 'queued',
  error: null,
  attempts: 0,
  hadMalformedReply: false,
} as const;

export function createScreenshot(id: string, asset: PhotoAsset): Screenshot {
  return {
    id,
    ...toPhotoAsset(asset),
    ...NEW_JOB_FIELDS,
    category: 'other',
    categoryEditedByUser: false,
    title: 'Screenshot',
    summary: '',
    keyPoints: [],
    keywords: '',
    searchText: '',
    events: [],
    tasks: [],
    deletedTaskOrigins: [],
    processedAt: null,
    reviewedAt: null,
    freeUsedAfterCharge: 0,
    isCleanupPending: false,
    removedFromPhotos: false,
    thumbnail: null,
    archivedImage: null,
  };
}

/** True once an extraction has succeeded, also while the record is queued for another. */
export function hasResult(screenshot: Screenshot): boolean {
  return screenshot.processedAt !== null;
}

export function isInQueue({ status }: Screenshot): boolean {
  return status === 'queued' || status === 'processing';
}

export function requeueInterruptedJob(screenshot: Screenshot): Screenshot {
  return screenshot.status === 'processing'
    ? { ...screenshot, status: 'queued' }
    : screenshot;
}

/** Returns the status of `screenshot` once it has left the queue. */
export function getSettledStatus(screenshot: Screenshot): Screenshot['status'] {
  if (!hasResult(screenshot)) return 'failed';
  return screenshot.removedFromPhotos ? 'removed' : 'done';
}

export function setRemovedFromPhotos(
  screenshot: Screenshot,
  removedFromPhotos: boolean,
): Screenshot {
  const updated = { ...screenshot, removedFromPhotos, isCleanupPending: false };
  return isInQueue(updated)
    ? updated
    : { ...updated, status: getSettledStatus(updated) };
}

/** True when the original is gone, or may be: an archived image is written just before deletion. */
export function holdsLastCopy({
  removedFromPhotos,
  archivedImage,
}: Screenshot): boolean {
  return removedFromPhotos || archivedImage !== null;
}

export function compareNewestFirst(
  first: PhotoAsset,
  second: PhotoAsset,
): number {
  if (first.capturedAt === second.capturedAt) return 0;
  return first.capturedAt > second.capturedAt ? -1 : 1;
}

export function getOrigins(
  items: readonly { origin: ItemOrigin | null }[],
): ItemOrigin[] {
  return items.flatMap(({ origin }) => origin ?? []);
}
