import { createSlice } from "@reduxjs/toolkit";

export const settingsSlice = createSlice({
  name: "settings",
  // A null `language` follows the device.
  initialState: { language: null, areNotificationsEnabled: true },
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
    },
    notificationsToggled(state, { payload: isEnabled }) {
      state.areNotificationsEnabled = isEnabled;
    },
  },
  selectors: {
    selectChosenLanguage: (state) => state.language,
    selectAreNotificationsEnabled: (state) => state.areNotificationsEnabled,
  },
});

export const { languageChosen, notificationsToggled } = settingsSlice.actions;
export const { selectChosenLanguage, selectAreNotificationsEnabled } = settingsSlice.selectors;
