const requireSample = require.context<{ uri: string }>('../samples');

/** Throws when `fileName` is not in dev/samples. */
export function resolveSampleUri(fileName: string): string {
  return requireSample(`./${fileName}`).uri;
}
