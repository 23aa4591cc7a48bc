const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** Jittered, so that every phone doesn't return at once after the server restarts. */
export function backoffMs(earlierFailures: number): number {
  return Math.min(LONGEST_MS, FIRST_MS * 2 ** earlierFailures) * (0.5 + Math.random() / 2);
}
