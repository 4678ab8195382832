import { createSlice } from "@reduxjs/toolkit";
import { workbookAdded } from "./workbooksSlice";

const NO_INVITATION = { workbookId: null };

// The workbook of an opened join link. It is stored, because sign-in may come in between.
export const invitationSlice = createSlice({
  name: "invitation",
  initialState: NO_INVITATION,
  reducers: {
    invitationReceived: (_, { payload: workbookId }) => ({ workbookId }),
    invitationDismissed: () => NO_INVITATION,
  },
  extraReducers: (builder) => builder.addCase(workbookAdded, () => NO_INVITATION),
  selectors: { selectInvitedWorkbookId: (state) => state.workbookId },
});

export const { invitationReceived, invitationDismissed } = invitationSlice.actions;
export const { selectInvitedWorkbookId } = invitationSlice.selectors;
