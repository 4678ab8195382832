import { combineSlices } from "@reduxjs/toolkit";
import { accountCleared, authSlice } from "../features/auth";
import { settingsSlice } from "../features/settings";
import { cacheSlice, outboxSlice, syncSlice } from "../features/sync";
import { invitationSlice, workbooksSlice } from "../features/workbooks";

const combinedReducer = combineSlices(
  authSlice,
  settingsSlice,
  invitationSlice,
  workbooksSlice,
  cacheSlice,
  outboxSlice,
  syncSlice,
);

const rootReducer = (state, action) => {
  if (!accountCleared.match(action)) return combinedReducer(state, action);
  // Only the slices that describe the phone outlive an account.
  const { settings, invitation, sync } = state;
  return combinedReducer({ settings, invitation, sync }, action);
};

export default rootReducer;
