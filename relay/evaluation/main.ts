import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  mergeExtractions,
  type RequestFields,
  tierSchema,
} from '@snapsprig/contract';
import { explainFailure } from './explainFailure';
import { formatScores } from './formatScores';
import { readLabels } from './labels';
import { prepareUploads } from './prepareUploads';
import { ExtractionFailure, requestExtraction } from './requestExtraction';
import { type Check, scoreExtraction } from './scoreExtraction';

const USAGE =
  'Usage: npm run evaluate:relay -- DIRECTORY [--url URL] [--tier standard|fast]';

/** Returns null where the relay fails on this screenshot. */
async function extractScreenshot(
  relayUrl: string,
  uploads: Buffer[],
  fields: RequestFields,
) {
  try {
    const extractions = [];
    for (const upload of uploads)
      extractions.push(await requestExtraction(relayUrl, upload, fields));
    return mergeExtractions(extractions);
  } catch (error) {
    if (!(error instanceof ExtractionFailure)) throw error;
    console.log(`  request failed: ${error.message}`);
    return null;
  }
}

async function runEvaluation(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      url: { type: 'string', default: 'http://127.0.0.1:8787' },
      tier: { type: 'string', default: 'standard' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  const [directory] = positionals;
  const tier = tierSchema.safeParse(values.tier).data;
  if (!directory || positionals.length > 1 || !tier) throw new Error(USAGE);

  // Every image is prepared first, so that a bad file costs no model call.
  const screenshots = [];
  for (const label of await readLabels(directory)) {
    const file = path.join(directory, label.file);
    const uploads = await prepareUploads(file).catch(
      explainFailure(`Cannot prepare ${file}`),
    );
    screenshots.push({ label, uploads });
  }

  const checks: Check[] = [];
  let failureCount = 0;
  for (const [index, { label, uploads }] of screenshots.entries()) {
    const { file, capturedAt, locale } = label;
    console.log(`[${index + 1}/${screenshots.length}] ${file}`);
    const extraction = await extractScreenshot(values.url, uploads, {
      tier,
      capturedAt,
      locale,
    });
    if (!extraction) failureCount++;
    for (const check of scoreExtraction(label, extraction)) {
      checks.push(check);
      if (check.miss) console.log(`  ${check.miss}`);
    }
  }

  console.log(`\n${formatScores(checks)}`);
  if (failureCount > 0)
    throw new Error(
      `${failureCount} of ${screenshots.length} screenshots failed and count as misses`,
    );
}

runEvaluation().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
