import { createSelector } from "@reduxjs/toolkit";
import { createLeaveAccount } from "../../../domain/balance";
import { selectSnapshot } from "../../sync";

// A row typed in the sheet often has no creation time. Such rows come last, in the sheet's order.
const getCreationTime = ({ createdAt }) =>
  createdAt ? Date.parse(createdAt) : Number.MAX_SAFE_INTEGER;

const compareCreationTimes = (first, second) =>
  getCreationTime(first) - getCreationTime(second) || first.rowNumber - second.rowNumber;

export const selectReports = createSelector([selectSnapshot], (snapshot) =>
  snapshot
    ? snapshot.staff.filter(({ approverId }) => approverId === snapshot.workbook.myEmployeeId)
    : [],
);

/** The pending requests of the direct reports, oldest first. */
export const selectPendingRequests = createSelector([selectSnapshot], (snapshot) =>
  (snapshot?.requests ?? [])
    .filter(
      ({ employeeId, status }) =>
        status === "Pending" && employeeId !== snapshot.workbook.myEmployeeId,
    )
    .sort(compareCreationTimes),
);

export const selectReportAccount = createSelector(
  [selectSnapshot, (_, employee) => employee],
  (snapshot, employee) => {
    const requests = snapshot?.requests.filter(
      ({ employeeId }) => employeeId === employee.employeeId,
    );
    return snapshot && createLeaveAccount(snapshot, employee, requests);
  },
);

export const selectHasReports = (state) => selectReports(state).length > 0;

export const selectPendingCount = (state) => selectPendingRequests(state).length;
