// Selectors without a `workbookId` describe the active workbook. Those that derive data from its
// snapshot return undefined until it has one; screens read them inside a SyncGate.
import { createSelector } from "@reduxjs/toolkit";
import { createLeaveAccount } from "../../../domain/balance";
import { getDateInTimeZone } from "../../../domain/dates";
import { selectActiveWorkbook, selectActiveWorkbookId } from "../../workbooks";
import mergeOutbox from "../lib/mergeOutbox";
import { selectCacheEntry } from "./cacheSlice";
import { selectOutboxItems } from "./outboxSlice";
import { selectIsDisconnected, selectNow, selectRetry } from "./syncSlice";

export const OFFLINE_ERROR = { code: "offline" };

const selectWorkbookSnapshot = (state, workbookId) => selectCacheEntry(state, workbookId)?.snapshot;

const selectActiveRetry = (state, operation) =>
  selectRetry(state, { workbookId: selectActiveWorkbookId(state), operation });

/** The user's requests that the sheet is known to hold. */
export const selectStoredRequests = createSelector([selectWorkbookSnapshot], (snapshot) =>
  snapshot
    ? snapshot.requests.filter(({ employeeId }) => employeeId === snapshot.workbook.myEmployeeId)
    : [],
);

/** The user's requests, with those in the outbox. */
export const selectMergedRequests = createSelector(
  [selectStoredRequests, selectOutboxItems, (_, workbookId) => workbookId],
  (requests, items, workbookId) =>
    mergeOutbox(
      requests,
      items.filter((item) => item.workbookId === workbookId),
    ),
);

export const selectSnapshot = (state) =>
  selectWorkbookSnapshot(state, selectActiveWorkbookId(state));

export const selectMyRequests = (state) =>
  selectMergedRequests(state, selectActiveWorkbookId(state));

export const selectToday = createSelector(
  [selectNow, (state) => selectSnapshot(state)?.settings.timeZone],
  getDateInTimeZone,
);

const selectEmployeesById = createSelector(
  [(state) => selectSnapshot(state)?.staff],
  (staff = []) => new Map(staff.map((employee) => [employee.employeeId, employee])),
);

export const selectEmployee = (state, employeeId) => selectEmployeesById(state).get(employeeId);

export const selectMyEmployee = (state) =>
  selectEmployee(state, selectSnapshot(state)?.workbook.myEmployeeId);

export const selectNoticeRecipient = (state) =>
  selectEmployee(state, selectSnapshot(state)?.workbook.noticeRecipientId);

export const selectMyAccount = createSelector(
  [selectSnapshot, selectMyEmployee, selectMyRequests],
  (snapshot, employee, requests) => snapshot && createLeaveAccount(snapshot, employee, requests),
);

/** Why the server cannot be read at the moment, as `{ code }`. Online-only actions wait for it. */
export const selectConnectionError = (state) =>
  selectIsDisconnected(state) ? OFFLINE_ERROR : selectActiveRetry(state, "read");

export const selectIsOffline = (state) => Boolean(selectConnectionError(state));

export const selectIsViewOnly = (state) =>
  selectActiveRetry(state, "send")?.code === "workbook_read_only";

export const selectProblem = (state) => selectActiveWorkbook(state)?.problem;
