/** The `backOff` options of everything that retries until it succeeds. */
export const RETRY_OPTIONS = {
  startingDelay: 100,
  maxDelay: 10_000,
  jitter: 'full',
  numOfAttempts: Infinity,
} as const;
