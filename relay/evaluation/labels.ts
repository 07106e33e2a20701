import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { CATEGORIES, requestFieldsSchema } from '@snapsprig/contract';
import { z } from 'zod';
import { formatIssues } from '../src/formatIssues';
import { explainFailure } from './explainFailure';

const dateSchema = z.union(
  [z.iso.date(), z.iso.datetime({ local: true })],
  'Expected YYYY-MM-DD or YYYY-MM-DDTHH:mm',
);
const keywordsSchema = z.array(z.string().min(1));

const labelSchema = z.object({
  file: z.string(),
  capturedAt: requestFieldsSchema.shape.capturedAt.unwrap(),
  locale: requestFieldsSchema.shape.locale,
  categories: z.array(z.enum(CATEGORIES)).min(1),
  events: z
    .array(
      z.object({
        start: dateSchema,
        titleKeywords: keywordsSchema.default([]),
        locationKeywords: keywordsSchema.default([]),
        optional: z.boolean().default(false),
      }),
    )
    .default([]),
  tasks: z
    .array(
      z.object({
        keywords: keywordsSchema.min(1),
        due: dateSchema.nullable().default(null),
        optional: z.boolean().default(false),
      }),
    )
    .default([]),
  searchTerms: keywordsSchema.default([]),
});
export type Label = z.infer<typeof labelSchema>;

/** Reads and validates the `labels.json` of `directory`. */
export async function readLabels(directory: string): Promise<Label[]> {
  const file = path.join(directory, 'labels.json');
  const json = await readFile(file, 'utf8')
    .then((text): unknown => JSON.parse(text))
    .catch(explainFailure(`Cannot read ${file}`));
  const result = z.array(labelSchema).min(1).safeParse(json);
  if (!result.success)
    throw new Error(`Invalid labels in ${file}: ${formatIssues(result.error)}`);
  return result.data;
}
