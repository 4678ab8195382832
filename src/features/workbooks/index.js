export { default as AddWorkbookButtons } from "./components/AddWorkbookButtons";
export { default as JoinSheet } from "./components/JoinSheet";
export { default as RemoveWorkbookSheet } from "./components/RemoveWorkbookSheet";
export { default as WorkbookCard } from "./components/WorkbookCard";
export { default as WorkbookSwitcher } from "./components/WorkbookSwitcher";
export { default as useJoinLinks } from "./hooks/useJoinLinks";
export { isAccessProblem, isSheetProblem, isWorkbookProblem } from "./lib/problems";
export { invitationSlice, selectInvitedWorkbookId } from "./store/invitationSlice";
export {
  selectActiveWorkbook,
  selectActiveWorkbookId,
  selectWorkbook,
  selectWorkbookIds,
  selectWorkbooks,
  workbookChosen,
  workbookRemoved,
  workbooksSlice,
  workbookUpdated,
} from "./store/workbooksSlice";
