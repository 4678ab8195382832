import { isDecidedRequest, isSameRequest } from "../../../domain/requests";

/** Returns the `currentRequests` that have become Approved or Rejected since `previousRequests`. */
const findNewDecisions = (previousRequests, currentRequests, today) =>
  currentRequests.filter(isDecidedRequest).filter((request) => {
    const earlierVersions = previousRequests.filter((previous) => isSameRequest(previous, request));
    // A row that arrives already decided is news, unless it is history being pasted in.
    if (earlierVersions.length === 0) return request.endDate >= today;
    return earlierVersions.every((previous) => previous.status !== request.status);
  });

export default findNewDecisions;
