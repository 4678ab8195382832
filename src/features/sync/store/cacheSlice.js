import { createSlice, original } from "@reduxjs/toolkit";
import { findRequest } from "../../../domain/requests";
import { isAccessProblem, workbookRemoved, workbookUpdated } from "../../workbooks";
import { itemSent } from "./outboxSlice";

// Immer skips a frozen object, instead of walking every row of its snapshot.
const createEntry = (etag, snapshot) => Object.freeze({ etag, snapshot });

// Maps each workbook's ID to its last { etag, snapshot }.
export const cacheSlice = createSlice({
  name: "cache",
  initialState: {},
  reducers: {
    snapshotReceived(state, { payload: { workbookId, etag, snapshot } }) {
      state[workbookId] = createEntry(etag, snapshot);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(itemSent, (state, { payload: { item, request } }) => {
        const snapshot = original(state)[item.workbookId]?.snapshot;
        if (!snapshot) return;
        const replaced = findRequest(snapshot.requests, item.request);
        const requests = [...snapshot.requests.filter((other) => other !== replaced), request];
        // Without an ETag, the next sync fetches the server's own version of this snapshot.
        state[item.workbookId] = createEntry(undefined, { ...snapshot, requests });
      })
      .addCase(workbookUpdated, (state, { payload: { id, problem } }) => {
        if (isAccessProblem(problem)) delete state[id];
      })
      .addCase(workbookRemoved, (state, { payload: workbookId }) => {
        delete state[workbookId];
      }),
  selectors: { selectCacheEntry: (state, workbookId) => state[workbookId] },
});

export const { snapshotReceived } = cacheSlice.actions;
export const { selectCacheEntry } = cacheSlice.selectors;
