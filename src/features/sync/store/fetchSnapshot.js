import { isWorkbookProblem, selectWorkbook, workbookUpdated } from "../../workbooks";
import syncApi from "../api/syncApi";
import { getNextSequence } from "../lib/sequence";
import { selectCacheEntry, snapshotReceived } from "./cacheSlice";
import scheduleRetry from "./scheduleRetry";
import { readRefused, retryCleared, selectCacheSequence, selectIsConnected } from "./syncSlice";

const recordFailure = (target, error, sequence) => (dispatch) => {
  if (isWorkbookProblem(error)) {
    const problem = { code: error.code, details: error.details };
    dispatch(workbookUpdated({ id: target.workbookId, problem }));
    dispatch(readRefused({ workbookId: target.workbookId, sequence }));
    dispatch(retryCleared(target));
  } else if (error.code !== "aborted") {
    dispatch(scheduleRetry(target, error));
  }
};

/** Brings one workbook's cache up to date. Resolves with whether it did. */
const fetchSnapshot =
  (workbookId, { bypassCache = false } = {}) =>
  async (dispatch, getState, { apiClient }) => {
    const isListed = () => Boolean(selectWorkbook(getState(), workbookId));
    if (!isListed() || !selectIsConnected(getState())) return false;
    const target = { workbookId, operation: "read" };
    const sequence = getNextSequence();
    const isOutdated = () => sequence < selectCacheSequence(getState(), workbookId);
    const etag = selectCacheEntry(getState(), workbookId)?.etag;

    let reply;
    try {
      reply = await syncApi.getSnapshot(apiClient, workbookId, { etag, bypassCache });
    } catch (error) {
      if (!isOutdated()) dispatch(recordFailure(target, error, sequence));
      return false;
    }

    if (!isListed()) return false;
    // Newer data arrived meanwhile. The server's cache has the later of the two, so ask it again.
    if (isOutdated()) return reply ? dispatch(fetchSnapshot(workbookId)) : true;
    if (reply) dispatch(snapshotReceived({ workbookId, sequence, ...reply }));
    dispatch(
      workbookUpdated({
        ...reply?.snapshot.workbook,
        id: workbookId,
        lastSyncAt: Date.now(),
        problem: null,
      }),
    );
    dispatch(retryCleared(target));
    return true;
  };

export default fetchSnapshot;
