import { ApiError } from "../../../api";
import { findRequest } from "../../../domain/requests";
import { findOverlapError } from "../../../domain/validation";
import syncApi from "../api/syncApi";
import { getNextSequence } from "../lib/sequence";
import fetchSnapshot from "./fetchSnapshot";
import { itemAttemptChanged, itemDropped, itemSent, selectOutboxItems } from "./outboxSlice";
import scheduleRetry from "./scheduleRetry";
import { selectStoredRequests } from "./selectors";
import {
  retryCleared,
  selectIsConnected,
  selectIsSending,
  sendFinished,
  sendStarted,
} from "./syncSlice";

// Refusals that no retry can change. After any other error, the item waits.
const FINAL_ERROR_CODES = [
  "insufficient_balance",
  "invalid_request",
  "no_working_days",
  "outside_leave_year",
  "permission_denied",
  "request_not_found",
  "request_not_pending",
  "request_overlap",
];

const selectNextItem = (state, workbookId) =>
  selectIsConnected(state) &&
  selectOutboxItems(state).find((item) => item.workbookId === workbookId);

const checkOverlap = (state, item) => {
  // Once attempted, the request may be in the sheet, and only the server can tell.
  if (item.kind !== "append" || item.wasAttempted) return;
  const error = findOverlapError(selectStoredRequests(state, item.workbookId), item.request);
  if (error) throw new ApiError(error.code, error);
};

/** Resolves with the request as it now stands. */
const callApi =
  ({ kind, workbookId, request }) =>
  async (_, getState, { apiClient }) => {
    if (kind === "append") return syncApi.appendRequest(apiClient, workbookId, request);
    if (kind === "cancel") return syncApi.cancelRequest(apiClient, workbookId, request);
    const { approverNotifiedAt } = await syncApi.notifyApprover(apiClient, workbookId, request);
    const latest = findRequest(selectStoredRequests(getState(), workbookId), request) ?? request;
    return { ...latest, approverNotifiedAt, hasNoticeFailed: approverNotifiedAt === null };
  };

/** Sends or drops `item`. Rejects when the item has to wait. */
const sendItem =
  (item) =>
  async (dispatch, getState, { saveState }) => {
    // Signing out or removing the workbook empties the queue, also during an `await`.
    const isQueued = () => selectOutboxItems(getState()).some(({ id }) => id === item.id);
    try {
      checkOverlap(getState(), item);
      dispatch(itemAttemptChanged({ id: item.id, wasAttempted: true }));
      await saveState();
      const request = isQueued() && (await dispatch(callApi(item)));
      if (isQueued()) dispatch(itemSent({ item, request, sequence: getNextSequence() }));
    } catch (error) {
      if (!isQueued()) return;
      // Nothing was written, so the item is as easy to withdraw as it was before.
      if (error.code === "workbook_read_only") dispatch(itemAttemptChanged(item));
      if (!FINAL_ERROR_CODES.includes(error.code)) throw error;
      dispatch(itemDropped({ item, error: { code: error.code, details: error.details } }));
    }
  };

/** Sends the queue of one workbook in order, stopping at the first item that has to wait. */
const sendOutbox = (workbookId) => async (dispatch, getState) => {
  if (selectIsSending(getState(), workbookId)) return;
  const target = { workbookId, operation: "send" };
  dispatch(sendStarted(workbookId));
  try {
    while (selectNextItem(getState(), workbookId)) {
      await dispatch(sendItem(selectNextItem(getState(), workbookId)));
    }
    dispatch(retryCleared(target));
  } catch (error) {
    dispatch(scheduleRetry(target, error));
  } finally {
    dispatch(sendFinished(workbookId));
  }
};

/** Sends what is queued, then reads. Resolves with whether the read succeeded. */
export const syncWorkbook = (workbookId, options) => async (dispatch) => {
  await dispatch(sendOutbox(workbookId));
  return dispatch(fetchSnapshot(workbookId, options));
};
