import { z } from 'zod';
import { RelayError } from '../../RelayError';
import { type EngineOutput, engineOutputSchema } from '../engineOutput';

/** The SDK returns any body with status 200 unvalidated, such as a gateway's HTML page. */
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({
        content: z.string().nullish(),
        refusal: z.string().nullish(),
      }),
    }),
  ),
});

/** Parses the outermost braces: a provider that ignores `response_format` may add a code fence. */
function parseOutput(content: string): EngineOutput {
  const json = content.slice(
    content.indexOf('{'),
    content.lastIndexOf('}') + 1,
  );
  try {
    return engineOutputSchema.parse(JSON.parse(json));
  } catch {
    throw new RelayError(
      'malformed_reply',
      "The model's reply is not JSON that matches the extraction schema.",
    );
  }
}

export function parseCompletion(completion: unknown): EngineOutput {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) {
    throw new RelayError(
      'upstream_error',
      "The model provider's reply is not a chat completion.",
    );
  }
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new RelayError(
      'malformed_reply',
      'The model refused to read the image.',
    );
  }
  if (choice.finish_reason === 'length') {
    throw new RelayError(
      'malformed_reply',
      "The model's reply was truncated at the token limit.",
    );
  }
  return parseOutput(choice.message.content ?? '');
}
