export { default as ContactDetails } from "./components/ContactDetails";
export { default as ContactHeader } from "./components/ContactHeader";
export { default as StaffList } from "./components/StaffList";
