import { hasOverlap } from "./dates";

export const LEAVE_TYPES = ["Annual", "Unpaid", "Sick", "Other"];
export const MAX_NOTE_LENGTH = 200;

const DERIVED_ID_PATTERN = /^row-\d+$/;

export const isActiveRequest = ({ status }) => status === "Pending" || status === "Approved";

export const isDecidedRequest = ({ status }) => status === "Approved" || status === "Rejected";

/** A derived ID changes when rows move, so such a request is identified by employee and dates. */
export const isSameRequest = (first, second) => {
  if (![first, second].every(({ requestId }) => DERIVED_ID_PATTERN.test(requestId))) {
    return first.requestId === second.requestId;
  }
  return (
    first.employeeId === second.employeeId &&
    first.startDate === second.startDate &&
    first.endDate === second.endDate
  );
};

/** Returns the fields that `isSameRequest` compares. */
export const getRequestReference = ({ requestId, employeeId, startDate, endDate }) => ({
  requestId,
  employeeId,
  startDate,
  endDate,
});

export const findRequest = (requests, reference) => {
  const matches = requests.filter((request) => isSameRequest(request, reference));
  return (
    matches.find(({ requestId }) => requestId === reference.requestId) ??
    matches.find(isActiveRequest) ??
    matches[0]
  );
};

export const findOverlap = (requests, range) =>
  requests.find((request) => isActiveRequest(request) && hasOverlap(request, range));
