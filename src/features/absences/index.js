export { default as AbsenceList } from "./components/AbsenceList";
export { default as WallChart } from "./components/WallChart";
