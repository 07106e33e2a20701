import { availableParallelism } from 'node:os';
import type { ExtractionEngine } from '../ExtractionEngine';
import { interpretPage } from './interpretPage';
import { getLocaleLanguage } from './language';
import { createPage } from './page/createPage';
import { recognizeText } from './recognition/recognizeText';
import { TesseractPool } from './recognition/TesseractPool';

/** The app sends at most four requests at once. */
export const DEFAULT_WORKER_COUNT = Math.min(availableParallelism(), 4);

/** Creates the keyless engine, which reads screenshots offline with Tesseract and layout rules. */
export async function createOcrEngine({
  workerCount = DEFAULT_WORKER_COUNT,
}: { workerCount?: number } = {}): Promise<ExtractionEngine> {
  const pool = new TesseractPool(workerCount);
  await pool.loadLanguage('en');
  return {
    name: 'ocr',
    // The extra request has its image prepared while every worker is busy.
    concurrency: workerCount + 1,
    async extract({ image, capturedAt, locale }) {
      const text = await recognizeText(image, getLocaleLanguage(locale), pool);
      return interpretPage(createPage(text, capturedAt, locale));
    },
    close: () => pool.close(),
  };
}
