const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter keeps clients from all returning at the same moment. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
