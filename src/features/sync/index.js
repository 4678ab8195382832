export { default as DiagnosticsBanner } from "./components/DiagnosticsBanner";
export { default as OfflineNotice } from "./components/OfflineNotice";
export { default as SyncBanners } from "./components/SyncBanners";
export { default as SyncedList } from "./components/SyncedList";
export { default as SyncGate } from "./components/SyncGate";
export { default as SyncNowRow } from "./components/SyncNowRow";
export { default as useAutoSync } from "./hooks/useAutoSync";
export { default as useDecisionNotifications } from "./hooks/useDecisionNotifications";
export { default as useDeviceStatus } from "./hooks/useDeviceStatus";
export { default as useManualSync } from "./hooks/useManualSync";
export { default as useReturnDate } from "./hooks/useReturnDate";
export { default as fetchSnapshot } from "./store/fetchSnapshot";
export { selectUnsentCount, outboxSlice } from "./store/outboxSlice";
export { cacheSlice } from "./store/cacheSlice";
export { cancelRequest, submitRequest } from "./store/requestThunks";
export {
  selectEmployee,
  selectIsOffline,
  selectMyAccount,
  selectMyEmployee,
  selectMyRequests,
  selectNoticeRecipient,
  selectProblem,
  selectSnapshot,
  selectToday,
} from "./store/selectors";
export { selectIsDisconnected, selectNow, syncSlice } from "./store/syncSlice";
