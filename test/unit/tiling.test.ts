import { mergeExtractions, planUploads } from '@snapsprig/contract';
import fc from 'fast-check';
import { createExtraction } from '../support/records';

fc.configureGlobal({ seed: 1, numRuns: 300 });

/** Generates sizes whose height is over `minRatio` and at most `maxRatio` times their width. */
const createSizeArbitrary = (minRatio: number, maxRatio: number) =>
  fc.integer({ min: 50, max: 4000 }).chain(width =>
    fc.record({
      width: fc.constant(width),
      height: fc.integer({
        min: width * minRatio + 1,
        max: width * maxRatio,
      }),
    }),
  );

test('uploads an image up to 3 times as tall as it is wide whole, and never enlarges it', () => {
  fc.assert(
    fc.property(createSizeArbitrary(0, 3), size => {
      const plans = planUploads(size);
      expect(plans).toMatchObject([
        { crop: { originX: 0, originY: 0, ...size }, quality: 0.8 },
      ]);
      expect(Math.max(...Object.values(plans[0].outputSize))).toBe(
        Math.min(1568, Math.max(size.width, size.height)),
      );
    }),
  );
});

test('covers a taller image with at most 10 readable tiles that overlap', () => {
  fc.assert(
    fc.property(createSizeArbitrary(3, 20), ({ width, height }) => {
      const plans = planUploads({ width, height });
      expect(plans.length).toBeLessThanOrEqual(10);
      let coveredHeight = 0;
      for (const { crop, outputSize } of plans) {
        expect(Object.values(crop).every(Number.isInteger)).toBe(true);
        expect(crop.width).toBe(width);
        expect(crop.height).toBeLessThanOrEqual(3 * width);
        expect(crop.originY).toBeLessThanOrEqual(
          Math.max(0, coveredHeight - width / 5),
        );
        expect(outputSize.height).toBeLessThanOrEqual(1568);
        coveredHeight = crop.originY + crop.height;
      }
      expect(coveredHeight).toBe(height);
    }),
  );
});

test('refuses an image that 10 readable tiles cannot cover', () => {
  fc.assert(
    fc.property(
      createSizeArbitrary(30, 100),
      size => planUploads(size) === null,
    ),
  );
});

test('merges tiles into each item once, from top to bottom, whatever its letter case', () => {
  const tilesArbitrary = fc.array(
    fc.uniqueArray(fc.nat(20), { maxLength: 8 }),
    { minLength: 1, maxLength: 10 },
  );
  fc.assert(
    fc.property(tilesArbitrary, tiles => {
      const { keyPoints, tasks, events } = mergeExtractions(
        tiles.map((lineNumbers, tileIndex) => {
          const lines = lineNumbers.map(
            lineNumber => `${tileIndex % 2 ? 'LINE' : 'line'} ${lineNumber}`,
          );
          return createExtraction({
            keyPoints: lines,
            tasks: lines.map(text => ({ text })),
            events: lines.map(title => ({
              title,
              start: '2027-06-03',
              allDay: true,
            })),
          });
        }),
      );
      const expected = [...new Set(tiles.flat())].map(
        lineNumber => `line ${lineNumber}`,
      );
      for (const lines of [
        keyPoints,
        tasks.map(({ text }) => text),
        events.map(({ title }) => title),
      ])
        expect(lines.map(line => line.toLowerCase())).toEqual(expected);
    }),
  );
});
