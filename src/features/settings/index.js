export { default as PreferencesCard } from "./components/PreferencesCard";
export { default as useAppLanguage } from "./hooks/useAppLanguage";
export { default as useNotificationSetting } from "./hooks/useNotificationSetting";
export { selectAreNotificationsEnabled, settingsSlice } from "./store/settingsSlice";
