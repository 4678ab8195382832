import { createSlice, nanoid } from "@reduxjs/toolkit";
import { workbookRemoved } from "../../workbooks";

const removeById = (entries, id) => entries.filter((entry) => entry.id !== id);

// An item is { id, workbookId, kind: "append" | "notify" | "cancel", request, wasAttempted }.
// A failure is a dropped item with its `error`, kept until the user dismisses it.
export const outboxSlice = createSlice({
  name: "outbox",
  initialState: { items: [], failures: [] },
  reducers: {
    itemQueued: {
      prepare: (item) => ({ payload: { ...item, id: nanoid(), wasAttempted: false } }),
      reducer(state, { payload: item }) {
        state.items.push(item);
      },
    },
    itemAttemptChanged(state, { payload: { id, wasAttempted } }) {
      state.items.find((item) => item.id === id).wasAttempted = wasAttempted;
    },
    /** The cache slice stores `request` for the same action, so both change in one step. */
    itemSent(state, { payload: { item, request } }) {
      const index = state.items.findIndex(({ id }) => id === item.id);
      if (item.kind === "append") state.items[index] = { ...item, kind: "notify", request };
      else state.items.splice(index, 1);
    },
    itemWithdrawn(state, { payload: id }) {
      state.items = removeById(state.items, id);
    },
    itemDropped(state, { payload: { item, error } }) {
      // A cancellation queued behind a refused request has nothing left to cancel.
      const isFollowUp = ({ request }) =>
        item.kind === "append" && request.requestId === item.request.requestId;
      state.items = removeById(state.items, item.id).filter((other) => !isFollowUp(other));
      if (item.kind !== "notify") state.failures.push({ ...item, error });
    },
    failureDismissed(state, { payload: id }) {
      state.failures = removeById(state.failures, id);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(workbookRemoved, (state, { payload: removedId }) => ({
      items: state.items.filter(({ workbookId }) => workbookId !== removedId),
      failures: state.failures.filter(({ workbookId }) => workbookId !== removedId),
    })),
  selectors: {
    selectOutboxItems: (state) => state.items,
    selectOutboxFailures: (state) => state.failures,
    /** Counts the unsent requests and cancellations of one workbook, or of all. */
    selectUnsentCount: (state, workbookId) =>
      state.items.filter(
        (item) => item.kind !== "notify" && (!workbookId || item.workbookId === workbookId),
      ).length,
  },
});

export const {
  itemQueued,
  itemAttemptChanged,
  itemSent,
  itemWithdrawn,
  itemDropped,
  failureDismissed,
} = outboxSlice.actions;
export const { selectOutboxItems, selectOutboxFailures, selectUnsentCount } = outboxSlice.selectors;
