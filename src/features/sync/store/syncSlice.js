import { createSlice } from "@reduxjs/toolkit";
import { accountCleared } from "../../auth";
import { workbookRemoved } from "../../workbooks";
import { snapshotReceived } from "./cacheSlice";
import { itemSent } from "./outboxSlice";

const isSameOperation = (first, second) =>
  first.workbookId === second.workbookId && first.operation === second.operation;

// The state of syncing itself, which is not stored on the phone.
export const syncSlice = createSlice({
  name: "sync",
  initialState: () => ({
    now: Date.now(),
    // Null until the phone has reported its connection.
    isConnected: null,
    // Each is { workbookId, operation: "read" | "send", code, failureCount, retryAt }.
    retries: [],
    sendingWorkbookIds: [],
    // For each workbook, the sequence number of the newest reply that was applied.
    cacheSequences: {},
  }),
  reducers: {
    clockTicked(state, { payload: now }) {
      state.now = now;
    },
    connectionChanged(state, { payload: isConnected }) {
      state.isConnected = isConnected;
    },
    readRefused(state, { payload: { workbookId, sequence } }) {
      state.cacheSequences[workbookId] = sequence;
    },
    retryScheduled(state, { payload: retry }) {
      state.retries = [...state.retries.filter((other) => !isSameOperation(other, retry)), retry];
    },
    retryStarted(state, { payload: target }) {
      const retry = state.retries.find((other) => isSameOperation(other, target));
      if (retry) retry.retryAt = null;
    },
    retryCleared(state, { payload: target }) {
      const index = state.retries.findIndex((retry) => isSameOperation(retry, target));
      if (index >= 0) state.retries.splice(index, 1);
    },
    sendStarted(state, { payload: workbookId }) {
      state.sendingWorkbookIds.push(workbookId);
    },
    sendFinished(state, { payload: workbookId }) {
      state.sendingWorkbookIds = state.sendingWorkbookIds.filter((id) => id !== workbookId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(snapshotReceived, (state, { payload: { workbookId, sequence } }) => {
        state.cacheSequences[workbookId] = sequence;
      })
      .addCase(itemSent, (state, { payload: { item, sequence } }) => {
        state.cacheSequences[item.workbookId] = sequence;
      })
      .addCase(workbookRemoved, (state, { payload: removedId }) => {
        state.retries = state.retries.filter(({ workbookId }) => workbookId !== removedId);
      })
      .addCase(accountCleared, (state) => {
        state.retries = [];
      }),
  selectors: {
    selectNow: (state) => state.now,
    selectIsConnected: (state) => state.isConnected === true,
    selectIsDisconnected: (state) => state.isConnected === false,
    selectRetries: (state) => state.retries,
    selectRetry: (state, target) => state.retries.find((retry) => isSameOperation(retry, target)),
    selectIsSending: (state, workbookId) => state.sendingWorkbookIds.includes(workbookId),
    selectCacheSequence: (state, workbookId) => state.cacheSequences[workbookId] ?? 0,
  },
});

export const {
  clockTicked,
  connectionChanged,
  readRefused,
  retryScheduled,
  retryStarted,
  retryCleared,
  sendStarted,
  sendFinished,
} = syncSlice.actions;
export const {
  selectNow,
  selectIsConnected,
  selectIsDisconnected,
  selectRetries,
  selectRetry,
  selectIsSending,
  selectCacheSequence,
} = syncSlice.selectors;
