/** Resolves when `signal` aborts, or after `timeoutMs` if that is given and comes first. */
export function waitForAbort(
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise(resolve => {
    const timer =
      timeoutMs === undefined ? undefined : setTimeout(stopWaiting, timeoutMs);
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting() {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
