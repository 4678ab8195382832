import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";

const adapter = createEntityAdapter();
const { selectAll, selectById, selectIds } = adapter.getSelectors();

// A workbook is the server's WorkbookView, `lastSyncAt`, and the `problem` that stops its sync.
export const workbooksSlice = createSlice({
  name: "workbooks",
  initialState: adapter.getInitialState({ activeId: null }),
  reducers: {
    workbookAdded(state, { payload: workbook }) {
      adapter.upsertOne(state, { ...workbook, problem: null });
      state.activeId = workbook.id;
    },
    workbookChosen(state, { payload: workbookId }) {
      if (workbookId in state.entities) state.activeId = workbookId;
    },
    workbookUpdated(state, { payload: { id, ...changes } }) {
      adapter.updateOne(state, { id, changes });
    },
    workbookRemoved(state, { payload: workbookId }) {
      adapter.removeOne(state, workbookId);
      if (state.activeId === workbookId) state.activeId = null;
    },
  },
  selectors: {
    selectWorkbooks: selectAll,
    selectWorkbookIds: selectIds,
    selectWorkbook: selectById,
    selectActiveWorkbookId: (state) => state.activeId,
    selectActiveWorkbook: (state) => state.entities[state.activeId],
  },
});

export const { workbookAdded, workbookChosen, workbookUpdated, workbookRemoved } =
  workbooksSlice.actions;
export const {
  selectWorkbooks,
  selectWorkbookIds,
  selectWorkbook,
  selectActiveWorkbookId,
  selectActiveWorkbook,
} = workbooksSlice.selectors;
