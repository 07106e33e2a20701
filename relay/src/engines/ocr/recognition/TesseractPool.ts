import path from 'node:path';
import { meanBy } from 'es-toolkit';
import {
  createScheduler,
  createWorker,
  OEM,
  PSM,
  type Scheduler,
} from 'tesseract.js';
import type { Box } from '../geometry';
import type { Language } from '../language';

export interface RecognizedWord extends Box {
  text: string;
  /** The mean over its characters, in percent. */
  confidence: number;
}

const MODEL_NAMES = { en: 'eng', de: 'deu', es: 'spa', fr: 'fra' };

async function startWorker(language: Language) {
  const modelName = MODEL_NAMES[language];
  const modelPackage = require.resolve(`@tesseract.js-data/${modelName}`);
  const worker = await createWorker(modelName, OEM.LSTM_ONLY, {
    // The defaults download the model, cache it on disk, and end the process on a failed job.
    langPath: path.join(path.dirname(modelPackage), '4.0.0_best_int'),
    cacheMethod: 'none',
    errorHandler: () => {},
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });
  return worker;
}

/** Runs `workerCount` Tesseract workers for each language, from the language's first use. */
export class TesseractPool {
  private readonly schedulers = new Map<Language, Promise<Scheduler>>();

  constructor(private readonly workerCount: number) {}

  loadLanguage(language: Language): Promise<Scheduler> {
    const scheduler =
      this.schedulers.get(language) ?? this.startScheduler(language);
    this.schedulers.set(language, scheduler);
    return scheduler;
  }

  async recognizeWords(
    image: Buffer,
    language: Language,
  ): Promise<RecognizedWord[]> {
    const scheduler = await this.loadLanguage(language);
    const { data } = await scheduler.addJob(
      'recognize',
      image,
      {},
      { text: false, blocks: true },
    );
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(line => line.words)
      .map(({ text, symbols, bbox }) => ({
        text,
        // A word's own confidence drops to 0 beside an uncertain space, even if every letter is clear.
        confidence: meanBy(symbols, ({ confidence }) => confidence),
        left: bbox.x0,
        top: bbox.y0,
        right: bbox.x1,
        bottom: bbox.y1,
      }));
  }

  async close(): Promise<void> {
    for (const scheduler of this.schedulers.values())
      await (await scheduler).terminate();
  }

  private async startScheduler(language: Language): Promise<Scheduler> {
    const scheduler = createScheduler();
    const workers = await Promise.all(
      Array.from({ length: this.workerCount }, () => startWorker(language)),
    );
    for (const worker of workers) scheduler.addWorker(worker);
    return scheduler;
  }
}
