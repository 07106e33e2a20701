import { toInstant, toTimestamp } from '../../src/domain/dates';
import type { Photo } from './phoneState';

/** A wall time just after the newest sample was captured, when all their events lie ahead. */
export const SAMPLE_WEEK_TIME = '2027-01-07T09:41:00';

/** File name, wall time of the capture, width and height of each image in dev/samples. */
const SAMPLES = [
  ['flight-lisbon.png', '2027-01-07T08:52:00', 1179, 2556],
  ['webinar-email.png', '2027-01-06T13:08:00', 1179, 2556],
  ['cafe-receipt.png', '2027-01-06T12:47:00', 1170, 2532],
  ['weather.jpg', '2027-01-06T07:12:00', 1170, 2532],
  ['dinner-group-chat.png', '2027-01-05T18:24:00', 1080, 2400],
  ['school-newsletter.png', '2027-01-05T15:42:00', 1170, 2532],
  ['dentist-sms.png', '2027-01-04T10:18:00', 1170, 2532],
  ['moving-checklist.png', '2027-01-03T16:05:00', 1170, 2532],
  ['electric-bill.png', '2027-01-03T09:31:00', 1080, 2400],
  ['concert-poster.jpg', '2027-01-02T22:09:00', 1179, 2556],
  ['ramen-recipe-tall.png', '2027-01-02T17:21:00', 1080, 7020],
  ['folk-festival.jpg', '2027-01-01T13:49:00', 1170, 2532],
  ['hotel-booking.png', '2026-12-30T20:33:00', 1080, 2400],
  ['headphones-product.png', '2026-12-29T21:14:00', 1179, 2556],
  ['eye-test.png', '2026-12-29T11:37:00', 1080, 2400],
  ['sleep-article.png', '2026-12-28T23:21:00', 1170, 2532],
] as const;

/** Returns the samples, newest first. An asset id is the file name without its extension. */
export function createSamplePhotos(): Photo[] {
  return SAMPLES.map(([fileName, wallTime, width, height]) => ({
    assetId: fileName.replace(/\.\w+$/, ''),
    capturedAt: toInstant(toTimestamp(wallTime)),
    width,
    height,
    fileName,
  }));
}
