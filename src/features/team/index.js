export { default as TeamOverview } from "./components/TeamOverview";
export { selectHasReports, selectPendingCount } from "./store/selectors";
