import { z } from 'zod';
import { engineOutputSchema } from '../engineOutput';

/**
 * `engineOutputSchema` for strict structured output. Zod describes the parsed value, in which
 * every field is required and no other is allowed. Defaults apply only to validation; the SDK's
 * `zodResponseFormat` would send them, although `default` is outside the strict subset.
 */
export const OUTPUT_JSON_SCHEMA = z.toJSONSchema(engineOutputSchema, {
  target: 'draft-7',
  override: ({ jsonSchema }) => {
    delete jsonSchema.default;
  },
});
