import { findRequest } from "../../../domain/requests";

const applyItem = (requests, { kind, request }) => {
  const match = findRequest(requests, request);
  // A request whose reply was lost is in the sheet and in the outbox, and must show once.
  if (kind === "append" && !match) return [...requests, { ...request, isWaiting: true }];
  if (kind === "cancel" && match?.status === "Pending") {
    return requests.map((other) =>
      other === match ? { ...match, status: "Cancelled", isWaiting: true } : other,
    );
  }
  return requests;
};

/** Returns `requests` as they will be once the outbox `items` are sent. */
const mergeOutbox = (requests, items) => items.reduce(applyItem, requests);

export default mergeOutbox;
