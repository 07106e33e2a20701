import { type DetectedEvent, extractionSchema } from '@snapsprig/contract';
import type { z } from 'zod';
import type { Photo } from '../../dev/fakes/phoneState';
import { applyExtraction } from '../../src/domain/applyExtraction';
import { toPhotoAsset } from '../../src/domain/photoAsset';
import { createScreenshot, type Screenshot } from '../../src/domain/screenshot';
import { buildSearchText } from '../../src/domain/search';

type ExtractionFields = Partial<z.input<typeof extractionSchema>>;

/** 09:41 on 7 January 2027 in New York, at which the tests' clocks start. */
export const TEST_TIME = Date.parse('2027-01-07T14:41:00Z');

/** Returns the photo taken `index + 1` hours before `TEST_TIME`, so that index 0 is the newest. */
export function createPhoto(index: number): Photo {
  return {
    assetId: `photo-${index}`,
    capturedAt: new Date(TEST_TIME - (index + 1) * 3_600_000).toISOString(),
    width: 1170,
    height: 2532,
    fileName: 'cafe-receipt.png',
  };
}

export function createEvent(
  title: string,
  start: string,
  fields: Partial<DetectedEvent> = {},
) {
  return { title, start, allDay: !start.includes('T'), ...fields };
}

export function createExtraction(fields: ExtractionFields = {}) {
  return extractionSchema.parse({
    title: 'Untitled note',
    category: 'note',
    summary: 'A short summary.',
    keyPoints: [],
    events: [],
    tasks: [],
    ...fields,
  });
}

/** Returns a record of `createPhoto(index)` that has no result. It is queued by default. */
export function createUnreadRecord(
  index: number,
  overrides: Partial<Screenshot> = {},
): Screenshot {
  return {
    ...createScreenshot(`record-${index}`, createPhoto(index)),
    ...overrides,
  };
}

/** Returns the record of `createPhoto(index)`, processed at `TEST_TIME` with the given reply. */
export function createRecord(
  index: number,
  reply: ExtractionFields = {},
  overrides: Partial<Screenshot> = {},
): Screenshot {
  const queued = createUnreadRecord(
    index,
    toPhotoAsset({ ...createPhoto(index), ...overrides }),
  );
  const record = {
    ...applyExtraction(queued, createExtraction(reply), TEST_TIME),
    thumbnail: `thumbnails/${queued.id}.jpg`,
    ...overrides,
  };
  return { ...record, searchText: buildSearchText(record) };
}

/** Returns the photos of the records whose originals are still in Photos. */
export function getOriginalPhotos(records: Screenshot[]): Photo[] {
  return records
    .filter(({ removedFromPhotos }) => !removedFromPhotos)
    .map(record => ({ ...createPhoto(0), ...toPhotoAsset(record) }));
}
