import { getBackoffDelayMs } from "../lib/backoff";
import { retryScheduled, selectRetry } from "./syncSlice";

const scheduleRetry = (target, error) => (dispatch, getState) => {
  const failureCount = (selectRetry(getState(), target)?.failureCount ?? 0) + 1;
  const delayMs = Math.max(getBackoffDelayMs(failureCount), error.retryAfterMs ?? 0);
  dispatch(
    retryScheduled({ ...target, code: error.code, failureCount, retryAt: Date.now() + delayMs }),
  );
};

export default scheduleRetry;
