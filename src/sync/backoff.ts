const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that the phones of one meeting do not retry together. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1)) * (0.75 + Math.random() / 2);
}
