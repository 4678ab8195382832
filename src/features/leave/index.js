export { default as CancelRequestButton } from "./components/CancelRequestButton";
export { default as LeaveHeader } from "./components/LeaveHeader";
export { default as LeaveOverview } from "./components/LeaveOverview";
export { default as RequestDetails } from "./components/RequestDetails";
export { default as RequestForm } from "./components/RequestForm";
