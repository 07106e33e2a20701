/** Returns a rejection handler that rethrows with `context` before the underlying reason. */
export const explainFailure =
  (context: string) =>
  (error: Error): never => {
    // `fetch` reports every network error as "fetch failed", with the reason in `cause`.
    const reason = (error.cause as Error | undefined)?.message || error.message;
    throw new Error(`${context}: ${reason.replace(/\s+/g, ' ')}`, {
      cause: error,
    });
  };
