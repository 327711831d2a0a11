/** Resolves after `delayMs`, or at once when `signal` aborts. */
export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', finishWaiting);
    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}
