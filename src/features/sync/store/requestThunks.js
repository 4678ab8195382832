import { selectActiveWorkbook, selectActiveWorkbookId } from "../../workbooks";
import { itemQueued, itemWithdrawn, selectOutboxItems } from "./outboxSlice";
import { syncWorkbook } from "./syncWorkbook";

const selectQueuedAppend = (state, requestId) =>
  selectOutboxItems(state).find(
    (item) => item.kind === "append" && item.request.requestId === requestId,
  );

/** Resolves once the item is on disk. Sending it does not hold up the caller. */
const queueItem =
  (kind, request) =>
  async (dispatch, getState, { saveState }) => {
    const workbookId = selectActiveWorkbookId(getState());
    const { payload: item } = dispatch(itemQueued({ workbookId, kind, request }));
    try {
      await saveState();
    } catch (error) {
      dispatch(itemWithdrawn(item.id));
      throw error;
    }
    dispatch(syncWorkbook(workbookId));
  };

/** `draft` is { requestId, startDate, endDate, days, type, note }. A double tap queues it once. */
export const submitRequest =
  (draft) =>
  (dispatch, getState, { saveState }) => {
    if (selectQueuedAppend(getState(), draft.requestId)) return saveState();
    const { myEmployeeId: employeeId } = selectActiveWorkbook(getState());
    const createdAt = new Date().toISOString();
    return dispatch(
      queueItem("append", { ...draft, employeeId, status: "Pending", source: "app", createdAt }),
    );
  };

/** Queues a cancellation, or removes a request that has never left the phone. */
export const cancelRequest =
  (request) =>
  (dispatch, getState, { saveState }) => {
    const queuedAppend = selectQueuedAppend(getState(), request.requestId);
    if (!queuedAppend || queuedAppend.wasAttempted) return dispatch(queueItem("cancel", request));
    dispatch(itemWithdrawn(queuedAppend.id));
    return saveState();
  };
