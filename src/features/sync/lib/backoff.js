const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;
// Keeps phones that failed together from retrying together.
const MAX_JITTER_RATIO = 0.25;

export const getBackoffDelayMs = (failureCount) =>
  Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) *
  (1 + Math.random() * MAX_JITTER_RATIO);
